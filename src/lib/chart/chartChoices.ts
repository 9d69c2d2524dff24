import type { PerfState } from "@/lib/model/perfState";
import type { Part } from "@/lib/music/notation";
import { borrowChords } from "./borrow/borrowChords";
import type { Chart } from "./chart";
import { foldTabs } from "./foldTabs";
import { usesCapo } from "./parts";

/** What the player has chosen to see of a song. */
export interface ChartChoices {
  tabsFolded: boolean;
  borrowsChords: boolean;
}

/** Tabs start folded for every part but the guitar's. */
export function chartChoicesOf(remembered: Partial<PerfState>, part: Part): ChartChoices {
  return {
    tabsFolded: remembered.tabsFolded ?? !usesCapo(part),
    borrowsChords: remembered.borrowsChords ?? false,
  };
}

export function withChoices(chart: Chart, { tabsFolded, borrowsChords }: ChartChoices): Chart {
  const chorded = borrowsChords ? borrowChords(chart) : chart;
  return tabsFolded ? foldTabs(chorded) : chorded;
}
