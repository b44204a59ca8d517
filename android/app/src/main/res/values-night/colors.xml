<resources>
    <color name="background">#000000</color>
    <color name="primaryText">#30D158</color>
</resources>
