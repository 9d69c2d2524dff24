import { remembering } from "@/lib/music/remember";
import { textSegment, type Draft } from "./draft";
import { readPitchHeader } from "./readHeader";
import { readComment } from "./readLine";
import { endSection, recallChorus, startSection } from "./sections";
import { stateField, stateTranspose, type FieldName } from "./statements";
import { trimTab } from "./tabs";

const LONG_NAMES = new Map(
  Object.entries({
    t: "title",
    st: "subtitle",
    c: "comment",
    ci: "comment",
    cb: "comment",
    comment_italic: "comment",
    comment_box: "comment",
    highlight: "comment",
    soc: "start_of_chorus",
    eoc: "end_of_chorus",
    sov: "start_of_verse",
    eov: "end_of_verse",
    sob: "start_of_bridge",
    eob: "end_of_bridge",
    sot: "start_of_tab",
    eot: "end_of_tab",
    sog: "start_of_grid",
    eog: "end_of_grid",
    ns: "new_song",
    chord: "define",
  }),
);
const FIELDS = new Set(["title", "artist", "key", "tempo", "duration", "capo"]);
const OTHER_NAMES = new Set([
  "comment",
  "subtitle",
  "meta",
  "chorus",
  "transpose",
  "define",
  "new_song",
]);

const PARTS = /^\s*(\w*)(?:-(\w*!?))?\s*[:：]?\s*/;
const ESCAPE = /\\(?:u([\da-fA-F]{4})|([{}\\]))/g;

interface Directive {
  /** The long name, in lower case. */
  name: string;
  /** The condition in `{capo-guitar: 2}`. */
  selector: string | undefined;
  value: string;
}

function unescape(value: string): string {
  if (!value.includes("\\")) return value;
  const decoded = value.replace(
    ESCAPE,
    (_, code?: string, sign?: string) => sign ?? String.fromCharCode(parseInt(code ?? "", 16)),
  );
  return decoded.replace(/\s/g, " ");
}

/** Reads the text between a pair of braces. */
export const parseDirective = remembering((inner): Directive => {
  const match = PARTS.exec(inner) as RegExpExecArray;
  const name = (match[1] as string).toLowerCase();
  const value = inner.slice(match[0].length).trimEnd();
  return { name: LONG_NAMES.get(name) ?? name, selector: match[2], value };
});

export function isKnown({ name }: Directive): boolean {
  return FIELDS.has(name) || OTHER_NAMES.has(name) || /^(?:start_of|end_of|x)_/.test(name);
}

/** Words meant for any player are shown. A change of pitch applies if it is meant for a guitar. */
function appliesToGuitar({ selector }: Directive): boolean {
  return !selector || /^guitar/i.test(selector) !== selector.endsWith("!");
}

function applyField(draft: Draft, name: FieldName, value: string): void {
  if (name !== "key" || !draft.table.hasChords) draft.fieldLines.push(draft.at);
  const stated = stateField(draft, name, unescape(value));
  const capoChange = name === "capo" && !stated && draft.table.hasChords && value !== "";
  if (capoChange) draft.add("comment", [textSegment(`Capo ${value}`)]);
}

export function applyDirective(draft: Draft, directive: Directive): void {
  const { name, value } = directive;
  if (draft.block === "tab") trimTab(draft);
  if (name === "comment") readComment(draft, unescape(value));
  else if (name.startsWith("start_of_")) startSection(draft, name.slice("start_of_".length), value);
  else if (name.startsWith("end_of_")) endSection(draft, name.slice("end_of_".length));
  else if (name === "chorus") recallChorus(draft, value);
  else if (name === "define") draft.definitions.push(value);
  else if (name === "new_song") draft.addGap();
  else if (!appliesToGuitar(directive)) return;
  else if (FIELDS.has(name)) applyField(draft, name as FieldName, value);
  else if (name === "transpose") stateTranspose(draft, value);
  else if (name === "subtitle") readPitchHeader(draft, value);
  else if (name === "meta") {
    const inner = parseDirective(value);
    if (FIELDS.has(inner.name)) applyField(draft, inner.name as FieldName, inner.value);
  }
}
