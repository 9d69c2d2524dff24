import { NO_SYMBOL, type Segment } from "@/lib/chart/chart";
import { applyMarkup } from "./markup";
import type { SymbolTable } from "./symbolTable";

const CHORD_START = String.raw`[A-H][#b]?(?:maj|sus|add|dim|m|\d|/[A-H][#b]?){0,6}`;
/** A chord that has lost one of its brackets: "[G boats", "[B}Glory", "[Am7like", "G]boats". */
const HALF_BRACKETED = new RegExp(
  String.raw`\[${CHORD_START}(?:[[})]|(?![a-z]))|\[[A-H][#b]?(?:m\d|m(?=[A-Z])|\d|#)|(?:[{(]|\b)${CHORD_START}\]`,
  "g",
);

const DOUBLED = /\[\[([^[\]]{1,40})\]\]?/g;

/** Such a chord cannot be placed for certain, so it is flagged where it stands. */
function flagHalfBracketed(segments: Segment[], table: SymbolTable): Segment[] {
  return segments.flatMap(({ symbol, text }) => {
    const parts: Segment[] = [];
    let [current, start] = [symbol, 0];
    for (const match of text.matchAll(HALF_BRACKETED)) {
      parts.push({ symbol: current, text: text.slice(start, match.index), style: 0 });
      [current, start] = [table.useStuck(match[0]), match.index + match[0].length];
    }
    parts.push({ symbol: current, text: text.slice(start), style: 0 });
    return parts.filter((part) => part.symbol !== NO_SYMBOL || part.text !== "");
  });
}

/** Splits a line before each bracket. A bracket with no partner stays in the text. */
export function splitAtBrackets(line: string, table: SymbolTable): Segment[] {
  const chunks = (line.includes("[[") ? line.replace(DOUBLED, "[$1]") : line).split("[");
  const lead = chunks[0] as string;
  let segments: Segment[] = lead === "" ? [] : [{ symbol: NO_SYMBOL, text: lead, style: 0 }];
  let stray = lead.includes("]");
  for (let index = 1; index < chunks.length; index++) {
    const chunk = chunks[index] as string;
    const close = chunk.indexOf("]");
    if (close > 0) {
      const text = chunk.slice(close + 1);
      segments.push({ symbol: table.useBracket(chunk.slice(0, close)), text, style: 0 });
      stray ||= text.includes("]");
      continue;
    }
    const last = segments[segments.length - 1];
    const emptyPair = close === 0 && (index === 1 || (chunks[index - 1] as string).includes("]"));
    const text = emptyPair ? chunk.slice(1) : `[${chunk}`;
    if (last) last.text += text;
    else segments.push({ symbol: NO_SYMBOL, text, style: 0 });
    stray = true;
  }
  if (stray) segments = flagHalfBracketed(segments, table);
  return line.includes("<") ? applyMarkup(segments) : segments;
}
