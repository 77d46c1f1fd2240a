<resources>
    <string name="app_name">Osteon</string>
</resources>
