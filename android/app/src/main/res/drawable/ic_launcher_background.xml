<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#5E17C9" android:endColor="#B844E8" />
</shape>
