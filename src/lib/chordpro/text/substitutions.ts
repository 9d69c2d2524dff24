import { replaceInLine, type SourceLine } from "./sourceLine";
import { isDirective, splitDirectives } from "./splitDirectives";

const TEXT = String.raw`((?:%\{\}|[^|{}])*)`;
/** "%{album}", "%{album.2}", "%{album|From %{}|A single}", "%{key=G|Open chords}". */
const SUBSTITUTION = new RegExp(
  String.raw`%\{(\w+)(?:\.([\w.-]+))?(?:=${TEXT})?(?:\|${TEXT})?(?:\|${TEXT})?\}`,
  "g",
);
const MAX_DEPTH = 3;
const MAX_LENGTH = 200;

/** Fills in each `%{…}` from the song's directives, the innermost first. */
export function substitute(lines: SourceLine[]): SourceLine[] {
  const values = new Map<string, string[]>();
  for (const { name, value } of lines.flatMap(splitDirectives).filter(isDirective))
    values.set(name, [...(values.get(name) ?? []), value.text].slice(0, 8));
  function textFor([, name = "", place, wanted, yes = "%{}", no = ""]: RegExpExecArray): string {
    const all = values.get(name.toLowerCase()) ?? [];
    const value = (place ? all.at(+place > 0 ? +place - 1 : +place) : all.join("; ")) ?? "";
    const text = (wanted === undefined ? value !== "" : value === wanted) ? yes : no;
    return text.split("%{}").join(value.slice(0, MAX_LENGTH).replaceAll("%{", ""));
  }
  function fillIn(line: SourceLine, depth: number): SourceLine {
    if (depth === MAX_DEPTH || line.text.length > MAX_LENGTH) return line;
    return fillIn(replaceInLine(line, SUBSTITUTION, textFor), depth + 1);
  }
  return lines.map((line) => fillIn(line, 0));
}
