import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import { FAILURE_LIMITS } from "@/lib/transfer/importFailure";
import type { Outcome } from "@/stores/importing";
import { GUTTER } from "@/themes/metrics";

/** What needs the user's attention comes first, since hundreds of added songs would bury it. */
const GROUPS = ["failed", "skipped", "setlists", "replaced", "kept", "added", "present"] as const;

/** After more rows than this, the last group starts out of sight, so all the totals come first. */
const ROWS_IN_SIGHT = 8;

function groupOf({ result, isSetlist }: Outcome): (typeof GROUPS)[number] {
  return isSetlist && result !== "failed" ? "setlists" : result;
}

function headingOf(group: (typeof GROUPS)[number], total: number, t: TFunction): string {
  return group === "setlists" || group === "replaced" || group === "kept"
    ? t(`backup.group.${group}`, { total })
    : t(`importing.group.${group}`, { total, limit: FREE_SONG_LIMIT });
}

function noteOn({ result, isSetlist, reason, capoReading }: Outcome, t: TFunction): string | null {
  if (isSetlist && reason === "saveFailed") return t("setlists.saveFailed");
  if (reason) return t(`importing.failure.${reason}`, FAILURE_LIMITS);
  if (capoReading)
    return t(`importing.reading.${capoReading.writtenChords}`, { capo: capoReading.defaultCapo });
  return isSetlist && result !== "failed" && result !== "skipped"
    ? t(`backup.setlist.${result}`)
    : null;
}

function OutcomeRow({
  outcome,
  namesFile,
}: {
  outcome: Outcome;
  namesFile: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const note = noteOn(outcome, t);
  const title = outcome.title || (outcome.isSetlist && t("setlists.untitled"));
  return (
    <View style={styles.row}>
      <View testID="user-text">
        <AppText variant="strong">{title || outcome.file}</AppText>
        {title && namesFile ? <AppText variant="secondary">{outcome.file}</AppText> : null}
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
    data: outcomes.filter((outcome) => groupOf(outcome) === key),
  })).filter(({ data }) => data.length > 0);
  // The name of a backup or a sent set would be the same under every row.
  const namesFiles = outcomes.length === 1 || new Set(outcomes.map(({ file }) => file)).size > 1;
  const header = (
    <>
      {stopped && <AppText>{t("importing.stopped")}</AppText>}
      {outcomes.length - (sections.at(-1)?.data.length ?? 0) > ROWS_IN_SIGHT && (
        <Card testID="import-totals" style={styles.totals}>
          {sections.map(({ key, data }) => (
            <AppText key={key} ink={key === "failed" ? "danger" : "ink"}>
              {headingOf(key, data.length, t)}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
  return (
    <Sheet tall title={t("importing.title")} onClose={onClose}>
      <SectionList
        sections={sections}
        style={styles.list}
        contentContainerStyle={styles.rows}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        renderSectionHeader={({ section: { key, data } }) => (
          <AppText variant="label" role="heading" style={styles.heading}>
            {headingOf(key, data.length, t)}
          </AppText>
        )}
        renderItem={({ item }) => <OutcomeRow outcome={item} namesFile={namesFiles} />}
      />
      <Button kind="primary" label={t("common.done")} style={styles.done} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { paddingHorizontal: GUTTER },
  totals: { marginTop: 8, padding: 14, gap: 4 },
  heading: { paddingTop: 16 },
  row: { paddingVertical: 6 },
  done: { margin: GUTTER },
});
