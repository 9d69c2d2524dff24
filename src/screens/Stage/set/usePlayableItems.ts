import { useEffect, useRef } from "react";
import useLatestCallback from "use-latest-callback";
import { useSong } from "@/hooks/useSong";
import type { SetlistEntry, SetlistItem } from "@/lib/model/setlist";
import { announce } from "@/stores/notices";
import { openSong, songTitle, summaryOf, useSongs } from "@/stores/songs";

interface PlayableItems {
  /** The first item after `index` that is not known to be unplayable. */
  next: SetlistItem | null;
  /** The first of these that is a break, or a song that can be read. */
  firstPlayable: (candidates: SetlistItem[]) => Promise<SetlistItem | null>;
}

function announceSkipped([first, ...others]: SetlistEntry[]): void {
  if (first === undefined) return;
  const title = others.length === 0 && (songTitle(first.songId) ?? first.missingTitle);
  announce((t) =>
    title ? t("set.skipped", { title }) : t("set.skippedCount", { count: others.length + 1 }),
  );
}

/**
 * Reads the songs on both sides of `index` ahead of the pedal. A song that is damaged or not in the
 * songbook is passed over, and the player is told about it once.
 */
export function usePlayableItems(items: SetlistItem[], index: number): PlayableItems {
  const reported = useRef(new Set<string>());

  const firstPlayable = useLatestCallback(async (candidates: SetlistItem[]) => {
    const skipped: SetlistEntry[] = [];
    let found: SetlistItem | null = null;
    for (const item of candidates) {
      if (item.kind === "break" || (await openSong(item.songId))) {
        found = item;
        break;
      }
      if (!reported.current.has(item.songId)) skipped.push(item);
      reported.current.add(item.songId);
    }
    announceSkipped(skipped);
    return found;
  });

  // A song that fails to open loses its summary.
  const next = useSongs(
    () =>
      items.find((item, at) => at > index && (item.kind === "break" || summaryOf(item.songId))) ??
      null,
  );
  const readAhead = useLatestCallback(() => void firstPlayable(items.slice(index + 1)));
  useEffect(readAhead, [readAhead, index, items.length]);
  const before = items[index - 1];
  useSong(before?.kind === "song" ? before.songId : undefined);

  return { next, firstPlayable };
}
