import type { SongFields } from "@/lib/model/song";
import { canUndo, useLastChordChange, type ChordChange } from "@/stores/chordChanges";
import { announce } from "@/stores/notices";
import { openSong } from "@/stores/songs";
import { CHORD_NAMES_TOPIC, withdrawChordNames } from "./keyNotices";
import { saveKeyIntent } from "./saveSong";

async function saveChords(
  songId: string,
  { body, germanNames }: Pick<SongFields, "body" | "germanNames">,
): Promise<boolean> {
  return "song" in (await saveKeyIntent(songId, { kind: "changeChords", body, germanNames }));
}

export async function undoChordChange(): Promise<void> {
  const { change } = useLastChordChange.getState();
  const song = change && (await openSong(change.before.song.id));
  if (!change || !song || !canUndo(change, song)) return;
  if (!(await saveChords(song.id, change.before.song))) return;
  useLastChordChange.setState({ change: null });
  withdrawChordNames();
}

/** Resolves to whether the change was saved. */
export async function saveChordChange(change: ChordChange): Promise<boolean> {
  const { before, edit, from, to } = change;
  if (!(await saveChords(before.song.id, edit))) return false;
  useLastChordChange.setState({ change });
  announce((t) => t("keys.change.done", { from, to }), "info", {
    topic: CHORD_NAMES_TOPIC,
    action: { label: (t) => t("common.undo"), onPress: () => void undoChordChange() },
  });
  return true;
}
