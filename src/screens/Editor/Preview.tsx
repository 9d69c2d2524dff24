import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import { ChartView } from "@/components/ChartView";
import { AppText } from "@/components/ui/AppText";
import { keyWords } from "@/hooks/keyWords";
import { themedStyles } from "@/hooks/usePalette";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { chartLineFor } from "@/lib/editing/typingKeys";
import { FONT_SCALE, UNTOUCHED } from "@/lib/model/perfState";
import type { SongFields } from "@/lib/model/song";
import { corners } from "@/themes/metrics";
import { useEditorNotation } from "./useEditorNotation";

interface PreviewProps {
  song: SongFields;
  cursorLine: number | null;
}

/** Typing in a box that no chord depends on, such as the title, does not redraw the chart. */
function showsTheSame(one: PreviewProps, other: PreviewProps): boolean {
  const [first, second] = [one, other].map(({ song, cursorLine }) => {
    const { body, germanNames, writtenChords, key: heard, defaultCapo, reading } = song;
    return { body, germanNames, writtenChords, heard, defaultCapo, ...reading, cursorLine };
  });
  return shallow(first, second);
}

/** The text as a chart, in its own order and in the song's own key and capo. */
export const Preview = memo(function Preview({ song, cursorLine }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const notation = useEditorNotation();
  const { songInKey, chart } = useMemo(() => {
    const inKey = putSongInKey({ ...song, order: null }, UNTOUCHED, null, notation);
    return { songInKey: inKey, chart: chartOf(inKey) };
  }, [song, notation]);
  return (
    <View style={styles.pane}>
      <View style={styles.caption}>
        <AppText variant="secondary" role="heading">
          {t("editor.preview")}
        </AppText>
        <AppText variant="secondary" ink="ink" testID="preview-key">
          {keyWords(songInKey, t).full}
        </AppText>
      </View>
      <ChartView
        chart={chart}
        fontScale={FONT_SCALE.min}
        line={cursorLine === null ? null : chartLineFor(chart.lines, cursorLine)}
        style={styles.chart}
      />
    </View>
  );
}, showsTheSame);

const useStyles = themedStyles((palette) => ({
  pane: { flex: 1, gap: 4 },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  chart: {
    ...corners("small"),
    flex: 1,
    borderWidth: 1,
    borderColor: palette.outline,
    overflow: "hidden",
  },
}));
