<resources>
    <string name="app_name">Stayward</string>
</resources>
