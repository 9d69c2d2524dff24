import * as v from "valibot";
import { keyOfText } from "@/lib/chart/pitch";
import { readSong } from "@/lib/chordpro/readSong";
import { alphabeticalIn } from "@/lib/language/order";
import { foldForSearch } from "@/lib/language/search";
import { storedKey } from "@/lib/music/key";
import type { Language } from "@/lib/settings/settings";
import type { Song } from "./song";

export const summarySchema = v.object({
  id: v.string(),
  title: v.string(),
  artist: v.string(),
  key: v.nullable(v.string()),
  /** From the chords, for a song that names no key. */
  guessedKey: v.nullable(v.string()),
  /** Title and artist, folded ahead of time so that a search keystroke folds only the query. */
  searchText: v.string(),
});

/** What a list needs of a song, without its text. */
export type SongSummary = v.InferOutput<typeof summarySchema>;
type Titled = Pick<Song, "title" | "artist">;
export type SongOrder = (a: Titled, b: Titled) => number;

function keyFromChords({ body, germanNames, writtenChords }: Song): string | null {
  const key = keyOfText(readSong(body, germanNames), writtenChords);
  return key && storedKey(key);
}

export function summarise(song: Song): SongSummary {
  const { id, title, artist, key } = song;
  const guessedKey = key === null ? keyFromChords(song) : null;
  return { id, title, artist, key, guessedKey, searchText: foldForSearch(`${title} ${artist}`) };
}

/** By title, then by artist. */
export function songOrderIn(language: Language): SongOrder {
  const compare = alphabeticalIn(language);
  return (a, b) => compare(a.title, b.title) || compare(a.artist, b.artist);
}

/**
 * Adds a summary to a sorted list, in place. A binary search, because each comparison by a
 * language's rules is a call into the system on Hermes.
 */
export function insertSorted(list: SongSummary[], summary: SongSummary, order: SongOrder): void {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(list[middle] as SongSummary, summary) <= 0) low = middle + 1;
    else high = middle;
  }
  list.splice(low, 0, summary);
}
