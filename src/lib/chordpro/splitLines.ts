export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const ODD_CHARACTER =
  /[\u0085\u00a0\u00ad\u1680\u2000-\u200b\u2028\u2029\u202f\u205f\u2060\u3000\ufeff［］]|[^\n -\uffff]/;
const ODD_CHARACTERS = new RegExp(ODD_CHARACTER.source, "g");
const SPACE = /[\u00a0\u1680\u2000-\u200a\u202f\u205f]/;
const TAB_STOP = 8;
/** An ideographic space is two columns wide, which matters to a chord line above it. */
const STAND_INS: Record<string, string> = { "\t": "\t", "\u3000": "  ", "［": "[", "］": "]" };

function expandTabs(line: string): string {
  if (!line.includes("\t")) return line;
  let column = 0;
  return line.replace(/([^\t]*)\t/g, (_, before: string) => {
    const gap = TAB_STOP - ((column + before.length) % TAB_STOP);
    column += before.length + gap;
    return before + " ".repeat(gap);
  });
}

function tidy(line: string): string {
  const plain = line.replace(
    ODD_CHARACTERS,
    (odd) => STAND_INS[odd] ?? (SPACE.test(odd) ? " " : ""),
  );
  return expandTabs(plain);
}

/** The text's lines, with composed accents, plain spaces only, and no invisible characters. */
export function splitLines(body: string): string[] {
  const text = body.normalize("NFC").replaceAll("\r\n", "\n");
  return ODD_CHARACTER.test(text)
    ? body.normalize("NFC").split(LINE_END).map(tidy)
    : text.split("\n");
}
