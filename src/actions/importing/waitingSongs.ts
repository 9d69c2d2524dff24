import { putSong, type Write } from "@/lib/model/change";
import type { Outcome, WaitingSong } from "@/lib/transfer/plan/plan";
import { commit } from "@/stores/saving";
import { summaryOf, useSongs } from "@/stores/songs";
import { waitingLists } from "@/stores/waitingLists";

/** The imported songs that the free limit has kept out. Reading them gives the setlists their titles. */
export async function waitingSongs(): Promise<WaitingSong[]> {
  const result = await waitingLists.read("songs");
  const stored = "document" in result ? result.document.songs : [];
  if (stored.length > 0)
    useSongs.setState({ waitingTitles: new Map(stored.map(({ song }) => [song.id, song.title])) });
  return stored.filter(({ song }) => !summaryOf(song.id));
}

export function putWaiting(songs: WaitingSong[]): Write {
  return songs.length > 0 ? waitingLists.put({ id: "songs", songs }) : waitingLists.remove("songs");
}

export async function admitWaitingSongs(): Promise<Outcome[]> {
  const waiting = await waitingSongs();
  const saved = await commit([...waiting.map(({ song }) => putSong(song)), putWaiting([])]);
  return waiting.map(({ file, namesCapo, song }): Outcome => {
    const { id, title, writtenChords, defaultCapo } = song;
    if (saved !== "saved") return { result: "failed", file, title, reason: "saveFailed" };
    const capoReading = namesCapo ? { writtenChords, defaultCapo } : undefined;
    return { result: "added", file, title, id, capoReading };
  });
}
