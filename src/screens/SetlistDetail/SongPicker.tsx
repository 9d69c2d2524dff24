import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SongList } from "@/components/SongList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { Sheet } from "@/components/ui/Sheet";
import { songEntries } from "@/lib/model/setlist";
import { lightHaptic } from "@/services/haptics";
import { addEntry, removeEntry } from "@/stores/runningOrder";
import { useSetlist } from "@/stores/setlists";
import { useSongs, type SongSummary } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";

function PickerRow({
  setlistId,
  song: { id, title, artist },
}: {
  setlistId: string;
  song: SongSummary;
}): ReactElement {
  const { t } = useTranslation();
  const entries = songEntries(useSetlist(setlistId)?.entries ?? []);
  const places = entries.flatMap(({ songId }, index) => (songId === id ? [index + 1] : []));
  const last = entries.filter(({ songId }) => songId === id).at(-1);
  const detail = [last && t("setlists.picker.places", { places: places.join(", ") }), artist]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      aria-label={[t("setlists.picker.add", { title }), detail].filter(Boolean).join(", ")}
      title={title}
      detail={detail}
      leading={<Icon name={last ? "check" : "plus"} ink={last ? "ink" : "faintInk"} />}
      actions={
        last && (
          <RoundButton
            icon="minus"
            label={t("setlists.picker.takeBack", { title })}
            style={styles.takeBack}
            onPress={() => removeEntry(setlistId, last.id)}
          />
        )
      }
      onPress={() => {
        lightHaptic();
        void addEntry(setlistId, id);
      }}
    />
  );
}

/** Each tap adds a song to the end of the set, so songs are picked in order, and one may come twice. */
export function SongPicker({
  setlistId,
  onClose,
}: {
  setlistId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const anySongs = useSongs(({ summaries }) => summaries.length > 0);
  return (
    <Sheet tall title={t("setlists.addSongs")} onClose={onClose}>
      <View style={styles.list}>
        {anySongs ? (
          <SongList renderItem={({ item }) => <PickerRow setlistId={setlistId} song={item} />} />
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
  takeBack: { marginRight: 6 },
  done: { marginHorizontal: GUTTER, marginVertical: 10 },
});
