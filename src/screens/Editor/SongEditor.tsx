import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";
import { ChartBoundary } from "@/components/Boundary";
import { SongDetailsSheet } from "@/components/SongDetailsSheet";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Page } from "@/components/ui/Page";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import {
  answerConflict,
  findKeyConflict,
  type KeyConflict,
  type SongToSave,
} from "@/lib/editing/keyConflict";
import type { Box } from "@/lib/editing/songForm";
import type { Song, SongFields } from "@/lib/model/song";
import { BodyBox } from "./BodyBox";
import { DetailBoxes } from "./DetailBoxes";
import { DuplicateSheet, type EditsGoTo } from "./DuplicateSheet";
import { KeyConflictSheet } from "./KeyConflictSheet";
import { KeyRow } from "./KeyRow";
import { Panes } from "./Panes";
import { PlaysIn } from "./PlaysIn";
import { Preview } from "./Preview";
import { ReadingSwitches } from "./ReadingSwitches";
import { TrimOffer } from "./TrimOffer";
import { useBodyText, type BodyText } from "./useBodyText";
import { useLeaveGuard } from "./useLeaveGuard";
import { usePaste } from "./usePaste";
import { useSaving } from "./useSaving";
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
  const guard = useLeaveGuard(draft.changed, draft.drop);
  const saving = useSaving(song, draft.id);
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
    const conflict = findKeyConflict(form.fields, song);
    if (conflict) setSheet({ kind: "key", fields: form.fields, conflict, finish });
    else void finish({ fields: form.fields });
  }

  async function saveAndLeave(form: SongToSave): Promise<void> {
    if (!(await saving.save(form))) return;
    draft.drop();
    if (navigation.isFocused()) guard.leaveUnasked();
  }

  async function duplicate(copied: SongToSave, original: SongToSave | null): Promise<void> {
    const copy = await saving.saveCopy(copied, original);
    if (!copy) return;
    draft.drop();
    props.onDuplicated(copy);
  }

  function duplicateEdited(saved: Song, editsGoTo: EditsGoTo): void {
    submit((edited) =>
      duplicate(
        editsGoTo === "original" ? { fields: saved } : edited,
        editsGoTo === "copy" ? null : edited,
      ),
    );
  }

  // Until Save has asked about a key that disagrees with the chords, they are shown in their own.
  const inOwnKey = useMemo(() => {
    const conflict = findKeyConflict(draft.fields, song);
    return conflict ? answerConflict(draft.fields, conflict, "keep").fields : draft.fields;
  }, [draft.fields, song]);
  const { body } = draft.fields;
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
              underKey={song && <PlaysIn saved={song} edited={inOwnKey} />}
            />
          </>
        }
        previewIsEmpty={body === ""}
        preview={
          <ChartBoundary body={body}>
            <Preview song={inOwnKey} cursorLine={typing ? text.cursorLine : null} />
          </ChartBoundary>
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
                    : duplicate({ fields: song }, null)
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
          edited={sheet.fields}
          saved={song}
          conflict={sheet.conflict}
          onAnswer={(form) => {
            closeSheet();
            void sheet.finish(form);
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
