import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { shareOrCopy } from "@/actions/shareOrCopy";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import {
  summarizeTimings,
  TIMING_KINDS,
  totalScrolling,
  type InsightLog,
} from "@/lib/model/insights";
import { clearInsights, useInsights } from "@/stores/insights";

function findings(log: InsightLog, t: TFunction): { name: string; figures: string }[] {
  const none = t("settings.insights.none");
  const scrolling = totalScrolling(log.scrollRuns);
  return [
    ...TIMING_KINDS.map((kind) => {
      const timing = summarizeTimings(log[kind]);
      return {
        name: t(`settings.insights.${kind}`),
        figures: timing ? t("settings.insights.timing", { ...timing }) : none,
      };
    }),
    {
      name: t("settings.insights.scrolling"),
      figures: scrolling.frames > 0 ? t("settings.insights.frames", scrolling) : none,
    },
  ];
}

export function InsightsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t("settings.insights.title");
  const rows = findings(useInsights(), t);
  const report = [
    `${title} (${Platform.OS})`,
    ...rows.map(({ name, figures }) => `${name}\n${figures}`),
  ].join("\n\n");
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="secondary">{t("settings.insights.about")}</AppText>
      {rows.map(({ name, figures }) => (
        <View key={name} accessible>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="secondary">{figures}</AppText>
        </View>
      ))}
      <Button
        icon="share"
        label={t("settings.insights.share")}
        onPress={() => shareOrCopy(report)}
      />
      <Button kind="danger" label={t("settings.insights.clear")} onPress={clearInsights} />
    </Sheet>
  );
}
