import { SAMPLE_SONG_ID, type Song, type SongFields } from "@/lib/model/song";
import { songDocuments } from "@/services/songDocuments";
import { forgetSong } from "@/stores/perfStates";
import { listAsUnreadable, reportPreviousSong } from "./listing";
import { summaryOf, useSongs } from "./state";

/** How many songs stay in memory, beyond those that are on a screen. */
const KEPT_SONGS = 40;

const holders = new Map<string, number>();

/** Keeps a song in memory until the function returned is called. */
export function holdSong(id: string): () => void {
  holders.set(id, (holders.get(id) ?? 0) + 1);
  return () => {
    const left = (holders.get(id) ?? 1) - 1;
    if (left > 0) holders.set(id, left);
    else holders.delete(id);
  };
}

export function openedWithout(id: string): Map<string, Song> {
  const opened = new Map(useSongs.getState().opened);
  opened.delete(id);
  return opened;
}

export function openedWith(song: Song): Map<string, Song> {
  const opened = openedWithout(song.id).set(song.id, song);
  const spare = [...opened.keys()].filter((id) => !holders.has(id));
  for (const id of spare.slice(0, -KEPT_SONGS)) opened.delete(id);
  return opened;
}

/**
 * Reads a song, from memory if it was read lately. Null when it cannot be read: it then leaves the
 * list, and Songs names it as unreadable.
 */
export async function openSong(id: string): Promise<Song | null> {
  const kept = useSongs.getState().opened.get(id);
  const result = kept ? { document: kept } : await songDocuments.read(id);
  if ("problem" in result) {
    const problem = result.problem === "newer" ? "newer" : "damaged";
    if (summaryOf(id)) void listAsUnreadable({ id, problem, title: null });
    return null;
  }
  if ("isPrevious" in result) reportPreviousSong(result.document);
  useSongs.setState({ opened: openedWith(result.document) });
  return result.document;
}

/** Opens the sample song afresh. It lives in memory only, whatever is changed in it. */
export function openSample(fields: SongFields): void {
  const now = new Date().toISOString();
  const sample = { ...fields, id: SAMPLE_SONG_ID, createdAt: now, updatedAt: now };
  forgetSong(SAMPLE_SONG_ID);
  useSongs.setState({ opened: openedWith(sample) });
}
