<resources>
    <string name="app_name">Pocketwise</string>
</resources>
