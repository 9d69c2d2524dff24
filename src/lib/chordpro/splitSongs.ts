/** A line that holds only `{new_song}`. */
export const NEW_SONG = /^[ \t\ufeff]*\{[ \t]*(?:new_song|ns)\b[\w :="']{0,80}\}[ \t]*$/i;

const SONG_BREAK = new RegExp(`${NEW_SONG.source}(?:\\r\\n|\\r|\\n)?`, "gim");
export const TITLE_LINE = /^[ \t\ufeff]*\{[ \t]*(?:title|t)[ \t]*[: ][ \t]*([^\r\n}]*)/gim;
/** A line that is no directive and no remark, and has a word outside its brackets. */
const SUNG_LINE = /^(?![ \t\ufeff]*[{#])(?:[^\r\n]*[^\r\n[\w])?[^\s\d!-/:-@[-`{-~]{3}/m;

/** A directive with a value, other than one that is part of a chart, or a remark. */
const HEADER = /^[ \t]*(?:#|\{(?! *(?:c[bi]?|comment\w*|chorus|[se]o.|\w+_of_\w+)\b) *[\w-]+[: ])/i;
const MAX_HEADERS_LENGTH = 2000;

/** The length of the directives that close a text, if a blank line parts them from the song above. */
function headersLength(text: string): number {
  const lines = text.match(/.*(?:\r\n|[\r\n])/g) ?? [];
  const last = lines.findLastIndex((line) => !HEADER.test(line));
  return lines[last]?.trim() === "" ? lines.slice(last + 1).join("").length : 0;
}

/** A title that comes again unchanged heads the song's second page, and starts no new song. */
function* splitAtTitles(text: string): Generator<string> {
  let start = 0;
  let last: { name: string; end: number } | null = null;
  for (const match of text.matchAll(TITLE_LINE)) {
    const name = (match[1] as string).trim().toLowerCase();
    const end = match.index + match[0].length;
    if (
      last &&
      name !== "" &&
      name !== last.name &&
      SUNG_LINE.test(text.slice(last.end, match.index))
    ) {
      const next =
        match.index -
        headersLength(
          text.slice(Math.max(last.end, match.index - MAX_HEADERS_LENGTH), match.index),
        );
      yield text.slice(start, next);
      start = next;
    }
    last = { name, end };
  }
  yield text.slice(start);
}

/** The text of each song in a file. A song ends at `{new_song}`, or at a new title after its words. */
export function* splitSongs(text: string): Generator<string> {
  let start = 0;
  for (const match of text.matchAll(SONG_BREAK)) {
    yield* splitAtTitles(text.slice(start, match.index));
    start = match.index + match[0].length;
  }
  yield* splitAtTitles(text.slice(start));
}
