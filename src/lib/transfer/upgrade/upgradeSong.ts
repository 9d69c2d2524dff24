import * as v from "valibot";
import type { SongRecords } from "@/lib/chart/keyIntent";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { Stored } from "@/lib/model/migrations";
import { perfStateSchema, UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import { BLANK_DETAILS, songFieldsSchema, songSchema, type SongFields } from "@/lib/model/song";
import { readKey, shiftKey, storedKey } from "@/lib/music/key";
import { indexRowSchema, withEarlierReading, type Findings } from "./earlierReading";
import { firstReleaseCapo } from "./firstReleaseCapo";
import { secondReleaseCapo } from "./secondReleaseCapo";
import { upgradeFormatOne } from "./upgradeFormatOne";

/**
 * What an earlier release stored beside a song. The second release saved a record in its own format
 * only when that record changed, so one songbook can hold both formats.
 */
interface StoredBeside {
  remembered?: Stored;
  entries?: Stored<SetlistEntry>[];
  /** The song's row of the index. */
  indexed?: Stored;
  /** What the second release noted at its first start about a song of format 1. */
  noted?: unknown;
  /** The capo in the header of a format 2 export. */
  exportedCapo?: number;
}

const oldFieldsSchema = v.looseObject({ keptGuess: v.nullish(v.string()) });
const noteSchema = v.object({
  shift: v.object({ key: v.nullable(v.string()), capoShift: v.number(), guessShift: v.number() }),
  remembered: v.pick(perfStateSchema, ["transpose", "capo"]),
});

function rowOf(indexed: Stored | undefined, format: number): Omit<Findings, "capo"> {
  const row = v.safeParse(indexRowSchema, indexed?.data);
  return indexed?.format === format && row.success ? row.output : {};
}

function readRemembered(stored: Stored | undefined): PerfState {
  const state = v.safeParse(perfStateSchema, { ...UNTOUCHED, ...Object(stored?.data) });
  return state.success ? state.output : UNTOUCHED;
}

function fromFormatOne<Fields extends SongFields>(
  stored: SongRecords<Fields>,
  { entries = [], remembered, indexed, noted }: StoredBeside,
): SongRecords<Fields> {
  const { body } = stored.song;
  const parsed = parsedOf(stored.song);
  const note = v.is(noteSchema, noted) ? noted : null;
  const notedKey = readKey(note?.shift.key ?? "");
  const first: Findings = { capo: firstReleaseCapo(body, parsed), ...rowOf(indexed, 1) };
  if (note && notedKey)
    first.guessedKey = storedKey(shiftKey(notedKey, -note.shift.capoShift - note.shift.guessShift));
  // A song that the second release has shown stays as that release showed it.
  const later: Findings =
    noted === undefined && indexed?.format !== 2
      ? { capo: parsed.fields.capo ?? 0 }
      : { capo: secondReleaseCapo(body, parsed), ...rowOf(indexed, 2) };
  const isChangedSince = (record: Stored | undefined): boolean => (record?.format ?? 1) > 1;
  const upgraded = upgradeFormatOne(
    {
      song: withEarlierReading(stored.song, first),
      remembered: { ...stored.remembered, ...note?.remembered },
      entries: stored.entries,
    },
    later,
  );
  return {
    song: upgraded.song,
    remembered: (isChangedSince(remembered) ? stored : upgraded).remembered,
    entries: entries.map((entry, index) =>
      isChangedSince(entry) ? entry.data : (upgraded.entries[index] ?? entry.data),
    ),
  };
}

function upgrade<Fields extends SongFields>(
  schema: v.GenericSchema<unknown, Fields>,
  { format, data }: Stored,
  beside: StoredBeside,
): SongRecords<Fields> {
  const { keptGuess, ...fields } = v.parse(oldFieldsSchema, data);
  const song = v.parse(schema, { ...BLANK_DETAILS, ...fields });
  const entries = beside.entries?.map((entry) => entry.data) ?? [];
  const stored = { song, remembered: readRemembered(beside.remembered), entries };
  if (format === 1) return fromFormatOne(stored, beside);
  if (format > 2) return stored;
  // An export's header names no capo beside sounding chords.
  const exportedCapo = song.writtenChords === "shapes" ? beside.exportedCapo : undefined;
  const found = {
    capo: exportedCapo ?? secondReleaseCapo(song.body, parsedOf(song)),
    ...rowOf(beside.indexed, 2),
    ...(keptGuess && { guessedKey: keptGuess }),
  };
  return { ...stored, song: withEarlierReading(song, found) };
}

/** A stored song, its remembered state and its entries in today's format. It throws on a damaged song. */
export function upgradeSong(song: Stored, beside: StoredBeside = {}): SongRecords {
  return upgrade(songSchema, song, beside);
}

/** The same for a song with no id, as in the first release's export. */
export function upgradeSongFields(song: Stored, beside: StoredBeside = {}): SongFields {
  return upgrade(songFieldsSchema, song, beside).song;
}
