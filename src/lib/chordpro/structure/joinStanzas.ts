import { truncate } from "@/lib/music/characters";
import type { PlacedLine } from "../chords/placeChords";
import { textOf } from "../lines";
import type { SectionRole } from "../parsedSong";
import { startAlike } from "./sectionIds";
import { stanzaOf, isPlayed, isSung, type Heading, type Stanza } from "./stanzas";

/** How one chart marks its sections. */
interface Labelling {
  /** How many of its verses have a label in the text. Where most do, a blank line ends no section. */
  labelledVerses: number;
  /** Nearly every line has a blank line after it. */
  doubleSpaced: boolean;
  hasFlow: boolean;
  /** The first words under each chorus's label so far. */
  openings: Map<string, string>;
}

const WITHOUT_WORDS = new Set<SectionRole | undefined>(["intro", "instrumental", "solo"]);
const MAX_OPENING_LENGTH = 60;

export function openingOf(lines: PlacedLine[]): string {
  const first = lines.find(isSung);
  return first
    ? truncate(textOf(first.line.segments).replace(/ {2,}/g, " ").trim(), MAX_OPENING_LENGTH)
    : "";
}

function findLabelling(stanzas: Stanza[], hasFlow: boolean): Labelling {
  const sungLines = stanzas.filter(({ sung }) => sung).map(({ lines }) => lines.length);
  const single = sungLines.filter((count) => count === 1).length;
  return {
    labelledVerses: stanzas.filter(
      ({ heading }) => heading?.role === "verse" && !heading.byDirective,
    ).length,
    doubleSpaced: single >= 6 && single > 0.8 * sungLines.length,
    hasFlow,
    openings: new Map(),
  };
}

/** "Intro: G C" with the first verse straight after it is two sections, where verses have no labels. */
function splitOffVerse(stanza: Stanza): Stanza[] {
  const first =
    stanza.closed || !WITHOUT_WORDS.has(stanza.heading?.role) ? -1 : stanza.lines.findIndex(isSung);
  if (first < 1 || stanza.lines.length - first < 2 || !stanza.lines.slice(0, first).some(isPlayed))
    return [stanza];
  return [
    stanzaOf(stanza.heading, stanza.lines.slice(0, first), stanza.lead),
    stanzaOf(null, stanza.lines.slice(first), []),
  ];
}

/** Whether a stanza with no label goes on with the section before it. */
function continues(
  section: Stanza,
  stanza: Stanza,
  { labelledVerses, doubleSpaced, hasFlow }: Labelling,
): boolean {
  const { heading } = section;
  const { sung } = stanza;
  if (WITHOUT_WORDS.has(heading?.role) && !section.sung) return !sung;
  if (doubleSpaced && stanza.lead.length === 1) return sung === section.sung || heading !== null;
  if (!heading || (heading.byDirective && heading.role === "chorus")) return false;
  return labelledVerses > 1 || (labelledVerses === 1 && !hasFlow && heading.role !== "chorus");
}

/**
 * Whether a label only calls for an earlier chorus, although words follow it. Where verses have no
 * labels, "(Chorus)" is followed by the next verse, whose words are not the chorus's.
 */
function isCue(heading: Heading, lines: PlacedLine[], labelling: Labelling): boolean {
  const earlier = labelling.openings.get(heading.name);
  if (!earlier || labelling.labelledVerses > 0 || heading.role !== "chorus" || heading.byDirective)
    return false;
  return lines.some(isSung) && !startAlike(earlier, openingOf(lines));
}

/** Whether a stanza is the first of a label that has only a blank line or a comment under it. */
function belongsToLabel(heading: Heading, lines: PlacedLine[], labelling: Labelling): boolean {
  const verseAfterIntro =
    WITHOUT_WORDS.has(heading.role) && labelling.labelledVerses === 0 && lines.some(isSung);
  return !verseAfterIntro && !isCue(heading, lines, labelling);
}

function joins(section: Stanza, stanza: Stanza, labelling: Labelling): boolean {
  if (stanza.heading || section.closed || section.heading?.recalls) return false;
  return section.heading && !section.played
    ? belongsToLabel(section.heading, stanza.lines, labelling)
    : continues(section, stanza, labelling);
}

/** Joins the stanzas that make one section. A label with nothing under it is left as an empty stanza. */
export function joinStanzas(written: Stanza[], hasFlow: boolean): Stanza[] {
  const labelling = findLabelling(written, hasFlow);
  const { openings } = labelling;
  const sections: Stanza[] = [];
  for (const stanza of labelling.labelledVerses > 0 ? written : written.flatMap(splitOffVerse)) {
    const last = sections.at(-1);
    const { heading, lines, lead } = stanza;
    const closesVerse = lead.length === 0 && last?.heading === null;
    if (last && joins(last, stanza, labelling)) {
      for (const line of last.lines.length > 0 ? [...lead, ...lines] : lines) last.lines.push(line);
      last.played ||= stanza.played;
      last.sung ||= stanza.sung;
    } else if (heading && closesVerse && isCue(heading, lines, labelling)) {
      sections.push(stanzaOf(heading, [], lead), stanzaOf(null, lines, []));
    } else sections.push(stanza);
    const current = sections.at(-1)?.heading;
    if (current?.role === "chorus" && !openings.get(current.name))
      openings.set(current.name, openingOf(lines));
  }
  return sections;
}
