import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { KEPT_DAYS } from "@/lib/model/deleted";
import type { Question } from "@/stores/importStatus";
import { guardNextTap } from "@/stores/tapGuard";
import { ImportDifferences } from "./ImportDifferences";

const ANSWERS = ["replace", "keepBoth", "skip"] as const;

/** Closing the sheet skips this and every later conflict of its kind, which changes nothing in the songbook. */
export function ImportQuestion({ conflict, answer }: Question): ReactElement {
  const { t } = useTranslation();
  const { kind, about, id } = conflict;
  // The switch is about songs or about setlists, and so is off again when the other kind comes up.
  const [forAllOf, setForAllOf] = useState<typeof kind | null>(null);
  const forAll = forAllOf === kind;
  const title = conflict.title || t("setlists.untitled");
  return (
    <Sheet key={id} title={t(`backup.conflict.title.${kind}`)} onClose={() => answer("skip", true)}>
      <AppText>{t("backup.conflict.message", { title, file: about.file })}</AppText>
      <ImportDifferences conflict={conflict} />
      <SwitchRow
        label={t(`backup.conflict.forAll.${kind}`)}
        value={forAll}
        onChange={(on) => setForAllOf(on ? kind : null)}
      />
      {ANSWERS.map((choice) => (
        <Button
          key={choice}
          label={t(`backup.conflict.${choice}`)}
          onPress={() => {
            guardNextTap();
            answer(choice, forAll);
          }}
        />
      ))}
      <AppText variant="secondary">{t("backup.conflict.kept", { days: KEPT_DAYS })}</AppText>
    </Sheet>
  );
}
