import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { pickKey, type KeyTarget } from "@/actions/changeKey";
import { KeyDrift } from "@/components/KeyDrift";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { usesCapo } from "@/lib/chart/parts";
import type { Song } from "@/lib/model/song";
import { readKey, type Key } from "@/lib/music/key";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { KeyGrid } from "./KeyGrid";
import { KeyQuestion } from "./KeyQuestion";
import { OtherShows } from "./OtherShows";
import { ShapesAndCapo } from "./ShapesAndCapo";

interface KeyPickerProps extends KeyTarget {
  /** Is given the song in its new key. */
  onPicked?: (picked: KeyTarget) => void;
}

/**
 * The twelve keys of a song or an entry. A key can be reached only from a true original, so the
 * first pick asks about one that is a guess, or that does not fit the song's chords.
 */
export function KeyPicker({ onPicked, ...target }: KeyPickerProps): ReactElement {
  const { songInKey, setlistId } = target;
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<Key | null>(null);
  const { song, notation, keyAndCapo, nameOf } = songInKey;
  const { original, sounding, guessed } = keyAndCapo;
  if (!original || !sounding) return <AppText>{t("setlists.entry.noKey")}</AppText>;

  function pick(key: Key, from = song): void {
    const picked = pickKey({ songInKey: { ...songInKey, song: from }, setlistId }, key);
    onPicked?.(picked);
  }

  /** If the song turns out to be in the other mode, the player picks again from that mode's keys. */
  function carryOn(named: Song): void {
    setWanted(null);
    if (wanted && wanted.minor === readKey(named.key ?? "")?.minor) pick(wanted, named);
  }

  const askOrPick = (key: Key): void => (guessed ? setWanted(key) : pick(key));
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
      <OtherShows {...target} onPick={askOrPick} />
      <KeyDrift {...target} />
      <Button
        icon="reset"
        label={t("stage.key.original", { key: nameOf(original) })}
        style={{ minHeight: STAGE_TOUCH_TARGET }}
        onPress={() => pick(original)}
      />
      {usesCapo(notation.part) && <ShapesAndCapo {...target} />}
      {wanted && (
        <Sheet title={t("keys.guess.title")} onClose={() => setWanted(null)}>
          <KeyQuestion song={song} onSettled={carryOn} />
        </Sheet>
      )}
    </>
  );
}
