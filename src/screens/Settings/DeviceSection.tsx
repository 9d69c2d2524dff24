import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { putBack } from "@/actions/puttingBack";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { usePaywall } from "@/hooks/usePaywall";
import type { Deleted } from "@/lib/model/deleted";
import { BackupRow } from "./BackupRow";
import { InsightsSheet } from "./InsightsSheet";
import { RecentlyDeletedSheet } from "./RecentlyDeletedSheet";

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerPro = usePaywall();
  const [sheet, setSheet] = useState<"deleted" | "insights" | null>(null);
  const close = (): void => setSheet(null);

  async function restoreAfterPaywall(item: Deleted): Promise<void> {
    close();
    if (await offerPro("songs")) await putBack(item);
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
        title={t("storage.deleted.title")}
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
