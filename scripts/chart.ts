import { createReadStream, statSync } from "node:fs";
import { basename } from "node:path";
import { buffer } from "node:stream/consumers";
import * as v from "valibot";
import { chartOf, putSongInKey, type SongInKey } from "@/lib/chart/songInKey";
import { TRANSPOSE_STEPS } from "@/lib/model/perfState";
import { songEntries, type SetlistEntry } from "@/lib/model/setlist";
import {
  CAPO_FRET,
  integerWithin,
  numberWithin,
  type Range,
  type SongFields,
} from "@/lib/model/song";
import { LONGEST_TIMING_SEC } from "@/lib/model/timing";
import { keyName } from "@/lib/music/key";
import { NAMING_SYSTEMS, PARTS, SPELLINGS } from "@/lib/music/notation";
import type { FailedImport, Imported, ImportedSong } from "@/lib/transfer/imported";
import { FAILURE_LIMITS } from "@/lib/transfer/importFailure";
import { readAndImport } from "@/lib/transfer/importFile";
import type { PlayedSetlist } from "@/lib/transfer/plan/differences";
import type { FoundSetlist, FoundSong } from "@/lib/transfer/plan/plan";
import english from "@/locales/en/importing.json";
import { chartScreen, chartScroll } from "./chartScreen";
import { importedSetlists } from "./chartSetlists";
import { chartText } from "./chartText";

const LYRIC_SIZE = 22;
const LYRIC_SIZES: Range = { min: 8, max: 200 };

const USAGE = `Usage: npm run -s chart -- [options] FILE...
Prints each song as the stage shows it, as one line of JSON.

  --transpose N   semitones, from ${TRANSPOSE_STEPS.min} to ${TRANSPOSE_STEPS.max}
  --capo N        a fret from ${CAPO_FRET.min} to ${CAPO_FRET.max} (default: the song's own)
  --spelling S    ${SPELLINGS.join(" | ")}
  --names S       ${NAMING_SYSTEMS.join(" | ")}
  --part S        ${PARTS.join(" | ")}
  --screen WxH    the chart's area in pixels; adds "rows", "presses" and "pages"
  --turns A,B,C   with --screen: the second of each page turn, then of the end; adds "scroll"
  --size N        the lyrics' size in pixels, with --screen (default: ${LYRIC_SIZE})`;

function wholeNumber(range: Range): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.nonEmpty(), v.transform(Number), integerWithin(range));
}

const eachOptionSchema = v.strictObject({
  transpose: v.optional(wholeNumber(TRANSPOSE_STEPS), "0"),
  capo: v.optional(wholeNumber(CAPO_FRET)),
  spelling: v.optional(v.picklist(SPELLINGS), "key"),
  names: v.optional(v.picklist(NAMING_SYSTEMS), "written"),
  part: v.optional(v.picklist(PARTS), "guitar"),
  screen: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[1-9]\d{1,3}x[1-9]\d{1,3}$/),
      v.transform((area) => ({ width: parseInt(area), height: Number(area.split("x")[1]) })),
    ),
  ),
  size: v.optional(
    v.pipe(v.string(), v.transform(Number), numberWithin(LYRIC_SIZES)),
    String(LYRIC_SIZE),
  ),
  turns: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[\d.]+(,[\d.]+)*$/),
      v.transform((list) => list.split(",").map(Number)),
      v.everyItem(
        (second, at, all) => second >= (all[at - 1] ?? 0) && second <= LONGEST_TIMING_SEC,
      ),
    ),
  ),
});
const optionsSchema = v.pipe(
  eachOptionSchema,
  v.forward(
    v.check(({ turns, screen }) => !turns || screen !== undefined),
    ["turns"],
  ),
);
type Options = v.InferOutput<typeof optionsSchema>;

/** Node's `parseArgs` refuses a value that starts with a dash, as in "--transpose -2". */
function splitArguments(args: string[]): { flags: Record<string, string>; files: string[] } {
  const flags: Record<string, string> = {};
  const files: string[] = [];
  for (let at = 0; at < args.length; at++) {
    const [, name, value] = /^--([^=]+)(?:=(.*))?$/.exec(args[at] ?? "") ?? [];
    if (name === undefined) files.push(args[at] ?? "");
    else flags[name] = value ?? args[++at] ?? "";
  }
  return { flags, files };
}

