import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { usePaywall } from "@/hooks/usePaywall";
import { copyTitle } from "@/lib/editing/songForm";
import { songFieldsSchema, type Song, type SongFields } from "@/lib/model/song";
import { transposeAroundPickedKeys } from "@/stores/setlists/pickedKeys";
import { createSong, updateSong, type Saving } from "@/stores/songs";

/** A checked form, with the transpose that an answer about its key asks for. */
export interface SongToSave {
  fields: SongFields;
  transpose: number | null;
}

export interface EditorSaving {
  busy: boolean;
  failed: boolean;
  /** Both give null if nothing was saved. At the free limit they try again after a purchase. */
  save: (form: SongToSave) => Promise<Song | null>;
  saveCopy: (form: SongToSave) => Promise<Song | null>;
}

export function useSaving(song: Song | undefined): EditorSaving {
  const { t } = useTranslation();
  const offerPro = usePaywall();
  const [state, setState] = useState<"idle" | "busy" | "failed">("idle");

  async function attempt(
    write: () => Promise<Saving>,
    transpose: number | null,
  ): Promise<Song | null> {
    setState("busy");
    let saving = await write();
    const blocked = "refusal" in saving && saving.refusal === "overLimit";
    if (blocked && (await offerPro("songs"))) saving = await write();
    if ("refusal" in saving) {
      setState(saving.refusal === "saveFailed" ? "failed" : "idle");
      return null;
    }
    // The editor stays busy while it leaves, so that a second tap cannot save a second song.
    if (transpose !== null) transposeAroundPickedKeys(saving.song.id, transpose);
    return saving.song;
  }

  return {
    busy: state === "busy",
    failed: state === "failed",
    save: ({ fields, transpose }) =>
      attempt(() => (song ? updateSong(song, fields) : createSong(fields)), transpose),
    saveCopy({ fields, transpose }) {
      const title = copyTitle(fields.title, (name) => t("editor.copyTitle", { title: name }));
      // The schema leaves out the id and dates of a stored song.
      return attempt(() => createSong(v.parse(songFieldsSchema, { ...fields, title })), transpose);
    },
  };
}
