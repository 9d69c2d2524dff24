import type { Row } from "./rows";

/** A label, a key change or a note says something about the row after it. */
export function leadsIn({ kind }: Row): boolean {
  return kind === "label" || kind === "key" || kind === "note";
}

/**
 * Groups the rows that a column or a printed page must not part: the rows of one wrapped line, and
 * a label with its first line.
 */
export function blocksOf(rows: Row[]): Row[][] {
  const blocks: Row[][] = [];
  let leading = false;
  rows.forEach((row, index) => {
    const sameLine = row.line === rows[index - 1]?.line && row.kind !== "tab";
    if (leading || sameLine) blocks.at(-1)?.push(row);
    else blocks.push([row]);
    leading = leadsIn(row) || (leading && row.kind === "gap");
  });
  return blocks;
}
