import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SongList, type SongListHandle } from "@/components/SongList";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { openSong, useSongs, type SongSummary } from "@/stores/songs";
import { DeleteSongSheet } from "./DeleteSongSheet";
import { FreeCounter } from "./FreeCounter";
import { SongRow, type SongAction } from "./SongRow";

/** The list, with all that a row can do. */
export function SongRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<{ kind: "menu" | "delete"; song: SongSummary } | null>(null);
  const list = useRef<SongListHandle>(null);

  // A search typed earlier would hide a song that has just been saved or imported.
  useEffect(
    () =>
      useSongs.subscribe((now, before) => {
        if (now.summaries.length > before.summaries.length) list.current?.clearSearch();
      }),
    [],
  );

  const act = useCallback(
    async (action: SongAction, song: SongSummary) => {
      if (action === "menu" || action === "delete") return setSheet({ kind: action, song });
      const askedAt = performance.now();
      setSheet(null);
      // The song is read first, so that the next screen's first frame already shows it.
      if (!(await openSong(song.id)) || !navigation.isFocused()) return;
      if (action === "play") navigation.navigate("Stage", { songId: song.id, askedAt });
      else navigation.navigate("Editor", { songId: song.id });
    },
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: SongMatch }) => <SongRow song={item} onAction={act} />,
    [act],
  );

  return (
    <>
      <SongList ref={list} renderItem={renderRow} besideSearch={<FreeCounter />} />
      {sheet?.kind === "menu" && (
        <Sheet title={sheet.song.title} onClose={() => setSheet(null)}>
          <Button icon="edit" label={t("songs.edit")} onPress={() => act("edit", sheet.song)} />
          <Button
            kind="danger"
            icon="trash"
            label={t("common.delete")}
            onPress={() => act("delete", sheet.song)}
          />
        </Sheet>
      )}
      {sheet?.kind === "delete" && (
        <DeleteSongSheet song={sheet.song} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
