<resources>
  <color name="board">#ECF0F1</color>
  <color name="blue">#247BA0</color>
</resources>
