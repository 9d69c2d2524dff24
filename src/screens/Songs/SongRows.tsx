import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sendSongs } from "@/actions/exporting";
import { RowBoundary } from "@/components/Boundary";
import { DeleteSongSheet } from "@/components/DeleteSongSheet";
import { SongList, type SongListHandle } from "@/components/SongList";
import { Button } from "@/components/ui/Button";
import { useSongbookAlphabet } from "@/hooks/useListedSongs";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { openSong, useSongs, type SongSummary } from "@/stores/songs";
import { AddToSetlistSheet } from "./AddToSetlistSheet";
import { FreeCounter } from "./FreeCounter";
import { SongbookMenuButton, SongMenu } from "./menus";
import { stopSelecting, toggleSongs, useIsSelecting } from "./selection";
import { SelectionBar, type BulkAction } from "./SelectionBar";
import { SongRow, type SongAction } from "./SongRow";
import { TagSheet } from "./TagSheet";

type OpenSheet =
  | { kind: "menu"; song: SongSummary }
  | { kind: Exclude<BulkAction, "send">; songs: SongSummary[] };

/** The list, with all that can be done to one song or to several. */
export function SongRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const list = useRef<SongListHandle>(null);
  const alphabet = useSongbookAlphabet();
  const selecting = useIsSelecting();
  const close = (): void => setSheet(null);

  // An earlier search or filter would hide a song that has just been saved or imported.
  useEffect(
    () =>
      useSongs.subscribe((now, before) => {
        if (now.summaries.length > before.summaries.length) list.current?.showAll();
      }),
    [],
  );
  useEffect(() => stopSelecting, []);

  const act = useCallback(
    async (action: SongAction, song: SongSummary) => {
      if (action === "menu") return setSheet({ kind: action, song });
      if (action === "delete") return setSheet({ kind: action, songs: [song] });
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
    ({ item }: { item: SongMatch }) => (
      <RowBoundary record={item} title={item.title} onPress={() => act("menu", item)}>
        <SongRow song={item} alphabet={alphabet} onAction={act} />
      </RowBoundary>
    ),
    [act, alphabet],
  );

  function actOnAll(action: BulkAction, songs: SongSummary[]): void {
    if (action === "send") void sendSongs(songs.map(({ id }) => id));
    else setSheet({ kind: action, songs });
  }

  return (
    <>
      <SongList
        ref={list}
        readsAhead={() => navigation.isFocused()}
        renderItem={renderRow}
        besideSearch={
          selecting ? (
            <Button
              label={t("songs.select.all")}
              onPress={() => toggleSongs(list.current?.shownSongs() ?? [])}
            />
          ) : (
            <>
              <FreeCounter />
              <SongbookMenuButton />
            </>
          )
        }
      />
      {selecting && <SelectionBar onAction={actOnAll} />}
      {sheet?.kind === "menu" && (
        <SongMenu
          song={sheet.song}
          onEdit={() => act("edit", sheet.song)}
          onAction={actOnAll}
          onClose={close}
        />
      )}
      {sheet?.kind === "setlist" && (
        <AddToSetlistSheet
          songIds={sheet.songs.map(({ id }) => id)}
          onClose={close}
          onAdded={stopSelecting}
        />
      )}
      {sheet?.kind === "tag" && (
        <TagSheet songs={sheet.songs} onClose={close} onTagged={stopSelecting} />
      )}
      {sheet?.kind === "delete" && (
        <DeleteSongSheet songs={sheet.songs} onClose={close} onDeleted={stopSelecting} />
      )}
    </>
  );
}
