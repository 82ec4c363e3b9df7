<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12 these rules, and not allowBackup, govern the direct copy to a new phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- SQLite, MMKV and the photos. The libraries' own records are about the old phone. -->
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
