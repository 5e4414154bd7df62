<resources>
    <!-- As in src/Theme/themes.js. -->
    <color name="background">#F2F2F7</color>
    <color name="accent">#8231B3</color>
</resources>
