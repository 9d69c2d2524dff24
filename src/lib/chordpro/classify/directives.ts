import { remembering } from "@/lib/music/remember";
import { replaceInLine, sliceLine, trimLine, type SourceLine } from "../text/sourceLine";
import {
  headerLine,
  labelLine,
  textLine,
  type ClassifiedLine,
  type Statement,
} from "./classifiedLine";
import { directiveTypeOf, HIDDEN_BLOCK, type Block, type DirectiveType } from "./directiveTypes";
import { isSectionName } from "./sectionNames";
import { substitute } from "./substitutions";
import { isSungLine } from "./tabs";

interface Directive {
  type: DirectiveType;
  /** The condition in `{capo-guitar: 2}`. */
  selector: string | undefined;
  /** Where its value is in its line. */
  start: number;
  end: number;
}

const MAX_FIELDS_A_LINE = 8;

const ENDS_HIDDEN_BLOCK = new RegExp(`^ *\\{ *end_of_${HIDDEN_BLOCK}`, "i");
const NAME_AND_SELECTOR = /^ *(\w*)(?:-(\w*!?))? *[:：]? */;
const BRACED = /\{([^{}]*)\}/g;
const ESCAPE = /\\(?:u([\da-fA-F]{4})|([{}\\])|n(?=[A-Z\d(]))/g;
const INSTRUMENT = /^(?:guitar|uk[eu]|key|piano|bass|mandolin|banjo)/i;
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
function parseDirective(text: string, start: number, end: number): Directive {
  const inner = text.slice(start, end).trimEnd();
  const { 0: head, 1: typed = "", 2: selector } = NAME_AND_SELECTOR.exec(inner) as RegExpExecArray;
  return {
    type: directiveTypeOf(typed),
    selector,
    start: start + head.length,
    end: start + inner.length,
  };
}

/** Directives belong alone on a line, but people also put them side by side, or beside a lyric. */
function splitMixedLine(line: SourceLine): (Directive | SourceLine)[] {
  const onlyDirectives = line.text.replace(BRACED, "").trim() === "";
  const parts: (Directive | SourceLine)[] = [];
  let start = 0;
  for (const match of line.text.matchAll(BRACED)) {
    const end = match.index + match[0].length;
    const directive = parseDirective(line.text, match.index + 1, end - 1);
    if (!onlyDirectives && !directive.type.known && !/^\{\w+:/.test(match[0])) continue;
    parts.push(trimLine(sliceLine(line, start, match.index)), directive);
    start = end;
  }
  if (start === 0) return [line];
  parts.push(trimLine(sliceLine(line, start)));
  return parts.filter((part) => "type" in part || part.text !== "");
}

/** The directive that fills a line. "{title: Unclosed" and "{title: A {quiet} one}" are one each. */
const readLoneDirective = remembering((line): Directive | null => {
  const text = line.trimEnd();
  const open = text.indexOf("{");
  const close = text.indexOf("}");
  const directive = parseDirective(text, open + 1, text.length - (close < 0 ? 0 : 1));
  if (close === text.length - 1) return directive;
  const unclosed = close < 0 && text.includes(":");
  const nested =
    text.endsWith("}") &&
    !text.slice(directive.start, directive.end).startsWith("}") &&
    (text.lastIndexOf("{", close) > open ||
      !text.includes("{", open + 1) ||
      text[close - 1] === "\\");
  return (unclosed || nested) && directive.type.known ? directive : null;
});

function directiveOn({ text }: SourceLine): Directive | null {
  return text.trimStart()[0] === "{" ? readLoneDirective(text) : null;
}

/** The label in `{sov: Verse 1}`, `{sov label="Verse 1"}` or `{sog: 4x4 Solo}`. */
function labelOf(type: DirectiveType, value: SourceLine): SourceLine {
  if (value.text === "") return value;
  const quoted = value.text.includes("=") && /\blabel=(["'])(.*?)\1/.exec(value.text);
  if (quoted) {
    const end = quoted.index + quoted[0].length - 1;
    return unescape(sliceLine(value, end - (quoted[2] as string).length, end));
  }
  const skipped =
    /^\w+=.*/.exec(value.text) ?? (type.block === "grid" ? GRID_SHAPE.exec(value.text) : null);
  return unescape(skipped ? sliceLine(value, skipped[0].length) : value);
}

/** Words meant for any player are shown. A field or a transposition applies if it is for a guitar. */
function appliesToGuitar({ selector }: Directive): boolean {
  return !selector || /^guitar/i.test(selector) !== selector.endsWith("!");
}

function statementOf(directive: Directive, source: SourceLine): Statement | null {
  const meta = directive.type.name === "meta" ? parseDirective(source.text, 0, Infinity) : null;
  const value = meta ? sliceLine(source, meta.start, meta.end) : source;
  const { states } = (meta ?? directive).type;
  if (!states || (states.name !== "define" && !appliesToGuitar(directive))) return null;
  return { name: states.name, label: states.label, value: unescape(value).text.trim() };
}

function statesAField(part: Directive | SourceLine): boolean {
  return "type" in part && part.type.states !== null && part.type.states.name !== "detail";
}

/** The line that a directive stands for. A tab or a grid may sit inside a section without ending it. */
function lineFor(
  directive: Directive,
  line: SourceLine,
  block: Block,
  alone: boolean,
): ClassifiedLine | null {
  const { type } = directive;
  const source = sliceLine(line, directive.start, directive.end);
  const { name, starts } = type;
  if (type.ends)
    return block === "lyrics" || name === "end_of_chorus" ? { kind: "end", source } : null;
  if (starts !== null) {
    if (type.block === "hidden") return null;
    const label = labelOf(type, source);
    if (type.block === "lyrics") return labelLine(label, { directive: starts });
    return label.text === "" ? null : labelLine(label, {});
  }
  if (name === "comment") return source.text === "" ? null : textLine(unescape(source), "comment");
  if (name === "chorus")
    return labelLine(labelOf(type, source), { directive: name, recalls: true });
  if (name === "new_song") return { kind: "blank", source };
  // "{refrain}" and "{Verse 2}" are labels.
  const braced = trimLine(sliceLine(line, line.text.indexOf("{") + 1, directive.end));
  if (alone && (!type.states || source.text === "") && isSectionName(braced.text))
    return labelLine(braced, {});
  const statement = statementOf(directive, source);
  return statement && headerLine(source, [statement], alone);
}

function lineOfText(line: SourceLine, block: Block): ClassifiedLine {
  const text = line.text.trimEnd();
  const source = text === line.text ? line : sliceLine(line, 0, text.length);
  if (block === "tab" && !isSungLine(text)) return { kind: "tab", source };
  if (text === "") return { kind: "blank", source };
  return textLine(source, block === "grid" ? "grid" : "line");
}

function withSubstitutions(lines: SourceLine[]): SourceLine[] {
  if (!lines.some(({ text }) => text.includes("%{"))) return lines;
  const values = new Map<string, string[]>();
  for (const line of lines) {
    const outer = directiveOn(line);
    const found =
      outer?.type.name === "meta" ? parseDirective(line.text, outer.start, outer.end) : outer;
    if (!found) continue;
    if (!values.has(found.type.name)) values.set(found.type.name, []);
    values.get(found.type.name)?.push(line.text.slice(found.start, found.end));
  }
  return lines.map((line) => substitute(line, values));
}

/** Of a kind of section that is given for several instruments, the guitar's is played, or else the first's. */
function forOneInstrument(lines: SourceLine[]): SourceLine[] {
  const directives = lines.map(directiveOn);
  const versions = directives.filter(
    (each) => each?.type.starts && INSTRUMENT.test(each.selector ?? ""),
  ) as Directive[];
  if (versions.length < 2) return lines;
  const ranked = [...versions.filter(appliesToGuitar), ...versions].reverse();
  const chosen = new Map(ranked.map(({ type, selector }) => [type.starts, selector]));
  const others = new Set(
    versions.filter(({ type, selector }) => chosen.get(type.starts) !== selector),
  );
  const kept = lines.map(() => true);
  let start = -1;
  directives.forEach((directive, index) => {
    if (directive?.type.starts) start = others.has(directive) ? index : -1;
    if (!directive?.type.ends || start < 0) return;
    kept.fill(false, start, index + 1);
    start = -1;
  });
  return lines.filter((_, index) => kept[index]);
}

/** Reads the directives, and splits all other text into tokens. Lines that start with # are dropped. */
export function readDirectives(typed: SourceLine[]): ClassifiedLine[] {
  const source = forOneInstrument(withSubstitutions(typed));
  const lines: ClassifiedLine[] = [];
  let block: Block = "lyrics";
  let lastHiddenEnd: number | undefined;
  function hiddenBlockEndsAfter(index: number): boolean {
    lastHiddenEnd ??= source.map(({ text }) => ENDS_HIDDEN_BLOCK.test(text)).lastIndexOf(true);
    return lastHiddenEnd > index;
  }
  function addDirective(directive: Directive, alone: boolean, index: number): void {
    const line = lineFor(directive, source[index] as SourceLine, block, alone);
    if (line) lines.push(line);
    const next = directive.type.block;
    // With no end in sight, hiding a score could hide the rest of the song.
    if (next !== null && (next !== "hidden" || hiddenBlockEndsAfter(index))) block = next;
  }
  function addMixedLine(line: SourceLine, index: number): void {
    const parts = splitMixedLine(line);
    const alone =
      parts.length === 1 || (parts.length < MAX_FIELDS_A_LINE && parts.every(statesAField));
    for (const part of parts) {
      if ("type" in part) addDirective(part, alone, index);
      else lines.push(lineOfText(part, block));
    }
  }

  source.forEach((line, index) => {
    const { text } = line;
    if (block === "hidden" && !ENDS_HIDDEN_BLOCK.test(text)) return;
    if (text.trimStart()[0] === "#") return;
    const directive = directiveOn(line);
    if (directive) addDirective(directive, true, index);
    else if (text.includes("{")) addMixedLine(line, index);
    else lines.push(lineOfText(line, block));
  });
  return lines;
}
