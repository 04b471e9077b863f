<resources>
    <color name="link">#93C5FD</color>
    <color name="page">#0B1220</color>
</resources>
