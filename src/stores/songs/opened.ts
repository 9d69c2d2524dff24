import { SAMPLE_SONG_ID, type Song, type SongFields } from "@/lib/model/song";
import { usePerfStates } from "@/stores/perfStates";
import { songDocuments } from "./documents";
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

export function openedWith(song: Song): Map<string, Song> {
  const opened = new Map(useSongs.getState().opened);
  opened.delete(song.id);
  opened.set(song.id, song);
  const spare = [...opened.keys()].filter((id) => !holders.has(id));
  for (const id of spare.slice(0, -KEPT_SONGS)) opened.delete(id);
  return opened;
}

/** Reads songs' documents. One that cannot be read is left out: it leaves the list, and Songs names it. */
async function readStoredSongs(ids: string[]): Promise<Map<string, Song>> {
  const { documents, fallbacks } = await songDocuments.readAll(ids);
  const songs = new Map(documents.map((song) => [song.id, song]));
  fallbacks.forEach(reportPreviousSong);
  for (const id of ids) if (!songs.has(id) && summaryOf(id)) void listAsUnreadable(id);
  return songs;
}

/** These songs by id, in the order asked, and from memory where they are in it. */
export async function readSongs(ids: string[]): Promise<Map<string, Song>> {
  const { opened } = useSongs.getState();
  const stored = await readStoredSongs(ids.filter((id) => !opened.has(id)));
  const songs = ids.flatMap((id) => opened.get(id) ?? stored.get(id) ?? []);
  return new Map(songs.map((song) => [song.id, song]));
}

/** Brings a song into memory. Null when it cannot be read. */
export async function openSong(id: string): Promise<Song | null> {
  const song = useSongs.getState().opened.get(id) ?? (await readStoredSongs([id])).get(id) ?? null;
  if (song) useSongs.setState({ opened: openedWith(song) });
  return song;
}

/** Opens the sample song afresh. It lives in memory only, whatever is changed in it. */
export function openSample(fields: SongFields): void {
  const now = new Date().toISOString();
  const sample = { ...fields, id: SAMPLE_SONG_ID, createdAt: now, updatedAt: now };
  usePerfStates.setState({ [SAMPLE_SONG_ID]: undefined });
  useSongs.setState({ opened: openedWith(sample) });
}
