<!-- Generated from watch/colors.ts by scripts/generateBrandAssets.ts. -->
<resources>
  <color name="brand">#AD5A33</color>
  <color name="onBrand">#FFFFFF</color>
  <color name="brandText">#E4A17F</color>
  <color name="control">#292F2A</color>
  <color name="destructive">#A4261C</color>
  <color name="mainText">#F7F8F6</color>
  <color name="supportingText">#C4CAC5</color>
  <color name="warningText">#E7BD62</color>
  <color name="errorText">#E49A94</color>
</resources>
