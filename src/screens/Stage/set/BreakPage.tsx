import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touchable } from "@/components/ui/Touchable";
import { keyWords } from "@/hooks/keyWords";
import { describeBreak } from "@/hooks/setlistWords";
import { useListedItem } from "@/hooks/useListedSongs";
import { songEntries } from "@/lib/model/setlist";
import { summaryOf, useSongs } from "@/stores/songs";
import { GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import type { StageQueue } from "./useStageQueue";

interface BreakPageProps {
  queue: StageQueue;
  onClose: () => void;
}

/** What the stage shows during a break: its name, and the song to get ready for. */
export function BreakPage({ queue, onClose }: BreakPageProps): ReactElement | null {
  const { t } = useTranslation();
  const { item, items = [] } = queue.position ?? {};
  // Another break may come first, or a song that cannot be opened.
  const later = items.slice(items.findIndex(({ id }) => id === item?.id) + 1);
  const next = useSongs(() => songEntries(later).find(({ songId }) => summaryOf(songId)));
  const { name, notes, songInKey } = useListedItem(next ?? null);
  if (item?.kind !== "break") return null;
  return (
    <View testID="break-page" style={styles.fill}>
      <ScrollView contentContainerStyle={styles.page}>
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
              {songInKey && keyWords(songInKey, t).brief}
            </AppText>
            {notes !== "" && (
              <AppText ink="aside" style={[styles.centred, styles.note]}>
                {notes}
              </AppText>
            )}
          </Touchable>
        )}
      </ScrollView>
      <RoundButton
        icon="close"
        label={t("stage.close")}
        size={STAGE_TOUCH_TARGET}
        style={styles.close}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, padding: GUTTER, justifyContent: "center", gap: 32 },
  next: { gap: 6 },
  centred: { textAlign: "center" },
  note: { fontSize: 21, lineHeight: 27 },
  close: { alignSelf: "flex-start", margin: 8 },
});
