import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { RoundButton } from "@/components/ui/RoundButton";
import { useSetlists } from "@/stores/setlists";
import { useSongs } from "@/stores/songs";
import { Banner } from "./Banner";
import { UnreadableSheet, unreadableName, type UnreadableItem } from "./UnreadableSheet";

function describe(items: UnreadableItem[], t: TFunction): string | null {
  const [first] = items;
  if (!first) return null;
  return items.length === 1
    ? t("storage.unreadable.single", { title: unreadableName(first, t) })
    : t("storage.unreadable.several", { total: items.length });
}

/** Shown at every start while songs or setlists are missing, so that nobody finds out at the gig. */
export function ReadProblems(): ReactElement | null {
  const { t } = useTranslation();
  const listFailed = useSongs((state) => state.listFailed);
  const songs = useSongs((state) => state.unreadable);
  const setlists = useSetlists((state) => state.unreadable);
  const [dismissed, setDismissed] = useState<string | null>(null);
  const [showing, setShowing] = useState(false);
  const items = [
    ...songs.map((song) => ({ ...song, kind: "song" as const })),
    ...setlists.map((setlist) => ({ ...setlist, kind: "setlist" as const })),
  ];
  if (showing && items.length === 0) setShowing(false);
  const message = listFailed ? t("songs.listFailed") : describe(items, t);
  if (message === null || message === dismissed) return null;
  return (
    <Banner role="alert">
      <AppText variant="secondary" ink="danger" style={styles.words}>
        {message}
      </AppText>
      {items.length > 0 && (
        <Button label={t("storage.unreadable.show")} onPress={() => setShowing(true)} />
      )}
      <RoundButton icon="close" label={t("common.dismiss")} onPress={() => setDismissed(message)} />
      {showing && <UnreadableSheet items={items} onClose={() => setShowing(false)} />}
    </Banner>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
