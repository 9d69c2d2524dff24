import { useMemo } from "react";
import { findDoubts, type Doubt } from "@/lib/songbook/doubts";
import { useSongs } from "@/stores/songs";

/** All that needs a look in the songbook, the worst first. */
export function useDoubts(): Doubt[] {
  const summaries = useSongs((state) => state.summaries);
  return useMemo(() => findDoubts(summaries), [summaries]);
}

/** The ids of the songs that need a look. */
export function useDoubtfulSongs(): Set<string> {
  const doubts = useDoubts();
  return useMemo(() => new Set(doubts.flatMap(({ songs }) => songs.map(({ id }) => id))), [doubts]);
}
