<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#F9F9FB</color>
    <color name="icon_background">#1C1C1E</color>
</resources>
