import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { Button } from "./Button";
import type { Glyph } from "./Icon";
import { Sheet } from "./Sheet";

export interface MenuItem {
  icon: Glyph;
  label: string;
  danger?: boolean;
  disabled?: boolean;
  /** Runs after `onClose`, so it may open another sheet through the same state. */
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** An item that does not apply may be given as false or null. */
  items: (MenuItem | false | null)[];
  onClose: () => void;
}

/** What a ⋯ button opens. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(
        (item) =>
          item && (
            <Button
              key={item.label}
              kind={item.danger ? "danger" : "plain"}
              icon={item.icon}
              label={item.label}
              disabled={item.disabled}
              style={styles.item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: STAGE_TOUCH_TARGET, justifyContent: "flex-start", gap: 12 },
});
