import { replaceInLine, type SourceLine } from "../text/sourceLine";

const TEXT = String.raw`((?:%\{\}|[^|{}])*)`;
/** "%{album}", "%{album.2}", "%{album|From %{}|A single}", "%{key=G|Open chords}". */
const SUBSTITUTION = new RegExp(
  String.raw`%\{(\w+)(?:\.([\w.-]+))?(?:=${TEXT})?(?:\|${TEXT})?(?:\|${TEXT})?\}`,
  "g",
);
const MAX_DEPTH = 3;
const MAX_LENGTH = 300;

/** Fills in each `%{…}` of a line from the song's directives, the innermost first. */
export function substitute(line: SourceLine, values: Map<string, string[]>, depth = 0): SourceLine {
  if (depth === MAX_DEPTH || line.text.length > MAX_LENGTH) return line;
  const filled = replaceInLine(
    line,
    SUBSTITUTION,
    ([, name = "", place, wanted, yes = "%{}", no = ""]) => {
      const all = values.get(name.toLowerCase()) ?? [];
      const one =
        place === undefined ? all.slice(0, 8).join("; ") : all.at(+place - Number(+place > 0));
      const value = one?.slice(0, MAX_LENGTH) ?? "";
      return ((wanted === undefined ? value !== "" : value === wanted) ? yes : no)
        .split("%{}")
        .join(value);
    },
  );
  return filled === line ? line : substitute(filled, values, depth + 1);
}
