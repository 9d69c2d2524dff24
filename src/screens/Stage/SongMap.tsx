import { memo, useEffect, useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useChartWords } from "@/hooks/useChartWords";
import { themedStyles } from "@/hooks/usePalette";
import type { PlayedSection } from "@/lib/chordpro/parsedSong";
import { faceFor, hasJapanese } from "@/lib/layout/faces";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import { GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";

const HEIGHT = 26;
const FONT_SIZE = 13;
const PADDING = 5;
/** A target reaches this far into the header, and the rest into the chart. */
const REACH_ABOVE = 8;
/** Targets narrow so that a whole song fits the row. One that still does not fit scrolls. */
const TARGET_WIDTH = { least: STAGE_TOUCH_TARGET, most: 64 };
/** A very long song's map is drawn in stretches of this many sections, three at a time. */
const STRETCH = 16;

export function mapHeight(growth: number): number {
  return Math.round(HEIGHT * growth);
}

function targetWidths(names: string[], room: number, growth: number): number[] {
  const needed = names.map((name) => {
    const text = widthOf(name, bundledFonts(faceFor(0, hasJapanese(name))), FONT_SIZE * growth);
    return Math.max(TARGET_WIDTH.least, Math.ceil(text) + 2 * PADDING);
  });
  const spare = Math.max(0, Math.floor((room - sum(needed)) / names.length));
  return needed.map((width) =>
    Math.max(width, Math.min(width + spare, TARGET_WIDTH.most * growth)),
  );
}

function sum(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

interface StopProps {
  /** Its place in the playing order. */
  index: number;
  name: string;
  label: string;
  lit: boolean;
  width: number;
  growth: number;
  onJump: (section: number) => void;
}

/** One section's name. The line under the map is drawn stronger for the sections on screen. */
const Stop = memo(function Stop(props: StopProps): ReactElement {
  const { index, name, label, lit, width, growth, onJump } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={lit}
      style={[styles.target, { width }]}
      onPress={() => onJump(index)}
    >
      <View style={[styles.name, lit && styles.lit, { height: mapHeight(growth) }]}>
        <AppText
          ink={lit ? "lyric" : "aside"}
          allowFontScaling={false}
          style={{ fontSize: FONT_SIZE * growth, lineHeight: mapHeight(growth) - 4 }}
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

/** One row of short section names in playing order, such as V1 Ch V2 Ch Br Ch. */
export const SongMap = memo(function SongMap(props: SongMapProps): ReactElement {
  const { sections, firstLit, lastLit, width, growth, onJump } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useChartWords();
  const row = useRef<ScrollView>(null);
  const room = width - 2 * GUTTER;
  const start = Math.max(0, Math.floor(firstLit / STRETCH) - 1) * STRETCH;
  const { drawn, names, widths } = useMemo(() => {
    const stretches = sections.slice(start, start + 3 * STRETCH);
    const short = stretches.map(words.shortSectionName);
    return { drawn: stretches, names: short, widths: targetWidths(short, room, growth) };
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

  const reachBelow = STAGE_TOUCH_TARGET - REACH_ABOVE - mapHeight(growth);
  return (
    <View
      role="navigation"
      aria-label={t("stage.map")}
      testID="fixed-size"
      style={[styles.map, { height: mapHeight(growth) }]}
    >
      <View style={styles.rule} />
      <ScrollView
        ref={row}
        testID="user-text"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginTop: -REACH_ABOVE, marginBottom: -reachBelow }}
        contentContainerStyle={styles.row}
        onContentSizeChange={scrollToLit}
      >
        {drawn.map((section, index) => (
          <Stop
            key={index}
            index={start + index}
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
  map: { zIndex: 1 },
  rule: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: palette.outline,
  },
  row: { paddingHorizontal: GUTTER },
  target: { height: STAGE_TOUCH_TARGET, paddingTop: REACH_ABOVE },
  name: { alignItems: "center" },
  lit: { borderBottomWidth: 2, borderBottomColor: palette.aside },
}));
