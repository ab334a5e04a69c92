<resources>
    <color name="accent">#FFBE1A</color>
</resources>
