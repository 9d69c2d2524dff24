import * as v from "valibot";
import { versionedSchema, type Stored } from "@/lib/model/migrations";
import { disk } from "./disk";

/** A save that the first two formats had staged, between taking the old file away and moving it in. */
const WHOLE = ".whole";
const FORMAT_ONE_NOTES = "upgrade/format-1.json";

const indexSchema = v.object({ summaries: v.array(v.looseObject({ id: v.string() })) });
const notesSchema = v.object({ songs: v.record(v.string(), v.unknown()) });

/** Null when it is absent or cannot be read. */
async function storedAt(path: string): Promise<Stored | null> {
  const read = v.safeParse(versionedSchema, await disk.read(path).catch(() => null));
  return read.success ? { format: read.output.format, data: read.output.data } : null;
}

/** A folder's documents by id, as they are stored. One that cannot be read is null. */
export async function storedDocuments(folder: string): Promise<Map<string, Stored | null>> {
  const staged = (await disk.list(`${folder}-saving`)).filter((name) => name.endsWith(WHOLE));
  const paths = [
    ...staged.map((name) => `${folder}-saving/${name}`),
    ...(await disk.list(folder)).map((name) => `${folder}/${name}`),
  ];
  const idIn = (path: string): string => path.slice(path.indexOf("/") + 1, path.lastIndexOf("."));
  return new Map(
    await Promise.all(paths.map(async (path) => [idIn(path), await storedAt(path)] as const)),
  );
}

/** By song id, what the last release listed. */
export async function indexedRows(): Promise<Map<string, Stored>> {
  const index = await storedAt("index/songs.json");
  if (!index || !v.is(indexSchema, index.data)) return new Map();
  return new Map(index.data.summaries.map((data) => [data.id, { format: index.format, data }]));
}

/** By song id, what the second release noted about the songs of the first. */
export async function formatOneNotes(): Promise<Record<string, unknown>> {
  const notes = (await storedAt(FORMAT_ONE_NOTES))?.data;
  return v.is(notesSchema, notes) ? notes.songs : {};
}

/** The files that only the earlier formats used, beside these folders of documents. */
export async function obsoletePaths(folders: string[]): Promise<string[]> {
  const staging = [...folders, "index", "upgrade", "unfinished"].map((name) => `${name}-saving`);
  const lists = ["unfinished", "unfinished-previous", "upgrade-previous", ...staging].map(
    async (folder) => (await disk.list(folder)).map((name) => `${folder}/${name}`),
  );
  return [FORMAT_ONE_NOTES, ...(await Promise.all(lists)).flat()];
}
