import { BOLD, ITALIC } from "@/lib/chordpro/lines";
import { toPixels, type Type } from "./cells";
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
import type { LayoutOptions, RowKind } from "./rows";

const HYPHEN = 0x2d;
const KIND_STYLE: Partial<Record<RowKind, number>> = {
  label: BOLD,
  key: BOLD,
  note: BOLD,
  comment: ITALIC,
};

export function isBoxed(kind: RowKind): boolean {
  return kind === "label" || kind === "key";
}

/** How the rows of one kind are set, inside or outside a chorus. */
export interface Format extends Type {
  kind: RowKind;
  inChorus: boolean;
  indent: number;
  symbolHeight: number;
  textHeight: number;
}

export function formatOf(kind: RowKind, inChorus: boolean, options: LayoutOptions): Format {
  const size = Math.round(options.size * KIND_SIZE[kind]);
  const indent = inChorus ? CHORUS_INDENT_PX : 0;
  return {
    kind,
    inChorus,
    indent,
    size,
    style: KIND_STYLE[kind] ?? 0,
    inline: kind !== "sung",
    room: Math.floor(options.width - indent - (isBoxed(kind) ? 2 * LABEL_PADDING * size : 0)),
    continuationIndent: Math.round(size * CONTINUATION_INDENT),
    hyphenWidth: toPixels(options.measurer("bold")[HYPHEN] as number, size) + 1,
    symbolGap: Math.round(size * SYMBOL_GAP),
    leastSymbolGap: Math.ceil(size * LEAST_SYMBOL_GAP),
    symbolHeight: kind === "sung" ? Math.round(size * SYMBOL_LEADING) : 0,
    textHeight: Math.round(size * TEXT_LEADING),
  };
}
