import { LINE_END } from "../lines";
import { applyMarkup, hasMarkup } from "./markup";
import { indentOf, joinLines, replaceInLine, sliceLine, type SourceLine } from "./sourceLine";
import { substitute } from "./substitutions";

const ACCENTS = String.raw`\u0300-\u036f\u1160-\u11ff\u3099\u309a`;
/** Control characters that end no line, unusual spaces, invisible marks and full-width brackets. */
const ODD = String.raw`\0-\t\x0e-\x1f\x7f-\xa0\xad\u1680\u2000-\u200b\u2028-\u202f\u205f\u2060\u3000\ufeff\uff3b\uff3d`;
const UNTIDY = new RegExp(`[${ODD}${ACCENTS}]`);
const TO_TIDY = new RegExp(`[${ODD}]|.[${ACCENTS}]{1,4}`, "g");
const ODD_CHARACTER = new RegExp(`[${ODD}]`);
const SPACE = /[\u00a0\u1680\u2000-\u200a\u202f\u205f]/;
const TAB_STOP = 8;
/** An ideographic space is two columns wide, which matters to a chord line above it. */
const STAND_INS: Record<string, string> = { "\u3000": "  ", "［": "[", "］": "]" };
/** One backslash that ends a line carries it on. Several, or one after a fret, are strums or slides. */
const CONTINUED = /^[^\\#][^\\]*[^\\\d|-]\\$/;

function tidy(line: SourceLine): SourceLine {
  if (!UNTIDY.test(line.text)) return line;
  return replaceInLine(line, TO_TIDY, ([found], column) => {
    if (found === "\t") return " ".repeat(TAB_STOP - (column % TAB_STOP));
    if (!ODD_CHARACTER.test(found)) return found.normalize("NFC");
    return STAND_INS[found] ?? (SPACE.test(found) ? " " : "");
  });
}

function joinContinued(lines: SourceLine[]): SourceLine[] {
  let parts: SourceLine[] = [];
  return lines.flatMap((line, index) => {
    const start = parts.length > 0 ? indentOf(line.text) : 0;
    if (CONTINUED.test(line.text) && /^ *[^ {#]/.test(lines[index + 1]?.text ?? "")) {
      parts.push(sliceLine(line, start, line.text.length - 1));
      return [];
    }
    const whole = parts.length > 0 ? joinLines([...parts, sliceLine(line, start)]) : line;
    parts = [];
    return whole;
  });
}

/** The text's lines, with composed accents, plain spaces only, and no markup or invisible marks. */
export function splitLines(body: string): SourceLine[] {
  let next = 0;
  const typed = body.split(LINE_END).map((text, number): SourceLine => {
    const offset = next;
    next += text.length;
    next += body.startsWith("\r\n", next) ? 2 : 1;
    return { text, number, offset, offsets: null, styles: null };
  });
  const lines = UNTIDY.test(body) ? typed.map(tidy) : typed;
  const joined = body.includes("\\") ? joinContinued(lines) : lines;
  const filled = body.includes("%{") ? substitute(joined) : joined;
  return hasMarkup(body) ? applyMarkup(filled) : filled;
}
