import { saveUpgradeRecord } from "@/services/upgradeRecord";
import { loadDeletedSetlists, loadDeletedSongs } from "@/stores/deleted";
import { useLastBackup } from "@/stores/exporting";
import { watchWaitingSongs } from "@/stores/importing";
import { usePerfStates } from "@/stores/perfStates";
import { loadSetlists } from "@/stores/setlists";
import { loadSongs } from "@/stores/songs";

/** Deleted songs are read this long after the start, only to remove those whose time is up. */
const TIDY_AFTER_MS = 1500;

/** Loads the songs, setlists and remembered states. */
export async function loadSongbook(): Promise<void> {
  await Promise.all([
    loadSetlists(),
    loadDeletedSetlists(),
    usePerfStates.load(),
    useLastBackup.load(),
  ]);
  await Promise.allSettled([saveUpgradeRecord(), loadSongs()]);
  setTimeout(() => void loadDeletedSongs(), TIDY_AFTER_MS);
  void watchWaitingSongs();
}
