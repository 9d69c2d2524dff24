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
  /** The version of the song reader that guessed the keys. */
  readerVersion: v.number(),
  /** The language by whose rules the summaries are sorted. */
  language: v.picklist(LANGUAGES),
  summaries: v.array(summarySchema),
  unreadable: v.array(unreadableSchema),
});

const formatOneIndexSchema = v.object({
  format: v.literal(1),
  data: v.object({
    summaries: v.array(v.pick(summarySchema, ["id", "guessedKey"])),
  }),
});

export type SongIndex = Omit<v.InferOutput<typeof indexSchema>, "id">;
type FormatOneSummaries = v.InferOutput<typeof formatOneIndexSchema>["data"]["summaries"];

const indexes = openDocumentFolder("index", indexSchema);

/** The index is only a cache of the song documents, so one that cannot be read is simply absent. */
export async function readIndex(): Promise<SongIndex | null> {
  const result = await indexes.read(ID);
  return "document" in result ? result.document : null;
}

/** What the first release listed, until the first index of today's format replaces it. */
export async function readFormatOneSummaries(): Promise<FormatOneSummaries> {
  const stored = await indexes.readStored(ID).catch(() => null);
  return v.is(formatOneIndexSchema, stored) ? stored.data.summaries : [];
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
