<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: nothing to the cloud, and the practice data to a new phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="imports" />
    </device-transfer>
</data-extraction-rules>
