import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page, PageScroll } from "@/components/ui/Page";
import { BrowserSection } from "./BrowserSection";
import { ChordSection } from "./ChordSection";
import { DeviceSection } from "./DeviceSection";
import { DisplaySection } from "./DisplaySection";
import { ProSection } from "./ProSection";

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t("common.tabs.settings")}>
      <PageScroll>
        <BrowserSection />
        <DisplaySection />
        <ChordSection />
        <DeviceSection />
        <ProSection />
      </PageScroll>
    </Page>
  );
}
