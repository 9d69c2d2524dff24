import { useEffect } from "react";
import type { Song } from "@/lib/model/song";
import { holdSong, openSong, useSongs } from "@/stores/songs";

/** A song with its text: at once if it has been opened, else once it is read. It follows saves. */
export function useSong(id: string | undefined): Song | undefined {
  useEffect(() => {
    if (id === undefined) return;
    const release = holdSong(id);
    void openSong(id);
    return release;
  }, [id]);
  return useSongs((state) => (id === undefined ? undefined : state.opened.get(id)));
}
