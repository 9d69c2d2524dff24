import type { ChartLine } from "../lines";
import type { SectionRole } from "../parsedSong";
import { startAlike } from "./sectionIds";
import { stanzaOf, isPlayed, openingOf, type SectionHeading, type Stanza } from "./stanzas";

/** How one chart marks its sections. */
interface Labelling {
  /** How many of its verses have a label in the text. Where most do, a blank line ends no section. */
  labelledVerses: number;
  /** Nearly every line has a blank line after it. */
  doubleSpaced: boolean;
  hasFlow: boolean;
  /** The first sung line under each chorus's label or star so far. */
  openings: Map<string, ChartLine>;
}

const WITHOUT_WORDS = new Set<SectionRole | undefined>(["intro", "instrumental", "solo"]);

function findLabelling(stanzas: Stanza[], hasFlow: boolean): Labelling {
  const labelledVerses = stanzas.filter(
    ({ heading }) => heading?.role === "verse" && !heading.directive && !heading.typed.braced,
  ).length;
  const sung = stanzas.filter(({ firstSung }) => firstSung);
  const single = sung.filter(({ lines }) => lines.length === 1).length;
  const doubleSpaced = single >= 6 && single > 0.8 * sung.length;
  return { labelledVerses, doubleSpaced, hasFlow, openings: new Map() };
}

/** "Intro: G C" with the first verse straight after it is two sections, where verses have no labels. */
function splitOffVerse({ heading, lines, lead, closed, firstSung }: Stanza): Stanza[] | null {
  if (!heading || !firstSung || closed || !WITHOUT_WORDS.has(heading.role)) return null;
  const first = lines.indexOf(firstSung);
  const intro = lines.slice(0, first);
  if (lines.length - first < 2 || !intro.some(isPlayed)) return null;
  return [stanzaOf(heading, intro, lead), stanzaOf(null, lines.slice(first), [])];
}

/** Whether a stanza with no label goes on with the section before it. */
function continues(section: Stanza, stanza: Stanza, labelling: Labelling): boolean {
  const { labelledVerses, doubleSpaced, hasFlow } = labelling;
  const { heading } = section;
  if (!section.firstSung && WITHOUT_WORDS.has(heading?.role)) return !stanza.firstSung;
  if (doubleSpaced && stanza.lead.length === 1)
    return !stanza.firstSung === !section.firstSung || heading !== null;
  if (!heading || (heading.directive && heading.role === "chorus")) return false;
  return labelledVerses > 1 || (labelledVerses === 1 && !hasFlow && heading.role !== "chorus");
}

/**
 * Whether a label only calls for an earlier chorus, although words follow it. Where verses have no
 * labels, "(Chorus)" is followed by the next verse, whose words are not the chorus's.
 */
function isCue(heading: SectionHeading, { firstSung }: Stanza, labelling: Labelling): boolean {
  const { openings, labelledVerses } = labelling;
  const { braced } = heading.typed;
  if (!firstSung || heading.directive || (labelledVerses > 0 && !braced)) return false;
  const earlier = openings.get(heading.name) ?? openings.get(braced ? heading.role : "");
  return earlier !== undefined && !startAlike(openingOf(earlier), openingOf(firstSung));
}

/** Whether a stanza is the first of a label that has only a blank line or a comment under it. */
function belongsToLabel(heading: SectionHeading, stanza: Stanza, labelling: Labelling): boolean {
  const verseAfterIntro =
    WITHOUT_WORDS.has(heading.role) && labelling.labelledVerses === 0 && stanza.firstSung;
  return !verseAfterIntro && !isCue(heading, stanza, labelling);
}

function joins(section: Stanza, stanza: Stanza, labelling: Labelling): boolean {
  if (stanza.heading || section.closed || section.heading?.recalls) return false;
  return section.heading && !section.played
    ? belongsToLabel(section.heading, stanza, labelling)
    : continues(section, stanza, labelling);
}

/** Joins the stanzas that make one section. A label with nothing under it is left as an empty stanza. */
export function joinStanzas(written: Stanza[], hasFlow: boolean): Stanza[] {
  const labelling = findLabelling(written, hasFlow);
  const { openings } = labelling;
  const sections: Stanza[] = [];
  let last: Stanza | undefined;
  function add(stanza: Stanza): void {
    const { heading, lines, lead, firstSung } = stanza;
    const closesVerse = lead.length === 0 && last?.heading === null;
    if (last && joins(last, stanza, labelling)) {
      const joined = last.lines;
      (joined.length > 0 ? lead.concat(lines) : lines).forEach((line) => joined.push(line));
      last.played ||= stanza.played;
      last.firstSung ??= firstSung;
    } else if (heading && closesVerse && isCue(heading, stanza, labelling)) {
      last = stanzaOf(null, lines, []);
      sections.push(stanzaOf(heading, [], lead), last);
    } else {
      last = stanza;
      sections.push(stanza);
    }
    const current = last.heading;
    const recurs = current?.role === "chorus" || current?.name[0] === "*";
    if (firstSung && recurs && !openings.has(current.name)) openings.set(current.name, firstSung);
  }
  const unlabelled = labelling.labelledVerses === 0;
  written.forEach((stanza) => ((unlabelled && splitOffVerse(stanza)) || [stanza]).forEach(add));
  return sections;
}
