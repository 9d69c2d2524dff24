import type { Segment } from "@/lib/chordpro/lines";
import { textCell } from "./cells";
import { widthOf } from "./measurer";
import type { Cell, Measurer } from "./rows";
import type { Run } from "./wrapLine";

/** A tab with no blank line is cut here, so that no row is too tall to page past or skip drawing. */
const MOST_LINES = 24;

/** Cuts a tab at its blank lines into the groups of lines that scroll sideways together. */
export function staves(lines: Segment[], size: number, measurer: Measurer): Run[] {
  const widths = measurer("mono");
  const found: Run[] = [];
  let cells: Cell[] = [];
  lines.forEach(({ text }, offset) => {
    if (cells.length === 0) found.push({ cells, indent: 0, offset });
    cells.push(textCell(text, 0, "mono", Math.ceil(widthOf(text, widths, size))));
    if (text.trim() === "" || cells.length === MOST_LINES) cells = [];
  });
  return found;
}
