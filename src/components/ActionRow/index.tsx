import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";

interface ActionRowProps {
  title: string;
  detail: string;
  /** The row's button. It drops under the text when the two do not fit side by side. */
  children: ReactNode;
}

/** A card that names an item and cannot itself be tapped. */
export function ActionRow({ title, detail, children }: ActionRowProps): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="strong" testID="user-text">
          {title}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
