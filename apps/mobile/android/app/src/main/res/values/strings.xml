<resources>
    <string name="app_name">Aforesaid</string>
</resources>
