import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveCopy, saveEdit } from "@/actions/saveSong";
import { usePaywall } from "@/hooks/usePaywall";
import type { SongToSave } from "@/lib/editing/keyConflict";
import { copyTitle } from "@/lib/editing/songForm";
import type { Song } from "@/lib/model/song";
import type { Saving } from "@/stores/songs";

interface EditorSaving {
  busy: boolean;
  /** Both give null if nothing was saved. At the free limit they try again after a purchase. */
  save: (form: SongToSave) => Promise<Song | null>;
  saveCopy: (copy: SongToSave, original: SongToSave | null) => Promise<Song | null>;
}

export function useSaving(saved: Song | undefined, draftId: string): EditorSaving {
  const { t } = useTranslation();
  const offerPro = usePaywall();
  const [busy, setBusy] = useState(false);

  async function attempt(write: () => Promise<Saving>): Promise<Song | null> {
    setBusy(true);
    let saving = await write();
    const blocked = "refusal" in saving && saving.refusal === "overLimit";
    if (blocked && (await offerPro("songs"))) saving = await write();
    // The editor stays busy while it leaves, so that a second tap cannot save a second song.
    if ("song" in saving) return saving.song;
    setBusy(false);
    return null;
  }

  return {
    busy,
    save: (form) => attempt(() => saveEdit({ saved, draftId }, form)),
    saveCopy({ fields, transpose }, original) {
      const title = copyTitle(fields.title, (name) => t("editor.copyTitle", { title: name }));
      const copy = { fields: { ...fields, title }, transpose };
      return attempt(() => saveCopy({ saved, draftId }, copy, original));
    },
  };
}
