import { readIndex } from "@/services/songIndex";
import { loadDeletedSetlists, loadDeletedSongs } from "@/stores/deleted";
import { useLastBackup } from "@/stores/exportStatus";
import { usePerfStates } from "@/stores/perfStates";
import { useOlderData } from "@/stores/saving/olderData";
import { loadSetlists } from "@/stores/setlists";
import { loadSongs } from "@/stores/songs";
// A bundle runs a module when it is first used, and a change names this kind of record without using it.
import "@/stores/songs/documents";
import { watchWaitingSongs } from "./importing";
import { upgradeStored } from "./upgradeStored";

/** Deleted songs are read this long after the start, only to remove those whose time is up. */
const TIDY_AFTER_MS = 1500;

/** Loads the songs, setlists and remembered states, and upgrades what an earlier release stored. */
export async function loadSongbook(): Promise<void> {
  const [index] = await Promise.all([
    readIndex(),
    loadSetlists(),
    loadDeletedSetlists(),
    usePerfStates.load(),
    useLastBackup.load(),
  ]);
  const isOlder = useOlderData.getState();
  if (isOlder) await upgradeStored();
  // A document that could not be read during the upgrade may be met later.
  useOlderData.subscribe((wasMet) => wasMet && upgradeStored());
  await loadSongs(isOlder ? null : index);
  setTimeout(() => void loadDeletedSongs(), TIDY_AFTER_MS);
  void watchWaitingSongs();
}
