import { songEntries } from "@/lib/model/setlist";
import type { Outcome } from "@/lib/transfer/plan/plan";
import { pickFiles } from "@/services/picker";
import type { PickedFile } from "@/services/picker.types";
import { createQueue } from "@/services/queue";
import { isProNow, useEntitlement } from "@/stores/entitlement";
import { useImport } from "@/stores/importStatus";
import { announce } from "@/stores/notices";
import { useSetlists } from "@/stores/setlists";
import { songTitle } from "@/stores/songs";
import { offerPlacesBack } from "../puttingBack";
import { runImport } from "./runImport";
import { admitWaitingSongs, waitingSongs } from "./waitingSongs";

const inTurn = createQueue();
let picking = false;

/** Shows progress while `work` runs, and then the summary of its outcomes. */
async function withSummary(work: () => Promise<Outcome[]>): Promise<void> {
  let outcomes: Outcome[] = [];
  useImport.setState({ songsRead: 0, stopped: false });
  try {
    outcomes = await work();
  } finally {
    useImport.setState(({ summary }) => ({
      songsRead: null,
      summary: [...(summary ?? []), ...outcomes],
    }));
  }
}

/** Imports the files in the order given, after any import that is running, and releases them. */
export async function importFiles(files: PickedFile[]): Promise<void> {
  if (files.length === 0) return;
  await inTurn(() => withSummary(() => runImport(files)));
  await Promise.allSettled(files.map((file) => file.release()));
}

function reportPickFailure(): PickedFile[] {
  announce((t) => t("importing.pickFailed"), "error");
  return [];
}

export async function pickAndImport(): Promise<void> {
  if (picking) return;
  picking = true;
  const files = await pickFiles().catch(reportPickFailure);
  picking = false;
  await importFiles(files);
}

export function stopImport(): void {
  useImport.setState({ stopped: true });
}

/** Returns whether the free limit left songs out. */
export function closeSummary(): boolean {
  const outcomes = useImport.getState().summary ?? [];
  useImport.setState({ summary: null, settings: null });
  const added = outcomes.filter(({ result, isSetlist }) => result === "added" && !isSetlist);
  if (added.length > 0) void offerPlacesBack(added.flatMap(({ id }) => id ?? []));
  return outcomes.some(({ result }) => result === "skipped");
}

function importWaitingSongs(): Promise<void> {
  return inTurn(async () => {
    if ((await waitingSongs()).length > 0) await withSummary(admitWaitingSongs);
  });
}

/** Completes the imports that the free limit stopped, as soon as Pro is active. */
export async function watchWaitingSongs(): Promise<void> {
  useEntitlement.subscribe(({ entitlement }, before) => {
    if (entitlement.isPro && !before.entitlement.isPro) void importWaitingSongs();
  });
  if (isProNow()) return importWaitingSongs();
  const entries = useSetlists
    .getState()
    .setlists.flatMap((setlist) => songEntries(setlist.entries));
  // The list can be long, so it is read only if a setlist needs a title from it.
  if (entries.some(({ songId }) => songTitle(songId) === null)) await waitingSongs();
}
