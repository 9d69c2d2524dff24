import type { Statement } from "../classify/classifiedLine";
import { isSectionName, meaningOf } from "../classify/sectionNames";
import { textSegment, type ChartLine } from "../lines";
import type { Section, SectionRole } from "../parsedSong";
import type { Outline } from "./findSections";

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
const COUNT = /^\(?(?:[x×](\d)|(\d)[x×])\)?$/;
const MAX_NAME_WORDS = 3;
const MAX_FLOW_LENGTH = 2000;

function fold(text: string): string {
  return text.toLowerCase().replace(/[ .:-]/g, "");
}

/** "V1" for "Verse 1", "PC" for "Pre-Chorus". */
function initialsOf(label: string): string {
  return fold(label.replace(/([^ \d-])[^ \d-]*/g, "$1"));
}

/** Every name by which a flow may call each section. A label comes before initials, and those before a role. */
function indexSections(sections: Section[]): Map<string, Section[]>[] {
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
  [labels, initials, roles]: Map<string, Section[]>[],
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

/** The sections that a flow names, or null if a name matches none. "V" means the next verse each time. */
function followFlow(flow: string, sections: Section[]): Section[] | null {
  const index = indexSections(sections);
  const turns = new Map<Section | undefined, number>();
  const order: Section[] = [];
  for (const phrase of flow.split(/[,;|→>、]| [-–/] /)) {
    const words = phrase
      .replace(/(\S)(\(?[x×]\d\)?)(?= |$)/g, "$1 $2")
      .split(" ")
      .filter(Boolean);
    for (let at = 0; at < words.length;) {
      const count = COUNT.exec(words[at]?.toLowerCase() ?? "");
      const last = order.at(-1);
      if (count && last) {
        order.push(...Array<Section>(Math.max(0, Number(count[1] ?? count[2]) - 1)).fill(last));
        at++;
        continue;
      }
      const lengths = [words.length - at, MAX_NAME_WORDS, 2, 1].filter(
        (length) => at + length <= words.length,
      );
      const nameOf = (length: number): string => words.slice(at, at + length).join(" ");
      const length = lengths.find(
        (each) =>
          !COUNT.test(words[at + each - 1] ?? "") &&
          (each === 1 || !/ [A-Za-z]$/.test(nameOf(each)) || index[0]?.has(fold(nameOf(each)))) &&
          (each === 1 || !/^\w{1,2}\d? \D/.test(nameOf(each))) &&
          sectionsNamed(nameOf(each), index),
      );
      const named = length ? sectionsNamed(nameOf(length), index) : undefined;
      if (!length || !named) return null;
      const turn = turns.get(named[0]) ?? 0;
      if (named.length > 1) turns.set(named[0], turn + 1);
      order.push(named[Math.min(turn, named.length - 1)] as Section);
      at += length;
    }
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
