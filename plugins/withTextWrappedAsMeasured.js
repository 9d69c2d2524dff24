const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
/** The parent is what the app's theme gives a text view otherwise. */
const TEXT_STYLE = { name: "SongbookText", parent: "Widget.AppCompat.TextView" };

/**
 * React Native measures a text by its letters' advances. From Android 15 on, a text view wraps by
 * their ink, so an overhanging last letter, like the y of "joy", would push its word out of sight.
 */
module.exports = function withTextWrappedAsMeasured(config) {
  return withAndroidStyles(config, (mod) => {
    const styles = assignStylesValue(mod.modResults, {
      add: true,
      parent: TEXT_STYLE,
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    mod.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:textViewStyle",
      value: `@style/${TEXT_STYLE.name}`,
    });
    return mod;
  });
};
