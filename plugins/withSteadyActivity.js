const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** What changes when a pedal connects or falls asleep, and the system's text and display sizes. */
const HANDLED = ["keyboard", "keyboardHidden", "navigation", "fontScale", "density"];

/** Android restarts an activity for each change that it does not list, which would close the chart. */
module.exports = function withSteadyActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const listed = activity["android:configChanges"].split("|");
    activity["android:configChanges"] = [...new Set([...listed, ...HANDLED])].join("|");
    return mod;
  });
};
