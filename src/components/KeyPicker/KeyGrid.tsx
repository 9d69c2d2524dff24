import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Choices } from "@/components/ui/Choices";
import { usualKey, type Key } from "@/lib/music/key";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface KeyGridProps {
  label: string;
  minor?: boolean;
  selected: Key | null;
  nameOf: (key: Key) => string;
  onPick: (key: Key) => void;
}

/** The twelve keys of one mode as pills, from C upwards. */
export function KeyGrid({
  label,
  minor = false,
  selected,
  nameOf,
  onPick,
}: KeyGridProps): ReactElement {
  const options = Array.from({ length: 12 }, (_, pitch) => {
    const key = pitch === selected?.pitch ? selected : usualKey(pitch, minor);
    return { value: key, label: nameOf(key) };
  });
  return (
    <Choices<Key | null>
      label={label}
      options={options}
      value={selected}
      onChange={(key) => key && onPick(key)}
      pillStyle={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { flexBasis: "21%", flexGrow: 1, minHeight: STAGE_TOUCH_TARGET, paddingHorizontal: 0 },
});
