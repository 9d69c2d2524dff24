import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { undoChordChange } from "@/actions/saveChordChange";
import { Button } from "@/components/ui/Button";
import { Choices } from "@/components/ui/Choices";
import { Sheet } from "@/components/ui/Sheet";
import type { Chart } from "@/lib/chart/chart";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { NO_SYMBOL } from "@/lib/chordpro/lines";
import { chordToChange, type ChordEdit } from "@/lib/editing/changeChord";
import { canUndo, namesStillHold, useLastChordChange } from "@/stores/chordChanges";
import { guardNextTap } from "@/stores/tapGuard";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { ChangeChordForm } from "./ChangeChordForm";
import { HowToPlay } from "./HowToPlay";

interface ChordSheetProps {
  songInKey: SongInKey;
  chart: Chart;
  /** The chord that was held: `chart.lines[line].segments[segment]`. */
  held: { line: number; segment: number };
  /** For a song that is not in the songbook. */
  readOnly?: boolean;
  onClose: () => void;
}

/** How to play the chord that was held, and the way to change it. */
export function ChordSheet(props: ChordSheetProps): ReactElement | null {
  const { songInKey, chart, held, readOnly = false, onClose } = props;
  const { line, segment } = held;
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(0);
  const [changing, setChanging] = useState(false);
  const lastChange = useLastChordChange(({ change }) => change);
  const symbol = chart.symbols[chart.lines[line]?.segments[segment]?.symbol ?? NO_SYMBOL];
  const shapes = symbol?.chordShapes ?? [];
  const shape = shapes[chosen];
  const editable = useMemo(
    () => (readOnly ? null : chordToChange(songInKey, chart, { line, segment, chord: chosen })),
    [readOnly, songInKey, chart, line, segment, chosen],
  );

  function nameAfter(edit: ChordEdit): string | undefined {
    const order = chart.sections.map(({ id }) => id);
    const edited = { ...songInKey, song: { ...songInKey.song, ...edit, order }, entry: null };
    return chordToChange(edited, chartOf(edited), { line, segment, chord: chosen })?.name;
  }

  // A lone bass note and an unreadable chord have no diagram, so they can only be changed.
  if (editable && (changing || !shape)) {
    return (
      <Sheet title={t("keys.change.title", { chord: editable.name })} onClose={onClose}>
        <ChangeChordForm
          songInKey={songInKey}
          chord={editable}
          nameAfter={nameAfter}
          onDone={onClose}
        />
      </Sheet>
    );
  }
  if (!shape) return null;
  const options = shapes
    .map(({ name }, value) => ({ value, label: name }))
    .filter(({ label, value }) => shapes.findIndex(({ name }) => name === label) === value);
  return (
    <Sheet title={shape.name} onClose={onClose}>
      {options.length > 1 && (
        <Choices label={t("diagram.chord")} options={options} value={chosen} onChange={setChosen} />
      )}
      {editable && (
        <View style={styles.actions}>
          <Button
            icon="edit"
            label={t("keys.change.action")}
            style={styles.button}
            onPress={() => {
              guardNextTap();
              setChanging(true);
            }}
          />
          {lastChange && canUndo(lastChange, songInKey.song) && (
            <Button
              icon="undo"
              label={
                namesStillHold(lastChange, songInKey)
                  ? t("keys.change.undo", { from: lastChange.from, to: lastChange.to })
                  : t("keys.change.undoLast")
              }
              style={styles.button}
              onPress={() => {
                void undoChordChange();
                onClose();
              }}
            />
          )}
        </View>
      )}
      <HowToPlay
        key={shape.name}
        songInKey={songInKey}
        chordShape={shape}
        capo={editable?.naming.fret ?? songInKey.keyAndCapo.capo}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { minHeight: STAGE_TOUCH_TARGET },
});
