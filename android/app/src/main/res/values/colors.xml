<resources>
    <color name="brand">#2457E6</color>
    <color name="launch_background">#2457E6</color>
    <color name="screen_background">#F6F7FB</color>
</resources>
