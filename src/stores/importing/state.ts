import { create } from "zustand";
import type { SongFields } from "@/lib/model/song";
import type { FailedImport } from "@/lib/transfer/imported";

export type Answer = "replace" | "keepBoth" | "skip";

/** A song or setlist that is already in the songbook, and differs from the file's. */
export interface Conflict {
  kind: "song" | "setlist";
  title: string;
  file: string;
}

/** One line of the summary. */
export interface Outcome {
  /** `kept` is a conflict that the user skipped, and `skipped` a song that the free limit kept out. */
  result: "added" | "replaced" | "present" | "kept" | "skipped" | "failed";
  file: string;
  /** Absent when a whole file failed. */
  title?: string;
  isSetlist?: boolean;
  reason?: FailedImport["failure"] | "readFailed" | "saveFailed";
  /** How the chords were read, for a song whose text names a capo. */
  capoReading?: Pick<SongFields, "writtenChords" | "defaultCapo">;
}

interface ImportState {
  /** Null while no import is running. */
  songsRead: number | null;
  stopped: boolean;
  question: { conflict: Conflict; answer: (answer: Answer, forAll: boolean) => void } | null;
  /** Imports that end while a summary is open add their lines to it. */
  summary: Outcome[] | null;
}

export const useImport = create<ImportState>(() => ({
  songsRead: null,
  stopped: false,
  question: null,
  summary: null,
}));

export type Ask = (conflict: Conflict) => Promise<Answer>;

/** Returns what asks about one import's conflicts. An answer "for all" ends the asking. */
export function createAsker(): Ask {
  let standingAnswer: Answer | null = null;
  return async (conflict) =>
    standingAnswer ??
    new Promise((resolve) => {
      function answer(given: Answer, forAll: boolean): void {
        // A second tap on a question that has been answered does nothing.
        if (useImport.getState().question?.conflict !== conflict) return;
        if (forAll) standingAnswer = given;
        useImport.setState({ question: null });
        resolve(given);
      }
      useImport.setState({ question: { conflict, answer } });
    });
}
