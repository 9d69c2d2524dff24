import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteSongs } from "@/actions/deleting";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { joinFacts, setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { dayOf, formatDay } from "@/lib/language/days";
import { KEPT_DAYS } from "@/lib/model/deleted";
import { groupByPeriod } from "@/lib/model/setlistPeriods";
import { setlistsUsing } from "@/stores/setlists";
import type { SongSummary } from "@/stores/songs";

/** The rest are counted, so that the buttons stay in view. */
const MOST_SETLISTS_NAMED = 5;

interface DeleteSongSheetProps {
  songs: SongSummary[];
  onClose: () => void;
  onDeleted?: () => void;
}

/** The warning names the songs' setlists, the next shows first. */
export function DeleteSongSheet({ songs, onClose, onDeleted }: DeleteSongSheetProps): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const [today] = useState(() => dayOf(new Date()));
  const ids = new Set(songs.map(({ id }) => id));
  const only = songs.length === 1 ? songs[0] : undefined;
  const setlists = groupByPeriod(setlistsUsing(...ids), today).flatMap((group) => group.setlists);
  const lines = [
    t(only ? "storage.deleted.songMessage" : "songs.delete.keptSeveral", {
      title: only?.title,
      days: KEPT_DAYS,
    }),
  ];
  if (setlists.length > 0)
    lines.push(
      "",
      t(only ? "songs.delete.used" : "songs.delete.usedSeveral", { count: setlists.length }),
    );
  for (const setlist of setlists.slice(0, MOST_SETLISTS_NAMED)) {
    const date = setlist.date && formatDay(setlist.date, dateLocale, "short");
    lines.push(`• ${joinFacts(setlistName(setlist, t), date)}`);
  }
  if (setlists.length > MOST_SETLISTS_NAMED)
    lines.push(t("storage.deleted.moreSetlists", { total: setlists.length - MOST_SETLISTS_NAMED }));
  return (
    <ConfirmSheet
      title={t(only ? "songs.delete.title" : "songs.delete.titleSeveral", { total: ids.size })}
      message={lines.join("\n")}
      action={t("common.delete")}
      onCancel={onClose}
      onConfirm={async () => {
        onClose();
        if (await deleteSongs([...ids])) onDeleted?.();
      }}
    />
  );
}
