import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import type { RouteProps } from "@/screens/Root/routes";
import { lightHaptic } from "@/services/haptics";
import { discardIfUntouched, moveEntry, useSetlist } from "@/stores/setlists";
import { EntryRow } from "./EntryRow";
import { EntrySheet } from "./EntrySheet";
import { Overview } from "./Overview";
import { SongPicker } from "./SongPicker";

/** A drag must be this far up or down, which leaves sideways swipes to the system's way back. */
const DRAG_DISTANCE = 8;
/** The new order is saved when the dropped row has settled, so it settles fast. */
const SETTLE = {
  stiffness: 900,
  damping: 60,
  mass: 0.5,
  overshootClamping: true,
  energyThreshold: 1e-3,
};

export function SetlistDetailScreen({
  navigation,
  route,
}: RouteProps<"SetlistDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { setlistId } = route.params;
  const setlist = useSetlist(setlistId);
  const [picking, setPicking] = useState(false);
  const [adjustingId, setAdjustingId] = useState<string | null>(null);
  useEffect(() => () => discardIfUntouched(setlistId), [setlistId]);
  if (!setlist) return null;

  const { entries } = setlist;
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
      <DraggableFlatList
        data={entries}
        keyExtractor={({ id }) => id}
        activationDistance={DRAG_DISTANCE}
        animationConfig={SETTLE}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={<Overview setlist={setlist} onAddSongs={() => setPicking(true)} />}
        renderItem={({ item, isActive, drag }) => (
          <EntryRow
            entry={item}
            index={entries.indexOf(item)}
            lifted={isActive}
            onPlay={() => play(item.id)}
            onAdjust={() => setAdjustingId(item.id)}
            onDrag={drag}
            onMove={(position) => moveEntry(setlistId, item.id, position)}
          />
        )}
        onDragBegin={lightHaptic}
        onDragEnd={({ from, to }) => {
          const moved = entries[from];
          if (moved && to >= 0 && to !== from) void moveEntry(setlistId, moved.id, to);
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
