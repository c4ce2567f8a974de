<resources>
    <color name="launch_background">#18275C</color>
    <color name="screen_background">#0F1422</color>
</resources>
