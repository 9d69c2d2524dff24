import type { SongFields } from "@/lib/model/song";
import type { Chord, Dialect } from "@/lib/music/dialect";
import type { Key } from "@/lib/music/key";
import type { Remark } from "@/lib/music/readWord";
import type { ChartLine } from "./lines";

/** What the text says about itself. A field is null when absent, unreadable or out of range. */
export interface TextFields {
  title: string | null;
  artist: string | null;
  /** The key that the text names, as a stored key. `fieldsFromText` gives the key that sounds. */
  key: string | null;
  tempoBpm: number | null;
  durationSec: number | null;
  capo: number | null;
}

/** A distinct bracket or unbracketed chord. With no pieces, it announces a new key. */
export interface SongSymbol {
  pieces: (Chord | Remark)[];
  /** It only flags a stretch of the text, which had no brackets, as a possible chord. */
  bare: boolean;
  /** The key that it is written in, or null for the song's opening key. */
  key: Key | null;
  /** The semitones that the text itself moves it by. */
  move: number;
  uses: number;
}

/** A song's text, read once. Nothing in it depends on the key, capo or notation in force. */
export interface ParsedSong {
  fields: TextFields;
  lines: ChartLine[];
  symbols: SongSymbol[];
  dialect: Dialect;
  /** The key that the opening chords are written in. It is a guess when `fields.key` is null. */
  key: Key | null;
  /** The `{transpose}` in force at the first chord. */
  openingMove: number;
  /** What the text's own dialect means by the chords beside a capo. */
  writtenChords: SongFields["writtenChords"];
  fingerings: OwnFingering[];
  /** The lines of the text, counted from 0, that do nothing but state a field. */
  fieldLines: number[];
}

/** A `{define}` from the song's text. */
export interface OwnFingering {
  root: number;
  bass: number | null;
  suffix: string;
  baseFret: number;
  /** From the lowest string: -1 is muted, 0 is open, 1 is `baseFret`. */
  frets: number[];
  fingers: number[] | null;
}
