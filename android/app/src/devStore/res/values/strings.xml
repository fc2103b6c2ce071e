<resources>
    <string name="app_name">Tallycut dev</string>
</resources>