/** `--transpose` adds to a transpose that the file remembers, and `--capo` takes the place of its capo. */
function inKey(
  { song, remembered }: Pick<ImportedSong, "song" | "remembered">,
  entry: SetlistEntry | null,
  options: Options,
): SongInKey<SongFields> {
  const { spelling, names, part } = options;
  const transpose = (remembered?.transpose ?? 0) + options.transpose;
  const capo = options.capo ?? remembered?.capo ?? null;
  return putSongInKey(song, { transpose, capo }, entry, { spelling, names, part });
}

function describeKey({ keyAndCapo, notation }: SongInKey<SongFields>): object {
  const { sounding, capo } = keyAndCapo;
  const key = sounding && keyName(sounding, { spelling: notation.spelling, names: "letters" });
  return { key: key && key.replace("♯", "#").replace("♭", "b"), capo };
}

function describeSong(imported: ImportedSong, options: Options): object {
  const { title, artist, tempoBpm, durationSec } = imported.song;
  const songInKey = inKey(imported, null, options);
  const chart = chartOf(songInKey);
  return {
    title,
    artist,
    ...describeKey(songInKey),
    tempo: tempoBpm,
    duration: durationSec,
    ...chartText(chart),
    ...(options.screen && chartScreen(chart, options.screen, options.size)),
    ...(options.screen &&
      options.turns &&
      chartScroll(songInKey, options.screen, options.size, options.turns)),
  };
}

/** A setlist is printed as the file has it, whatever `--transpose` and `--capo` say. */
function describeSetlist({ setlist, copies }: PlayedSetlist, options: Options): object {
  const unshifted = { ...options, transpose: 0, capo: undefined };
  const entries = songEntries(setlist.entries).map((entry) => {
    const copy = copies(entry.songId);
    if (copy)
      return Object.assign({ title: copy.song.title }, describeKey(inKey(copy, entry, unshifted)));
    const { missingTitle = null, pickedKey, capoOverride } = entry;
    return { title: missingTitle, key: pickedKey, capo: capoOverride ?? 0, missing: true };
  });
  return { setlist: setlist.name, date: setlist.date, entries };
}

function describeFailure({ failure, title }: FailedImport): object {
  const limits: Record<string, number> = FAILURE_LIMITS;
  const error = english.failure[failure].replace(/\{\{(\w+).*?\}\}/g, (_, name: string) =>
    String(limits[name]),
  );
  return { title, error };
}

async function importPath(path: string): Promise<Iterable<Imported>> {
  const { size } = statSync(path);
  const read = (end?: number): Promise<Uint8Array> => buffer(createReadStream(path, { end }));
  return readAndImport({ name: basename(path), size, read });
}

function* describeItems(items: Iterable<Imported>, options: Options): Generator<object> {
  const found: (FoundSong | FoundSetlist)[] = [];
  for (const item of items) {
    const { path } = item;
    if ("failure" in item) yield { path, ...describeFailure(item) };
    if ("song" in item) yield { path, ...describeSong(item, options) };
    if ("song" in item || "setlist" in item) found.push({ ...item, file: path ?? "" });
  }
  for (const { file, ...played } of importedSetlists(found))
    yield { path: file || undefined, ...describeSetlist(played, options) };
}

async function printFiles(files: string[], options: Options): Promise<void> {
  for (const file of files) {
    const results = await importPath(file).then(
      (items) => describeItems(items, options),
      ({ code = "unknown cause" }: NodeJS.ErrnoException) => [
        { error: `The file cannot be read (${code}).` },
      ],
    );
    for (const result of results) {
      console.log(JSON.stringify({ file, ...result }));
      if ("error" in result) process.exitCode = 1;
    }
  }
}

const { flags, files } = splitArguments(process.argv.slice(2));
const options = v.safeParse(optionsSchema, flags);
if ("help" in flags) {
  console.log(USAGE);
} else if (!options.success || files.length === 0) {
  const [issue] = options.issues ?? [];
  console.error(`${issue ? `Bad option: --${v.getDotPath(issue)}` : "No file given."}\n\n${USAGE}`);
  process.exitCode = 2;
} else {
  void printFiles(files, options.output);
}
