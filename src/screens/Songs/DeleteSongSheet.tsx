import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { joinFacts, setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { dayOf, formatDay } from "@/lib/language/days";
import { groupByPeriod } from "@/lib/model/setlistPeriods";
import { KEPT_DAYS } from "@/lib/songbook/deleted";
import { deleteSong } from "@/stores/recentlyDeleted";
import { setlistsUsing } from "@/stores/setlists";
import type { SongSummary } from "@/stores/songs";

/** The rest are counted, so that the buttons stay in view. */
const MOST_SETLISTS_NAMED = 5;

interface DeleteSongSheetProps {
  song: SongSummary;
  onClose: () => void;
}

/** The warning names the song's setlists, the next shows first. */
export function DeleteSongSheet({ song, onClose }: DeleteSongSheetProps): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const [today] = useState(() => dayOf(new Date()));
  const setlists = groupByPeriod(setlistsUsing(song.id), today).flatMap((group) => group.setlists);
  const lines = [t("storage.deleted.songMessage", { title: song.title, days: KEPT_DAYS })];
  if (setlists.length > 0) lines.push("", t("songs.delete.used", { count: setlists.length }));
  for (const setlist of setlists.slice(0, MOST_SETLISTS_NAMED)) {
    const date = setlist.date && formatDay(setlist.date, dateLocale, "short");
    lines.push(`• ${joinFacts(setlistName(setlist, t), date)}`);
  }
  if (setlists.length > MOST_SETLISTS_NAMED)
    lines.push(t("storage.deleted.moreSetlists", { total: setlists.length - MOST_SETLISTS_NAMED }));
  return (
    <ConfirmSheet
      title={t("songs.delete.title")}
      message={lines.join("\n")}
      action={t("common.delete")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void deleteSong(song.id);
      }}
    />
  );
}
