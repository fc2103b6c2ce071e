<resources>
    <string name="app_name">Tallycut</string>
</resources>
