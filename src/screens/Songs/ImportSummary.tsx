import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { NeedsALookButton } from "@/components/NeedsALookButton";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import type { Outcome } from "@/lib/transfer/plan/plan";
import { GUTTER } from "@/themes/metrics";
import { ImportOutcome } from "./ImportOutcome";
import { ImportSettingsOffer } from "./ImportSettingsOffer";

/** What needs the user's attention comes first, since hundreds of added songs would bury it. */
const GROUPS = [
  "failed",
  "skipped",
  "setlists",
  "updated",
  "replaced",
  "kept",
  "older",
  "added",
  "present",
] as const;

/** After more rows than this, the last group starts out of sight, so all the totals come first. */
const ROWS_IN_SIGHT = 8;

function groupOf({ result, isSetlist }: Outcome): (typeof GROUPS)[number] {
  return isSetlist && result !== "failed" ? "setlists" : result;
}

function headingOf(group: (typeof GROUPS)[number], total: number, t: TFunction): string {
  return t(`importing.group.${group}`, { total, limit: FREE_SONG_LIMIT });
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
  const newIds = sections
    .filter(({ key }) => key === "added" || key === "updated" || key === "replaced")
    .flatMap(({ data }) => data.flatMap(({ id }) => id ?? []));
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
      <ImportSettingsOffer />
      <NeedsALookButton songIds={newIds} style={styles.look} />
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
        renderItem={({ item }) => <ImportOutcome outcome={item} namesFile={namesFiles} />}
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
  look: { marginTop: 8 },
  done: { margin: GUTTER },
});
