import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import { FAILURE_LIMITS } from "@/lib/transfer/importFailure";
import type { Outcome } from "@/stores/importing";
import { GUTTER } from "@/themes/metrics";

/** What needs the user's attention comes first, since hundreds of added songs would bury it. */
const GROUPS = ["failed", "skipped", "added", "present"] as const;

function noteOn(outcome: Outcome, t: TFunction): string | null {
  if (outcome.result === "failed") return t(`importing.failure.${outcome.reason}`, FAILURE_LIMITS);
  const { writtenChords, defaultCapo } = outcome.song;
  if (outcome.result !== "added" || !outcome.namesCapo) return null;
  return t(`importing.reading.${writtenChords}`, { capo: defaultCapo });
}

function OutcomeRow({ outcome }: { outcome: Outcome }): ReactElement {
  const note = noteOn(outcome, useTranslation().t);
  return (
    <View style={styles.row}>
      <View testID="user-text">
        <AppText variant="strong">{outcome.song?.title ?? outcome.file}</AppText>
        {outcome.song && <AppText variant="secondary">{outcome.file}</AppText>}
      </View>
      {note && (
        <AppText variant="secondary" ink={outcome.result === "failed" ? "danger" : "ink"}>
          {note}
        </AppText>
      )}
    </View>
  );
}

interface ImportSummaryProps {
  outcomes: Outcome[];
  stopped: boolean;
  onClose: () => void;
}

export function ImportSummary({ outcomes, stopped, onClose }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const sections = GROUPS.map((key) => ({
    key,
    data: outcomes.filter(({ result }) => result === key),
  })).filter(({ data }) => data.length > 0);
  return (
    <Sheet tall title={t("importing.title")} onClose={onClose}>
      <SectionList
        sections={sections}
        style={styles.list}
        contentContainerStyle={styles.rows}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={stopped ? <AppText>{t("importing.stopped")}</AppText> : null}
        renderSectionHeader={({ section: { key, data } }) => (
          <AppText variant="label" role="heading" style={styles.heading}>
            {t(`importing.group.${key}`, { total: data.length, limit: FREE_SONG_LIMIT })}
          </AppText>
        )}
        renderItem={({ item }) => <OutcomeRow outcome={item} />}
      />
      <Button kind="primary" label={t("common.done")} style={styles.done} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { paddingHorizontal: GUTTER },
  heading: { paddingTop: 16 },
  row: { paddingVertical: 6 },
  done: { margin: GUTTER },
});
