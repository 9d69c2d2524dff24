import { useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItem } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { searchFor } from "@/lib/language/search";
import { useSongs, type SongSummary } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import { SearchBox } from "./SearchBox";

/** Screens of rows that are mounted at once. Few, since each row may carry a gesture. */
const MOUNTED_SCREENS = 5;
const FIRST_ROWS = 12;

interface SongListProps {
  renderItem: ListRenderItem<SongSummary>;
  /** Shown at the end of the search box's line. */
  besideSearch?: ReactNode;
}

/** Every song, sorted by title, under a search box. It fills its parent. */
export function SongList({ renderItem, besideSearch }: SongListProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useSongs((state) => state.summaries);
  const [query, setQuery] = useState("");
  const list = useRef<FlatList<SongSummary>>(null);
  const matches = useMemo(() => {
    const holdsQuery = searchFor(query);
    return summaries.filter(({ searchText }) => holdsQuery(searchText));
  }, [summaries, query]);

  function search(text: string): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(text);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox query={query} onChange={search} />
        {besideSearch}
      </View>
      {matches.length === 0 ? (
        <EmptyState icon="search" title={t("songs.noMatch")} hint={t("songs.noMatchHint")} />
      ) : (
        <FlatList
          ref={list}
          data={matches}
          renderItem={renderItem}
          keyExtractor={placeOf}
          initialNumToRender={FIRST_ROWS}
          windowSize={MOUNTED_SCREENS}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.rows}
          ItemSeparatorComponent={RowGap}
        />
      )}
    </>
  );
}

/** Rows are keyed by place, so a keystroke refills the mounted rows and builds no new gestures. */
function placeOf(_: SongSummary, index: number): string {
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
