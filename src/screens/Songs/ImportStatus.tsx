import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { usePalette } from "@/hooks/usePalette";
import { usePaywall } from "@/hooks/usePaywall";
import { closeSummary, importSkipped, stopImport, useImport } from "@/stores/importing";
import { Banner } from "./Banner";
import { ImportSummary } from "./ImportSummary";

/** An import's progress, then its summary, then the Paywall if the limit left songs out. */
export function ImportStatus(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const offerPro = usePaywall();
  const focused = useIsFocused();
  const state = useImport();

  async function finish(): Promise<void> {
    const skipped = closeSummary();
    if (skipped.length > 0 && (await offerPro("songs"))) await importSkipped(skipped);
  }

  // The summary waits for this tab: a long import may end while a chart is on the stage.
  if (state.phase === "summary" && focused) {
    return <ImportSummary outcomes={state.outcomes} stopped={state.stopped} onClose={finish} />;
  }
  if (state.phase !== "running") return null;
  return (
    <Banner>
      <ActivityIndicator color={palette.ink} />
      <AppText variant="secondary" style={styles.words}>
        {t("importing.progress", { songs: state.songsRead })}
      </AppText>
      <Button label={t("importing.stop")} onPress={stopImport} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
