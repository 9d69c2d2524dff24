import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { pickCapo, pickKey, type KeyTarget } from "@/actions/changeKey";
import { HowToPlay } from "@/components/ChordSheet/HowToPlay";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ChordShape } from "@/lib/chart/chart";
import { capoChoices, soundingChords, type CapoChoice } from "@/lib/fingering/capoChoices";
import { CapoRow } from "./CapoRow";
import { useCapoAdvice } from "./useCapoAdvice";

interface CapoSheetProps extends KeyTarget {
  onClose: () => void;
}

/** Every fret with its shapes, main chords and barres, and the easiest marked. */
export function CapoSheet({ songInKey, setlistId, onClose }: CapoSheetProps): ReactElement {
  const { t } = useTranslation();
  const [keepShapes, setKeepShapes] = useState(false);
  const [diagram, setDiagram] = useState<{ chordShape: ChordShape; capo: number } | null>(null);
  const sounding = useMemo(() => soundingChords(songInKey), [songInKey]);
  const advice = useCapoAdvice(sounding);
  const { capo } = songInKey.keyAndCapo;

  function pick({ fret, keyAndCapo }: CapoChoice): void {
    const target = { songInKey, setlistId };
    if (keepShapes && keyAndCapo.sounding && fret !== capo) pickKey(target, keyAndCapo.sounding);
    pickCapo(target, fret);
    onClose();
  }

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
          {capoChoices(songInKey, sounding, keepShapes).map((choice) => (
            <CapoRow
              key={choice.fret}
              choice={choice}
              advice={advice[keepShapes ? capo : choice.fret]}
              selected={choice.fret === capo}
              namesSound={keepShapes}
              nameOf={songInKey.nameOf}
              onChord={(chordShape) => setDiagram({ chordShape, capo: choice.fret })}
              onPick={() => pick(choice)}
            />
          ))}
        </View>
      </Sheet>
      {diagram && (
        <Sheet title={diagram.chordShape.name} onClose={() => setDiagram(null)}>
          <HowToPlay songInKey={songInKey} {...diagram} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ frets: { gap: 8 } });
