import type { Change } from "@/lib/model/change";
import { SAMPLE_SONG_ID } from "@/lib/model/song";
import type { StoredText } from "@/services/storage";

/** New values by id. Undefined removes a record. */
export type Records<T = unknown> = Map<string, T | undefined>;

/** How one kind of record is held in memory and on the disk. */
export interface RecordKind<T = unknown> {
  /** The record as it is now, for Undo. */
  current(id: string): T | undefined | Promise<T | undefined>;
  /** What the disk must hold for these values. Throws if one of them cannot be stored. */
  texts(records: Records<T>): StoredText[];
  /** Puts the values in memory. */
  show(records: Records<T>): void;
  /** Does the slow part of `show` beforehand, with pauses. */
  prepare?(records: Records<T>): Promise<void>;
  isOverLimit?(records: Records<T>): boolean;
  isValid?(value: T): boolean;
}

/** A change, by kind and id. */
export type Batch = Map<RecordKind, Records>;

const kinds = new Map<string, RecordKind>();

export function declareKind<T>(name: string, kind: RecordKind<T>): void {
  kinds.set(name, kind);
}

export function kindNamed(name: string): RecordKind {
  const kind = kinds.get(name);
  if (!kind) throw new Error(`No store holds records of the kind "${name}".`);
  return kind;
}

export function batchOf(change: Change): Batch {
  const batch: Batch = new Map();
  for (const write of change) {
    const kind = kindNamed(write.kind);
    batch.set(kind, (batch.get(kind) ?? new Map()).set(write.id, write.value));
  }
  return batch;
}

export function showChange(change: Change): void {
  for (const [kind, records] of batchOf(change)) kind.show(records);
}

export function textsOf(change: Change): StoredText[] {
  const stored = change.filter(({ id }) => id !== SAMPLE_SONG_ID);
  return [...batchOf(stored)].flatMap(([kind, records]) => kind.texts(records));
}

/** The change that puts these records back as they are now. */
export function reverseOf(change: Change): Promise<Change> {
  return Promise.all(
    change.map(async ({ kind, id }) => ({ kind, id, value: await kindNamed(kind).current(id) })),
  );
}

/** A copy of `state` with these records put or removed. */
export function withRecords<T>(state: Record<string, T>, records: Records<T>): Record<string, T> {
  const changed = { ...state };
  for (const [id, value] of records) {
    if (value === undefined) delete changed[id];
    else changed[id] = value;
  }
  return changed;
}

/** The same for a list. A record that was there keeps its place, and a new one comes last. */
export function listWithRecords<T extends { id: string }>(list: T[], records: Records<T>): T[] {
  const all = new Map([...list.map((item) => [item.id, item] as const), ...records]);
  return [...all.values()].filter((item) => item !== undefined);
}
