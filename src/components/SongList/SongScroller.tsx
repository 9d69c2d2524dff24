import { useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from "react";
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type ListRenderItem,
} from "react-native";
import { evenRowHeight, EvenRows } from "@/components/ui/ListRow";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { useSongs } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import { IndexRail, RAIL_WIDTH } from "./IndexRail";
import { useReadAhead } from "./useReadAhead";

/** From about four screens of songs, a list has an index rail. */
const LONG_LIST = 40;
/** Screens of rows that are mounted at once. Few, since each row may carry a gesture. */
const MOUNTED_SCREENS = 5;
/** Fewer still during a search, whose every keystroke refills them. */
const MOUNTED_SCREENS_OF_MATCHES = 2;
const FIRST_ROWS = 12;
const SPACE_UNDER_ROW = 8;

export function useIsSongbookLong(): boolean {
  return useSongs((state) => state.summaries.length >= LONG_LIST);
}

export interface SongScrollerProps {
  songs: SongMatch[];
  /** A row shows why it was found with `MatchedLine`. */
  renderItem: ListRenderItem<SongMatch>;
  /** The songs are ranked by a search, and not sorted by title. */
  searching: boolean;
  /** Each row is a `ListRow` of a known height, so the rail can jump to one that was never drawn. */
  even: boolean;
  /** The list goes back to its top when this changes. */
  filter: string;
  /** While it says so, the songs in view are read before they are tapped. */
  readsAhead?: () => boolean;
}

export function SongScroller({
  songs,
  renderItem,
  searching,
  even,
  filter,
  readsAhead,
}: SongScrollerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const list = useRef<FlatList<SongMatch>>(null);
  const onRowsInView = useReadAhead(songs, readsAhead);
  const railed = even && !searching && songs.length >= LONG_LIST;
  const shownFilter = useRef(filter);
  useLayoutEffect(() => {
    // A scroll on mounting would force a layout before the first paint.
    if (shownFilter.current !== filter)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    shownFilter.current = filter;
  }, [filter]);

  const heightOf = useCallback(
    ({ matchedLine }: SongMatch) => evenRowHeight(matchedLine ? 2 : 1, fontScale) + SPACE_UNDER_ROW,
    [fontScale],
  );
  const tops = useMemo(() => {
    const sums = [0];
    songs.forEach((song, index) => sums.push((sums[index] as number) + heightOf(song)));
    return sums;
  }, [songs, heightOf]);
  const renderRow = useCallback<ListRenderItem<SongMatch>>(
    (row) => (
      <View style={[styles.row, even && { height: heightOf(row.item) }]}>{renderItem(row)}</View>
    ),
    [even, heightOf, renderItem],
  );
  const jumpTo = useCallback(
    (index: number) => list.current?.scrollToIndex({ index, animated: false }),
    [],
  );

  function layoutOf(_: unknown, index: number): { index: number; offset: number; length: number } {
    const offset = tops[index] ?? 0;
    return { index, offset, length: (tops[index + 1] ?? offset) - offset };
  }

  return (
    <View style={styles.fill}>
      <EvenRows value={even}>
        <FlatList
          // A list cannot start measuring the rows that it has already drawn.
          key={String(even)}
          ref={list}
          data={songs}
          renderItem={renderRow}
          keyExtractor={keyByPosition}
          getItemLayout={even ? layoutOf : undefined}
          initialNumToRender={FIRST_ROWS}
          windowSize={searching ? MOUNTED_SCREENS_OF_MATCHES : MOUNTED_SCREENS}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={!railed}
          onViewableItemsChanged={onRowsInView}
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={[styles.rows, railed && styles.besideRail]}
        />
      </EvenRows>
      {railed && <IndexRail songs={songs} onJump={jumpTo} />}
    </View>
  );
}

/** Rows are keyed by position, so a keystroke refills the mounted rows and builds no new gestures. */
function keyByPosition(_: SongMatch, index: number): string {
  return String(index);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { paddingLeft: GUTTER, paddingRight: GUTTER, paddingBottom: GUTTER - SPACE_UNDER_ROW },
  besideRail: { paddingRight: RAIL_WIDTH },
  // Padding and not `gap`, which the list's spacers leave out of their sums.
  row: { paddingBottom: SPACE_UNDER_ROW },
});
