import { NO_SYMBOL, type Segment } from "./lines";
import { applyMarkup } from "./markup";
import type { SymbolTable } from "./symbolTable";

const CHORD_START = String.raw`[A-H][#b]?(?:maj|sus|add|dim|m|\d|/[A-H][#b]?){0,6}`;
/** A chord that has lost one of its brackets: "[G boats", "[B}Glory", "[Am7like", "G]boats". */
const HALF_BRACKETED = new RegExp(
  String.raw`\[${CHORD_START}(?:[[})]|(?![a-z]))|\[[A-H][#b]?(?:m\d|m(?=[A-Z])|\d|#)|(?:[{(]|\b)${CHORD_START}\]`,
  "g",
);

const BRACKETED = /\[([^[\]]*)\]/;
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

/** The slow way, for a line whose brackets do not all pair up. */
function splitUntidy(line: string, table: SymbolTable): Segment[] {
  const segments: Segment[] = [{ symbol: NO_SYMBOL, text: "", style: 0 }];
  line
    .replace(DOUBLED, "[$1]")
    .split(BRACKETED)
    .forEach((part, index) => {
      const last = segments[segments.length - 1] as Segment;
      if (index % 2 === 0) last.text += part;
      else if (part !== "") segments.push({ symbol: table.useBracket(part), text: "", style: 0 });
      else if (/\[[^\]]*$/.test(last.text.slice(-12))) last.text += "[]";
    });
  return flagHalfBracketed(segments, table);
}

/** Splits while the brackets pair up, as they nearly always do, and hands over any untidy rest. */
function split(line: string, table: SymbolTable): Segment[] {
  let open = line.indexOf("[");
  let close = line.indexOf("]");
  if (close >= 0 && (open < 0 || close < open)) return splitUntidy(line, table);
  if (open < 0) return line === "" ? [] : [{ symbol: NO_SYMBOL, text: line, style: 0 }];
  const segments = open > 0 ? [{ symbol: NO_SYMBOL, text: line.slice(0, open), style: 0 }] : [];
  while (open >= 0) {
    const nextOpen = line.indexOf("[", open + 1);
    const nextClose = line.indexOf("]", close + 1);
    const end = nextOpen < 0 ? line.length : nextOpen;
    if (close <= open + 1 || close > end || (nextClose >= 0 && nextClose < end)) {
      return segments.concat(splitUntidy(line.slice(open), table));
    }
    const symbol = table.useBracket(line.slice(open + 1, close));
    segments.push({ symbol, text: line.slice(close + 1, end), style: 0 });
    open = nextOpen;
    close = nextClose;
  }
  return segments;
}

/** Splits a line before each bracket. A bracket with no partner stays in the text. */
export function splitAtBrackets(line: string, table: SymbolTable): Segment[] {
  const segments = split(line, table);
  return line.includes("<") ? applyMarkup(segments) : segments;
}
