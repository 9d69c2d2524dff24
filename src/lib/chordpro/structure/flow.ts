import type { Statement } from "../classify/classifiedLine";
import { isSectionName, meaningOf } from "../classify/sectionNames";
import { textSegment, type ChartLine } from "../lines";
import type { Section, SectionRole } from "../parsedSong";
import type { Outline } from "./findSections";

/** The sections by their labels, by the initials of those, and by their roles. */
type SectionIndex = Map<string, Section[]>[];

const SHORT_NAMES: Record<string, SectionRole> = {
  i: "intro",
  v: "verse",
  s: "verse",
  pc: "prechorus",
  p: "prechorus",
  pre: "prechorus",
  c: "chorus",
  ch: "chorus",
  r: "chorus",
  b: "bridge",
  br: "bridge",
  t: "tag",
  o: "outro",
  e: "outro",
};
const COUNT = /^\(?(?:[x×]([1-9])|([1-9])[x×])\)?$/i;
const MAX_NAME_WORDS = 6;
const MAX_FLOW_LENGTH = 2000;

function fold(text: string): string {
  return text.toLowerCase().replace(/[ .:-]/g, "");
}

/** "V1" for "Verse 1", "PC" for "Pre-Chorus". */
function initialsOf(label: string): string {
  return fold(label.replace(/([^ \d-])[^ \d-]*/g, "$1"));
}

/** Every name by which a flow may call each section. A label comes before initials, and those before a role. */
function indexSections(sections: Section[]): SectionIndex {
  const index = [0, 1, 2].map(() => new Map<string, Section[]>());
  const add = (rank: number, name: string, section: Section): void => {
    const named = index[rank]?.get(name) ?? [];
    index[rank]?.set(name, named);
    named.push(section);
  };
  const counts = new Map<SectionRole, number>();
  for (const section of sections) {
    const { label, kind, number } = section;
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
    if (label !== "") add(0, fold(label), section);
    if (label !== "") add(1, initialsOf(label), section);
    add(2, kind, section);
    add(2, `${kind}${number ?? counts.get(kind)}`, section);
  }
  return index;
}

function sectionsNamed(
  name: string,
  [labels, initials, roles]: SectionIndex,
): Section[] | undefined {
  const folded = fold(name);
  const [, letters = "", digits = ""] = /^([a-z]{0,3})(\d*)$/.exec(folded) ?? [];
  const { role, number } = meaningOf(name);
  const short = letters === "" && digits !== "" ? "verse" : SHORT_NAMES[letters];
  const byRole = short
    ? short + digits
    : role !== "other" && isSectionName(name)
      ? `${role}${number ?? ""}`
      : "";
  // "C" is the chorus, even beside a coda.
  const alike = initials?.get(folded);
  const ofRole = alike?.filter(({ kind }) => kind === short);
  return (
    labels?.get(folded) ?? (ofRole?.length ? ofRole : undefined) ?? roles?.get(byRole) ?? alike
  );
}

/** Splits a flow into names and counts. "Verse 1 Chorus x2" has two names, and "V C" is never one. */
function splitFlow(flow: string, index: SectionIndex): string[] {
  const isName = (words: string[]): boolean => {
    const name = words.join(" ");
    if (index[0]?.has(fold(name)) && !COUNT.test(words.at(-1) ?? "")) return true;
    return (
      !/^\w{1,2}\d? \D| [a-z]$|[x×]\d|\d[x×]/i.test(name) &&
      sectionsNamed(name, index) !== undefined
    );
  };
  return flow.split(/[,;|→>、]| [-–/] /).flatMap((phrase) => {
    const words = phrase
      .replace(/([^ (])(\(?[x×]\d\)?)(?= |$)/g, "$1 $2")
      .split(" ")
      .filter(Boolean);
    const names: string[] = [];
    while (words.length > 0) {
      let length = Math.min(words.length, MAX_NAME_WORDS);
      while (length > 1 && !isName(words.slice(0, length))) length--;
      names.push(words.splice(0, length).join(" "));
    }
    return names;
  });
}

/** The sections that a flow names, or null if a name matches none. "V" means the next verse each time. */
function followFlow(flow: string, sections: Section[]): Section[] | null {
  const index = indexSections(sections);
  const turns = new Map<Section | undefined, number>();
  const order: Section[] = [];
  for (const name of splitFlow(flow, index)) {
    const count = COUNT.exec(name);
    const last = order.at(-1);
    if (count && last) {
      order.push(...Array<Section>(Number(count[1] ?? count[2]) - 1).fill(last));
      continue;
    }
    const named = sectionsNamed(name, index);
    if (!named) return null;
    const turn = turns.get(named[0]) ?? 0;
    if (named.length > 1) turns.set(named[0], turn + 1);
    order.push(named[Math.min(turn, named.length - 1)] as Section);
  }
  return order.length > 0 ? order : null;
}

/** The ids in the order of a `Flow:` line, such as "V1 C V2 C x2" or "Verse 1, Chorus". Null if it does not fit. */
function readFlow(flow: string, sections: Section[]): string[] | null {
  const written = sections.filter(({ repeats }) => !repeats);
  const order = flow.length > MAX_FLOW_LENGTH ? null : followFlow(flow, written);
  if (!order) return null;
  // A flow cannot name chords that have no label, so those stay where they are written.
  const ids: string[] = [];
  const unnamed = new Set(
    written.filter(
      (section) => section.label === "" && section.opening === "" && !order.includes(section),
    ),
  );
  const addUnnamedFrom = (start: number): void => {
    for (let at = start; unnamed.delete(written[at] as Section); at++)
      ids.push((written[at] as Section).id);
  };
  addUnnamedFrom(0);
  for (const section of order) {
    ids.push(section.id);
    addUnnamedFrom(written.indexOf(section) + 1);
  }
  return ids;
}

/** A flow that cannot be followed is shown above the song, for the player to follow. */
export function applyFlow(outline: Outline, flow: Statement | null): Outline {
  if (!flow) return outline;
  const order = readFlow(flow.value, outline.sections);
  if (order) return { ...outline, order };
  const segments = [textSegment(`${flow.label}: ${flow.value}`)];
  const comment: ChartLine = {
    kind: "comment",
    segments,
    inChorus: false,
    section: null,
    sourceLine: 0,
  };
  return { ...outline, preamble: [comment, ...outline.preamble] };
}
