import { i18n } from "@/i18n";
import { READER_VERSION } from "@/lib/chordpro/readSong";
import type { Language } from "@/lib/model/settings";
import type { Song } from "@/lib/model/song";
import {
  insertSorted,
  songOrderIn,
  summarise,
  type SongOrder,
  type SongSummary,
} from "@/lib/songbook/summary";
import type { Unreadable } from "@/services/documents";
import { createPacer } from "@/services/pacing";
import { createQueue } from "@/services/queue";
import { songDocuments } from "@/services/songDocuments";
import { dropIndex, readIndex, writeIndex, type SongIndex } from "@/services/songIndex";
import { saveUpgradeRecord } from "@/services/upgradeRecord";
import { reportPreviousVersion } from "@/stores/notices/previousVersion";
import { languageInForce } from "@/stores/settings";
import { songTitle, summaryOf, useSongs } from "./state";

/** Index work waits this long, so that it delays neither the first screen nor a save. */
const UPKEEP_DELAY_MS = 500;

const inTurn = createQueue();
let upkeepTimer: ReturnType<typeof setTimeout> | undefined;
/** The index that the list was filled from, until it has been checked against the folder. */
let unchecked: SongIndex | null = null;
let indexIsCurrent = false;
/** The language that the list is sorted in. */
let language: Language = "en";

export function songOrder(): SongOrder {
  return songOrderIn(language);
}

function followLanguage(): void {
  if (language === languageInForce()) return;
  language = languageInForce();
  indexIsCurrent = false;
  useSongs.setState(({ summaries }) => ({ summaries: [...summaries].sort(songOrder()) }));
  scheduleUpkeep();
}

i18n.on("languageChanged", () => void inTurn(async () => followLanguage()));

export function listWithout(id: string): { summaries: SongSummary[]; unreadable: Unreadable[] } {
  const { summaries, unreadable } = useSongs.getState();
  return {
    summaries: summaries.filter((song) => song.id !== id),
    unreadable: unreadable.filter((song) => song.id !== id),
  };
}

/** A damaged file may have lost its title, which the list still knows. */
function named(song: Unreadable): Unreadable {
  return { ...song, title: songTitle(song.id) ?? song.title };
}

export function reportPreviousSong({ id, title }: Song): void {
  reportPreviousVersion(id, title, () =>
    changeSongs(async () => {
      const latest = await songDocuments.read(id);
      if ("isPrevious" in latest) await songDocuments.save(latest.document);
    }),
  );
}

/** Moves a song that has failed to open to the unreadable ones, unless it has been replaced or deleted since. */
export function listAsUnreadable(id: string): Promise<void> {
  return changeSongs(async () => {
    const result = await songDocuments.read(id);
    if ("document" in result || !summaryOf(id)) return;
    const song = named("id" in result ? result : { id, problem: "damaged", title: null });
    const { summaries, unreadable } = listWithout(id);
    useSongs.setState({ summaries, unreadable: [...unreadable, song] });
  });
}

async function readEverySong(): Promise<void> {
  indexIsCurrent = false;
  const ids = await songDocuments.ids().catch(() => null);
  if (!ids) return useSongs.setState({ listFailed: true });
  const summaries: SongSummary[] = [];
  const unreadable: Unreadable[] = [];
  const order = songOrder();
  const pace = createPacer();
  for (const id of ids) {
    const result = await songDocuments.read(id);
    if ("id" in result) unreadable.push(named(result));
    if ("document" in result) insertSorted(summaries, summarise(result.document), order);
    if ("isPrevious" in result) reportPreviousSong(result.document);
    await pace();
  }
  useSongs.setState({ listFailed: false, summaries, unreadable });
}

/** Catches what the app did not do itself: damage, a restored phone backup, another version's work. */
async function checkIndex({ stamp, readerVersion, unreadable }: SongIndex): Promise<void> {
  const stale =
    readerVersion !== READER_VERSION ||
    stamp !== (await songDocuments.stamp().catch(() => null)) ||
    (await songDocuments.readAll(unreadable.map(({ id }) => id))).documents.length > 0;
  if (stale) await readEverySong();
}

async function keepIndex(): Promise<void> {
  if (unchecked) await checkIndex(unchecked);
  unchecked = null;
  const { listFailed, summaries, unreadable } = useSongs.getState();
  if (indexIsCurrent || listFailed) return;
  const stamp = await songDocuments.stamp();
  await writeIndex({ stamp, readerVersion: READER_VERSION, language, summaries, unreadable });
  indexIsCurrent = true;
}

function scheduleUpkeep(): void {
  clearTimeout(upkeepTimer);
  // Without an index the next start reads the documents, so a failure here loses nothing.
  upkeepTimer = setTimeout(() => inTurn(keepIndex).catch(() => undefined), UPKEEP_DELAY_MS);
}

/** Fills the list, from the index if there is one. Never rejects. */
export function loadSongs(): Promise<void> {
  return inTurn(async () => {
    unchecked = await readIndex();
    indexIsCurrent = unchecked !== null;
    language = unchecked?.language ?? languageInForce();
    if (!unchecked) await readEverySong();
    else useSongs.setState({ summaries: unchecked.summaries, unreadable: unchecked.unreadable });
    followLanguage();
    scheduleUpkeep();
  });
}

/**
 * Runs one change of the songbook at a time. The index is deleted first and written again later, so
 * an index on the disk never misses a save, wherever the app is stopped.
 */
export function changeSongs<T>(change: () => Promise<T>): Promise<T> {
  return inTurn(async () => {
    indexIsCurrent = false;
    // The record is worked out from the old songs and index, and the disk may have been full at the start.
    await saveUpgradeRecord().catch(() => undefined);
    // If the index cannot be deleted, the next start sees that the folder's stamp has changed.
    await dropIndex().catch(() => undefined);
    return change().finally(scheduleUpkeep);
  });
}
