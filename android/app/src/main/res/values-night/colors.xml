<resources>
    <!-- As in src/Theme/themes.js. -->
    <color name="background">#000000</color>
    <color name="accent">#D28BFA</color>
</resources>
