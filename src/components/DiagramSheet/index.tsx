import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Choices } from "@/components/ui/Choices";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ChordShape } from "@/lib/chart/chart";
import type { OwnFingering } from "@/lib/chordpro/parsedSong";
import { INSTRUMENTS } from "@/lib/model/settings";
import { changeSettings, useSettings } from "@/stores/settings";
import { Positions } from "./Positions";

interface DiagramSheetProps {
  /** The chords of the symbol that was pressed. Null keeps the sheet closed. */
  chordShapes: ChordShape[] | null;
  fingerings: OwnFingering[];
  capo: number;
  onClose: () => void;
}

/** How to finger a chord's shape, and what it sounds as behind the capo. */
export function DiagramSheet({
  chordShapes,
  fingerings,
  capo,
  onClose,
}: DiagramSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const instrument = useSettings((settings) => settings.instrument);
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const [chosenName, setChosenName] = useState<string | null>(null);
  const chordShape = chordShapes?.find(({ name }) => name === chosenName) ?? chordShapes?.[0];
  if (!chordShape) return null;
  const names = [...new Set(chordShapes?.map(({ name }) => name))];
  return (
    <Sheet title={chordShape.name} onClose={onClose}>
      {names.length > 1 && (
        <Choices
          label={t("diagram.chord")}
          options={names.map((value) => ({ value, label: value }))}
          value={chordShape.name}
          onChange={setChosenName}
        />
      )}
      {capo > 0 && <AppText>{t("diagram.soundsAs", { capo, name: chordShape.soundsAs })}</AppText>}
      <Positions key={chordShape.name} chordShape={chordShape} fingerings={fingerings} />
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
