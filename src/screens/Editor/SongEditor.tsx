import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type TextInput } from "react-native";
import { KeyConflictSheet } from "@/components/KeyConflictSheet";
import { SongDetailsSheet } from "@/components/SongDetailsSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Page } from "@/components/ui/Page";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { findEditedKeyConflict, type KeyConflict } from "@/lib/editing/keyConflict";
import type { Box } from "@/lib/editing/songForm";
import type { Song, SongFields } from "@/lib/model/song";
import { GUTTER } from "@/themes/metrics";
import { BodyBox } from "./BodyBox";
import { DetailBoxes } from "./DetailBoxes";
import { DuplicateSheet, type EditsGoTo } from "./DuplicateSheet";
import { KeyRow } from "./KeyRow";
import { Panes } from "./Panes";
import { Preview } from "./Preview";
import { ReadingSwitches } from "./ReadingSwitches";
import { TrimOffer } from "./TrimOffer";
import { useBodyText, type BodyText } from "./useBodyText";
import { useLeaveGuard } from "./useLeaveGuard";
import { usePaste } from "./usePaste";
import { useSaving, type SongToSave } from "./useSaving";
import { useSongDraft } from "./useSongDraft";
import { useTyping } from "./useTyping";

interface SongEditorProps {
  /** Absent for a new song. */
  song: Song | undefined;
  /** A stored draft to carry on with. */
  draftId: string | undefined;
  /** The line of the text to start typing on. */
  line: number | undefined;
  /** Read the clipboard at once. */
  paste: boolean;
  onDuplicated: (copy: Song) => void;
}

type Finish = (form: SongToSave) => Promise<void>;
type OpenSheet =
  | { kind: "details" | "duplicate" }
  | { kind: "key"; fields: SongFields; conflict: KeyConflict; finish: Finish };

export function SongEditor({ song, draftId, line, ...props }: SongEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useSongDraft(song, draftId);
  const { ref: bodyRef, ...text } = useBodyText(draft.startingBody, line, draft.setBody);
  const pasting = usePaste(draft, text.change, { isNew: !song, atOnce: props.paste });
  const guard = useLeaveGuard(draft.changed);
  const saving = useSaving(song);
  const [tried, setTried] = useState(false);
  const { typing, startTyping, stopTyping } = useTyping(bodyRef, line !== undefined);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const boxes = useRef<Partial<Record<Box, TextInput | null>>>({});
  const closeSheet = (): void => setSheet(null);

  const { change } = text;
  const typeKey = useCallback<BodyText["change"]>(
    (edit) => {
      change(edit);
      bodyRef.current?.focus();
    },
    [change, bodyRef],
  );

  /** Checks the form, asks about a key that disagrees with the text, and then finishes. */
  function submit(finish: Finish): void {
    const form = draft.finish();
    closeSheet();
    if ("invalid" in form) {
      setTried(true);
      (form.invalid === "body" ? bodyRef.current : boxes.current[form.invalid])?.focus();
      return;
    }
    Keyboard.dismiss();
    const conflict = findEditedKeyConflict(form.fields, song);
    if (conflict) setSheet({ kind: "key", fields: form.fields, conflict, finish });
    else void finish({ fields: form.fields, transpose: null });
  }

  async function saveAndLeave(form: SongToSave): Promise<void> {
    if ((await saving.save(form)) && navigation.isFocused()) guard.leaveUnasked();
  }

  /** The copy is made first, so that the original is untouched if the free limit refuses it. */
  async function duplicate(copied: SongToSave, original: SongToSave | null): Promise<void> {
    const copy = await saving.saveCopy(copied);
    if (copy && (!original || (await saving.save(original)))) props.onDuplicated(copy);
  }

  function duplicateEdited(saved: Song, editsGoTo: EditsGoTo): void {
    submit((edited) =>
      duplicate(
        editsGoTo === "original" ? { fields: saved, transpose: null } : edited,
        editsGoTo === "copy" ? null : edited,
      ),
    );
  }

  const { body, germanNames, key, defaultCapo, writtenChords } = draft.fields;
  const offerPaste = !song && body === "";
  return (
    <Page
      wide
      title={song ? t("editor.heading") : t("songs.new")}
      onBack={navigation.goBack}
      actions={
        <Button
          kind="primary"
          label={t("editor.save")}
          disabled={saving.busy}
          onPress={() => submit(saveAndLeave)}
        />
      }
    >
      {saving.failed && (
        <AppText role="alert" aria-live="assertive" ink="danger" style={styles.failure}>
          {t("editor.saveFailed")}
        </AppText>
      )}
      <Panes
        typing={typing}
        above={
          <>
            {offerPaste && (
              <Button icon="paste" label={t("editor.paste.action")} onPress={pasting.paste} />
            )}
            {pasting.offer && <TrimOffer {...pasting.offer} />}
            <DetailBoxes
              draft={draft}
              showErrors={tried}
              refFor={(box) => (input) => void (boxes.current[box] = input)}
              onFocus={stopTyping}
            />
          </>
        }
        previewIsEmpty={body === ""}
        preview={
          <Preview
            {...{ body, germanNames, defaultCapo, writtenChords }}
            songKey={key}
            cursorLine={typing ? text.cursorLine : null}
          />
        }
        body={
          <BodyBox {...text.boxProps} ref={bodyRef} fits={draft.bodyFits} onFocus={startTyping} />
        }
        below={
          <>
            <ReadingSwitches draft={draft} />
            <Button
              icon="info"
              label={t("rehearsal.details.title")}
              onPress={() => setSheet({ kind: "details" })}
            />
            {song && (
              <Button
                icon="copy"
                label={t("editor.duplicate")}
                disabled={saving.busy}
                onPress={() =>
                  draft.changed
                    ? setSheet({ kind: "duplicate" })
                    : duplicate({ fields: song, transpose: null }, null)
                }
              />
            )}
          </>
        }
      />
      {typing && <KeyRow parsed={parsedOf(draft.fields)} onEdit={typeKey} onDone={stopTyping} />}
      {sheet?.kind === "details" && <SongDetailsSheet song={draft.fields} onClose={closeSheet} />}
      {sheet?.kind === "duplicate" && song && (
        <DuplicateSheet onChoose={(choice) => duplicateEdited(song, choice)} onClose={closeSheet} />
      )}
      {sheet?.kind === "key" && (
        <KeyConflictSheet
          song={sheet.fields}
          conflict={sheet.conflict}
          onAnswer={({ fields, transpose }) => {
            closeSheet();
            void sheet.finish({ fields: { ...sheet.fields, ...fields }, transpose });
          }}
          onClose={closeSheet}
        />
      )}
      {guard.question && (
        <ConfirmSheet
          title={t("editor.discard.title")}
          action={t("editor.discard.action")}
          {...guard.question}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
