import { dayOf } from "@/lib/language/days";
import { songEntries } from "@/lib/model/setlist";
import { plainFileName } from "@/lib/print/fileName";
import type { ExportPurpose } from "@/lib/transfer/imported";
import {
  planBackup,
  planSentSetlist,
  planSentSongs,
  type ExportPlan,
} from "@/lib/transfer/planExport";
import { exportSong, writeExport, type ExportedSong } from "@/lib/transfer/writeExport";
import { createPacer } from "@/services/pacing";
import { saveFile, shareFile } from "@/services/sharing";
import { settleBackup, useExport } from "@/stores/exportStatus";
import { announce, withdrawNotice } from "@/stores/notices";
import { commit } from "@/stores/saving";
import { findSetlist, useSetlists } from "@/stores/setlists";
import { useSettings } from "@/stores/settings";
import { songDocuments, useSongs } from "@/stores/songs";
import { waitingSongs } from "./importing/waitingSongs";
import { readSongbook } from "./readSongbook";

/** As plain text, some apps rename a `.cho` file or expect a message. */
const MIME_TYPE = "application/octet-stream";
const FAILURE_TOPIC = "exportFailed";

/** Runs one export at a time, so that a double tap opens one share sheet. */
async function runExport(work: () => Promise<void>): Promise<void> {
  if (useExport.getState().progress) return;
  useExport.setState({ progress: { done: 0, total: 0 } });
  withdrawNotice(FAILURE_TOPIC);
  try {
    await work();
  } catch {
    announce((t) => t("backup.export.failed"), "error", { topic: FAILURE_TOPIC });
  } finally {
    useExport.setState({ progress: null });
  }
}

function reportLeftOut(count: number): void {
  if (count > 0)
    announce((t) => t("backup.export.incomplete", { count }), "error", { topic: FAILURE_TOPIC });
}

/** Plans an export, and records which versions are about to leave. A failure has then been shown. */
async function record(
  planExport: () => Promise<ExportPlan | undefined>,
): Promise<{ plan?: ExportPlan; saved: boolean }> {
  let plan: ExportPlan | undefined;
  const outcome = await commit(async () => {
    plan = await planExport();
    return plan?.change ?? [];
  });
  return { plan, saved: outcome === "saved" };
}

async function fileOf({ songs, setlists }: ExportPlan, purpose: ExportPurpose): Promise<string> {
  const exported: ExportedSong[] = [];
  const pace = createPacer(() =>
    useExport.setState({ progress: { done: exported.length, total: songs.length } }),
  );
  for (const { song, remembered } of songs) {
    exported.push(exportSong(song, purpose, remembered));
    await pace();
  }
  const settings = purpose === "backup" ? useSettings.getState() : undefined;
  return writeExport(purpose, exported, setlists, settings);
}

/** The ids come from the folder, so that a stale index cannot leave a song out. They are in the list's order. */
async function everySongId(): Promise<string[]> {
  const listed = useSongs.getState().summaries.map(({ id }) => id);
  return [...new Set([...listed, ...(await songDocuments.ids())])];
}

/** Hands over the whole backup. It is made even if the disk has no room to record its versions. */
export function exportSongbook(): Promise<void> {
  return runExport(async () => {
    const [ids, waiting] = [await everySongId(), (await waitingSongs()).map(({ song }) => song)];
    const { plan } = await record(async () => planBackup(await readSongbook(ids), ids, waiting));
    if (!plan) return;
    const unreadSongs = ids.length + waiting.length - plan.songs.length;
    const leftOut = unreadSongs + useSetlists.getState().unreadable.length;
    reportLeftOut(leftOut);
    if (plan.songs.length === 0 && plan.setlists.length === 0) {
      if (leftOut === 0) announce((t) => t("backup.export.nothing"));
      return;
    }
    const name = `songbook-${dayOf(new Date())}.cho`;
    const result = await saveFile(name, await fileOf(plan, "backup"), MIME_TYPE);
    if (result === "unknown") useExport.setState({ isBackupInDoubt: true });
    else settleBackup(result === "taken");
  });
}

/** Nothing is sent unless its versions are on record, since a later file could then pass for an older one. */
function send(
  songIds: string[],
  planSending: () => Promise<ExportPlan | undefined>,
): Promise<void> {
  return runExport(async () => {
    const { plan, saved } = await record(planSending);
    if (!plan || !saved) return;
    reportLeftOut(new Set(songIds).size - plan.songs.length);
    const name = fileNameOf(plan);
    if (name) await shareFile(`${name}.cho`, await fileOf(plan, "sent"), MIME_TYPE);
  });
}

function fileNameOf({
  songs: [first, second],
  setlists: [setlist],
}: ExportPlan): string | undefined {
  if (setlist) return plainFileName(setlist.name, "setlist");
  return second ? `songs-${dayOf(new Date())}` : first && plainFileName(first.song.title, "song");
}

export function sendSongs(ids: string[]): Promise<void> {
  return send(ids, async () => planSentSongs(await readSongbook(ids), ids));
}

export function sendSetlist(id: string): Promise<void> {
  const songIds = (): string[] =>
    songEntries(findSetlist(id)?.entries ?? []).map(({ songId }) => songId);
  return send(songIds(), async () => {
    const waiting = (await waitingSongs()).map(({ song }) => song);
    const book = await readSongbook(songIds());
    const setlist = findSetlist(id);
    return setlist && planSentSetlist(book, setlist, waiting);
  });
}
