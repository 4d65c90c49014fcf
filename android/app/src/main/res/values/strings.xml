<resources>
    <string name="app_name" translatable="false">Rokad</string>
</resources>
