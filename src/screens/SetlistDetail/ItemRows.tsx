import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { KeyDrift } from "@/components/KeyDrift";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { keyWords } from "@/hooks/keyWords";
import { describeBreak } from "@/hooks/setlistWords";
import { useListedItem } from "@/hooks/useListedSongs";
import { themedStyles } from "@/hooks/usePalette";
import type { SetBreak, SetlistEntry, SetlistItem } from "@/lib/model/setlist";
import type { Alphabet } from "@/lib/music/writeNote";
import { lightHaptic } from "@/services/haptics";
import { moveEntry } from "@/stores/setlists/runningOrder";
import { corners, GUTTER, TOUCH_TARGET } from "@/themes/metrics";
import { SongFacts } from "./SongFacts";

interface RowProps {
  setlistId: string;
  /** Among songs and breaks, from 0. */
  index: number;
  isFingerDown: () => boolean;
  /** Opens the item's sheet. */
  onOpen: (itemId: string) => void;
}

interface DraggableRowProps extends Omit<RowProps, "onOpen"> {
  item: SetlistItem;
  /** What a screen reader calls the row. */
  name: string;
  onPress: () => void;
  children: ReactNode;
  /** Controls of their own, before the handle and under the row. */
  beside?: ReactNode;
  below?: ReactNode;
}

/** A card that is dragged by its handle, or after a long press. A screen reader moves it a step at a time. */
function DraggableRow(props: DraggableRowProps): ReactElement {
  const { setlistId, index, isFingerDown, item, name, onPress, children, beside, below } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const lifted = useIsActive();
  const drag = useReorderableDrag();
  const isBreak = item.kind === "break";

  function lift(): void {
    if (!isFingerDown()) return;
    lightHaptic();
    drag();
  }

  return (
    <View
      testID={isBreak ? "setlist-break" : "setlist-entry"}
      style={[styles.row, isBreak && styles.apart]}
    >
      <Card
        testID={lifted ? "lifted-row" : undefined}
        style={[isBreak && styles.quiet, lifted && styles.lifted]}
      >
        <View style={styles.line}>
          <Touchable
            style={[styles.main, isBreak && styles.low]}
            accessibilityActions={[
              { name: "up", label: t("setlists.entry.moveUp") },
              { name: "down", label: t("setlists.entry.moveDown") },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveEntry(setlistId, item.id, index + (nativeEvent.actionName === "up" ? -1 : 1))
            }
            onPress={onPress}
            onLongPress={lift}
          >
            {children}
          </Touchable>
          {beside}
          <Touchable
            aria-label={t("setlists.entry.drag", { title: name })}
            style={styles.handle}
            onPressIn={lift}
          >
            <Icon name="grip" ink="faintInk" />
          </Touchable>
        </View>
        {below}
      </Card>
    </View>
  );
}

interface EntryRowProps extends RowProps {
  entry: SetlistEntry;
  number: number;
  /** It runs straight into the next song. */
  segues: boolean;
  alphabet: Alphabet;
  onPlay: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, number, segues, alphabet, onPlay, onOpen, ...row } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { name: title, missing, summary, songInKey } = useListedItem(entry);
  const keys = songInKey && keyWords(songInKey, t, alphabet);
  const key = keys?.key;
  // A set that was sent has a key on every entry. Only one that differs from the song's stands out.
  const overridden = entry.keyOverride !== null && (songInKey?.keyAndCapo.shift ?? 0) !== 0;
  const keyInk = overridden ? "reversedInk" : "ink";
  return (
    <DraggableRow
      {...row}
      item={entry}
      name={title}
      onPress={() => (missing ? onOpen(entry.id) : onPlay(entry.id))}
      beside={
        <Touchable
          aria-label={[t("setlists.entry.options", { title }), key].filter(Boolean).join(", ")}
          style={[styles.key, overridden && styles.overridden]}
          onPress={() => onOpen(entry.id)}
        >
          {key ? (
            <AppText variant="control" testID="entry-key" ink={keyInk}>
              {key}
            </AppText>
          ) : (
            <Icon name="more" ink={keyInk} />
          )}
        </Touchable>
      }
      below={
        songInKey && (
          <KeyDrift
            songInKey={songInKey}
            setlistId={row.setlistId}
            listAlphabet={alphabet}
            style={styles.drift}
          />
        )
      }
    >
      <AppText variant="control" ink="faintInk" style={styles.number}>
        {number}
      </AppText>
      <View testID="user-text" style={styles.fill}>
        <AppText variant="strong" ink={missing ? "faintInk" : "ink"}>
          {title}
        </AppText>
        {missing && (
          <AppText variant="secondary" ink="danger">
            {t("setlists.entry.skipped")}
          </AppText>
        )}
        {summary && <SongFacts song={summary} entry={entry} keys={keys} />}
        {segues && (
          <View style={styles.segue}>
            <Icon name="segue" size={16} ink="faintInk" />
            <AppText variant="secondary" style={styles.fill}>
              {t("set.segue.mark")}
            </AppText>
          </View>
        )}
      </View>
    </DraggableRow>
  );
});

export function BreakRow({
  setBreak,
  onOpen,
  ...row
}: RowProps & { setBreak: SetBreak }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = describeBreak(setBreak, t);
  return (
    <DraggableRow {...row} item={setBreak} name={name} onPress={() => onOpen(setBreak.id)}>
      <Icon name="cup" ink="faintInk" />
      <AppText variant="control" ink="faintInk" testID="user-text" style={styles.fill}>
        {name}
      </AppText>
      <Icon name="edit" size={18} ink="faintInk" />
    </DraggableRow>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: GUTTER, paddingTop: 8 },
  apart: { paddingTop: 16 },
  quiet: { borderStyle: "dashed", backgroundColor: palette.page },
  lifted: { borderColor: palette.ink, backgroundColor: palette.well },
  line: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1, minHeight: 60, padding: 8, flexDirection: "row", alignItems: "center", gap: 6 },
  low: { minHeight: TOUCH_TARGET, paddingRight: 13 },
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
  handle: {
    // For browsers, which would otherwise scroll the list under a finger that drags.
    touchAction: "none",
    width: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  segue: { flexDirection: "row", alignItems: "center", gap: 4 },
  drift: { paddingHorizontal: 14, paddingBottom: 10 },
}));
