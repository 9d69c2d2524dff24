import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** Controls under a small spaced label. */
export function Group({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label" role="heading">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
