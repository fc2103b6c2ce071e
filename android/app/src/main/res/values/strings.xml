<resources>
    <string name="app_name">Tallycut</string>
    <string name="background_channel_name">Shoots and exports in progress</string>
</resources>
