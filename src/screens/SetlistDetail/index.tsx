import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
// Not react-native-draggable-flatlist: in a browser it misplaces rows once its list has scrolled.
import ReorderableList from "react-native-reorderable-list";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { songEntries } from "@/lib/model/setlist";
import type { RouteProps } from "@/screens/Root/routes";
import { moveEntry } from "@/stores/runningOrder";
import { discardIfUntouched, useSetlist } from "@/stores/setlists";
import { EntryRow } from "./EntryRow";
import { EntrySheet } from "./EntrySheet";
import { Overview } from "./Overview";
import { SongPicker } from "./SongPicker";
import { useDragGesture } from "./useDragGesture";

export function SetlistDetailScreen({
  navigation,
  route,
}: RouteProps<"SetlistDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { setlistId } = route.params;
  const setlist = useSetlist(setlistId);
  const [picking, setPicking] = useState(false);
  const [adjustingId, setAdjustingId] = useState<string | null>(null);
  const { pan, isFingerDown } = useDragGesture();
  useEffect(() => () => discardIfUntouched(setlistId), [setlistId]);
  if (!setlist) return null;

  const entries = songEntries(setlist.entries);
  const [first] = entries;
  const adjusting = entries.find(({ id }) => id === adjustingId);

  function play(entryId: string): void {
    // A text box that kept the focus would keep the pedal's keys too.
    Keyboard.dismiss();
    navigation.navigate("Stage", { setlistId, entryId, askedAt: performance.now() });
  }

  return (
    <Page
      title={t("setlists.one")}
      onBack={navigation.goBack}
      actions={
        <Button
          kind="primary"
          icon="play"
          label={t("setlists.play")}
          disabled={!first}
          onPress={first && (() => play(first.id))}
        />
      }
    >
      <ReorderableList
        data={entries}
        keyExtractor={({ id }) => id}
        panGesture={pan}
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={<Overview setlist={setlist} onAddSongs={() => setPicking(true)} />}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            index={index}
            isFingerDown={isFingerDown}
            onPlay={() => play(item.id)}
            onAdjust={() => setAdjustingId(item.id)}
            onMove={(position) => moveEntry(setlistId, item.id, position)}
          />
        )}
        onReorder={({ from, to }) => {
          const moved = entries[from];
          if (moved) void moveEntry(setlistId, moved.id, to);
        }}
      />
      {picking && <SongPicker setlistId={setlistId} onClose={() => setPicking(false)} />}
      {adjusting && (
        <EntrySheet setlist={setlist} entry={adjusting} onClose={() => setAdjustingId(null)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, rows: { paddingBottom: 32 } });
