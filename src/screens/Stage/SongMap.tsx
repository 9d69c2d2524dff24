import { memo, useEffect, useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useChartWords } from "@/hooks/useChartWords";
import { themedStyles } from "@/hooks/usePalette";
import { BOLD } from "@/lib/chordpro/lines";
import type { PlayedSection } from "@/lib/chordpro/parsedSong";
import { faceFor, hasJapanese } from "@/lib/layout/faces";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import { corners, GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";

const HEIGHT = 38;
const CHIP_HEIGHT = 26;
const FONT_SIZE = 15;
const GAP = 4;
const PADDING = 6;
/** Chips narrow so that a whole song fits the row. One that still does not fit scrolls. */
const CHIP_WIDTH = { least: 34, most: 64 };
/** A very long song's map is drawn in stretches of this many sections, three at a time. */
const STRETCH = 16;

export function mapHeight(growth: number): number {
  return Math.round(HEIGHT * growth);
}

function chipWidths(names: string[], room: number, growth: number): number[] {
  const needed = names.map((name) => {
    const text = widthOf(name, bundledFonts(faceFor(BOLD, hasJapanese(name))), FONT_SIZE * growth);
    return Math.max(CHIP_WIDTH.least, Math.ceil(text) + 2 * PADDING + GAP);
  });
  const spare = Math.max(0, Math.floor((room - sum(needed)) / names.length));
  return needed.map((width) => Math.max(width, Math.min(width + spare, CHIP_WIDTH.most * growth)));
}

function sum(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

interface ChipProps {
  /** Its place in the playing order. */
  index: number;
  chorus: boolean;
  name: string;
  label: string;
  lit: boolean;
  width: number;
  growth: number;
  onJump: (section: number) => void;
}

/** A chorus is round and has the accent colour, and any other section is square. No name has that colour, or C would read as a chord. */
const Chip = memo(function Chip(props: ChipProps): ReactElement {
  const { index, chorus, name, label, lit, width, growth, onJump } = props;
  const styles = useStyles();
  const look = chorus ? [styles.chorus, lit && styles.litChorus] : lit && styles.lit;
  return (
    <Touchable
      aria-label={label}
      aria-selected={lit}
      style={[styles.target, { width }]}
      onPress={() => onJump(index)}
    >
      <View style={[styles.chip, look, { height: CHIP_HEIGHT * growth }]}>
        <AppText
          variant="control"
          ink={lit ? "page" : "aside"}
          allowFontScaling={false}
          style={{ fontSize: FONT_SIZE * growth }}
        >
          {name}
        </AppText>
      </View>
    </Touchable>
  );
});

interface SongMapProps {
  sections: PlayedSection[];
  /** The first and the last of the sections on screen, as indexes. */
  firstLit: number;
  lastLit: number;
  width: number;
  growth: number;
  onJump: (section: number) => void;
}

/** One row of short section names in playing order, such as V1 C V2 C B C. */
export const SongMap = memo(function SongMap(props: SongMapProps): ReactElement {
  const { sections, firstLit, lastLit, width, growth, onJump } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useChartWords();
  const row = useRef<ScrollView>(null);
  const room = width - 2 * GUTTER + GAP;
  const start = Math.max(0, Math.floor(firstLit / STRETCH) - 1) * STRETCH;
  const { drawn, names, widths } = useMemo(() => {
    const stretches = sections.slice(start, start + 3 * STRETCH);
    const short = stretches.map(words.shortSectionName);
    return { drawn: stretches, names: short, widths: chipWidths(short, room, growth) };
  }, [sections, start, words, room, growth]);

  // A map that is wider than the screen keeps what is lit a quarter of the way in.
  const x = Math.max(
    0,
    Math.min(sum(widths) - room, sum(widths.slice(0, firstLit - start)) - room / 4),
  );
  const overflows = sum(widths) > room;
  function scrollToLit(): void {
    if (overflows) row.current?.scrollTo({ x, animated: false });
  }
  useEffect(scrollToLit, [x, overflows, drawn]);

  const overhang = Math.min(0, (mapHeight(growth) - STAGE_TOUCH_TARGET) / 2);
  return (
    <View
      role="navigation"
      aria-label={t("stage.map")}
      testID="fixed-size"
      style={[styles.map, { height: mapHeight(growth) }]}
    >
      <ScrollView
        ref={row}
        testID="user-text"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginVertical: overhang }}
        contentContainerStyle={styles.row}
        onContentSizeChange={scrollToLit}
      >
        {drawn.map((section, index) => (
          <Chip
            key={index}
            index={start + index}
            chorus={section.kind === "chorus"}
            name={names[index] ?? ""}
            label={words.sectionName(section)}
            lit={start + index >= firstLit && start + index <= lastLit}
            width={widths[index] ?? 0}
            growth={growth}
            onJump={onJump}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  // The touch targets hang over the header and the chart, to be of full size in a lower row.
  map: { zIndex: 1, borderBottomWidth: 1, borderBottomColor: palette.outline },
  row: { paddingHorizontal: GUTTER - GAP / 2 },
  target: { paddingHorizontal: GAP / 2, justifyContent: "center" },
  chip: {
    borderRadius: 5,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
  lit: { backgroundColor: palette.lyric },
  chorus: {
    ...corners("round"),
    borderWidth: 2,
    borderColor: palette.chord,
    backgroundColor: palette.page,
  },
  litChorus: { backgroundColor: palette.chord },
}));
