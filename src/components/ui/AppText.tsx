import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { useSpoken } from "@/hooks/useSpoken";
import { BOLD } from "@/lib/chordpro/lines";
import { OWN_NAMES } from "@/lib/language/choose";
import { faceFor, hasJapanese } from "@/lib/layout/faces";
import { FONT_FAMILY, LANGUAGE_NAME_FAMILY } from "@/themes/fonts";
import type { Palette } from "@/themes/palette";

const styles = StyleSheet.create({
  title: { fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  heading: { fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  strong: { fontSize: 17, lineHeight: 23 },
  body: { fontSize: 17, lineHeight: 23 },
  control: { fontSize: 15, lineHeight: 20 },
  secondary: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 11, lineHeight: 14 },
  label: { fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: "uppercase" },
});

const SIGN = /([♯♭])/;

export type TextVariant = keyof typeof styles;
export type Ink = Exclude<keyof Palette, "scheme">;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
}

export function familyFor(text: string, bold: boolean): string {
  if (text === OWN_NAMES.ja) return LANGUAGE_NAME_FAMILY;
  return FONT_FAMILY[faceFor(bold ? BOLD : 0, hasJapanese(text))];
}

const looks: Record<string, TextStyle> = {};

/** One shared style for each colour and font, so that no style is compiled twice. */
function lookOf(color: string, fontFamily: string): TextStyle {
  return (looks[color + fontFamily] ??= StyleSheet.create({ look: { color, fontFamily } }).look);
}

/** The Japanese font's ♯ and ♭ are as wide as a kanji, which would tear G♯m apart. */
function withNarrowSigns(children: ReactNode, bold: boolean): ReactNode {
  if (typeof children !== "string" || !hasJapanese(children) || !SIGN.test(children))
    return children;
  return children.split(SIGN).map((part, index) =>
    SIGN.test(part) ? (
      <Text key={index} style={{ fontFamily: familyFor(part, bold) }}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** Text that a screen reader speaks when it appears or changes. */
function LiveText({ spoken, ...text }: TextProps & { spoken: string }): ReactElement {
  useSpoken(spoken);
  return <Text aria-live="polite" {...text} />;
}

/** All text outside the chart. It follows the system's text size. */
export function AppText({ variant = "body", ink, style, ...text }: AppTextProps): ReactElement {
  const palette = usePalette();
  const faint = variant === "secondary" || variant === "label";
  const bold = variant !== "body" && variant !== "secondary";
  const look = lookOf(
    palette[ink ?? (faint ? "faintInk" : "ink")],
    familyFor(String(text.children), bold),
  );
  const drawn = {
    ...text,
    style: [styles[variant], look, style],
    children: withNarrowSigns(text.children, bold),
  };
  const live = text.role === "alert" || text["aria-live"];
  return live ? <LiveText {...drawn} spoken={String(text.children ?? "")} /> : <Text {...drawn} />;
}
