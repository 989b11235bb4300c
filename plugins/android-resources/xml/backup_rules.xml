<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 has no end-to-end encrypted backup and ignores requireFlags. -->
<full-backup-content>
  <exclude domain="file" path="." />
  <exclude domain="sharedpref" path="." />
</full-backup-content>
