import type { Change } from "@/lib/model/change";
import { newestFirst, type Deleted, type DeletedSong } from "@/lib/model/deleted";
import type { Songbook } from "@/lib/model/songbook";
import {
  givingBackPlaces,
  puttingBackSetlist,
  puttingBackSong,
  setlistsMissing,
  standsFor,
} from "@/lib/songbook/puttingBack";
import { announce } from "@/stores/notices";
import { commit, type SaveOutcome } from "@/stores/saving";
import { summaryOf, useSongs } from "@/stores/songs";
import { deletionNow } from "./deleting";
import { readSongbook, songbookNow } from "./readSongbook";

/** Plans from the item as it is now, with every song that may stand for it. */
async function planFor(
  { id, song }: DeletedSong,
  plan: (book: Songbook, item: DeletedSong) => Change,
): Promise<Change> {
  const { summaries } = useSongs.getState();
  const alike = summaries.filter((other) => other.id === song.id || other.title === song.title);
  const book = await readSongbook(alike.map((other) => other.id));
  const item = book.deletedSongs.find((other) => other.id === id);
  return item ? plan(book, item) : [];
}

/** Brings a song or setlist back from Recently deleted, and says so. */
export async function putBack(item: Deleted): Promise<SaveOutcome> {
  const outcome = await commit(() => {
    if ("song" in item)
      return planFor(item, (book, latest) => puttingBackSong(book, latest, deletionNow()));
    const book = songbookNow();
    const latest = book.deletedSetlists.find(({ id }) => id === item.id);
    return latest ? puttingBackSetlist(book, latest, deletionNow()) : [];
  });
  const title = "song" in item ? item.song.title : item.setlist.name;
  if (outcome === "saved")
    announce(
      (t) => t("storage.deleted.restored", { title: title || t("setlists.untitled") }),
      "info",
      { topic: "restored" },
    );
  return outcome;
}

/** After an import: offers to put songs that had been deleted back in the setlists that they left. */
export async function offerPlacesBack(addedIds: string[]): Promise<void> {
  const placed = (await readSongbook([])).deletedSongs.filter(({ places }) => places.length > 0);
  const known = new Set(placed.flatMap(({ song }) => [song.id, song.title]));
  const book = await readSongbook(
    addedIds.filter((id) => known.has(id) || known.has(summaryOf(id)?.title ?? "")),
  );
  const latest = newestFirst(placed);
  const found = [...book.songs.values()].flatMap((song) => {
    const item = latest.find((deleted) => standsFor(song, deleted));
    const setlists = item ? setlistsMissing(book, item, song) : [];
    return item && setlists.length > 0 ? [{ item, title: song.title, setlists }] : [];
  });
  const [first] = found;
  if (!first) return;
  const { title, setlists } = first;
  const giveBack = (): void =>
    found.forEach(({ item }) => void commit(() => planFor(item, givingBackPlaces)));
  announce(
    (t) => {
      if (found.length > 1) return t("storage.places.severalSongs");
      if (setlists.length > 1) return t("storage.places.severalSetlists", { title });
      return t("storage.places.single", {
        title,
        name: setlists[0]?.name || t("setlists.untitled"),
      });
    },
    "info",
    { topic: "places", action: { label: (t) => t("storage.deleted.restore"), onPress: giveBack } },
  );
}
