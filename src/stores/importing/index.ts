import { create } from "zustand";
import { pickFiles } from "@/services/picker";
import type { PickedFile } from "@/services/picker.types";
import { announce } from "@/stores/notices";
import { addSongs } from "@/stores/songs";
import { openIntake, songsIn, type Found, type Outcome } from "./intake";

export type { Outcome } from "./intake";

/** An import lets the screen draw, and take a tap, this often. */
const BREATH_EVERY_MS = 100;

type ImportState =
  | { phase: "idle" | "picking" }
  | { phase: "running"; songsRead: number; stopped: boolean }
  | { phase: "summary"; outcomes: Outcome[]; stopped: boolean };

export const useImport = create<ImportState>(() => ({ phase: "idle" }));

function enter(state: ImportState): void {
  useImport.setState(state, true);
}

function stopAsked(): boolean {
  const state = useImport.getState();
  return state.phase === "running" && state.stopped;
}

export function stopImport(): void {
  const state = useImport.getState();
  if (state.phase === "running") enter({ ...state, stopped: true });
}

async function run(sources: (() => Promise<Iterable<Found>>)[]): Promise<void> {
  enter({ phase: "running", songsRead: 0, stopped: false });
  const outcomes: Outcome[] = [];
  await addSongs(async (add) => {
    const takeIn = openIntake(add);
    let breathedAt = Date.now();
    for (const source of sources) {
      for (const found of await source()) {
        if (stopAsked()) return;
        outcomes.push(await takeIn(found));
        if (Date.now() - breathedAt < BREATH_EVERY_MS) continue;
        enter({ phase: "running", songsRead: outcomes.length, stopped: stopAsked() });
        await new Promise((resume) => setTimeout(resume));
        breathedAt = Date.now();
      }
    }
  }).finally(() => enter({ phase: "summary", outcomes, stopped: stopAsked() }));
}

function reportPickFailure(): PickedFile[] {
  announce((t) => t("importing.pickFailed"), "error");
  return [];
}

export async function pickAndImport(): Promise<void> {
  if (useImport.getState().phase !== "idle") return;
  enter({ phase: "picking" });
  await importFiles(await pickFiles().catch(reportPickFailure));
}

/** Imports the files in the order given, and releases them. */
export async function importFiles(files: PickedFile[]): Promise<void> {
  if (files.length === 0) return enter({ phase: "idle" });
  await run(files.map((file) => () => songsIn(file)));
  await Promise.allSettled(files.map((file) => file.release()));
}

/** Returns the songs that the free limit left out. */
export function closeSummary(): Found[] {
  const state = useImport.getState();
  if (state.phase !== "summary") return [];
  enter({ phase: "idle" });
  return state.outcomes.filter((outcome) => outcome.result === "skipped");
}

/** Carries on after a purchase, without asking for the files again. */
export function importSkipped(skipped: Found[]): Promise<void> {
  return run([async () => skipped]);
}
