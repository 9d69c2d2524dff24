import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyGrid } from "@/components/KeyGrid";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import type { Key } from "@/lib/music/key";
import type { Spelling } from "@/lib/music/notation";
import { changeSettings, useSettings } from "@/stores/settings";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { retune, type Tuning } from "./retune";

interface KeySheetProps {
  tuning: Tuning;
  onClose: () => void;
}

export function KeySheet({ tuning, onClose }: KeySheetProps): ReactElement {
  const { t } = useTranslation();
  const spelling = useSettings((settings) => settings.notation);
  const { keyAndCapo, nameOf } = tuning;
  const { original, sounding, guessed } = keyAndCapo;
  const title = t(tuning.show ? "setlists.entry.key" : "stage.key.title");

  function pick(key: Key): void {
    retune(tuning, key);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {original && sounding ? (
        <>
          {guessed && <AppText variant="secondary">{t("setlists.entry.guessed")}</AppText>}
          <KeyGrid label={title} selected={sounding} nameOf={nameOf} onPick={pick} />
          <Segments<Spelling>
            label={t("stage.key.spelling")}
            options={[
              { value: "key", label: t("stage.key.byKey") },
              { value: "sharp", label: "♯" },
              { value: "flat", label: "♭" },
            ]}
            value={spelling}
            onChange={(notation) => changeSettings({ notation })}
          />
          <Button
            icon="reset"
            label={t("stage.key.original", { key: nameOf(original) })}
            style={{ minHeight: STAGE_TOUCH_TARGET }}
            onPress={() => pick(original)}
          />
        </>
      ) : (
        <AppText>{t("setlists.entry.noKey")}</AppText>
      )}
    </Sheet>
  );
}
