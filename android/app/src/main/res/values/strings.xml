<resources>
  <string name="app_name">Quadrille</string>
</resources>