<resources>
    <color name="background">#171411</color>
    <color name="launch_marker">#ffd9cf</color>
</resources>
