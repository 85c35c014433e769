<resources>
    <string name="app_name">Homestand</string>
</resources>
