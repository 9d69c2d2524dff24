import type { SourceLine } from "../text/sourceLine";
import { splitPlainChordPro, splitTokens, type Token } from "./tokens";

/** Where text stands: on a line of its own, in `{comment}`, after a section's label, or in a grid. */
export type Setting = "line" | "comment" | "afterLabel" | "grid";

/**
 * - `chords`: a row of chords, perhaps with bar lines and a short remark: "G  D  (let ring)".
 * - `instruction`: words that introduce or divide chords: "Riff: G C", "| G slowly | C |".
 * - `remark`: its letters are not chords: a tuning, a strumming pattern, a list of fingerings.
 * - `lyric`: any other words, with or without chords among them. Every text line starts out as one.
 */
export interface TextLine {
  kind: "chords" | "instruction" | "remark" | "lyric";
  source: SourceLine;
  setting: Setting;
  tokens: Token[];
}

/** A line of plain ChordPro, which needs no further thought: "[G]Slow the [D]tram". */
export interface SungLine {
  kind: "sung";
  source: SourceLine;
  /** Its words and its brackets in turn, with words first and last. */
  parts: string[];
}

export type FieldName = "title" | "artist" | "key" | "tempo" | "duration" | "capo";

/** One thing that a directive or a header line says about the song. */
export interface Statement {
  /** A `keyChange` announces a new key without naming it. Its value is the semitones, if it says. */
  name:
    | FieldName
    | "transpose"
    | "keyChange"
    | "tags"
    | "flow"
    | "define"
    | "subtitle"
    | "composer"
    | "copyright"
    | "detail";
  /** What the text calls it, as in "Original Key". */
  label: string;
  value: string;
}

export interface HeaderLine {
  kind: "header";
  source: SourceLine;
  statements: Statement[];
  /** Its line of the text says nothing else, and it is not a change in mid-song. */
  standsAlone: boolean;
}

/** The start of a section. `source` is the label alone, and is empty for a bare `{soc}`. */
export interface LabelLine {
  kind: "label";
  source: SourceLine;
  /** The name in `{start_of_…}`, or null for a label in the text or in a comment. */
  directive: string | null;
  /** It is `{chorus}`, or a cue after a stanza's last word, and has no lines of its own. */
  recalls: boolean;
  italic: boolean;
}

/** `end` is an `{end_of_…}` directive, and `tab` is one line of a tablature. */
export interface PlainLine {
  kind: "blank" | "rule" | "tab" | "end";
  source: SourceLine;
}

export type ClassifiedLine = SungLine | TextLine | HeaderLine | LabelLine | PlainLine;

export function textLine(source: SourceLine, setting: Setting): SungLine | TextLine {
  const parts = setting === "line" && !source.styles ? splitPlainChordPro(source.text) : null;
  if (parts) return { kind: "sung", source, parts };
  return { kind: "lyric", source, setting, tokens: splitTokens(source.text) };
}

/** A comment in the reader's own arrangement of the author's words, with no chords in it. */
export function remarkLine(source: SourceLine, text: string): TextLine {
  return {
    kind: "remark",
    source: { ...source, text, styles: null },
    setting: "comment",
    tokens: [],
  };
}

export function headerLine(
  source: SourceLine,
  statements: Statement[],
  standsAlone: boolean,
): HeaderLine {
  return { kind: "header", source, statements, standsAlone };
}

export function labelLine(
  source: SourceLine,
  { directive = null, recalls = false, italic = false }: Partial<LabelLine>,
): LabelLine {
  return { kind: "label", source, directive, recalls, italic };
}
