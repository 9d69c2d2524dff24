import { readFileSync, statSync } from "node:fs";
import { basename } from "node:path";
import * as v from "valibot";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { TRANSPOSE_STEPS } from "@/lib/model/perfState";
import { CAPO_FRET, integerWithin, type Range, type SongFields } from "@/lib/model/song";
import { keyName } from "@/lib/music/key";
import { NAMING_SYSTEMS, PARTS, SPELLINGS } from "@/lib/music/notation";
import { importFile, MAX_FILE_BYTES, type ImportFailure } from "@/lib/transfer/importFile";
import { chartText } from "./chartText";

const USAGE = `Usage: npm run -s chart -- [options] FILE...
Prints each song as the stage shows it, as one line of JSON.

  --transpose N   semitones, from ${TRANSPOSE_STEPS.min} to ${TRANSPOSE_STEPS.max}
  --capo N        a fret from ${CAPO_FRET.min} to ${CAPO_FRET.max} (default: the song's own)
  --spelling S    ${SPELLINGS.join(" | ")}
  --names S       ${NAMING_SYSTEMS.join(" | ")}
  --part S        ${PARTS.join(" | ")}`;

const FAILURES: Record<ImportFailure, string> = {
  empty: "The file is empty.",
  binary: "The file is not plain text. Save it as UTF-8 text.",
  encoding: "The file's encoding is not UTF-8. Save it as UTF-8.",
  songTooLarge: "The song is larger than 100 KB.",
  fileTooLarge: "The file is larger than 20 MB.",
};

function wholeNumber(range: Range): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.nonEmpty(), v.transform(Number), integerWithin(range));
}

const optionsSchema = v.strictObject({
  transpose: v.optional(wholeNumber(TRANSPOSE_STEPS), "0"),
  capo: v.optional(wholeNumber(CAPO_FRET)),
  spelling: v.optional(v.picklist(SPELLINGS), "key"),
  names: v.optional(v.picklist(NAMING_SYSTEMS), "written"),
  part: v.optional(v.picklist(PARTS), "guitar"),
});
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

function describeSong(song: SongFields, options: Options): object {
  const { transpose, capo = null, spelling, names, part } = options;
  const songInKey = putSongInKey(song, { transpose, capo }, null, { spelling, names, part });
  const { sounding, capo: fret } = songInKey.keyAndCapo;
  const key = sounding && keyName(sounding, { spelling, names: "letters" });
  const chart = chartOf(songInKey);
  return {
    title: song.title,
    artist: song.artist,
    key: key && key.replace("♯", "#").replace("♭", "b"),
    capo: fret,
    tempo: song.tempoBpm,
    duration: song.durationSec,
    ...chartText(chart),
  };
}

function describeFile(file: string, options: Options): object[] {
  let bytes: Uint8Array;
  try {
    if (statSync(file).size > MAX_FILE_BYTES) return [{ error: FAILURES.fileTooLarge }];
    bytes = readFileSync(file);
  } catch (error) {
    return [{ error: `The file cannot be read (${(error as NodeJS.ErrnoException).code}).` }];
  }
  return Array.from(importFile(basename(file), bytes), (result) =>
    "failure" in result ? { error: FAILURES[result.failure] } : describeSong(result.song, options),
  );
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
  for (const file of files) {
    for (const result of describeFile(file, options.output)) {
      console.log(JSON.stringify({ file, ...result }));
      if ("error" in result) process.exitCode = 1;
    }
  }
}
