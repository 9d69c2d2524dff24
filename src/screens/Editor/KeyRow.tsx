import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touchable } from "@/components/ui/Touchable";
import { useChartWords } from "@/hooks/useChartWords";
import { themedStyles } from "@/hooks/usePalette";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import {
  insertChord,
  insertText,
  MARKED_SECTIONS,
  markSection,
  writtenChordNames,
  type TextAndSelection,
} from "@/lib/editing/typingKeys";
import { lightHaptic } from "@/services/haptics";
import { corners, MOST_GROWTH, TOUCH_TARGET } from "@/themes/metrics";

/** A phone's keyboard keeps these two pages away from its letters. */
const BRACKETS = ["[", "]"];
const SIGNS = ["#", "/", "|", "{", "}"];

type TextEdit = (now: TextAndSelection) => TextAndSelection;

interface KeyRowProps {
  parsed: ParsedSong;
  onEdit: (edit: TextEdit) => void;
  onDone: () => void;
}

/** Keys above the keyboard: brackets and this song's chords, or else the section labels. */
export const KeyRow = memo(function KeyRow({ parsed, onEdit, onDone }: KeyRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sectionName } = useChartWords();
  const [showSections, setShowSections] = useState(false);
  const chords = useMemo(() => writtenChordNames(parsed), [parsed]);

  function key(label: string, edit: TextEdit, ink: "ink" | "chord" = "ink"): ReactElement {
    function press(): void {
      lightHaptic();
      setShowSections(false);
      onEdit(edit);
    }
    return (
      <Touchable key={label} style={styles.key} onPress={press}>
        <AppText variant="strong" ink={ink} maxFontSizeMultiplier={MOST_GROWTH}>
          {label}
        </AppText>
      </Touchable>
    );
  }
  const signKey = (sign: string): ReactElement => key(sign, (now) => insertText(now, sign));

  return (
    <View role="toolbar" aria-label={t("editor.keys.title")} style={styles.row}>
      <ScrollView
        key={String(showSections)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {showSections
          ? MARKED_SECTIONS.map((kind) =>
              key(sectionName({ kind, label: "", number: null }), (now) => markSection(now, kind)),
            )
          : [
              ...BRACKETS.map(signKey),
              ...chords.map((chord) =>
                key(chord, (now) => insertChord(now, chord, chords), "chord"),
              ),
              ...SIGNS.map(signKey),
            ]}
      </ScrollView>
      <RoundButton
        icon={showSections ? "song" : "list"}
        label={t(showSections ? "editor.keys.chords" : "editor.keys.sections")}
        onPress={() => setShowSections(!showSections)}
      />
      <RoundButton icon="down" label={t("editor.keys.done")} onPress={onDone} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    paddingVertical: 4,
    paddingRight: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  keys: { paddingLeft: 8, gap: 4 },
  key: {
    ...corners("small"),
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
}));
