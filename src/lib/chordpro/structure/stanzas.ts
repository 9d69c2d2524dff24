import { LETTER, truncate } from "@/lib/music/characters";
import { ABOUT_THE_SETUP } from "../chords/amongWords";
import type { PlacedLabel, PlacedLine } from "../chords/placeChords";
import type { LabelLine } from "../classify/classifiedLine";
import { isCount, isSectionName, meaningOf, type LabelMeaning } from "../classify/sectionNames";
import { chartLine, textOf, textSegment, type ChartLine, type Segment } from "../lines";

/** The start of a section, by a label, a directive or both. */
export interface SectionHeading extends LabelMeaning, Pick<LabelLine, "directive" | "recalls"> {
  typed: LabelLine;
  /** Null for a directive that shows nothing, such as a bare `{start_of_part}`. */
  line: ChartLine | null;
  /** The author's own words, or "" where the app supplies the label. */
  label: string;
  region: number;
  /** A blank line parts its label from its directive. */
  detached?: boolean;
}

/** Lines that stand together: from a label or a blank line to the next, or between two directives. */
export interface Stanza {
  heading: SectionHeading | null;
  lines: ChartLine[];
  /** The gaps and rules before it. */
  lead: ChartLine[];
  /** An `{end_of_…}` ends it, so nothing after it belongs to it. */
  closed: boolean;
  /** Its first line with words, and whether it has anything to play. */
  firstSung: ChartLine | undefined;
  played: boolean;
}

