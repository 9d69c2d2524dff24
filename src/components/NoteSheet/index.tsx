import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { SongSheetProps } from "@/components/ArrangeSheet";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { NOTE_LENGTH } from "@/lib/model/song";
import { changeEntry } from "@/stores/setlists/runningOrder";
import { changeSong } from "@/stores/songs";

const NOTE_BOX = {
  maxLength: NOTE_LENGTH.max,
  multiline: true,
  numberOfLines: 2,
  submitBehavior: "blurAndSubmit",
  returnKeyType: "done",
} as const;

function oneLine(note: string): string {
  return note.replace(/\s*\n\s*/g, " ").trim();
}

function NoteForm({ song, inSet, onClose }: SongSheetProps): ReactElement {
  const { t } = useTranslation();
  const [songNote, setSongNote] = useState(song.note);
  const [entryNote, setEntryNote] = useState(inSet?.entry.note ?? "");

  function save(): void {
    if (inSet && oneLine(entryNote) !== inSet.entry.note)
      changeEntry(inSet.setlistId, inSet.entry.id, { note: oneLine(entryNote) });
    if (oneLine(songNote) !== song.note) void changeSong(song.id, { note: oneLine(songNote) });
  }

  // A swipe, the back key or the next song can close the sheet too, and none of them loses the note.
  const saveOnClosing = useEffectEvent(save);
  useEffect(() => () => saveOnClosing(), []);

  return (
    <>
      {inSet && (
        <Field
          {...NOTE_BOX}
          autoFocus
          label={t("rehearsal.note.forEntry")}
          placeholder={t("rehearsal.note.entryExample")}
          value={entryNote}
          style={styles.note}
          onChangeText={setEntryNote}
        />
      )}
      <Field
        {...NOTE_BOX}
        autoFocus={!inSet}
        label={t("rehearsal.note.forSong")}
        placeholder={t("rehearsal.note.songExample")}
        value={songNote}
        style={styles.note}
        onChangeText={setSongNote}
      />
      <Button kind="primary" label={t("common.done")} onPress={onClose} />
    </>
  );
}

/** Edits a song's note, and in a setlist also the entry's. */
export function NoteSheet(props: SongSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("rehearsal.note.title")} onClose={props.onClose}>
      <NoteForm key={props.inSet?.entry.id ?? props.song.id} {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 68, verticalAlign: "top" } });
