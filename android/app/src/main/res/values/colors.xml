<resources>
    <color name="surface">#f7f6f2</color>
    <color name="icon_background">#0d0b0a</color>
</resources>
