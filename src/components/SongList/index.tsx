import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { songsTagged } from "@/lib/songbook/tagsInUse";
import { readLyrics, useLyrics } from "@/stores/lyrics";
import { useSongs } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import { SearchBox } from "./SearchBox";
import { SongScroller, useIsSongbookLong, type SongScrollerProps } from "./SongScroller";
import { TagChips } from "./TagChips";
import { useFoundSongs } from "./useFoundSongs";

const NO_TAGS: string[] = [];

interface SongListProps extends Pick<SongScrollerProps, "renderItem" | "readsAhead"> {
  /** Shown at the end of the search box's line. */
  besideSearch?: ReactNode;
  /** Shown in place of the whole songbook, its tags and its rail while nothing is typed. */
  whenBlank?: ReactNode;
  /** Enter in the search box gives it the best match, and the box keeps the keyboard. */
  onEnter?: (song: SongMatch) => void;
  ref?: Ref<SongListHandle>;
}

export interface SongListHandle {
  /** Drops the search and the chosen tags. */
  showAll: () => void;
  /** If something has been typed, empties the box and gives it the keyboard for the next title. */
  searchAgain: () => void;
  /** The songs that the search and the tags leave. */
  shownSongs: () => SongMatch[];
}

/** Every song, sorted by title, under a search box and the tags to filter by. It fills its parent. */
export function SongList({
  besideSearch,
  whenBlank,
  onEnter,
  ref,
  ...rows
}: SongListProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useSongs((state) => state.summaries);
  const reading = useLyrics((state) => state.reading);
  const long = useIsSongbookLong();
  const box = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const [tagIds, setTagIds] = useState(NO_TAGS);
  const tagged = useMemo(() => songsTagged(summaries, tagIds), [summaries, tagIds]);
  // The last song with these tags has been deleted or retagged.
  if (tagged.length === 0 && tagIds.length > 0) setTagIds(NO_TAGS);
  const matches = useFoundSongs(tagged, query);
  const searching = query.trim() !== "";

  useImperativeHandle(ref, () => ({
    showAll() {
      setQuery("");
      setTagIds(NO_TAGS);
    },
    searchAgain() {
      if (!searching) return;
      setQuery("");
      box.current?.focus();
    },
    shownSongs: () => matches,
  }));

  function results(): ReactNode {
    if (!searching && whenBlank) return whenBlank;
    if (matches.length === 0 && reading) {
      return <EmptyState icon="search" title={t("songs.searchingWords")} />;
    }
    if (matches.length === 0) {
      return (
        <EmptyState icon="search" title={t("songs.noMatch")} hint={t("songs.noMatchHint")}>
          {tagIds.length > 0 && (
            <Button label={t("songs.tags.searchAll")} onPress={() => setTagIds(NO_TAGS)} />
          )}
        </EmptyState>
      );
    }
    return (
      <SongScroller
        {...rows}
        songs={matches}
        searching={searching}
        even={long && !whenBlank}
        filter={[query, ...tagIds].join()}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          ref={box}
          query={query}
          busy={reading}
          onChange={setQuery}
          onFocus={readLyrics}
          onEnter={onEnter && (() => searching && matches[0] && onEnter(matches[0]))}
        />
        {besideSearch}
      </View>
      {!whenBlank && <TagChips songs={tagged} chosenIds={tagIds} onChange={setTagIds} />}
      {results()}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
});
