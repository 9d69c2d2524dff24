import { createContext, memo, useContext, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import useLatestCallback from "use-latest-callback";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners } from "@/themes/metrics";
import { Icon } from "./Icon";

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

const Swiper = memo(function Swiper({
  onDelete,
}: Pick<SwipeToDeleteProps, "onDelete">): ReactElement {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      containerStyle={styles.fill}
      childrenContainerStyle={styles.fill}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="trash" ink="reversedInk" />
        </View>
      )}
      onSwipeableWillOpen={() => {
        lightHaptic();
        row.current?.close();
        onDelete();
      }}
    >
      <Content />
    </Swipeable>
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
  fill: { flexGrow: 1 },
  bin: {
    ...corners("medium"),
    width: 80,
    marginLeft: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
