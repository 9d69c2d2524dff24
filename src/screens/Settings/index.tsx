import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/ui/Page";

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  return <Page title={t("common.tabs.settings")} />;
}
