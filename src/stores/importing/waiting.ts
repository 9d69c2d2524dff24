import * as v from "valibot";
import { songSchema } from "@/lib/model/song";
import { openCollection } from "@/services/documents";
import { summaryOf, useSongs } from "@/stores/songs";

const ID = "songs";

const waitingSchema = v.object({ file: v.string(), namesCapo: v.boolean(), song: songSchema });

/** An imported song that the free limit kept out. Setlists may already name it by its id. */
export type WaitingSong = v.InferOutput<typeof waitingSchema>;

const lists = openCollection(
  "waiting",
  v.object({ id: v.literal(ID), songs: v.array(waitingSchema) }),
);

function publishTitles(songs: WaitingSong[]): void {
  useSongs.setState({ waitingTitles: new Map(songs.map(({ song }) => [song.id, song.title])) });
}

export async function waitingSongs(): Promise<WaitingSong[]> {
  const result = await lists.read(ID);
  const stored = "document" in result ? result.document.songs : [];
  if (stored.length > 0) publishTitles(stored);
  return stored.filter(({ song }) => !summaryOf(song.id));
}

/** If this fails, the songs are still in the user's file, and importing it again completes the import. */
export async function saveWaitingSongs(songs: WaitingSong[]): Promise<void> {
  publishTitles(songs);
  const saving = songs.length > 0 ? lists.replace({ id: ID, songs }) : lists.remove(ID);
  await saving.catch(() => undefined);
}
