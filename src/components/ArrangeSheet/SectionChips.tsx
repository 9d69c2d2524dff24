import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useChartWords } from "@/hooks/useChartWords";
import { themedStyles } from "@/hooks/usePalette";
import type { Section } from "@/lib/chordpro/parsedSong";
import { lightHaptic } from "@/services/haptics";
import { corners, STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface SectionChipsProps {
  sections: Section[];
  disabled: boolean;
  onAdd: (section: Section) => void;
}

/** Each of a song's sections once, with its first words to tell it by. */
export function SectionChips({ sections, disabled, onAdd }: SectionChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sectionName } = useChartWords();
  return (
    <View style={styles.chips}>
      {sections.map((section) => (
        <Touchable
          key={section.id}
          aria-label={t("rehearsal.arrange.add", { name: sectionName(section) })}
          disabled={disabled}
          style={styles.chip}
          onPress={() => {
            lightHaptic();
            onAdd(section);
          }}
        >
          <Icon name="plus" size={16} />
          <View testID="user-text" style={styles.words}>
            <AppText variant="control" numberOfLines={1}>
              {sectionName(section)}
            </AppText>
            {section.opening ? (
              <AppText variant="secondary" numberOfLines={1}>
                {section.opening}
              </AppText>
            ) : null}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 8 },
  chip: {
    ...corners("medium"),
    width: "48.8%",
    minHeight: STAGE_TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    backgroundColor: palette.well,
  },
  words: { flex: 1 },
}));
