import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Choices } from "@/components/ui/Choices";
import { Segments } from "@/components/ui/Segments";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { tuningWords } from "@/hooks/keyWords";
import type { ChordShape } from "@/lib/chart/chart";
import { isTransposingPart, usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { readingsOf } from "@/lib/fingering/formula";
import { INSTRUMENTS } from "@/lib/model/settings";
import { changeSettings, useSettings } from "@/stores/settings";
import { ChordNotes } from "./ChordNotes";
import { Positions } from "./Positions";

function DiagramSettings(): ReactElement {
  const { t } = useTranslation();
  const instrument = useSettings((settings) => settings.instrument);
  const leftHanded = useSettings((settings) => settings.leftHanded);
  return (
    <>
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
    </>
  );
}

interface HowToPlayProps {
  songInKey: SongInKey;
  chordShape: ChordShape;
  capo: number;
}

/** A chord's fingerings for a guitarist, or its notes for anyone else, and what it sounds as. */
export function HowToPlay({ songInKey, chordShape, capo }: HowToPlayProps): ReactElement {
  const { t } = useTranslation();
  const { song, notation, keyAndCapo, nameOf } = songInKey;
  const readings = readingsOf(chordShape.suffix);
  const [reading, setReading] = useState(readings[0]);
  const fretted = usesCapo(notation.part);
  const name = chordShape.soundsAs;
  const tuning = fretted && capo === 0 && tuningWords(keyAndCapo.tunedDown, t);
  return (
    <>
      {fretted && capo > 0 && <AppText>{t("diagram.soundsAs", { capo, name })}</AppText>}
      {tuning && <AppText>{t("keys.tuning.chord", { tuning, name })}</AppText>}
      {isTransposingPart(notation.part) && <AppText>{t("diagram.concert", { name })}</AppText>}
      {readings.length > 1 && (
        <View style={styles.readings}>
          <AppText variant="secondary">{t("diagram.twoReadings")}</AppText>
          <Choices
            label={t("diagram.twoReadings")}
            options={readings.map((value) => ({ value, label: value }))}
            value={reading}
            onChange={setReading}
          />
        </View>
      )}
      {fretted ? (
        <>
          <Positions
            chordShape={chordShape}
            reading={reading}
            fingerings={parsedOf(song).fingerings}
          />
          <DiagramSettings />
        </>
      ) : (
        <ChordNotes chordShape={chordShape} reading={reading} nameOf={nameOf} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ readings: { gap: 8 } });
