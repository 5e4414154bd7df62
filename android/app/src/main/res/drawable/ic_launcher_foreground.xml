<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M32.84,42.88 L29.90,38.83" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.2" android:strokeAlpha="0.49" />
    <path android:pathData="M39.36,39.11 L37.32,34.54" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.2" android:strokeAlpha="0.66" />
    <path android:pathData="M46.52,36.79 L45.48,31.90" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.2" android:strokeAlpha="0.83" />
    <path android:pathData="M61.48,36.79 L62.52,31.90" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.2" android:strokeAlpha="0.83" />
    <path android:pathData="M68.64,39.11 L70.68,34.54" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.2" android:strokeAlpha="0.66" />
    <path android:pathData="M75.16,42.88 L78.10,38.83" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.2" android:strokeAlpha="0.49" />
    <path android:pathData="M54.00,69.60 L54.00,29.00" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="3" android:strokeAlpha="1.00" />
    <path android:pathData="M54.97,67.1 A9.6,6.7 -25 1 1 37.57,75.2 A9.6,6.7 -25 1 1 54.97,67.1 Z" android:fillColor="#FFFFFF" />
</vector>
