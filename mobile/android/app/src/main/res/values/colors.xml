<resources>
    <color name="accent">#805500</color>
    <color name="icon_background">#111111</color>
    <color name="launch_background">#000000</color>
</resources>
