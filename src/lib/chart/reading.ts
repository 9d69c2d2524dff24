import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { Reading, SongFields } from "@/lib/model/song";
import { clashesWithKey, guessKey, type Harmony } from "@/lib/music/guessKey";
import { readKey, shiftKey, storedKey, type Key } from "@/lib/music/key";

/** A song's text, and how it is read. */
export type ReadText = Pick<SongFields, "body" | "germanNames" | "writtenChords" | "reading">;

/** One or two chords could be part of a song in almost any key. */
const LEAST_CHORDS_TO_DOUBT = 3;

/** Whether a key is plainly not that of the chords, as A is not that of C, G7 and D7. */
export function misfits(harmony: Harmony, key: Key): boolean {
  return harmony.triads.length >= LEAST_CHORDS_TO_DOUBT && clashesWithKey(harmony, key);
}

/** What today's reader finds. A named key that misfits the chords gives way to a guess. */
export function findReading(parsed: ParsedSong): Reading {
  const { fields, harmony } = parsed;
  const doubted = fields.key !== null && parsed.key !== null && misfits(harmony, parsed.key);
  const key = doubted ? guessKey(harmony) : parsed.key;
  return {
    capo: fields.capo ?? 0,
    transpose: parsed.openingMove,
    tunedDown: parsed.tunedDown,
    key: key && storedKey(key),
    keyGuessed: fields.key === null || doubted,
  };
}

export function readingOf(song: ReadText): Reading {
  return song.reading ?? findReading(parsedOf(song));
}

/** Settles how a song is read, so that no later reader changes its key or shapes. */
export function withReading<Text extends ReadText>(song: Text): Text {
  if (song.reading && song.germanNames !== null) return song;
  const germanNames = parsedOf(song).dialect.bareBIsFlat;
  return { ...song, germanNames, reading: readingOf(song) };
}

/**
 * The song after an edit of its text or of a switch. Each part of its reading stays as stored,
 * unless today's reader finds it to differ between the two texts.
 */
export function withText<Text extends ReadText>(
  song: Text,
  edit: Pick<ReadText, "body"> & Partial<Pick<ReadText, "germanNames" | "writtenChords">>,
): Text {
  const { body } = edit;
  const germanNames = edit.germanNames ?? germanNamesAfter(song, body);
  const [old, parsed] = [parsedOf(song), parsedOf({ body, germanNames })];
  const [stored, before, after] = [readingOf(song), findReading(old), findReading(parsed)];
  const follow = <Part extends keyof Reading>(part: Part): Reading[Part] =>
    before[part] === after[part] ? stored[part] : after[part];
  return {
    ...song,
    body,
    germanNames,
    writtenChords:
      edit.writtenChords ??
      (old.writtenChords === parsed.writtenChords ? song : parsed).writtenChords,
    reading: {
      capo: follow("capo"),
      transpose: follow("transpose"),
      tunedDown: follow("tunedDown"),
      key: before.keyGuessed && !after.keyGuessed ? after.key : follow("key"),
      keyGuessed: follow("keyGuessed"),
    },
  };
}

function germanNamesAfter(song: ReadText, body: string): boolean {
  const found = (text: string): boolean =>
    parsedOf({ body: text, germanNames: null }).dialect.bareBIsFlat;
  if (song.germanNames === null) return found(body);
  if (body === song.body) return song.germanNames;
  const now = found(body);
  return now === song.germanNames || now === found(song.body) ? song.germanNames : now;
}

/** How far the text's own capo raises its written chords. */
export function capoOfText(song: ReadText): number {
  return song.writtenChords === "shapes" ? readingOf(song).capo : 0;
}

/** The semitones from the opening chords as written to what the audience hears. */
export function liftOfText(song: ReadText): number {
  const { transpose, tunedDown } = readingOf(song);
  return transpose + capoOfText(song) - tunedDown;
}

/** The key that the text's opening chords are written in, named or guessed. */
export function writtenKeyOfText(song: ReadText): Key | null {
  const { key } = readingOf(song);
  return key === null ? null : readKey(key);
}

/** The key that the text sounds in, named or guessed. */
export function textKey(song: ReadText): Key | null {
  const written = writtenKeyOfText(song);
  return written && shiftKey(written, liftOfText(song));
}
