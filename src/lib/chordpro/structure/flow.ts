import { isSectionName, meaningOf } from "../classify/sectionNames";
import type { Statement } from "../classify/statement";
import { chartLine, textSegment } from "../lines";
import type { Section, SectionRole } from "../parsedSong";
import type { Outline } from "./findSections";

/** The sections by "label verse1", "initials v1" and "role verse1". */
type SectionIndex = Map<string, Section[]>;

const SHORT_NAMES: [RegExp, SectionRole][] = [
  [/^i$/, "intro"],
  [/^[vs]?$/, "verse"],
  [/^p(?:c|re)?$/, "prechorus"],
  [/^(?:ch?|r)$/, "chorus"],
  [/^br?$/, "bridge"],
  [/^t$/, "tag"],
  [/^[oe]$/, "outro"],
];
const COUNT = /^\(?(?:[x×]([1-9])|([1-9])[x×])\)?$/i;
/** The count of "Cx2" touches its name. */
const BEFORE_COUNT = /(?<=[^ (])(?=\(?[x×]\d\)?(?: |$))/g;
/** "V1 C", "Verse C" and "Chorus x2" are two items each. */
const SEVERAL_ITEMS = /^\w{1,2}\d? \D| [a-z]$|[x×]\d|\d[x×]/i;
const MAX_NAME_WORDS = 6;
const MAX_FLOW_LENGTH = 2000;

function fold(text: string): string {
  return text.toLowerCase().replace(/[ .:-]/g, "");
}

/** Every name by which a flow may call each section. The initials of "Pre-Chorus 2" are "pc2". */
function indexSections(sections: Section[]): SectionIndex {
  const index: SectionIndex = new Map();
  for (const section of sections) {
    const { label, kind, number } = section;
    const names = [
      `role ${kind}`,
      `role ${kind}${number ?? (index.get(`role ${kind}`)?.length ?? 0) + 1}`,
    ];
    const initials = label.replace(/([^ \d-])[^ \d-]*/g, "$1");
    if (label !== "") names.push(`label ${fold(label)}`, `initials ${fold(initials)}`);
    for (const name of names) if (!index.get(name)?.push(section)) index.set(name, [section]);
  }
  return index;
}

/** A label comes before initials, and those before a role. But "C" is the chorus, even beside a coda. */
function sectionsNamed(name: string, index: SectionIndex): Section[] | undefined {
  const [folded = fold(name), letters = "?", digits = ""] =
    /^(?=.)([a-z]{0,3})(\d*)$/.exec(fold(name)) ?? [];
  const short = SHORT_NAMES.find(([form]) => form.test(letters))?.[1];
  const { role, number } = meaningOf(name);
  const long = role !== "other" && isSectionName(name) ? role + (number ?? "") : "";
  const alike = index.get(`initials ${folded}`);
  const ofRole = alike?.filter(({ kind }) => kind === short);
  const byRole = index.get(`role ${short ? short + digits : long}`);
  return [index.get(`label ${folded}`), ofRole, byRole, alike].find((named) => named?.length);
}

/** Splits a flow into names and counts, taking the longest name that fits each time. */
function splitFlow(flow: string, index: SectionIndex): string[] {
  function isName(words: string[]): boolean {
    const name = words.join(" ");
    if (index.has(`label ${fold(name)}`) && !COUNT.test(words.at(-1) ?? "")) return true;
    return !SEVERAL_ITEMS.test(name) && sectionsNamed(name, index) !== undefined;
  }
  return flow.split(/[,;|→>、]| [-–/] /).flatMap((phrase) => {
    const words = phrase.replace(BEFORE_COUNT, " ").split(" ").filter(Boolean);
    const names: string[] = [];
    while (words.length > 0) {
      let length = Math.min(words.length, MAX_NAME_WORDS);
      while (length > 1 && !isName(words.slice(0, length))) length--;
      names.push(words.splice(0, length).join(" "));
    }
    return names;
  });
}

/** The sections that a flow names, or none if a name matches none. "V" means the next verse each time. */
function followFlow(flow: string, sections: Section[]): Section[] {
  const index = indexSections(sections);
  const turns = new Map<Section | undefined, number>();
  const order: Section[] = [];
  for (const name of splitFlow(flow, index)) {
    const [count, last] = [COUNT.exec(name), order.at(-1)];
    const named = sectionsNamed(name, index);
    if (count && last) order.push(...Array<Section>(Number(count[1] ?? count[2]) - 1).fill(last));
    else if (!named) return [];
    else {
      const turn = turns.get(named[0]) ?? 0;
      if (named.length > 1) turns.set(named[0], turn + 1);
      order.push(named[Math.min(turn, named.length - 1)] as Section);
    }
  }
  return order;
}

/** Follows a flow such as "V1 C V2 C x2". One that cannot be followed is shown above the song instead. */
export function applyFlow(outline: Outline, { label, value }: Statement): Outline {
  const written = outline.sections.filter(({ repeats }) => !repeats);
  const named = value.length > MAX_FLOW_LENGTH ? [] : followFlow(value, written);
  const comment = chartLine("comment", [textSegment(`${label}: ${value}`)]);
  if (named.length === 0) return { ...outline, preamble: [comment, ...outline.preamble] };
  // A flow cannot name chords that have no label, so those stay where they are written.
  const unnamed = new Set(
    written.filter((each) => !each.label && !each.opening && !named.includes(each)),
  );
  function unnamedFrom(start: number): Section[] {
    let end = start;
    while (unnamed.delete(written[end] as Section)) end++;
    return written.slice(start, end);
  }
  const order = unnamedFrom(0).concat(
    named.flatMap((each) => [each, ...unnamedFrom(written.indexOf(each) + 1)]),
  );
  return { ...outline, order: order.map(({ id }) => id) };
}
