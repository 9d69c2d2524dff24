import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { exportSongbook } from "@/actions/exporting";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { install, useInstallation } from "@/services/installation";
import { guardNextTap } from "@/stores/tapGuard";
import { Setting } from "./Setting";

function backUp(): void {
  guardNextTap();
  void exportSongbook();
}

/** In a browser: how to install the app, whether it works offline, and whether its songs are safe. */
export function BrowserSection(): ReactElement | null {
  const { t } = useTranslation();
  const installation = useInstallation();
  if (!installation) return null;
  const { way, worksOffline, mayBeCleared } = installation;
  return (
    <Group label={t("browser.section")}>
      {mayBeCleared && (
        <Setting
          label={t("browser.mayBeCleared.title")}
          hint={t(way ? "browser.mayBeCleared.inTab" : "browser.mayBeCleared.installed")}
        >
          <Button icon="share" label={t("browser.mayBeCleared.backUp")} onPress={backUp} />
        </Setting>
      )}
      {way && (
        <Setting label={t("browser.install.title")} hint={t("browser.install.hint")}>
          {way === "button" ? (
            <Button icon="import" label={t("browser.install.button")} onPress={install} />
          ) : (
            <AppText>{t(`browser.install.${way}`)}</AppText>
          )}
        </Setting>
      )}
      <AppText variant="secondary">
        {t(worksOffline ? "browser.offline.ready" : "browser.offline.notYet")}
      </AppText>
    </Group>
  );
}
