import { textSegment, type Draft } from "./draft";
import { NO_SYMBOL, type ChartLine, type SectionKind, type Segment } from "./lines";
import { isSectionName, withoutColon } from "./sectionNames";
import { splitAtBrackets } from "./splitAtBrackets";
import { splitAtChords } from "./splitAtChords";

/** Recalled choruses may add this many characters to a song. After that only their label shows. */
const MAX_RECALLED_SIZE = 100_000;
/** What a segment counts for beside its text, so that a chorus of bare chords has a size too. */
const SEGMENT_SIZE = 4;

const HIDDEN_BLOCKS = new Set(["abc", "ly", "svg", "musicxml", "strum"]);
export const ENDS_HIDDEN_BLOCK = new RegExp(
  `^ *\\{ *end_of_(?:${[...HIDDEN_BLOCKS].join("|")})`,
  "i",
);
const GRID_SHAPE = /^(?:\d+\+)?\d+(?:x\d+)?(?:\+\d+)?(?: +|$)/;

function labelIn(value: string): string {
  if (!value.includes("=")) return value.replaceAll("\\n", " ");
  const [, , label] = /\blabel=(["'])(.*?)\1/.exec(value) ?? [];
  return (label ?? (/^\w+=/.test(value) ? "" : value)).replaceAll("\\n", " ").trim();
}

function sectionKind(name: string): SectionKind | null {
  return name === "chorus" || name === "verse" || name === "bridge" ? name : null;
}

/** `{start_of_intro}` labels itself. */
function ownName(name: string): string {
  const named =
    sectionKind(name) === null && name !== "part" && isSectionName(name.replace("_", "-"));
  return named ? name.charAt(0).toUpperCase() + name.slice(1).replace("_", "-") : "";
}

/** "Solo (G C D)" holds chords, and "B" and "Verse B" do not. */
function splitLabel(draft: Draft, label: string): Segment[] {
  if (!label.includes(" ") || isSectionName(label)) return splitAtBrackets(label, draft.table);
  return splitAtChords(draft, label, "comment");
}

/** An author's label just above the section serves as its label. */
function addSectionLabel(draft: Draft, section: SectionKind | null, label: string): void {
  const labelled = draft.last?.kind === "label" && draft.lines.length > draft.sectionEnd;
  draft.sectionStart = draft.lines.length;
  if (section && /^\d+\.?$/.test(label)) draft.add("label", [textSegment(label)], section);
  else if (label !== "") draft.add("label", splitLabel(draft, withoutColon(label)));
  else if (section && !labelled) draft.add("label", [], section);
}

function separate(draft: Draft): void {
  const kind = draft.last?.kind;
  const closed = draft.lines.length === draft.sectionEnd;
  if (closed || kind === "sung" || kind === "bars" || kind === "tab") draft.addGap();
}

/** A chorus that nothing `closed` is taken to have ended at its first blank line. */
export function closeChorus(draft: Draft, closed: boolean): void {
  if (draft.chorusStart === null) return;
  const all = draft.lines.slice(draft.chorusStart).filter(({ kind }) => kind !== "key");
  const blank = closed ? -1 : all.findIndex(({ kind }) => kind === "gap");
  const lines = blank < 0 ? all : all.slice(0, blank);
  for (const line of all.slice(lines.length)) line.inChorus = false;
  const first = lines.findIndex(({ kind }) => kind !== "label" && kind !== "gap");
  if (first >= 0) {
    draft.lastChorus = lines.slice(first);
    const label = first > 0 ? lines[0]?.segments[0]?.text : undefined;
    if (label) draft.namedChoruses.set(label.toLowerCase(), draft.lastChorus);
  }
  draft.chorusStart = null;
}

export function endSection(draft: Draft, name: string): void {
  const inner = draft.block !== "lyrics" && name !== "chorus";
  draft.block = "lyrics";
  if (inner) return;
  closeChorus(draft, true);
  draft.sectionStart = Infinity;
  draft.sectionEnd = draft.lines.length;
}

/** A tab, grid or score may sit inside a chorus. Any other section ends one that was left open. */
export function startSection(draft: Draft, name: string, value: string): void {
  if (HIDDEN_BLOCKS.has(name)) {
    // With no end in sight, hiding it could hide the rest of the song.
    draft.lastHiddenEnd ??= draft.source
      .map((line) => ENDS_HIDDEN_BLOCK.test(line))
      .lastIndexOf(true);
    if (draft.lastHiddenEnd > draft.at) draft.block = "hidden";
  } else if (name === "tab" || name === "grid") {
    draft.block = name;
    const label = labelIn(name === "grid" ? value.replace(GRID_SHAPE, "") : value);
    if (label !== "") addSectionLabel(draft, null, label);
  } else {
    draft.block = "lyrics";
    closeChorus(draft, false);
    separate(draft);
    if (name === "chorus") draft.chorusStart = draft.lines.length;
    addSectionLabel(draft, sectionKind(name), labelIn(value) || ownName(name));
  }
}

function repeatLine(draft: Draft, line: ChartLine): ChartLine {
  const segments = line.segments.map(({ symbol, text, style }) => {
    const pieces = draft.table.symbols[symbol]?.pieces ?? [];
    draft.recalledSize += pieces.reduce(
      (size, piece) => size + piece.text.length,
      text.length + SEGMENT_SIZE,
    );
    return { symbol: symbol === NO_SYMBOL ? symbol : draft.table.useAgain(symbol), text, style };
  });
  draft.recalledSize += SEGMENT_SIZE;
  return {
    kind: line.kind,
    segments,
    inChorus: true,
    section: line.section,
    sourceLine: line.sourceLine,
  };
}

/** Writes out the chorus of that label, else the last one, in the key in force here. */
export function recallChorus(draft: Draft, value: string): void {
  const label = labelIn(value);
  const count = /^\(?(?:[x×] ?\d+|\d+ ?[x×])\)?$/i.test(label);
  startSection(draft, "chorus", count ? "" : value);
  if (count) draft.last?.segments.push(textSegment(draft.last.section ? label : ` ${label}`));
  if (draft.recalledSize < MAX_RECALLED_SIZE) {
    const chorus = draft.namedChoruses.get(withoutColon(label).toLowerCase()) ?? draft.lastChorus;
    for (const line of chorus) draft.lines.push(repeatLine(draft, line));
  }
  draft.chorusStart = null;
  endSection(draft, "chorus");
}
