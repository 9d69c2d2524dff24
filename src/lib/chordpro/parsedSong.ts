import type { SongFields } from "@/lib/model/song";
import type { Chord, Dialect } from "@/lib/music/dialect";
import type { Harmony } from "@/lib/music/guessKey";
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
  tags: string[];
}

/** What the text says about the song that is neither a field nor part of the chart. */
export interface TextDetails {
  subtitle: string | null;
  copyright: string | null;
  /** "Book", "Original Key", "Composer" and so on, named as the text names them. A footer has no name. */
  others: { name: string; value: string }[];
}

export const SECTION_ROLES = [
  "intro",
  "verse",
  "prechorus",
  "chorus",
  "bridge",
  "instrumental",
  "solo",
  "tag",
  "outro",
  "other",
] as const;
export type SectionRole = (typeof SECTION_ROLES)[number];

/** A stretch of the song with one key, one `{transpose}` and one capo. */
export interface KeyRegion {
  /** The key that its chords are written in, or null for the song's opening key. */
  key: Key | null;
  /** The semitones that the text itself moves its chords by. */
  move: number;
  /** How much of `move` comes from moving the capo, and so leaves a guitarist's shapes alone. */
  capo: number;
}

export interface Section {
  /** What a stored order holds. `arrangeSong` finds the section by it even after the text is edited. */
  id: string;
  /** An unlabelled stanza is a verse if it has words, and else an intro or an instrumental. */
  kind: SectionRole;
  /** The author's label. Empty if there is none, or if the app supplies one for `{soc}` or the like. */
  label: string;
  /** The number in its label. A verse that has none is counted, if the song has several. */
  number: number | null;
  /** Its first words, to tell it by. */
  opening: string;
  /** Its label, if it has one, and what follows. */
  lines: ChartLine[];
  /** The gap, remarks and rules between it and the section before. A repeat leaves them out. */
  lead: ChartLine[];
  /** For a repeat with its own label, remark or key: the section whose lines follow its own. */
  repeats: Section | null;
  /** Indexes into `keyRegions`: the one that it starts in, and each later one that it enters. */
  regions: [number, ...number[]];
}

/** A distinct bracket or unbracketed chord. With no pieces, it announces a new key. */
export interface SongSymbol extends KeyRegion {
  pieces: (Chord | Remark)[];
  /** It only flags a stretch of the text, which had no brackets, as a possible chord. */
  unbracketed: boolean;
  /** It is the fret in "Capo 4", which lies this many frets above the opening capo. */
  capoMove?: number;
  /** The key that its section has plainly moved to, unannounced. It decides spelling, not numbers. */
  spellingKey: Key | null;
  uses: number;
}

/** A song's text, read once. Nothing in it depends on the key, capo or notation in force. */
export interface ParsedSong {
  fields: TextFields;
  details: TextDetails;

  /** Remarks and tabs above the first section and below the last. They stay there in any order. */
  preamble: ChartLine[];
  postscript: ChartLine[];
  /** Each section once, as the text has them. `arrangeSong` puts them in playing order. */
  sections: Section[];
  /** The sections' ids in the text's own order: its flow, else as written, with its repeats. */
  order: string[];
  /** The ids of labels and rows of chords that belong to the section below them. Orders of format 2 hold these too. */
  detachedIds: string[];
  keyRegions: KeyRegion[];
  /** What the chords in the opening key say about it. */
  harmony: Harmony;
  symbols: SongSymbol[];
  dialect: Dialect;
  /** The key that the opening chords are written in. It is a guess when `fields.key` is null. */
  key: Key | null;
  /** The `{transpose}` in force at the first chord. */
  openingMove: number;
  /** The semitones by which the text's tuning lowers its chords, where its named key fits them only so. */
  tunedDown: 0 | 1 | 2;
  /** `fields.artist` is a subtitle or a composer, since the text names no artist. */
  artistInferred: boolean;
  /** What the text's own dialect means by the chords beside a capo. */
  writtenChords: SongFields["writtenChords"];
  fingerings: OwnFingering[];
  /** The lines of the text, counted from 0, that do nothing but state a field. */
  fieldLines: number[];
  /** The orders that `arrangeSong` has written it out in. They last as long as the reading does. */
  arrangements?: Map<string, Arrangement>;
}

/** One playing of a section. Its lines run from `firstLine` up to the next one's. */
export type PlayedSection = Pick<Section, "id" | "kind" | "label" | "number" | "opening"> & {
  firstLine: number;
};

/** A song's sections, written out in playing order. */
export interface Arrangement {
  lines: ChartLine[];
  /** The parsed song's symbols, then those of repeats in other keys. `uses` counts this order. */
  symbols: SongSymbol[];
  sections: PlayedSection[];
  /** The ids in the order whose section is no longer in the text. */
  missing: string[];
  leftOut: Section[];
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
