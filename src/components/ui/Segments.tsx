import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { TOUCH_TARGET } from "@/themes/metrics";
import { familyFor } from "./AppText";
import type { ChoicesProps } from "./Choices";

/** One of two or three short words. They cannot wrap, so longer ones belong in `Choices`. */
export function Segments<T>({ label, options, value, onChange }: ChoicesProps<T>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const labels = options.map((option) => option.label);
  const font = {
    fontFamily: familyFor(labels.join(""), true),
    fontSize: 15,
    fontWeight: "normal",
  } as const;
  // Android reads "1 out of 3" with this word. The library's types leave the prop out.
  const spoken = { accessibilityHintSeperator: t("common.outOf") };
  return (
    <SegmentedControl
      aria-label={label}
      {...spoken}
      values={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      appearance={palette.scheme}
      backgroundColor={palette.well}
      tintColor={palette.ink}
      fontStyle={{ ...font, color: palette.ink }}
      activeFontStyle={{ ...font, color: palette.reversedInk }}
      style={styles.control}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (!option) return;
        lightHaptic();
        onChange(option.value);
      }}
    />
  );
}

const styles = StyleSheet.create({ control: { height: TOUCH_TARGET + 4 } });
