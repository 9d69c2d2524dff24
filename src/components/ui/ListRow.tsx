import { createContext, useContext, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { AppText, type Ink } from "./AppText";
import { Card } from "./Card";
import { Touchable, type TouchableProps } from "./Touchable";

/** A press that ends this far from where it began was a swipe. */
const SWIPE_PX = 40;
const TITLE_LINE = 23;
const LINE_BELOW = 19;
const PADDING_AND_BORDER = 22;

/** In a list that sets its rows' height, a row fills it, and each of its texts keeps to one line. */
export const EvenRows = createContext(false);

/** The height of a row with a one-line title and this many lines under it. */
export function evenRowHeight(linesBelow: number, fontScale: number): number {
  return Math.ceil((TITLE_LINE + linesBelow * LINE_BELOW) * fontScale) + PADDING_AND_BORDER;
}

/** A line of the user's own text under a row's title. */
export function RowText(text: { ink?: Ink; children: string }): ReactElement {
  const lines = useContext(EvenRows) ? 1 : 2;
  return <AppText variant="secondary" numberOfLines={lines} testID="user-text" {...text} />;
}

interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  /** In an even row, the title may take the line of a detail that is empty. */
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
  const even = useContext(EvenRows);
  const lines = even ? 1 : undefined;

  // A swipe cancels a finger's press, but a mouse still clicks at the end of one.
  function press(event: GestureResponderEvent): void {
    const swiped = pressedAtX.current - event.nativeEvent.pageX > SWIPE_PX;
    pressedAtX.current = 0;
    if (!swiped) onPress?.(event);
  }

  return (
    <Card style={[styles.card, even && styles.fill]}>
      <Touchable
        {...touchable}
        style={[
          styles.main,
          even && styles.unpadded,
          even && Boolean(actions) && styles.closeToActions,
        ]}
        onPressIn={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}
        onPress={press}
      >
        {leading}
        <View style={styles.fill}>
          <AppText variant="strong" numberOfLines={even && detail === "" ? 2 : lines}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="secondary" numberOfLines={lines}>
              {detail}
            </AppText>
          ) : null}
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
  unpadded: { paddingVertical: 0 },
  closeToActions: { paddingRight: 0 },
  fill: { flex: 1 },
});
