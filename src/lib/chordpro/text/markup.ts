import { BOLD, HIGHLIGHT, ITALIC } from "../lines";
import { replaceInLine, type SourceLine } from "./sourceLine";

const TAG = String.raw`<(\/?)(b|i|span|u|s|big|small|sub|sup|tt|em|strong|strut|sym|img)(?: ((?:[\w-]+=|[\w-]+\/)[^<>]{0,200}))?\/?>`;
const HIGHLIGHT_MARK = String.raw`\{(soh|eoh|(?:start|end)_of_highlight)\}`;
/** Ultimate Guitar wraps each chord in [ch], and each pair of lines in [tab]. */
const SITE_CODE = String.raw`\[\/?(?:ch|tab)\]`;
const MARKUP = new RegExp(`${TAG}|${HIGHLIGHT_MARK}|${SITE_CODE}`, "gi");
const HIGHLIGHT_END = /\{(?:eoh|end_of_highlight)\}/i;
const CODED_CHORD = /\[ch\][^[\]]*\[\/ch\]/g;

function styleOf(name: string, attributes: string): number {
  if (name === "b" || name === "strong") return BOLD;
  if (name === "i" || name === "em") return ITALIC;
  return (/bold/i.test(attributes) ? BOLD : 0) | (/italic|oblique/i.test(attributes) ? ITALIC : 0);
}

/** A tag left open ends with its line. Returns the highlight that is still open at the line's end. */
function paintStyles(text: string, styles: number[], openHighlight: number): number {
  const outer: number[] = [];
  let style = 0;
  let highlight = openHighlight;
  let start = 0;
  for (const match of text.matchAll(MARKUP)) {
    const [whole, closing, name, attributes = "", mark] = match;
    styles.fill(style | highlight, start, match.index);
    start = match.index;
    if (mark) highlight = HIGHLIGHT_END.test(whole) ? 0 : HIGHLIGHT;
    else if (closing) style = outer.pop() ?? 0;
    else if (name && !whole.endsWith("/>")) {
      outer.push(style);
      style |= styleOf(name.toLowerCase(), attributes);
    }
  }
  styles.fill(style | highlight, start);
  return highlight;
}

/** Among words, "[ch]G[/ch]" becomes "[G]". In a row of chords it becomes "G", to keep the columns. */
function removeMarkup(line: SourceLine): SourceLine {
  const amongWords =
    /\[\/ch\][a-z]|[a-z]{3}\[ch\]/i.test(line.text) ||
    /[a-z]{3} [^ ]* ?\[ch\]|\[\/ch\] [a-z]{3}/i.test(
      line.text.slice(0, 300).replace(CODED_CHORD, "[ch][/ch]"),
    );
  return replaceInLine(line, MARKUP, ([code]) => {
    if (!amongWords) return "";
    return code === "[ch]" ? "[" : code === "[/ch]" ? "]" : "";
  });
}

/** Turns tags and highlight marks into styles. A line that holds nothing else is left out. */
export function applyMarkup(lines: SourceLine[]): SourceLine[] {
  const lastHighlighted = lines.map(({ text }) => HIGHLIGHT_END.test(text)).lastIndexOf(true);
  let highlight = 0;
  return lines.flatMap((line, index) => {
    if (index > lastHighlighted) highlight = 0;
    if (highlight === 0 && !hasMarkup(line.text)) return line;
    const styles = Array<number>(line.text.length);
    highlight = paintStyles(line.text, styles, highlight);
    const plain = removeMarkup({ ...line, styles });
    return plain.text.trim() === "" && line.text.trim() !== "" ? [] : plain;
  });
}

export function hasMarkup(text: string): boolean {
  return text.search(MARKUP) >= 0;
}
