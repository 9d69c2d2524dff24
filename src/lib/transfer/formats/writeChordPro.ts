import { readBracket } from "@/lib/chordpro/classify/brackets";
import { MAX_BODY_BYTES } from "@/lib/model/song";
import { groupBy } from "../groupBy";

/** A section of a song in another app's file. */
export interface CodedSection {
  /** The file's name for it, such as "V1" or "Interlude". Empty for lines before the first name. */
  code: string;
  /** In ChordPro. */
  lines: string[];
}

/** What each letter of a code stands for, as in { v: "Verse" }. */
export type SectionNames = Record<string, string | undefined>;

const SECTION_DIRECTIVES = ["verse", "chorus", "bridge"];

/**
 * Words that ChordPro cannot take for a chord, a directive or a hidden line, in as many columns.
 * "[: again :] [loud]" gives "|: again :| (loud)". Chords that were typed in brackets stay chords.
 */
export function plainWords(text: string): string {
  return text
    .replace(/\[:|:\]/g, (repeat) => (repeat === "[:" ? "|:" : ":|"))
    .replace(/\[([^[\]{}]*)\]|[[\]{}]/g, (brackets, name?: string) => {
      if (name !== undefined) return readBracket(brackets).chord ? brackets : `(${name})`;
      return "[{".includes(brackets) ? "(" : ")";
    })
    .replace(/^( *)#/, "$1＃");
}

/** One line for each value that is not empty. */
export function writeDirectives(values: Record<string, string | number>): string[] {
  return Object.entries(values).flatMap(([name, value]) => {
    const line = String(value || "")
      .replace(/\s+/g, " ")
      .replace(/[{}\\]/g, "\\$&")
      .trim();
    return line ? [`{${name}: ${line}}`] : [];
  });
}

/** "v2" gives "Verse 2", "3" gives "Verse 3", and "Interlude" stays. A comma would split it in a flow. */
function labelOf(code: string, names: SectionNames): string {
  const [isShort, letter, rest] = /^([a-z]?) ?(\d+[a-z]?|[a-d]?)$/i.exec(code) ?? [];
  const name = isShort && names[letter?.toLowerCase() || "v"];
  return name ? `${name} ${rest?.toLowerCase()}`.trim() : code.replaceAll(",", " ");
}

function writeSection({ code, lines }: CodedSection, names: SectionNames): string {
  const text = lines
    .join("\n")
    .replace(/^\s*\n/, "")
    .trimEnd();
  if (code === "") return text;
  const label = labelOf(code, names);
  const kind = SECTION_DIRECTIVES.find((name) => label.toLowerCase().startsWith(name)) ?? "part";
  const start = writeDirectives({ [`start_of_${kind}`]: label });
  return [...start, text, `{end_of_${kind}}`].filter(Boolean).join("\n");
}

/** An order names a section once for all its pieces, such as its translations. */
function joinNamesakes(sections: CodedSection[]): CodedSection[] {
  const byCode = new Map<string, CodedSection>();
  for (const { code, lines } of sections) {
    const earlier = byCode.get(code.toLowerCase());
    if (earlier) earlier.lines.push("", lines.join("\n"));
    else byCode.set(code.toLowerCase(), { code, lines: [...lines] });
  }
  return [...byCode.values()];
}

/** The codes that each step of an order plays: "v1" is "V1", or else both "v1a" and "v1b". */
function codesByStep(sections: CodedSection[]): Map<string, string[]> {
  const codes = sections.map(({ code }) => code);
  const steps = groupBy(codes, (code) => [code.toLowerCase().slice(0, -1)]);
  for (const code of codes) steps.set(code.toLowerCase(), [code]);
  return steps;
}

/** It stops once the song is too large anyway, since each step may stand for thousands of sections. */
function writeFlow(steps: string[], sections: CodedSection[], names: SectionNames): string {
  const codes = codesByStep(sections);
  let flow = "";
  for (const step of steps) {
    if (flow.length > MAX_BODY_BYTES) break;
    for (const code of codes.get(step.toLowerCase()) ?? [step]) flow += `, ${labelOf(code, names)}`;
  }
  return flow.slice(2);
}

/** `order` is the file's own, such as "V1 C V2 C", or empty. */
export function writeChordPro(
  fields: Record<string, string>,
  written: CodedSection[],
  order: string,
  names: SectionNames,
): string {
  const steps = order.split(/[\s,]+/).filter(Boolean);
  const sections = steps.length > 0 ? joinNamesakes(written) : written;
  const flow = writeFlow(steps, sections, names);
  const header = writeDirectives({ ...fields, flow }).join("\n");
  const blocks = [header, ...sections.map((section) => writeSection(section, names))];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}
