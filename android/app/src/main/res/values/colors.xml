<resources>
    <color name="accent">#2F7174</color>
    <color name="bootsplash_background">#000000</color>
    <color name="ic_launcher_background">#13292A</color>
    <color name="window_background">#FFFFFF</color>
</resources>
