<resources>
    <string name="app_name">Fivefold</string>
</resources>
