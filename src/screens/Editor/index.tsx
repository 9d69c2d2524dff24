import type { ReactElement } from "react";
import { useSong } from "@/hooks/useSong";
import type { Song } from "@/lib/model/song";
import type { RouteProps } from "@/screens/Root/routes";
import { announce } from "@/stores/notices";
import { openSong } from "@/stores/songs";
import { SongEditor } from "./SongEditor";

/** Open the song with `openSong` before coming here. With no `songId` it writes a new one. */
export function EditorScreen({ navigation, route }: RouteProps<"Editor">): ReactElement | null {
  const { songId } = route.params;
  const song = useSong(songId);

  async function editCopy({ id }: Song): Promise<void> {
    if (!(await openSong(id))) return;
    navigation.setParams({ songId: id });
    announce((t) => t("editor.duplicated"));
  }

  if (songId !== undefined && !song) return null;
  return <SongEditor key={songId} song={song} onDuplicated={editCopy} />;
}
