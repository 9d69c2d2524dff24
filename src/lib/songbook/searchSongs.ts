import { queryWords } from "@/lib/language/search";
import { lineFinder, type Lyrics } from "./searchLyrics";
import { matchNames, matchNamesWithTypo } from "./searchNames";
import type { SongSummary } from "./summary";

/** Fewer letters than this are in the words of nearly every song. One kanji or two kana are not. */
const WORTH_SEARCHING_LYRICS = /.{3}|[ぁ-ゖ]{2}|[一-鿿]/;
/** With fewer good matches than this, the query may have a typo. */
const FEW_MATCHES = 3;

/** A row of the list. `matchedLine` is set on a song that was found by its words. */
export type SongMatch = SongSummary & { matchedLine?: string };
type KnownLyrics = (song: SongSummary) => Lyrics | undefined;

const lastMatches = new WeakMap<SongSummary, SongMatch>();

/** The same object while a song is found by the same line, so that a keystroke leaves its row alone. */
function matchOf(song: SongSummary, matchedLine: string): SongMatch {
  const last = lastMatches.get(song);
  const match = last?.matchedLine === matchedLine ? last : { ...song, matchedLine };
  lastMatches.set(song, match);
  return match;
}

function matchLyrics(
  songs: SongSummary[],
  words: string[],
  knownLyrics: KnownLyrics,
): Record<"byPhrase" | "byWords", SongMatch[]> {
  const byPhrase: SongMatch[] = [];
  const byWords: SongMatch[] = [];
  const findLine = lineFinder(words);
  for (const song of WORTH_SEARCHING_LYRICS.test(words.join(" ")) ? songs : []) {
    const lyrics = knownLyrics(song);
    const found = lyrics && findLine(lyrics);
    if (found) (found.asPhrase ? byPhrase : byWords).push(matchOf(song, found.line));
  }
  return { byPhrase, byWords };
}

function without<Song extends SongSummary>(songs: Song[], others: SongSummary[]): Song[] {
  const ids = new Set(others.map(({ id }) => id));
  return ids.size === 0 ? songs : songs.filter(({ id }) => !ids.has(id));
}

/**
 * Matches of title, artist and tags come first, and then songs that sing the query as a phrase. If
 * those are few, names that differ by a typo follow. Last are songs with all the words somewhere in
 * one line: "rain" lists "rain" before "train".
 */
export function searchSongs(
  songs: SongSummary[],
  query: string,
  knownLyrics: KnownLyrics,
): SongMatch[] {
  if (query.trim() === "") return songs;
  const words = queryWords(query);
  if (words.length === 0) return songs.filter(({ title }) => title.includes(query.trim()));
  const byName = matchNames(songs, query);
  const { byPhrase, byWords } = matchLyrics(without(songs, byName.songs), words, knownLyrics);
  const good = [...byName.songs, ...byPhrase];
  if (byName.hasWholeTitle || good.length >= FEW_MATCHES) return [...good, ...byWords];
  const byTypo = without(matchNamesWithTypo(songs, words), good);
  return [...good, ...byTypo, ...without(byWords, byTypo)];
}
