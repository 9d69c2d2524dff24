import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useNotation } from "@/hooks/useNotation";
import { capoLift } from "@/lib/chart/keyAndCapo";
import { chartOf, putSongInKey, type SongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import {
  answersTo,
  findKeyConflict,
  settleKey,
  type KeyConflict,
  type SettledKey,
} from "@/lib/editing/keyConflict";
import type { Song, SongFields } from "@/lib/model/song";
import { transposeAroundPickedKeys } from "@/stores/setlists/pickedKeys";
import { saveSongChange } from "@/stores/songs/saveFromSheet";

const SAMPLE_CHORDS = 4;

function firstChords(songInKey: SongInKey<SongFields>): string {
  const names = chartOf(songInKey)
    .symbols.filter(({ uses }) => uses > 0)
    .flatMap(({ chordShapes }) => chordShapes.map(({ name }) => name));
  return [...new Set(names)].slice(0, SAMPLE_CHORDS).join(" ");
}

interface KeyConflictSheetProps {
  song: SongFields;
  conflict: KeyConflict;
  onAnswer: (settled: SettledKey) => void;
  onClose: () => void;
}

/** Asks what a key that disagrees with the text means. Each answer shows the chords that it gives. */
export function KeyConflictSheet({
  song,
  conflict,
  onAnswer,
  onClose,
}: KeyConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const notation = { ...useNotation(), part: "guitar" } as const;
  const movedBy = (transpose: number): SongInKey<SongFields> =>
    putSongInKey(
      { ...song, ...settleKey(conflict, "keep").fields },
      { transpose, capo: null },
      null,
      notation,
    );
  const { nameOf } = movedBy(0);
  const fret = capoLift(parsedOf(song), song.writtenChords);
  const keys = { key: nameOf(conflict.fieldKey), textKey: nameOf(conflict.chordsKey), fret };
  const cause = !conflict.named ? "chords" : fret > 0 ? "capo" : "named";
  return (
    <Sheet title={t("editor.keyConflict.title")} onClose={onClose}>
      <AppText>{t(`editor.keyConflict.cause.${cause}`, keys)}</AppText>
      {answersTo(conflict).map((answer) => {
        const settled = settleKey(conflict, answer);
        const chords = firstChords(movedBy(settled.transpose ?? 0));
        return (
          <ListRow
            key={answer}
            title={t(`editor.keyConflict.${answer}`, keys)}
            detail={t(`editor.keyConflict.${answer === "transpose" ? "moved" : "unmoved"}`, {
              chords,
            })}
            onPress={() => onAnswer(settled)}
          />
        );
      })}
    </Sheet>
  );
}

interface StaleKeySheetProps {
  song: Song;
  onSettled: (saved: Song) => void;
  onClose: () => void;
}

/** The same question about a stored song. It saves the answer. */
export function StaleKeySheet({
  song,
  onSettled,
  onClose,
}: StaleKeySheetProps): ReactElement | null {
  const conflict = findKeyConflict(song);

  async function save({ fields, transpose }: SettledKey): Promise<void> {
    const saved = await saveSongChange(song.id, fields);
    if (!saved) return;
    if (transpose !== null) transposeAroundPickedKeys(song.id, transpose);
    onSettled(saved);
  }

  return conflict && <KeyConflictSheet {...{ song, conflict, onClose }} onAnswer={save} />;
}
