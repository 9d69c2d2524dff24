import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Group } from "@/components/ui/Group";
import { RoundButton } from "@/components/ui/RoundButton";
import { Sheet } from "@/components/ui/Sheet";
import { guardNextTap } from "@/stores/tapGuard";
import type { ClutterOffer } from "./usePaste";

/** Offers to remove what surrounds a pasted song, and shows every line that would go. */
export function TrimOffer({ clutter, onTrim, onKeep }: ClutterOffer): ReactElement {
  const { t } = useTranslation();
  const [showLines, setShowLines] = useState(false);
  const count = clutter.before.length + clutter.after.length;

  function answerWith(answer: () => void): () => void {
    return () => {
      guardNextTap();
      answer();
    };
  }
  const buttons = (
    <View style={styles.buttons}>
      <Button kind="primary" label={t("editor.trim.trim")} onPress={answerWith(onTrim)} />
      <Button label={t("editor.trim.keep")} onPress={answerWith(onKeep)} />
    </View>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <AppText aria-live="polite">{t("editor.trim.found", { count })}</AppText>
          <AppText variant="secondary" numberOfLines={1} testID="user-text">
            {[...clutter.before, ...clutter.after].slice(0, 12).join(" · ")}
          </AppText>
        </View>
        <RoundButton
          icon="search"
          label={t("editor.trim.show")}
          onPress={() => setShowLines(true)}
        />
      </View>
      {buttons}
      {showLines && (
        <Sheet title={t("editor.trim.title")} onClose={() => setShowLines(false)}>
          {(["before", "after"] as const).map(
            (side) =>
              clutter[side].length > 0 && (
                <Group key={side} label={t(`editor.trim.${side}`)}>
                  <AppText variant="secondary" ink="ink" testID="user-text">
                    {clutter[side].join("\n")}
                  </AppText>
                </Group>
              ),
          )}
          {buttons}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 8 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
