const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

function manifestRemoving(permissions) {
  const removals = permissions.map(
    (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
  );
  return `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${removals.join("\n")}
</manifest>
`;
}

/**
 * Takes Android permissions that libraries ask for out of release builds. Expo's own
 * `blockedPermissions` applies to every build, and a development build needs INTERNET for Metro.
 */
module.exports = function withoutReleasePermissions(config, permissions) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/release");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, "AndroidManifest.xml"), manifestRemoving(permissions));
      return mod;
    },
  ]);
};
