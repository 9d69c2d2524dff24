import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useDateLocale } from "@/hooks/useDateLocale";
import { usePaywall } from "@/hooks/usePaywall";
import { dayOf, formatDay } from "@/lib/language/days";
import { exportSongbook, useExport, useLastBackup } from "@/stores/exporting";
import { restoreSong } from "@/stores/recentlyDeleted";
import { guardNextTap } from "@/stores/tapGuard";
import { InsightsSheet } from "./InsightsSheet";
import { RecentlyDeletedSheet } from "./RecentlyDeletedSheet";

/** "Export all songs", on every tier, with its progress or the day of the last backup. */
function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { progress } = useExport();
  const { madeAt } = useLastBackup();
  const lastBackup = madeAt
    ? t("backup.export.last", { date: formatDay(dayOf(new Date(madeAt)), dateLocale, "short") })
    : t("backup.export.never");
  return (
    <ListRow
      aria-label={t("settings.export")}
      accessibilityHint={lastBackup}
      title={t("settings.export")}
      detail={t("backup.export.hint")}
      below={
        <AppText variant="secondary" ink="ink">
          {progress?.total ? t("backup.export.progress", progress) : lastBackup}
        </AppText>
      }
      trailing={<Icon name="share" size={18} ink="faintInk" />}
      onPress={() => {
        guardNextTap();
        void exportSongbook();
      }}
    />
  );
}

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerPro = usePaywall();
  const [sheet, setSheet] = useState<"deleted" | "insights" | null>(null);
  const close = (): void => setSheet(null);

  async function restoreAfterPaywall(songId: string): Promise<void> {
    close();
    if (await offerPro("songs")) await restoreSong(songId);
  }

  const onward = <Icon name="forward" size={18} ink="faintInk" />;
  return (
    <Group label={t("settings.section.device")}>
      <ListRow
        title={t("settings.pedal")}
        trailing={onward}
        onPress={() => navigation.navigate("Pedal")}
      />
      <BackupRow />
      <ListRow
        title={t("backup.deleted.title")}
        trailing={onward}
        onPress={() => setSheet("deleted")}
      />
      <ListRow
        title={t("settings.insights.title")}
        trailing={onward}
        onPress={() => setSheet("insights")}
      />
      {sheet === "deleted" && (
        <RecentlyDeletedSheet onOverLimit={restoreAfterPaywall} onClose={close} />
      )}
      {sheet === "insights" && <InsightsSheet onClose={close} />}
    </Group>
  );
}
