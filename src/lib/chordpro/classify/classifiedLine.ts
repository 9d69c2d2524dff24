import { sliceLine, type SourceLine } from "../text/sourceLine";
import { splitTokens, type Tokens } from "./tokens";

/** Where text stands: on a line of its own, in `{comment}`, after a section's label, or in a grid. */
export type Setting = "line" | "comment" | "afterLabel" | "grid";

/**
 * - `chords`: a row of chords, perhaps with bar lines and a short remark: "G  D  (let ring)".
 * - `instruction`: words that introduce or divide chords: "Riff: G C", "| G slowly | C |".
 * - `remark`: words in which nothing moves, such as what is left of a header.
 * - `tuning`, `strum`, `legend`, `fingerings`, `credit`: their letters are not chords.
 * - `lyric`: any other words, with or without chords among them. Every text line starts out as one.
 */
export interface TextLine extends Tokens {
  kind: "chords" | "instruction" | "remark" | "lyric" | NoteKind;
  source: SourceLine;
  setting: Setting;
}

export type NoteKind = "tuning" | "strum" | "legend" | "fingerings" | "credit";
type FieldName = "title" | "artist" | "key" | "tempo" | "duration" | "capo";

/** One thing that a directive or a header line says about the song. */
export interface Statement {
  /** A `keyChange` names no key, but perhaps its semitones. A `capoChange` counts from the first capo. */
  name:
    | FieldName
    | "transpose"
    | "keyChange"
    | "capoChange"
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
  /** It is typed under the row of chords that follows it, before that row's words. */
  underRow: boolean;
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

export function textLine(
  source: SourceLine,
  setting: Setting,
  kind: TextLine["kind"] = "lyric",
): TextLine {
  const { tokens, bare, hasBrackets, hasProse } = splitTokens(source.text);
  return { kind, source, setting, tokens, bare, hasBrackets, hasProse };
}

/** Whether a line stands by itself, and has not been found to be anything but words. */
export function isLyric(line: ClassifiedLine | undefined): line is TextLine & { setting: "line" } {
  return line?.kind === "lyric" && line.setting === "line";
}

/** Whether a line has chords and no words, before the whole chart has said which lines are rows. */
export function looksLikeRow(line: ClassifiedLine | undefined): boolean {
  return isLyric(line) && !line.hasProse && (line.hasBrackets || line.bare.length > 0);
}

/** The same lines, with each lyric replaced by what `revise` makes of it. */
export function reviseLyrics(
  lines: ClassifiedLine[],
  revise: (line: TextLine, index: number) => ClassifiedLine | ClassifiedLine[],
): ClassifiedLine[] {
  return lines.flatMap((line, index) => (line.kind === "lyric" ? revise(line, index) : line));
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
  { directive = null, recalls = false, italic = false, underRow = false }: Partial<LabelLine>,
): LabelLine {
  const { text } = source;
  const name = text.endsWith(":")
    ? sliceLine(source, 0, text.slice(0, -1).trimEnd().length)
    : source;
  return { kind: "label", source: name, directive, recalls, italic, underRow };
}
