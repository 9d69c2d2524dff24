import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message?: string;
  /** The words on the button that cannot be undone. */
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  action,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      {message ? <AppText>{message}</AppText> : null}
      <Button kind="danger" label={action} onPress={onConfirm} />
      <Button label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
