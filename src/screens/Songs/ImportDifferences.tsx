import { diffWordsWithSpace } from "diff";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Conflict } from "@/lib/transfer/plan/plan";
import { useDifferenceWords } from "./importWords";

/** Two versions that differ in more than this have little in common, and the rest is only counted. */
const MOST_SHOWN = 30;
const MOST_LINES = 12;
const MOST_CHANGED_WORDS = 100;

/** One side's lines, so that a single changed chord is seen at a glance. */
function withChangesInBold(mine: string, theirs: string, isMine: boolean): ReactNode {
  const parts = diffWordsWithSpace(mine, theirs, { maxEditLength: MOST_CHANGED_WORDS });
  if (!parts) return isMine ? mine : theirs;
  return parts
    .filter(({ added, removed }) => !(isMine ? added : removed))
    .map(({ added, removed, value }, at) =>
      added || removed ? (
        <AppText key={at} variant="strong" style={styles.changed}>
          {value}
        </AppText>
      ) : (
        value
      ),
    );
}

/** The songbook's version beside the file's, where they differ. */
export function ImportDifferences({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const { id, differences } = conflict;
  const words = useDifferenceWords(id);
  const shown = differences.slice(0, MOST_SHOWN);
  const labels = shown.map(words.label);
  return (
    <Card testID="import-differences" style={styles.card}>
      <View style={styles.sides}>
        {(["mine", "theirs"] as const).map((side) => (
          <AppText key={side} variant="control" style={styles.side}>
            {t(`backup.conflict.${side}`)}
          </AppText>
        ))}
      </View>
      {shown.map(({ aspect, mine, theirs }, at) => (
        <View key={at} testID="user-text">
          {labels[at] !== labels[at - 1] && <AppText variant="secondary">{labels[at]}</AppText>}
          {mine + theirs !== "" && (
            <View style={styles.sides}>
              {[mine, theirs].map((value, side) => (
                <AppText key={side} numberOfLines={MOST_LINES} style={styles.side}>
                  {aspect === "text" && mine && theirs
                    ? withChangesInBold(mine, theirs, side === 0)
                    : words.value(aspect, value)}
                </AppText>
              ))}
            </View>
          )}
        </View>
      ))}
      {differences.length > shown.length && (
        <AppText variant="secondary">
          {t("backup.conflict.more", { total: differences.length - shown.length })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  sides: { flexDirection: "row", gap: 14 },
  side: { flex: 1 },
  changed: { textDecorationLine: "underline" },
});
