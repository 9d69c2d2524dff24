import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItem } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { searchSongs, type SongMatch } from "@/lib/songbook/searchSongs";
import { readLyrics, useLyrics } from "@/stores/lyrics";
import { useSongs } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import { SearchBox } from "./SearchBox";
import { useReadAhead } from "./useReadAhead";

/** Screens of rows that are mounted at once. Few, since each row may carry a gesture. */
const MOUNTED_SCREENS = 5;
/** Fewer still during a search, whose every keystroke refills them. */
const MOUNTED_SCREENS_OF_MATCHES = 2;
const FIRST_ROWS = 12;

interface SongListProps {
  /** A row shows why it was found with `MatchedLine`. */
  renderItem: ListRenderItem<SongMatch>;
  /** Shown at the end of the search box's line. */
  besideSearch?: ReactNode;
  /** Shown in place of the whole songbook while nothing is typed. */
  whenBlank?: ReactNode;
  /** While it says so, the songs in view are read before they are tapped. */
  readsAhead?: () => boolean;
  /** Its `clearSearch` shows every song again. */
  ref?: Ref<SongListHandle>;
}

export interface SongListHandle {
  clearSearch: () => void;
}

/** Every song, sorted by title, under a box that searches titles, artists and words. It fills its parent. */
export function SongList({
  renderItem,
  besideSearch,
  whenBlank,
  readsAhead,
  ref,
}: SongListProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useSongs((state) => state.summaries);
  const { knownLyrics, reading } = useLyrics();
  const [query, setQuery] = useState("");
  const list = useRef<FlatList<SongMatch>>(null);
  const searching = query.trim() !== "";
  const matches = useMemo(
    () => searchSongs(summaries, query, knownLyrics),
    [summaries, query, knownLyrics],
  );
  useEffect(() => {
    if (searching) void readLyrics();
  }, [searching, summaries]);
  const onRowsInView = useReadAhead(matches, readsAhead);
  useImperativeHandle(ref, () => ({ clearSearch: () => setQuery("") }), []);

  function search(text: string): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(text);
  }

  function results(): ReactNode {
    if (!searching && whenBlank) return whenBlank;
    if (matches.length === 0 && reading) {
      return <EmptyState icon="search" title={t("songs.searchingWords")} />;
    }
    if (matches.length === 0) {
      return <EmptyState icon="search" title={t("songs.noMatch")} hint={t("songs.noMatchHint")} />;
    }
    return (
      <FlatList
        ref={list}
        data={matches}
        renderItem={renderItem}
        keyExtractor={keyByPosition}
        initialNumToRender={FIRST_ROWS}
        windowSize={searching ? MOUNTED_SCREENS_OF_MATCHES : MOUNTED_SCREENS}
        keyboardShouldPersistTaps="handled"
        onViewableItemsChanged={onRowsInView}
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.rows}
        ItemSeparatorComponent={RowGap}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox query={query} onChange={search} onFocus={readLyrics} busy={reading} />
        {besideSearch}
      </View>
      {results()}
    </>
  );
}

/** Rows are keyed by position, so a keystroke refills the mounted rows and builds no new gestures. */
function keyByPosition(_: SongMatch, index: number): string {
  return String(index);
}

/** A separator and not `gap`, which the list's spacers leave out of their sums. */
function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  rows: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  gap: { height: 8 },
});
