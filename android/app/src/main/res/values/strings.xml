<resources>
    <string name="app_name">Intonation</string>
</resources>
