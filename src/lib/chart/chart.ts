import type { ChartLine } from "@/lib/chordpro/lines";
import type { OwnFingering, PlayedSection, Section, SongSymbol } from "@/lib/chordpro/parsedSong";
import type { Note } from "@/lib/music/note";

/**
 * - `chord`: a chord's name, or the part of it that stands on the baseline.
 * - `raised`: the suffix of a Nashville number.
 * - `sounding`: the sounding chord beside its shape, drawn smaller.
 * - `mark`: an annotation, N.C., a repeat or a bar line.
 * - `untransposed`: looks like a chord, cannot be read, and so was left behind when the chart moved.
 */
export type PieceRole = "chord" | "raised" | "sounding" | "mark" | "untransposed";

export interface SymbolPiece {
  role: PieceRole;
  text: string;
  /** The author wrote it over another verse. */
  borrowed?: boolean;
}

/** A chord as the part plays it, whatever names the screen uses. */
export interface ChordShape {
  /** Pitch classes, with C as 0. */
  root: number;
  bass: number | null;
  /** The same two notes, as the screen spells them. */
  rootNote: Note;
  bassNote: Note | null;
  /** As typed, in half-width characters, with an "m" put first for a lowercase minor. */
  suffix: string;
  /** The shape's name and the sounding chord's name, as the screen spells them. */
  name: string;
  soundsAs: string;
}

/** What one bracket, or one chord of an unbracketed line, is drawn as. */
export interface ChartSymbol {
  /** All the pieces' text, joined. */
  text: string;
  pieces: SymbolPiece[];
  /** One for each chord in it. */
  chordShapes: ChordShape[];
  /** How many times the chart shows it. */
  uses: number;
  /** What the text has, which a change of chord starts from. A key change has none. */
  written?: SongSymbol;
  /** It only flags a stretch of the text, which had no brackets, as a possible chord. */
  unbracketed?: boolean;
}

/**
 * A song in the key, capo, order and part in force. `lines` is the same array in every key and
 * capo, so a key change costs one step for each distinct chord, however long the song is.
 */
export interface Chart {
  lines: ChartLine[];
  symbols: ChartSymbol[];
  /** In playing order. */
  sections: PlayedSection[];
  /** The sections that the order does not play. */
  leftOut: Section[];
  /** The chords shown differ in pitch from the text's, so its tabs no longer match them. */
  shifted: boolean;
  fingerings: OwnFingering[];
}
