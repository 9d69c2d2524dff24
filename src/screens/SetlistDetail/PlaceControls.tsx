import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { RoundButton } from "@/components/ui/RoundButton";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { SetlistItem } from "@/lib/model/setlist";
import { songNumbers } from "@/lib/model/sets";
import { addBreak, changeEntry, moveEntry, removeEntry } from "@/stores/setlists/runningOrder";
import type { Picking } from "./SongPicker";

export interface PlaceControlsProps {
  setlistId: string;
  items: SetlistItem[];
  item: SetlistItem;
  onPickSongs: (picking: Picking) => void;
  onClose: () => void;
}

/** Moves a song or a break a step at a time, for those who can't drag. It also puts others beside it or in its place, and takes it out. */
export function PlaceControls({
  setlistId,
  items,
  item,
  onPickSongs,
  onClose,
}: PlaceControlsProps): ReactElement {
  const { t } = useTranslation();
  const index = items.indexOf(item);
  const songsUpToHere = songNumbers(items.slice(0, index + 1)).size;
  const place = { place: songsUpToHere, total: songNumbers(items).size };
  const breakPlace = songsUpToHere === 0 ? "setlists.break.first" : "setlists.break.after";
  return (
    <>
      <Group label={t("setlists.runningOrder")}>
        <View style={styles.line}>
          <RoundButton
            icon="up"
            label={t("setlists.entry.moveUp")}
            disabled={index === 0}
            onPress={() => moveEntry(setlistId, item.id, index - 1)}
          />
          <AppText aria-live="polite" style={styles.place}>
            {t(item.kind === "song" ? "setlists.entry.place" : breakPlace, place)}
          </AppText>
          <RoundButton
            icon="down"
            label={t("setlists.entry.moveDown")}
            disabled={index === items.length - 1}
            onPress={() => moveEntry(setlistId, item.id, index + 1)}
          />
        </View>
      </Group>
      {item.kind === "song" && items[index + 1]?.kind === "song" && (
        <SwitchRow
          label={t("set.segue.switch")}
          hint={t("set.segue.hint")}
          value={item.segue}
          onChange={(segue) => changeEntry(setlistId, item.id, { segue })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          icon="plus"
          label={t("setlists.entry.insertBefore")}
          style={styles.grow}
          onPress={() => onPickSongs({ purpose: "add", beforeId: item.id })}
        />
        {item.kind === "song" && (
          <Button
            icon="swap"
            label={t("setlists.entry.swap")}
            style={styles.grow}
            onPress={() => onPickSongs({ purpose: "swap", entryId: item.id })}
          />
        )}
        {item.kind === "song" && items[index + 1]?.kind !== "break" && (
          <Button
            icon="cup"
            label={t("setlists.break.addAfter")}
            style={styles.grow}
            onPress={() => {
              addBreak(setlistId, index + 1);
              onClose();
            }}
          />
        )}
      </View>
      <Button
        kind="danger"
        icon="trash"
        label={t("setlists.entry.remove")}
        onPress={() => {
          removeEntry(setlistId, item.id);
          onClose();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  place: { flex: 1, textAlign: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  grow: { flexGrow: 1 },
});
