import { NO_SYMBOL, type Segment } from "@/lib/chart/chart";
import { readWord } from "@/lib/music/readWord";
import { applyMarkup } from "./markup";
import type { SymbolTable } from "./symbolTable";

/** A chord that has lost one of its brackets: "[G boats", "[B}Glory", "G]boats". */
const HALF_BRACKETED = /\[([^\s[\]{}()]{1,12})[})]?|[{(]?([A-H][^\s[\]{}()]{0,11})\]/g;

/** Such a chord cannot be placed for certain, so it is marked as stuck where it stands. */
function markHalfBracketed(segments: Segment[], table: SymbolTable): Segment[] {
  return segments.flatMap((segment) => {
    const parts = [{ ...segment }];
    let start = 0;
    for (const match of segment.text.matchAll(HALF_BRACKETED)) {
      const { kind } = readWord(match[1] ?? match[2] ?? "");
      if (kind !== "sure" && kind !== "plain") continue;
      (parts[parts.length - 1] as Segment).text = segment.text.slice(start, match.index);
      start = match.index + match[0].length;
      parts.push({
        symbol: table.usePieces([{ kind: "stuck", text: match[0] }]),
        text: "",
        style: 0,
      });
    }
    (parts[parts.length - 1] as Segment).text = segment.text.slice(start);
    return parts.filter(({ symbol, text }) => symbol !== NO_SYMBOL || text !== "");
  });
}

/** Splits a line before each bracket. A bracket with no partner stays in the text. */
export function splitAtBrackets(line: string, table: SymbolTable): Segment[] {
  const chunks = line.split("[");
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
    const text = close === 0 ? chunk.slice(1) : `[${chunk}`;
    const last = segments[segments.length - 1];
    if (last) last.text += text;
    else segments.push({ symbol: NO_SYMBOL, text, style: 0 });
    stray = true;
  }
  if (stray) segments = markHalfBracketed(segments, table);
  return line.includes("<") ? applyMarkup(segments) : segments;
}
