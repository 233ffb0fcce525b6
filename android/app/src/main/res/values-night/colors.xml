<resources>
    <color name="accent">#5F9EA0</color>
    <color name="window_background">#000000</color>
</resources>
