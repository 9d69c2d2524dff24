import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type Glyph } from "./Icon";

interface VacancyProps {
  icon: Glyph;
  title: string;
  hint?: string;
  /** The buttons that fill it. */
  children?: ReactNode;
}

/** What an empty list shows. */
export function EmptyState({ icon, title, hint, children }: VacancyProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
      <Icon name={icon} size={44} ink="faintInk" />
      <AppText variant="heading" style={styles.centred}>
        {title}
      </AppText>
      {hint ? (
        <AppText ink="faintInk" style={styles.centred}>
          {hint}
        </AppText>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, padding: 24, alignItems: "center", justifyContent: "center", gap: 10 },
  centred: { textAlign: "center", maxWidth: 420 },
  buttons: {
    marginTop: 10,
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 10,
  },
});
