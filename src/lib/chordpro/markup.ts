import { BOLD, ITALIC, NO_SYMBOL, type Segment } from "./lines";

const TAG =
  /<(\/?)(b|i|span|u|s|big|small|sub|sup|tt|em|strong|strut|sym|img)(?: ((?:[\w-]+=|[\w-]+\/)[^<>]{0,200}))?\/?>/gi;

export function stripMarkup(text: string): string {
  return text.includes("<") ? text.replace(TAG, "") : text;
}

function styleOf(name: string, attributes: string): number {
  if (name === "b" || name === "strong") return BOLD;
  if (name === "i" || name === "em") return ITALIC;
  return (/bold/i.test(attributes) ? BOLD : 0) | (/italic|oblique/i.test(attributes) ? ITALIC : 0);
}

/** Turns the tags in one line's segments into styles. A tag left open ends with the line. */
export function applyMarkup(segments: Segment[]): Segment[] {
  const styled: Segment[] = [];
  const outer: number[] = [];
  let style = 0;
  for (const segment of segments) {
    let { symbol } = segment;
    let start = 0;
    const addUpTo = (end: number): void => {
      if (end === start) return;
      styled.push({ symbol, text: segment.text.slice(start, end), style: style | segment.style });
      symbol = NO_SYMBOL;
    };
    for (const tag of segment.text.matchAll(TAG)) {
      const [whole, closing, name = "", attributes = ""] = tag;
      addUpTo(tag.index);
      start = tag.index + whole.length;
      if (closing) style = outer.pop() ?? 0;
      else if (!whole.endsWith("/>")) {
        outer.push(style);
        style |= styleOf(name.toLowerCase(), attributes);
      }
    }
    addUpTo(segment.text.length);
    if (symbol !== NO_SYMBOL) styled.push({ symbol, text: "", style });
  }
  return styled;
}
