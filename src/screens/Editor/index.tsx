import type { ReactElement } from "react";
import { useSong } from "@/hooks/useSong";
import type { Song } from "@/lib/model/song";
import type { RouteProps } from "@/screens/Root/routes";
import { announce } from "@/stores/notices";
import { openSong } from "@/stores/songs";
import { SongEditor } from "./SongEditor";

/** With no `songId` it writes a new song. */
export function EditorScreen({ navigation, route }: RouteProps<"Editor">): ReactElement | null {
  const { songId, draftId, line, paste = false } = route.params;
  const song = useSong(songId);

  async function editCopy({ id }: Song): Promise<void> {
    if (!(await openSong(id))) return;
    navigation.setParams({ songId: id, draftId: undefined, line: undefined });
    announce((t) => t("editor.duplicated"));
  }

  if (songId !== undefined && !song) return null;
  return <SongEditor key={songId} {...{ song, draftId, line, paste }} onDuplicated={editCopy} />;
}
