import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";
import { barresOf, type Fingering, MUTED, OPEN } from "@/lib/fingering/fingering";
import { FONT_FAMILY } from "@/themes/fonts";
import { DOT_RADIUS, type Neck, neckFor, WIDTH } from "./geometry";
import { spokenFingering } from "./spoken";

const MARK_RADIUS = 4.5;
const FIGURE = { fontFamily: FONT_FAMILY.bold, fontSize: 13, textAnchor: "middle" } as const;
/** From a figure's middle down to its baseline. */
const FIGURE_DROP = 4.5;

interface PartProps {
  neck: Neck;
  fingering: Fingering;
}

function Board({ neck, fingering }: PartProps): ReactElement {
  const palette = usePalette();
  const { firstFret, frets, wireX, stringY } = neck;
  const wire = (fret: number): string =>
    `M${wireX(fret)} ${stringY(0)}V${stringY(fingering.frets.length - 1)}`;
  const strings = fingering.frets.map(
    (_, string) => `M${wireX(firstFret - 1)} ${stringY(string)}H${wireX(Math.max(...frets))}`,
  );
  return (
    <G>
      <Path
        d={[...strings, ...[firstFret - 1, ...frets].map(wire)].join("")}
        stroke={palette.faintInk}
      />
      {firstFret === 1 ? (
        <Path d={wire(0)} stroke={palette.ink} strokeWidth={4} strokeLinecap="round" />
      ) : (
        <Text {...FIGURE} x={neck.dotX(firstFret)} y={neck.height - 3} fill={palette.ink}>
          {firstFret}
        </Text>
      )}
    </G>
  );
}

function StringMark({ neck, fingering, string }: PartProps & { string: number }): ReactElement {
  const palette = usePalette();
  const fret = fingering.frets[string] ?? MUTED;
  const finger = fingering.fingers[string];
  const x = fret > OPEN ? neck.dotX(fret) : neck.markX;
  const y = neck.stringY(string);
  if (fret === MUTED) {
    const cross = `M${x - 4} ${y - 4}l8 8m0 -8l-8 8`;
    return <Path d={cross} stroke={palette.faintInk} strokeWidth={1.6} strokeLinecap="round" />;
  }
  if (fret === OPEN) {
    return (
      <Circle cx={x} cy={y} r={MARK_RADIUS} fill="none" stroke={palette.ink} strokeWidth={1.6} />
    );
  }
  return (
    <G>
      <Circle cx={x} cy={y} r={DOT_RADIUS} fill={palette.ink} />
      {finger ? (
        <Text {...FIGURE} x={x} y={y + FIGURE_DROP} fill={palette.reversedInk}>
          {finger}
        </Text>
      ) : null}
    </G>
  );
}

interface FingeringDiagramProps {
  /** The chord's name, for a screen reader. */
  name: string;
  fingering: Fingering;
  leftHanded: boolean;
}

/** Fills its parent's width. */
export function FingeringDiagram({
  name,
  fingering,
  leftHanded,
}: FingeringDiagramProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const neck = neckFor(fingering.frets, leftHanded);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenFingering(t, name, fingering)}
      style={{ aspectRatio: WIDTH / neck.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${neck.height}`}>
        <Board neck={neck} fingering={fingering} />
        {barresOf(fingering).map(({ fret, from, to }) => (
          <Path
            key={from}
            d={`M${neck.dotX(fret)} ${neck.stringY(from)}V${neck.stringY(to)}`}
            stroke={palette.ink}
            strokeWidth={DOT_RADIUS * 2}
          />
        ))}
        {fingering.frets.map((_, string) => (
          <StringMark key={string} neck={neck} fingering={fingering} string={string} />
        ))}
      </Svg>
    </View>
  );
}
