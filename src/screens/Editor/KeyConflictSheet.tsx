import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { capoOfText } from "@/lib/chart/reading";
import { playedChords, putSongInKey } from "@/lib/chart/songInKey";
import {
  answerConflict,
  answersTo,
  rememberedAfter,
  type KeyAnswer,
  type KeyConflict,
  type SongToSave,
} from "@/lib/editing/keyConflict";
import { UNTOUCHED } from "@/lib/model/perfState";
import type { Song, SongFields } from "@/lib/model/song";
import { perfStateOf } from "@/stores/perfStates";
import { useEditorNotation } from "./useEditorNotation";

const SAMPLE_CHORDS = 4;

interface KeyConflictSheetProps {
  edited: SongFields;
  saved: Song | undefined;
  conflict: KeyConflict;
  onAnswer: (form: SongToSave) => void;
  onClose: () => void;
}

/** Asks what a key that disagrees with the text means. Each answer shows the opening chords that it gives. */
export function KeyConflictSheet(props: KeyConflictSheetProps): ReactElement {
  const { edited, saved, conflict, onAnswer, onClose } = props;
  const { fieldKey, chordsKey, named } = conflict;
  const { t } = useTranslation();
  const notation = useEditorNotation();
  const formFor = (answer: KeyAnswer): SongToSave => answerConflict(edited, conflict, answer);
  const inOwnKey = formFor("keep").fields;

  function chordsAfter(answer: KeyAnswer): string {
    const remembered = rememberedAfter(formFor(answer), saved, perfStateOf(saved?.id ?? ""));
    const names = playedChords(putSongInKey(inOwnKey, remembered, null, notation));
    return [...new Set(names)].slice(0, SAMPLE_CHORDS).join(" ");
  }

  const { nameOf } = putSongInKey(inOwnKey, UNTOUCHED, null, notation);
  const fret = capoOfText(edited);
  const keys = { key: nameOf(fieldKey), textKey: nameOf(chordsKey), fret };
  const cause = !named ? "chords" : fret > 0 ? "capo" : "named";
  const unmoved = chordsAfter("rename");
  return (
    <Sheet title={t("editor.keyConflict.title")} onClose={onClose}>
      <AppText>{t(`editor.keyConflict.cause.${cause}`, keys)}</AppText>
      {fieldKey.minor !== chordsKey.minor && (
        <AppText variant="secondary">
          {t(fieldKey.minor ? "editor.keyConflict.notMinor" : "editor.keyConflict.notMajor")}
        </AppText>
      )}
      {answersTo(conflict).map((answer) => {
        const chords = chordsAfter(answer);
        return (
          <ListRow
            key={answer}
            title={t(`editor.keyConflict.${answer}`, keys)}
            detail={t(`editor.keyConflict.${chords === unmoved ? "unmoved" : "moved"}`, { chords })}
            onPress={() => onAnswer(formFor(answer))}
          />
        );
      })}
    </Sheet>
  );
}
