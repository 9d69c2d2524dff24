import * as v from "valibot";
import { create } from "zustand";
import {
  EMPTY_LOG,
  insightLogSchema,
  joinLogs,
  type InsightLog,
  type TimingKind,
} from "@/lib/model/insights";
import { msSinceLaunch } from "@/services/launchClock";
import { readPreference, writePreference } from "@/services/preferences";

const LOG_KEY = "insights";
/** A write waits for a quiet moment, so that it never lands in the page turn that it records. */
export const QUIET_MS = 2000;

export const useInsights = create<InsightLog>(() => EMPTY_LOG);

let unsaved = false;
let held = false;
let started = false;
let writeTimer: ReturnType<typeof setTimeout> | undefined;

function write(): void {
  unsaved = false;
  // Lost timings are not worth a message in the middle of a song. The next write tries again.
  writePreference(LOG_KEY, JSON.stringify(useInsights.getState())).catch(() => {
    unsaved = true;
  });
}

function writeWhenQuiet(): void {
  clearTimeout(writeTimer);
  if (unsaved && !held) writeTimer = setTimeout(write, QUIET_MS);
}

function record(samples: Partial<InsightLog>): void {
  useInsights.setState((log) => joinLogs(log, samples));
  unsaved = true;
  writeWhenQuiet();
}

/** A log that can't be read starts afresh: it holds nothing of the user's. */
export async function loadInsights(): Promise<void> {
  const text = await readPreference(LOG_KEY).catch(() => null);
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), insightLogSchema), text);
  if (stored.success) useInsights.setState((recent) => joinLogs(stored.output, recent));
}

export function recordTiming(kind: TimingKind, ms: number): void {
  if (Number.isFinite(ms) && ms >= 0) record({ [kind]: [Math.round(ms)] });
}

/** Only the first call counts: Android can rebuild the screens of an app that never stopped. */
export function recordStartUp(): void {
  if (!started) recordTiming("start", msSinceLaunch());
  started = true;
}

export function recordScrollRun(frames: number, dropped: number): void {
  if (frames > 0) record({ scrollRuns: [{ frames, dropped }] });
}

/** While held, as when a chart scrolls, samples stay in memory. */
export function holdInsightWrites(hold: boolean): void {
  held = hold;
  writeWhenQuiet();
}

export function clearInsights(): void {
  useInsights.setState(EMPTY_LOG);
  write();
}
