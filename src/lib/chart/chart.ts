import type { ChartLine } from "@/lib/chordpro/lines";
import type { OwnFingering } from "@/lib/chordpro/parsedSong";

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
}

/** A chord as the fingers make it, whatever names the screen uses. */
export interface ChordShape {
  /** Pitch classes, with C as 0. */
  root: number;
  bass: number | null;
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
  /** It only flags a stretch of the text, which had no brackets, as a possible chord. */
  bare?: boolean;
}

/**
 * A song in the key and capo in force. `lines` belongs to the parsed song and is the same array in
 * every key, so a key change costs one step for each distinct chord, however long the song is.
 */
export interface Chart {
  lines: ChartLine[];
  symbols: ChartSymbol[];
  /** The chords shown differ in pitch from the text's, so its tabs no longer match them. */
  shifted: boolean;
  fingerings: OwnFingering[];
}
