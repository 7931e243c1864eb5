<resources>
    <string name="app_name">Trivet</string>
</resources>
