import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChartView } from "@/components/ChartView";
import { AppText } from "@/components/ui/AppText";
import { useNotation } from "@/hooks/useNotation";
import { themedStyles } from "@/hooks/usePalette";
import { buildChart } from "@/lib/chart/buildChart";
import { resolveKeyAndCapo, type ChartSource } from "@/lib/chart/keyAndCapo";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { FONT_SCALE, UNTOUCHED } from "@/lib/model/perfState";
import { corners } from "@/themes/metrics";

interface PreviewProps extends Omit<ChartSource, "key"> {
  parsed: ParsedSong;
  songKey: ChartSource["key"];
  height: number;
}

/** The song as the stage will first show it. */
export const Preview = memo(function Preview({
  parsed,
  songKey: key,
  defaultCapo,
  writtenChords,
  height,
}: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const notation = useNotation();
  const chart = useMemo(() => {
    const song = { key, defaultCapo, writtenChords };
    return buildChart(parsed, song, resolveKeyAndCapo(parsed, song, UNTOUCHED, null), notation);
  }, [parsed, key, defaultCapo, writtenChords, notation]);
  return (
    <View style={styles.pane}>
      <AppText variant="secondary" role="heading">
        {t("editor.preview")}
      </AppText>
      <ChartView chart={chart} fontScale={FONT_SCALE.min} style={[styles.chart, { height }]} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  pane: { gap: 4 },
  chart: { ...corners("small"), borderWidth: 1, borderColor: palette.outline, overflow: "hidden" },
}));
