import { BOLD } from "@/lib/chordpro/lines";
import { faceFor, hasJapanese, type Face } from "@/lib/layout/faces";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import { printableArea, type Paper } from "./paper";
import { typesetter, type Typesetter } from "./rowHtml";
import type { Sections } from "./sections";

/** A song or a break, already in the user's language. A break has only a title. */
export interface FloorLine {
  number: string;
  title: string;
  key: string;
  /** The capo, or a horn's written key. */
  detail: string;
}

export interface FloorSet {
  header: string;
  lines: FloorLine[];
}

/** In pixels. The header's height includes its rule, and slack for print engines that round differently. */
const HEADER_SIZE = 18;
const HEADER_HEIGHT = 56;
const COLUMN_GAP = 24;
const LARGEST_SIZE = 110;
/** In one column, the type shrinks down to this size to keep a word whole. A word that is still too long is cut. */
const LEAST_SIZE_FOR_A_WORD = 40;
/** In ems of the page's size. */
const LEADING = 1.1;
const ROW_PADDING = 0.12;
const CELL_GAP = 0.4;
const SMALL_TYPE = 0.55;
const LEAST_TITLE_ROOM = 4;
const COLUMN_COUNTS = [1, 2, 3];

interface FloorRow extends FloorLine {
  titleLines: string[];
  /** In pixels. */
  titleSize: number;
  height: number;
}

interface FloorLayout {
  columns: FloorRow[][];
  /** In pixels. */
  size: number;
  columnWidth: number;
  numberWidth: number;
}

function boldFace(text: string): Face {
  return faceFor(BOLD, hasJapanese(text));
}

function widthAt(text: string, size: number, face = boldFace(text)): number {
  return widthOf(text, bundledFonts(face), size);
}

/** A title in lines that fit `room`. Null when a word does not fit and may not be cut. */
function wrapTitle(title: string, size: number, room: number, mayCut: boolean): string[] | null {
  const fits = (text: string): boolean => widthAt(text.trimEnd(), size, boldFace(title)) <= room;
  const words = title.match(/\S+\s*/g) ?? [];
  if (!mayCut && !words.every(fits)) return null;
  const lines: string[] = [];
  for (const piece of words.flatMap((word) => (fits(word) ? [word] : Array.from(word)))) {
    const last = lines.at(-1);
    if (last !== undefined && fits(last + piece)) lines[lines.length - 1] = last + piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd());
}

/** The set at one size in this many columns, or null when it does not fit on the page. */
function layOutAt(
  lines: FloorLine[],
  paper: Paper,
  size: number,
  count: number,
): FloorLayout | null {
  const area = printableArea(paper);
  const small = size * SMALL_TYPE;
  const columnWidth = Math.floor((area.width - (count - 1) * COLUMN_GAP) / count);
  const numberWidth = Math.max(...lines.map(({ number }) => widthAt(number, small)));
  const columns: FloorRow[][] = [[]];
  let used = 0;
  for (const line of lines) {
    const beside = numberWidth + widthAt(line.key, size) + widthAt(line.detail, small);
    const room = columnWidth - beside - 3 * CELL_GAP * size;
    const titleSize = line.number === "" ? small : size;
    const mayCut = size <= LEAST_SIZE_FOR_A_WORD / count;
    const titleLines = wrapTitle(line.title, titleSize, room, mayCut);
    if (!titleLines || room < LEAST_TITLE_ROOM * size) return null;
    const height = Math.floor(titleLines.length * titleSize * LEADING + 2 * ROW_PADDING * size);
    if (used + height > area.height - HEADER_HEIGHT) {
      if (used === 0 || columns.length === count) return null;
      columns.push([]);
      used = 0;
    }
    columns.at(-1)?.push({ ...line, titleLines, titleSize, height });
    used += height;
  }
  return { columns, size, columnWidth, numberWidth };
}

/** The largest type in which a set fits on one page, in the fewest columns that allow it. */
export function layOutFloorSet(lines: FloorLine[], paper: Paper): FloorLayout {
  for (let size = LARGEST_SIZE; ; size *= 0.97) {
    for (const count of COLUMN_COUNTS) {
      const layout = layOutAt(lines, paper, size, count);
      if (layout) return layout;
    }
  }
}

function cellHtml(content: string, size: number, style = ""): string {
  return `<div style="font-size:${size.toFixed(1)}px;${style}">${content}</div>`;
}

function rowHtml(row: FloorRow, { size, numberWidth }: FloorLayout, set: Typesetter): string {
  const bold = (text: string): string => set(text, boldFace(text));
  const title = row.titleLines.map((line) => set(line, boldFace(row.title))).join("<br>");
  const cells = [
    cellHtml(bold(row.number), size * SMALL_TYPE, `width:${numberWidth}px;text-align:right`),
    cellHtml(title, row.titleSize, "flex:1"),
    cellHtml(bold(row.detail), size * SMALL_TYPE),
    cellHtml(bold(row.key), size),
  ];
  const box = `box-sizing:border-box;height:${row.height}px;padding-top:${ROW_PADDING * size}px;border-bottom:1px solid #bbb`;
  const flow = `display:flex;align-items:baseline;gap:${CELL_GAP * size}px;line-height:${LEADING};white-space:pre`;
  return `<div style="${box};${flow}">${cells.join("")}</div>`;
}

function setHtml({ header, lines }: FloorSet, paper: Paper, set: Typesetter): string {
  const layout = layOutFloorSet(lines, paper);
  const headerSize = Math.min(HEADER_SIZE, printableArea(paper).width / widthAt(header, 1));
  const columns = layout.columns.map((rows) => {
    const html = rows.map((row) => rowHtml(row, layout, set)).join("");
    return `<div style="width:${layout.columnWidth}px">${html}</div>`;
  });
  const top = cellHtml(set(header, boldFace(header)), headerSize, "white-space:pre");
  return `<section><header>${top}</header><div style="display:flex;gap:${COLUMN_GAP}px">${columns.join("")}</div></section>`;
}

/** The running order to tape to the floor: one page a set, in the largest type that fits. */
export function floorSections(sets: FloorSet[], paper: Paper): Sections {
  const faces = new Set<Face>();
  const set = typesetter(faces);
  const html = sets.map((floorSet) => setHtml(floorSet, paper, set)).join("\n");
  return { html, faces: [...faces] };
}
