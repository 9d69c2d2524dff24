import type { Song } from "@/lib/model/song";
import { announce } from "@/stores/notices";
import { songDocuments, useSongs } from "./state";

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

/** A song that is not in the list was deleted, or the list already says that it can't be read. */
function reportUnopened(id: string): void {
  const title = useSongs.getState().summaries.find((summary) => summary.id === id)?.title;
  if (title) announce((t) => t("songs.openFailed", { title }), "error");
}

/** Reads a song, from memory if it was read lately. On a failure it tells the user and gives null. */
export async function openSong(id: string): Promise<Song | null> {
  const kept = useSongs.getState().opened.get(id);
  const reading = kept ? { document: kept } : await songDocuments.read(id);
  if ("problem" in reading) {
    reportUnopened(id);
    return null;
  }
  useSongs.setState({ opened: openedWith(reading.document) });
  return reading.document;
}
