import escapeHtml from "escape-html";
import { columnLeft } from "@/lib/layout/columns";
import type { Face } from "@/lib/layout/faces";
import type { Cell, ChartLayout, Row, RowSpan } from "@/lib/layout/rows";
import { isBoxed } from "@/lib/layout/rowStyle";
import { pieceFace, pieceSize } from "@/lib/layout/symbols";

/** Sets text in a face. All text reaches the document through one of these, escaped. */
export type Typesetter = (text: string, face: Face) => string;

/** Collects in `faces` each face that it uses, so that no other is embedded. */
export function typesetter(faces: Set<Face>): Typesetter {
  return (text, wanted) => {
    // One Japanese weight only: each is 5 MB, and all of it crosses into the print view as text.
    const face = wanted === "japaneseBold" ? "japanese" : wanted;
    faces.add(face);
    return `<span class="${face}">${escapeHtml(text)}</span>`;
  };
}

const px = (length: number): string => `${Math.round(length * 100) / 100}px`;

function symbolHtml({ symbol, symbolSize }: Cell, set: Typesetter): string {
  const pieces = (symbol?.pieces ?? []).map(
    (piece) =>
      `<span class="${piece.role}" style="font-size:${px(pieceSize(piece, symbolSize))}">${set(piece.text, pieceFace(piece))}</span>`,
  );
  return symbol ? `<bdi dir="ltr">${pieces.join("")}</bdi>` : "";
}

function textHtml({ text, face, hyphen, highlighted }: Cell, set: Typesetter): string {
  const words = text ? set(text, face) : "";
  return (
    (highlighted ? `<mark>${words}</mark>` : words) +
    (hyphen ? `<span class="hyphen">${set("-", face)}</span>` : "")
  );
}

/** A grid with the chords in one line and the words in the next: each chord shares its word's column. */
function cellsHtml({ cells, symbolHeight, textHeight, kind }: Row, set: Typesetter): string {
  const line = (name: string, height: number, content: (cell: Cell) => string): string =>
    height === 0
      ? ""
      : cells
          .map(
            (cell) =>
              `<div class="${name}" style="min-width:${px(cell.width > cell.textWidth ? cell.width : 0)};height:${height}px;line-height:${height}px">${content(cell)}</div>`,
          )
          .join("");
  const above = line("over", symbolHeight, (cell) => symbolHtml(cell, set));
  const below = line(
    "under",
    textHeight,
    (cell) => (symbolHeight ? "" : symbolHtml(cell, set)) + textHtml(cell, set),
  );
  const columns = `grid-template-columns:repeat(${cells.length},max-content)`;
  return `<div class="cells${isBoxed(kind) ? " boxed" : ""}" style="${columns}">${above}${below}</div>`;
}

function tabHtml({ cells, textHeight }: Row, set: Typesetter): string {
  return cells
    .map(({ text, face }) => `<div style="height:${textHeight}px">${set(text, face)}</div>`)
    .join("");
}

function contentHtml(row: Row, set: Typesetter): string {
  if (row.kind === "rule") return "<hr>";
  return row.kind === "tab" ? tabHtml(row, set) : cellsHtml(row, set);
}

function rowHtml(row: Row, set: Typesetter): string {
  const box = `height:${row.height}px;padding-inline-start:${px(row.indent)};font-size:${row.size}px`;
  return `<div class="row ${row.kind}${row.inChorus ? " chorus" : ""}" style="${box}"${row.rightToLeft ? ' dir="rtl"' : ""}>${contentHtml(row, set)}</div>`;
}

/** One page of a chart. */
export function columnsHtml(layout: ChartLayout, page: RowSpan[], set: Typesetter): string {
  const columns = page.map(({ first, end }, column) => {
    const rows = layout.rows.slice(first, end).map((row) => rowHtml(row, set));
    const box = `margin-left:${px(columnLeft(layout, column))};width:${px(layout.width)}`;
    return `<div style="${box}">${rows.join("")}</div>`;
  });
  return `<div class="columns">${columns.join("")}</div>`;
}
