import * as v from "valibot";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { splitSongs } from "@/lib/chordpro/splitSongs";
import { FORMAT } from "@/lib/model/migrations";
import { perfStateSchema } from "@/lib/model/perfState";
import { setlistSchema } from "@/lib/model/setlist";
import { songFieldsSchema, songSchema, type SongDetails } from "@/lib/model/song";
import { readHeader } from "./exportHeader";
import {
  END_DIRECTIVE,
  readDirectiveValue,
  SETLIST_DIRECTIVE,
  SONG_DIRECTIVE,
  uncomment,
} from "./exportSyntax";
import type { Imported } from "./imported";
import { upgradeSongFields } from "./upgradeFormatOne";

/** The longest header is under 1,000 characters. */
const HEADER_ROOM = 4096;
const OWN_LINE = new RegExp(String.raw`^\{(?:${SONG_DIRECTIVE}|${SETLIST_DIRECTIVE}): %7B`, "m");
const SONG_LINE = new RegExp(String.raw`^\{${SONG_DIRECTIVE}: ([^\s{}]*)\}\r?\n`, "m");
const SETLIST_LINES = new RegExp(String.raw`^\{${SETLIST_DIRECTIVE}: ([^\s{}]*)\}?\r?\n?`, "gm");
const FORMAT_FIELD = new RegExp(String.raw`^\{${SONG_DIRECTIVE}: %7B%22format%22`, "m");
const LAST_LINE = new RegExp(String.raw`^\{${END_DIRECTIVE}\}\s*`, "m");

const purposeSchema = v.picklist(["backup", "sent"]);
/** The first release wrote no format, and its directive held only fields. */
const anyFormatSchema = v.looseObject({ format: v.optional(v.number()) });
const songDataSchema = v.object({
  purpose: purposeSchema,
  bodyLength: v.number(),
  fields: v.looseObject({}),
  remembered: v.optional(v.partial(perfStateSchema)),
});
const setlistDataSchema = v.object({
  format: v.literal(FORMAT),
  purpose: purposeSchema,
  setlist: setlistSchema,
});

interface SongParts {
  stated: SongDetails;
  data: v.InferOutput<typeof anyFormatSchema>;
  body: string;
}

/** Whether the app wrote this text. The first 4 KB of a file are enough to tell. */
export function isOwnExport(text: string): boolean {
  return OWN_LINE.test(text.slice(0, HEADER_ROOM));
}

/** Null for a song that was added to the file by hand, or whose directive is damaged. */
function splitAtDirective(text: string): SongParts | null {
  const match = SONG_LINE.exec(text);
  const stated = match && readHeader(text.slice(0, match.index));
  const data = match && readDirectiveValue(match[1] ?? "", anyFormatSchema);
  if (!match || !stated || !data) return null;
  const body = uncomment(text.slice(match.index + match[0].length).replace(/\n$/, ""));
  return { stated, data, body };
}

/** Null when the fields do not make a song. Its text is then read as plain ChordPro. */
function readSongParts({ stated, data, body }: SongParts): Imported | null {
  if ((data.format ?? 1) > FORMAT) return { failure: "newer", title: stated.title };
  if (!v.is(songFieldsSchema.entries.body, body))
    return { failure: "songTooLarge", title: stated.title };
  if (data.format === undefined) {
    const old = v.safeParse(songFieldsSchema, { ...stated, ...data, body });
    if (!old.success) return null;
    const namesCapo = (parsedOf({ body, germanNames: null }).fields.capo ?? 0) > 0;
    return { song: upgradeSongFields(old.output).song, namesCapo, purpose: "backup" };
  }
  if (!v.is(songDataSchema, data)) return null;
  const { success, output: stored } = v.safeParse(songSchema, { ...stated, ...data.fields, body });
  if (!success) return null;
  const { purpose, remembered } = data;
  const song = v.parse(songFieldsSchema, stored);
  // The export says how the capo is read, so the summary has no choice to report.
  return { song, namesCapo: false, ref: stored.id, remembered, purpose, stored };
}

function readSetlist(value: string): Imported {
  const data = readDirectiveValue(value, setlistDataSchema);
  if (!data) return { failure: "damaged" };
  const { purpose, setlist: stored } = data;
  const entries = stored.entries.map((item) =>
    purpose === "sent" && item.kind === "song" ? { ...item, soundsIn: item.keyOverride } : item,
  );
  return { setlist: { ...stored, entries }, purpose, stored };
}

/**
 * Reads a file that the app wrote, in any format, one song at a time. The setlists come last.
 * `readPlain` reads a song that is not in the app's own form.
 */
export function* readExport(
  text: string,
  readPlain: (songText: string) => Iterable<Imported>,
): Generator<Imported> {
  const setlists: Imported[] = [];
  const songsText = text.replace(SETLIST_LINES, (_, value: string) => {
    setlists.push(readSetlist(value));
    return "";
  });
  const texts = [...splitSongs(songsText.replace(LAST_LINE, ""))].filter((one) => /\S/.test(one));
  // The first release wrote no last line, so its files cannot be checked.
  const isFormatOne = SONG_LINE.test(text) && !FORMAT_FIELD.test(text);
  const cutShort = !isFormatOne && !LAST_LINE.test(text);
  for (const [index, songText] of texts.entries()) {
    const parts = splitAtDirective(songText);
    if (cutShort && index === texts.length - 1) {
      const whole =
        songText.endsWith("\n") && parts && parts.body.length === parts.data["bodyLength"];
      yield { failure: "incomplete", title: whole ? undefined : parts?.stated.title };
      if (!whole) break;
    }
    const song = parts && readSongParts(parts);
    yield* song ? [song] : readPlain(songText);
  }
  yield* setlists;
}
