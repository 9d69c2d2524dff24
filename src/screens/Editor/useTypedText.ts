import { useCallback, useEffect, useRef, useState } from "react";

/** A text longer than this is passed on only when typing pauses, so that no keystroke waits. */
const LIVE_LENGTH = 6000;
const PAUSE_MS = 300;

interface TypedText {
  /** The text as it was at the last pause, or at the last keystroke if it is short. */
  settled: string;
  /** These two follow every keystroke. */
  differsFromSaved: boolean;
  latest: () => string;
  setText: (text: string) => void;
}

/** Holds a text that is being typed. A keystroke in a long one renders nothing. */
export function useTypedText(starting: string, saved: string): TypedText {
  const typed = useRef(starting);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [settled, setSettled] = useState(starting);
  const [differsFromSaved, setDiffersFromSaved] = useState(starting !== saved);
  useEffect(() => () => clearTimeout(pause.current), []);

  const setText = useCallback(
    (text: string) => {
      clearTimeout(pause.current);
      if (text.length <= LIVE_LENGTH || typed.current === "") setSettled(text);
      else pause.current = setTimeout(() => setSettled(text), PAUSE_MS);
      typed.current = text;
      setDiffersFromSaved(text !== saved);
    },
    [saved],
  );
  return { settled, differsFromSaved, latest: () => typed.current, setText };
}
