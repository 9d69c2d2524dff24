import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useImport } from "@/stores/importStatus";
import { commitAtOnce } from "@/stores/saving";
import { useSettings } from "@/stores/settings";

/** A backup may be another player's, so its settings are offered and never taken unasked. */
export function ImportSettingsOffer(): ReactElement | null {
  const { t } = useTranslation();
  const settings = useImport((status) => status.settings);
  if (!settings) return null;
  return (
    <Card style={styles.card}>
      <AppText>{t("backup.settings.offer")}</AppText>
      <Button
        label={t("backup.settings.use")}
        onPress={() => {
          useImport.setState({ settings: null });
          commitAtOnce(useSettings.put(settings), {
            undo: (words) => words("backup.settings.used"),
          });
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8, padding: 14, gap: 10 },
});
