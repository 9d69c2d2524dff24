import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { followSong, pickCapo } from "@/actions/changeKey";
import { ArrangeSheet } from "@/components/ArrangeSheet";
import { KeyPicker } from "@/components/KeyPicker";
import { NoteSheet } from "@/components/NoteSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { useListedItem } from "@/hooks/useListedSongs";
import { usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { SetlistEntry } from "@/lib/model/setlist";
import { CAPO_FRET } from "@/lib/model/song";
import { BreakFields } from "./BreakFields";
import { PlaceControls, type PlaceControlsProps } from "./PlaceControls";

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
        onPress={() => followSong(target)}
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
export function ItemSheet(props: PlaceControlsProps): ReactElement {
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
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  grow: { flexGrow: 1 },
});
