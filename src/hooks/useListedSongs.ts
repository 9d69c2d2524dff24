import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import type { SongInKey } from "@/lib/chart/songInKey";
import { songEntries, type SetlistEntry, type SetlistItem } from "@/lib/model/setlist";
import type { Alphabet } from "@/lib/music/writeNote";
import { summaryOf, useSongs, useSongTitle, useSummary, type SongSummary } from "@/stores/songs";
import { describeBreak, joinFacts, notesOf } from "./setlistWords";
import { useSong } from "./useSong";
import { useSongInKey } from "./useSongInKey";

interface ListedItem {
  /** The song's title, known before its text has been read, or the break's name and length. */
  name: string;
  /** The song is damaged, or is not in the songbook yet. */
  missing: boolean;
  summary: SongSummary | undefined;
  /** The song's note and the entry's, in one line. */
  notes: string;
  /** Null for a break or a missing song, and until the song has been read. */
  songInKey: SongInKey | null;
}

/** One song or break of a running order. A song that was missing appears once it is imported. */
export function useListedItem(item: SetlistItem | null): ListedItem {
  const { t } = useTranslation();
  const entry = item?.kind === "song" ? item : null;
  const title = useSongTitle(entry?.songId) ?? entry?.missingTitle;
  const summary = useSummary(entry?.songId);
  return {
    name: item?.kind === "break" ? describeBreak(item, t) : (title ?? t("setlists.entry.missing")),
    missing: entry !== null && !summary,
    summary,
    notes: joinFacts(...notesOf(summary, entry)),
    songInKey: useSongInKey(useSong(summary?.id), entry),
  };
}

interface ListedSongs {
  /** The one naming system for all the keys in the list. */
  alphabet: Alphabet;
  /** In seconds. Null for a song with no duration, or one that is missing. */
  durationOf: (entry: SetlistEntry) => number | null;
}

/** What a running order needs to know of all its songs, without reading any song's text. */
export function useListedSongs(items: SetlistItem[]): ListedSongs {
  const summaries = useSongs((state) => state.summaries);
  return useMemo(() => {
    const wanted = new Set(songEntries(items).map(({ songId }) => songId));
    const listed = summaries.filter(({ id }) => wanted.has(id));
    return {
      alphabet: sharedAlphabet(listed.map(({ alphabet }) => alphabet)),
      durationOf: ({ songId }) => summaryOf(songId)?.durationSec ?? null,
    };
  }, [items, summaries]);
}

/** The one naming system for the keys in a list of the whole songbook. */
export function useSongbookAlphabet(): Alphabet {
  const summaries = useSongs((state) => state.summaries);
  return useMemo(() => sharedAlphabet(summaries.map(({ alphabet }) => alphabet)), [summaries]);
}
