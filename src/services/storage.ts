import * as v from "valibot";
import { disk } from "./disk";
import type { FileChange } from "./disk.types";
import { readPreference, writePreference } from "./preferences";
import { createQueue } from "./queue";

/*
 * AsyncStorage changes only one key at a time. So when a change is more than that, its keys are
 * saved in a file with the rest, and that file counts until they have all been copied.
 */
const CARRIER = "carried/preferences.json";

const carriedSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string())),
  {},
);

/** The new text of a file, or of a key in AsyncStorage. */
export type StoredText = FileChange | { key: string; text: string };

/** Whatever writes, or needs the disk to stand still, takes its turn here. */
export const inTurn = createQueue();

let carried: Record<string, string> | undefined;

async function carriedKeys(): Promise<Record<string, string>> {
  if (carried) return carried;
  const stored = v.parse(carriedSchema, await disk.read(CARRIER));
  return (carried ??= stored);
}

/** Reads a key that `saveTogether` writes. Null when there is none. Rejects when it cannot be read. */
export async function readSavedPreference(key: string): Promise<string | null> {
  const [newer, stored] = await Promise.all([carriedKeys(), readPreference(key)]);
  return newer[key] ?? stored;
}

async function deliver(keys: Record<string, string>): Promise<void> {
  for (const [key, text] of Object.entries(keys)) await writePreference(key, text);
  await disk.change([{ path: CARRIER, text: null }]);
  carried = {};
}

/** Saves all of the texts, or rejects and saves none. Call it inside `inTurn`. */
export async function saveTogether(texts: StoredText[]): Promise<void> {
  const files = texts.filter((text) => "path" in text);
  const keys = texts.filter((text) => "key" in text);
  const [first] = keys;
  if (!first) return files.length > 0 ? disk.change(files) : undefined;
  const earlier = await carriedKeys();
  if (texts.length === 1 && !(first.key in earlier)) return writePreference(first.key, first.text);
  const all = { ...earlier, ...Object.fromEntries(keys.map(({ key, text }) => [key, text])) };
  await disk.change([...files, { path: CARRIER, text: JSON.stringify(all) }]);
  carried = all;
  await deliver(all).catch(() => undefined);
}
