import type { PlacedLine } from "../chords/placeChords";
import type { SectionRole } from "../parsedSong";
import { startAlike } from "./sectionIds";
import { isPlayed, isSung, textOf, type Heading, type Stanza } from "./stanzas";

/** How one chart marks its sections. */
interface Labelling {
  /** How many of its verses have a label in the text. Where most do, a blank line ends no section. */
  labelledVerses: number;
  /** Nearly every line has a blank line after it. */
  doubleSpaced: boolean;
  hasFlow: boolean;
}

const WITHOUT_WORDS = new Set<SectionRole | undefined>(["intro", "instrumental", "solo"]);
const MAX_OPENING_LENGTH = 60;

export function openingOf(lines: PlacedLine[]): string {
  const first = lines.find(isSung);
  const words = first
    ? textOf(first.line)
        .slice(0, 2 * MAX_OPENING_LENGTH)
        .replace(/ +/g, " ")
        .trim()
    : "";
  return words.slice(0, MAX_OPENING_LENGTH).replace(/[\ud800-\udbff]$/, "");
}

function findLabelling(stanzas: Stanza[], hasFlow: boolean): Labelling {
  const sungLines = stanzas.map(({ lines }) => lines.filter(isSung).length).filter(Boolean);
  const single = sungLines.filter((count) => count === 1).length;
  return {
    labelledVerses: stanzas.filter(
      ({ heading }) => heading?.role === "verse" && !heading.byDirective,
    ).length,
    doubleSpaced: single >= 6 && single > 0.8 * sungLines.length,
    hasFlow,
  };
}

/** "Intro: G C" with the first verse straight after it is two sections, where verses have no labels. */
function splitOffVerse(stanza: Stanza): Stanza[] {
  const first =
    stanza.closed || !WITHOUT_WORDS.has(stanza.heading?.role) ? -1 : stanza.lines.findIndex(isSung);
  if (first < 1 || stanza.lines.length - first < 2 || !stanza.lines.slice(0, first).some(isPlayed))
    return [stanza];
  return [
    { ...stanza, lines: stanza.lines.slice(0, first) },
    { heading: null, lines: stanza.lines.slice(first), lead: [], closed: false },
  ];
}

/** Whether a stanza with no label goes on with the section before it. */
function continues(
  section: Stanza,
  stanza: Stanza,
  { labelledVerses, doubleSpaced, hasFlow }: Labelling,
): boolean {
  const { heading } = section;
  if (section.closed || heading?.recalls) return false;
  const sung = stanza.lines.some(isSung);
  if (WITHOUT_WORDS.has(heading?.role) && !section.lines.some(isSung)) return !sung;
  if (doubleSpaced && stanza.lead.length === 1)
    return sung === section.lines.some(isSung) || heading !== null;
  if (!heading || (heading.byDirective && heading.role === "chorus")) return false;
  return labelledVerses > 1 || (labelledVerses === 1 && !hasFlow && heading.role !== "chorus");
}

/**
 * Whether a label only calls for an earlier section, although words follow it. Where verses have no
 * labels, "(Chorus)" is followed by the next verse, whose words are not the chorus's.
 */
function isCue(
  heading: Heading,
  lines: PlacedLine[],
  openings: Map<string, string>,
  labelling: Labelling,
): boolean {
  const earlier = openings.get(heading.name);
  if (!earlier || labelling.labelledVerses > 0 || heading.role !== "chorus" || heading.byDirective)
    return false;
  return lines.some(isSung) && !startAlike(earlier, openingOf(lines));
}

/** Joins the stanzas that make one section. A label with nothing under it is left as an empty stanza. */
export function joinStanzas(written: Stanza[], hasFlow: boolean): Stanza[] {
  const labelling = findLabelling(written, hasFlow);
  const openings = new Map<string, string>();
  const sections: Stanza[] = [];
  for (const stanza of labelling.labelledVerses > 0 ? written : written.flatMap(splitOffVerse)) {
    const last = sections.at(-1);
    const { heading, lines, lead } = stanza;
    const awaitsLines =
      last?.heading && !last.closed && !last.heading.recalls && !last.lines.some(isPlayed);
    if (
      heading &&
      lead.length === 0 &&
      last &&
      isCue(heading, lines, openings, labelling) &&
      last.heading?.role !== "prechorus" &&
      !last.heading
    ) {
      sections.push({ ...stanza, lines: [] }, { heading: null, lines, lead: [], closed: false });
    } else if (heading || !last) sections.push({ ...stanza, lines: [...lines] });
    else if (
      awaitsLines
        ? !isCue(last.heading as Heading, lines, openings, labelling) &&
          !(
            WITHOUT_WORDS.has(last.heading?.role) &&
            labelling.labelledVerses === 0 &&
            lines.some(isSung)
          )
        : continues(last, stanza, labelling)
    ) {
      for (const line of last.lines.length > 0 ? [...lead, ...lines] : lines) last.lines.push(line);
    } else sections.push({ ...stanza, lines: [...lines] });
    const current = sections.at(-1) as Stanza;
    if (current.heading && !openings.get(current.heading.name))
      openings.set(current.heading.name, openingOf(lines));
  }
  return sections;
}
