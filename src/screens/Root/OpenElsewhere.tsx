import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { themedStyles } from "@/hooks/usePalette";
import { takeOverSongbook } from "@/services/songbookLock";

/** All that a browser's tab shows while another tab has the songbook. */
export function OpenElsewhere(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const [refused, setRefused] = useState(false);

  async function takeOver(): Promise<void> {
    setAsking(true);
    if (await takeOverSongbook()) return;
    setAsking(false);
    setRefused(true);
  }

  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon={refused ? "warning" : "copy"}
        title={t("browser.elsewhere.title")}
        hint={t(refused ? "browser.elsewhere.unsaved" : "browser.elsewhere.hint")}
      >
        <Button
          kind="primary"
          label={t("browser.elsewhere.takeOver")}
          disabled={asking}
          onPress={takeOver}
        />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
