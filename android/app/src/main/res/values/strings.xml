<resources>
    <string name="app_name">Crewslip</string>
</resources>
