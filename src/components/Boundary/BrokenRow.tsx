import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";

export function BrokenRow(row: { title: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      detail={t("storage.broken.title")}
      trailing={<Icon name="warning" size={20} ink="danger" />}
    />
  );
}
