import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import type { SongMatch } from "@/lib/songbook/searchSongs";

/** For a row's `below`: the line by which a search found the song, or nothing. */
export function MatchedLine({ song }: { song: SongMatch }): ReactElement | null {
  const { t } = useTranslation();
  if (!song.matchedLine) return null;
  return (
    <AppText variant="secondary" ink="ink" numberOfLines={2} testID="user-text">
      {t("songs.matchedLine", { line: song.matchedLine })}
    </AppText>
  );
}
