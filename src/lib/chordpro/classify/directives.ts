import { replaceInLine, sliceLine, trimLine, type SourceLine } from "../text/sourceLine";
import {
  headerLine,
  labelLine,
  textLine,
  type ClassifiedLine,
  type Statement,
} from "./classifiedLine";
import { isSungLine } from "./tabs";

interface Directive {
  /** The long name, in lower case. */
  name: string;
  /** The condition in `{capo-guitar: 2}`. */
  selector: string | undefined;
  value: SourceLine;
}

/** What the lines up to the next `{end_of_…}` are. A `hidden` block is an embedded score or picture. */
type Block = "lyrics" | "tab" | "grid" | "hidden";

const SECTION_INITIALS = { c: "chorus", v: "verse", b: "bridge", t: "tab", g: "grid", p: "part" };
const LONG_NAMES = new Map([
  ...Object.entries({
    t: "title",
    st: "subtitle",
    su: "subtitle",
    ns: "new_song",
    chord: "define",
    metronome: "tempo",
    bpm: "tempo",
    footer: "copyright",
  }),
  ...["c", "ci", "cb", "comment_italic", "comment_box", "comment_bold", "highlight"].map(
    (name) => [name, "comment"] as const,
  ),
  ...Object.entries(SECTION_INITIALS).flatMap(([initial, name]) => [
    [`so${initial}`, `start_of_${name}`] as const,
    [`eo${initial}`, `end_of_${name}`] as const,
  ]),
]);
const STATEMENTS = new Set(
  "title artist key tempo duration capo transpose flow define subtitle composer copyright".split(
    " ",
  ),
);
const DETAILS = new Set(
  "album year time ccli book author lyricist arranger words music text".split(" "),
);
const OTHER_NAMES = /^(?:(?:comment|meta|chorus|new_song)$|(?:start_of|end_of|x)_)/;

const MAX_FIELDS_A_LINE = 8;

