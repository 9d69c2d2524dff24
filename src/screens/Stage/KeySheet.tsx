import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { offerCapo, type KeyTarget } from "@/actions/changeKey";
import { KeyPicker } from "@/components/KeyPicker";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import type { Spelling } from "@/lib/music/notation";
import { changeSettings } from "@/stores/settings";

interface KeySheetProps extends KeyTarget {
  onClose: () => void;
}

export function KeySheet({ onClose, ...target }: KeySheetProps): ReactElement {
  const { t } = useTranslation();
  const { keyAndCapo, notation } = target.songInKey;
  return (
    <Sheet title={t(target.setlistId ? "setlists.entry.key" : "stage.key.title")} onClose={onClose}>
      <KeyPicker
        {...target}
        onPicked={(picked) => {
          onClose();
          offerCapo(picked);
        }}
      />
      {keyAndCapo.sounding && (
        <Segments<Spelling>
          label={t("stage.key.spelling")}
          options={[
            { value: "key", label: t("stage.key.byKey") },
            { value: "sharp", label: "♯" },
            { value: "flat", label: "♭" },
          ]}
          value={notation.spelling}
          onChange={(spelling) => changeSettings({ notation: spelling })}
        />
      )}
    </Sheet>
  );
}
