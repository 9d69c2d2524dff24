import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyDrift } from "@/components/KeyDrift";
import { KeyGrid } from "@/components/KeyGrid";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { Key } from "@/lib/music/key";
import { pickKey, type KeyTarget } from "@/stores/keyActions";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface KeyPickerProps extends KeyTarget {
  onPicked?: () => void;
}

/** The twelve keys of a song or an entry, for the stage's sheet and the setlist's. */
export function KeyPicker({ onPicked, ...target }: KeyPickerProps): ReactElement {
  const { t } = useTranslation();
  const { keyAndCapo, nameOf } = target.songInKey;
  const { original, sounding, guessed } = keyAndCapo;
  if (!original || !sounding) return <AppText>{t("setlists.entry.noKey")}</AppText>;

  function pick(key: Key): void {
    pickKey(target, key);
    onPicked?.();
  }

  return (
    <>
      {guessed && <AppText variant="secondary">{t("setlists.entry.guessed")}</AppText>}
      <KeyGrid
        label={t(target.setlistId ? "setlists.entry.key" : "stage.key.title")}
        selected={sounding}
        nameOf={nameOf}
        onPick={pick}
      />
      <KeyDrift {...target} />
      <Button
        icon="reset"
        label={t("stage.key.original", { key: nameOf(original) })}
        style={{ minHeight: STAGE_TOUCH_TARGET }}
        onPress={() => pick(original)}
      />
    </>
  );
}
