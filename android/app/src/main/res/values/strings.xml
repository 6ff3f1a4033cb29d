<resources>
    <string name="app_name">Yardkey</string>
</resources>
