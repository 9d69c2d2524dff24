import type { PlacedText } from "../chords/placeChords";
import { isCount } from "../classify/sectionNames";
import { textOf, type ChartLine } from "../lines";
import type { ParsedSong, Section, SectionRole } from "../parsedSong";
import { joinStanzas, openingOf } from "./joinStanzas";
import { sectionId, wordsOf } from "./sectionIds";
import { isPlayed, isSung, splitStanzas, type Heading, type Stanza } from "./stanzas";

export type Outline = Pick<ParsedSong, "preamble" | "postscript" | "sections" | "order">;

/** The latest section with lines of its own, by its label's name and by its role. */
interface Earlier {
  byName: Map<string, Section>;
  byRole: Map<SectionRole, Section>;
}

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

function roleOf({ heading, firstSung }: Stanza, first: boolean): SectionRole {
  if (heading) return heading.role;
  if (firstSung) return "verse";
  return first ? "intro" : "instrumental";
}

/** "Chorus 1" is found by its name. "{chorus: Final}" and "Coro" mean the last chorus of any name. */
function findRepeated(heading: Heading, { byName, byRole }: Earlier): Section | undefined {
  const { name, role, number, recalls } = heading;
  const anyOfRole =
    recalls ||
    (number === null && (role === "chorus" || role === "prechorus" || role === "bridge"));
  if (recalls && heading.label === "" && number === null) return byRole.get("chorus");
  return byName.get(name) ?? (anyOfRole ? byRole.get(role) : undefined);
}

/** A repeat is the same section again, unless it has its own count, remark or name. */
function saysNothingNew({ heading, lines }: Stanza, lead: ChartLine[], repeated: Section): boolean {
  const { label, line, name } = heading as Heading;
  if (lines.length > 0 || lead.some(({ kind }) => kind !== "gap" && kind !== "rule")) return false;
  if (label === "") return !line || !isCount(textOf(line.segments));
  const plain = label.toLowerCase();
  return (
    plain === repeated.label.toLowerCase() ||
    (plain.endsWith(name) && !name.includes(" ") && !heading?.recalls)
  );
}

/** Notes the key region that a section starts in, and each of its lines that starts a later one. */
function addKeyRegions(
  section: Section,
  { heading, lines }: Stanza,
  { regions }: PlacedText,
): void {
  const regionOf = (line: ChartLine): number => regions.get(line) ?? 0;
  const first = lines.find(isPlayed);
  let region = first ? regionOf(first) : (heading?.region ?? 0);
  section.playedIn = region;
  section.lines.forEach((line, index) => {
    if (regionOf(line) > region && isPlayed(line))
      section.keyChanges.push({ line: index, region: (region = regionOf(line)) });
  });
}

function sectionOf(
  { heading, lines, firstSung }: Stanza,
  lead: ChartLine[],
  kind: SectionRole,
  repeats: Section | null,
): Section {
  const own = heading?.line ? [heading.line].concat(lines) : lines;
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
    playedIn: 0,
    keyChanges: [],
  };
}

/** Verses with no number of their own are counted, if there are several. */
function numberVerses(sections: Section[]): void {
  const verses = sections.filter(({ kind, repeats }) => kind === "verse" && !repeats);
  let last = 0;
  if (verses.length > 1) verses.forEach((verse) => (last = verse.number ??= last + 1));
}

function giveIds(section: Section, { heading, lead }: Stanza, counts: Map<string, number>): void {
  const { label, kind, opening } = section;
  if (heading?.detached === "row" && (lead.length > 0 || counts.size === 0))
    section.formerId = sectionId(counts.size === 0 ? "intro" : "instrumental", "", counts);
  if (heading?.detached === "label" && !counts.has(wordsOf(label)))
    section.formerId = sectionId(label, "", counts);
  section.id = sectionId(label || (kind === "verse" ? "" : kind), opening, counts);
}

/** Groups the lines into sections, and lists them as written, with each repeat as a reference. */
export function findSections(placed: PlacedText, hasFlow: boolean): Outline {
  const written = splitStanzas(placed.lines);
  const notes = written.splice(0, countOpeningNotes(written));
  const sections: Section[] = [];
  const order: Section[] = [];
  const earlier: Earlier = { byName: new Map(), byRole: new Map() };
  const counts = new Map<string, number>();
  let preamble: ChartLine[] = [];
  /** The lines since the last section that belong to none. */
  const between: ChartLine[] = [];
  let region = 0;
  function setAside(stanza: Stanza): void {
    stanza.lead.concat(stanza.lines).forEach((line) => between.push(line));
  }

  notes.forEach(setAside);
  joinStanzas(written, hasFlow).forEach((stanza) => {
    const { heading, played } = stanza;
    if (!played && !heading) return setAside(stanza);
    let { lead } = stanza;
    if (between.length > 0) lead = between.splice(0).concat(lead);
    const first = order.length === 0;
    if (first) {
      preamble = lead;
      lead = [];
    }
    const repeated = !played && heading ? findRepeated(heading, earlier) : undefined;
    const same = repeated && saysNothingNew(stanza, lead, repeated);
    if (same && heading?.region === region) return void order.push(repeated);
    const repeats = repeated ? (repeated.repeats ?? repeated) : null;
    const section = sectionOf(stanza, lead, roleOf(stanza, first), repeats);
    // A song in one key has every section in its first region.
    if (placed.regions.size > 0) {
      addKeyRegions(section, stanza, placed);
      region = section.keyChanges.at(-1)?.region ?? section.playedIn;
    }
    // After a key change, later repeats refer to the one in the new key.
    if (heading && (played || same)) {
      earlier.byName.set(heading.name, section);
      earlier.byRole.set(section.kind, section);
    }
    giveIds(section, stanza, counts);
    sections.push(section);
    order.push(section);
  });
  numberVerses(sections);
  return { preamble, postscript: between, sections, order: order.map(({ id }) => id) };
}
