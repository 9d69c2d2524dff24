import { LETTER } from "@/lib/music/characters";
import type { PlacedLine } from "../chords/placeChords";
import type { LabelLine } from "../classify/classifiedLine";
import { isCount, isSectionName, meaningOf, type LabelMeaning } from "../classify/sectionNames";
import { textSegment, type ChartLine, type SectionKind } from "../lines";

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

export function textOf({ segments }: ChartLine): string {
  let text = "";
  for (const segment of segments) text += segment.text;
  return text;
}

/** "(full band)" on a line of its own says how to play, as a comment does. */
function isInParentheses({ segments }: ChartLine): boolean {
  const [only] = segments;
  return segments.length === 1 && !only?.source && only?.text[0] === "(" && only.text.endsWith(")");
}

export function isSung({ line }: PlacedLine): boolean {
  return (
    line.kind === "sung" &&
    !isInParentheses(line) &&
    line.segments.some(
      ({ text }) => LETTER.test(text) && !(text.length < 9 && isCount(text.trim())),
    )
  );
}

/** Comments alone say something about a section, and do not make one. */
export function isPlayed({ line }: PlacedLine): boolean {
  if (line.kind === "comment") return line.segments.some(({ source }) => source);
  return line.kind === "sung"
    ? !isInParentheses(line)
    : line.kind === "bars" || line.kind === "tab";
}

export function withLines(stanza: Stanza, lines: PlacedLine[]): Stanza {
  return { ...stanza, lines, sung: lines.some(isSung), played: lines.some(isPlayed) };
}

function suppliedKind(directive: string | null): SectionKind | null {
  return directive === "chorus" || directive === "verse" || directive === "bridge"
    ? directive
    : null;
}

function headingOf({ line, region }: PlacedLine, { directive, recalls }: LabelLine): Heading {
  const text = textOf(line).replace(/ +/g, " ").trim();
  const kind = suppliedKind(directive);
  const marks = {
    byDirective: directive !== null,
    labelled: directive !== null && text !== "",
    recalls,
    region,
  };
  // The app names "{sov: 2}" and "{chorus: x2}" itself, and keeps the number or the count.
  if (kind && (text === "" || /^\d+\.?$/.test(text) || isCount(text))) {
    const number = isCount(text) ? null : parseInt(text) || null;
    const name = number ? `${kind} ${number}` : kind;
    return { ...marks, line: { ...line, section: kind }, label: "", name, role: kind, number };
  }
  // "{start_of_intro}" labels itself.
  const own =
    directive && directive !== "part"
      ? directive.charAt(0).toUpperCase() + directive.slice(1).replace("_", "-")
      : "";
  const label = text || (isSectionName(own) ? own : "");
  const meaning = meaningOf(label);
  const role =
    kind && (kind !== "verse" || meaning.role === "other") && meaning.role !== "prechorus"
      ? kind
      : meaning.role;
  const shown = text === "" ? { ...line, segments: [textSegment(label)] } : line;
  return {
    ...marks,
    ...meaning,
    role,
    label,
    line: label === "" && line.segments.length === 0 ? null : shown,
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
  for (const each of placed) {
    const { mark } = each;
    if (mark === "end" && open) closed.add(open);
    if (mark === "end") open = null;
    else if (mark?.directive) open = mark.recalls ? null : each;
  }
  return closed;
}

function emptyStanza(heading: Heading | null, lead: PlacedLine[], closed: boolean): Stanza {
  return { heading, lines: [], lead, closed, sung: false, played: false };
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
  else return emptyStanza(heading, lead, inDirective);
  return open;
}

export function splitStanzas(placed: PlacedLine[]): Stanza[] {
  const closedDirectives = findClosed(placed);
  const stanzas: Stanza[] = [];
  let open: Stanza | null = null;
  let lead: PlacedLine[] = [];
  for (const each of placed) {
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
      : (open ?? emptyStanza(null, lead, false));
    if (stanza !== open) {
      stanzas.push(stanza);
      lead = [];
    }
    if (mark) stanza.closed ||= closedDirectives.has(each);
    else if (line.kind !== "gap" || stanza.lines.length > 0) stanza.lines.push(each);
    open = mark?.recalls ? null : stanza;
  }
  return stanzas.map((stanza) => withLines(stanza, stanza.lines));
}
