import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { keyWords } from "@/hooks/keyWords";
import { joinFacts, notesOf } from "@/hooks/setlistWords";
import type { SongInKey } from "@/lib/chart/songInKey";
import { asClock } from "@/lib/model/song";
import type { Alphabet } from "@/lib/music/writeNote";

interface SongFactsProps {
  songInKey: SongInKey;
  alphabet: Alphabet;
}

/** What a row says under a song's title: the capo, duration and artist, and then the notes. */
export function SongFacts({ songInKey, alphabet }: SongFactsProps): ReactElement {
  const { t } = useTranslation();
  const { song, entry } = songInKey;
  const facts = joinFacts(
    keyWords(songInKey, t, alphabet).detail,
    song.durationSec !== null && asClock(song.durationSec),
    entry?.order && t("setlists.entry.arranged"),
    song.artist,
  );
  const notes = joinFacts(...notesOf(songInKey));
  return (
    <>
      {facts !== "" && <AppText variant="secondary">{facts}</AppText>}
      {notes !== "" && (
        <AppText variant="secondary" ink="ink" numberOfLines={2} testID="user-text">
          {notes}
        </AppText>
      )}
    </>
  );
}
