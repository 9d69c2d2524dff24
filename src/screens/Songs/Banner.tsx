import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Card } from "@/components/ui/Card";
import { GUTTER } from "@/themes/metrics";

/** A card above the list, with its parts side by side. */
export function Banner(view: ViewProps): ReactElement {
  return <Card {...view} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: GUTTER,
    marginBottom: 12,
    padding: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
});
