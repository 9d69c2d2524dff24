import type { PlacedLine } from "../chords/placeChords";
import { isCount } from "../classify/sectionNames";
import { textOf, type ChartLine } from "../lines";
import type { ParsedSong, Section, SectionRole } from "../parsedSong";
import { joinStanzas, openingOf } from "./joinStanzas";
import { sectionId } from "./sectionIds";
import { isPlayed, isSung, splitStanzas, type Heading, type Stanza } from "./stanzas";

export type Outline = Pick<ParsedSong, "preamble" | "postscript" | "sections" | "order">;

/** The latest section with lines of its own, by its label's name and by its role. */
type Earlier = Map<string, Section>;

const MAX_TITLE_LINES = 2;

function linesOf(placed: PlacedLine[]): ChartLine[] {
  return placed.map(({ line }) => line);
}

function hasSymbols({ lines }: Stanza): boolean {
  return lines.some(({ line }) => line.segments.some(({ source }) => source));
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

function roleOf({ heading, sung }: Stanza, first: boolean): SectionRole {
  if (heading) return heading.role;
  if (sung) return "verse";
  return first ? "intro" : "instrumental";
}

/** "Chorus 1" is found by its name. "{chorus: Final}" and "Coro" mean the last chorus of any name. */
function findRepeated(heading: Heading, earlier: Earlier): Section | undefined {
  const { name, role, number, recalls } = heading;
  const anyOfRole =
    recalls ||
    (number === null && (role === "chorus" || role === "prechorus" || role === "bridge"));
  if (recalls && heading.label === "" && number === null) return earlier.get("role chorus");
  return earlier.get(name) ?? (anyOfRole ? earlier.get(`role ${role}`) : undefined);
}

/** A repeat is the same section again, unless it has its own count, remark or name. */
function saysNothingNew(
  { heading, lines }: Stanza,
  lead: PlacedLine[],
  repeated: Section,
): boolean {
  const { label, line, name } = heading as Heading;
  if (
    lines.length > 0 ||
    lead.some((each) => each.line.kind !== "gap" && each.line.kind !== "rule")
  )
    return false;
  if (label === "") return !line || !isCount(textOf(line.segments));
  const plain = label.toLowerCase();
  return (
    plain === repeated.label.toLowerCase() ||
    (plain.endsWith(name) && !name.includes(" ") && !heading?.recalls)
  );
}

function sectionOf(
  stanza: Stanza,
  lead: PlacedLine[],
  kind: SectionRole,
  repeats: Section | null,
): Section {
  const { heading, lines } = stanza;
  const playedIn = (lines.find(isPlayed) ?? heading ?? lines[0])?.region ?? 0;
  const offset = heading?.line ? 1 : 0;
  let region = playedIn;
  const keyChanges: Section["keyChanges"] = [];
  lines.forEach((each, index) => {
    if (each.region > region && isPlayed(each))
      keyChanges.push({ line: index + offset, region: (region = each.region) });
  });
  const own = linesOf(lines);
  if (heading?.line) own.unshift(heading.line);
  if (kind === "chorus") own.forEach((line) => (line.inChorus = true));
  return {
    id: "",
    kind,
    label: heading?.label ?? "",
    number: repeats ? repeats.number : (heading?.number ?? null),
    opening: repeats ? repeats.opening : openingOf(lines),
    lines: own,
    repeats,
    lead: linesOf(lead),
    playedIn,
    keyChanges,
  };
}

/** Verses with no number of their own are counted, if there are several. */
function numberVerses(sections: Section[]): void {
  const verses = sections.filter(({ kind, repeats }) => kind === "verse" && !repeats);
  let last = 0;
  for (const verse of verses.length > 1 ? verses : []) last = verse.number ??= last + 1;
}

function giveIds(sections: Section[]): void {
  const counts = new Map<string, number>();
  for (const section of sections) {
    const name = section.label || (section.kind === "verse" ? "" : section.kind);
    section.id = sectionId(name, section.opening, counts);
  }
}

/** Groups the lines into sections, and lists them as written, with each repeat as a reference. */
export function findSections(placed: PlacedLine[], hasFlow: boolean): Outline {
  const written = splitStanzas(placed);
  const notes = written.splice(0, countOpeningNotes(written));
  const sections: Section[] = [];
  const order: Section[] = [];
  const earlier: Earlier = new Map();
  let lead = notes.flatMap((stanza) => [...stanza.lead, ...stanza.lines]);
  let preamble: PlacedLine[] = [];
  let region = 0;

  for (const stanza of joinStanzas(written, hasFlow)) {
    const { heading, lines } = stanza;
    const empty = !stanza.played;
    stanza.lead.forEach((line) => lead.push(line));
    if (empty && !heading) {
      lines.forEach((line) => lead.push(line));
      continue;
    }
    if (order.length === 0) [preamble, lead] = [lead, []];
    const repeated = empty && heading ? findRepeated(heading, earlier) : undefined;
    const same = repeated && saysNothingNew(stanza, lead, repeated);
    if (same && heading?.region === region) order.push(repeated);
    else {
      const section = sectionOf(
        stanza,
        lead,
        roleOf(stanza, order.length === 0),
        repeated ? (repeated.repeats ?? repeated) : null,
      );
      // After a key change, later repeats refer to the one in the new key.
      if (heading && (!empty || same))
        earlier.set(heading.name, section).set(`role ${section.kind}`, section);
      region = section.keyChanges.at(-1)?.region ?? section.playedIn;
      sections.push(section);
      order.push(section);
    }
    lead = [];
  }
  numberVerses(sections);
  giveIds(sections);
  return {
    preamble: linesOf(preamble),
    postscript: linesOf(lead),
    sections,
    order: order.map(({ id }) => id),
  };
}
