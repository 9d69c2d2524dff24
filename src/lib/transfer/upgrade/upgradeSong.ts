import * as v from "valibot";
import type { SongRecords } from "@/lib/chart/keyIntent";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { Stored } from "@/lib/model/migrations";
import { perfStateSchema, UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import { BLANK_DETAILS, songFieldsSchema, songSchema, type SongFields } from "@/lib/model/song";
import { indexRowSchema, withEarlierReading, type Findings } from "./earlierReading";
import { firstReleaseCapo } from "./firstReleaseCapo";
import { secondReleaseCapo } from "./secondReleaseCapo";
import { keepChoices, keepNotedChoices, noteSchema, rereadSong } from "./upgradeFormatOne";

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
  { indexed, noted }: StoredBeside,
): SongRecords<Fields> {
  const { body } = stored.song;
  const parsed = parsedOf(stored.song);
  const song = withEarlierReading(stored.song, {
    capo: firstReleaseCapo(body, parsed),
    ...rowOf(indexed, 1),
  });
  // A song that the second release has shown stays as that release showed it.
  const later: Findings =
    noted === undefined && indexed?.format !== 2
      ? { capo: parsed.fields.capo ?? 0 }
      : { capo: secondReleaseCapo(song, parsed), ...rowOf(indexed, 2) };
  return keepChoices({ ...stored, song }, rereadSong(song, later));
}

function fromFormatTwo<Fields extends SongFields>(
  song: Fields,
  keptGuess: string | null | undefined,
  { indexed, exportedCapo }: StoredBeside,
): Fields {
  // An export's header names no capo beside sounding chords.
  const knownCapo = song.writtenChords === "shapes" ? exportedCapo : undefined;
  return withEarlierReading(song, {
    capo: knownCapo ?? secondReleaseCapo(song, parsedOf(song)),
    ...rowOf(indexed, 2),
    ...(keptGuess && { guessedKey: keptGuess }),
  });
}

function upgrade<Fields extends SongFields>(
  schema: v.GenericSchema<unknown, Fields>,
  { format, data }: Stored,
  beside: StoredBeside,
): SongRecords<Fields> {
  const { entries = [], remembered, noted } = beside;
  const { keptGuess, ...fields } = v.parse(oldFieldsSchema, data);
  const song = v.parse(schema, { ...BLANK_DETAILS, ...fields });
  const stored = {
    song: format === 2 ? fromFormatTwo(song, keptGuess, beside) : song,
    remembered: readRemembered(remembered),
    entries: entries.map((entry) => entry.data),
  };
  const upgraded = format === 1 ? fromFormatOne(stored, beside) : stored;
  const chosen = v.is(noteSchema, noted) ? keepNotedChoices(stored, noted) : upgraded;
  return {
    song: upgraded.song,
    remembered: (remembered?.format === 1 ? chosen : stored).remembered,
    entries: entries.map(
      (entry, index) => (entry.format === 1 && chosen.entries[index]) || entry.data,
    ),
  };
}

/** A stored song, its remembered state and its entries in today's format. It throws on a damaged song. */
export function upgradeSong(song: Stored, beside: StoredBeside = {}): SongRecords {
  return upgrade(songSchema, song, beside);
}

/** The same for a song with no id, as in the first release's export. */
export function upgradeSongFields(song: Stored, beside: StoredBeside = {}): SongFields {
  return upgrade(songFieldsSchema, song, beside).song;
}
