import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";

interface SettingProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A card that names a setting, over its controls. */
export function Setting({ label, hint, children }: SettingProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="strong">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 14, gap: 10 } });
