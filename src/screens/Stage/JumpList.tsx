import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Sheet } from "@/components/ui/Sheet";
import { GUTTER } from "@/themes/metrics";

/** A longer list takes the whole screen, and draws only the rows that show. */
const SHORT_LIST = 40;

interface JumpListProps<T> {
  title: string;
  items: T[];
  draw: (item: T, index: number) => ReactElement;
  onClose: () => void;
}

/** A sheet of places to jump to. */
export function JumpList<T>({ title, items, draw, onClose }: JumpListProps<T>): ReactElement {
  const tall = items.length > SHORT_LIST;
  return (
    <Sheet title={title} tall={tall} onClose={onClose}>
      {tall ? (
        <FlatList
          data={items}
          renderItem={({ item, index }) => draw(item, index)}
          contentContainerStyle={[styles.rows, styles.inset]}
        />
      ) : (
        <View style={styles.rows}>{items.map(draw)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 8 }, inset: { padding: GUTTER } });
