<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- Only the database and the audio. The keychain's entries cannot be decrypted on another device. -->
    <device-transfer>
        <include domain="file" path="cuemark" />
    </device-transfer>
</data-extraction-rules>
