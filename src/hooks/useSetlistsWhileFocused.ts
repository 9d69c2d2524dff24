import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import type { Setlist } from "@/lib/model/setlist";
import { useSetlists } from "@/stores/setlists";

/**
 * A part of the setlists, as it was when this screen was last in front. A keystroke in Venue or a
 * transpose on stage changes a setlist, and must not redraw the lists that lie underneath.
 */
export function useSetlistsWhileFocused<T>(select: (setlists: Setlist[]) => T): T {
  const focused = useIsFocused();
  const [last, setLast] = useState(() => select(useSetlists.getState().setlists));
  const selected = useSetlists(({ setlists }) => (focused ? select(setlists) : last));
  if (selected !== last) setLast(selected);
  return selected;
}
