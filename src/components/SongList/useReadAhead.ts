import { useEffect, useRef } from "react";
import type { ViewToken } from "react-native";
import useLatestCallback from "use-latest-callback";
import { nextTask } from "@/services/pacing";
import { readSongAhead, type SongSummary } from "@/stores/songs";

/** Rows that have stood still this long are being chosen from. */
const REST_MS = 400;

type OnRowsInView = (rows: { viewableItems: ViewToken[] }) => void;

/**
 * Reads the songs in view, one at a time, whenever the list has come to rest, so that a tap on one
 * opens it sooner. Give the result to the list's `onViewableItemsChanged`.
 */
export function useReadAhead(
  songs: SongSummary[],
  wanted: (() => boolean) | undefined,
): OnRowsInView {
  const indexesInView = useRef<(number | null)[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function stop(): void {
    clearTimeout(timer.current);
    timer.current = undefined;
  }

  const readAfterRest = useLatestCallback(() => {
    stop();
    if (!wanted) return;
    const started = setTimeout(async () => {
      for (const index of indexesInView.current) {
        const song = songs[index ?? -1];
        if (!song || timer.current !== started || !wanted()) return;
        await readSongAhead(song.id);
        await nextTask();
      }
    }, REST_MS);
    timer.current = started;
  });

  useEffect(() => {
    readAfterRest();
    return stop;
  }, [songs, readAfterRest]);

  return useLatestCallback<OnRowsInView>(({ viewableItems }) => {
    indexesInView.current = viewableItems.map(({ index }) => index);
    readAfterRest();
  });
}
