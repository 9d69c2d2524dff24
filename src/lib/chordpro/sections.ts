import { NO_SYMBOL, type ChartLine, type SectionKind } from "@/lib/chart/chart";
import { textSegment, type Draft } from "./draft";
import { withoutColon } from "./sectionNames";
import { splitAtBrackets } from "./splitAtBrackets";

/** Recalled choruses may add this many characters to a song. After that only their label shows. */
export const MAX_RECALLED_SIZE = 100_000;
/** What a segment counts for beside its text, so that a chorus of bare chords has a size too. */
const SEGMENT_SIZE = 4;

const HIDDEN_BLOCKS = new Set(["abc", "ly", "svg", "musicxml", "strum"]);
const GRID_SHAPE = /^(?:\d+\+)?\d+(?:x\d+)?(?:\+\d+)?(?: +|$)/;

function labelIn(value: string): string {
  if (!value.includes("=")) return value.replaceAll("\\n", " ");
  const [, , label] = /\blabel=(["'])(.*?)\1/.exec(value) ?? [];
  return (label ?? (/^\w+=/.test(value) ? "" : value)).replaceAll("\\n", " ").trim();
}

function sectionKind(name: string): SectionKind | null {
  return name === "chorus" || name === "verse" || name === "bridge" ? name : null;
}

/** An author's label just above the section serves as its label. */
function addSectionLabel(draft: Draft, section: SectionKind | null, label: string): void {
  const labelled = draft.last?.kind === "label" && draft.lines.length > draft.sectionEnd;
  draft.sectionStart = draft.lines.length;
  if (section && /^\d+\.?$/.test(label)) draft.add("label", [textSegment(label)], section);
  else if (label !== "") draft.add("label", splitAtBrackets(withoutColon(label), draft.table));
  else if (section && !labelled) draft.add("label", [], section);
}

function separate(draft: Draft): void {
  const kind = draft.last?.kind;
  const closed = draft.lines.length === draft.sectionEnd;
  if (closed || kind === "sung" || kind === "bars" || kind === "tab") draft.addGap();
}

function closeChorus(draft: Draft): void {
  if (draft.chorusStart === null) return;
  const lines = draft.lines.slice(draft.chorusStart).filter(({ kind }) => kind !== "key");
  const first = lines.findIndex(({ kind }) => kind !== "label" && kind !== "gap");
  if (first >= 0) draft.lastChorus = lines.slice(first);
  draft.chorusStart = null;
}

export function endSection(draft: Draft, name: string): void {
  const inner = draft.block !== "lyrics" && name !== "chorus";
  draft.block = "lyrics";
  if (inner) return;
  closeChorus(draft);
  draft.sectionStart = Infinity;
  draft.sectionEnd = draft.lines.length;
}

/** A tab, grid or score may sit inside a chorus. Any other section ends one that was left open. */
export function startSection(draft: Draft, name: string, value: string): void {
  if (HIDDEN_BLOCKS.has(name)) {
    draft.block = "hidden";
  } else if (name === "tab" || name === "grid") {
    draft.block = name;
    const label = labelIn(name === "grid" ? value.replace(GRID_SHAPE, "") : value);
    if (label !== "") addSectionLabel(draft, null, label);
  } else {
    draft.block = "lyrics";
    closeChorus(draft);
    separate(draft);
    if (name === "chorus") draft.chorusStart = draft.lines.length;
    addSectionLabel(draft, sectionKind(name), labelIn(value));
  }
}

function repeatLine(draft: Draft, line: ChartLine): ChartLine {
  const segments = line.segments.map(({ symbol, text, style }) => {
    draft.recalledSize += text.length + SEGMENT_SIZE;
    return { symbol: symbol === NO_SYMBOL ? symbol : draft.table.useAgain(symbol), text, style };
  });
  draft.recalledSize += SEGMENT_SIZE;
  return { kind: line.kind, segments, inChorus: true, section: line.section };
}

/** Writes out the last chorus in full, in the key in force here. */
export function recallChorus(draft: Draft, value: string): void {
  const label = labelIn(value);
  const count = /^\(?(?:[x×] ?\d+|\d+ ?[x×])\)?$/i.test(label);
  startSection(draft, "chorus", count ? "" : value);
  if (count) draft.last?.segments.push(textSegment(draft.last.section ? label : ` ${label}`));
  if (draft.recalledSize < MAX_RECALLED_SIZE) {
    for (const line of draft.lastChorus) draft.lines.push(repeatLine(draft, line));
  }
  draft.chorusStart = null;
  endSection(draft, "chorus");
}
