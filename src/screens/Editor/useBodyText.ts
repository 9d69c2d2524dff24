import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from "react";
import { useWindowDimensions, type TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { cursorOnLine, lineAt, type TextAndSelection } from "@/lib/editing/typingKeys";

export interface BodyText {
  ref: RefObject<TextInput | null>;
  boxProps: TextInputProps;
  /** The line of the text that holds the cursor, or null until there is a cursor. */
  cursorLine: number | null;
  /** Replaces the text and the selection from outside the box, as the row of keys does. */
  change: (edit: (now: TextAndSelection) => TextAndSelection) => void;
}

/**
 * The box keeps its own text, so that a keystroke never sends 100 KB back to it. It is controlled
 * only from a change made outside it until the next thing that the user does in it.
 */
export function useBodyText(
  startingText: string,
  startingLine: number | undefined,
  onChange: (body: string) => void,
): BodyText {
  const ref = useRef<TextInput>(null);
  const [placed, setPlaced] = useState(() => cursorOnLine(startingText, startingLine ?? 0));
  const [controlled, setControlled] = useState(startingLine !== undefined);
  const [cursorLine, setCursorLine] = useState(startingLine ?? null);
  const now = useRef(placed);

  // A box scrolls to its cursor when it gains the focus, and `autoFocus` comes before the cursor is set.
  useEffect(() => {
    if (startingLine !== undefined) ref.current?.focus();
  }, [startingLine]);

  // A phone's box goes back to the text that it was last given whenever its colour or size changes.
  const { scheme } = usePalette();
  const { fontScale } = useWindowDimensions();
  const look = useRef({ scheme, fontScale });
  useLayoutEffect(() => {
    if (look.current.scheme === scheme && look.current.fontScale === fontScale) return;
    look.current = { scheme, fontScale };
    setPlaced(now.current);
    setControlled(true);
  }, [scheme, fontScale]);

  const track = useCallback((change: Partial<TextAndSelection>) => {
    now.current = { ...now.current, ...change };
    setCursorLine(lineAt(now.current.text, now.current.selection.start));
  }, []);

  const boxProps = useMemo<TextInputProps>(
    () => ({
      defaultValue: placed.text,
      ...(controlled && { value: placed.text, selection: placed.selection }),
      onChangeText(text) {
        setControlled(false);
        track({ text });
        onChange(text);
      },
      onSelectionChange({ nativeEvent: { selection } }) {
        setControlled(false);
        track({ selection });
      },
    }),
    [placed, controlled, track, onChange],
  );

  const change = useCallback<BodyText["change"]>(
    (edit) => {
      const next = edit(now.current);
      setPlaced(next);
      setControlled(true);
      track(next);
      onChange(next.text);
    },
    [track, onChange],
  );

  return { ref, boxProps, cursorLine, change };
}
