import type { PlacedLine } from "../chords/placeChords";
import { isCount } from "../classify/sectionNames";
import { textOf } from "../lines";
import type { ParsedSong, Section } from "../parsedSong";
import { joinStanzas } from "./joinStanzas";
import { sectionId, wordsOf } from "./sectionIds";
import {
  isPlayed,
  isSung,
  openingOf,
  splitStanzas,
  type SectionHeading,
  type Stanza,
} from "./stanzas";

export type Outline = Pick<
  ParsedSong,
  "preamble" | "postscript" | "sections" | "order" | "detachedIds"
>;

/** The latest section with lines of its own, by "name …" and by "role …". */
type Earlier = Map<string, Section>;

const MAX_TITLE_LINES = 2;

function hasSymbols({ lines }: Stanza): boolean {
  return lines.some((line) => line.segments.some(({ source }) => source) && isPlayed(line));
}

/** A title, a credit or a tab above the song is no verse: "Slow Tram by The Rails". */
function countOpeningNotes(stanzas: Stanza[]): number {
  const song = stanzas.findIndex((stanza) => stanza.heading !== null || hasSymbols(stanza));
  if (song <= 0) return 0;
  const labelled = stanzas.some(({ heading }) => heading?.role === "verse");
  const verse = stanzas.findIndex(
    ({ lines }) => !labelled && lines.filter(isSung).length > MAX_TITLE_LINES,
  );
  return verse >= 0 && verse < song ? verse : song;
}

/** "Chorus 1" is found by its name. "{chorus: Final}" and "Coro" mean the last chorus of any name. */
function findRepeated(heading: SectionHeading, earlier: Earlier): Section | undefined {
  const { name, role, number, recalls } = heading;
  const recurs = role === "chorus" || role === "prechorus" || role === "bridge";
  if (recalls && heading.label === "" && number === null) return earlier.get("role chorus");
  const ofRole =
    (recalls && role === "chorus") || (number === null && recurs)
      ? earlier.get(`role ${role}`)
      : undefined;
  return earlier.get(`name ${name}`) ?? ofRole;
}

/** A repeat is the same section again, unless it has its own count, remark or name. */
function saysNothingNew({ heading, lines, lead }: Stanza, repeated: Section): boolean {
  const { label, line, name } = heading as SectionHeading;
  if (lines.length > 0 || lead.some(({ kind }) => kind !== "gap" && kind !== "rule")) return false;
  if (label === "") return !line || !isCount(textOf(line.segments));
  const plain = (heading?.typed.source.text || label).toLowerCase();
  return (
    plain === repeated.label.toLowerCase() ||
    (plain.endsWith(name) && !name.includes(" ") && !heading?.recalls)
  );
}

function sectionOf(stanza: Stanza, first: boolean, repeats: Section | null): Section {
  const { heading, lines, lead, firstSung } = stanza;
  const kind = heading?.role ?? (firstSung ? "verse" : first ? "intro" : "instrumental");
  const own = heading?.line ? [heading.line].concat(lines) : lines;
  const later = lines
    .filter((line) => line.region && isPlayed(line))
    .map(({ region = 0 }) => region);
  const opening = (lines.find(isPlayed) ?? heading)?.region ?? 0;
  if (kind === "chorus") own.forEach((line) => (line.inChorus = true));
  return {
    id: "",
    kind,
    label: heading?.label ?? "",
    number: repeats ? repeats.number : (heading?.number ?? null),
    opening: repeats ? repeats.opening : openingOf(firstSung),
    lines: own,
    repeats,
    lead,
    regions: [opening, ...later.filter((region, at) => region > (later[at - 1] ?? opening))],
  };
}

/** Verses with no number of their own are counted, if there are several and no label has that number. */
function numberVerses(sections: Section[]): void {
  const verses = sections.filter(({ kind, repeats }) => kind === "verse" && !repeats);
  const taken = new Set(verses.map(({ number }) => number));
  let last = 0;
  for (const verse of verses.length > 1 ? verses : []) {
    if (!taken.has(last + 1)) verse.number ??= last + 1;
    last = verse.number ?? last;
  }
}

/** Groups the lines into sections, and lists them as written, with each repeat as a reference. */
export function findSections(placed: PlacedLine[], hasFlow: boolean): Outline {
  const written = splitStanzas(placed);
  const notes = written.splice(0, countOpeningNotes(written));
  const outline: Outline = {
    preamble: [],
    postscript: [],
    sections: [],
    order: [],
    detachedIds: [],
  };
  // Lines that belong to no section wait in the postscript, until a section follows them.
  const { postscript: between, sections, order, detachedIds } = outline;
  const earlier: Earlier = new Map();
  const counts = new Map<string, number>();
  let region = 0;
  function setAside(stanza: Stanza): void {
    stanza.lead.concat(stanza.lines).forEach((line) => between.push(line));
  }

  notes.forEach(setAside);
  joinStanzas(written, hasFlow).forEach((stanza) => {
    const { heading, played } = stanza;
    if (!played && !heading) return setAside(stanza);
    const first = order.length === 0;
    const lead = between.splice(0).concat(stanza.lead);
    if (first) outline.preamble = lead;
    stanza.lead = first ? [] : lead;
    const repeated = !played && heading ? findRepeated(heading, earlier) : undefined;
    const same = repeated && saysNothingNew(stanza, repeated);
    if (same && heading?.region === region) return void order.push(repeated.id);
    const section = sectionOf(stanza, first, repeated ? (repeated.repeats ?? repeated) : null);
    const { label, kind, opening, regions } = section;
    region = regions.at(-1) as number;
    // After a key change, later repeats refer to the one in the new key.
    if (heading && (played || same))
      earlier.set(`name ${heading.name}`, section).set(`role ${kind}`, section);
    if (heading?.typed.underRow && (first || lead.length > 0))
      detachedIds.push(sectionId(first ? "intro" : "instrumental", "", counts));
    if (heading?.detached && !counts.has(wordsOf(label)))
      detachedIds.push(sectionId(label, "", counts));
    section.id = sectionId(
      (label && openingOf(section.lines[0])) || (kind === "verse" ? "" : kind),
      opening,
      counts,
    );
    sections.push(section);
    order.push(section.id);
  });
  numberVerses(sections);
  return outline;
}
