import * as v from "valibot";
import { FORMAT, versionedSchema, type Stored, type Upgrade } from "@/lib/model/migrations";
import { disk } from "./disk";
import type { FileChange } from "./disk.types";
import { createPacer } from "./pacing";

const ENDING = ".json";
/** A browser answers many reads at once far sooner than one after another. */
const READS_AT_ONCE = 25;

/** A document that is on the disk and cannot be used. */
export const unreadableSchema = v.object({
  id: v.string(),
  problem: v.picklist(["damaged", "newer"]),
  /** Its title or name, if that much is known. */
  title: v.nullable(v.string()),
});

export type Unreadable = v.InferOutput<typeof unreadableSchema>;

/**
 * `isPrevious` is set when the document is damaged, and this is the version saved before it. `isOlder`
 * is set when its file is still of an earlier format.
 */
export type ReadResult<T> =
  | { document: T; isPrevious?: true; isOlder?: true }
  | Unreadable
  | { problem: "missing" };

export interface Contents<T> {
  documents: T[];
  /** Those of the documents that are previous versions. */
  fallbacks: T[];
  unreadable: Unreadable[];
}

export interface DocumentFolder<T> {
  /** Rejects if the folder cannot be listed. */
  ids(this: void): Promise<string[]>;
  /** Never rejects. */
  read(this: void, id: string): Promise<ReadResult<T>>;
  /** The document that this data gives in today's format, or null if it is damaged. */
  documentFrom(id: string, stored: Stored): T | null;
  /**
   * What saving a document, or removing it, does to the files. Throws if it breaks the schema, or if
   * the stored one is of a newer format.
   */
  changesFor(id: string, document: T | undefined): FileChange[];
  /** Changes when documents come, go or change size. It reads none of them on a phone. */
  stamp(): Promise<string>;
}

const TITLE_FIELD = /"(?:title|name)": ?("(?:[^"\\]|\\.){1,400}")/;
const titleSchema = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), v.string())), null);

/** A file that was cut short, such as `{"data":{"title":"Tin Roof","art`, still gives its title. */
function titleIn(text: string | null): string | null {
  return v.parse(titleSchema, TITLE_FIELD.exec(text ?? "")?.[1]);
}

/** Reads many documents, and lets the screen draw meanwhile. */
export async function readEach<T>(
  ids: string[],
  read: DocumentFolder<T>["read"],
): Promise<Contents<T>> {
  const contents: Contents<T> = { documents: [], fallbacks: [], unreadable: [] };
  const pace = createPacer();
  for (let start = 0; start < ids.length; start += READS_AT_ONCE) {
    for (const result of await Promise.all(ids.slice(start, start + READS_AT_ONCE).map(read))) {
      if ("id" in result) contents.unreadable.push(result);
      if ("document" in result) contents.documents.push(result.document);
      if ("isPrevious" in result) contents.fallbacks.push(result.document);
    }
    await pace();
  }
  return contents;
}

/** A folder of versioned, schema-checked JSON documents, one a file, each with its previous version. */
export function openDocumentFolder<T extends { id: string }>(
  folder: string,
  schema: v.GenericSchema<unknown, T>,
  upgrade: Upgrade = (data) => data,
): DocumentFolder<T> {
  const latestPath = (id: string): string => `${folder}/${id}${ENDING}`;
  const previousPath = (id: string): string => `${folder}-previous/${id}${ENDING}`;
  const newer = new Set<string>();

  function documentFrom(id: string, { format, data }: Stored): T | null {
    try {
      const document = v.parse(schema, format < FORMAT ? upgrade(data, format) : data);
      return document.id === id ? document : null;
    } catch {
      return null;
    }
  }

  async function readVersion(id: string, path: string): Promise<ReadResult<T>> {
    let text: string | null = null;
    try {
      text = await disk.read(path);
      if (text === null) return { problem: "missing" };
      const { format, data } = v.parse(versionedSchema, text);
      if (format > FORMAT) return { id, problem: "newer", title: titleIn(text) };
      const document = documentFrom(id, { format, data });
      if (!document) return { id, problem: "damaged", title: titleIn(text) };
      return format < FORMAT ? { document, isOlder: true } : { document };
    } catch {
      return { id, problem: "damaged", title: titleIn(text) };
    }
  }

  return {
    async ids() {
      const names = (await disk.list(folder)).filter((name) => name.endsWith(ENDING));
      return names.map((name) => name.slice(0, -ENDING.length));
    },
    async read(id) {
      const latest = await readVersion(id, latestPath(id));
      if (!("id" in latest)) return latest;
      if (latest.problem === "newer") newer.add(id);
      const previous = newer.has(id) ? latest : await readVersion(id, previousPath(id));
      return "document" in previous ? { document: previous.document, isPrevious: true } : latest;
    },
    documentFrom,
    changesFor(id, document) {
      if (newer.has(id)) throw new Error(`${latestPath(id)} is of a newer format, so it stays.`);
      if (!document)
        return [previousPath(id), latestPath(id)].map((path) => ({ path, text: null }));
      const text = JSON.stringify({ format: FORMAT, data: v.parse(schema, document) });
      return [{ path: latestPath(id), text, keepAs: previousPath(id) }];
    },
    stamp: () => disk.stamp(folder),
  };
}
