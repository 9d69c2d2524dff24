import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useChartWords } from "@/hooks/useChartWords";
import { putSong } from "@/lib/model/change";
import { asClock, type Song } from "@/lib/model/song";
import type { Timing } from "@/lib/model/timing";
import { signed } from "@/lib/music/note";
import { firstSungSection, sectionStarts, withStartMoved } from "@/lib/stage/timing/sectionStarts";
import { lengthsOf, timingOf } from "@/lib/stage/timing/storedTiming";
import { commitAtOnce, type CommitOptions } from "@/stores/saving";
import { GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { closeSheet } from "../stageStore";
import type { PlayedSong } from "./rehearsal";

/** In seconds. */
const STEPS = [-5, -1, 1, 5];

function saveTiming(song: Song, timing: Timing | null, options?: CommitOptions): void {
  commitAtOnce([putSong({ ...song, timing, updatedAt: new Date().toISOString() })], options);
}

function SectionStarts({ played, timing }: { played: PlayedSong; timing: Timing }): ReactElement {
  const { t } = useTranslation();
  const words = useChartWords();
  const [open, setOpen] = useState<number | null>(null);
  const timeline = played.timeline();
  const lengths = lengthsOf(timing, timeline);

  function move(index: number, seconds: number): void {
    const moved = withStartMoved(timeline, lengths, index, seconds);
    saveTiming(played.song, timingOf(moved, timeline, timing));
  }

  function forget(): void {
    closeSheet();
    saveTiming(played.song, null, { undo: (say) => say("timing.forgotten") });
  }

  function drawRow(second: number, index: number): ReactElement {
    const section = timeline.played[index]?.section;
    return (
      <View style={styles.rows}>
        <ListRow
          testID="timed-section"
          aria-expanded={index === open}
          title={section ? words.sectionName(section) : t("timing.end")}
          detail={section?.opening}
          trailing={<AppText variant="heading">{asClock(Math.round(second))}</AppText>}
          onPress={() => setOpen(index)}
        />
        {index === open && (
          <View style={styles.steps}>
            {STEPS.map((seconds) => (
              <Button
                key={seconds}
                label={t("timing.step", { seconds: signed(seconds) })}
                style={styles.step}
                onPress={() => move(index, seconds)}
              />
            ))}
          </View>
        )}
        {index === open && index === firstSungSection(timeline) && (
          <AppText variant="secondary">{t("timing.movesAll")}</AppText>
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={sectionStarts(timeline, lengths)}
      initialNumToRender={20}
      renderItem={({ item, index }) => drawRow(item, index)}
      contentContainerStyle={[styles.rows, styles.inset]}
      ListHeaderComponent={<AppText variant="secondary">{t("timing.hint")}</AppText>}
      ListFooterComponent={
        <Button kind="danger" label={t("timing.forget")} style={styles.forget} onPress={forget} />
      }
    />
  );
}

/** When each section starts, to correct or forget. With no timing, it says how to get one. */
export function TimingSheet({ played }: { played: PlayedSong }): ReactElement {
  const { t } = useTranslation();
  const { timing } = played.song;
  return (
    <Sheet title={t("timing.title")} tall={timing !== null} onClose={closeSheet}>
      {timing ? (
        <SectionStarts played={played} timing={timing} />
      ) : (
        <AppText>{t("timing.none")}</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  inset: { padding: GUTTER, paddingTop: 4 },
  steps: { flexDirection: "row", gap: 8 },
  step: { flex: 1, minHeight: STAGE_TOUCH_TARGET, paddingHorizontal: 4 },
  forget: { marginTop: 8, minHeight: STAGE_TOUCH_TARGET },
});
