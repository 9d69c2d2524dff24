import { create } from "zustand";
import type { Settings } from "@/lib/model/settings";
import type { Answer, Conflict, Outcome } from "@/lib/transfer/plan/plan";

export interface Question {
  conflict: Conflict;
  answer: (answer: Answer, forAll: boolean) => void;
}

interface ImportStatus {
  /** Null while no import is running. */
  songsRead: number | null;
  stopped: boolean;
  question: Question | null;
  /** Imports that end while a summary is open add their lines to it. */
  summary: Outcome[] | null;
  /** A backup's settings that differ from those in force, for the summary to offer. */
  settings: Partial<Settings> | null;
}

export const useImport = create<ImportStatus>(() => ({
  songsRead: null,
  stopped: false,
  question: null,
  summary: null,
  settings: null,
}));
