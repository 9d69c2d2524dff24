import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "@/components/ui/Group";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useLanguage } from "@/hooks/useLanguage";
import { OWN_NAMES } from "@/lib/language/choose";
import { FONT_SCALE } from "@/lib/model/perfState";
import { LANGUAGES, THEME_CHOICES } from "@/lib/model/settings";
import { changeSettings, useSettings } from "@/stores/settings";
import { ChoiceSetting } from "./ChoiceSetting";
import { Setting } from "./Setting";

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const fontScale = useSettings((settings) => settings.fontScale);
  const fitToScreen = useSettings((settings) => settings.fitToScreen);
  const oneColumn = useSettings((settings) => settings.oneColumn);
  return (
    <Group label={t("settings.section.display")}>
      <ChoiceSetting
        name="theme"
        segmented
        label={t("settings.theme.label")}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: value === "system" ? t("settings.system") : t(`settings.theme.${value}`),
        }))}
      />
      <Setting label={t("settings.fontSize.label")} hint={t("settings.fontSize.hint")}>
        <Stepper
          value={fontScale}
          range={FONT_SCALE}
          step={0.1}
          text={fontScale.toLocaleString(language, { style: "percent" })}
          lessLabel={t("settings.fontSize.smaller")}
          moreLabel={t("settings.fontSize.larger")}
          onChange={(next) => changeSettings({ fontScale: next })}
        />
        <SwitchRow
          label={t("stage.size.fit")}
          hint={t("settings.fontSize.fitHint")}
          value={fitToScreen}
          onChange={(fits) => changeSettings({ fitToScreen: fits })}
        />
        <SwitchRow
          label={t("chart.oneColumn.label")}
          hint={t("chart.oneColumn.hint")}
          value={oneColumn}
          onChange={(always) => changeSettings({ oneColumn: always })}
        />
      </Setting>
      <ChoiceSetting
        name="language"
        label={t("settings.language")}
        options={[
          { value: "system", label: t("settings.system") },
          ...LANGUAGES.map((value) => ({ value, label: OWN_NAMES[value] })),
        ]}
      />
    </Group>
  );
}
