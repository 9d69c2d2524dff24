import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useExportSongs } from "@/hooks/useExportSongs";
import { InsightsSheet } from "./InsightsSheet";

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportAll, exporting } = useExportSongs();
  const [showingInsights, setShowingInsights] = useState(false);
  const onward = <Icon name="forward" size={18} ink="faintInk" />;
  return (
    <Group label={t("settings.section.device")}>
      <ListRow
        title={t("settings.pedal")}
        trailing={onward}
        onPress={() => navigation.navigate("Pedal")}
      />
      <ListRow
        title={t("settings.export")}
        trailing={<Icon name="share" size={18} ink="faintInk" />}
        disabled={exporting}
        onPress={exportAll}
      />
      <ListRow
        title={t("settings.insights.title")}
        trailing={onward}
        onPress={() => setShowingInsights(true)}
      />
      {showingInsights && <InsightsSheet onClose={() => setShowingInsights(false)} />}
    </Group>
  );
}
