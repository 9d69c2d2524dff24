import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { capoOfText, findReading, misfits, readingOf, writtenKeyOfText } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { FORMAT } from "@/lib/model/migrations";
import { perfStateSchema } from "@/lib/model/perfState";
import { songFieldsSchema, songSchema, type SongFields } from "@/lib/model/song";
import { fingerprintOf, plainLines } from "./descent/fingerprints";
import { readHeader, type Header } from "./exportHeader";
import { readDirectiveValue, uncomment } from "./exportSyntax";
import type { FailedImport, ImportedSong } from "./imported";
import type { OwnSongText } from "./splitExport";
import { upgradeSong, upgradeSongFields } from "./upgrade/upgradeSong";

export const purposeSchema = v.picklist(["backup", "sent"]);
/** The first release wrote no format, and its directive held only fields. */
export const anyFormatSchema = v.looseObject({ format: v.optional(v.number(), 1) });
const songDataSchema = v.object({
  format: v.number(),
  purpose: purposeSchema,
  bodyLength: v.number(),
  /** What tells an edit of the file. Format 2 has only the length. */
  written: v.optional(v.object({ pitchLines: v.string(), body: v.string() })),
  fields: v.looseObject({}),
  remembered: v.optional(v.partial(perfStateSchema)),
});

/** A directive that states neither a key nor a capo. */
const OTHER_DIRECTIVE = /^\s*\{(?!\s*(?:meta[\s:]+)?(?:key|k|capo)\b)/i;

function bodyOf({ added }: Header, text: string, restore?: (line: string) => string): string {
  return [...added, uncomment(text.replace(/\n$/, ""), restore)].join("\n");
}

/** Whether an edited text says something else about its pitch than the stored reading does. */
function isPitchEdited(song: SongFields): boolean {
  const parsed = parsedOf(song);
  const [stored, found, key] = [readingOf(song), findReading(parsed), writtenKeyOfText(song)];
  return (
    found.capo !== stored.capo ||
    found.transpose !== stored.transpose ||
    (stored.keyGuessed && !found.keyGuessed) ||
    (key ? !song.keyConfirmed && misfits(parsed.harmony, key) : found.key !== null)
  );
}

/** The song as any ChordPro reader finds it: the header's key and capo take the place of the text's own. */
function readAfresh(song: SongFields, header: Header, text: string): SongFields {
  const asRemark = (line: string): string => (OTHER_DIRECTIVE.test(line) ? line : `# ${line}`);
  const body = header.pitchLines + bodyOf(header, text, asRemark);
  const parsed = parsedOf({ body, germanNames: song.germanNames });
  const { writtenChords } = parsed;
  const reading = findReading(parsed);
  const { key = null } = fieldsFromText(parsed, writtenChords);
  const defaultCapo = reading.capo === capoOfText(song) ? song.defaultCapo : reading.capo;
  return { ...song, body, key, keyConfirmed: false, writtenChords, reading, defaultCapo };
}

/** It throws when the fields do not make a song. */
function readStoredSong(header: Header, text: string, body: string, raw: unknown): ImportedSong {
  const { format, purpose, bodyLength, written, fields, remembered } = v.parse(songDataSchema, raw);
  const data = { ...header.details, ...fields, body };
  const exported =
    format === FORMAT
      ? v.parse(songSchema, data)
      : upgradeSong({ format, data }, { exportedCapo: header.details.defaultCapo }).song;
  const isEdited = written
    ? written.body !== fingerprintOf(plainLines(body))
    : bodyLength !== body.length && bodyLength !== body.replaceAll("\r", "").length;
  const isHeaderEdited = written !== undefined && written.pitchLines !== header.pitchLines;
  const stored =
    isHeaderEdited || (isEdited && isPitchEdited(exported))
      ? v.parse(songSchema, readAfresh(exported, header, text))
      : exported;
  const hasNewCapo = capoOfText(stored) !== capoOfText(exported);
  return {
    song: stored,
    // The export says how its own capo is read, so the summary has no choice to report.
    namesCapo: hasNewCapo && capoOfText(stored) > 0,
    ref: stored.id,
    remembered: remembered && hasNewCapo ? { ...remembered, capo: null } : remembered,
    purpose,
    keyEdited: stored !== exported,
    stored,
  };
}

/** Null when its directive is damaged. Its text is then read as plain ChordPro. */
export function readExportedSong(own: OwnSongText): ImportedSong | FailedImport | null {
  const data = readDirectiveValue(own.value, anyFormatSchema);
  if (!data) return null;
  const header = readHeader(own.header);
  const { title } = header.details;
  const body = bodyOf(header, own.text);
  if (data.format > FORMAT) return { failure: "newer", title };
  if (!v.is(songFieldsSchema.entries.body, body)) return { failure: "songTooLarge", title };
  try {
    if (data.format > 1) return readStoredSong(header, own.text, body, data);
    const song = upgradeSongFields({ format: 1, data: { ...header.details, ...data, body } });
    return { song, namesCapo: readingOf(song).capo > 0, purpose: "backup" };
  } catch {
    return null;
  }
}
