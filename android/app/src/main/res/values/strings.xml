<resources>
    <string name="app_name">Psalmkey</string>
</resources>
