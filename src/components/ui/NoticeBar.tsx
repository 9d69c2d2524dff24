import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { useSpoken } from "@/hooks/useSpoken";
import { dismissNotices, lastNoticeId, useNotices, type Notice } from "@/stores/notices";
import { flushSaves, useUnsaved } from "@/stores/saving";
import { useAnySheetOpen } from "@/stores/sheets";
import { guardNextTap } from "@/stores/tapGuard";
import { corners, GUTTER, READING_COLUMN, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const READING_MS = 4000;
const DECIDING_MS = 10_000;

interface NoticeBarProps {
  /** Shows only notices with a higher id. */
  after?: number;
  /** Called for an error that has been up long enough to read. Without it, an error stays. */
  onErrorRead?: (id: number) => void;
}

/** The newest notice, in the flow of its parent, so that it covers nothing. Older errors wait beneath it. */
export function NoticeBar({ after = 0, onErrorRead }: NoticeBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = useNotices(({ notices }) => notices.findLast(({ id }) => id > after));
  const message = notice?.words(t);
  useSpoken(message);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(
      () => {
        dismissWhere(({ id, tone }) => tone === "info" && id <= notice.id);
        if (notice.tone === "error") onErrorRead?.(notice.id);
      },
      notice.action ? DECIDING_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, onErrorRead]);

  if (!notice) return null;
  const { action, tone } = notice;

  function dismiss(): void {
    guardNextTap();
    dismissWhere((other) => other === notice || (!other.action && other.words(t) === message));
  }

  return (
    <View style={styles.place}>
      <View role="alert" aria-live="polite" style={[styles.bar, tone === "error" && styles.error]}>
        <View style={styles.content}>
          <AppText variant="control" ink="reversedInk" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              style={[styles.button, styles.action]}
              onPress={() => {
                dismiss();
                action.onPress();
              }}
            >
              <AppText variant="control" ink="reversedInk" style={styles.actionLabel}>
                {action.label(t)}
              </AppText>
            </Touchable>
          )}
        </View>
        <Touchable aria-label={t("common.dismiss")} style={styles.button} onPress={dismiss}>
          <Icon name="close" ink="reversedInk" />
        </Touchable>
      </View>
    </View>
  );
}

function dismissWhere(test: (notice: Notice) => boolean): void {
  dismissNotices(useNotices.getState().notices.filter(test));
}

/** Stays while changes wait for room on the disk, also once their error has been dismissed. */
function UnsavedSign(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useUnsaved()) return null;
  return (
    <View style={styles.place}>
      <Button
        kind="danger"
        icon="warning"
        label={t("storage.unsaved.retry")}
        onPress={() => void flushSaves()}
      />
    </View>
  );
}

/** A screen's notices. They wait while a sheet or another screen is in front. */
export function ScreenNotices(props: NoticeBarProps): ReactElement | null {
  const focused = useIsFocused();
  const covered = useAnySheetOpen();
  const any = useNotices(({ notices }) => notices.length > 0);
  if (!focused || covered) return null;
  if (any) return <NoticeBar {...props} />;
  return props.onErrorRead ? null : <UnsavedSign />;
}

/**
 * For a player with no hand free: only notices raised from now on, and each for a few seconds. An
 * error is shown again, until it is dismissed, on the screen that comes after.
 */
export function PassingNotices(): ReactElement {
  const [seen, setSeen] = useState(lastNoticeId);
  return <ScreenNotices after={seen} onErrorRead={setSeen} />;
}

const useStyles = themedStyles((palette) => ({
  place: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  bar: {
    ...READING_COLUMN,
    ...corners("large"),
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.ink,
  },
  error: { backgroundColor: palette.danger },
  // A long action goes under the message.
  content: {
    flex: 1,
    paddingLeft: GUTTER,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: 10 },
  button: {
    minWidth: STAGE_TOUCH_TARGET,
    minHeight: STAGE_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  action: { maxWidth: "100%" },
  actionLabel: { textDecorationLine: "underline" },
}));
