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
import { openCollection, openDocumentFolder } from "./documents";
import { readPreference } from "./preferences";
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

/** What the first release stored beside its songs. */
interface OldState {
  remembered: Record<string, unknown>;
  guessedKeys: Map<string, string | null>;
}

const records = openCollection("upgrade", recordSchema);
let recordedSongs: Promise<Record<string, SongRecord | null>> | undefined;
let oldState: Promise<OldState> | undefined;
let hasUnsavedSongs = false;

async function readRecordedSongs(): Promise<Record<string, SongRecord | null>> {
  const result = await records.read(ID);
  return "document" in result ? result.document.songs : {};
}

async function readOldState(): Promise<OldState> {
  const states = v.safeParse(oldStatesSchema, await readPreference(PERF_STATES_KEY));
  const summaries = await readFormatOneSummaries();
  return {
    remembered: states.success ? states.output.data : {},
    guessedKeys: new Map(summaries.map(({ id, guessedKey }) => [id, guessedKey])),
  };
}

/** Rejects for a song that cannot be read. */
async function recordSong(songId: string): Promise<SongRecord | null> {
  const stored = await openDocumentFolder("songs", recordSchema).readStored(songId);
  if (stored.format !== 1) return null;
  const { remembered, guessedKeys } = await (oldState ??= readOldState());
  const { shift } = upgradeSongFields(readFormatOneSong(stored.data), guessedKeys.get(songId));
  if (shift.capoShift === 0 && shift.guessShift === 0) return null;
  const state = remembered[songId];
  const { transpose, capo } = v.is(perfStateSchema, state) ? state : UNTOUCHED;
  return { shift, remembered: { transpose, capo } };
}

async function recordOf(songId: string): Promise<SongRecord | null> {
  const songs = await (recordedSongs ??= readRecordedSongs());
  if (songId in songs) return songs[songId] ?? null;
  // A song that cannot be read must not make its setlists unreadable. The next start tries it again.
  const record = await recordSong(songId).catch(() => undefined);
  if (record === undefined) return null;
  songs[songId] = record;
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
  if (!hasUnsavedSongs || !recordedSongs) return;
  await records.replace({ id: ID, songs: await recordedSongs });
  hasUnsavedSongs = false;
}
