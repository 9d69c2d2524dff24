import * as v from "valibot";
import { songKey } from "@/lib/chart/keyAndCapo";
import { daySchema, plainEntry, SETLIST_NAME_LENGTH, type SetlistEntry } from "@/lib/model/setlist";
import { asClock, CAPO_FRET, integerWithin, NOTE_LENGTH } from "@/lib/model/song";
import { shiftKey, storedKey, usualKey, type Key } from "@/lib/music/key";
import { wrapOctave, shorterWay } from "@/lib/music/note";
import type { FailedImport, Imported, ImportedSetlist, ImportedSong } from "../imported";
import { shorten, songFromText } from "../songFromText";
import { longNoteLines, withNoteAndTags } from "./ownMarks";
import { writeDirectives } from "./writeChordPro";

/** A SongbookPro file is a ZIP that keeps its songs and sets in this one file. */
export const SONGBOOK_PRO_DATA = "dataFile.txt";
/** The data file's first line is its version, and the rest is JSON. */
const VERSION_LINE = /^\d+\.\d+\r?\n(?=\{")/;
const TEXT_SONG = 1;
/** Keys 0 to 11 count up from A, and 12 to 23 from F♯ minor. */
const FIRST_MAJOR_PITCH = 9;
const FIRST_MINOR_PITCH = 6;

const text = v.fallback(v.string(), "");
const whole = v.fallback(v.pipe(v.number(), v.integer()), 0);
const fret = v.fallback(integerWithin(CAPO_FRET), 0);
/** True or 1 on a row that the user has deleted. */
const deleted = v.optional(v.unknown());

const songSchema = v.object({
  Id: whole,
  name: text,
  author: text,
  subTitle: text,
  Copyright: text,
  content: text,
  type: v.fallback(v.number(), TEXT_SONG),
  key: v.fallback(v.nullable(integerWithin({ min: 0, max: 23 })), null),
  KeyShift: whole,
  Capo: fret,
  TempoInt: whole,
  Duration: whole,
  timeSig: text,
  SectionOrder: text,
  NotesText: text,
  /** A list, as JSON inside the JSON. */
  _tags: v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.string())), []),
  Deleted: deleted,
});
const setSchema = v.object({
  details: v.object({ name: text, date: text, Deleted: deleted }),
  contents: v.array(
    v.object({
      Order: whole,
      SongId: whole,
      keyOfset: whole,
      Capo: fret,
      NotesText: text,
      Deleted: deleted,
    }),
  ),
});
const dataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ songs: v.array(songSchema), sets: v.nullish(v.array(setSchema), []) }),
);

type SongRow = v.InferOutput<typeof songSchema>;
type SetRow = v.InferOutput<typeof setSchema>;

export function isSongbookProData(start: string): boolean {
  return VERSION_LINE.test(start);
}

function keyNumbered(number: number): string {
  const minor = number >= 12;
  const pitch = wrapOctave(number + (minor ? FIRST_MINOR_PITCH : FIRST_MAJOR_PITCH));
  return storedKey(usualKey(pitch, minor));
}

function writeSong(row: SongRow): string {
  const header = writeDirectives({
    title: row.name,
    artist: row.author,
    subtitle: row.subTitle,
    copyright: row.Copyright,
    key: row.key === null ? "" : keyNumbered(row.key),
    capo: row.Capo,
    tempo: row.TempoInt,
    time: row.timeSig,
    duration: row.Duration && asClock(row.Duration),
    flow: row.SectionOrder,
  });
  return [...header, "", row.content, ...longNoteLines(row.NotesText)].join("\n");
}

/** The app lowers the chords that it shows by its own capo setting, so the text holds sounding chords. */
function readSongRow(row: SongRow): ImportedSong | FailedImport {
  if (row.type !== TEXT_SONG) return { failure: "pdf", title: row.name };
  const read = songFromText(row.name, writeSong(row), row.Capo > 0 ? "sounding" : undefined);
  if ("failure" in read) return read;
  const transpose = shorterWay(row.KeyShift);
  return {
    ...read,
    song: withNoteAndTags(read.song, row.NotesText, row["_tags"]),
    ref: String(row.Id),
    ...(transpose !== 0 && { remembered: { transpose } }),
  };
}

/** A song's row and its own key, which is null if the song could not be read. */
interface ReadRow {
  row: SongRow;
  key: Key | null;
}

/** In a set, `keyOfset` and `Capo` take the place of the song's own `KeyShift` and `Capo`. */
function readEntry(item: SetRow["contents"][number], { row, key }: ReadRow): SetlistEntry {
  const picked = key && storedKey(shiftKey(key, item.keyOfset));
  return {
    ...plainEntry(String(item.Order), String(row.Id)),
    keyOverride: picked,
    pickedKey: picked,
    capoOverride: item.Capo === row.Capo ? null : item.Capo,
    note: shorten(item.NotesText, NOTE_LENGTH),
  };
}

function readSet({ details, contents }: SetRow, songs: Map<number, ReadRow>): ImportedSetlist {
  const titles: ImportedSetlist["titles"] = {};
  const entries = contents
    .filter(({ Deleted }) => !Deleted)
    .sort((a, b) => a.Order - b.Order)
    .flatMap((item) => {
      const song = songs.get(item.SongId);
      if (!song) return [];
      titles[item.SongId] = song.row.name;
      return readEntry(item, song);
    });
  const day = details.date.slice(0, 10);
  const date = v.is(daySchema, day) ? day : null;
  const name = shorten(details.name, SETLIST_NAME_LENGTH);
  return { setlist: { name, venue: "", date, entries }, titles };
}

/** The songs of a `dataFile.txt`, and then its sets. */
export function* readSongbookPro(dataFile: string): Generator<Imported> {
  const data = v.safeParse(dataSchema, dataFile.replace(VERSION_LINE, ""));
  if (!data.success) return yield { failure: "damaged" };
  const songs = new Map<number, ReadRow>();
  for (const row of data.output.songs.filter(({ Deleted }) => !Deleted)) {
    const read = readSongRow(row);
    songs.set(row.Id, { row, key: "song" in read ? songKey(read.song) : null });
    yield read;
  }
  for (const set of data.output.sets) {
    if (!set.details.Deleted) yield readSet(set, songs);
  }
}
