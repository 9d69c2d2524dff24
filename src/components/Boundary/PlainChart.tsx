import type { ComponentPropsWithRef, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GUTTER } from "@/themes/metrics";

type PlainChartProps = { body: string } & ComponentPropsWithRef<typeof ScrollView>;

/** A song's text as it is stored. It needs neither the reader nor the layout. */
export function PlainChart({ body, ...scrolling }: PlainChartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView {...scrolling} testID="plain-chart" contentContainerStyle={styles.content}>
      <AppText role="alert" variant="control" ink="danger">
        {t("storage.broken.chart")}
      </AppText>
      <AppText style={styles.text}>{body}</AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, gap: 12 },
  text: { fontSize: 22, lineHeight: 32 },
});
