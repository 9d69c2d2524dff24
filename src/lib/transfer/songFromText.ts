import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { withReading } from "@/lib/chart/reading";
import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { readSong } from "@/lib/chordpro/readSong";
import {
  ARTIST_LENGTH,
  BLANK_DETAILS,
  MAX_BODY_BYTES,
  songFieldsSchema,
  TITLE_LENGTH,
  type Range,
  type SongFields,
} from "@/lib/model/song";
import { tidyTags } from "@/lib/model/tags";
import { truncate } from "@/lib/music/characters";
import type { FailedImport, ImportedSong } from "./imported";
import { takeHeading } from "./page/takeHeading";

/** Enough of a song's text to hold its title. */
const HEADER_LENGTH = 2000;

/** Cuts a text to a field's length, and never inside a character. */
export function shorten(text: string, { max }: Range): string {
  return truncate(text.trim(), max);
}

/** "Tin Roof v1.2.txt" gives "Tin Roof v1.2". "Psalm 23.1" has no extension, and stays. */
export function titleFromName(name: string): string {
  const title = name.normalize("NFC").replace(/\.(?!\d+$)\w{1,8}$/, "");
  return shorten(title, TITLE_LENGTH) || shorten(name, TITLE_LENGTH) || "?";
}

/**
 * One song's text as a song. `writtenChords` is given for a format that settles what the chords
 * beside a capo mean. A text with no title and no line to show is "empty".
 */
export function songFromText(
  fileName: string,
  text: string,
  writtenChords?: SongFields["writtenChords"],
): ImportedSong | FailedImport {
  const fileTitle = titleFromName(fileName);
  const heading =
    text.length > MAX_BODY_BYTES - HEADER_LENGTH ? null : takeHeading(text, fileTitle);
  const body = heading?.body ?? text;
  if (body.length > MAX_BODY_BYTES || !v.is(songFieldsSchema.entries.body, body)) {
    const { title } = readSong(body.slice(0, HEADER_LENGTH), null).fields;
    return { failure: "songTooLarge", title: title ?? undefined };
  }
  const parsed = parsedOf({ body, germanNames: null });
  if (arrangeSong(parsed, null).lines.length === 0 && parsed.fields.title === null)
    return { failure: "empty" };
  const reading = writtenChords ?? parsed.writtenChords;
  const stated = fieldsFromText(parsed, reading);
  const namesArtist = parsed.fields.artist !== null && !parsed.artistInferred;
  return {
    song: withReading({
      ...BLANK_DETAILS,
      title: fileTitle,
      ...stated,
      ...(heading && { title: shorten(heading.title, TITLE_LENGTH) || fileTitle }),
      ...(heading?.artist && !namesArtist && { artist: shorten(heading.artist, ARTIST_LENGTH) }),
      tags: tidyTags(parsed.fields.tags),
      writtenChords: reading,
      body,
    }),
    namesCapo: (parsed.fields.capo ?? 0) > 0,
  };
}
