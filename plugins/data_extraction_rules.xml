<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Clips and the SQLite database are in the "file" domain, which "root" does not cover. -->
  <device-transfer>
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="root" path="." />
  </device-transfer>
</data-extraction-rules>
