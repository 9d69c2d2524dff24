import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/components/ui/Choices";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { usesCapo } from "@/lib/chart/parts";
import { PARTS, type Part } from "@/lib/music/notation";

interface PartChoicesProps {
  value: Part;
  onChange: (part: Part) => void;
}

/** What a player plays. A guitarist can add the sounding chords, which is the part `both`. */
export function PartChoices({ value, onChange }: PartChoicesProps): ReactElement {
  const { t } = useTranslation();
  const chosen = value === "both" ? "guitar" : value;
  return (
    <>
      <Choices<Part>
        label={t("keys.part.label")}
        options={PARTS.filter((part) => part !== "both").map((part) => ({
          value: part,
          label: t(`keys.part.${part}`),
        }))}
        value={chosen}
        onChange={(part) => onChange(part === chosen ? value : part)}
      />
      {usesCapo(value) && (
        <SwitchRow
          label={t("keys.part.withSounding")}
          hint={t("keys.part.withSoundingHint")}
          value={value === "both"}
          onChange={(on) => onChange(on ? "both" : "guitar")}
        />
      )}
    </>
  );
}
