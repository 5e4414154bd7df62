<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the practice data goes only straight to a new phone. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="imports" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
