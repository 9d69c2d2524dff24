import { textOf } from "@/lib/chordpro/lines";
import { readSong } from "@/lib/chordpro/readSong";
import { foldForSearch, queryWords, searchFor } from "@/lib/language/search";
import type { SongFields } from "@/lib/model/song";
import type { SongSummary } from "./summary";

/** Fewer letters than this are in the words of nearly every song. One kanji or two kana are not. */
const WORTH_SEARCHING = /.{3}|[ぁ-ゖ]{2}|[一-鿿]/;

/** A song's sung lines, without chords, labels or comments. */
export interface Lyrics {
  lines: string[];
  /** The same lines, folded for search, each after a space. A phrase may run on into the next line. */
  foldedText: string;
  /** Where each line ends in `foldedText`. */
  lineEnds: number[];
}

/** A row of the list. `matchedLine` is set on a song that was found by its words. */
export type SongMatch = SongSummary & { matchedLine?: string };

export function lyricsOf({ body, germanNames }: Pick<SongFields, "body" | "germanNames">): Lyrics {
  const { preamble, sections } = readSong(body, germanNames);
  const sung = [...preamble, ...sections.flatMap(({ lines }) => lines)].filter(
    ({ kind }) => kind === "sung",
  );
  const lines = sung
    .map(({ segments }) => textOf(segments))
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean);
  // Charts stretch a word under its chords, as in "glo - ry".
  const foldedLines = foldForSearch(lines.join("\n").replace(/ ?- /g, "-"))
    .split("\n")
    .map((line) => ` ${line.trim()}`);
  let end = 0;
  const lineEnds = foldedLines.map(({ length }) => (end += length));
  return { lines, foldedText: foldedLines.join(""), lineEnds };
}

/** The index of the line in which `phrase` starts, or -1. */
function lineWithPhrase({ foldedText, lineEnds }: Lyrics, phrase: string): number {
  const offset = foldedText.indexOf(phrase);
  return offset < 0 ? -1 : lineEnds.findIndex((end) => end > offset);
}

/**
 * The index of the first line that holds every word, or -1. When a line lacks a word, the search
 * skips to the next line that has it, and counts the words found from there.
 */
function lineWithWords({ foldedText, lineEnds }: Lyrics, words: string[]): number {
  let line = 0;
  for (let index = 0, found = 0; found < words.length; index = (index + 1) % words.length) {
    const offset = foldedText.indexOf(words[index] as string, line > 0 ? lineEnds[line - 1] : 0);
    if (offset < 0) return -1;
    found++;
    for (; offset >= (lineEnds[line] as number); line++) found = 1;
  }
  return line;
}

/** The last phrase that each song's words lacked. Words without "the ra" cannot have "the rain". */
const lastMisses = new WeakMap<Lyrics, string>();
const lastMatches = new WeakMap<SongSummary, SongMatch>();

/** The same object while a song is found by the same line, so that a keystroke leaves its row alone. */
function matchOf(song: SongSummary, matchedLine: string): SongMatch {
  const last = lastMatches.get(song);
  const match = last?.matchedLine === matchedLine ? last : { ...song, matchedLine };
  lastMatches.set(song, match);
  return match;
}

/**
 * Matches of title and artist come first. Then come songs that have the query as a phrase, and
 * last those with all its words somewhere in one line: "rain" lists "rain" before "train".
 */
export function searchSongs(
  songs: SongSummary[],
  query: string,
  knownLyrics: (song: SongSummary) => Lyrics | undefined,
): SongMatch[] {
  const words = queryWords(query);
  if (words.length === 0) return songs;
  const holdsWords = searchFor(query);
  const phrase = ` ${words.join(" ")}`;
  const searchesLyrics = WORTH_SEARCHING.test(phrase.trim());
  const byName: SongMatch[] = [];
  const byPhrase: SongMatch[] = [];
  const byWords: SongMatch[] = [];
  for (const song of songs) {
    if (holdsWords(song.searchText)) {
      byName.push(song);
      continue;
    }
    const lyrics = searchesLyrics ? knownLyrics(song) : undefined;
    const missed = lyrics && lastMisses.get(lyrics);
    if (!lyrics || (missed && phrase.startsWith(missed))) continue;
    const phraseLine = lineWithPhrase(lyrics, phrase);
    const line = phraseLine < 0 ? lineWithWords(lyrics, words) : phraseLine;
    const matchedLine = line >= 0 && lyrics.lines[line];
    if (matchedLine) (phraseLine < 0 ? byWords : byPhrase).push(matchOf(song, matchedLine));
    else lastMisses.set(lyrics, phrase);
  }
  return [...byName, ...byPhrase, ...byWords];
}
