import * as v from "valibot";
import { create } from "zustand";
import { dayOf } from "@/lib/language/days";
import type { PerfState } from "@/lib/model/perfState";
import { songEntries } from "@/lib/model/setlist";
import { timestampSchema, type Song } from "@/lib/model/song";
import { plainFileName } from "@/lib/print/fileName";
import { entryToSend } from "@/lib/transfer/sending";
import { exportSong, writeExport, type ExportedSong } from "@/lib/transfer/writeExport";
import { createPacer, nextTask } from "@/services/pacing";
import { shareFile } from "@/services/sharing";
import { waitingSongs } from "./importing/waiting";
import { announce, withdrawNotice } from "./notices";
import { perfStateOf, usePerfStates } from "./perfStates";
import { persistedStore } from "./persisted";
import { findSetlist, keptSetlists, useSetlists } from "./setlists";
import { openSong, readStoredSong, songDocuments, useSongs } from "./songs";

/** As plain text, some apps rename a `.cho` file or expect a message. */
const MIME_TYPE = "application/octet-stream";
const FAILURE_TOPIC = "exportFailed";

export const useLastBackup = persistedStore(
  "lastBackup",
  v.object({ madeAt: v.nullable(timestampSchema) }),
  { madeAt: null },
);

/** `progress` counts songs, and is null while nothing is being exported. */
export const useExport = create<{ progress: { done: number; total: number } | null }>(() => ({
  progress: null,
}));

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

/** The ids come from the folder, so that a stale index cannot leave a song out. They are in the list's order. */
async function everySongId(): Promise<string[]> {
  const listed = useSongs.getState().summaries.map(({ id }) => id);
  return [...new Set([...listed, ...(await songDocuments.ids())])];
}

/** Shares the whole backup: every song, what it remembers, and every setlist. */
export function exportSongbook(): Promise<void> {
  return runExport(async () => {
    const ids = await everySongId();
    const remembered = usePerfStates.getState();
    const setlists = keptSetlists();
    const songs: ExportedSong[] = [];
    const pace = createPacer(() =>
      useExport.setState({ progress: { done: songs.length, total: ids.length } }),
    );
    async function add(song: Song): Promise<void> {
      songs.push(exportSong(song, "backup", remembered[song.id]));
      await pace();
    }
    for (const id of ids) {
      const song = await readStoredSong(id);
      if (song) await add(song);
    }
    const leftOut = ids.length - songs.length + useSetlists.getState().unreadable.length;
    for (const { song } of await waitingSongs()) await add(song);
    reportLeftOut(leftOut);
    if (songs.length === 0 && setlists.length === 0) {
      if (leftOut === 0) announce((t) => t("backup.export.nothing"));
      return;
    }
    await nextTask();
    const now = new Date();
    await shareFile(
      `songbook-${dayOf(now)}.cho`,
      writeExport("backup", songs, setlists),
      MIME_TYPE,
    );
    useLastBackup.setState({ madeAt: now.toISOString() });
  });
}

function exportToSend(song: Song, remembered?: Partial<PerfState>): ExportedSong {
  return exportSong({ ...song, received: undefined }, "sent", remembered);
}

/** Shares one song, in the key and with the capo that it opens in from Songs. */
export function sendSong(id: string): Promise<void> {
  return runExport(async () => {
    const song = await openSong(id);
    if (!song) return reportLeftOut(1);
    const { transpose, capo } = perfStateOf(id);
    const text = writeExport("sent", [exportToSend(song, { transpose, capo })], []);
    await shareFile(`${plainFileName(song.title, "song")}.cho`, text, MIME_TYPE);
  });
}

/** Shares a setlist with its songs, each entry in the key that it sounds in here. */
export function sendSetlist(id: string): Promise<void> {
  return runExport(async () => {
    const setlist = findSetlist(id);
    if (!setlist) return;
    const songIds = [...new Set(songEntries(setlist.entries).map(({ songId }) => songId))];
    const songs = (await Promise.all(songIds.map(openSong))).filter((song) => song !== null);
    reportLeftOut(songIds.length - songs.length);
    const entries = setlist.entries.map((item) => {
      const song = item.kind === "song" && songs.find((one) => one.id === item.songId);
      return song ? entryToSend(item, song, perfStateOf(song.id)) : item;
    });
    const sent = { ...setlist, entries, sentAt: new Date().toISOString() };
    const text = writeExport(
      "sent",
      songs.map((song) => exportToSend(song)),
      [sent],
    );
    await shareFile(`${plainFileName(setlist.name, "setlist")}.cho`, text, MIME_TYPE);
  });
}
