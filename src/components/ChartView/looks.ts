import { StyleSheet, type TextStyle } from "react-native";
import type { PieceRole } from "@/lib/chart/chart";
import type { Face } from "@/lib/layout/faces";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import type { Row, RowKind } from "@/lib/layout/rows";
import { fontStack } from "@/services/fontStack";
import { INK_ROOM } from "@/services/inkRoom";
import { FONT_FAMILY } from "@/themes/fonts";
import type { Palette } from "@/themes/palette";

type StageInk = keyof Pick<Palette, "lyric" | "chord" | "aside" | "alarm" | "page">;

const KIND_INK: Record<RowKind, StageInk> = {
  sung: "lyric",
  bars: "lyric",
  tab: "lyric",
  tabChords: "lyric",
  folded: "aside",
  gap: "lyric",
  rule: "aside",
  comment: "aside",
  label: "aside",
  key: "page",
  warning: "alarm",
};

const ROLE_INK: Record<PieceRole, StageInk> = {
  chord: "chord",
  raised: "chord",
  sounding: "aside",
  mark: "aside",
  untransposed: "alarm",
};

/** A key change and a chorus's label stand in a filled box, and other labels in an outline. */
export function boxFill({ kind, inChorus }: Row): StageInk | null {
  if (kind === "key") return "chord";
  return kind === "label" && inChorus ? "lyric" : null;
}

export function textInk(row: Row): StageInk {
  return boxFill(row) ? "page" : KIND_INK[row.kind];
}

export function pieceInk(row: Row, role: PieceRole): StageInk {
  return boxFill(row) ? "page" : ROLE_INK[role];
}

/** The chart has its own size, so it ignores the system's. */
export const CHART_TEXT = { allowFontScaling: false, textBreakStrategy: "simple" } as const;

const looks = new Map<string, TextStyle>();

/**
 * One shared style for each kind of text, so that no style is compiled twice. Its margin takes back
 * the room for ink, which is on the left of a text that runs from right to left.
 */
export function textLook(
  face: Face,
  fontSize: number,
  lineHeight: number,
  color: string,
  rightToLeft = false,
  gapAfter = 0,
): TextStyle {
  const name = `${face} ${fontSize} ${lineHeight} ${color} ${rightToLeft} ${gapAfter}`;
  let look = looks.get(name);
  if (!look) {
    const text = {
      fontFamily: fontStack(FONT_FAMILY[face]),
      fontSize,
      lineHeight,
      color,
      [rightToLeft ? "marginLeft" : "marginRight"]:
        gapAfter - widthOf(INK_ROOM, bundledFonts(face), fontSize),
    };
    look = StyleSheet.create({ text: { ...text, includeFontPadding: false } }).text;
    looks.set(name, look);
  }
  return look;
}
