import * as v from "valibot";
import { FORMAT, versionedSchema, type Upgrade } from "@/lib/model/migrations";
import { createPacer } from "./pacing";
import { createQueue } from "./queue";
import { openSafeFolder } from "./safeFolder";

/** A document that is on the disk and cannot be used. */
export const unreadableSchema = v.object({
  id: v.string(),
  problem: v.picklist(["damaged", "newer"]),
  /** Its title or name, if that much is known. */
  title: v.nullable(v.string()),
});

export type Unreadable = v.InferOutput<typeof unreadableSchema>;

/** `isPrevious` is set when the document is damaged, and this is the version saved before it. */
export type ReadResult<T> =
  | { document: T; isPrevious?: true }
  | Unreadable
  | { problem: "missing" };

interface Contents<T> {
  documents: T[];
  /** Those of the documents that are previous versions. */
  fallbacks: T[];
  unreadable: Unreadable[];
}

export interface Collection<T> {
  /** Rejects if the folder cannot be listed. */
  ids(): Promise<string[]>;
  /** Never rejects. */
  read(id: string): Promise<ReadResult<T>>;
  /** Reads the documents with these ids, or all. Rejects only if the folder cannot be listed. */
  readAll(ids?: string[]): Promise<Contents<T>>;
  /** A document's format and data as they are stored, with no upgrade. Rejects if it has neither. */
  readStored(id: string): Promise<v.InferOutput<typeof versionedSchema>>;
  /** Rejects if the disk fails, the schema is broken, or the stored document could not be read. */
  save(document: T): Promise<void>;
  /** Saves over a damaged document too. It is for the user's own choice, and for caches. */
  replace(document: T): Promise<void>;
  remove(id: string): Promise<void>;
  /** Changes when documents come, go or change size. It reads none of them on a phone. */
  stamp(): Promise<string>;
}

const TITLE_FIELD = /"(?:title|name)": ?("(?:[^"\\]|\\.){1,400}")/;
const titleSchema = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), v.string())), null);

/** A file that was cut short, such as `{"data":{"title":"Tin Roof","art`, still gives its title. */
function titleIn(text: string | null): string | null {
  return v.parse(titleSchema, TITLE_FIELD.exec(text ?? "")?.[1]);
}

/**
 * A folder of versioned, schema-checked JSON documents, one a file. Operations run in the order
 * asked, so of two saves at once the later one stays. A document of an older format is upgraded as
 * it is read, and its file changes only at its next save. Open each folder once.
 */
export function openCollection<T extends { id: string }>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  upgrade: Upgrade = (data) => data,
): Collection<T> {
  const folder = openSafeFolder(name);
  const inTurn = createQueue();
  const problems = new Map<string, Unreadable["problem"]>();

  async function readVersion(id: string, reading: Promise<string | null>): Promise<ReadResult<T>> {
    let text: string | null = null;
    try {
      text = await reading;
      if (text === null) return { problem: "missing" };
      const { format, data } = v.parse(versionedSchema, text);
      if (format > FORMAT) return { id, problem: "newer", title: titleIn(text) };
      const document = v.parse(schema, format < FORMAT ? await upgrade(data, format) : data);
      return document.id === id ? { document } : { id, problem: "damaged", title: null };
    } catch {
      return { id, problem: "damaged", title: titleIn(text) };
    }
  }

  function read(id: string): Promise<ReadResult<T>> {
    return inTurn(async () => {
      problems.delete(id);
      const latest = await readVersion(id, folder.read(id));
      if (!("id" in latest)) return latest;
      const previous =
        latest.problem === "damaged" ? await readVersion(id, folder.readPrevious(id)) : latest;
      if ("document" in previous) return { ...previous, isPrevious: true };
      problems.set(id, latest.problem);
      return latest;
    });
  }

  function write(document: T, replacesDamaged: boolean): Promise<void> {
    return inTurn(async () => {
      const problem = problems.get(document.id);
      if (problem === "newer" || (problem === "damaged" && !replacesDamaged)) {
        throw new Error(`${name}/${document.id} could not be read, so it is not replaced.`);
      }
      const data = v.parse(schema, document);
      await folder.write(document.id, JSON.stringify({ format: FORMAT, data }));
      problems.delete(document.id);
    });
  }

  return {
    ids: () => inTurn(folder.ids),
    read,
    async readAll(ids) {
      const contents: Contents<T> = { documents: [], fallbacks: [], unreadable: [] };
      const pace = createPacer();
      for (const id of ids ?? (await inTurn(folder.ids))) {
        const result = await read(id);
        if ("id" in result) contents.unreadable.push(result);
        if ("document" in result) contents.documents.push(result.document);
        if ("isPrevious" in result) contents.fallbacks.push(result.document);
        await pace();
      }
      return contents;
    },
    readStored: (id) => inTurn(async () => v.parse(versionedSchema, await folder.read(id))),
    save: (document) => write(document, false),
    replace: (document) => write(document, true),
    remove: (id) =>
      inTurn(async () => {
        await folder.remove(id);
        problems.delete(id);
      }),
    stamp: () => inTurn(folder.stamp),
  };
}
