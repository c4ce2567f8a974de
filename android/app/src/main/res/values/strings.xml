<resources>
    <string name="app_name">Rolelane</string>
</resources>
