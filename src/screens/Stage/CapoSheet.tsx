import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DiagramSheet } from "@/components/DiagramSheet";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useNotation } from "@/hooks/useNotation";
import type { Grip } from "@/lib/chart/chart";
import { parsedOf } from "@/lib/song/parsedOf";
import { capoChoices } from "@/lib/stage/capoChoices";
import { useSettings } from "@/stores/settings";
import { CapoRow } from "./CapoRow";
import { retune, type Tuning } from "./retune";

interface CapoSheetProps {
  tuning: Tuning;
  onClose: () => void;
}

export function CapoSheet({ tuning, onClose }: CapoSheetProps): ReactElement {
  const { t } = useTranslation();
  const notation = useNotation();
  const instrument = useSettings((settings) => settings.instrument);
  const [keepShapes, setKeepShapes] = useState(false);
  const [diagram, setDiagram] = useState<{ grip: Grip; fret: number } | null>(null);
  const { song, pitch, nameOf } = tuning;
  const choices = useMemo(
    () => capoChoices(song, pitch, { notation, instrument, keepShapes }),
    [song, pitch, notation, instrument, keepShapes],
  );

  return (
    <>
      <Sheet title={t(tuning.show ? "setlists.entry.capo" : "stage.capo.title")} onClose={onClose}>
        <SwitchRow
          label={t("stage.capo.keepShapes")}
          hint={t("stage.capo.keepShapesHint")}
          value={keepShapes}
          onChange={setKeepShapes}
        />
        <View style={styles.frets}>
          {choices.map((choice) => (
            <CapoRow
              key={choice.fret}
              choice={choice}
              selected={choice.fret === pitch.capo}
              namesSound={keepShapes}
              nameOf={nameOf}
              onChord={(grip) => setDiagram({ grip, fret: choice.fret })}
              onPick={() => {
                retune(tuning, keepShapes ? choice.pitch.sounding : null, choice.fret);
                onClose();
              }}
            />
          ))}
        </View>
      </Sheet>
      {diagram && (
        <DiagramSheet
          grips={[diagram.grip]}
          fingerings={parsedOf(song).fingerings}
          capo={diagram.fret}
          onClose={() => setDiagram(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ frets: { gap: 8 } });
