import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DiagramSheet } from "@/components/DiagramSheet";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ChordShape } from "@/lib/chart/chart";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { capoChoices } from "@/lib/stage/capoChoices";
import { pickCapo, pickKey, type KeyTarget } from "@/stores/keyActions";
import { useSettings } from "@/stores/settings";
import { CapoRow } from "./CapoRow";

interface CapoSheetProps extends KeyTarget {
  onClose: () => void;
}

export function CapoSheet({ songInKey, setlistId, onClose }: CapoSheetProps): ReactElement {
  const { t } = useTranslation();
  const instrument = useSettings((settings) => settings.instrument);
  const [keepShapes, setKeepShapes] = useState(false);
  const [diagram, setDiagram] = useState<{ chordShape: ChordShape; fret: number } | null>(null);
  const { song, keyAndCapo, notation, nameOf } = songInKey;
  const choices = useMemo(
    () => capoChoices(song, keyAndCapo, { notation, instrument, keepShapes }),
    [song, keyAndCapo, notation, instrument, keepShapes],
  );

  return (
    <>
      <Sheet title={t(setlistId ? "setlists.entry.capo" : "stage.capo.title")} onClose={onClose}>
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
              selected={choice.fret === keyAndCapo.capo}
              namesSound={keepShapes}
              nameOf={nameOf}
              onChord={(chordShape) => setDiagram({ chordShape, fret: choice.fret })}
              onPick={() => {
                const { sounding } = choice.keyAndCapo;
                if (keepShapes && sounding) pickKey({ songInKey, setlistId }, sounding);
                pickCapo({ songInKey, setlistId }, choice.fret);
                onClose();
              }}
            />
          ))}
        </View>
      </Sheet>
      {diagram && (
        <DiagramSheet
          chordShapes={[diagram.chordShape]}
          fingerings={parsedOf(song).fingerings}
          capo={diagram.fret}
          onClose={() => setDiagram(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ frets: { gap: 8 } });
