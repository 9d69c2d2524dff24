import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowText } from "@/components/ui/ListRow";
import type { SongMatch } from "@/lib/songbook/searchSongs";

/** For a row's `below`: the line by which a search found the song, or nothing. */
export function MatchedLine({ song }: { song: SongMatch }): ReactElement | null {
  const { t } = useTranslation();
  if (!song.matchedLine) return null;
  return <RowText ink="ink">{t("songs.matchedLine", { line: song.matchedLine })}</RowText>;
}
