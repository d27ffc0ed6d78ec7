<resources>
  <color name="plum">#14091A</color>
  <color name="amber">#E5A645</color>
  <color name="cream">#F2E9D8</color>
</resources>
