import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { insertSong, swapEntry } from "@/actions/buildSetlist";
import { RowBoundary } from "@/components/Boundary";
import { SongList, type SongListHandle } from "@/components/SongList";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { describeTotals } from "@/hooks/setlistWords";
import { useListedSongs, useSongbookAlphabet } from "@/hooks/useListedSongs";
import { songEntries, type SetlistItem } from "@/lib/model/setlist";
import { lightHaptic } from "@/services/haptics";
import { removeEntry } from "@/stores/setlists/runningOrder";
import { songTitle, useSongs, type SongSummary } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";
import { GUTTER } from "@/themes/metrics";
import { PickerRow } from "./PickerRow";

/** Where picked songs go: before an item, at the end if that is null, or in the place of an entry. */
export type Picking =
  | { purpose: "add"; beforeId: string | null }
  | { purpose: "swap"; entryId: string };

interface SongPickerProps {
  setlistId: string;
  items: SetlistItem[];
  picking: Picking;
  onClose: () => void;
}

/** The count and running time so far, and the song that was added last, which an emptied search no longer shows. */
function SoFar({ items }: Pick<SongPickerProps, "items">): ReactElement {
  const { t } = useTranslation();
  const { durationOf } = useListedSongs(items);
  const [earlierIds] = useState(() => new Set(items.map(({ id }) => id)));
  const entries = songEntries(items);
  const place = entries.findLastIndex(({ id }) => !earlierIds.has(id));
  const latest = entries[place];
  return (
    <View testID="picked-so-far" style={styles.fill}>
      <AppText variant="control">{describeTotals(entries.map(durationOf), t)}</AppText>
      {latest && (
        <AppText variant="secondary" numberOfLines={1} aria-live="polite" testID="user-text">
          {t("setlists.picker.latest", { place: place + 1, title: songTitle(latest.songId) })}
        </AppText>
      )}
    </View>
  );
}

/** A tap or Enter adds a song after the one picked before, and the search is ready for the next. A song may come twice. */
export function SongPicker({ setlistId, items, picking, onClose }: SongPickerProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<SongListHandle>(null);
  const hasSongs = useSongs((state) => state.summaries.length > 0);
  const alphabet = useSongbookAlphabet();
  const adding = picking.purpose === "add";
  const placesBySong = useMemo(() => {
    const places = new Map<string, string>();
    songEntries(items).forEach(({ songId }, index) => {
      places.set(songId, [places.get(songId), index + 1].filter(Boolean).join(", "));
    });
    return places;
  }, [items]);

  const pick = useLatestCallback(({ id }: SongSummary) => {
    guardNextTap();
    lightHaptic();
    if (adding) {
      insertSong(setlistId, id, picking.beforeId);
      list.current?.searchAgain();
    } else {
      onClose();
      swapEntry(setlistId, picking.entryId, id);
    }
  });
  const takeBack = useLatestCallback(({ id }: SongSummary) => {
    const entry = songEntries(items).findLast(({ songId }) => songId === id);
    guardNextTap();
    lightHaptic();
    if (entry) removeEntry(setlistId, entry.id);
  });

  return (
    <Sheet tall title={t(adding ? "setlists.addSongs" : "setlists.entry.swap")} onClose={onClose}>
      <View style={styles.list}>
        {hasSongs ? (
          <SongList
            ref={list}
            onEnter={pick}
            renderItem={({ item }) => (
              <RowBoundary record={item} title={item.title} onPress={() => pick(item)}>
                <PickerRow
                  song={item}
                  alphabet={alphabet}
                  purpose={picking.purpose}
                  places={placesBySong.get(item.id) ?? ""}
                  onPick={pick}
                  onTakeBack={takeBack}
                />
              </RowBoundary>
            )}
          />
        ) : (
          <EmptyState icon="song" title={t("songs.empty")} hint={t("setlists.picker.noSongs")} />
        )}
      </View>
      {adding && (
        <View style={styles.foot}>
          <SoFar items={items} />
          <Button kind="primary" label={t("common.done")} style={styles.done} onPress={onClose} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: 10 },
  foot: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  fill: { flex: 1 },
  done: { minWidth: 96 },
});