const HIDDEN_BLOCK = "(?:abc|ly|svg|musicxml|strum)";
const STARTS_HIDDEN_BLOCK = new RegExp(`^start_of_${HIDDEN_BLOCK}$`);
const ENDS_HIDDEN_BLOCK = new RegExp(`^ *\\{ *end_of_${HIDDEN_BLOCK}`, "i");
const NAME_AND_SELECTOR = /^ *(\w*)(?:-(\w*!?))? *[:：]? */;
const BRACED = /\{([^{}]*)\}/g;
const ESCAPE = /\\(?:u([\da-fA-F]{4})|([{}\\])|n(?=[A-Z\d(]))/g;
const GRID_SHAPE = /^(?:\d+\+)?\d+(?:x\d+)?(?:\+\d+)?(?: +|$)/;

function unescape(value: SourceLine): SourceLine {
  if (!value.text.includes("\\")) return value;
  return replaceInLine(
    value,
    ESCAPE,
    ([, code = "20", sign]) => sign ?? String.fromCharCode(parseInt(code, 16)).replace(/\s/, " "),
  );
}

/** Reads the text between a pair of braces. */
function parseDirective(line: SourceLine, start: number, end: number): Directive {
  const inner = line.text.slice(start, end).trimEnd();
  const { 0: head, 1: typed = "", 2: selector } = NAME_AND_SELECTOR.exec(inner) as RegExpExecArray;
  const name = typed.toLowerCase();
  const value = sliceLine(line, start + head.length, start + inner.length);
  return { name: LONG_NAMES.get(name) ?? name, selector, value };
}

function isKnown({ name }: Directive): boolean {
  return STATEMENTS.has(name) || OTHER_NAMES.test(name);
}

/** Directives belong alone on a line, but people also put them side by side, or beside a lyric. */
function splitMixedLine(line: SourceLine): (Directive | SourceLine)[] {
  const onlyDirectives = line.text.replace(BRACED, "").trim() === "";
  const parts: (Directive | SourceLine)[] = [];
  let start = 0;
  for (const match of line.text.matchAll(BRACED)) {
    const end = match.index + match[0].length;
    const directive = parseDirective(line, match.index + 1, end - 1);
    if (!onlyDirectives && !isKnown(directive) && !/^\{\w+:/.test(match[0])) continue;
    parts.push(trimLine(sliceLine(line, start, match.index)), directive);
    start = end;
  }
  if (start === 0) return [line];
  parts.push(trimLine(sliceLine(line, start)));
  return parts.filter((part) => "name" in part || part.text !== "");
}

/** Also reads "{title: Unclosed" and "{title: A {quiet} one}" as one directive each. */
function splitAtDirectives(line: SourceLine): (Directive | SourceLine)[] {
  const text = line.text.trimEnd();
  const open = text.indexOf("{");
  if (text.trimStart()[0] !== "{") return splitMixedLine(line);
  const close = text.indexOf("}");
  const directive = parseDirective(line, open + 1, text.length - (close < 0 ? 0 : 1));
  if (close === text.length - 1) return [directive];
  const unclosed = close < 0 && text.includes(":");
  const nested =
    text.endsWith("}") &&
    !directive.value.text.startsWith("}") &&
    (text.lastIndexOf("{", close) > open ||
      !text.includes("{", open + 1) ||
      text[close - 1] === "\\");
  return (unclosed || nested) && isKnown(directive) ? [directive] : splitMixedLine(line);
}

/** The label in `{sov: Verse 1}`, `{sov label="Verse 1"}` or `{sog: 4x4 Solo}`. */
function labelOf({ name, value }: Directive): SourceLine {
  const quoted = value.text.includes("=") && /\blabel=(["'])(.*?)\1/.exec(value.text);
  if (quoted) {
    const end = quoted.index + quoted[0].length - 1;
    return unescape(sliceLine(value, end - (quoted[2] as string).length, end));
  }
  const skipped =
    /^\w+=.*/.exec(value.text) ?? (name === "start_of_grid" ? GRID_SHAPE.exec(value.text) : null);
  return unescape(sliceLine(value, skipped?.[0].length ?? 0));
}

/** Words meant for any player are shown. A field or a transposition applies if it is for a guitar. */
function appliesToGuitar({ selector }: Directive): boolean {
  return !selector || /^guitar/i.test(selector) !== selector.endsWith("!");
}

function statementOf(directive: Directive): Statement | null {
  const { name, value } =
    directive.name === "meta" ? parseDirective(directive.value, 0, Infinity) : directive;
  if (!(STATEMENTS.has(name) || DETAILS.has(name))) return null;
  if (name !== "define" && !appliesToGuitar(directive)) return null;
  return {
    name: DETAILS.has(name) ? "detail" : (name as Statement["name"]),
    label: name === "ccli" ? "CCLI" : name.charAt(0).toUpperCase() + name.slice(1),
    value: unescape(value).text.trim(),
  };
}

/** The line that a directive stands for. A tab or a grid may sit inside a section without ending it. */
function lineFor(directive: Directive, block: Block, alone: boolean): ClassifiedLine | null {
  const { name, value: source } = directive;
  if (name === "comment") return source.text === "" ? null : textLine(unescape(source), "comment");
  if (name === "chorus") return labelLine(labelOf(directive), { directive: name, recalls: true });
  if (name === "new_song") return { kind: "blank", source };
  if (name.startsWith("end_of_"))
    return block === "lyrics" || name === "end_of_chorus" ? { kind: "end", source } : null;
  if (!name.startsWith("start_of_")) {
    const statement = statementOf(directive);
    return statement && headerLine(source, [statement], alone);
  }
  if (STARTS_HIDDEN_BLOCK.test(name)) return null;
  const label = labelOf(directive);
  const section = name.slice("start_of_".length);
  if (section !== "tab" && section !== "grid") return labelLine(label, { directive: section });
  return label.text === "" ? null : labelLine(label);
}

function blockAfter({ name }: Directive, block: Block, hiddenBlockEnds: () => boolean): Block {
  if (!name.includes("_of_")) return name === "chorus" ? "lyrics" : block;
  if (name === "start_of_tab") return "tab";
  if (name === "start_of_grid") return "grid";
  // With no end in sight, hiding a score could hide the rest of the song.
  if (STARTS_HIDDEN_BLOCK.test(name)) return hiddenBlockEnds() ? "hidden" : block;
  return "lyrics";
}

function lineOfText(line: SourceLine, block: Block): ClassifiedLine {
  const { length } = line.text.trimEnd();
  const source = length === line.text.length ? line : sliceLine(line, 0, length);
  if (block === "tab" && !isSungLine(source.text)) return { kind: "tab", source };
  if (length === 0) return { kind: "blank", source };
  return textLine(source, block === "grid" ? "grid" : "line");
}

/** Reads the directives, and splits all other text into tokens. Lines that start with # are dropped. */
export function readDirectives(source: SourceLine[]): ClassifiedLine[] {
  const lines: ClassifiedLine[] = [];
  let block: Block = "lyrics";
  let lastHiddenEnd: number | undefined;
  let index = 0;
  function hiddenBlockEnds(): boolean {
    lastHiddenEnd ??= source.map(({ text }) => ENDS_HIDDEN_BLOCK.test(text)).lastIndexOf(true);
    return lastHiddenEnd > index;
  }
  function addPart(
    part: Directive | SourceLine,
    _: number,
    parts: (Directive | SourceLine)[],
  ): void {
    if (!("name" in part)) return void lines.push(lineOfText(part, block));
    const alone =
      parts.length === 1 ||
      (parts.length < MAX_FIELDS_A_LINE &&
        parts.every((each) => "name" in each && STATEMENTS.has(each.name)));
    const line = lineFor(part, block, alone);
    if (line) lines.push(line);
    block = blockAfter(part, block, hiddenBlockEnds);
  }

  for (; index < source.length; index++) {
    const line = source[index] as SourceLine;
    const { text } = line;
    if (
      text.trimStart().startsWith("#") ||
      ((block as Block) === "hidden" && !ENDS_HIDDEN_BLOCK.test(text))
    )
      continue;
    if (text.includes("{")) splitAtDirectives(line).forEach(addPart);
    else lines.push(lineOfText(line, block));
  }
  return lines;
}
