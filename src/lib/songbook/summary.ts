import * as v from "valibot";
import { songKey } from "@/lib/chart/keyAndCapo";
import { keyDoubt } from "@/lib/chart/keyDoubt";
import { flaggedLines } from "@/lib/chordpro/flaggedLines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { filedAs } from "@/lib/language/initials";
import { alphabeticalIn } from "@/lib/language/search";
import { hasJapanese } from "@/lib/layout/faces";
import { aliasesOf } from "@/lib/model/descent";
import type { Language } from "@/lib/model/settings";
import type { Song } from "@/lib/model/song";
import { storedKey } from "@/lib/music/key";
import { LETTERS } from "@/lib/music/writeNote";

const FLAGGED_CHARACTERS = 60;

export const summarySchema = v.object({
  id: v.string(),
  title: v.string(),
  artist: v.string(),
  key: v.nullable(v.string()),
  defaultCapo: v.number(),
  durationSec: v.nullable(v.number()),
  note: v.string(),
  tags: v.array(v.string()),
  /** From the chords, for a song that names no key. */
  guessedKey: v.nullable(v.string()),
  /** How the song writes notes, if not in plain letters, so that a list names its key as the stage does. */
  alphabet: v.nullable(
    v.object({
      naturals: v.pipe(v.array(v.string()), v.readonly()),
      spelt: v.boolean(),
      bFlat: v.string(),
    }),
  ),
  /** The ids that this song has on other devices. */
  aliases: v.array(v.string()),
  /** Drawing the song needs the Japanese fonts. */
  japanese: v.boolean(),
  keyDoubt: v.nullable(v.picklist(["misfit", "unsure"])),
  /** How many lines would not be transposed, and the start of the first. Null if there are none. */
  flagged: v.nullable(v.string()),
  dismissedDoubts: v.array(v.string()),
});

/** What a list needs of a song, without its text. */
export type SongSummary = v.InferOutput<typeof summarySchema>;
type Titled = Pick<Song, "title" | "artist">;
export type SongOrder = (a: Titled, b: Titled) => number;

export function summarise(song: Song): SongSummary {
  const { id, title, artist, key, defaultCapo, durationSec, note, tags } = song;
  const parsed = parsedOf(song);
  const guess = key === null ? songKey(song) : null;
  const flagged = flaggedLines(parsed);
  const own = parsed.dialect.main;
  return {
    id,
    title,
    artist,
    key,
    defaultCapo,
    durationSec,
    note,
    tags,
    guessedKey: guess && storedKey(guess),
    alphabet: own.naturals === LETTERS.naturals && !own.spelt ? null : own,
    aliases: aliasesOf(song),
    japanese: [title, artist, note, ...tags, song.body].some(hasJapanese),
    keyDoubt: keyDoubt(song),
    flagged: flagged[0]
      ? `${flagged.length} ${flagged[0].text.slice(0, FLAGGED_CHARACTERS)}`
      : null,
    dismissedDoubts: song.dismissedDoubts,
  };
}

/** By title, then by artist. */
export function songOrderIn(language: Language): SongOrder {
  const compare = alphabeticalIn(language);
  return (a, b) => compare(filedAs(a.title), filedAs(b.title)) || compare(a.artist, b.artist);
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
