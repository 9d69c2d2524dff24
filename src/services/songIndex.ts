import * as v from "valibot";
import { FORMAT } from "@/lib/model/migrations";
import { LANGUAGES } from "@/lib/model/settings";
import { summarySchema } from "@/lib/songbook/summary";
import { disk } from "./disk";
import type { FileChange } from "./disk.types";
import { openDocumentFolder, unreadableSchema } from "./documents";

const ID = "songs";
const PATH = `index/${ID}.json`;

const indexSchema = v.object({
  id: v.literal(ID),
  /** The songs folder's stamp when this was written. */
  stamp: v.string(),
  /** The `readerHash` of the app that summed the songs up. */
  reader: v.string(),
  /** The language by whose rules the summaries are sorted. */
  language: v.picklist(LANGUAGES),
  summaries: v.array(summarySchema),
  unreadable: v.array(unreadableSchema),
});

export type SongIndex = Omit<v.InferOutput<typeof indexSchema>, "id">;

const indexes = openDocumentFolder("index", indexSchema);

/** The build makes it from the reader's source, in `scripts/reader-hash.js`. */
export function readerHash(): string {
  return (globalThis as { songReaderHash?: string }).songReaderHash ?? "";
}

/** The index is only a cache of the song documents, so one that cannot be read is simply absent. */
export async function readIndex(): Promise<SongIndex | null> {
  const result = await indexes.read(ID);
  return "document" in result && !result.isOlder ? result.document : null;
}

/** Every change of a song includes this, so an index on the disk never misses a save. */
export function indexRemoval(): FileChange[] {
  return [{ path: PATH, text: null }];
}

/** Call it inside `inTurn`. */
export function writeIndex(index: SongIndex): Promise<void> {
  const text = JSON.stringify({ format: FORMAT, data: { id: ID, ...index } });
  return disk.change([{ path: PATH, text }]);
}
