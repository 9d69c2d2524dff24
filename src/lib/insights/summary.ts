import type { InsightLog } from "./log";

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
