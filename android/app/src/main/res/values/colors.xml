<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#f4f4f5</color>
    <color name="accent">#5454a9</color>
    <color name="icon_background">#16181b</color>
</resources>
