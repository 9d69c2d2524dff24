import * as v from "valibot";
import { readFormatOneSetlist, readFormatOneSong, versionedSchema } from "@/lib/model/migrations";
import { perfStateSchema, UNTOUCHED } from "@/lib/model/perfState";
import type { Setlist, SetlistItem } from "@/lib/model/setlist";
import {
  songShiftSchema,
  upgradeEntry,
  upgradeRemembered,
  upgradeSongFields,
} from "@/lib/transfer/upgradeFormatOne";
import { openCollection } from "./documents";
import { readPreference } from "./preferences";
import { songDocuments } from "./songDocuments";
import { readFormatOneSummaries } from "./songIndex";

/*
 * Upgrading a setlist or a remembered capo from format 1 depends on its song as format 1 stored it.
 * Each of them is saved in today's format at its own next change, in any order. So what the upgrade
 * needs of each song is worked out once, before anything can change, and kept in one document.
 */

const ID = "format-1";
export const PERF_STATES_KEY = "perfStates";

const songRecordSchema = v.object({
  shift: songShiftSchema,
  remembered: v.pick(perfStateSchema, ["transpose", "capo"]),
});
const recordSchema = v.object({
  id: v.literal(ID),
  /** By song id. Null for a song that reads as it did before. */
  songs: v.record(v.string(), v.nullable(songRecordSchema)),
});
const byIdSchema = v.record(v.string(), v.unknown());
const oldStatesSchema = v.pipe(
  versionedSchema,
  v.object({ format: v.literal(1), data: byIdSchema }),
);

type SongRecord = v.InferOutput<typeof songRecordSchema>;

interface Sources {
  songs: Record<string, SongRecord | null>;
  oldStates: Record<string, unknown>;
  oldGuesses: Map<string, string | null>;
}

const records = openCollection("upgrade", recordSchema);
let sources: Promise<Sources> | undefined;
let hasUnsavedSongs = false;

async function readSources(): Promise<Sources> {
  const record = await records.read(ID);
  const states = v.safeParse(
    oldStatesSchema,
    await readPreference(PERF_STATES_KEY).catch(() => null),
  );
  const summaries = await readFormatOneSummaries();
  return {
    songs: "document" in record ? record.document.songs : {},
    oldStates: states.success ? states.output.data : {},
    oldGuesses: new Map(summaries.map(({ id, guessedKey }) => [id, guessedKey])),
  };
}

/** Rejects for a song that cannot be read. */
async function recordSong(
  songId: string,
  { oldStates, oldGuesses }: Sources,
): Promise<SongRecord | null> {
  const stored = await songDocuments.readStored(songId);
  if (stored.format !== 1) return null;
  const { shift } = upgradeSongFields(readFormatOneSong(stored.data), oldGuesses.get(songId));
  if (shift.capoShift === 0 && shift.guessShift === 0) return null;
  const state = oldStates[songId];
  const { transpose, capo } = v.is(perfStateSchema, state) ? state : UNTOUCHED;
  return { shift, remembered: { transpose, capo } };
}

async function recordOf(songId: string): Promise<SongRecord | null> {
  const known = await (sources ??= readSources());
  if (songId in known.songs) return known.songs[songId] ?? null;
  // A song that cannot be read must not make its setlists unreadable. The next start tries it again.
  const record = await recordSong(songId, known).catch(() => undefined);
  if (record === undefined) return null;
  known.songs[songId] = record;
  hasUnsavedSongs = true;
  return record;
}

export async function upgradeSetlist(data: unknown): Promise<Setlist> {
  const setlist = readFormatOneSetlist(data);
  const entries: SetlistItem[] = [];
  for (const item of setlist.entries) {
    const record = item.kind === "song" && (await recordOf(item.songId));
    entries.push(record ? upgradeEntry(item, record.shift, record.remembered) : item);
  }
  return { ...setlist, entries };
}

export async function upgradePerfStates(data: unknown): Promise<unknown> {
  const states = v.parse(byIdSchema, data);
  for (const [songId, state] of Object.entries(states)) {
    if (!v.is(perfStateSchema, state) || state.capo === null) continue;
    const record = await recordOf(songId);
    if (record) states[songId] = { ...state, ...upgradeRemembered(state, record.shift) };
  }
  return states;
}

/** Call it once the setlists and remembered states are loaded. It writes only what is new. */
export async function saveUpgradeRecord(): Promise<void> {
  if (!hasUnsavedSongs || !sources) return;
  await records.replace({ id: ID, songs: (await sources).songs });
  hasUnsavedSongs = false;
}
