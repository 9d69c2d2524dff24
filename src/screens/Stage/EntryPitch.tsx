import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, type Ink } from "@/components/ui/AppText";
import { useSong } from "@/hooks/useSong";
import type { SetlistEntry } from "@/lib/setlist/setlist";
import type { Song } from "@/lib/song/song";
import { useSongs } from "@/stores/songs";
import { MOST_GROWTH } from "./StageHeader";
import { usePitch } from "./usePitch";

interface EntryPitchProps {
  entry: SetlistEntry;
  ink: Ink;
}

export function useEntryTitle(entry: SetlistEntry | undefined): string {
  const { t } = useTranslation();
  const title = useSongs(
    ({ summaries }) => summaries.find(({ id }) => id === entry?.songId)?.title,
  );
  return title ?? t("setlists.entry.missing");
}

function SongPitch({ song, entry, ink }: EntryPitchProps & { song: Song }): ReactElement | null {
  const { t } = useTranslation();
  const { pitch, nameOf } = usePitch(song, entry);
  const key = pitch.sounding && `${nameOf(pitch.sounding)}${pitch.guessed ? "?" : ""}`;
  const text = [key, pitch.capo > 0 && t("stage.capo.at", { fret: pitch.capo })].filter(Boolean);
  if (text.length === 0) return null;
  return (
    <AppText variant="control" ink={ink} maxFontSizeMultiplier={MOST_GROWTH}>
      {text.join(" · ")}
    </AppText>
  );
}

/** The key and capo that an entry will be played with, once its song has been read. */
export function EntryPitch(props: EntryPitchProps): ReactElement | null {
  const song = useSong(props.entry.songId);
  return song ? <SongPitch song={song} {...props} /> : null;
}
