import { BOLD, ITALIC } from "@/lib/chordpro/lines";
import { toPixels } from "./measurer";
import {
  CHORUS_INDENT_PX,
  CONTINUATION_INDENT,
  KIND_SIZE,
  LABEL_PADDING,
  LEAST_SYMBOL_GAP,
  SYMBOL_GAP,
  SYMBOL_LEADING,
  TEXT_LEADING,
} from "./proportions";
import type { LayoutOptions, Measurer, RowKind } from "./rows";

const HYPHEN = 0x2d;
/** Six strings and the chord names above them. */
const STAVE_LINES = 7;
const SMALLEST_TAB = 9;
const KIND_EMPHASIS: Partial<Record<RowKind, number>> = {
  label: BOLD,
  key: BOLD,
  warning: BOLD,
  comment: ITALIC,
  folded: ITALIC,
};

export function isBoxed(kind: RowKind): boolean {
  return kind === "label" || kind === "key";
}

/** How the rows of one kind are set, inside or outside a chorus. Lengths are in whole pixels. */
export interface RowStyle {
  kind: RowKind;
  inChorus: boolean;
  measurer: Measurer;
  size: number;
  /** BOLD and ITALIC bits for the whole line. */
  emphasis: number;
  /** Symbols stand in the line, in cells of their own. */
  inline: boolean;
  indent: number;
  /** The width of a row, after its indent. */
  room: number;
  continuationIndent: number;
  hyphenWidth: number;
  widestSymbol: number;
  symbolGap: number;
  leastSymbolGap: number;
  symbolHeight: number;
  textHeight: number;
}

function fontSizeOf(kind: RowKind, options: LayoutOptions): number {
  const { size, smallestSize = 0, tallestRow = Infinity } = options;
  const hasText = kind !== "gap" && kind !== "rule";
  const usual = Math.max(Math.round(size * KIND_SIZE[kind]), hasText ? smallestSize : 0);
  if (kind !== "tab") return usual;
  const fitting = Math.floor(Math.floor(tallestRow / STAVE_LINES) / TEXT_LEADING);
  return Math.min(usual, Math.max(SMALLEST_TAB, fitting));
}

export function rowStyleOf(kind: RowKind, inChorus: boolean, options: LayoutOptions): RowStyle {
  const { measurer, width } = options;
  const size = fontSizeOf(kind, options);
  const indent = inChorus ? CHORUS_INDENT_PX : 0;
  const room = Math.floor(width - indent - (isBoxed(kind) ? 2 * LABEL_PADDING * size : 0));
  const inline = kind !== "sung" && kind !== "tabChords";
  const hyphenWidth = toPixels(measurer("bold")[HYPHEN] as number, size) + 1;
  return {
    kind,
    inChorus,
    measurer,
    size,
    emphasis: KIND_EMPHASIS[kind] ?? 0,
    inline,
    indent,
    room,
    continuationIndent: Math.round(size * CONTINUATION_INDENT),
    hyphenWidth,
    widestSymbol: room - hyphenWidth,
    symbolGap: Math.round(size * SYMBOL_GAP),
    leastSymbolGap: Math.ceil(size * LEAST_SYMBOL_GAP),
    symbolHeight: inline ? 0 : Math.round(size * SYMBOL_LEADING),
    textHeight: Math.round(size * TEXT_LEADING),
  };
}
