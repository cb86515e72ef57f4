<resources>
    <string name="app_name">Lanterne</string>
</resources>
