import type { ChartLine } from "@/lib/chordpro/lines";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";

/** A stretch of the text, as offsets. A cursor starts where it ends. */
export interface Selection {
  start: number;
  end: number;
}

export interface TextAndSelection {
  text: string;
  selection: Selection;
}

/** The sections that ChordPro marks with a pair of directives. */
export const MARKED_SECTIONS = ["verse", "chorus", "bridge"] as const;
export type MarkedSection = (typeof MARKED_SECTIONS)[number];

const MOST_CHORD_KEYS = 24;
const SECTION_START = /^\s*\{(?:start_of_(?:verse|chorus|bridge)|so[vcb])\b[^}]*\}\s*$/i;
const SECTION_END = /^\s*\{(?:end_of_(?:verse|chorus|bridge)|eo[vcb])\}\s*$/i;
const DIRECTIVE = /^\s*\{(?!c:|comment)/i;

function cursorAt(text: string, offset: number): TextAndSelection {
  return { text, selection: { start: offset, end: offset } };
}

function lineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf("\n", offset - 1) + 1;
}

function lineEnd(text: string, offset: number): number {
  const end = text.indexOf("\n", offset);
  return end < 0 ? text.length : end;
}

/** The line that holds an offset, counted from 0. */
export function lineAt(text: string, offset: number): number {
  let line = 0;
  for (let at = text.indexOf("\n"); at >= 0 && at < offset; at = text.indexOf("\n", at + 1)) line++;
  return line;
}

export function cursorOnLine(text: string, line: number): TextAndSelection {
  const before = text.split("\n", line).reduce((sum, { length }) => sum + length + 1, 0);
  return cursorAt(text, Math.min(before, text.length));
}

/** The index of the chart's line that comes from a line of the text, or from the nearest one before it. */
export function chartLineFor(lines: ChartLine[], textLine: number): number {
  let best = 0;
  let bestSource = -1;
  lines.forEach(({ kind, sourceLine }, index) => {
    if (kind === "gap" || sourceLine > textLine || sourceLine <= bestSource) return;
    best = index;
    bestSource = sourceLine;
  });
  return best;
}

/** The song's chords as its text writes them, in the order of first use. */
export function writtenChordNames({ symbols }: ParsedSong): string[] {
  const names = symbols.flatMap(({ pieces }) =>
    pieces.flatMap((piece) => (piece.kind === "chord" ? piece.written.text : [])),
  );
  return [...new Set(names)].slice(0, MOST_CHORD_KEYS);
}

/** Types over the selection, as a key of the keyboard would. */
export function insertText({ text, selection }: TextAndSelection, typed: string): TextAndSelection {
  const before = text.slice(0, selection.start) + typed;
  return cursorAt(before + text.slice(selection.end), before.length);
}

/**
 * Puts a chord at the cursor, and never replaces selected words. With the cursor as ^, "Hel^lo"
 * gives "Hel[G]lo", "[A^m]" gives "[G]", and a line of chords such as "C  D^" gives "C  D G".
 */
export function insertChord(
  { text, selection: { start } }: TextAndSelection,
  chord: string,
  songChords: string[],
): TextAndSelection {
  const before = text.slice(lineStart(text, start), start);
  const after = text.slice(start, lineEnd(text, start));
  const words = (before + after).match(/[^\s|]+/g);
  if (words?.every((word) => songChords.includes(word))) {
    const wordEnd = start + (/\S$/.test(before) ? after.search(/\s|$/) : 0);
    const padded =
      (/\S$/.test(before) ? " " : "") + chord + (/^\S/.test(text.slice(wordEnd)) ? " " : "");
    return insertText(cursorAt(text, wordEnd), padded);
  }
  const opened = /\[[^[\]\s]*$/.exec(before)?.[0] ?? "";
  const closing = (opened && /^[^[\]\s]*\]/.exec(after)?.[0]) || "";
  const selection = { start: start - opened.length, end: start + closing.length };
  return insertText({ text, selection }, `[${chord}]`);
}

/**
 * Marks the selected lines, or else the stanza at the cursor, as a section. A stanza that is
 * marked already changes its kind. On an empty line it opens a section and waits inside it.
 */
export function markSection(
  { text, selection }: TextAndSelection,
  kind: MarkedSection,
): TextAndSelection {
  const lines = text.split("\n");
  const isWords = (line = ""): boolean => line.trim() !== "" && !DIRECTIVE.test(line);
  let first = lineAt(text, selection.start);
  let last = lineAt(text, Math.max(selection.start, selection.end - 1));
  if (first === last && isWords(lines[first])) {
    while (isWords(lines[first - 1])) first--;
    while (isWords(lines[last + 1])) last++;
  } else if (first === last && lines[first]?.trim()) {
    lines.splice(++first, 0, "");
    last = first;
  }
  const marked =
    SECTION_START.test(lines[first - 1] ?? "") && SECTION_END.test(lines[last + 1] ?? "");
  const upToCursor = [
    ...lines.slice(0, marked ? first - 1 : first),
    `{start_of_${kind}}`,
    ...lines.slice(first, last + 1),
  ].join("\n");
  const rest = [`{end_of_${kind}}`, ...lines.slice(marked ? last + 2 : last + 1)].join("\n");
  return cursorAt(`${upToCursor}\n${rest}`, upToCursor.length);
}
