import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useListedSongs } from "@/hooks/useListedSongs";
import { useSong } from "@/hooks/useSong";
import { useSongInKey } from "@/hooks/useSongInKey";
import type { SongInKey } from "@/lib/chart/songInKey";
import { songEntries, type Setlist, type SetlistItem } from "@/lib/model/setlist";
import { seguesOn } from "@/lib/model/sets";
import type { Alphabet } from "@/lib/music/writeNote";
import { END, START, type Bookmark } from "@/lib/stage/bookmark";
import { queueOf } from "@/lib/stage/setQueue";
import type { StageParams } from "@/screens/Root/routes";
import { announce, withdrawNotice } from "@/stores/notices";
import {
  addRequest,
  bookmarkLeftAt,
  leaveSet,
  markSetPlace,
  moveRequestBefore,
  useSetInPlay,
} from "@/stores/setInPlay";
import { useSetlist } from "@/stores/setlists";
import { openSong } from "@/stores/songs";
import { isAutoScrolling } from "../stageStore";
import { finishRun } from "../timing/rehearsal";
import { usePlayableItems } from "./usePlayableItems";

const COME_BACK = "comeBack";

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
  /** The song runs straight on into `next`. A request that has come between them ends that. */
  segues: boolean;
  /** The one naming system for all of tonight's keys. */
  alphabet: Alphabet;
}

export interface StageQueue {
  /** Null until the first song has been read, and during a break. */
  songInKey: SongInKey | null;
  /** Null for a song opened on its own. */
  position: SetPosition | null;
  /** Changes whenever a song is opened, even the same one again. */
  visit: string;
  opensAt: Bookmark;
  /** Auto-scroll has carried on into this song from the one before. */
  opensScrolling: boolean;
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
  const calls = useSetInPlay((state) => state.calls);
  const saved = setlist?.entries;
  const items = useMemo(
    () => (saved ? queueOf(saved, { requests, calls }) : []),
    [saved, requests, calls],
  );
  const { alphabet } = useListedSongs(items);
  const [at, setAt] = useState(() => {
    const itemId = "entryId" in params ? params.entryId : null;
    return { itemId, visits: 0, opensAt: bookmarkLeftAt(itemId), opensScrolling: false };
  });
  const [over, setOver] = useState(false);
  const bookmark = useRef(at.opensAt);
  /** The song on stage has been paged or scrolled. */
  const begun = useRef(false);
  const index = items.findIndex(({ id }) => id === at.itemId);
  const item = items[index];
  const entry = item?.kind === "song" ? item : null;
  const songId = "songId" in params ? params.songId : entry?.songId;
  const songInKey = useSongInKey(useSong(songId), entry);
  const { next, firstPlayable } = usePlayableItems(items, index);
  const savedIndex = saved && item ? saved.indexOf(item) : -1;
  const segues =
    saved !== undefined && seguesOn(saved, savedIndex) && saved[savedIndex + 1] === next;

  /** Puts the first playable one of these items on stage. False when there is none. */
  async function openFirstOf(
    candidates: SetlistItem[],
    opensAt: Bookmark,
    opensScrolling = false,
  ): Promise<boolean> {
    const found = await firstPlayable(candidates);
    if (!found) return false;
    bookmark.current = opensAt;
    begun.current = opensAt !== START;
    withdrawNotice(COME_BACK);
    setAt(({ visits }) => ({ itemId: found.id, visits: visits + 1, opensAt, opensScrolling }));
    setOver(false);
    return true;
  }

  const step = useLatestCallback((direction: 1 | -1) => {
    if (direction > 0) finishRun();
    if (!item) return;
    if (direction > 0) {
      void openFirstOf(items.slice(index + 1), START, segues && isAutoScrolling()).then((opened) =>
        setOver(!opened),
      );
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

  /** Plays a request, and offers to come back to the song on stage if that has not begun. */
  async function playNow(requested: SetlistItem): Promise<void> {
    const unplayed = !begun.current && !over && entry?.id !== requested.id && entry;
    if (!(await openFirstOf([requested], START)) || !unplayed) return;
    announce((t) => t("set.comeBack.offer", { title: songInKey?.song.title }), "info", {
      topic: COME_BACK,
      action: {
        label: (t) => t("set.comeBack.accept"),
        onPress: () => moveRequestBefore(saved ?? [], requested.id, unplayed.id),
      },
    });
  }

  const request = useLatestCallback((requestedSongId: string, when: "now" | "next") => {
    if (!item) return;
    const requested = addRequest(saved ?? [], item.id, requestedSongId, when);
    setOver(false);
    if (when === "now") void playNow(requested);
  });

  const storePlace = useLatestCallback(() => {
    if (setlistId === null || at.itemId === null) return;
    markSetPlace(over ? null : { setlistId, entryId: at.itemId }, bookmark.current);
  });

  const markBookmark = useLatestCallback((reading: Bookmark) => {
    if (over && isEarlier(reading, bookmark.current)) setOver(false);
    bookmark.current = reading;
    begun.current ||= reading !== START;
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

  // An interrupted night's requests belong neither to another setlist nor to a start from the top.
  const forgetOtherNight = useEffectEvent(() => {
    const { place } = useSetInPlay.getState();
    if (!saved || !place || place.entryId === at.itemId) return;
    if (place.setlistId !== setlistId || songEntries(saved)[0]?.id === at.itemId) leaveSet();
  });
  useLayoutEffect(() => forgetOtherNight(), []);
  useEffect(() => () => withdrawNotice(COME_BACK), []);
  useEffect(storePlace, [storePlace, at, over]);
  useEffect(() => (setlistId === null ? undefined : leaveSet), [setlistId]);

  const position = useMemo(
    () => (setlist && item ? { setlist, items, item, next, over, segues, alphabet } : null),
    [setlist, items, item, next, over, segues, alphabet],
  );
  const visit = String(at.visits);
  const { opensAt, opensScrolling } = at;
  return {
    songInKey,
    position,
    visit,
    opensAt,
    opensScrolling,
    step,
    jumpTo,
    request,
    markBookmark,
  };
}
