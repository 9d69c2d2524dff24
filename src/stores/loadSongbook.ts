import { saveUpgradeRecord } from "@/services/upgradeRecord";
import { useLastBackup } from "./exporting";
import { watchWaitingSongs } from "./importing";
import { usePerfStates } from "./perfStates";
import { finishInterruptedChanges, loadDeleted } from "./recentlyDeleted";
import { loadSetlists } from "./setlists";
import { loadSongs } from "./songs";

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
