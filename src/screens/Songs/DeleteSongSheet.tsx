import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { deleteSong } from "@/stores/deleteSong";
import { setlistsUsing } from "@/stores/setlists";
import type { SongSummary } from "@/stores/songs";

interface DeleteSongSheetProps {
  song: SongSummary;
  onClose: () => void;
}

export function DeleteSongSheet({ song, onClose }: DeleteSongSheetProps): ReactElement {
  const { t } = useTranslation();
  const setlists = setlistsUsing(song.id).map(({ name }) => `• ${name}`);
  const warning =
    setlists.length > 0
      ? ["", t("songs.delete.used", { count: setlists.length }), ...setlists]
      : [];
  return (
    <ConfirmSheet
      title={t("songs.delete.title")}
      message={[t("songs.delete.message", { title: song.title }), ...warning].join("\n")}
      action={t("common.delete")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void deleteSong(song);
      }}
    />
  );
}
