import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";

const CHOICES = ["both", "copy", "original"] as const;

/** Which of the two songs get the unsaved edits. */
export type EditsGoTo = (typeof CHOICES)[number];

interface DuplicateSheetProps {
  onChoose: (choice: EditsGoTo) => void;
  onClose: () => void;
}

export function DuplicateSheet({ onChoose, onClose }: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("editor.duplicateEdits.title")} onClose={onClose}>
      {CHOICES.map((choice) => (
        <ListRow
          key={choice}
          title={t(`editor.duplicateEdits.${choice}`)}
          detail={t(`editor.duplicateEdits.${choice}Hint`)}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Sheet>
  );
}
