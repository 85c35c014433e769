<!-- These values repeat src/theme/colors.json for the screens that Android draws before the app starts. -->
<resources>
    <color name="accent">#bcdc64</color>
    <color name="background">#f4f4f5</color>
    <color name="control">#455a0f</color>
    <color name="logo_background">#1b1d21</color>
</resources>
