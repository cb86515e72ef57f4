<resources>
    <color name="night">#0B0C0F</color>
    <color name="lamp">#FF5A4E</color>
    <color name="action">#2A52E0</color>
</resources>
