import { LETTER } from "@/lib/music/characters";
import type { PlacedLine } from "../chords/placeChords";
import type { LabelLine } from "../classify/classifiedLine";
import { isCount, isSectionName, meaningOf, type LabelMeaning } from "../classify/sectionNames";
import { textOf, textSegment, type ChartLine, type SectionKind, type Segment } from "../lines";

/** The start of a section, by a label, a directive or both. */
export interface Heading extends LabelMeaning {
  /** Null for a directive that shows nothing, such as a bare `{start_of_part}`. */
  line: ChartLine | null;
  /** The author's own words, or "" where the app supplies the label. */
  label: string;
  byDirective: boolean;
  /** The directive itself gives the label, as `{sov: Verse 1}` does. */
  labelled: boolean;
  recalls: boolean;
  region: number;
}

/** Lines that stand together: from a label or a blank line to the next, or between two directives. */
export interface Stanza {
  heading: Heading | null;
  lines: PlacedLine[];
  /** The gaps and rules before it. */
  lead: PlacedLine[];
  /** An `{end_of_…}` ends it, so nothing after it belongs to it. */
  closed: boolean;
  /** Whether it has words, and whether it has anything to play. */
  sung: boolean;
  played: boolean;
}

/** "(full band)" on a line of its own says how to play, as a comment does. */
function isInParentheses({ segments }: ChartLine): boolean {
  const only = segments.length === 1 ? segments[0] : undefined;
  return only !== undefined && !only.source && only.text.startsWith("(") && only.text.endsWith(")");
}

function hasWords({ text }: Segment): boolean {
  return LETTER.test(text) && !(/\d/.test(text) && isCount(text.trim()));
}

export function isSung({ line }: PlacedLine): boolean {
  return line.kind === "sung" && !isInParentheses(line) && line.segments.some(hasWords);
}

/** Comments alone say something about a section, and do not make one. */
export function isPlayed({ line }: PlacedLine): boolean {
  if (line.kind === "comment") return line.segments.some(({ source }) => source);
  return line.kind === "sung"
    ? !isInParentheses(line)
    : line.kind === "bars" || line.kind === "tab";
}

export function stanzaOf(
  heading: Heading | null,
  lines: PlacedLine[],
  lead: PlacedLine[],
  closed = false,
): Stanza {
  const sung = lines.some(isSung);
  return { heading, lines, lead, closed, sung, played: sung || lines.some(isPlayed) };
}

function suppliedKind(directive: string | null): SectionKind | null {
  return directive === "chorus" || directive === "verse" || directive === "bridge"
    ? directive
    : null;
}

/** "{start_of_intro}" labels itself. */
function ownLabel(directive: string | null): string {
  if (directive === null || directive === "part") return "";
  const label = directive.charAt(0).toUpperCase() + directive.slice(1).replace("_", "-");
  return isSectionName(label) ? label : "";
}

function headingOf({ line, region }: PlacedLine, { directive, recalls }: LabelLine): Heading {
  const text = textOf(line.segments).replace(/ {2,}/g, " ").trim();
  const kind = suppliedKind(directive);
  const byDirective = directive !== null;
  const labelled = byDirective && text !== "";
  // The app names "{sov: 2}" and "{chorus: x2}" itself, and keeps the number or the count.
  if (kind && (text === "" || /^\d+\.?$/.test(text) || isCount(text))) {
    const number = text === "" || isCount(text) ? null : parseInt(text);
    const name = number ? `${kind} ${number}` : kind;
    line.section = kind;
    return { name, role: kind, number, line, label: "", byDirective, labelled, recalls, region };
  }
  const label = text || ownLabel(directive);
  if (text === "" && label !== "") line.segments = [textSegment(label)];
  const { name, role, number } = meaningOf(label);
  // "{sov: Intro}" and "{soc: Pre-Chorus}" are what their labels say.
  const overruled = kind && role !== "prechorus" && (kind !== "verse" || role === "other");
  return {
    name,
    role: overruled ? kind : role,
    number,
    line: line.segments.length > 0 ? line : null,
    label,
    byDirective,
    labelled,
    recalls,
    region,
  };
}

/** An author's label just above a directive, or just inside it, serves as that section's label. */
function joinHeadings(first: Heading, second: Heading): Heading | null {
  const [directive, label] = first.byDirective ? [first, second] : [second, first];
  if (first.recalls || label.byDirective || !directive.byDirective || directive.label !== "")
    return null;
  const agree =
    label.role === directive.role || label.role === "other" || directive.role === "other";
  if (!agree && directive === second) return null;
  const role = directive.role === "chorus" || label.role === "other" ? directive.role : label.role;
  return { ...label, role, byDirective: true, recalls: directive.recalls, region: second.region };
}

/** The directives that an `{end_of_…}` closes before another one starts. */
function findClosed(placed: PlacedLine[]): Set<PlacedLine> {
  const closed = new Set<PlacedLine>();
  let open: PlacedLine | null = null;
  placed.forEach((each) => {
    const { mark } = each;
    if (mark === "end" && open) closed.add(open);
    if (mark === "end") open = null;
    else if (mark?.directive) open = mark.recalls ? null : each;
  });
  return closed;
}

/** Inside a directive, a label starts a new section, unless the directive has one or is a chorus. */
function stanzaForLabel(
  open: Stanza | null,
  label: PlacedLine,
  heading: Heading,
  lead: PlacedLine[],
): Stanza {
  const joined =
    open?.heading && open.lines.length === 0 ? joinHeadings(open.heading, heading) : null;
  const inDirective = open?.closed === true && !heading.byDirective;
  if (open && joined) open.heading = joined;
  else if (inDirective && (open.heading?.role === "chorus" || open.heading?.labelled))
    open.lines.push(label);
  else return stanzaOf(heading, [], lead, inDirective);
  return open;
}

export function splitStanzas(placed: PlacedLine[]): Stanza[] {
  const closedDirectives = findClosed(placed);
  const stanzas: Stanza[] = [];
  let open: Stanza | null = null;
  let lead: PlacedLine[] = [];
  for (let index = 0; index < placed.length; index++) {
    const each = placed[index] as PlacedLine;
    const { line, mark } = each;
    const parts = line.kind === "gap" || line.kind === "rule";
    if (mark === "end" || (parts && !open?.closed)) {
      open = null;
      lead.push(each);
      continue;
    }
    if (!mark && !parts && line.segments.length === 0) continue;
    const stanza: Stanza = mark
      ? stanzaForLabel(open, each, headingOf(each, mark), lead)
      : (open ?? stanzaOf(null, [], lead));
    if (stanza !== open) {
      stanzas.push(stanza);
      lead = [];
    }
    if (mark) stanza.closed ||= closedDirectives.has(each);
    else if (line.kind !== "gap" || stanza.lines.length > 0) stanza.lines.push(each);
    open = mark?.recalls ? null : stanza;
  }
  return stanzas.map(({ heading, lines, lead, closed }) => stanzaOf(heading, lines, lead, closed));
}
