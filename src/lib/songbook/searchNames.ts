import UFuzzy from "@leeoniya/ufuzzy";
import { foldForSearch, queryWords, searchFor } from "@/lib/language/search";
import type { SongSummary } from "./summary";

/** Japanese and Chinese have no spaces, so a word of theirs may start anywhere. */
const UNSPACED = /^[ぁ-ゖー一-鿿]/;

/** A song's names, folded for search. Each string also holds those above it, with a space before every word. */
interface Names {
  title: string;
  artist: string;
  tags: string;
  /** Also with their hyphens and slashes closed up and umlauts spelt out: "acdc" finds "AC/DC", and "fuer" finds "Für". */
  all: string;
}

/** A save replaces the song's summary. Names are folded at the first search, and never at start-up. */
const namesBySong = new WeakMap<SongSummary, Names>();
const titlesBySong = new WeakMap<SongSummary, string>();

function spacedWords(text: string): string {
  return text === "" ? "" : ` ${queryWords(text).join(" ")}`;
}

/** Two songs that have the same are namesakes. */
export function foldedTitle(song: SongSummary): string {
  const title = titlesBySong.get(song) ?? spacedWords(song.title);
  titlesBySong.set(song, title);
  return title;
}

export function namesOf(song: SongSummary): Names {
  const known = namesBySong.get(song);
  if (known) return known;
  const title = foldedTitle(song);
  const artist = title + spacedWords(song.artist);
  const tags = artist + spacedWords(song.tags.join(" "));
  const speltOut = `${song.title} ${song.artist}`.replace(/[äöü]/gi, "$&e");
  const names = {
    title,
    artist,
    tags,
    all: `${tags} ${foldForSearch(speltOut)}`,
  };
  namesBySong.set(song, names);
  return names;
}

export interface NameMatches {
  songs: SongSummary[];
  /** The query is the whole title of the first. */
  hasWholeTitle: boolean;
}

/**
 * The songs whose title, artist or tags hold every word, best first. "sing" lists "Sing", "Sing
 * Again", "We Sing", a song by The Singers, one tagged "singalong", and last "Losing".
 */
export function matchNames(songs: SongSummary[], query: string): NameMatches {
  const words = queryWords(query);
  const phrase = ` ${words.join(" ")}`;
  const starts = words.map((word) => (UNSPACED.test(word) ? word : ` ${word}`));
  const startsWordsOf = (text: string): boolean => starts.every((start) => text.includes(start));
  const ranks: ((names: Names) => boolean)[] = [
    ({ title }) => title === phrase,
    ({ title }) => title.startsWith(phrase),
    ({ title }) => startsWordsOf(title),
    ({ artist }) => startsWordsOf(artist),
    ({ tags }) => startsWordsOf(tags),
    () => true,
  ];
  const ranked = ranks.map((): SongSummary[] => []);
  const holdsWords = searchFor(query);
  for (const song of songs) {
    const names = namesOf(song);
    if (holdsWords(names.all)) ranked[ranks.findIndex((fits) => fits(names))]?.push(song);
  }
  return { songs: ranked.flat(), hasWholeTitle: Boolean(ranked[0]?.length) };
}

/** One typo leaves the letters on one side of a word's middle as they are, which rules most songs out quickly. */
function withHalfOfEach(songs: SongSummary[], words: string[]): SongSummary[] {
  const halves = words.map((word) => {
    const middle = Math.floor(word.length / 2);
    return [word.slice(0, middle), word.slice(middle + 1)];
  });
  return songs.filter((song) => {
    const { all } = namesOf(song);
    return halves.every((pair) => pair.some((half) => all.includes(half)));
  });
}

/**
 * The songs whose names have every word, give or take one wrong, missing, added or swapped letter.
 * Titles come first, and of those the shortest, which is the closest. A short word may only have two
 * letters swapped, and a number must be exact.
 */
export function matchNamesWithTypo(songs: SongSummary[], words: string[]): SongSummary[] {
  const fuzzy = new UFuzzy({
    intraMode: 1,
    intraSlice: [0, Infinity],
    // Folded text has no capitals, and everything beyond ASCII counts as a letter.
    interSplit: "[^a-z\\d\\u0080-\\uffff]+",
    // The letter that is wrong or missing may be a space.
    intraChars: ".",
    // Nothing is sorted here, and the default would make a collator at each keystroke.
    compare: () => 0,
  });
  function matchesIn(candidates: SongSummary[], field: keyof Names): SongSummary[] {
    const texts = candidates.map((song) => namesOf(song)[field]);
    return words
      .reduce((indexes, word) => fuzzy.filter(texts, word, indexes) ?? [], [...texts.keys()])
      .map((index) => candidates[index] as SongSummary);
  }
  const found = matchesIn(withHalfOfEach(songs, words), "all");
  const byTitle = matchesIn(found, "title").sort((a, b) => a.title.length - b.title.length);
  return [...new Set([...byTitle, ...found])];
}
