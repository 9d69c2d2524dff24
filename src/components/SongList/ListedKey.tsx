import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { useNotation } from "@/hooks/useNotation";
import type { Alphabet } from "@/lib/music/writeNote";
import { listedKey } from "@/lib/songbook/listedKey";
import { usePerfStates } from "@/stores/perfStates";
import type { SongSummary } from "@/stores/songs";

interface ListedKeyProps {
  song: SongSummary;
  /** How the whole list writes its keys. */
  alphabet: Alphabet;
}

/** A song's key at the end of its row. A guess is faint. */
export function ListedKey({ song, alphabet }: ListedKeyProps): ReactElement | null {
  const notation = useNotation();
  const transpose = usePerfStates((states) => states[song.id]?.transpose ?? 0);
  const text = listedKey(song, transpose, notation, alphabet);
  if (text === null) return null;
  return song.key ? (
    <AppText variant="strong">{text}</AppText>
  ) : (
    <AppText ink="faintInk">{text}</AppText>
  );
}
