import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RoundButton } from "@/components/ui/RoundButton";
import { useSongs } from "@/stores/songs";
import { Banner } from "./Banner";

/** Shown at every start while songs are missing, so that nobody finds out at the gig. */
export function ReadProblems(): ReactElement | null {
  const { t } = useTranslation();
  const failed = useSongs((state) => state.listFailed);
  const unreadable = useSongs((state) => state.unreadable);
  const [dismissed, setDismissed] = useState(false);
  const messages = (["damaged", "newer"] as const).flatMap((kind): string[] => {
    const count = unreadable.filter(({ problem }) => problem === kind).length;
    return count > 0 ? [t(`songs.unreadable.${kind}`, { count })] : [];
  });
  if (failed) messages.push(t("songs.listFailed"));
  if (messages.length === 0 || dismissed) return null;
  return (
    <Banner role="alert">
      <AppText variant="secondary" ink="danger" style={styles.words}>
        {messages.join(" ")}
      </AppText>
      <RoundButton icon="close" label={t("common.dismiss")} onPress={() => setDismissed(true)} />
    </Banner>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
