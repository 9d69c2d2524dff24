import type { TFunction } from "i18next";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput, type TextInputProps } from "react-native";
import { TagsField } from "@/components/TagsField";
import { Field } from "@/components/ui/Field";
import { BOXES, type Box } from "@/lib/editing/songForm";
import {
  ARTIST_LENGTH,
  asClock,
  CAPO_FRET,
  DURATION_SEC,
  TEMPO_BPM,
  TITLE_LENGTH,
} from "@/lib/model/song";
import type { SongDraft } from "./useSongDraft";

const KEYPADS: Record<Box, TextInputProps> = {
  title: { autoCapitalize: "words" },
  artist: { autoCapitalize: "words" },
  key: { autoCapitalize: "sentences" },
  tempoBpm: { keyboardType: "number-pad" },
  // A number pad has no colon. Android has no such keypad, and shows its full keyboard.
  durationSec: { keyboardType: "numbers-and-punctuation" },
  defaultCapo: { keyboardType: "number-pad" },
};

const ERRORS: Record<Box, (t: TFunction) => string> = {
  title: (t) => t("editor.error.title", { ...TITLE_LENGTH }),
  artist: (t) => t("editor.error.artist", { ...ARTIST_LENGTH }),
  key: (t) => t("editor.error.key"),
  tempoBpm: (t) => t("editor.error.number", { ...TEMPO_BPM }),
  durationSec: (t) =>
    t("editor.error.duration", { min: asClock(DURATION_SEC.min), max: asClock(DURATION_SEC.max) }),
  defaultCapo: (t) => t("editor.error.number", { ...CAPO_FRET }),
};

interface DetailBoxesProps {
  draft: SongDraft;
  /** False until Save is tried, so that a half-typed value is not called wrong. */
  showErrors: boolean;
  refFor: (box: Box) => Ref<TextInput>;
  onFocus: () => void;
  underKey: ReactNode;
}

export function DetailBoxes({
  draft,
  showErrors,
  refFor,
  onFocus,
  underKey,
}: DetailBoxesProps): ReactElement {
  const { t } = useTranslation();
  const hints: Partial<Record<Box, string>> = { key: draft.guessedKey && `${draft.guessedKey}?` };
  return (
    <View style={styles.boxes}>
      {BOXES.map((box) => {
        const { text, fallback, valid } = draft.boxes[box];
        return (
          <View key={box} style={box === "title" || box === "artist" ? styles.whole : styles.half}>
            <Field
              ref={refFor(box)}
              {...KEYPADS[box]}
              label={t(`editor.field.${box}`)}
              value={text}
              placeholder={fallback || hints[box]}
              error={showErrors && !valid ? ERRORS[box](t) : null}
              autoCorrect={false}
              onFocus={onFocus}
              onChangeText={(typed) => draft.edit({ [box]: typed })}
            />
            {box === "key" && underKey}
          </View>
        );
      })}
      <View style={styles.whole}>
        <TagsField tags={draft.fields.tags} onChange={(tags) => draft.edit({ tags })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 10 },
  whole: { width: "100%" },
  half: { flexBasis: "40%", flexGrow: 1, gap: 4 },
});
