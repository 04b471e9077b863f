<resources>
    <color name="action">#2563EB</color>
    <color name="link">#1D4ED8</color>
    <color name="page">#F8FAFC</color>
</resources>
