import { keepJapaneseFonts } from "@/services/fonts";
import { askToKeepSongbook } from "@/services/installation";
import { keepAppOffline } from "@/services/offline";
import { useSetlists } from "@/stores/setlists";
import { useSongs } from "@/stores/songs";

/** Runs `work` once, as soon as the songs and setlists pass the test. */
function once(test: () => boolean, work: () => unknown): void {
  const subscriptions = [useSongs.subscribe(check), useSetlists.subscribe(check)];
  function check(): void {
    if (!test()) return;
    for (const unsubscribe of subscriptions) unsubscribe();
    work();
  }
  check();
}

function hasSomethingToLose(): boolean {
  return useSongs.getState().summaries.length + useSetlists.getState().setlists.length > 0;
}

function hasJapaneseSong(): boolean {
  return useSongs.getState().summaries.some(({ japanese }) => japanese);
}

/** Has a browser keep all that a gig with no network needs: the app, the songs and their fonts. */
export function protectSongbook(): void {
  keepAppOffline();
  once(hasSomethingToLose, askToKeepSongbook);
  once(hasJapaneseSong, keepJapaneseFonts);
}
