import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SongList, type SongListHandle } from "@/components/SongList";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { sendSong } from "@/stores/exporting";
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
  const summaries = useSongs((state) => state.summaries);
  const alphabet = useMemo(
    () => sharedAlphabet(summaries.map((song) => song.alphabet)),
    [summaries],
  );

  // An earlier search or filter would hide a song that has just been saved or imported.
  useEffect(
    () =>
      useSongs.subscribe((now, before) => {
        if (now.summaries.length > before.summaries.length) list.current?.showAll();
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
    ({ item }: { item: SongMatch }) => <SongRow song={item} alphabet={alphabet} onAction={act} />,
    [act, alphabet],
  );

  return (
    <>
      <SongList
        ref={list}
        readsAhead={() => navigation.isFocused()}
        renderItem={renderRow}
        besideSearch={<FreeCounter />}
      />
      {sheet?.kind === "menu" && (
        <MenuSheet
          title={sheet.song.title}
          items={[
            { icon: "edit", label: t("songs.edit"), onPress: () => act("edit", sheet.song) },
            { icon: "send", label: t("songs.send"), onPress: () => sendSong(sheet.song.id) },
            {
              icon: "trash",
              label: t("common.delete"),
              danger: true,
              onPress: () => act("delete", sheet.song),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === "delete" && (
        <DeleteSongSheet song={sheet.song} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
