import * as v from "valibot";
import { LINE_END } from "@/lib/chordpro/lines";
import { NEW_SONG, TITLE_LINE } from "@/lib/chordpro/splitSongs";

/*
 * The app's own lines in an export, which other ChordPro readers ignore. docs/developers/export-file.md
 * describes the whole file.
 */

/** Ends a song's standard header, and holds what that header cannot say. */
export const SONG_DIRECTIVE = "x_songbook";
export const SETLIST_DIRECTIVE = "x_songbook_setlist";
export const SETTINGS_DIRECTIVE = "x_songbook_settings";
/** The last line of an export. A file without it has been cut short. */
export const END_DIRECTIVE = "x_songbook_end";

/** Turns a line of a song's text into a comment for other readers. */
const COMMENT_PREFIX = "#songbook ";
const OWN_LINE_START = new RegExp(String.raw`^[ \t\ufeff]*\{[ \t]*${SONG_DIRECTIVE}`, "i");
const LINES_AND_ENDS = new RegExp(`(${LINE_END.source})`);

/** JSON in percent-encoding has no brace, space or line end that another reader could act on. */
export function writeDirective(name: string, value: unknown): string {
  return `{${name}: ${encodeURIComponent(JSON.stringify(value))}}\n`;
}

/** Null for a value that is damaged or does not fit the schema. */
export function readDirectiveValue<T>(
  value: string,
  schema: v.GenericSchema<unknown, T>,
): T | null {
  try {
    return v.parse(schema, JSON.parse(decodeURIComponent(value)));
  } catch {
    return null;
  }
}

function mapLines(text: string, change: (line: string, index: number) => string): string {
  const parts = text.split(LINES_AND_ENDS);
  return parts.map((part, index) => (index % 2 === 0 ? change(part, index / 2) : part)).join("");
}

function looksLikeExportLine(line: string): boolean {
  return (
    line.startsWith(COMMENT_PREFIX) ||
    [OWN_LINE_START, NEW_SONG, TITLE_LINE].some((pattern) => line.search(pattern) >= 0)
  );
}

/** Comments out the lines that the header replaces, and those that would pass for the export's own. */
export function commentOut(body: string, fieldLines: number[]): string {
  const replaced = new Set(fieldLines);
  return mapLines(body, (line, index) =>
    replaced.has(index) || looksLikeExportLine(line) ? COMMENT_PREFIX + line : line,
  );
}

/** The text with each line that was commented out as `restore` gives it, which by default is as it was. */
export function uncomment(text: string, restore = (line: string): string => line): string {
  return mapLines(text, (line) =>
    line.startsWith(COMMENT_PREFIX) ? restore(line.slice(COMMENT_PREFIX.length)) : line,
  );
}
