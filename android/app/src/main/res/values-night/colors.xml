<resources>
    <color name="background">#16181b</color>
    <color name="control">#d2e897</color>
</resources>
