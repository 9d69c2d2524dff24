import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
// Not react-native-draggable-flatlist: in a browser it misplaces rows once its list has scrolled.
import ReorderableList from "react-native-reorderable-list";
import { RowBoundary } from "@/components/Boundary";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { describeSet, describeTotals } from "@/hooks/setlistWords";
import { useListedSongs } from "@/hooks/useListedSongs";
import { songEntries, type SetlistItem } from "@/lib/model/setlist";
import { divideIntoSets, seguesOn, songNumbers } from "@/lib/model/sets";
import { addBreak } from "@/stores/setlists/runningOrder";
import { songTitle } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";
import { GUTTER } from "@/themes/metrics";
import { BreakRow, EntryRow } from "./ItemRows";
import { useDragging } from "./useDragging";

/**
 * Screens of rows that are mounted at once. A dragged row must stay mounted over a long way, but
 * each keystroke in a field above the list lays out every mounted row again.
 */
const MOUNTED_SCREENS = { usually: 21, whileTyping: 2 };

interface RunningOrderProps {
  setlistId: string;
  items: SetlistItem[];
  /** Scrolls with the list, above it. */
  header: ReactNode;
  /** One of the fields for name, venue and date has the focus. */
  typing: boolean;
  onPlay: (entryId: string) => void;
  onOpenItem: (itemId: string) => void;
  onAddSongs: () => void;
}

/** The songs and breaks, with each set's total, to be dragged into order. */
export function RunningOrder(props: RunningOrderProps): ReactElement {
  const { setlistId, items, header, typing, onPlay, onOpenItem, onAddSongs } = props;
  const { t } = useTranslation();
  const { alphabet, durationOf } = useListedSongs(items);
  const { listProps, isFingerDown } = useDragging(setlistId, items);
  const numbers = useMemo(() => songNumbers(items), [items]);
  const sets = useMemo(() => divideIntoSets(items), [items]);
  const durations = songEntries(items).map(durationOf);
  const count = durations.length;

  /** The heading of the set that starts with this item, in a night of several sets. */
  function headingAbove(item: SetlistItem | undefined): ReactNode {
    const set = sets.length > 1 && sets.find(({ entries }) => entries[0] === item);
    if (!set) return null;
    return (
      <AppText variant="control" role="heading" testID="set-heading" style={styles.setHeading}>
        {describeSet(set.number, set.entries.map(durationOf), t)}
      </AppText>
    );
  }

  function renderItem({ item, index }: { item: SetlistItem; index: number }): ReactElement {
    const shared = { setlistId, index, isFingerDown, onOpen: onOpenItem };
    if (item.kind === "song") {
      const number = numbers.get(item.id) ?? 0;
      return (
        <RowBoundary
          record={item}
          title={songTitle(item.songId) ?? t("setlists.entry.missing")}
          onPress={() => onOpenItem(item.id)}
        >
          <EntryRow
            {...shared}
            entry={item}
            number={number}
            segues={seguesOn(items, index)}
            alphabet={alphabet}
            onPlay={onPlay}
          />
        </RowBoundary>
      );
    }
    // The next set's heading is part of the break's row, so it stays put when a song is dragged.
    return (
      <View>
        <BreakRow {...shared} setBreak={item} />
        {headingAbove(items[index + 1])}
      </View>
    );
  }

  return (
    <ReorderableList
      {...listProps}
      data={items}
      renderItem={renderItem}
      shouldUpdateActiveItem
      windowSize={typing ? MOUNTED_SCREENS.whileTyping : MOUNTED_SCREENS.usually}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.summary}>
            <View style={styles.totals}>
              <AppText variant="label" role="heading">
                {t("setlists.runningOrder")}
              </AppText>
              <AppText variant="secondary" ink="ink">
                {describeTotals(durations, t)}
              </AppText>
            </View>
            <Button
              kind={count === 0 ? "primary" : "plain"}
              icon="plus"
              label={t("setlists.addSongs")}
              onPress={onAddSongs}
            />
          </View>
          {headingAbove(items[0])}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {count === 0 && <AppText ink="faintInk">{t("setlists.noEntries")}</AppText>}
          {items.at(-1)?.kind === "song" && (
            <Button
              icon="cup"
              label={t("setlists.break.add")}
              onPress={() => {
                guardNextTap();
                addBreak(setlistId, items.length);
              }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: {
    paddingHorizontal: GUTTER,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  totals: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  setHeading: { paddingHorizontal: GUTTER, paddingTop: 14 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 32,
    alignItems: "flex-start",
  },
});
