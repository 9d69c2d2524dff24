import type { Scroller } from "@/hooks/useChartScroll";
import type { ScrolledView } from "@/lib/stage/timing/timedScroll";
import type { RunPlan } from "./usePlanRunner";

/** What the even auto-scroll and the timed one both work with. */
export interface Scrolling extends ScrolledView {
  scroller: Scroller;
  run: RunPlan;
  visit: string;
  /** This kind of auto-scroll is the one that is playing. */
  playing: boolean;
  speedFactor: number;
  /** The song runs straight on, so its time passes even where it has nothing to scroll. */
  segues: boolean;
  onNothingToScroll: () => void;
}