const SUPPLIED = ["chorus", "verse", "bridge"] as const;
const BEFORE_REMARK = /^.+?(?= ?[(（]| - )/;
const MAX_OPENING_LENGTH = 60;

/** "(full band)" on a line of its own says how to play, as a comment does. */
function isInParentheses({ segments }: ChartLine): boolean {
  const only = segments.length === 1 ? segments[0] : undefined;
  return only !== undefined && !only.source && only.text.startsWith("(") && only.text.endsWith(")");
}

function hasWords({ text }: Segment): boolean {
  return LETTER.test(text) && !(/\d/.test(text) && isCount(text.trim()));
}

export function isSung(line: ChartLine): boolean {
  return line.kind === "sung" && !isInParentheses(line) && line.segments.some(hasWords);
}

/** A comment makes a section only if it has chords to play, which "Harp in C" has not. */
export function isPlayed(line: ChartLine): boolean {
  if (line.kind === "comment")
    return (
      line.segments.some(({ source }) => source) && !ABOUT_THE_SETUP.test(textOf(line.segments))
    );
  return line.kind === "sung"
    ? !isInParentheses(line)
    : line.kind === "bars" || line.kind === "tab";
}

function addToStanza(stanza: Stanza, line: ChartLine): void {
  stanza.lines.push(line);
  if (stanza.firstSung) return;
  if (isSung(line)) stanza.firstSung = line;
  stanza.played ||= stanza.firstSung !== undefined || isPlayed(line);
}

export function stanzaOf(
  heading: SectionHeading | null,
  lines: ChartLine[],
  lead: ChartLine[],
): Stanza {
  const stanza = { heading, lines: [], lead, closed: false, firstSung: undefined, played: false };
  lines.forEach((line) => addToStanza(stanza, line));
  return stanza;
}

function plainTextOf({ segments }: ChartLine): string {
  return textOf(segments).trim().replace(/ {2,}/g, " ");
}

export function openingOf(line: ChartLine | undefined): string {
  return line ? truncate(plainTextOf(line), MAX_OPENING_LENGTH) : "";
}

/** "{start_of_intro}" labels itself. */
function ownLabel(directive = ""): string {
  const label = directive.charAt(0).toUpperCase() + directive.slice(1).replace("_", "-");
  return directive !== "part" && isSectionName(label) ? label : "";
}

function headingOf({ line: placed, label: typed }: PlacedLabel): SectionHeading {
  const text = plainTextOf(placed);
  const { directive, recalls } = typed;
  const kind = SUPPLIED.find((each) => each === directive);
  // The app names "{sov: 2}" and "{chorus: x2}" itself, and keeps the number or the count.
  const supplied = kind && (text === "" || /^\d+\.?$/.test(text) || isCount(text));
  // The chords of "Solo (over G)" move, so they are no part of its name.
  const own =
    placed.segments.some(({ source }) => source) && BEFORE_REMARK.exec(typed.source.text)?.[0];
  const label = supplied ? "" : own || text || ownLabel(directive);
  const {
    name,
    role: named,
    number,
  } = meaningOf(supplied ? `${kind} ${text.replace(".", "")}` : label);
  // "{sov: Intro}" and "{soc: Pre-Chorus}" are what their labels say.
  const role =
    kind && named !== "prechorus" && (kind !== "verse" || named === "other") ? kind : named;
  const { sourceLine, region = 0 } = placed;
  const shown = chartLine(
    "label",
    text || !label ? placed.segments : [textSegment(label)],
    sourceLine,
    region,
  );
  if (supplied) shown.section = kind;
  const line = supplied || label ? shown : null;
  return { name, role, number, line, label, directive, recalls, typed, region };
}

/** An author's label just above a directive, or just inside it, serves as that section's label. */
function joinHeadings(first: SectionHeading, second: SectionHeading): SectionHeading | null {
  const [directive, label] = first.directive ? [first, second] : [second, first];
  if (first.recalls || label.directive || !directive.directive || directive.label !== "")
    return null;
  const agree =
    label.role === directive.role || label.role === "other" || directive.role === "other";
  if (!agree && directive === second) return null;
  const role = directive.role === "chorus" || label.role === "other" ? directive.role : label.role;
  const { recalls } = directive;
  return { ...label, role, directive: directive.directive, recalls, region: second.region };
}

/** Whether an `{end_of_…}` follows a line before another directive does. */
function isClosedAfter(placed: PlacedLine[], start: number): boolean {
  for (let index = start + 1; index < placed.length; index++) {
    const each = placed[index] as PlacedLine;
    if (each.kind === "end") return true;
    if (each.kind === "start" && each.label.directive) return false;
  }
  return false;
}

/** Inside a directive, a label starts a new section, unless the directive has one or is a chorus. */
function stanzaForLabel(open: Stanza | null, label: PlacedLabel, lead: ChartLine[]): Stanza {
  const heading = headingOf(label);
  const joined =
    open?.heading && open.lines.length === 0 ? joinHeadings(open.heading, heading) : null;
  const inDirective = open?.closed === true && !heading.directive;
  if (open && joined) open.heading = joined;
  else if (
    inDirective &&
    (open.heading?.role === "chorus" ||
      (open.heading?.typed.directive && open.heading.typed.source.text))
  )
    open.lines.push(label.line);
  else return { ...stanzaOf(heading, [], lead), closed: inDirective };
  return open;
}

/** "{c: Verse 1}" labels a "{start_of_verse}" even across a blank line. */
function labelsFromAbove({ heading, lines }: Stanza, { label, line }: PlacedLabel): boolean {
  if (!heading || heading.directive || heading.recalls || lines.length > 0) return false;
  return label.directive === heading.role && !label.recalls && line.segments.length === 0;
}

export function splitStanzas(placed: PlacedLine[]): Stanza[] {
  const stanzas: Stanza[] = [];
  let open: Stanza | null = null;
  let lead: ChartLine[] = [];
  function begin(stanza: Stanza): Stanza {
    stanzas.push(stanza);
    lead = [];
    return stanza;
  }

  placed.forEach((each, index) => {
    switch (each.kind) {
      case "gap":
      case "rule":
        if (!open?.closed) {
          open = null;
          lead.push(each);
        } else if (each.kind === "rule" || open.lines.length > 0) open.lines.push(each);
        break;
      case "end":
        open = null;
        lead.push(each.line);
        break;
      case "start": {
        const { directive, recalls } = each.label;
        const above = stanzas.at(-1);
        if (!open && above?.heading && labelsFromAbove(above, each)) {
          open = above;
          open.heading = { ...above.heading, detached: true };
          lead = [];
        }
        const stanza = stanzaForLabel(open, each, lead);
        if (stanza !== open) begin(stanza);
        if (directive && !recalls) stanza.closed ||= isClosedAfter(placed, index);
        open = recalls ? null : stanza;
        break;
      }
      default:
        if (each.segments.length > 0) addToStanza((open ??= begin(stanzaOf(null, [], lead))), each);
    }
  });
  return stanzas;
}
