<resources>
  <color name="splashscreen_background">#131518</color>
</resources>