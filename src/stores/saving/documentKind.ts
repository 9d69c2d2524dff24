import * as v from "valibot";
import type { Write } from "@/lib/model/change";
import type { Upgrade } from "@/lib/model/migrations";
import type { FileChange } from "@/services/disk.types";
import {
  openDocumentFolder,
  readEach,
  type Contents,
  type DocumentFolder,
  type ReadResult,
} from "@/services/documents";
import { unsavedWrite, unsavedWrites } from "./backlog";
import { declareKind, type RecordKind } from "./kinds";
import { useOlderData } from "./olderData";

interface DocumentKindOptions<T> extends Partial<
  Pick<RecordKind<T>, "current" | "show" | "prepare" | "isOverLimit">
> {
  folder: string;
  schema: v.GenericSchema<unknown, T>;
  upgrade?: Upgrade;
  /** What else every change of these documents does to the files. */
  alongside?: () => FileChange[];
}

/** Its reads include what is shown and not saved yet. */
export interface DocumentKind<T> extends Omit<DocumentFolder<T>, "changesFor"> {
  name: string;
  /** Reads the documents with these ids, or all. Rejects only if the folder cannot be listed. */
  readAll(ids?: string[]): Promise<Contents<T>>;
  put(document: T): Write;
  remove(id: string): Write;
}

/** Declares a kind of record that is kept as one file each. Declare each folder once. */
export function documentKind<T extends { id: string }>({
  folder: kind,
  schema,
  upgrade,
  alongside = () => [],
  ...inMemory
}: DocumentKindOptions<T>): DocumentKind<T> {
  const folder = openDocumentFolder(kind, schema, upgrade);

  async function read(id: string): Promise<ReadResult<T>> {
    const unsaved = unsavedWrite(kind, id);
    if (unsaved) return unsaved.value ? { document: unsaved.value as T } : { problem: "missing" };
    const result = await folder.read(id);
    if ("isOlder" in result) useOlderData.setState(true);
    return result;
  }

  async function ids(): Promise<string[]> {
    const all = new Set(await folder.ids());
    for (const { id, value } of unsavedWrites(kind)) {
      if (value) all.add(id);
      else all.delete(id);
    }
    return [...all];
  }

  declareKind<T>(kind, {
    current: async (id) => (await readEach([id], read)).documents[0],
    show: () => undefined,
    ...inMemory,
    isValid: (document) => v.is(schema, document),
    texts: (records) => [
      ...alongside(),
      ...[...records].flatMap(([id, document]) => folder.changesFor(id, document)),
    ],
  });

  return {
    ...folder,
    name: kind,
    ids,
    read,
    readAll: async (some) => readEach(some ?? (await ids()), read),
    put: (document) => ({ kind, id: document.id, value: document }),
    remove: (id) => ({ kind, id, value: undefined }),
  };
}
