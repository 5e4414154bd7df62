<resources>
    <string name="app_name">IntonationTrainer</string>
</resources>
