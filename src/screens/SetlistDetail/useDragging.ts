import { useCallback, useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type {
  ReorderableListDragEndEvent,
  ReorderableListProps,
} from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";
import type { SetlistItem } from "@/lib/model/setlist";
import { moveEntry } from "@/stores/setlists/runningOrder";

/** A drag must go this far up or down, which leaves sideways swipes to the system's way back. */
const DRAG_DISTANCE = 8;
/** The list takes 200 ms to slide a dropped row into its slot. */
const DROP_SETTLES_MS = 250;

interface Dragging {
  listProps: Pick<
    ReorderableListProps<SetlistItem>,
    | "panGesture"
    | "keyExtractor"
    | "onDragEnd"
    | "onReorder"
    | "onContentSizeChange"
    | "contentContainerStyle"
  >;
  /** A row lifted after the finger has left would stay lifted, and move with the next scroll. */
  isFingerDown: () => boolean;
}

/**
 * The list finds a drop's slot from where each row last reported itself. A browser reports a row only
 * when its size changes, and not when a heading or a note above it moves it. So whenever rows may
 * have moved, their width changes by a fraction of a pixel, which a phone rounds away.
 */
function useRemeasuring(
  items: SetlistItem[],
): Pick<Dragging["listProps"], "onContentSizeChange" | "contentContainerStyle"> {
  const [seen, setSeen] = useState({ items, height: 0, changes: 0 });
  if (seen.items !== items) setSeen({ ...seen, items, changes: seen.changes + 1 });
  return {
    contentContainerStyle: { paddingRight: (seen.changes % 8) / 64 },
    onContentSizeChange: (_width, height) =>
      setSeen((last) =>
        last.height === height ? last : { ...last, height, changes: last.changes + 1 },
      ),
  };
}

/**
 * Saves the order that a drag leaves on screen. The list calls `onReorder` when a dropped row has slid
 * into its slot, and never for a row dropped exactly on it. So every drop is taken from `onDragEnd`,
 * and saved by `onReorder` or by a timer, whichever comes first.
 */
export function useDragging(setlistId: string, items: SetlistItem[]): Dragging {
  const fingerDown = useSharedValue(false);
  const drop = useRef<ReorderableListDragEndEvent | null>(null);
  /** How often each row has been displaced. It is part of the row's key, since a row keeps its drag offset until it is mounted anew. */
  const [moves, setMoves] = useState<Record<string, number>>({});

  const saveDrop = useLatestCallback(() => {
    if (!drop.current) return;
    const { from, to } = drop.current;
    drop.current = null;
    const displaced = items.slice(Math.min(from, to), Math.max(from, to) + 1);
    const counts = displaced.map(({ id }) => [id, (moves[id] ?? 0) + 1]);
    setMoves({ ...moves, ...Object.fromEntries(counts) });
    const dragged = items[from];
    if (dragged) moveEntry(setlistId, dragged.id, to);
  });

  const noteDrop = useLatestCallback((event: ReorderableListDragEndEvent) => {
    if (event.from === event.to) return;
    drop.current = event;
    setTimeout(saveDrop, DROP_SETTLES_MS);
  });

  const onDragEnd = useCallback(
    (event: ReorderableListDragEndEvent) => {
      "worklet";
      scheduleOnRN(noteDrop, event);
    },
    [noteDrop],
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE])
        .onTouchesDown(() => fingerDown.set(true))
        .onTouchesUp(() => fingerDown.set(false))
        .onTouchesCancelled(() => fingerDown.set(false)),
    [fingerDown],
  );

  return {
    listProps: {
      ...useRemeasuring(items),
      panGesture,
      keyExtractor: ({ id }) => `${id} ${moves[id] ?? 0}`,
      onDragEnd,
      onReorder: saveDrop,
    },
    isFingerDown: useCallback(() => fingerDown.get(), [fingerDown]),
  };
}
