<resources>
    <color name="brand">#0B2F66</color>
    <color name="text_cursor">#3B82E6</color>
</resources>
