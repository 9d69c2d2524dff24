import { sliceLine, type SourceLine } from "../text/sourceLine";
import type { Statement } from "./statement";
import { splitTokens, type Tokens } from "./tokens";

/** Where text stands: on a line of its own, in `{comment}`, after a section's label, or in a grid. */
type Setting = "line" | "comment" | "afterLabel" | "grid";

/**
 * - `sung`: words with their chords in brackets, and nothing else to think about.
 * - `chords`: a row of chords, perhaps with bar lines and a short remark: "G  D  (let ring)".
 * - `instruction`: words that introduce or divide chords: "Riff: G C", "| G slowly | C |".
 * - `remark`: words in which nothing moves, such as what is left of a header.
 * - `tuning`, `strum`, `legend`, `fingerings`, `credit`: their letters are not chords.
 * - `lyric`: any other words, with or without chords among them. Later steps look only at these.
 */
export interface TextLine extends Tokens {
  kind: "sung" | "chords" | "instruction" | "remark" | "lyric" | NoteKind;
  source: SourceLine;
  setting: Setting;
}

export const NOTE_KINDS = ["tuning", "strum", "legend", "fingerings", "credit"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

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
  /** The name in `{start_of_…}`. */
  directive?: string;
  /** It is `{chorus}`, or a cue after a stanza's last word, and has no lines of its own. */
  recalls?: boolean;
  italic?: boolean;
  /** It is typed as "{refrain}". */
  braced?: boolean;
  /** It is typed under the row of chords that follows it, before that row's words. */
  underRow?: boolean;
}

/** A capo other than the song's own, and how many frets above that one it is. */
export interface CapoLine {
  kind: "capo";
  source: SourceLine;
  fret: number;
  moved: number;
}

/** `end` is an `{end_of_…}` directive, and `tab` is one line of a tablature. */
export interface PlainLine {
  kind: "blank" | "rule" | "tab" | "end";
  source: SourceLine;
}

export type ClassifiedLine = TextLine | HeaderLine | LabelLine | CapoLine | PlainLine;

export function textLine(source: SourceLine, setting: Setting): TextLine {
  const line = splitTokens(source.text) as TextLine;
  const sung = line.plainChordPro && setting === "line" && !/[:：【]/.test(source.text);
  line.kind = sung ? "sung" : "lyric";
  line.source = source;
  line.setting = setting;
  return line;
}

/** Whether a line stands by itself, and has not been found to be anything but words. */
export function isLyric(line: ClassifiedLine | undefined): line is TextLine & { setting: "line" } {
  return line?.kind === "lyric" && line.setting === "line";
}

/** Whether a line has chords and no words, before the whole chart has said which lines are rows. */
export function looksLikeRow(line: ClassifiedLine | undefined): boolean {
  return isLyric(line) && !line.hasProse && (line.hasBrackets || line.bare.length > 0);
}

/** The same lines, with each lyric or remark replaced by what `revise` makes of it. */
export function reviseLyrics(
  lines: ClassifiedLine[],
  revise: (line: TextLine, index: number) => ClassifiedLine | ClassifiedLine[],
): ClassifiedLine[] {
  const revised: ClassifiedLine[] = [];
  lines.forEach((line, index) => {
    const made = line.kind === "lyric" || line.kind === "remark" ? revise(line, index) : line;
    if (Array.isArray(made)) revised.push(...made);
    else revised.push(made);
  });
  return revised;
}

export function headerLine(
  source: SourceLine,
  statements: Statement[],
  standsAlone: boolean,
): HeaderLine {
  return { kind: "header", source, statements, standsAlone };
}

export function labelLine(source: SourceLine, traits: Partial<LabelLine>): LabelLine {
  const end = source.text.endsWith(":") ? source.text.slice(0, -1).trimEnd().length : undefined;
  return { kind: "label", source: sliceLine(source, 0, end), ...traits };
}
