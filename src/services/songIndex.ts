import * as v from "valibot";
import { LANGUAGES } from "@/lib/model/settings";
import { summarySchema } from "@/lib/songbook/summary";
import { openCollection, unreadableSchema } from "./documents";

const ID = "songs";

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

const indexes = openCollection("index", indexSchema);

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

export function dropIndex(): Promise<void> {
  return indexes.remove(ID);
}

/** The old index is dropped first, so that it is never kept as a previous version. */
export async function writeIndex(index: SongIndex): Promise<void> {
  await dropIndex();
  await indexes.save({ id: ID, ...index });
}
