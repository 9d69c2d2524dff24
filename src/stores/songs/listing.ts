import { i18n } from "@/i18n";
import type { Language } from "@/lib/model/settings";
import { songOrderIn, summarise, type SongOrder } from "@/lib/songbook/summary";
import { createQueue } from "@/services/queue";
import { dropIndex, readIndex, writeIndex, type SongIndex } from "@/services/songIndex";
import { languageInForce } from "@/stores/settings";
import { songDocuments, useSongs } from "./state";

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

async function readEverySong(): Promise<void> {
  indexIsCurrent = false;
  try {
    const { documents, unreadable } = await songDocuments.readAll();
    const summaries = documents.map(summarise).sort(songOrder());
    useSongs.setState({ listFailed: false, summaries, unreadable });
  } catch {
    useSongs.setState({ listFailed: true });
  }
}

/** Catches what the app did not do itself: damage, a restored backup, another version's work. */
async function checkIndex({ stamp, unreadableIds }: SongIndex): Promise<void> {
  if (stamp !== (await songDocuments.stamp().catch(() => null))) return readEverySong();
  const { documents, unreadable } = await songDocuments.readAll(unreadableIds);
  if (documents.length > 0) return readEverySong();
  if (unreadable.length > 0) useSongs.setState({ unreadable });
}

async function keepIndex(): Promise<void> {
  if (unchecked) await checkIndex(unchecked);
  unchecked = null;
  const { listFailed, summaries, unreadable } = useSongs.getState();
  if (indexIsCurrent || listFailed) return;
  const unreadableIds = unreadable.map(({ id }) => id);
  await writeIndex({ stamp: await songDocuments.stamp(), language, summaries, unreadableIds });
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
    if (unchecked) useSongs.setState({ summaries: unchecked.summaries });
    else await readEverySong();
    followLanguage();
    scheduleUpkeep();
  });
}

/**
 * Runs one change of the songbook at a time. The index goes first and comes back later, so an
 * index on the disk never misses a save, wherever the app is stopped.
 */
export function changeSongs<T>(change: () => Promise<T>): Promise<T> {
  return inTurn(async () => {
    indexIsCurrent = false;
    // An index that can't be deleted must not block a save. Its stamp will give it away.
    await dropIndex().catch(() => undefined);
    return change().finally(scheduleUpkeep);
  });
}
