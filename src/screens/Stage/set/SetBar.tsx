import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { keyWords } from "@/hooks/keyWords";
import { useListedItem } from "@/hooks/useListedSongs";
import { themedStyles } from "@/hooks/usePalette";
import { useSpoken } from "@/hooks/useSpoken";
import { songEntries } from "@/lib/model/setlist";
import { seguesOn } from "@/lib/model/sets";
import { GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { useStage } from "../stageStore";
import { FirstLine, firstLineHeight } from "./FirstLine";
import type { SetPosition } from "./useStageQueue";

const FONT_SIZE = 16;
const LINE_HEIGHT = 21;
const PADDING = 3;
/** From this width on, the next song, its key and its note share one line, or stand beside a segue's line. */
const WIDE = 700;
const FIRST_LINE_SHARE = 0.55;

/** The bar's height while the next song has no note. On a narrow screen, a note adds one line. */
export function setBarHeight(
  { setlist, item }: SetPosition,
  growth: number,
  width: number,
): number {
  const twoLines = 2 * (Math.round(LINE_HEIGHT * growth) + PADDING) + 1;
  const facts = Math.max(STAGE_TOUCH_TARGET, twoLines);
  // A request that ends a segue leaves its room, so that a fitted chart keeps its size.
  if (!seguesOn(setlist.entries, setlist.entries.indexOf(item))) return facts;
  return firstLineHeight(growth) + (width >= WIDE ? 2 * PADDING + 1 : facts);
}

/** "3 / 12" for a song of the setlist. A request and a break have no number. */
function describePlace({ setlist, item }: SetPosition, t: TFunction): string {
  if (item.kind === "break") return t("set.break");
  const entries = songEntries(setlist.entries);
  const place = entries.findIndex(({ id }) => id === item.id) + 1;
  return place === 0 ? t("set.request") : t("set.place", { place, total: entries.length });
}

interface SetBarProps {
  position: SetPosition;
  /** How much larger than usual the text is, so that it keeps up with the chart. */
  growth: number;
  width: number;
  onPress: () => void;
}

/** The place in the set and what comes next. A tap opens the running order. */
export const SetBar = memo(function SetBar({
  position,
  growth,
  width,
  onPress,
}: SetBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { item, next, over, segues, alphabet } = position;
  // Its room is kept all through the song, but any earlier its chords could be played by mistake.
  const showsFirstLine = useStage(({ endShown }) => segues && endShown);
  const ending = over || item.kind === "break" ? "set.over" : "set.last";
  const { name, notes, songInKey } = useListedItem(next);
  const whatComes = next ? t(segues ? "set.segue.into" : "set.next", { title: name }) : t(ending);
  useSpoken(whatComes);
  const oneLine = width >= WIDE && !segues;
  const sideBySide = width >= WIDE && segues;
  const ink = over ? "page" : "lyric";
  const line = {
    allowFontScaling: false,
    style: { fontSize: FONT_SIZE * growth, lineHeight: Math.round(LINE_HEIGHT * growth) },
  };
  return (
    <Touchable
      testID="set-bar"
      accessibilityHint={t("setlists.runningOrder")}
      style={[
        styles.bar,
        { minHeight: setBarHeight(position, growth, width) },
        sideBySide && styles.sideBySide,
        over && styles.over,
      ]}
      onPress={onPress}
    >
      <View style={[styles.facts, sideBySide && styles.next]}>
        <AppText variant="strong" ink={ink} allowFontScaling={false}>
          {describePlace(position, t)}
        </AppText>
        <View
          testID={next ? "user-text" : undefined}
          aria-live="polite"
          style={[styles.next, oneLine && styles.oneLine]}
        >
          <View style={oneLine && styles.title}>
            <AppText variant="control" ink={ink} numberOfLines={next ? 1 : 2} {...line}>
              {whatComes}
            </AppText>
          </View>
          {next?.kind === "song" && (
            <AppText variant="control" ink="chord" numberOfLines={1} {...line}>
              {(songInKey && keyWords(songInKey, t, alphabet).brief) || " "}
            </AppText>
          )}
          {notes !== "" && (
            <View style={oneLine && styles.note}>
              <AppText ink="aside" numberOfLines={1} {...line}>
                {notes}
              </AppText>
            </View>
          )}
        </View>
        <Icon name="up" ink={ink} />
      </View>
      {showsFirstLine && songInKey && (
        <FirstLine
          songInKey={songInKey}
          width={sideBySide ? FIRST_LINE_SHARE * width : width}
          growth={growth}
        />
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingVertical: PADDING,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    justifyContent: "center",
  },
  facts: { paddingHorizontal: GUTTER, flexDirection: "row", alignItems: "center", gap: 14 },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  over: { backgroundColor: palette.lyric },
  next: { flex: 1 },
  oneLine: { flexDirection: "row", gap: 14 },
  title: { maxWidth: "55%" },
  note: { flex: 1 },
}));
