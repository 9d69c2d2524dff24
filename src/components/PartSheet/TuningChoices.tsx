import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/components/ui/Choices";
import { TUNED_DOWN_STEPS } from "@/lib/model/settings";
import { changeSettings, useSettings } from "@/stores/settings";

const NAMES = ["standard", "half", "whole"] as const;

/** How far the player's guitar is tuned down. */
export function TuningChoices(): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      label={t("keys.tuning.label")}
      options={TUNED_DOWN_STEPS.map((value) => ({
        value,
        label: t(`keys.tuning.${NAMES[value]}`),
      }))}
      value={useSettings((settings) => settings.tunedDown)}
      onChange={(tunedDown) => changeSettings({ tunedDown })}
    />
  );
}
