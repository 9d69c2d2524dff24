import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";

interface LeaveGuard {
  /** Set while the user is being asked whether to leave. */
  question: { onConfirm: () => void; onCancel: () => void } | null;
  leaveUnasked: () => void;
}

/** Holds back the back button, the back gesture and Android's back key while there are changes. */
export function useLeaveGuard(changed: boolean, onDiscard: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const free = useRef(false);
  usePreventRemove(changed, ({ data: { action } }) => {
    if (free.current) navigation.dispatch(action);
    else setHeld(action);
  });
  return {
    question: held && {
      onConfirm() {
        setHeld(null);
        onDiscard();
        navigation.dispatch(held);
      },
      onCancel: () => setHeld(null),
    },
    leaveUnasked() {
      free.current = true;
      navigation.goBack();
    },
  };
}
