import { sliceLine, trimLine, type SourceLine } from "./sourceLine";

export interface Directive {
  /** The long name, in lower case. That of `{meta: album …}` is "album". */
  name: string;
  /** The condition in `{capo-guitar: 2}`, or "". */
  selector: string;
  value: SourceLine;
  /** All that stands between its braces. */
  inside: SourceLine;
}

/** A directive, or the text of a line that lies beside any. */
export type LinePiece = Directive | SourceLine;

const SECTION_INITIALS = { c: "chorus", v: "verse", b: "bridge", t: "tab", g: "grid", p: "part" };
const OTHER_NAMES = {
  title: "t",
  artist: "a",
  key: "k",
  subtitle: "st su",
  tempo: "metronome bpm",
  tags: "tag keywords topic",
  copyright: "footer f",
  define: "chord",
  new_song: "ns",
  comment: "c ci cb comment_italic comment_box comment_bold highlight",
};
const LONG_NAMES = new Map<string, string>();
for (const [name, others] of Object.entries(OTHER_NAMES))
  for (const other of others.split(" ")) LONG_NAMES.set(other, name);
for (const [initial, name] of Object.entries(SECTION_INITIALS))
  LONG_NAMES.set(`so${initial}`, `start_of_${name}`).set(`eo${initial}`, `end_of_${name}`);

/** These are directives even beside a lyric, or without their closing brace. */
const KNOWN =
  /^(?:(?:sub)?title|artist|key|tempo|duration|capo|transpose|tags|flow|define|composer|copyright|comment|chorus|new_song)$|^(?:start_of|end_of|x)_/;
const NAME = /^(?:meta[: ]+)?(\w*)(?:-(\w*!?))? *[:：]? */i;
const BRACED = /\{[^{}]*\}/g;
/** Outside any inner pair, a brace closes one directive and a later one opens the next. */
const SIDE_BY_SIDE = /^\{[^{}]*[^{}\\]\}[^{]*\{/;

export function isDirective(part: LinePiece): part is Directive {
  return "name" in part;
}

function readDirective(line: SourceLine, start: number, end: number): Directive {
  const inside = trimLine(sliceLine(line, start, end));
  const { 0: head = "", 1: typed = "", 2: selector = "" } = NAME.exec(inside.text) ?? [];
  // "{a cappella}" and "{F G}" name no artist and no footer.
  const name = /^[akf] *$/i.test(head) ? "" : typed.toLowerCase();
  return {
    name: LONG_NAMES.get(name) ?? name,
    selector,
    value: sliceLine(inside, head.length),
    inside,
  };
}

/** "{title: Unclosed" and "{title: A {quiet} one}" are one directive each. */
function readLoneDirective(line: SourceLine): Directive | null {
  const { text } = line;
  if (text[0] !== "{") return null;
  const close = text.indexOf("}");
  const directive = readDirective(line, 1, text.length - Number(close >= 0));
  if (close === text.length - 1) return directive;
  const nested = text.endsWith("}") && !SIDE_BY_SIDE.test(text) && directive.value.text[0] !== "}";
  return (close < 0 ? text.includes(":") : nested) && KNOWN.test(directive.name) ? directive : null;
}

/** Directives belong alone on a line, but people also put them side by side, or beside a lyric. */
export function splitDirectives(line: SourceLine): LinePiece[] {
  if (!line.text.includes("{")) return [line];
  const lone = readLoneDirective(trimLine(line));
  if (lone) return [lone];
  const onlyDirectives = line.text.replace(BRACED, "").trim() === "";
  const parts: LinePiece[] = [];
  let start = 0;
  for (const { 0: typed, index } of line.text.matchAll(BRACED)) {
    const directive = readDirective(line, index + 1, index + typed.length - 1);
    const known = KNOWN.test(directive.name) || /^\{\w+:/.test(typed);
    if (!onlyDirectives && !known) continue;
    parts.push(trimLine(sliceLine(line, start, index)), directive);
    start = index + typed.length;
  }
  if (start === 0) return [line];
  parts.push(trimLine(sliceLine(line, start)));
  return parts.filter((part) => isDirective(part) || part.text !== "");
}
