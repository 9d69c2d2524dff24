import * as v from "valibot";
import { FORMAT, type Upgrade } from "@/lib/model/migrations";
import { createQueue } from "./queue";
import { openSafeFolder } from "./safeFolder";

const envelopeSchema = v.object({ format: v.number(), data: v.optional(v.unknown()) });

/** Why a document that is on the disk can't be used. */
export type Problem = "damaged" | "newer";
export type Reading<T> = { document: T } | { problem: Problem | "missing" };

export interface Unreadable {
  id: string;
  problem: Problem;
}

export interface Collection<T> {
  /** Never rejects. */
  read(id: string): Promise<Reading<T>>;
  /** Reads the documents with these ids, or all. Rejects only if the folder can't be listed. */
  readAll(ids?: string[]): Promise<{ documents: T[]; unreadable: Unreadable[] }>;
  /** Rejects if the disk fails, the schema is broken, or the stored document could not be read. */
  save(document: T): Promise<void>;
  remove(id: string): Promise<void>;
  /** Changes when documents come, go or change size. It reads none of them on a phone. */
  stamp(): Promise<string>;
}

/**
 * A folder of versioned, schema-checked JSON documents, one a file. Operations run in the order
 * asked, so of two saves at once the later one stays. Open each folder once.
 */
export function openCollection<T extends { id: string }>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  upgrade: Upgrade = (data) => data,
): Collection<T> {
  const folder = openSafeFolder(name);
  const inTurn = createQueue();
  const untouchable = new Set<string>();

  function decode(id: string, text: string | null): Reading<T> {
    if (text === null) return { problem: "missing" };
    const { format, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (format > FORMAT) return { problem: "newer" };
    const document = v.parse(schema, format < FORMAT ? upgrade(data) : data);
    return document.id === id ? { document } : { problem: "damaged" };
  }

  function read(id: string): Promise<Reading<T>> {
    return inTurn(async () => {
      const reading = await folder
        .read(id)
        .then((text) => decode(id, text))
        .catch((): Reading<T> => ({ problem: "damaged" }));
      if ("problem" in reading && reading.problem !== "missing") untouchable.add(id);
      else untouchable.delete(id);
      return reading;
    });
  }

  return {
    read,
    async readAll(ids) {
      const documents: T[] = [];
      const unreadable: Unreadable[] = [];
      for (const id of ids ?? (await inTurn(folder.ids))) {
        const reading = await read(id);
        if ("document" in reading) documents.push(reading.document);
        else if (reading.problem !== "missing") unreadable.push({ id, problem: reading.problem });
      }
      return { documents, unreadable };
    },
    save: (document) =>
      inTurn(async () => {
        if (untouchable.has(document.id)) {
          throw new Error(`${name}/${document.id} could not be read, so it is not replaced.`);
        }
        const data = v.parse(schema, document);
        await folder.write(document.id, JSON.stringify({ format: FORMAT, data }));
      }),
    remove: (id) =>
      inTurn(async () => {
        await folder.remove(id);
        untouchable.delete(id);
      }),
    stamp: () => inTurn(folder.stamp),
  };
}
