import { useMemo } from "react";
import { doubtsAbout, findDoubts } from "@/lib/songbook/doubts";
import { useSongs } from "@/stores/songs";

/** What needs a look among these songs, or in the whole songbook, the worst first. */
export function useDoubts(songIds?: string[]): ReturnType<typeof doubtsAbout> {
  const summaries = useSongs((state) => state.summaries);
  const everyDoubt = useMemo(() => findDoubts(summaries), [summaries]);
  return useMemo(() => doubtsAbout(everyDoubt, songIds), [everyDoubt, songIds]);
}
