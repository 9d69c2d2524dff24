import type { Statement } from "./classifiedLine";

/** What the lines up to the next `{end_of_…}` are. A `hidden` block is an embedded score or picture. */
export type Block = "lyrics" | "tab" | "grid" | "hidden";

/** All that a directive's name says. */
export interface DirectiveType {
  /** The long name, in lower case. */
  name: string;
  /** It is a directive even beside a lyric, or without its closing brace. */
  known: boolean;
  /** The "verse" of `{start_of_verse}`. */
  starts: string | null;
  /** It is an `{end_of_…}`. */
  ends: boolean;
  /** The block that follows it, or null if the current one goes on. */
  block: Block | null;
  states: Omit<Statement, "value"> | null;
}

const SECTION_INITIALS = { c: "chorus", v: "verse", b: "bridge", t: "tab", g: "grid", p: "part" };
const LONG_NAMES = new Map([
  ...Object.entries({
    t: "title",
    a: "artist",
    k: "key",
    f: "copyright",
    st: "subtitle",
    su: "subtitle",
    ns: "new_song",
    chord: "define",
    metronome: "tempo",
    bpm: "tempo",
    tag: "tags",
    keywords: "tags",
    topic: "tags",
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
  "title artist key tempo duration capo transpose tags flow define subtitle composer copyright".split(
    " ",
  ),
);
const DETAILS = new Set("album year time ccli book lyricist arranger words text".split(" "));
const OTHER_NAMES = /^(?:(?:comment|meta|chorus|new_song)$|(?:start_of|end_of|x)_)/;

export const HIDDEN_BLOCK = "(?:abc|ly|svg|musicxml|strum)";
const STARTS_HIDDEN_BLOCK = new RegExp(`^start_of_${HIDDEN_BLOCK}$`);

function blockAfter(name: string): Block | null {
  if (name === "start_of_tab") return "tab";
  if (name === "start_of_grid") return "grid";
  if (STARTS_HIDDEN_BLOCK.test(name)) return "hidden";
  return name === "chorus" || name.includes("_of_") ? "lyrics" : null;
}

function statedBy(name: string): DirectiveType["states"] {
  const label = name === "ccli" ? "CCLI" : name.charAt(0).toUpperCase() + name.slice(1);
  if (name === "author" || name === "music") return { name: "composer", label };
  if (DETAILS.has(name)) return { name: "detail", label };
  return STATEMENTS.has(name) ? { name: name as Statement["name"], label } : null;
}

/** Reads a directive's name, short or long, in any case. */
export function directiveTypeOf(typed: string): DirectiveType {
  const lowercase = typed.toLowerCase();
  const name = LONG_NAMES.get(lowercase) ?? lowercase;
  return {
    name,
    known: STATEMENTS.has(name) || OTHER_NAMES.test(name),
    starts: name.startsWith("start_of_") ? name.slice("start_of_".length) : null,
    ends: name.startsWith("end_of_"),
    block: blockAfter(name),
    states: statedBy(name),
  };
}
