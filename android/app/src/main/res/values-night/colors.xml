<resources>
    <color name="surface">#0d0b0a</color>
</resources>
