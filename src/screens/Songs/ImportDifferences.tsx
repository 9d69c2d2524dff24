import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Difference } from "@/lib/transfer/plan/differences";
import { useDifferenceWords } from "./importWords";

/** Two versions that differ in more than this have little in common, and the rest is only counted. */
const MOST_SHOWN = 30;
const MOST_LINES = 12;

/** The songbook's version beside the file's, where they differ. */
export function ImportDifferences({ differences }: { differences: Difference[] }): ReactElement {
  const { t } = useTranslation();
  const words = useDifferenceWords();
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
                  {words.value(aspect, value)}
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
});
