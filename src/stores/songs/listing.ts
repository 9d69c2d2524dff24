import { i18n } from "@/i18n";
import { KINDS } from "@/lib/model/change";
import type { Song } from "@/lib/model/song";
import { insertSorted, songOrderIn, type SongSummary } from "@/lib/songbook/summary";
import type { Unreadable } from "@/services/documents";
import { createPacer } from "@/services/pacing";
import { readerHash, writeIndex, type SongIndex } from "@/services/songIndex";
import { inTurn } from "@/services/storage";
import { reportPreviousVersion } from "@/stores/notices/previousVersion";
import { hasStoppedSaving, unsavedWrites } from "@/stores/saving/backlog";
import { languageInForce } from "@/stores/settings";
import { songDocuments, summaryFor } from "./documents";
import { songTitle, summaryOf, useSongs } from "./state";

/** Index work waits this long, so that it delays neither the first screen nor a save. */
const UPKEEP_DELAY_MS = 500;

let upkeepTimer: ReturnType<typeof setTimeout> | undefined;
/** The index that the list was filled from, until it has been checked against the folder. */
let unchecked: SongIndex | null = null;
/** The list that the index on the disk holds. */
let indexed: SongSummary[] | undefined;

function followLanguage(): void {
  const language = languageInForce();
  const list = useSongs.getState();
  if (language === list.language) return;
  useSongs.setState({ language, summaries: [...list.summaries].sort(songOrderIn(language)) });
}

/** A damaged file may have lost its title, which the list still knows. */
function named(song: Unreadable): Unreadable {
  return { ...song, title: songTitle(song.id) ?? song.title };
}

export function reportPreviousSong({ id, title }: Song): void {
  reportPreviousVersion(songDocuments, id, title);
}

/** Moves a song that has failed to open to the unreadable ones, unless it has been replaced or deleted since. */
export function listAsUnreadable(id: string): Promise<void> {
  return inTurn(async () => {
    const result = await songDocuments.read(id);
    if ("document" in result || !summaryOf(id)) return;
    const song = named("id" in result ? result : { id, problem: "damaged", title: null });
    useSongs.setState(({ summaries, unreadable }) => ({
      summaries: summaries.filter((other) => other.id !== id),
      unreadable: [...unreadable, song],
    }));
  });
}

async function readEverySong(): Promise<void> {
  const contents = await songDocuments.readAll().catch(() => null);
  if (!contents) return useSongs.setState({ listFailed: true });
  const summaries: SongSummary[] = [];
  const language = languageInForce();
  const order = songOrderIn(language);
  const pace = createPacer();
  for (const song of contents.documents) {
    insertSorted(summaries, summaryFor(song), order);
    await pace();
  }
  contents.fallbacks.forEach(reportPreviousSong);
  const unreadable = contents.unreadable.map(named);
  useSongs.setState({ listFailed: false, language, summaries, unreadable });
}

/** Catches what the app did not do itself: damage, a restored phone backup, another version's work. */
async function checkIndex({ stamp, reader, unreadable }: SongIndex): Promise<void> {
  const stale =
    reader !== readerHash() ||
    stamp !== (await songDocuments.stamp().catch(() => null)) ||
    (await songDocuments.readAll(unreadable.map(({ id }) => id))).documents.length > 0;
  if (stale) await readEverySong();
}

async function keepIndex(): Promise<void> {
  if (unchecked) await checkIndex(unchecked);
  unchecked = null;
  const { listFailed, language, summaries, unreadable } = useSongs.getState();
  const isAheadOfDisk = hasStoppedSaving() || unsavedWrites(KINDS.song).length > 0;
  if (summaries === indexed || listFailed || isAheadOfDisk) return;
  const stamp = await songDocuments.stamp();
  await writeIndex({ stamp, reader: readerHash(), language, summaries, unreadable });
  indexed = summaries;
}

function scheduleUpkeep(): void {
  clearTimeout(upkeepTimer);
  // Without an index the next start reads the documents, so a failure here loses nothing.
  upkeepTimer = setTimeout(() => inTurn(keepIndex).catch(() => undefined), UPKEEP_DELAY_MS);
}

/** Fills the list, from the index if there is one, and keeps the index from then on. Never rejects. */
export function loadSongs(index: SongIndex | null): Promise<void> {
  i18n.on("languageChanged", () => void inTurn(async () => followLanguage()));
  useSongs.subscribe((list, before) => list.summaries !== before.summaries && scheduleUpkeep());
  return inTurn(async () => {
    unchecked = index;
    if (!unchecked) return readEverySong();
    const { language, summaries, unreadable } = unchecked;
    indexed = summaries;
    useSongs.setState({ language, summaries, unreadable });
    followLanguage();
  });
}
