import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type TextInput } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Page } from "@/components/ui/Page";
import { usePaywall } from "@/hooks/usePaywall";
import { copyTitle } from "@/lib/editing/copyTitle";
import type { Song, SongFields } from "@/lib/model/song";
import { createSong, updateSong, type Saving } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import { BodyBox } from "./BodyBox";
import { DetailBoxes } from "./DetailBoxes";
import { Panes } from "./Panes";
import { Preview } from "./Preview";
import { ReadingSwitches } from "./ReadingSwitches";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSongDraft, type FieldName } from "./useSongDraft";

interface SongEditorProps {
  /** Absent for a new song. */
  song: Song | undefined;
  onDuplicated: (copy: Song) => void;
}

export function SongEditor({ song, onDuplicated }: SongEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerPro = usePaywall();
  const draft = useSongDraft(song);
  const guard = useLeaveGuard(draft.changed);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState(false);
  const inputs = useRef<Partial<Record<FieldName, TextInput | null>>>({});
  const bodyRef = useCallback((input: TextInput | null) => void (inputs.current.body = input), []);

  /** Checks the form and saves it. At the free limit it tries again after a purchase. */
  async function submit(write: (fields: SongFields) => Promise<Saving>): Promise<Song | null> {
    const form = draft.finish();
    if ("invalid" in form) {
      setTried(true);
      inputs.current[form.invalid]?.focus();
      return null;
    }
    Keyboard.dismiss();
    setBusy(true);
    setFailed(false);
    let saving = await write(form.fields);
    const blocked = "refusal" in saving && saving.refusal === "overLimit";
    if (blocked && (await offerPro("songs"))) saving = await write(form.fields);
    if ("song" in saving) return saving.song;
    setBusy(false);
    setFailed(saving.refusal === "saveFailed");
    return null;
  }

  async function save(): Promise<void> {
    const saved = await submit((fields) => (song ? updateSong(song, fields) : createSong(fields)));
    if (saved && navigation.isFocused()) guard.leaveUnasked();
  }

  /** The copy takes the form as it stands, and the original stays as it was last saved. */
  async function duplicate(): Promise<void> {
    const mark = (title: string): string => t("editor.copyTitle", { title });
    const copy = await submit((fields) =>
      createSong({ ...fields, title: copyTitle(fields.title, mark) }),
    );
    if (copy) onDuplicated(copy);
  }

  const { key, defaultCapo, writtenChords } = draft.details;
  return (
    <Page
      wide
      title={song ? t("editor.heading") : t("songs.new")}
      onBack={navigation.goBack}
      actions={<Button kind="primary" label={t("editor.save")} disabled={busy} onPress={save} />}
    >
      {failed && (
        <AppText role="alert" aria-live="assertive" ink="danger" style={styles.failure}>
          {t("editor.saveFailed")}
        </AppText>
      )}
      <Panes
        bodyHasFocus={() => inputs.current.body?.isFocused() ?? false}
        details={
          <DetailBoxes
            draft={draft}
            showErrors={tried}
            refFor={(box) => (input) => void (inputs.current[box] = input)}
          />
        }
        body={(height) => (
          <BodyBox
            ref={bodyRef}
            startingText={song?.body ?? ""}
            fits={draft.bodyFits}
            height={height}
            onChange={draft.setBody}
          />
        )}
        preview={(height) => (
          <>
            <Preview
              {...{ defaultCapo, writtenChords, height }}
              parsed={draft.parsed}
              songKey={key}
            />
            <ReadingSwitches draft={draft} />
            {song && (
              <Button
                icon="copy"
                label={t("editor.duplicate")}
                disabled={busy}
                onPress={duplicate}
              />
            )}
          </>
        )}
      />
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
