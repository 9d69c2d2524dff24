import * as v from "valibot";
import type { KeyIntent } from "@/lib/chart/keyIntent";
import { withReading } from "@/lib/chart/reading";
import { rememberedAfter, revisionOf, type SongToSave } from "@/lib/editing/keyConflict";
import { putRemembered, putSong, type Change } from "@/lib/model/change";
import { UNTOUCHED } from "@/lib/model/perfState";
import { songFieldsSchema, type Song } from "@/lib/model/song";
import { planKeyIntent, type PlannedSong } from "@/lib/songbook/planKeyIntent";
import { useEditorDrafts } from "@/stores/editorDrafts";
import { perfStateOf } from "@/stores/perfStates";
import { commit, type CommitOptions } from "@/stores/saving";
import { newSong, type Saving } from "@/stores/songs";
import { readSongbook } from "./readSongbook";

/** The song that the editor opened, which is absent for a new one, and the draft of its edits. */
export interface Editing {
  saved: Song | undefined;
  draftId: string;
}

type Plan = () => PlannedSong | Promise<PlannedSong>;

async function save(plan: Plan, alongside: Change, options?: CommitOptions): Promise<Saving> {
  let song: Song | undefined;
  const outcome = await commit(async () => {
    const planned = await plan();
    song = planned.song;
    return [...planned.change, ...alongside];
  }, options);
  if (outcome === "saved" && song) return { song };
  return { refusal: outcome === "overLimit" ? outcome : "saveFailed" };
}

async function planFor(songId: string, intent: KeyIntent): Promise<PlannedSong> {
  const book = await readSongbook([songId]);
  const song = book.songs.get(songId);
  if (!song) throw new Error(`The song ${songId} cannot be read.`);
  return planKeyIntent(book, song, intent, new Date());
}

/** A copy plays as its original would after the same edit. */
function planNewSong(form: SongToSave, original?: Song): PlannedSong {
  // The schema leaves out the id, dates and descent of a stored song.
  const song = newSong(withReading(v.parse(songFieldsSchema, form.fields)));
  const remembered = rememberedAfter(form, original, perfStateOf(original?.id ?? song.id));
  const state = remembered === UNTOUCHED ? [] : [putRemembered(song.id, remembered)];
  return { song, change: [putSong(song), ...state] };
}

function saveFromEditor(draftId: string, plan: Plan): Promise<Saving> {
  return save(plan, useEditorDrafts.put({ [draftId]: undefined }), {
    failure: { words: (t) => t("editor.saveFailed") },
  });
}

/** Saves the song, its remembered state and its entries as the intent leaves them: all, or none. */
export function saveKeyIntent(
  songId: string,
  intent: KeyIntent,
  options?: CommitOptions,
): Promise<Saving> {
  return save(() => planFor(songId, intent), [], options);
}

export function saveEdit({ saved, draftId }: Editing, form: SongToSave): Promise<Saving> {
  return saveFromEditor(draftId, () =>
    saved ? planFor(saved.id, revisionOf(form)) : planNewSong(form),
  );
}

/** Saves a copy, and with it any edit of the original. Resolves to the copy. */
export function saveCopy(
  { saved, draftId }: Editing,
  copy: SongToSave,
  original: SongToSave | null,
): Promise<Saving> {
  return saveFromEditor(draftId, async () => {
    const { song, change } = planNewSong(copy, saved);
    const edit = saved && original ? (await planFor(saved.id, revisionOf(original))).change : [];
    return { song, change: [...change, ...edit] };
  });
}
