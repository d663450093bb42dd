<resources>
    <string name="app_name">Ironsheet</string>
</resources>
