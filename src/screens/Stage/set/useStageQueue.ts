import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useSong } from "@/hooks/useSong";
import { useSongInKey } from "@/hooks/useSongInKey";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { Setlist, SetlistItem } from "@/lib/model/setlist";
import { withRequests } from "@/lib/model/sets";
import { END, START, type Bookmark } from "@/lib/stage/bookmark";
import type { StageParams } from "@/screens/Root/routes";
import { announce } from "@/stores/notices";
import {
  addRequest,
  bookmarkLeftAt,
  leaveSet,
  markSetPlace,
  useSetInPlay,
} from "@/stores/setInPlay";
import { useSetlist } from "@/stores/setlists";
import { openSong } from "@/stores/songs";
import { usePlayableItems } from "./usePlayableItems";

/** Where the player is in a setlist. */
export interface SetPosition {
  setlist: Setlist;
  /** The running order, with the requests in their places. */
  items: SetlistItem[];
  /** The entry, request or break on stage. */
  item: SetlistItem;
  /** The first item after it that is not known to be unplayable. */
  next: SetlistItem | null;
  /** The player has paged past the last song. */
  over: boolean;
}

export interface StageQueue {
  /** Null until the first song has been read, and during a break. */
  songInKey: SongInKey | null;
  /** Null for a song opened on its own. */
  position: SetPosition | null;
  /** Changes whenever a song is opened, even the same one again. */
  visit: string;
  opensAt: Bookmark;
  /** Opens the next item at its top, or the one before at its end. */
  step: (direction: 1 | -1) => void;
  jumpTo: (itemId: string) => void;
  /** Queues a song after the item on stage, without changing the setlist. */
  request: (songId: string, when: "now" | "next") => void;
  /** Takes note of the line being read, which is where the set continues after a kill. */
  markBookmark: (bookmark: Bookmark) => void;
}

function isEarlier(a: Bookmark, b: Bookmark): boolean {
  return (a.line - b.line || a.offset - b.offset || b.below - a.below) < 0;
}

/** What is on stage. A song replaces the last only once it has been read, so no frame is blank. */
export function useStageQueue(params: StageParams, onNothingToPlay: () => void): StageQueue {
  const setlistId = "setlistId" in params ? params.setlistId : null;
  const setlist = useSetlist(setlistId);
  const requests = useSetInPlay((state) => state.requests);
  const saved = setlist?.entries;
  const items = useMemo(() => (saved ? withRequests(saved, requests) : []), [saved, requests]);
  const [at, setAt] = useState(() => {
    const itemId = "entryId" in params ? params.entryId : null;
    return { itemId, visits: 0, opensAt: bookmarkLeftAt(itemId) };
  });
  const [over, setOver] = useState(false);
  const bookmark = useRef(at.opensAt);
  const index = items.findIndex(({ id }) => id === at.itemId);
  const item = items[index];
  const entry = item?.kind === "song" ? item : null;
  const songId = "songId" in params ? params.songId : entry?.songId;
  const songInKey = useSongInKey(useSong(songId), entry);
  const { next, firstPlayable } = usePlayableItems(items, index);

  /** Puts the first playable one of these items on stage. False when there is none. */
  async function openFirstOf(candidates: SetlistItem[], opensAt: Bookmark): Promise<boolean> {
    const found = await firstPlayable(candidates);
    if (!found) return false;
    bookmark.current = opensAt;
    setAt(({ visits }) => ({ itemId: found.id, visits: visits + 1, opensAt }));
    setOver(false);
    return true;
  }

  const step = useLatestCallback((direction: 1 | -1) => {
    if (!item) return;
    if (direction > 0) {
      void openFirstOf(items.slice(index + 1), START).then((opened) => setOver(!opened));
    } else if (over) {
      // This press only takes back the one too many, so the last song stays on stage.
      setOver(false);
    } else {
      void openFirstOf(items.slice(0, index).reverse(), END);
    }
  });

  const jumpTo = useLatestCallback((itemId: string) => {
    void openFirstOf(items.slice(items.findIndex(({ id }) => id === itemId)), START);
  });

  const request = useLatestCallback((requestedSongId: string, when: "now" | "next") => {
    if (!item) return;
    const requested = addRequest(requestedSongId, item.id);
    setOver(false);
    if (when === "now") void openFirstOf([requested], START);
  });

  const storePlace = useLatestCallback(() => {
    if (setlistId === null || at.itemId === null) return;
    markSetPlace(over ? null : { setlistId, entryId: at.itemId }, bookmark.current);
  });

  const markBookmark = useLatestCallback((reading: Bookmark) => {
    if (over && isEarlier(reading, bookmark.current)) setOver(false);
    bookmark.current = reading;
    storePlace();
  });

  const replaceUnreadable = useEffectEvent(async () => {
    if (!item) announce((t) => t("set.songUnreadable"), "error");
    if (!item || !(await openFirstOf(items.slice(index), START))) onNothingToPlay();
  });
  const [firstSongId] = useState(songId);
  useEffect(() => {
    if (firstSongId === undefined) return;
    void openSong(firstSongId).then((song) => (song ? undefined : replaceUnreadable()));
  }, [firstSongId]);

  useEffect(storePlace, [storePlace, at, over]);
  useEffect(() => (setlistId === null ? undefined : leaveSet), [setlistId]);

  const position = useMemo(
    () => (setlist && item ? { setlist, items, item, next, over } : null),
    [setlist, items, item, next, over],
  );
  const visit = String(at.visits);
  return { songInKey, position, visit, opensAt: at.opensAt, step, jumpTo, request, markBookmark };
}
