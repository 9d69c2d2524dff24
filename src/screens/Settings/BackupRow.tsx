import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { exportSongbook } from "@/actions/exporting";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useDateLocale } from "@/hooks/useDateLocale";
import { dayOf, formatDay } from "@/lib/language/days";
import { settleBackup, useExport, useLastBackup } from "@/stores/exportStatus";
import { guardNextTap } from "@/stores/tapGuard";

/** "Export all songs", on every tier, with its progress or the day of the last backup. */
export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { progress, isBackupInDoubt } = useExport();
  const { madeAt } = useLastBackup();
  const lastBackup = madeAt
    ? t("backup.export.last", { date: formatDay(dayOf(new Date(madeAt)), dateLocale, "short") })
    : t("backup.export.never");
  return (
    <>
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
      {isBackupInDoubt && (
        <Sheet title={t("backup.export.question")} onClose={() => settleBackup(false)}>
          <Button
            kind="primary"
            label={t("backup.export.saved")}
            onPress={() => settleBackup(true)}
          />
          <Button label={t("backup.export.notSaved")} onPress={() => settleBackup(false)} />
        </Sheet>
      )}
    </>
  );
}
