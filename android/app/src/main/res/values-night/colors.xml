<resources>
    <color name="accent">#7FB2FF</color>
    <color name="background">#121519</color>
</resources>
