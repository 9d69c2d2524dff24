import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { keyWords } from "@/hooks/keyWords";
import { describeBreak } from "@/hooks/setlistWords";
import { useListedItem } from "@/hooks/useListedSongs";
import { songEntries } from "@/lib/model/setlist";
import { summaryOf, useSongs } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import type { StageQueue } from "./useStageQueue";

/** What the stage shows during a break: its name, and the song to get ready for. */
export function BreakPage({ queue }: { queue: StageQueue }): ReactElement | null {
  const { t } = useTranslation();
  const { item, items = [], alphabet } = queue.position ?? {};
  // Another break may come first, or a song that cannot be opened.
  const later = items.slice(items.findIndex(({ id }) => id === item?.id) + 1);
  const next = useSongs(() => songEntries(later).find(({ songId }) => summaryOf(songId)));
  const { name, notes, songInKey } = useListedItem(next ?? null);
  if (item?.kind !== "break") return null;
  return (
    <ScrollView testID="break-page" contentContainerStyle={styles.page}>
      <AppText variant="heading" role="heading" ink="aside" style={styles.centred}>
        {describeBreak(item, t)}
      </AppText>
      {next && (
        <Touchable style={styles.next} onPress={() => queue.jumpTo(next.id)}>
          <AppText variant="label" ink="aside" style={styles.centred}>
            {t("set.afterBreak")}
          </AppText>
          <AppText variant="title" ink="lyric" style={styles.centred}>
            {name}
          </AppText>
          <AppText variant="title" ink="chord" style={styles.centred}>
            {songInKey && keyWords(songInKey, t, alphabet).brief}
          </AppText>
          {notes !== "" && (
            <AppText ink="aside" style={[styles.centred, styles.note]}>
              {notes}
            </AppText>
          )}
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: GUTTER, justifyContent: "center", gap: 32 },
  next: { gap: 6 },
  centred: { textAlign: "center" },
  note: { fontSize: 21, lineHeight: 27 },
});
