import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SongList } from "@/components/SongList";
import { MatchedLine } from "@/components/SongList/MatchedLine";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { Sheet } from "@/components/ui/Sheet";
import { keyWords } from "@/hooks/keyWords";
import { useSong } from "@/hooks/useSong";
import { useSongInKey } from "@/hooks/useSongInKey";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { songEntries, type SetlistEntry, type SetlistItem } from "@/lib/model/setlist";
import type { Alphabet } from "@/lib/music/writeNote";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { lightHaptic } from "@/services/haptics";
import { addEntry, removeEntry } from "@/stores/setlists/runningOrder";
import { useSongs } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";
import { GUTTER } from "@/themes/metrics";
import { SongFacts } from "./SongFacts";

interface PickerRowProps {
  setlistId: string;
  entries: SetlistEntry[];
  song: SongMatch;
  alphabet: Alphabet;
}

function PickerRow({ setlistId, entries, song, alphabet }: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, title } = song;
  const songInKey = useSongInKey(useSong(id), null);
  const keys = songInKey && keyWords(songInKey, t, alphabet);
  const numbers = entries.flatMap(({ songId }, index) => (songId === id ? [index + 1] : []));
  const last = entries.filter(({ songId }) => songId === id).at(-1);
  const inSet = last && t("setlists.picker.places", { places: numbers.join(", ") });
  const spoken = [t("setlists.picker.add", { title }), inSet, song.artist, keys?.brief];

  function changeOnce(change: () => Promise<boolean>): void {
    guardNextTap();
    lightHaptic();
    void change();
  }

  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(", ")}
      title={title}
      below={
        <>
          <SongFacts song={song} entry={null} keys={keys} />
          <MatchedLine song={song} />
        </>
      }
      leading={
        <View style={styles.mark}>
          <Icon name={last ? "check" : "plus"} size={18} ink={last ? "ink" : "faintInk"} />
          {last && (
            <AppText variant="caption" style={styles.numbers}>
              {numbers.join(", ")}
            </AppText>
          )}
        </View>
      }
      trailing={<AppText variant="strong">{keys?.key}</AppText>}
      actions={
        last && (
          <RoundButton
            icon="minus"
            label={t("setlists.picker.takeBack", { title })}
            style={styles.takeBack}
            onPress={() => changeOnce(() => removeEntry(setlistId, last.id))}
          />
        )
      }
      onPress={() => changeOnce(() => addEntry(setlistId, id))}
    />
  );
}

interface SongPickerProps {
  setlistId: string;
  items: SetlistItem[];
  onClose: () => void;
}

/** Each tap adds a song to the end of the set, so songs are picked in order, and one may come twice. */
export function SongPicker({ setlistId, items, onClose }: SongPickerProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useSongs((state) => state.summaries);
  const alphabet = useMemo(
    () => sharedAlphabet(summaries.map((song) => song.alphabet)),
    [summaries],
  );
  const entries = songEntries(items);
  return (
    <Sheet tall title={t("setlists.addSongs")} onClose={onClose}>
      <View style={styles.list}>
        {summaries.length > 0 ? (
          <SongList
            renderItem={({ item }) => (
              <PickerRow setlistId={setlistId} entries={entries} song={item} alphabet={alphabet} />
            )}
          />
        ) : (
          <EmptyState icon="song" title={t("songs.empty")} hint={t("setlists.picker.noSongs")} />
        )}
      </View>
      <Button kind="primary" label={t("common.done")} style={styles.done} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: 10 },
  mark: { width: 28, alignItems: "center" },
  numbers: { textAlign: "center" },
  takeBack: { marginRight: 6 },
  done: { marginHorizontal: GUTTER, marginVertical: 10 },
});
