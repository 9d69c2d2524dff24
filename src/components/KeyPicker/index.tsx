import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirmGuessedKey, pickKey, type KeyTarget } from "@/actions/changeKey";
import { StaleKeySheet } from "@/components/KeyConflictSheet";
import { KeyDrift } from "@/components/KeyDrift";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { putSongInKey } from "@/lib/chart/songInKey";
import { findKeyConflict } from "@/lib/editing/keyConflict";
import type { Song } from "@/lib/model/song";
import type { Key } from "@/lib/music/key";
import { perfStateOf } from "@/stores/perfStates";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { GuessSheet } from "./GuessSheet";
import { KeyGrid } from "./KeyGrid";

interface KeyPickerProps extends KeyTarget {
  onPicked?: () => void;
}

/**
 * The twelve keys of a song or an entry. A key can be reached only from a true original, so the
 * first pick asks about one that is a guess, or that disagrees with the song's text.
 */
export function KeyPicker({ songInKey, setlistId, onPicked }: KeyPickerProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<{ about: "guess" | "conflict"; wanted: Key } | null>(null);
  const { song, entry, notation, keyAndCapo, nameOf } = songInKey;
  const { original, sounding, guessed } = keyAndCapo;
  if (!original || !sounding) return <AppText>{t("setlists.entry.noKey")}</AppText>;

  function pick(key: Key, from = songInKey): void {
    pickKey({ songInKey: from, setlistId }, key);
    onPicked?.();
  }

  function askOrPick(wanted: Key): void {
    if (guessed) setAsking({ about: "guess", wanted });
    else if (findKeyConflict(song)) setAsking({ about: "conflict", wanted });
    else pick(wanted);
  }

  /** If the song turns out to be in the other mode, the player picks again from that mode's keys. */
  function carryOn(saved: Song | null): void {
    if (!saved || !asking) return;
    setAsking(null);
    const settled = putSongInKey(saved, perfStateOf(saved.id), entry, notation);
    if (settled.keyAndCapo.original?.minor === asking.wanted.minor) pick(asking.wanted, settled);
  }

  return (
    <>
      {guessed && <AppText variant="secondary">{t("setlists.entry.guessed")}</AppText>}
      <KeyGrid
        label={t(setlistId ? "setlists.entry.key" : "stage.key.title")}
        minor={sounding.minor}
        selected={sounding}
        nameOf={nameOf}
        onPick={askOrPick}
      />
      <KeyDrift songInKey={songInKey} setlistId={setlistId} />
      <Button
        icon="reset"
        label={t("stage.key.original", { key: nameOf(original) })}
        style={{ minHeight: STAGE_TOUCH_TARGET }}
        onPress={() => pick(original)}
      />
      {asking?.about === "guess" && (
        <GuessSheet
          songInKey={songInKey}
          guess={original}
          onAnswer={(key) => void confirmGuessedKey(songInKey, key).then(carryOn)}
          onClose={() => setAsking(null)}
        />
      )}
      {asking?.about === "conflict" && (
        <StaleKeySheet song={song} onSettled={carryOn} onClose={() => setAsking(null)} />
      )}
    </>
  );
}
