import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyGrid } from "@/components/KeyGrid";
import { KeySum } from "@/components/KeySum";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { RoundButton } from "@/components/ui/RoundButton";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { useEntrySong } from "@/hooks/useSongInKey";
import { overrideFor } from "@/lib/chart/keyAndCapo";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { Setlist, SetlistEntry } from "@/lib/model/setlist";
import { CAPO_FRET } from "@/lib/model/song";
import { changeEntry, moveEntry, removeEntry, type Overrides } from "@/stores/runningOrder";

interface KeyAndCapoControlsProps {
  songInKey: SongInKey;
  onChange: (overrides: Partial<Overrides>) => void;
}

function KeyAndCapoControls({ songInKey, onChange }: KeyAndCapoControlsProps): ReactElement {
  const { t } = useTranslation();
  const { keyAndCapo, nameOf } = songInKey;
  return (
    <>
      <Group label={t("setlists.entry.key")}>
        {keyAndCapo.original && keyAndCapo.sounding ? (
          <>
            <KeyGrid
              label={t("setlists.entry.key")}
              selected={keyAndCapo.sounding}
              nameOf={nameOf}
              onPick={(key) => onChange({ keyOverride: overrideFor(keyAndCapo, key) })}
            />
            <AppText variant="secondary">
              {keyAndCapo.guessed
                ? t("setlists.entry.guessed")
                : t("stage.key.original", { key: nameOf(keyAndCapo.original) })}
            </AppText>
            <KeySum songInKey={songInKey} />
          </>
        ) : (
          <AppText variant="secondary">{t("setlists.entry.noKey")}</AppText>
        )}
      </Group>
      <Group label={t("setlists.entry.capo")}>
        <Stepper
          value={keyAndCapo.capo}
          range={CAPO_FRET}
          step={1}
          text={
            keyAndCapo.capo > 0
              ? t("stage.capo.at", { fret: keyAndCapo.capo })
              : t("stage.capo.none")
          }
          lessLabel={t("stage.capo.down")}
          moreLabel={t("stage.capo.up")}
          onChange={(capoOverride) => onChange({ capoOverride })}
        />
      </Group>
    </>
  );
}

interface EntrySheetProps {
  setlist: Setlist;
  entry: SetlistEntry;
  onClose: () => void;
}

export function EntrySheet({
  setlist: { id, entries },
  entry,
  onClose,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { title, songInKey } = useEntrySong(entry);
  const index = entries.indexOf(entry);
  const override = (overrides: Partial<Overrides>): void =>
    void changeEntry(id, entry.id, overrides);
  return (
    <Sheet title={title ?? t("setlists.entry.missing")} onClose={onClose}>
      {songInKey ? (
        <>
          <KeyAndCapoControls songInKey={songInKey} onChange={override} />
          <Button
            icon="reset"
            label={t("setlists.entry.useSongs")}
            disabled={entry.keyOverride === null && entry.capoOverride === null}
            onPress={() => override({ keyOverride: null, capoOverride: null })}
          />
        </>
      ) : (
        <AppText>{t("setlists.entry.missingHint")}</AppText>
      )}
      <Group label={t("setlists.runningOrder")}>
        <View style={styles.line}>
          <RoundButton
            icon="up"
            label={t("setlists.entry.moveUp")}
            disabled={index === 0}
            onPress={() => moveEntry(id, entry.id, index - 1)}
          />
          <AppText aria-live="polite" style={styles.place}>
            {t("setlists.entry.place", { place: index + 1, total: entries.length })}
          </AppText>
          <RoundButton
            icon="down"
            label={t("setlists.entry.moveDown")}
            disabled={index === entries.length - 1}
            onPress={() => moveEntry(id, entry.id, index + 1)}
          />
        </View>
      </Group>
      <Button
        kind="danger"
        icon="trash"
        label={t("setlists.entry.remove")}
        onPress={() => removeEntry(id, entry.id)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  place: { flex: 1, textAlign: "center" },
});
