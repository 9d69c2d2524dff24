import type { Segment } from "@/lib/chordpro/lines";
import { textCell } from "./measureLine";
import { toPixels, widthOf } from "./measurer";
import type { LinePart } from "./rows";
import type { RowStyle } from "./rowStyle";

const GUITAR_STRINGS = 6;
const MOST_LINES = 12;
const STRING_LINE = /--.*?[-|]/;
/** "e|" or "G ||", which is written again before each piece of a wrapped string. */
const STRING_NAME = /^ {0,3}(?:[A-Ha-h][#b]?\d? {0,2})?[|:]+/;

/** Lines that are read together, such as six strings under their chords. `first` is their index. */
interface Stave {
  first: number;
  lines: string[];
  strings: string[];
  /** In columns. */
  length: number;
}

function isString(line: string | undefined): boolean {
  return line !== undefined && STRING_LINE.test(line);
}

/** Chord names over words or strings are mostly spaces: "G     C    D". */
function isSparse(line: string): boolean {
  return line.trim() !== "" && line.replaceAll(" ", "").length < line.length * 0.6;
}

/** How many lines from `first` on make one stave. A line of prose is a stave of its own. */
function staveLength(lines: string[], first: number): number {
  const top = lines[first] as string;
  const headed = !isString(top) && isSparse(top) && !!lines[first + 1]?.trim();
  const start = headed ? first + 1 : first;
  let strings = 0;
  while (strings <= MOST_LINES && isString(lines[start + strings])) strings++;
  if (strings === 0) return start - first + 1;
  const end = start + (strings >= 2 * GUITAR_STRINGS ? GUITAR_STRINGS : strings);
  const under = lines[end] ?? "";
  const footed = !isString(under) && isSparse(under) && !isString(lines[end + 1]);
  return end - first + (footed ? 1 : 0);
}

function stavesOf(lines: string[], mostLines: number): Stave[] {
  const staves: Stave[] = [];
  for (let first = 0; first < lines.length;) {
    const end = first + Math.min(mostLines, staveLength(lines, first));
    const own = lines.slice(first, end);
    const length = Math.max(...own.map((line) => line.trimEnd().length));
    staves.push({ first, lines: own, strings: own.filter(isString), length });
    first = end;
  }
  return staves;
}

/**
 * The column after `start`, and up to `limit`, where a stave is best cut: after a bar
 * line, else near an even share of it, where no fret number or word is parted.
 */
function chooseCut({ lines, strings, length }: Stave, start: number, limit: number): number {
  const followsBar = (column: number): boolean =>
    strings.filter((line) => line[column - 1] === "|" && line[column] !== "|").length >
    strings.length / 2;
  const partsNothing = (column: number): boolean =>
    lines.every((line) => column >= line.length || " -|".includes(line.charAt(column - 1)));
  // A cut close to the start would leave a scrap of a row.
  const earliest = start + Math.ceil((limit - start) / 4);
  for (let column = limit; column >= earliest; column--) if (followsBar(column)) return column;
  const even = start + Math.ceil((length - start) / Math.ceil((length - start) / (limit - start)));
  for (let column = even; column <= limit; column++) if (partsNothing(column)) return column;
  for (let column = even; column >= earliest; column--) if (partsNothing(column)) return column;
  return limit;
}

/** A stave in pieces that fit a row, each with the column that it starts at. */
function cutStave(stave: Stave, style: RowStyle): { column: number; texts: string[] }[] {
  const widths = style.measurer("mono");
  const { lines, strings, length } = stave;
  const nameLength = Math.max(0, ...strings.map((line) => STRING_NAME.exec(line)?.[0].length ?? 0));
  const names = lines.map((line) =>
    (isString(line) ? line.slice(0, nameLength) : "").padEnd(nameLength),
  );
  function columnWidth(column: number): number {
    let widest = 0;
    for (const line of lines) widest = Math.max(widest, widths[line.charCodeAt(column)] ?? 0);
    return widest;
  }
  const room = (style.room * 1000) / style.size;
  const nameWidth = Math.max(...names.map((name) => widthOf(name, widths, 1000)));

  const pieces = [];
  let start = 0;
  do {
    const named = start > 0 && nameWidth < room / 3;
    let used = (named ? nameWidth : 0) + columnWidth(start);
    let limit = start + 1;
    while (limit < length && (used += columnWidth(limit)) <= room) limit++;
    const end = limit < length ? chooseCut(stave, start, limit) : limit;
    const texts = lines.map((line, index) => (named ? names[index] : "") + line.slice(start, end));
    pieces.push({ column: start, texts });
    start = end;
  } while (start < length);
  return pieces;
}

/** A row of a tab. One that holds strings has space under it, and prose runs on without. */
export interface TabPart extends LinePart {
  spaced: boolean;
}

/** Cuts a tab into rows. A stave that is too wide goes on below, with all its strings together. */
export function wrapTab(segments: Segment[], style: RowStyle, tallestRow = Infinity): TabPart[] {
  const widths = style.measurer("mono");
  const mostLines = Math.max(1, Math.min(MOST_LINES, Math.floor(tallestRow / style.textHeight)));
  const lines = segments.map(({ text }) => text);
  let passed = 0;
  return stavesOf(lines, mostLines).flatMap((stave) => {
    const offset = passed;
    for (const line of stave.lines) passed += line.length + 1;
    return cutStave(stave, style).map(({ column, texts }) => ({
      cells: texts.map((text, index) =>
        textCell(
          stave.first + index,
          text,
          column,
          "mono",
          toPixels(widthOf(text, widths, 1000), style.size),
        ),
      ),
      indent: 0,
      offset: offset + column,
      spaced: stave.lines.length > 1,
    }));
  });
}
