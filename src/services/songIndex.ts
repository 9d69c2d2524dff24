import * as v from "valibot";
import { LANGUAGES } from "@/lib/model/settings";
import { summarySchema } from "@/lib/songbook/summary";
import { openCollection } from "./documents";

const ID = "songs";

const indexSchema = v.object({
  id: v.literal(ID),
  /** The songs folder's stamp when this was written. */
  stamp: v.string(),
  /** The language by whose rules the summaries are sorted. */
  language: v.picklist(LANGUAGES),
  summaries: v.array(summarySchema),
  unreadableIds: v.array(v.string()),
});

export type SongIndex = Omit<v.InferOutput<typeof indexSchema>, "id">;

const indexes = openCollection("index", indexSchema);

/** The index is only a cache of the song documents, so one that can't be read is simply absent. */
export async function readIndex(): Promise<SongIndex | null> {
  const reading = await indexes.read(ID);
  return "document" in reading ? reading.document : null;
}

export function dropIndex(): Promise<void> {
  return indexes.remove(ID);
}

export async function writeIndex(index: SongIndex): Promise<void> {
  await dropIndex();
  await indexes.save({ id: ID, ...index });
}
