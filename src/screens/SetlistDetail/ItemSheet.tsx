import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { clearEntryKeyAndCapo, pickCapo } from "@/actions/changeKey";
import { ArrangeSheet } from "@/components/ArrangeSheet";
import { KeyPicker } from "@/components/KeyPicker";
import { NoteSheet } from "@/components/NoteSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { RoundButton } from "@/components/ui/RoundButton";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { useListedItem } from "@/hooks/useListedSongs";
import { usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { SetlistEntry, SetlistItem } from "@/lib/model/setlist";
import { songNumbers } from "@/lib/model/sets";
import { CAPO_FRET } from "@/lib/model/song";
import { addBreak, moveEntry, removeEntry } from "@/stores/setlists/runningOrder";
import { BreakFields } from "./BreakFields";

interface ItemSheetProps {
  setlistId: string;
  items: SetlistItem[];
  item: SetlistItem;
  onClose: () => void;
}

/** Moves a song or a break a step at a time, for those who can't drag, or takes it out. */
function PlaceControls({ setlistId, items, item, onClose }: ItemSheetProps): ReactElement {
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
      {item.kind === "song" && items[index + 1]?.kind !== "break" && (
        <Button
          icon="cup"
          label={t("setlists.break.addAfter")}
          onPress={() => {
            void addBreak(setlistId, index + 1);
            onClose();
          }}
        />
      )}
      <Button
        kind="danger"
        icon="trash"
        label={t("setlists.entry.remove")}
        onPress={() => {
          void removeEntry(setlistId, item.id);
          onClose();
        }}
      />
    </>
  );
}

interface KeyAndCapoControlsProps {
  setlistId: string;
  entry: SetlistEntry;
  songInKey: SongInKey;
}

function KeyAndCapoControls({ entry, ...target }: KeyAndCapoControlsProps): ReactElement {
  const { t } = useTranslation();
  const { keyAndCapo, notation } = target.songInKey;
  const fret = keyAndCapo.capo;
  const hasCapo = usesCapo(notation.part);
  const overrides = [entry.keyOverride, entry.pickedKey, entry.capoOverride];
  return (
    <>
      <Group label={t("setlists.entry.key")}>
        <KeyPicker {...target} />
      </Group>
      {hasCapo && (
        <Group label={t("setlists.entry.capo")}>
          <Stepper
            value={fret}
            range={CAPO_FRET}
            step={1}
            text={fret > 0 ? t("stage.capo.at", { fret }) : t("stage.capo.none")}
            lessLabel={t("stage.capo.down")}
            moreLabel={t("stage.capo.up")}
            onChange={(picked) => pickCapo(target, picked)}
          />
        </Group>
      )}
      <Button
        icon="undo"
        label={t(hasCapo ? "setlists.entry.useSongs" : "setlists.entry.useSongsKey")}
        disabled={overrides.every((override) => override === null)}
        onPress={() => clearEntryKeyAndCapo(target.setlistId, entry.id)}
      />
    </>
  );
}

interface EntrySheetProps {
  setlistId: string;
  entry: SetlistEntry;
  onClose: () => void;
  children: ReactNode;
}

function EntrySheet({ setlistId, entry, onClose, children }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, missing, songInKey } = useListedItem(entry);
  const [editing, setEditing] = useState<"note" | "order" | null>(null);
  if (songInKey && editing) {
    const Editing = editing === "note" ? NoteSheet : ArrangeSheet;
    return <Editing song={songInKey.song} inSet={{ setlistId, entry }} onClose={onClose} />;
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {missing && <AppText>{t("setlists.entry.missingHint")}</AppText>}
      {songInKey && (
        <>
          <View style={styles.buttons}>
            <Button
              icon="note"
              label={t("rehearsal.note.title")}
              style={styles.grow}
              onPress={() => setEditing("note")}
            />
            <Button
              icon="arrange"
              label={t("rehearsal.arrange.title")}
              style={styles.grow}
              onPress={() => setEditing("order")}
            />
          </View>
          <KeyAndCapoControls setlistId={setlistId} entry={entry} songInKey={songInKey} />
        </>
      )}
      {children}
    </Sheet>
  );
}

/** All that can be changed about one song or break of a setlist. */
export function ItemSheet(props: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setlistId, item, onClose } = props;
  if (item.kind === "song") {
    return (
      <EntrySheet setlistId={setlistId} entry={item} onClose={onClose}>
        <PlaceControls {...props} />
      </EntrySheet>
    );
  }
  return (
    <Sheet title={t("set.break")} onClose={onClose}>
      <BreakFields setlistId={setlistId} setBreak={item} />
      <PlaceControls {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  place: { flex: 1, textAlign: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  grow: { flexGrow: 1 },
});
