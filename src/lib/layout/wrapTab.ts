import { isString } from "@/lib/chart/tabs";
import { textCell } from "./measureLine";
import { toPixels, widthOf } from "./measurer";
import type { LinePart } from "./rows";
import type { RowStyle } from "./rowStyle";

const GUITAR_STRINGS = 6;
const MOST_LINES = 12;
/** The last piece of a stave has at least this many columns of its strings. */
const SHORTEST_PIECE = 6;
const LONGEST_WORD = 16;
/** "e|" or "G ||", which is written again before each piece of a wrapped string. */
const STRING_NAME = /^ {0,3}(?:[A-Ha-h][#b]?\d? {0,2})?[|:]+/;

/** Lines that are read together, such as six strings under their chords. `first` is their index. */
interface Stave {
  first: number;
  lines: string[];
  strings: string[];
  /** In columns: all of it, and up to its strings' last dash. */
  length: number;
  stringsEnd: number;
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

/** The lines from `wordsFrom` on are words that belong to the last stave. */
function stavesOf(lines: string[], wordsFrom: number, mostLines: number): Stave[] {
  const staves: Stave[] = [];
  for (let first = 0; first < lines.length;) {
    const ownEnd = first + staveLength(lines, first);
    const end = Math.min(first + mostLines, ownEnd < wordsFrom ? ownEnd : lines.length);
    const own = lines.slice(first, end);
    const strings = own.filter(isString);
    const length = Math.max(...own.map((line) => line.trimEnd().length));
    const stringsEnd = Math.max(0, ...strings.map((line) => line.lastIndexOf("-") + 1));
    staves.push({ first, lines: own, strings, length, stringsEnd });
    first = end;
  }
  return staves;
}

function followsBar({ strings }: Stave, column: number): boolean {
  const barred = strings.filter((line) => line[column - 1] === "|" && line[column] !== "|");
  return barred.length > strings.length / 2;
}

/** Where the word that `column` falls in ends. One that is very long is parted there. */
function endOfWord(line: string, column: number): number {
  if (" -|".includes(line.charAt(column - 1))) return column;
  const rest = `${line.slice(column, column + LONGEST_WORD)} `.search(/[ |]/);
  return rest < LONGEST_WORD ? column + rest : column;
}

/**
 * The words of a line that start between the columns `from` and `end`, moved together to end by
 * `limit`. Null if they cannot be.
 */
function wordsUpTo(line: string, from: number, end: number, limit: number): string | null {
  let words = line.slice(from, endOfWord(line, end));
  while (from + words.length > limit) {
    const spare = words.lastIndexOf("  ");
    if (spare < 0) return null;
    words = words.slice(0, spare) + words.slice(spare + 1);
  }
  return words;
}

/**
 * The column after `start`, and up to `limit`, where a stave is best cut: after a bar line, else
 * near an even share of it, where no fret number is parted. It leaves more than "|" or "(x4)" behind.
 */
function chooseCut(stave: Stave, start: number, limit: number): number {
  const { lines, strings, length, stringsEnd } = stave;
  const partsNoFret = (column: number): boolean =>
    strings.every((line) => " -|".includes(line.charAt(column - 1)));
  const wordsFit = (column: number): boolean =>
    lines.every((line) => strings.includes(line) || wordsUpTo(line, start, column, limit) !== null);
  // A cut close to the start would leave a scrap of a row.
  const earliest = start + Math.ceil((limit - start) / 4);
  const beforeLastNotes = stringsEnd - SHORTEST_PIECE;
  const restFits = beforeLastNotes >= earliest && length - beforeLastNotes < limit - start;
  const latest = restFits ? Math.min(limit, beforeLastNotes) : limit;
  const share = Math.ceil((length - start) / Math.ceil((length - start) / (limit - start)));
  const even = Math.min(latest, start + share);

  const isClean = (column: number): boolean => partsNoFret(column) && wordsFit(column);
  for (let column = latest; column >= earliest; column--) {
    if (followsBar(stave, column) && wordsFit(column)) return column;
  }
  for (let column = even; column <= latest; column++) if (isClean(column)) return column;
  for (let column = even; column >= earliest; column--) if (isClean(column)) return column;
  return latest;
}

/** A row of a tab. One that holds strings has space under it, and prose runs on without. */
export interface TabPart extends LinePart {
  spaced: boolean;
  /** The column after its last, or infinity at the end of a stave. */
  end: number;
  /** How far from the row's left edge a column of the stave is, in pixels. */
  leftOf: (column: number) => number;
}

/** A stave in pieces that fit a row. `offset` is how far into the tab it starts. */
function cutStave(stave: Stave, offset: number, style: RowStyle): TabPart[] {
  const widths = style.measurer("mono");
  const { first, lines, strings, length, stringsEnd } = stave;
  const nameLength = Math.max(0, ...strings.map((line) => STRING_NAME.exec(line)?.[0].length ?? 0));
  const names = lines.map((line) =>
    (strings.includes(line) ? line.slice(0, nameLength) : "").padEnd(nameLength),
  );
  function columnWidth(column: number): number {
    let widest = 0;
    for (const line of lines) widest = Math.max(widest, widths[line.charCodeAt(column)] ?? 0);
    return widest;
  }
  const room = (style.room * 1000) / style.size;
  const nameWidth = Math.max(...names.map((name) => widthOf(name, widths, 1000)));
  const cuts = lines.map(() => 0);

  function pieceFrom(start: number): TabPart {
    const named = start > 0 && start < stringsEnd && nameWidth < room / 3;
    let used = (named ? nameWidth : 0) + columnWidth(start);
    let limit = start + 1;
    while (limit < length && (used += columnWidth(limit)) <= room) limit++;
    const end = limit < length ? chooseCut(stave, start, limit) : limit;
    // A piece that starts inside a bar opens with no bar line.
    const openings = followsBar(stave, start)
      ? names
      : names.map((name) => name.replace(/[|:]/g, " "));
    const cells = lines.map((line, index) => {
      const from = cuts[index] as number;
      const words = strings.includes(line) ? null : wordsUpTo(line, from, end, limit);
      cuts[index] = Math.max(from, words === null ? end : endOfWord(line, end));
      const lead = (named ? openings[index] : "") + " ".repeat(Math.min(from, end) - start);
      const text = lead + (words ?? line.slice(from, end));
      return textCell(
        first + index,
        text,
        start,
        "mono",
        toPixels(widthOf(text, widths, 1000), style.size),
      );
    });
    return {
      // Past the strings, only the lines of a long remark go on.
      cells: start > 0 && start >= stringsEnd ? cells.filter(({ text }) => text.trim()) : cells,
      indent: 0,
      offset: offset + start,
      spaced: lines.length > 1,
      end: end < length ? end : Infinity,
      leftOf: (column) =>
        (column - start + (named ? nameLength : 0)) * widthOf("-", widths, style.size),
    };
  }

  const pieces: TabPart[] = [];
  for (let start = 0; start < Infinity; start = (pieces.at(-1) as TabPart).end) {
    pieces.push(pieceFrom(start));
  }
  return pieces;
}

/**
 * Cuts a tab, and the words typed under it, into rows. A stave that is too wide goes on below, with
 * all its strings and words together.
 */
export function wrapTab(
  tab: string[],
  words: string[],
  style: RowStyle,
  tallestRow = Infinity,
): TabPart[] {
  const mostLines = Math.max(1, Math.min(MOST_LINES, Math.floor(tallestRow / style.textHeight)));
  let passed = 0;
  return stavesOf([...tab, ...words], tab.length, mostLines).flatMap((stave) => {
    const offset = passed;
    for (const line of stave.lines) passed += line.length + 1;
    return cutStave(stave, offset, style);
  });
}
