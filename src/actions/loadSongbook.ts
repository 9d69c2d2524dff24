import { saveUpgradeRecord } from "@/services/upgradeRecord";
import { useLastBackup } from "@/stores/exporting";
import { watchWaitingSongs } from "@/stores/importing";
import { usePerfStates } from "@/stores/perfStates";
import { finishInterruptedChanges, loadDeleted } from "@/stores/recentlyDeleted";
import { loadSetlists } from "@/stores/setlists";
import { loadSongs } from "@/stores/songs";

/** Loads the songs, setlists and remembered states, and finishes what the last run left undone. */
export async function loadSongbook(): Promise<void> {
  // The songs come second, because their first index replaces the old one, which the upgrade reads.
  await Promise.all([loadSetlists(), usePerfStates.load(), useLastBackup.load()]);
  // On a full disk the upgrade still holds for this run, and the next start works it out again.
  await Promise.allSettled([saveUpgradeRecord(), loadSongs()]);
  await finishInterruptedChanges();
  // The first frame needs neither of these.
  void loadDeleted();
  void watchWaitingSongs();
}
