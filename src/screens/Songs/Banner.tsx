import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Card } from "@/components/ui/Card";
import { GUTTER } from "@/themes/metrics";

/** A card above the list. */
export function Banner({ style, ...view }: ViewProps): ReactElement {
  return <Card {...view} style={[styles.banner, style]} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 12, padding: 12, gap: 8 },
});
