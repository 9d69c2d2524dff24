import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { saveChordChange } from "@/actions/saveChordChange";
import { Button } from "@/components/ui/Button";
import { Choices } from "@/components/ui/Choices";
import { Field } from "@/components/ui/Field";
import type { SongInKey } from "@/lib/chart/songInKey";
import {
  changeChord,
  chordsToOffer,
  type ChordEdit,
  type ChordToChange,
} from "@/lib/editing/changeChord";
import { fitsBody } from "@/lib/editing/songForm";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

const CHORDS_OFFERED = 8;
const LONGEST_NAME = 40;

type Failure = "notAChord" | "unwritable" | "tooLong";

interface ChangeChordFormProps {
  songInKey: SongInKey;
  chord: ChordToChange;
  /** What the chart calls the chord once an edit is made, such as D♭ for a typed Db. */
  nameAfter: (edit: ChordEdit) => string | undefined;
  onDone: () => void;
}

/** Takes a chord as it should read on screen, and writes it into the song's text. */
export function ChangeChordForm({
  songInKey,
  chord,
  nameAfter,
  onDone,
}: ChangeChordFormProps): ReactElement {
  const { song } = songInKey;
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [failure, setFailure] = useState<Failure | null>(null);
  const [saving, setSaving] = useState(false);
  const offered = useMemo(() => chordsToOffer(song, chord).slice(0, CHORDS_OFFERED), [song, chord]);
  const canSave = !saving && typed.trim() !== "";

  function type(text: string): void {
    setTyped(text);
    setFailure(null);
  }

  async function save(everywhere: boolean): Promise<void> {
    if (!canSave) return;
    const edit = changeChord(song, chord, typed, everywhere);
    if (typeof edit === "string") return setFailure(edit);
    if (!fitsBody(edit.body)) return setFailure("tooLong");
    setSaving(true);
    const to = nameAfter(edit) ?? typed.trim();
    if (await saveChordChange({ before: songInKey, edit, from: chord.name, to })) return onDone();
    setSaving(false);
  }

  const error = failure && t(`keys.change.${failure}`, { example: offered[0] ?? chord.name });
  return (
    <>
      <Field
        label={t("keys.change.field")}
        value={typed}
        placeholder={chord.name}
        error={error}
        maxLength={LONGEST_NAME}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={() => void save(false)}
      />
      {offered.length > 0 && (
        <Choices
          label={t("keys.change.offered")}
          options={offered.map((value) => ({ value, label: value }))}
          value={typed}
          onChange={type}
          pillStyle={styles.pill}
        />
      )}
      <View style={styles.actions}>
        <Button
          kind="primary"
          label={t("keys.change.here")}
          disabled={!canSave}
          style={styles.action}
          onPress={() => void save(false)}
        />
        {chord.alike.length > 1 && (
          <Button
            label={t("keys.change.everywhere", { number: chord.alike.length })}
            disabled={!canSave}
            style={styles.action}
            onPress={() => void save(true)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, minHeight: STAGE_TOUCH_TARGET },
  pill: { minHeight: STAGE_TOUCH_TARGET, minWidth: STAGE_TOUCH_TARGET },
});
