import { randomUUID } from "expo-crypto";
import type {
  Answer,
  Conflict,
  ImportBook,
  ImportPlan,
  Outcome,
  Parcel,
} from "@/lib/transfer/plan/plan";
import { planImport, songsToRead } from "@/lib/transfer/plan/planImport";
import { songRoom } from "@/stores/entitlement";
import { useImport } from "@/stores/importStatus";
import { commit } from "@/stores/saving";
import { keptSetlists } from "@/stores/setlists";
import { songTitle, useSongs } from "@/stores/songs";
import { readSongbook } from "../readSongbook";
import { putWaiting, waitingSongs } from "./waitingSongs";

export type Ask = (conflict: Conflict) => Promise<Answer>;

const UNCHANGED: Outcome["result"][] = ["present", "older", "kept"];

/** Returns what asks about one import's conflicts. An answer "for all" holds for songs, or for setlists. */
export function createAsker(): Ask {
  const standing = new Map<Conflict["kind"], Answer>();
  return async (conflict) =>
    (useImport.getState().stopped ? "skip" : standing.get(conflict.kind)) ??
    new Promise((resolve) => {
      function answer(given: Answer, forAll: boolean): void {
        // A second tap on a question that has been answered does nothing.
        if (useImport.getState().question?.conflict !== conflict) return;
        if (forAll) standing.set(conflict.kind, given);
        useImport.setState({ question: null });
        resolve(given);
      }
      useImport.setState({ question: { conflict, answer } });
    });
}

async function readBookFor(parcel: Parcel, earlier: Outcome[]): Promise<ImportBook> {
  const { summaries, unreadable } = useSongs.getState();
  const added = earlier.filter(({ result }) => result === "added").map(({ id }) => id);
  const ids = songsToRead(summaries, keptSetlists(), parcel, new Set(added));
  const waiting = await waitingSongs();
  const book = await readSongbook(ids);
  const known = new Map(
    [...unreadable, ...useSongs.getState().unreadable].map((one) => [one.id, one]),
  );
  const unread = new Set([...known.keys(), ...ids.filter((id) => !book.songs.has(id))]);
  return {
    ...book,
    waiting,
    room: songRoom(summaries.length),
    unreadable: [...unread].map((id) => ({
      id,
      title: songTitle(id),
      damaged: known.get(id)?.problem !== "newer",
    })),
  };
}

function failedToSave(outcome: Outcome): Outcome {
  const { result, file, title, isSetlist } = outcome;
  if (UNCHANGED.includes(result)) return outcome;
  return { result: "failed", reason: "saveFailed", file, title, isSetlist };
}

/**
 * Plans a parcel and saves it as one change. Other saves wait for a commit, so the questions are asked
 * between two of them, and the parcel is then planned anew.
 */
export async function takeInParcel(
  parcel: Parcel,
  ask: Ask,
  earlier: Outcome[],
): Promise<Outcome[]> {
  const answers = new Map<Conflict["about"], Answer>();
  for (;;) {
    let plan = null as ImportPlan | null;
    const saving = await commit(async () => {
      const book = await readBookFor(parcel, earlier);
      plan = planImport(book, parcel, {
        now: new Date().toISOString(),
        newId: randomUUID,
        answerTo: (about) => answers.get(about),
      });
      if (plan.conflicts.length > 0) return [];
      return plan.waiting === book.waiting
        ? plan.change
        : [...plan.change, putWaiting(plan.waiting)];
    });
    if (!plan) {
      const files = new Set([...parcel.songs, ...parcel.setlists].map(({ file }) => file));
      return [...files].map((file) => ({ result: "failed", file, reason: "readFailed" }));
    }
    if (plan.conflicts.length === 0)
      return saving === "saved" ? plan.outcomes : plan.outcomes.map(failedToSave);
    for (const conflict of plan.conflicts) answers.set(conflict.about, await ask(conflict));
  }
}
