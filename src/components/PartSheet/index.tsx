import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Group } from "@/components/ui/Group";
import { Sheet } from "@/components/ui/Sheet";
import { usesCapo } from "@/lib/chart/parts";
import { changeSettings, useSettings } from "@/stores/settings";
import { PartChoices } from "./PartChoices";
import { TuningChoices } from "./TuningChoices";

/** "I play", on stage. It stays open, so that the chart can be seen changing behind it. */
export function PartSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const part = useSettings((settings) => settings.part);
  return (
    <Sheet title={t("keys.part.label")} onClose={onClose}>
      <AppText variant="secondary">{t(`keys.partHint.${part}`)}</AppText>
      <PartChoices value={part} onChange={(chosen) => changeSettings({ part: chosen })} />
      {usesCapo(part) && (
        <Group label={t("keys.tuning.label")}>
          <TuningChoices />
        </Group>
      )}
    </Sheet>
  );
}
