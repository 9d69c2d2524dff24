import { replaceInLine, sliceLine, type SourceLine } from "../text/sourceLine";
import {
  isDirective,
  splitDirectives,
  type Directive,
  type LinePiece,
} from "../text/splitDirectives";
import { headerLine, labelLine, textLine, type ClassifiedLine } from "./classifiedLine";
import { isSectionName } from "./sectionNames";
import { STATEMENT_NAMES, type Statement } from "./statement";
import { isSungLine } from "./tabs";

const DETAIL = /^(?:tuning|album|year|time|ccli|book|lyricist|arranger|words|text)$/;
const EMBEDDED_SCORE = /^start_of_(?:abc|ly|svg|musicxml|strum)$/;
const INSTRUMENT = /^(?:guitar|uk[eu]|key|piano|bass|mandolin|banjo)/i;
const ESCAPE = /\\(?:u([\da-fA-F]{4})|([{}\\])|n(?=[A-Z\d(]))/g;
/** What stands before the label in `{sov label="Verse 1"}` or `{sog: 1+4x2 Solo}`, and the label. */
const QUOTED_LABEL = /^(.{0,200}?\blabel=(["']))(.*?)\2/;
const ATTRIBUTES = /^\w+=.*/;
const GRID_SHAPE = /^(?:\d+\+)?\d+(?:x\d+)?(?:\+\d+)?(?: +|$)|^\w+=.*/;

function unescape(value: SourceLine): SourceLine {
  const character = ([, code = "20", sign]: RegExpExecArray): string =>
    sign ?? String.fromCharCode(parseInt(code, 16)).replace(/\s/, " ");
  return value.text.includes("\\") ? replaceInLine(value, ESCAPE, character) : value;
}

function labelOf({ name, value }: Directive): SourceLine {
  const [, before, , label = ""] = QUOTED_LABEL.exec(value.text) ?? [];
  if (before) return unescape(sliceLine(value, before.length, before.length + label.length));
  const skipped = (name === "start_of_grid" ? GRID_SHAPE : ATTRIBUTES).exec(value.text);
  return unescape(sliceLine(value, skipped?.[0].length ?? 0));
}

/** Words meant for any player are shown. A field or a transposition applies if it is for a guitar. */
function appliesToGuitar({ selector }: Directive): boolean {
  return selector === "" || /^guitar/i.test(selector) !== selector.endsWith("!");
}

function statementOf(directive: Directive): Statement | null {
  const typed = directive.name;
  const meant = DETAIL.test(typed) ? "detail" : typed.replace(/^(?:author|music)$/, "composer");
  const name = STATEMENT_NAMES.find((known) => known === meant);
  if (!name || (name !== "define" && !appliesToGuitar(directive))) return null;
  const label = typed === "ccli" ? "CCLI" : typed.charAt(0).toUpperCase() + typed.slice(1);
  return { name, label, value: unescape(directive.value).text.trim() };
}

/** The line that a directive stands for. A tab or a grid may sit inside a section without ending it. */
function lineFor(directive: Directive, inBlock: boolean, alone: boolean): ClassifiedLine | null {
  const { name, value: source, inside } = directive;
  if (name === "comment") return source.text === "" ? null : textLine(unescape(source), "comment");
  if (name === "chorus") return labelLine(labelOf(directive), { directive: name, recalls: true });
  if (name === "new_song") return { kind: "blank", source };
  if (name.startsWith("end_of_"))
    return inBlock && name !== "end_of_chorus" ? null : { kind: "end", source };
  if (name.startsWith("start_of_") && !EMBEDDED_SCORE.test(name)) {
    const [label, kind] = [labelOf(directive), name.slice("start_of_".length)];
    if (kind !== "tab" && kind !== "grid") return labelLine(label, { directive: kind });
    return label.text === "" ? null : labelLine(label, {});
  }
  const statement = statementOf(directive);
  // "{refrain}" and "{Verse 2}" are labels.
  if (!statement?.value && isSectionName(inside.text)) return labelLine(inside, { braced: true });
  return statement && headerLine(source, [statement], alone);
}

/**
 * Leaves out embedded scores, and sections for other instruments: where a kind of section is given
 * for several, the guitar's is played, or else the first's. A block that is never closed stays.
 */
function withoutHiddenBlocks(lines: LinePiece[][]): LinePiece[][] {
  const directives = lines.map((parts) => parts.find(isDirective));
  const versions = directives
    .filter((each) => each !== undefined)
    .filter(({ name, selector }) => name.startsWith("start_of_") && INSTRUMENT.test(selector));
  const ranked = [...versions.filter(appliesToGuitar), ...versions].reverse();
  const played = new Map(ranked.map(({ name, selector }) => [name, selector]));
  const shown = lines.slice();
  const open = new Map<string, number>();
  directives.forEach((directive, index) => {
    if (!directive?.name.includes("_of_")) return;
    const { name, selector } = directive;
    const forAnother = INSTRUMENT.test(selector) && (played.get(name) ?? selector) !== selector;
    if (forAnother || EMBEDDED_SCORE.test(name)) open.set(name.replace("start", "end"), index);
    if (open.has(name)) shown.fill([], open.get(name), index + 1);
    open.delete(name);
  });
  return shown;
}

/** Reads the directives, and splits all other text into tokens. Lines that start with # are dropped. */
export function readDirectives(source: SourceLine[]): ClassifiedLine[] {
  const lines: (ClassifiedLine | null)[] = [];
  let block: string | undefined;
  function readPart(part: LinePiece, alone: boolean): ClassifiedLine | null {
    if (isDirective(part)) {
      const line = lineFor(part, block !== undefined, alone);
      if (part.name === "chorus" || part.name.includes("_of_"))
        block = /^start_of_(tab|grid)$/.exec(part.name)?.[1];
      return line;
    }
    const line = sliceLine(part, 0, part.text.trimEnd().length);
    if (block === "tab" && !isSungLine(line.text)) return { kind: "tab", source: line };
    return line.text === ""
      ? { kind: "blank", source: line }
      : textLine(line, block === "grid" ? block : "line");
  }
  const split = source.filter(({ text }) => text.trimStart()[0] !== "#").map(splitDirectives);
  withoutHiddenBlocks(split).forEach((parts) => {
    const alone =
      parts.length === 1 ||
      parts.every(
        (part) => isDirective(part) && STATEMENT_NAMES.some((name) => name === part.name),
      );
    parts.forEach((part) => lines.push(readPart(part, alone)));
  });
  return lines.filter((line) => line !== null);
}
