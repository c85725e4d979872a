<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#1A1A2E</color>
    <color name="primary">#00D9FF</color>
</resources>
