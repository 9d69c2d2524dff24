import { songEntries } from "@/lib/model/setlist";
import { pickFiles } from "@/services/picker";
import type { PickedFile } from "@/services/picker.types";
import { createQueue } from "@/services/queue";
import { isProNow, useEntitlement } from "@/stores/entitlement";
import { announce } from "@/stores/notices";
import { useSetlists } from "@/stores/setlists";
import { songTitle } from "@/stores/songs";
import { runImport, runWaitingImport } from "./runImport";
import { useImport, type Outcome } from "./state";
import { waitingSongs } from "./waiting";

export { useImport, type Answer, type Conflict, type Outcome } from "./state";

const inTurn = createQueue();
let picking = false;

/** Shows progress while `work` runs, and then the summary of the outcomes that it has listed. */
async function withSummary(work: (outcomes: Outcome[]) => Promise<void>): Promise<void> {
  const outcomes: Outcome[] = [];
  useImport.setState({ songsRead: 0, stopped: false });
  await work(outcomes).finally(() =>
    useImport.setState(({ summary }) => ({
      songsRead: null,
      summary: [...(summary ?? []), ...outcomes],
    })),
  );
}

/** Imports the files in the order given, after any import that is running, and releases them. */
export async function importFiles(files: PickedFile[]): Promise<void> {
  if (files.length === 0) return;
  await inTurn(() => withSummary((outcomes) => runImport(files, outcomes)));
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
  const { summary } = useImport.getState();
  useImport.setState({ summary: null });
  return summary?.some(({ result }) => result === "skipped") ?? false;
}

function importWaitingSongs(): Promise<void> {
  return inTurn(async () => {
    if ((await waitingSongs()).length > 0) await withSummary(runWaitingImport);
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
  // Reading them gives the setlists their titles. The list can be long, so it is read only for that.
  if (entries.some(({ songId }) => songTitle(songId) === null)) await waitingSongs();
}
