import * as v from "valibot";
import { FORMAT } from "@/lib/model/migrations";
import { daySchema, setlistSchema } from "@/lib/model/setlist";
import { settingsSchema } from "@/lib/model/settings";
import { readHeader } from "./exportHeader";
import { readDirectiveValue } from "./exportSyntax";
import type { Imported } from "./imported";
import { anyFormatSchema, purposeSchema, readExportedSong } from "./readExportedSong";
import { CHART_LINE, hasItsLength, splitExport, type ExportParts } from "./splitExport";

/** A setlist of format 2 fits too, since each field added since has a default. */
const setlistDataSchema = v.object({
  purpose: purposeSchema,
  setlist: v.object({ ...setlistSchema.entries, date: v.nullable(v.string()) }),
  titles: v.optional(v.record(v.string(), v.string()), {}),
});
const settingsDataSchema = v.object({ settings: v.partial(settingsSchema) });

/** A setlist whose date is no real day arrives without one, and the summary says so. */
function readSetlist(value: string): Imported[] {
  const raw = readDirectiveValue(value, anyFormatSchema);
  if (raw && raw.format > FORMAT) return [{ failure: "newer" }];
  const data = v.safeParse(setlistDataSchema, raw);
  if (!data.success) return [{ failure: "damaged" }];
  const { purpose, setlist, titles } = data.output;
  const hasBadDate = setlist.date !== null && !v.is(daySchema, setlist.date);
  const stored = hasBadDate ? { ...setlist, date: null } : setlist;
  const read = { setlist: stored, titles, purpose, stored };
  return hasBadDate ? [{ failure: "impossibleDate", title: setlist.name }, read] : [read];
}

/** Each setlist is written twice. If the two differ, the first that can be read counts. */
function* readSetlists(values: string[]): Generator<Imported> {
  const seen = new Set<string | undefined>();
  for (const item of values.flatMap(readSetlist)) {
    if (!("setlist" in item)) yield item;
    else if (!seen.has(item.stored?.id)) {
      seen.add(item.stored?.id);
      yield item;
    }
  }
}

/** The first release wrote no last line, so its files cannot be checked. */
function isCutShort({ songs, hasEnd }: ExportParts): boolean {
  const first = songs.find((song) => typeof song !== "string");
  return !hasEnd && !(first && readDirectiveValue(first.value, anyFormatSchema)?.format === 1);
}

/**
 * Reads a file that the app wrote, in any format, one song at a time. The setlists come last.
 * `readPlain` reads a song that is not in the app's own form.
 */
export function* readExport(
  text: string,
  readPlain: (songText: string) => Iterable<Imported>,
): Generator<Imported> {
  const parts = splitExport(text);
  const cutShort = isCutShort(parts);
  const last = parts.songs.at(-1) ?? "";
  // A cut in a header leaves plain text with no line of a chart. Any other plain text was pasted in.
  const isLastCut =
    cutShort && !(typeof last === "string" ? CHART_LINE.test(last) : hasItsLength(last));
  for (const song of isLastCut ? parts.songs.slice(0, -1) : parts.songs) {
    const read = typeof song === "string" ? null : readExportedSong(song);
    if (read) yield read;
    else yield* readPlain(typeof song === "string" ? song : song.header + song.text);
  }
  if (cutShort) {
    const title =
      isLastCut && typeof last !== "string" ? readHeader(last.header).details.title : undefined;
    yield { failure: "incomplete", title };
  }
  yield* readSetlists(parts.setlists);
  const settings = readDirectiveValue(parts.settings[0] ?? "", settingsDataSchema);
  if (settings) yield settings;
}
