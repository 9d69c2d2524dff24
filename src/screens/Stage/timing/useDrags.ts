import { useEffect, useEffectEvent, useRef } from "react";
import type { StageChartView } from "../useStageChart";

/** In pixels. A chart that has moved less has only settled. */
const LEAST_DRAG = 24;
/** A finger's movement is reported in steps. Those that come this soon after the first are one drag. */
const ONE_DRAG_MS = 2000;

export interface Drag {
  from: number;
  to: number;
  /** By `performance.now()`. */
  startedAt: number;
}

/** Reports each step of any movement that is neither a jump, a new layout nor auto-scroll. */
export function useDrags(
  view: StageChartView,
  playing: boolean,
  onDrag: (drag: Drag) => void,
): void {
  const { layout, top, height, wholeRowsOnly: jumped } = view.drawing.rows;
  const resting = useRef({ layout, height, playing, y: top });
  const drag = useRef<Drag | null>(null);

  const look = useEffectEvent(() => {
    const before = resting.current;
    const y = view.scroller.position();
    const byHand =
      !jumped &&
      !playing &&
      !before.playing &&
      before.layout === layout &&
      before.height === height;
    if (byHand && y > 0 && Math.abs(y - before.y) < LEAST_DRAG) return;
    resting.current = { layout, height, playing, y };
    if (!byHand || y === before.y) return;
    const now = performance.now();
    const goesOn =
      drag.current && now - drag.current.startedAt <= ONE_DRAG_MS ? drag.current : null;
    drag.current = { from: before.y, startedAt: now, ...goesOn, to: y };
    onDrag(drag.current);
  });
  useEffect(() => look(), [top, layout, height, playing]);
}
