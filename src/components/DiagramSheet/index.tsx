import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Choices } from "@/components/ui/Choices";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { Grip, OwnFingering } from "@/lib/chart/chart";
import { INSTRUMENTS } from "@/lib/settings/settings";
import { changeSettings, useSettings } from "@/stores/settings";
import { Positions } from "./Positions";

interface DiagramSheetProps {
  /** The chords of the symbol that was pressed. Null keeps the sheet closed. */
  grips: Grip[] | null;
  fingerings: OwnFingering[];
  capo: number;
  onClose: () => void;
}

/** How to finger a chord's shape, and what it sounds as behind the capo. */
export function DiagramSheet({
  grips,
  fingerings,
  capo,
  onClose,
}: DiagramSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const instrument = useSettings((settings) => settings.instrument);
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const [chosenName, setChosenName] = useState<string | null>(null);
  const grip = grips?.find(({ name }) => name === chosenName) ?? grips?.[0];
  if (!grip) return null;
  const names = [...new Set(grips?.map(({ name }) => name))];
  return (
    <Sheet title={grip.name} onClose={onClose}>
      {names.length > 1 && (
        <Choices
          label={t("diagram.chord")}
          options={names.map((value) => ({ value, label: value }))}
          value={grip.name}
          onChange={setChosenName}
        />
      )}
      {capo > 0 && <AppText>{t("diagram.soundsAs", { capo, name: grip.soundsAs })}</AppText>}
      <Positions key={grip.name} grip={grip} fingerings={fingerings} />
      <Segments
        label={t("diagram.instrument")}
        options={INSTRUMENTS.map((value) => ({ value, label: t(`diagram.${value}`) }))}
        value={instrument}
        onChange={(value) => changeSettings({ instrument: value })}
      />
      <SwitchRow
        label={t("diagram.leftHanded")}
        value={leftHanded}
        onChange={(value) => changeSettings({ leftHanded: value })}
      />
    </Sheet>
  );
}
