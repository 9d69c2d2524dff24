import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutRectangle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners, STAGE_TOUCH_TARGET, TOUCH_TARGET } from "@/themes/metrics";

/** Shorter than the distance at which the sheet starts to scroll. */
const DRAG_DISTANCE = 4;

interface Point {
  x: number;
  y: number;
}

/** The chip under a point, or else the nearest one in the nearest row. */
function chipAt(boxes: LayoutRectangle[], { x, y }: Point): number {
  const outside = (at: number, start: number, size: number): number =>
    Math.max(0, start - at, at - start - size);
  const distances = boxes.map(
    (box) => 1000 * outside(y, box.y, box.height) + outside(x, box.x, box.width),
  );
  return distances.indexOf(Math.min(...distances));
}

interface ChipProps {
  name: string;
  /** Another chip is being held over this one, and would take its place. */
  targeted: boolean;
  onLayout: (box: LayoutRectangle) => void;
  /** The points are the finger's, from the chip's corner before the drag. */
  onDrag: (finger: Point | null) => void;
  onDrop: (finger: Point) => void;
  onStep: (places: number) => void;
  onRemove: () => void;
}

function Chip({ name, targeted, ...on }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const grip = useSharedValue<Point>({ x: 0, y: 0 });
  const shift = useSharedValue<Point | null>(null);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_DISTANCE)
    .onBegin(({ x, y }) => grip.set({ x, y }))
    .onStart(() => lightHaptic())
    .onUpdate(({ translationX: x, translationY: y }) => {
      shift.set({ x, y });
      on.onDrag({ x: grip.get().x + x, y: grip.get().y + y });
    })
    .onEnd(({ translationX: x, translationY: y }, dropped) => {
      shift.set(null);
      on.onDrag(null);
      if (dropped) on.onDrop({ x: grip.get().x + x, y: grip.get().y + y });
    });
  const lifted = useAnimatedStyle(() => {
    const by = shift.get();
    return {
      zIndex: by ? 1 : 0,
      transform: [{ translateX: by?.x ?? 0 }, { translateY: by?.y ?? 0 }],
    };
  });
  return (
    <Animated.View
      role="listitem"
      style={[styles.chip, targeted && styles.targeted, lifted]}
      onLayout={({ nativeEvent }) => on.onLayout(nativeEvent.layout)}
    >
      <GestureDetector gesture={pan}>
        <View
          accessible
          accessibilityActions={[
            { name: "earlier", label: t("rehearsal.arrange.earlier") },
            { name: "later", label: t("rehearsal.arrange.later") },
          ]}
          style={styles.name}
          onAccessibilityAction={({ nativeEvent }) =>
            on.onStep(nativeEvent.actionName === "earlier" ? -1 : 1)
          }
        >
          <AppText variant="control" ink="reversedInk" testID="user-text" numberOfLines={1}>
            {name}
          </AppText>
        </View>
      </GestureDetector>
      <Touchable
        aria-label={t("rehearsal.arrange.remove", { name })}
        style={styles.remove}
        onPress={on.onRemove}
      >
        <Icon name="close" size={16} ink="reversedInk" />
      </Touchable>
    </Animated.View>
  );
}

interface OrderChipsProps {
  names: string[];
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
}

/** The playing order, as chips that wrap. A chip that is dropped on another takes its place. */
export function OrderChips({ names, onMove, onRemove }: OrderChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [boxes] = useState(() => new Map<number, LayoutRectangle>());
  const [target, setTarget] = useState<number | null>(null);

  function placeFor(index: number, finger: Point): number {
    const { x = 0, y = 0 } = boxes.get(index) ?? {};
    const shown = names.flatMap((_, at) => boxes.get(at) ?? []);
    return chipAt(shown, { x: x + finger.x, y: y + finger.y });
  }

  // The web reports a layout only when a size changes, so every chip is drawn anew for a new order.
  return (
    <View
      key={names.join()}
      role="list"
      aria-label={t("rehearsal.arrange.order")}
      style={styles.chips}
    >
      {names.map((name, index) => (
        <Chip
          key={index}
          name={name}
          targeted={index === target}
          onLayout={(box) => boxes.set(index, box)}
          onDrag={(finger) => {
            const place = finger && placeFor(index, finger);
            setTarget(place === index ? null : place);
          }}
          onDrop={(finger) => onMove(index, placeFor(index, finger))}
          onStep={(places) => onMove(index, Math.max(0, index + places))}
          onRemove={() => onRemove(index)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: {
    ...corners("sheet"),
    maxWidth: "100%",
    flexDirection: "row",
    backgroundColor: palette.ink,
  },
  targeted: { opacity: 0.35 },
  name: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: STAGE_TOUCH_TARGET,
    paddingLeft: 16,
    justifyContent: "center",
  },
  remove: { width: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
}));
