<resources>
    <color name="page_background">#f8f9fc</color>
    <color name="accent">#4d7010</color>
    <color name="bootsplash_background">#f8f9fc</color>
</resources>
