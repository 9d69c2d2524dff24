export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Everything but control characters, unusual spaces, invisible marks and full-width brackets. */
const ORDINARY = String.raw` -~\n¡-¬®-\u167f\u1681-\u1fff\u200c-\u2027\u2030-\u205e\u2061-\u2fff\u3001-\ufefe\uff00-\uff3a\uff3c\uff3e-\uffff`;
const ODD_CHARACTERS = new RegExp(`[^${ORDINARY}]`, "g");
/** In an interpreter, one anchored pass is quicker than a search from every position. */
const ALL_ORDINARY = new RegExp(`^[${ORDINARY}]*$`);
const SPACE = /[\u00a0\u1680\u2000-\u200a\u202f\u205f]/;
/** One backslash that ends a line carries it on. Several, or one after a fret, are strums or slides. */
const CONTINUED = /^[^\\#][^\\]*[^\\\d|-]\\$/;
const TAB_STOP = 8;
/** An ideographic space is two columns wide, which matters to a chord line above it. */
const STAND_INS: Record<string, string> = { "\t": "\t", "\u3000": "  ", "［": "[", "］": "]" };

function expandTabs(line: string): string {
  if (!line.includes("\t")) return line;
  return line
    .split("\t")
    .reduce((done, next) => done + " ".repeat(TAB_STOP - (done.length % TAB_STOP)) + next);
}

function tidy(line: string): string {
  const plain = line.replace(
    ODD_CHARACTERS,
    (odd) => STAND_INS[odd] ?? (SPACE.test(odd) ? " " : ""),
  );
  return expandTabs(plain);
}

/** A joined line leaves a comment in its place, so that every line keeps its number. */
function joinContinued(lines: string[]): string[] {
  for (let at = lines.length - 2; at >= 0; at--) {
    const [line = "", next = ""] = [lines[at], lines[at + 1]?.trimStart()];
    if (!line.endsWith("\\") || !CONTINUED.test(line) || /^(?:$|[{#])/.test(next)) continue;
    lines[at] = line.slice(0, -1) + next;
    lines[at + 1] = "#";
  }
  return lines;
}

/** The text's lines, with composed accents, plain spaces only, and no invisible characters. */
export function splitLines(body: string): string[] {
  const text = body.normalize("NFC");
  const unix = text.includes("\r") ? text.replaceAll("\r\n", "\n") : text;
  const lines = ALL_ORDINARY.test(unix) ? unix.split("\n") : text.split(LINE_END).map(tidy);
  return text.includes("\\") ? joinContinued(lines) : lines;
}
