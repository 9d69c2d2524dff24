import type { RowKind } from "./rows";

/** The lyrics' font size at a scale of 1, in pixels. */
const BASE_SIZE = 22;

/** Whole pixels: Android rounds a font size up, which would make text wider than measured. */
export function sizeAt(fontScale: number): number {
  return Math.round(BASE_SIZE * fontScale);
}

export function scaleOf(size: number): number {
  return size / BASE_SIZE;
}

/** The pixels under each row, so that a chord is nearer to its own words than to the line above. */
export function spacingAt(size: number): number {
  return Math.round(size * 0.32);
}

/** The rest are in ems. */
export const KIND_SIZE: Record<RowKind, number> = {
  sung: 1,
  bars: 1,
  comment: 0.86,
  label: 0.82,
  key: 0.82,
  // A stave of 80 columns then takes two rows on a phone, and not three.
  tab: 0.64,
  tabChords: 0.82,
  folded: 0.72,
  warning: 0.72,
  gap: 0.7,
  rule: 0.3,
};
export const SYMBOL_LEADING = 1.1;
export const TEXT_LEADING = 1.24;
export const CONTINUATION_INDENT = 0.9;
/** Between two chords: the space wanted, and the least accepted to keep a word in one piece. */
export const SYMBOL_GAP = 0.45;
export const LEAST_SYMBOL_GAP = 0.22;
/** On each side of a label's text, inside its box. */
export const LABEL_PADDING = 0.4;

export const CHORUS_INDENT_PX = 16;
export const CHORUS_BAR_PX = 6;
export const TOP_MARGIN_PX = 8;
export const COLUMN_GAP_PX = 28;
