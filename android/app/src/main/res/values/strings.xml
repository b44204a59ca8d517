<resources>
    <string name="app_name">Formfern</string>
</resources>
