import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Choices } from "@/components/ui/Choices";
import { shiftKey, type Key } from "@/lib/music/key";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface KeyGridProps {
  label: string;
  /** The key that is selected. The twelve on offer are in its mode. */
  selected: Key;
  nameOf: (key: Key) => string;
  onPick: (key: Key) => void;
}

/** The twelve keys as pills, from C upwards. */
export function KeyGrid({ label, selected, nameOf, onPick }: KeyGridProps): ReactElement {
  const options = Array.from({ length: 12 }, (_, pitch) => {
    const key = pitch === selected.pitch ? selected : shiftKey(selected, pitch - selected.pitch);
    return { value: key, label: nameOf(key) };
  });
  return (
    <Choices
      label={label}
      options={options}
      value={selected}
      onChange={onPick}
      pillStyle={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { flexBasis: "21%", flexGrow: 1, minHeight: STAGE_TOUCH_TARGET, paddingHorizontal: 0 },
});
