import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { closeSummary, stopImport } from "@/actions/importing";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { usePalette } from "@/hooks/usePalette";
import { usePaywall } from "@/hooks/usePaywall";
import { useImport } from "@/stores/importStatus";
import { Banner } from "./Banner";
import { ImportQuestion } from "./ImportQuestion";
import { ImportSummary } from "./ImportSummary";

function RunningImport(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const offerPro = usePaywall();
  const focused = useIsFocused();
  const { songsRead, stopped, question, summary } = useImport();

  function finish(): void {
    if (closeSummary()) void offerPro("songs");
  }

  // Sheets wait for this tab: a long import may reach them while a chart is on the stage.
  if (focused && question) return <ImportQuestion {...question} />;
  if (songsRead === null)
    return focused && summary ? (
      <ImportSummary outcomes={summary} stopped={stopped} onClose={finish} />
    ) : null;
  return (
    <Banner>
      <ActivityIndicator color={palette.ink} />
      <AppText variant="secondary" style={styles.words}>
        {t("importing.progress", { songs: songsRead })}
      </AppText>
      <Button label={t("importing.stop")} onPress={stopImport} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});

/** An import's progress and questions, then its summary, then the Paywall if the limit left songs out. */
export function ImportStatus(): ReactElement | null {
  const idle = useImport(({ songsRead, summary }) => songsRead === null && summary === null);
  return idle ? null : <RunningImport />;
}
