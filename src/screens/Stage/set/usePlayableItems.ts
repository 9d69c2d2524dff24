import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useSong } from "@/hooks/useSong";
import type { SetlistEntry, SetlistItem } from "@/lib/model/setlist";
import { songNumbers } from "@/lib/model/sets";
import { announce } from "@/stores/notices";
import { isRequest } from "@/stores/setInPlay";
import { openSong } from "@/stores/songs";

interface PlayableItems {
  /** The first item after `index` that is not known to be unplayable. */
  next: SetlistItem | null;
  /** The first of these that is a break, or a song that can be read. */
  firstPlayable: (candidates: SetlistItem[]) => Promise<SetlistItem | null>;
}

/**
 * Reads the songs on both sides of `index` ahead of the pedal. A song that is damaged or not in the
 * songbook is passed over, and the player is told about it once.
 */
export function usePlayableItems(items: SetlistItem[], index: number): PlayableItems {
  const [unplayable, setUnplayable] = useState<string[]>([]);
  const reported = useRef(new Set<string>());

  function reportOnce({ id, songId }: SetlistEntry): void {
    if (reported.current.has(songId)) return;
    reported.current.add(songId);
    setUnplayable([...reported.current]);
    const number = songNumbers(items.filter((item) => !isRequest(item.id))).get(id);
    announce((t) => (number ? t("set.skipped", { number }) : t("set.songUnreadable")));
  }

  const firstPlayable = useLatestCallback(async (candidates: SetlistItem[]) => {
    for (const item of candidates) {
      if (item.kind === "break" || (await openSong(item.songId))) return item;
      reportOnce(item);
    }
    return null;
  });

  const next =
    items
      .slice(index + 1)
      .find((item) => item.kind === "break" || !unplayable.includes(item.songId)) ?? null;
  useEffect(() => void (next && firstPlayable([next])), [next, firstPlayable]);
  const before = items[index - 1];
  useSong(before?.kind === "song" ? before.songId : undefined);

  return { next, firstPlayable };
}
