import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { resumedDraft } from "@/lib/editing/draft";
import { dropDraft, keepDraft, useEditorDrafts } from "@/stores/editorDrafts";
import { announce } from "@/stores/notices";
import { useSetInPlay } from "@/stores/setInPlay";
import { openSong, useSongs } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";

/**
 * After the app was killed in the editor, offers what was unsaved. It waits for an unfinished set
 * and for the tabs to be in front. Closing it without an answer keeps the draft for the next start.
 */
export function DraftOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const midSet = useSetInPlay(({ place, postponed }) => place !== null && !postponed);
  const [waiting, setWaiting] = useState(() => Object.entries(useEditorDrafts.getState()));
  const offered = waiting.at(-1);
  if (!offered || !inFront || midSet) return null;
  const [draftId, draft] = offered;

  function next(): void {
    guardNextTap();
    setWaiting(waiting.slice(0, -1));
  }

  async function carryOn(): Promise<void> {
    const listed = useSongs.getState().summaries.some(({ id }) => id === draft.songId);
    const song = listed && draft.songId !== null ? await openSong(draft.songId) : null;
    const resumed = resumedDraft(draft, song, (title) => t("editor.copyTitle", { title }));
    keepDraft(draftId, resumed);
    if (song && resumed.songId === null) announce((words) => words("editor.draft.outdated"));
    navigation.navigate("Editor", { songId: resumed.songId ?? undefined, draftId });
    next();
  }

  const firstLine = draft.body.trim().split("\n", 1)[0]?.slice(0, 60);
  return (
    <Sheet key={draftId} title={t("editor.draft.title")} onClose={next}>
      <AppText>
        {t("editor.draft.message", { title: draft.title || firstLine || t("songs.new") })}
      </AppText>
      <Button kind="primary" icon="edit" label={t("editor.draft.accept")} onPress={carryOn} />
      <Button
        kind="danger"
        label={t("editor.discard.action")}
        onPress={() => {
          dropDraft(draftId);
          next();
        }}
      />
    </Sheet>
  );
}
