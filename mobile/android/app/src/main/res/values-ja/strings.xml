<resources>
    <string name="app_name">卓球日和</string>
</resources>
