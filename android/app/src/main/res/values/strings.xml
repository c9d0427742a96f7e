<resources>
    <string name="app_name">Sayfa</string>
</resources>
