import { AppState } from "react-native";
import { create } from "zustand";
import type { Change, Write } from "@/lib/model/change";
import { paintDelay } from "@/services/pacing";
import { inTurn, saveTogether } from "@/services/storage";
import { announce, withdrawNotice } from "@/stores/notices";
import { textsOf } from "./kinds";

const TOPIC = "unsaved";
export const RETRY_MS = 5000;

/** What memory shows and the disk does not hold yet. */
const backlog = new Map<string, Write>();
let isScheduled = false;
let isStopped = false;
let stopRetrying: (() => void) | undefined;

/** True while memory shows changes that the disk has refused. */
export const useUnsaved = create<boolean>(() => false);

export function recordName({ kind, id }: Omit<Write, "value">): string {
  return `${kind}/${id}`;
}

export function unsavedWrite(kind: string, id: string): Write | undefined {
  return backlog.get(recordName({ kind, id }));
}

export function unsavedWrites(kind: string): Write[] {
  return [...backlog.values()].filter((write) => write.kind === kind);
}

export function hasStoppedSaving(): boolean {
  return isStopped;
}

function onlyRemovesFiles(change: Change): boolean {
  return change.length > 0 && textsOf(change).every(({ text }) => text === null);
}

/**
 * Saves a change together with the backlog, on which it may build. Only one that makes room goes
 * ahead of a backlog that does not fit. Call it inside `inTurn`.
 */
export async function saveWithBacklog(change: Change): Promise<void> {
  if (isStopped) throw new Error("Saving has been stopped.");
  const earlier = [...backlog];
  try {
    await saveTogether(textsOf([...backlog.values(), ...change]));
    for (const [name, write] of earlier) if (backlog.get(name) === write) backlog.delete(name);
  } catch (error) {
    if (earlier.length === 0 || !onlyRemovesFiles(change)) throw error;
    await saveTogether(textsOf(change));
  }
  // A tap that came meanwhile knew nothing of this change, so it must not be saved over it.
  for (const write of change) backlog.delete(recordName(write));
  if (backlog.size === 0) stopRetrying?.();
}

function keepRetrying(): void {
  if (stopRetrying) return;
  const retry = (): void => void inTurn(() => saveWithBacklog([])).catch(() => undefined);
  const timer = setInterval(retry, RETRY_MS);
  const comingOrGoing = AppState.addEventListener("change", retry);
  useUnsaved.setState(true);
  stopRetrying = () => {
    stopRetrying = undefined;
    clearInterval(timer);
    comingOrGoing.remove();
    useUnsaved.setState(false);
    withdrawNotice(TOPIC);
  };
}

/** Saves the backlog now, after any change that is under way. A failure is shown, and gives false. */
export function flushSaves(): Promise<boolean> {
  return inTurn(async () => {
    if (backlog.size === 0 || isStopped) return true;
    try {
      await saveWithBacklog([]);
      return true;
    } catch {
      keepRetrying();
      announce((t) => t("storage.unsaved.notice"), "error", { topic: TOPIC });
      return false;
    }
  });
}

/** The save waits until the change has been drawn, so a tap is painted first and typing costs few writes. */
export function saveSoon(change: Change): void {
  for (const write of change) backlog.set(recordName(write), write);
  if (isScheduled) return;
  isScheduled = true;
  void paintDelay().then(() => {
    isScheduled = false;
    return flushSaves();
  });
}

/** Saves everything, and then writes no more. False if the disk refused, and saving then goes on. */
export async function stopSaving(): Promise<boolean> {
  while (await flushSaves()) {
    if (await inTurn(async () => (isStopped ||= backlog.size === 0))) return true;
  }
  return false;
}

/** Writes no more, for a tab whose songbook another tab has already taken. */
export function abandonSaving(): void {
  isStopped = true;
}
