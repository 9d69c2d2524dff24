import { putSong, type Change } from "@/lib/model/change";
import type { Song } from "@/lib/model/song";
import { retagged, type Retagging } from "@/lib/model/tags";
import { withDismissal, type Doubt } from "@/lib/songbook/doubts";
import { commit } from "@/stores/saving";
import type { SongSummary } from "@/stores/songs";
import { readSongbook } from "./readSongbook";

type Marks = Partial<Pick<Song, "tags" | "dismissedDoubts">>;

async function marking(marked: SongSummary[], marksOf: (song: Song) => Marks): Promise<Change> {
  const ids = marked.map(({ id }) => id);
  const { songs } = await readSongbook(ids);
  const updatedAt = new Date().toISOString();
  return ids
    .flatMap((id) => songs.get(id) ?? [])
    .map((song) => putSong({ ...song, ...marksOf(song), updatedAt }));
}

/** Changes the tags of several songs as one change, with one Undo. False if it could not be saved. */
export async function tagSongs(songs: SongSummary[], retagging: Retagging): Promise<boolean> {
  const changed = songs.filter(({ tags }) => retagged(tags, retagging).join() !== tags.join());
  if (changed.length === 0) return true;
  const outcome = await commit(
    () => marking(changed, ({ tags }) => ({ tags: retagged(tags, retagging) })),
    {
      undo: (t) => t("songs.tags.changed", { count: changed.length }),
    },
  );
  return outcome === "saved";
}

export async function dismissDoubt(doubt: Doubt): Promise<void> {
  await commit(
    () =>
      marking(doubt.songs, (song) => ({
        dismissedDoubts: withDismissal(song.dismissedDoubts, doubt),
      })),
    { undo: (t) => t("songs.look.dismissed", { title: doubt.songs[0].title }) },
  );
}
