import { useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners } from "@/themes/metrics";
import { Icon } from "./Icon";

interface SwipeToDeleteProps {
  /** Called when the row is swiped open, to ask for confirmation. The row springs back. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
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
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  bin: {
    ...corners("medium"),
    width: 80,
    marginLeft: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
