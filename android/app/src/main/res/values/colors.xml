<!-- These values repeat src/theme/colors.ts. -->
<resources>
    <color name="background">#F5F5F7</color>
    <color name="primary">#30D158</color>
    <color name="onPrimary">#04210C</color>
    <color name="primaryText">#16732F</color>
</resources>
