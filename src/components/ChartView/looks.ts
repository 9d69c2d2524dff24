import { StyleSheet, type TextStyle } from "react-native";
import type { PieceRole } from "@/lib/chart/chart";
import type { Face } from "@/lib/layout/faces";
import type { RowKind } from "@/lib/layout/rows";
import { fontStack } from "@/services/fontStack";
import { FONT_FAMILY } from "@/themes/fonts";
import type { Palette } from "@/themes/palette";

type StageInk = keyof Pick<Palette, "lyric" | "chord" | "aside" | "alarm" | "page">;

export const KIND_INK: Record<RowKind, StageInk> = {
  sung: "lyric",
  bars: "lyric",
  tab: "lyric",
  gap: "lyric",
  comment: "aside",
  label: "page",
  key: "page",
  note: "alarm",
};

export const ROLE_INK: Record<PieceRole, StageInk> = {
  chord: "chord",
  raised: "chord",
  sounding: "aside",
  mark: "aside",
  untransposed: "alarm",
};

const looks = new Map<string, TextStyle>();

/** One shared style for each kind of text, so that an unchanged text is not drawn again. */
export function textLook(
  face: Face,
  fontSize: number,
  lineHeight: number,
  color: string,
  marginRight = 0,
): TextStyle {
  const name = `${face} ${fontSize} ${lineHeight} ${color} ${marginRight}`;
  let look = looks.get(name);
  if (!look) {
    const text = {
      fontFamily: fontStack(FONT_FAMILY[face]),
      fontSize,
      lineHeight,
      color,
      marginRight,
    };
    look = StyleSheet.create({ text: { ...text, includeFontPadding: false } }).text;
    looks.set(name, look);
  }
  return look;
}
