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

/** Reads a song's document. Null when it cannot be read: it then leaves the list, and Songs names it. */
export async function readStoredSong(id: string): Promise<Song | null> {
  const result = await songDocuments.read(id);
  if ("isPrevious" in result) reportPreviousSong(result.document);
  if ("document" in result) return result.document;
  if (summaryOf(id)) void listAsUnreadable(id);
  return null;
}

/** As `readStoredSong`, but a song that was opened lately comes from memory. */
export async function openSong(id: string): Promise<Song | null> {
  const song = useSongs.getState().opened.get(id) ?? (await readStoredSong(id));
  if (song) useSongs.setState({ opened: openedWith(song) });
  return song;
}

/** Opens the sample song afresh. It lives in memory only, whatever is changed in it. */
export function openSample(fields: SongFields): void {
  const now = new Date().toISOString();
  const sample = { ...fields, id: SAMPLE_SONG_ID, createdAt: now, updatedAt: now };
  forgetSong(SAMPLE_SONG_ID);
  useSongs.setState({ opened: openedWith(sample) });
}
