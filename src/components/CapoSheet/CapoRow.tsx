import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import type { ChordShape } from "@/lib/chart/chart";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { CapoAdvice } from "@/lib/fingering/adviseCapo";
import type { CapoChoice } from "@/lib/fingering/capoChoices";
import { corners, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";

const PENDING = "…";

interface CapoRowProps extends Pick<SongInKey, "nameOf"> {
  choice: CapoChoice;
  /** Undefined while the frets are still being rated. */
  advice: CapoAdvice | undefined;
  selected: boolean;
  /** The frets differ in what they sound like, and not in their shapes. */
  namesSound: boolean;
  onPick: () => void;
  onChord: (chordShape: ChordShape) => void;
}

export function CapoRow(props: CapoRowProps): ReactElement {
  const { choice, advice, selected, namesSound, nameOf, onPick, onChord } = props;
  const { fret, keyAndCapo, chords } = choice;
  const easiest = !namesSound && advice?.easiest;
  const { t } = useTranslation();
  const styles = useStyles();
  const key = namesSound ? keyAndCapo.sounding : keyAndCapo.shapes;
  const fretName = fret === 0 ? t("stage.capo.none") : t("stage.capo.at", { fret });
  const heading = key
    ? t(namesSound ? "stage.capo.soundsIn" : "stage.capo.shapes", { key: nameOf(key) })
    : fretName;
  const effort =
    advice &&
    (advice.barres === 0
      ? t("stage.capo.noBarres")
      : t("stage.capo.barres", { count: advice.barres }));
  const badge = easiest ? t("stage.capo.easiest") : null;
  return (
    <Card testID={`capo-fret-${fret}`} style={[styles.row, easiest && styles.easiest]}>
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={[fretName, heading, effort, badge].filter(Boolean).join(", ")}
        style={styles.pick}
        onPress={onPick}
      >
        <View style={[styles.fret, selected && styles.selected]}>
          <AppText
            variant="strong"
            ink={selected ? "reversedInk" : "ink"}
            maxFontSizeMultiplier={MOST_GROWTH}
          >
            {fret}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="control">{heading}</AppText>
          <AppText variant="secondary" ink="aside">
            {effort ?? PENDING}
          </AppText>
          {badge && (
            <AppText variant="label" ink="chord">
              {badge}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.chords}>
        {chords.map((chordShape) => (
          <Touchable
            key={chordShape.name}
            aria-label={t("stage.capo.showDiagram", { chord: chordShape.name })}
            style={styles.chord}
            onPress={() => onChord(chordShape)}
          >
            <AppText variant="control" ink="chord">
              {chordShape.name.replaceAll(" ", "")}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: 6, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  easiest: { borderColor: palette.chord },
  pick: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: 56,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  fret: {
    ...corners("round"),
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.ink },
  text: { flex: 1 },
  chords: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap" },
  chord: {
    minWidth: STAGE_TOUCH_TARGET,
    minHeight: STAGE_TOUCH_TARGET,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
  },
}));
