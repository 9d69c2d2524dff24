import * as v from "valibot";

export const TIMING_KINDS = ["start", "openChart", "pageTurn"] as const;
export const SAMPLES_KEPT = 200;

export type TimingKind = (typeof TIMING_KINDS)[number];

const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

/** Numbers only: the log has no place for a song's text, a title or a date. */
export const insightLogSchema = v.object({
  start: v.array(amountSchema),
  openChart: v.array(amountSchema),
  pageTurn: v.array(amountSchema),
  scrollRuns: v.array(v.object({ frames: amountSchema, dropped: amountSchema })),
});

export type InsightLog = v.InferOutput<typeof insightLogSchema>;

export const EMPTY_LOG: InsightLog = { start: [], openChart: [], pageTurn: [], scrollRuns: [] };

/** Each kind is bounded by itself, so a night of page turns never pushes out the start-up times. */
export function joinLogs(older: InsightLog, newer: Partial<InsightLog>): InsightLog {
  const latest = <T>(first: T[], second: T[] = []): T[] =>
    [...first, ...second].slice(-SAMPLES_KEPT);
  return {
    start: latest(older.start, newer.start),
    openChart: latest(older.openChart, newer.openChart),
    pageTurn: latest(older.pageTurn, newer.pageTurn),
    scrollRuns: latest(older.scrollRuns, newer.scrollRuns),
  };
}

interface TimingSummary {
  samples: number;
  median: number;
  slowest: number;
}

export function summarizeTimings(samples: number[]): TimingSummary | null {
  const sorted = [...samples].sort((a, b) => a - b);
  const below = sorted[Math.floor((sorted.length - 1) / 2)];
  const above = sorted[Math.floor(sorted.length / 2)];
  if (below === undefined || above === undefined) return null;
  return {
    samples: sorted.length,
    median: Math.round((below + above) / 2),
    slowest: Math.max(...sorted),
  };
}

export function totalScrolling(runs: InsightLog["scrollRuns"]): {
  frames: number;
  dropped: number;
} {
  return {
    frames: runs.reduce((sum, run) => sum + run.frames, 0),
    dropped: runs.reduce((sum, run) => sum + run.dropped, 0),
  };
}
