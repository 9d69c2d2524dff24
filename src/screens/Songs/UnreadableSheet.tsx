import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteSetlistForGood, deleteSongsForGood } from "@/actions/deleting";
import { pickAndImport } from "@/actions/importing";
import { ActionRow } from "@/components/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import type { Unreadable } from "@/services/documents";

export type UnreadableItem = Unreadable & { kind: "song" | "setlist" };

export function unreadableName({ title, kind }: UnreadableItem, t: TFunction): string {
  return title || t(kind === "song" ? "storage.unreadable.unknownSong" : "setlists.untitled");
}

interface UnreadableSheetProps {
  items: UnreadableItem[];
  onClose: () => void;
}

/** Names what cannot be read, and offers the two ways out: an import that replaces it, or removing it. */
export function UnreadableSheet({ items, onClose }: UnreadableSheetProps): ReactElement {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState<UnreadableItem | null>(null);
  if (removing) {
    const { id, kind } = removing;
    return (
      <ConfirmSheet
        title={t("storage.unreadable.removeTitle", { title: unreadableName(removing, t) })}
        message={t(`storage.unreadable.removeMessage.${removing.kind}`)}
        action={t("storage.unreadable.remove")}
        onCancel={() => setRemoving(null)}
        onConfirm={() => {
          setRemoving(null);
          void (kind === "song" ? deleteSongsForGood([id]) : deleteSetlistForGood(id));
        }}
      />
    );
  }
  return (
    <Sheet title={t("storage.unreadable.title")} onClose={onClose}>
      <AppText>{t("storage.unreadable.hint")}</AppText>
      <Button
        kind="primary"
        icon="import"
        label={t("songs.import")}
        onPress={() => {
          onClose();
          void pickAndImport();
        }}
      />
      {items.map((item) => (
        <ActionRow
          key={item.id}
          title={unreadableName(item, t)}
          detail={`${t(`storage.kind.${item.kind}`)} · ${t(`storage.unreadable.${item.problem}`)}`}
        >
          {item.problem === "damaged" && (
            <Button
              kind="danger"
              label={t("storage.unreadable.remove")}
              onPress={() => setRemoving(item)}
            />
          )}
        </ActionRow>
      ))}
    </Sheet>
  );
}
