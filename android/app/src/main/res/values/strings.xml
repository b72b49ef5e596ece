<resources>
    <string name="app_name">Cuemark</string>
    <string name="shortcut_record">Record</string>
</resources>
