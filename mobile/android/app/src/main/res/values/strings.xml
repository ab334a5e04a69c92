<resources>
    <string name="app_name">Takkyu Biyori</string>
</resources>
