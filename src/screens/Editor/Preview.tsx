import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChartView } from "@/components/ChartView";
import { AppText } from "@/components/ui/AppText";
import { keyWords } from "@/hooks/keyWords";
import { useNotation } from "@/hooks/useNotation";
import { themedStyles } from "@/hooks/usePalette";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { chartLineFor } from "@/lib/editing/typingKeys";
import { FONT_SCALE, UNTOUCHED } from "@/lib/model/perfState";
import { BLANK_DETAILS, type SongFields } from "@/lib/model/song";
import { corners } from "@/themes/metrics";

interface PreviewProps extends Pick<
  SongFields,
  "body" | "germanNames" | "defaultCapo" | "writtenChords"
> {
  songKey: SongFields["key"];
  cursorLine: number | null;
}

/**
 * The text as a chart, in the song's own key and capo. It shows the guitar part whatever the player
 * reads on stage, since that part's chords are the ones being typed.
 */
export const Preview = memo(function Preview({
  body,
  germanNames,
  songKey: key,
  defaultCapo,
  writtenChords,
  cursorLine,
}: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const notation = useNotation();
  const { songInKey, chart } = useMemo(() => {
    const song = { ...BLANK_DETAILS, body, germanNames, key, defaultCapo, writtenChords };
    const inKey = putSongInKey(song, UNTOUCHED, null, { ...notation, part: "guitar" });
    return { songInKey: inKey, chart: chartOf(inKey) };
  }, [body, germanNames, key, defaultCapo, writtenChords, notation]);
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
});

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
