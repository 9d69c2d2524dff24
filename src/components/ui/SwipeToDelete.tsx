import {
  createContext,
  memo,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Animated, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners } from "@/themes/metrics";
import { Icon } from "./Icon";

const BIN_WIDTH = 80;
const FULLY_OPEN = -(BIN_WIDTH + 8);
/** A finger moves this far before it counts as a swipe, or as a scroll. */
const SLOP = 10;
const CLOSING = { toValue: 0, duration: 160, useNativeDriver: false };

interface SwipeToDeleteProps {
  /** Called when the row is swiped open, to ask for confirmation. The row springs back. */
  onDelete: () => void;
  children: ReactNode;
}

/** Brings a row's content past the gesture, which is costly to render again on each search keystroke. */
const RowContent = createContext<ReactNode>(null);

function Content(): ReactNode {
  return useContext(RowContent);
}

/** One plain gesture, since Gesture Handler's own Swipeable takes longer to mount than the row in it. */
const Swiper = memo(function Swiper({
  onDelete,
}: Pick<SwipeToDeleteProps, "onDelete">): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => setSwiping(true))
        .onUpdate(({ translationX }) =>
          offset.setValue(Math.max(FULLY_OPEN, Math.min(0, translationX))),
        )
        .onEnd(({ translationX }, completed) => {
          Animated.timing(offset, CLOSING).start(({ finished }) => finished && setSwiping(false));
          if (!completed || translationX > FULLY_OPEN / 2) return;
          lightHaptic();
          onDelete();
        }),
    [offset, onDelete],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.frame}>
        {swiping && (
          <View style={styles.bin}>
            <Icon name="trash" ink="reversedInk" />
          </View>
        )}
        <Animated.View style={[styles.fill, { transform: [{ translateX: offset }] }]}>
          <Content />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  return (
    <RowContent value={children}>
      <Swiper onDelete={useLatestCallback(onDelete)} />
    </RowContent>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 1, overflow: "hidden" },
  fill: { flexGrow: 1 },
  bin: {
    ...corners("medium"),
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: BIN_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
