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
/** One long title brings the whole page down to this size at most. Beyond that it shrinks alone. */
const LEAST_SIZE_FOR_A_TITLE = 40;
/** In ems of the page's size. */
const LEAST_LEADING = 1.2;
const MOST_LEADING = 1.7;
const CELL_GAP = 0.4;
const SMALL_TYPE = 0.55;
const LEAST_TITLE_ROOM = 8;
const COLUMN_COUNTS = [1, 2, 3];

function boldFace(text: string): Face {
  return faceFor(BOLD, hasJapanese(text));
}

function widthInEms(text: string): number {
  return widthOf(text, bundledFonts(boldFace(text)), 1);
}

/** The ems that a line takes besides its title. */
function fixedWidth({ key, detail }: FloorLine, numberWidth: number): number {
  return numberWidth + widthInEms(key) + widthInEms(detail) * SMALL_TYPE + 3 * CELL_GAP;
}

interface FloorLayout {
  columns: number;
  rows: number;
  columnWidth: number;
  size: number;
  rowHeight: number;
  /** In ems. */
  numberWidth: number;
}

/** The columns and the type size that make a set largest on one page. */
export function layOutFloorSet(lines: FloorLine[], paper: Paper): FloorLayout {
  const area = printableArea(paper);
  const height = area.height - HEADER_HEIGHT;
  const widest = (width: (line: FloorLine) => number): number => Math.max(...lines.map(width));
  const numberWidth = widest(({ number }) => widthInEms(number)) * SMALL_TYPE;
  const whole = widest((line) => fixedWidth(line, numberWidth) + widthInEms(line.title));
  const cramped = widest((line) => fixedWidth(line, numberWidth)) + LEAST_TITLE_ROOM;
  const layouts = COLUMN_COUNTS.map((columns) => {
    const rows = Math.ceil(lines.length / columns);
    const columnWidth = Math.floor((area.width - (columns - 1) * COLUMN_GAP) / columns);
    const withShrunkTitles = Math.min(LEAST_SIZE_FOR_A_TITLE / columns, columnWidth / cramped);
    const byWidth = Math.max(columnWidth / whole, withShrunkTitles);
    const size = Math.min(byWidth, height / rows / LEAST_LEADING);
    const rowHeight = Math.min(size * MOST_LEADING, height / rows);
    return { columns, rows, columnWidth, size, rowHeight, numberWidth };
  });
  return layouts.reduce((best, layout) => (layout.size > best.size ? layout : best));
}

function textHtml(text: string, size: number, style: string, set: Typesetter): string {
  return `<div style="font-size:${size.toFixed(1)}px;${style}">${set(text, boldFace(text))}</div>`;
}

function lineHtml(line: FloorLine, layout: FloorLayout, set: Typesetter): string {
  const { size, rowHeight, columnWidth, numberWidth } = layout;
  const titleRoom = columnWidth - fixedWidth(line, numberWidth) * size;
  const usualSize = line.number === "" ? size * SMALL_TYPE : size;
  const titleSize = Math.min(usualSize, titleRoom / widthInEms(line.title));
  const cells = [
    textHtml(line.number, size * SMALL_TYPE, `width:${numberWidth * size}px;text-align:right`, set),
    textHtml(line.title, titleSize, "flex:1", set),
    textHtml(line.detail, size * SMALL_TYPE, "", set),
    textHtml(line.key, size, "", set),
  ];
  const box = `height:${rowHeight - 1}px;line-height:${rowHeight - 1}px;border-bottom:1px solid #bbb`;
  const flow = `display:flex;align-items:baseline;gap:${CELL_GAP * size}px;white-space:pre;overflow:hidden`;
  return `<div style="${box};${flow}">${cells.join("")}</div>`;
}

function setHtml({ header, lines }: FloorSet, paper: Paper, set: Typesetter): string {
  const layout = layOutFloorSet(lines, paper);
  const headerSize = Math.min(HEADER_SIZE, printableArea(paper).width / widthInEms(header));
  const columns = Array.from({ length: layout.columns }, (_, column) => {
    const own = lines.slice(column * layout.rows, (column + 1) * layout.rows);
    const html = own.map((line) => lineHtml(line, layout, set)).join("");
    return `<div style="width:${layout.columnWidth}px">${html}</div>`;
  });
  const top = `<header>${textHtml(header, headerSize, "white-space:pre", set)}</header>`;
  return `<section>${top}<div style="display:flex;gap:${COLUMN_GAP}px">${columns.join("")}</div></section>`;
}

/** The running order to tape to the floor: one page a set, in the largest type that fits. */
export function floorSections(sets: FloorSet[], paper: Paper): Sections {
  const faces = new Set<Face>();
  const set = typesetter(faces);
  const html = sets.map((floorSet) => setHtml(floorSet, paper, set)).join("\n");
  return { html, faces: [...faces] };
}
