<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#16181b</color>
    <color name="accent">#9191f1</color>
</resources>
