import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/hooks/usePalette";
import { dismissNotices, useNotices } from "@/stores/notices";
import { corners, GUTTER, READING_COLUMN, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const INFO_MS = 4000;

/** Shows the newest notice. Older errors wait beneath it. */
export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notices = useNotices((state) => state.notices);
  const notice = notices.at(-1);
  const message = notice?.words(t);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  useEffect(() => {
    const passing = notices.filter(({ tone }) => tone === "info");
    if (passing.length === 0) return undefined;
    const timer = setTimeout(() => dismissNotices(passing), INFO_MS);
    return () => clearTimeout(timer);
  }, [notices]);

  if (!notice) return null;
  return (
    <View style={[styles.place, { top: insets.top + 8 }]}>
      <View role="alert" style={[styles.bar, notice.tone === "error" && styles.error]}>
        <AppText variant="control" ink="reversedInk" style={styles.message}>
          {message}
        </AppText>
        <Touchable
          aria-label={t("common.dismiss")}
          style={styles.dismiss}
          onPress={() => dismissNotices(notices.filter(({ words }) => words(t) === message))}
        >
          <Icon name="close" ink="reversedInk" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { position: "absolute", left: GUTTER, right: GUTTER, pointerEvents: "box-none" },
  bar: {
    ...READING_COLUMN,
    ...corners("large"),
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.ink,
  },
  error: { backgroundColor: palette.danger },
  message: { flex: 1, paddingLeft: GUTTER, paddingVertical: 12 },
  dismiss: {
    width: STAGE_TOUCH_TARGET,
    height: STAGE_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
}));
