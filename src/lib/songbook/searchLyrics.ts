import { textOf } from "@/lib/chordpro/lines";
import { readSong } from "@/lib/chordpro/readSong";
import { foldForSearch } from "@/lib/language/search";
import type { SongFields } from "@/lib/model/song";

/** A song's sung lines, without chords, labels or comments. */
export interface Lyrics {
  lines: string[];
  /** The same lines, folded for search, each after a space. A phrase may run on into the next line. */
  foldedText: string;
  /** Where each line ends in `foldedText`. */
  lineEnds: number[];
}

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

export interface FoundLine {
  line: string;
  /** The words stand in it as they were typed. Otherwise they are in any order, or inside others. */
  asPhrase: boolean;
}

/** Returns a search of one song's lyrics for these folded words. */
export function lineFinder(words: string[]): (lyrics: Lyrics) => FoundLine | null {
  const phrase = ` ${words.join(" ")}`;
  return (lyrics) => {
    const missed = lastMisses.get(lyrics);
    if (missed && phrase.startsWith(missed)) return null;
    const phraseLine = lineWithPhrase(lyrics, phrase);
    const index = phraseLine < 0 ? lineWithWords(lyrics, words) : phraseLine;
    const line = index >= 0 && lyrics.lines[index];
    if (line) return { line, asPhrase: phraseLine >= 0 };
    lastMisses.set(lyrics, phrase);
    return null;
  };
}
