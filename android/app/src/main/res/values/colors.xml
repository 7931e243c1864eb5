<!-- The colours from src/theme that are needed before JavaScript loads. -->
<resources>
    <color name="page">#F8F9FA</color>
    <color name="primary">#BF4C00</color>
    <color name="gradient_start">#C94F00</color>
    <color name="gradient_end">#CE2169</color>
</resources>
