import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { pickCapo, pickKey, type KeyTarget } from "@/actions/changeKey";
import { HowToPlay } from "@/components/ChordSheet/HowToPlay";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ChordShape } from "@/lib/chart/chart";
import { capoChoice, chordsWithoutCapo, type CapoChoice } from "@/lib/fingering/capoChoices";
import { CAPO_FRET } from "@/lib/model/song";
import { CapoRow } from "./CapoRow";
import { useCapoAdvice } from "./useCapoAdvice";

const FRETS = Array.from({ length: CAPO_FRET.max + 1 }, (_, fret) => fret);
/** A usual song is rated within this time, and its sheet then opens complete. */
const OPENING_MS = 100;

interface CapoSheetProps extends KeyTarget {
  onClose: () => void;
}

/** Every fret with its shapes, main chords and barres, and the easiest marked. */
export function CapoSheet({ songInKey, setlistId, onClose }: CapoSheetProps): ReactElement {
  const { t } = useTranslation();
  const [keepShapes, setKeepShapes] = useState(false);
  const [diagram, setDiagram] = useState<{ chordShape: ChordShape; capo: number } | null>(null);
  const chords = useMemo(() => chordsWithoutCapo(songInKey), [songInKey]);
  const advice = useCapoAdvice(chords, OPENING_MS);
  const choices = FRETS.map((fret) => capoChoice(songInKey, chords, fret, keepShapes));
  const { capo } = songInKey.keyAndCapo;

  function pick({ fret, keyAndCapo }: CapoChoice): void {
    const target = { songInKey, setlistId };
    const key = keepShapes && fret !== capo && keyAndCapo.sounding;
    pickCapo(key ? pickKey(target, key) : target, fret);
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
          {choices.map((choice) => (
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
