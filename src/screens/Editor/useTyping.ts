import { useCallback, useEffect, useState, type RefObject } from "react";
import { Keyboard, type TextInput } from "react-native";

interface Typing {
  /** The song's text has the screen. */
  typing: boolean;
  startTyping: () => void;
  stopTyping: () => void;
}

/** A blur does not end typing, since the form would then move under the finger that caused it. */
export function useTyping(body: RefObject<TextInput | null>, atOnce: boolean): Typing {
  const [typing, setTyping] = useState(atOnce);
  // Android's back key hides the keyboard and leaves the focus, so a tap brings it back with no focus event.
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setTyping(body.current?.isFocused() ?? false)),
      Keyboard.addListener("keyboardDidHide", () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [body]);
  return {
    typing,
    startTyping: useCallback(() => setTyping(true), []),
    stopTyping: useCallback(() => {
      body.current?.blur();
      setTyping(false);
    }, [body]),
  };
}
