<resources>
    <color name="accent">#ff492f</color>
    <color name="background">#f7f7f4</color>
    <color name="icon_background">#120a06</color>
    <color name="icon_marker">#ffd9cf</color>
    <color name="launch_marker">#23211d</color>
</resources>
