import { useContext, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EvenRows, RowText } from "@/components/ui/ListRow";
import type { KeyWords } from "@/hooks/keyWords";
import { joinFacts, notesOf } from "@/hooks/setlistWords";
import type { SetlistEntry } from "@/lib/model/setlist";
import { asClock } from "@/lib/model/song";
import type { SongSummary } from "@/stores/songs";

interface SongFactsProps {
  /** A summary is there before the song's text is read, so the row does not grow under a finger. */
  song: SongSummary;
  entry: SetlistEntry | null;
  keys: KeyWords | null;
}

/** What a row says under a song's title: the capo, duration and artist, and then the notes. */
export function SongFacts({ song, entry, keys }: SongFactsProps): ReactElement {
  const { t } = useTranslation();
  const hasRoomForNotes = !useContext(EvenRows);
  const facts = joinFacts(
    keys?.detail,
    song.durationSec !== null && asClock(song.durationSec),
    Boolean(entry?.order?.length) && t("setlists.entry.arranged"),
    song.artist,
  );
  const notes = joinFacts(...notesOf(song, entry));
  return (
    <>
      {facts !== "" && <RowText>{facts}</RowText>}
      {notes !== "" && hasRoomForNotes && <RowText ink="ink">{notes}</RowText>}
    </>
  );
}
