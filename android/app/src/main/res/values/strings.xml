<resources>
    <string name="app_name">Sayslip</string>
</resources>
