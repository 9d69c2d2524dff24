import { useEffect, useEffectEvent, useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useSong } from "@/hooks/useSong";
import { useSongInKey } from "@/hooks/useSongInKey";
import type { SongInKey } from "@/lib/chart/songInKey";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import { END, START, type Bookmark } from "@/lib/stage/bookmark";
import type { StageParams } from "@/screens/Root/routes";
import { announce } from "@/stores/notices";
import { markSetPlace } from "@/stores/setInPlay";
import { useSetlist } from "@/stores/setlists";
import { openSong } from "@/stores/songs";

/** A setlist as it is being played. */
export interface Show {
  setlist: Setlist;
  entry: SetlistEntry;
  index: number;
  /** The player has paged past the last song. */
  over: boolean;
}

export interface Programme {
  /** Null until the first song has been read. */
  songInKey: SongInKey | null;
  /** Null for a song opened on its own. */
  show: Show | null;
  /** Changes whenever a song is opened, even the same one again. */
  visit: string;
  opensAt: Bookmark;
  /** Opens the next song at its top, or the one before at its end. */
  step: (direction: 1 | -1) => void;
  jumpTo: (index: number) => void;
}

/** What is on stage. A song replaces the last only once it has been read, so no frame is blank. */
export function useProgramme(params: StageParams, onNothingToPlay: () => void): Programme {
  const setlistId = "setlistId" in params ? params.setlistId : null;
  const setlist = useSetlist(setlistId);
  const [at, setAt] = useState({
    entryId: "entryId" in params ? params.entryId : null,
    visits: 0,
    opensAt: START,
    over: false,
  });
  const entries = songEntries(setlist?.entries ?? []);
  const index = entries.findIndex(({ id }) => id === at.entryId);
  const entry = entries[index];
  const songId = "songId" in params ? params.songId : entry?.songId;
  const songInKey = useSongInKey(useSong(songId), entry ?? null);

  /** Opens the first song that can be read, going from `first` in a direction. */
  async function openFrom(first: number, direction: 1 | -1, opensAt: Bookmark): Promise<boolean> {
    for (let place = first; place >= 0 && place < entries.length; place += direction) {
      const { id, songId: wanted } = entries[place] as SetlistEntry;
      if (await openSong(wanted)) {
        setAt(({ visits }) => ({ entryId: id, visits: visits + 1, opensAt, over: false }));
        return true;
      }
      announce((t) => t("stage.set.skipped", { place: place + 1 }));
    }
    return false;
  }

  const step = useLatestCallback((direction: 1 | -1) => {
    if (!entry) return;
    void openFrom(index + direction, direction, direction > 0 ? START : END).then((opened) => {
      if (!opened && direction > 0) setAt((before) => ({ ...before, over: true }));
    });
  });
  const jumpTo = useLatestCallback((place: number) => void openFrom(place, 1, START));

  const skipFirst = useEffectEvent(async () => {
    if (!(await openFrom(index, 1, START))) onNothingToPlay();
  });
  const [firstSongId] = useState(songId);
  useEffect(() => {
    void openSong(firstSongId ?? "").then((first) => (first ? undefined : skipFirst()));
  }, [firstSongId]);

  useEffect(() => {
    if (setlistId === null || at.entryId === null || at.over) return undefined;
    markSetPlace({ setlistId, entryId: at.entryId });
    return () => markSetPlace(null);
  }, [setlistId, at.entryId, at.over]);

  const show = useMemo(
    () => (setlist && entry ? { setlist, entry, index, over: at.over } : null),
    [setlist, entry, index, at.over],
  );
  return { songInKey, show, visit: String(at.visits), opensAt: at.opensAt, step, jumpTo };
}
