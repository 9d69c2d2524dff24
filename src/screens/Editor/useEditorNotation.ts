import { useMemo } from "react";
import { useNotation } from "@/hooks/useNotation";
import type { Notation } from "@/lib/music/notation";

/** The guitar part in standard tuning, whatever the player reads on stage: its chords are those being typed. */
export function useEditorNotation(): Notation {
  const { spelling, names } = useNotation();
  return useMemo(() => ({ spelling, names, part: "guitar" }), [spelling, names]);
}
