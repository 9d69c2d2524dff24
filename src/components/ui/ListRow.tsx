import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Touchable, type TouchableProps } from "./Touchable";

/** A press that ends this far from where it began was a swipe. */
const SWIPE_PX = 40;

interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  detail?: string;
  /** Shown before, under and after the text, inside the tappable part. */
  leading?: ReactNode;
  below?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, at the row's end. */
  actions?: ReactNode;
}

/** A tappable card with a title and a line under it. */
export function ListRow({
  title,
  detail,
  leading,
  below,
  trailing,
  actions,
  onPress,
  ...touchable
}: ListRowProps): ReactElement {
  const pressedAtX = useRef(0);

  // A swipe cancels a finger's press, but a mouse still clicks at the end of one.
  function press(event: GestureResponderEvent): void {
    const swiped = pressedAtX.current - event.nativeEvent.pageX > SWIPE_PX;
    pressedAtX.current = 0;
    if (!swiped) onPress?.(event);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        {...touchable}
        style={styles.main}
        onPressIn={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}
        onPress={press}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
          {below}
        </View>
        {trailing}
      </Touchable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
});
