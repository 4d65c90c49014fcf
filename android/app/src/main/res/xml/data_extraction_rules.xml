<!-- From Android 12, allowBackup="false" does not stop a device-to-device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- The encrypted session token. Unsent drafts do move to the new phone. -->
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
