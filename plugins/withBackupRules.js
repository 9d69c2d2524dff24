const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** Android 12 and later read the second file, and earlier versions the first. */
function ruleFiles(folders) {
  const rules = folders.map((folder) => `  <exclude domain="file" path="${folder}"/>`).join("\n");
  return {
    "backup_rules.xml": `<full-backup-content>\n${rules}\n</full-backup-content>\n`,
    "extraction_rules.xml": `<data-extraction-rules><cloud-backup>\n${rules}\n</cloud-backup></data-extraction-rules>\n`,
  };
}

/** Keeps these folders of the app's documents out of Android's Auto Backup, which stops at 25 MB. */
module.exports = function withBackupRules(config, folders) {
  const named = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/extraction_rules",
    });
    return mod;
  });
  return withDangerousMod(named, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(ruleFiles(folders)))
        await writeFile(join(folder, name), xml);
      return mod;
    },
  ]);
};
