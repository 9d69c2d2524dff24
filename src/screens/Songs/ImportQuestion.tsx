import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { Answer, Conflict } from "@/stores/importing";
import { guardNextTap } from "@/stores/tapGuard";

interface ImportQuestionProps {
  conflict: Conflict;
  answer: (answer: Answer, forAll: boolean) => void;
}

/** Closing the sheet skips this and every later conflict, which changes nothing in the songbook. */
export function ImportQuestion({ conflict, answer }: ImportQuestionProps): ReactElement {
  const { t } = useTranslation();
  const [forAll, setForAll] = useState(false);
  const title = conflict.title || t("setlists.untitled");

  function choose(choice: Answer): void {
    guardNextTap();
    answer(choice, forAll);
  }

  return (
    <Sheet title={t(`backup.conflict.title.${conflict.kind}`)} onClose={() => answer("skip", true)}>
      <AppText>{t("backup.conflict.message", { title, file: conflict.file })}</AppText>
      <SwitchRow label={t("backup.conflict.forAll")} value={forAll} onChange={setForAll} />
      <Button
        kind="danger"
        label={t("backup.conflict.replace")}
        onPress={() => choose("replace")}
      />
      <Button label={t("backup.conflict.keepBoth")} onPress={() => choose("keepBoth")} />
      <Button label={t("backup.conflict.skip")} onPress={() => choose("skip")} />
    </Sheet>
  );
}
