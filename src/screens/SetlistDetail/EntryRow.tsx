import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { KeySum } from "@/components/KeySum";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { useEntrySong } from "@/hooks/useSongInKey";
import { soundingName, type SongInKey } from "@/lib/chart/songInKey";
import type { SetlistEntry } from "@/lib/model/setlist";
import { lightHaptic } from "@/services/haptics";
import { corners, GUTTER, TOUCH_TARGET } from "@/themes/metrics";

interface EntryRowProps {
  entry: SetlistEntry;
  index: number;
  isFingerDown: () => boolean;
  onPlay: () => void;
  onAdjust: () => void;
  onMove: (position: number) => void;
}

function detailOf({ song, keyAndCapo }: SongInKey, t: TFunction): string {
  const capo = keyAndCapo.capo > 0 && t("stage.capo.at", { fret: keyAndCapo.capo });
  return [capo, song.artist].filter(Boolean).join(" · ");
}

export function EntryRow({
  entry,
  index,
  isFingerDown,
  onPlay,
  onAdjust,
  onMove,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lifted = useIsActive();
  const drag = useReorderableDrag();
  const { title: known, songInKey } = useEntrySong(entry);
  const title = known ?? t("setlists.entry.missing");
  const detail = songInKey && detailOf(songInKey, t);
  const key = songInKey && soundingName(songInKey);
  const overridden = entry.keyOverride !== null;

  function lift(): void {
    if (!isFingerDown()) return;
    lightHaptic();
    drag();
  }

  return (
    <View testID="setlist-entry" style={styles.place}>
      <Card style={lifted && styles.lifted}>
        <View style={styles.line}>
          <Touchable
            style={styles.song}
            accessibilityActions={[
              { name: "up", label: t("setlists.entry.moveUp") },
              { name: "down", label: t("setlists.entry.moveDown") },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(index + (nativeEvent.actionName === "up" ? -1 : 1))
            }
            onPress={known ? onPlay : onAdjust}
            onLongPress={lift}
          >
            <AppText variant="control" ink="faintInk" style={styles.number}>
              {index + 1}
            </AppText>
            <View testID="user-text" style={styles.fill}>
              <AppText variant="strong" ink={known ? "ink" : "danger"}>
                {title}
              </AppText>
              {detail ? <AppText variant="secondary">{detail}</AppText> : null}
            </View>
          </Touchable>
          <Touchable
            aria-label={[t("setlists.entry.options", { title }), key].filter(Boolean).join(", ")}
            style={[styles.key, overridden && styles.overridden]}
            onPress={onAdjust}
          >
            {key ? (
              <AppText
                variant="control"
                testID="entry-key"
                ink={overridden ? "reversedInk" : "ink"}
              >
                {key}
              </AppText>
            ) : (
              <Icon name="more" ink={overridden ? "reversedInk" : "ink"} />
            )}
          </Touchable>
          <Touchable
            aria-label={t("setlists.entry.drag", { title })}
            style={styles.grip}
            onPressIn={lift}
          >
            <Icon name="grip" ink="faintInk" />
          </Touchable>
        </View>
        {songInKey && <KeySum songInKey={songInKey} style={styles.sum} />}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { paddingHorizontal: GUTTER, paddingTop: 8 },
  lifted: { borderColor: palette.ink, backgroundColor: palette.well },
  line: { flexDirection: "row", alignItems: "center" },
  song: { flex: 1, minHeight: 60, padding: 8, flexDirection: "row", alignItems: "center", gap: 6 },
  number: { minWidth: 22, textAlign: "center" },
  fill: { flex: 1 },
  key: {
    ...corners("round"),
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
  overridden: { backgroundColor: palette.ink },
  grip: {
    // For browsers, which would otherwise scroll the list under a finger that drags.
    touchAction: "none",
    width: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  sum: { paddingHorizontal: 14, paddingBottom: 10 },
}));
