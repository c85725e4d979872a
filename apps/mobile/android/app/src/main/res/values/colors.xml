<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FAFAFA</color>
    <color name="primary">#006B7A</color>
    <color name="icon_background">#006B7A</color>
</resources>
