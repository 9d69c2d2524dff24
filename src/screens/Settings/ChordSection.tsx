import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PartChoices } from "@/components/PartSheet/PartChoices";
import { TuningChoices } from "@/components/PartSheet/TuningChoices";
import { Group } from "@/components/ui/Group";
import { usesCapo } from "@/lib/chart/parts";
import { NAMING_SYSTEMS, SPELLINGS } from "@/lib/music/notation";
import { changeSettings, useSettings } from "@/stores/settings";
import { ChoiceSetting } from "./ChoiceSetting";
import { Setting } from "./Setting";

const SPELLING_SAMPLES = { sharp: "C♯ D♯ F♯ G♯ A♯", flat: "D♭ E♭ G♭ A♭ B♭" };
const NAME_SAMPLES = {
  letters: "C D E F G A B",
  german: "C D E F G A H",
  solfege: "Do Re Mi Fa Sol La Si",
  nashville: "1 2 3 4 5 6 7",
};

export function ChordSection(): ReactElement {
  const { t } = useTranslation();
  const part = useSettings((settings) => settings.part);
  return (
    <Group label={t("settings.section.chords")}>
      <Setting label={t("keys.part.label")} hint={t(`keys.partHint.${part}`)}>
        <PartChoices value={part} onChange={(chosen) => changeSettings({ part: chosen })} />
      </Setting>
      {usesCapo(part) && (
        <Setting label={t("keys.tuning.label")} hint={t("keys.tuning.hint")}>
          <TuningChoices />
        </Setting>
      )}
      <ChoiceSetting
        name="notation"
        label={t("settings.notation.label")}
        options={SPELLINGS.map((value) => ({
          value,
          label: t(`settings.notation.${value}`),
          hint: value === "key" ? t("settings.notation.keyHint") : SPELLING_SAMPLES[value],
        }))}
      />
      <ChoiceSetting
        name="noteNames"
        label={t("settings.names.label")}
        options={NAMING_SYSTEMS.map((value) => ({
          value,
          label: t(`settings.names.${value}`),
          hint: value === "written" ? t("settings.names.writtenHint") : NAME_SAMPLES[value],
        }))}
      />
    </Group>
  );
}
