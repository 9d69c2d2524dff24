import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";
import type { Voicing } from "@/lib/fingering/keyboard";
import { LIGHT } from "@/themes/palette";

const WHITE = { width: 24, height: 96 };
const BLACK = { width: 16, height: 58 };
const DOT_RADIUS = 6;
/** Where each key's middle lies in its octave, in white keys. A black key lies on a crack. */
const MIDDLES = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];
const F_KEY = 5;

function middleOf(key: number): number {
  return (Math.floor(key / 12) * 7 + (MIDDLES[key % 12] ?? 0)) * WHITE.width;
}

function isBlack(key: number): boolean {
  return Number.isInteger(MIDDLES[key % 12]);
}

/** At least two octaves, from a C or an F up to an E or a B, so that no black key is cut. */
function keysShown({ bassKey, keys }: Voicing): number[] {
  const first = bassKey < F_KEY ? 0 : F_KEY;
  let end = Math.max(first + 24, Math.max(...keys) + 1);
  while (end % 12 !== 0 && end % 12 !== F_KEY) end++;
  return Array.from({ length: end - first }, (_, index) => first + index);
}

/** A chord's notes as dots on a piano, which is black and white in either theme. The bass is a ring. */
export function KeyboardDiagram({
  voicing,
  label,
}: {
  voicing: Voicing;
  label: string;
}): ReactElement {
  const palette = usePalette();
  const shown = keysShown(voicing);
  const whites = shown.filter((key) => !isBlack(key));
  const left = middleOf(shown[0] ?? 0) - WHITE.width / 2;
  const width = whites.length * WHITE.width;
  const dotAt = (key: number): { cx: number; cy: number } => ({
    cx: middleOf(key),
    cy: (isBlack(key) ? BLACK : WHITE).height - 14,
  });
  const inkOn = (key: number): string => (isBlack(key) ? LIGHT.page : LIGHT.ink);
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: width / WHITE.height }}>
      <Svg width="100%" height="100%" viewBox={`${left - 1} -1 ${width + 2} ${WHITE.height + 2}`}>
        {[...whites, ...shown.filter(isBlack)].map((key) => {
          const size = isBlack(key) ? BLACK : WHITE;
          return (
            <Rect
              key={key}
              {...size}
              x={middleOf(key) - size.width / 2}
              rx={2}
              fill={isBlack(key) ? LIGHT.ink : LIGHT.page}
              stroke={palette.faintInk}
            />
          );
        })}
        {voicing.keys
          .filter((key) => key !== voicing.bassKey)
          .map((key) => (
            <Circle key={key} {...dotAt(key)} r={DOT_RADIUS} fill={inkOn(key)} />
          ))}
        <Circle
          {...dotAt(voicing.bassKey)}
          r={DOT_RADIUS - 1}
          fill="none"
          stroke={inkOn(voicing.bassKey)}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
