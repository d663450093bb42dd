<resources>
    <color name="accent">#1F5FC4</color>
    <color name="background">#F3F5F8</color>
</resources>
