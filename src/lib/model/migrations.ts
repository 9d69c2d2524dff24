import * as v from "valibot";
import { plainEntry, setlistSchema, type Setlist } from "./setlist";
import { BLANK_DETAILS, songSchema, type Song } from "./song";

/** The version of everything that the app stores and exports. */
export const FORMAT = 2;

/** The JSON text of a document or a preference: its data, and the format that the data is in. */
export const versionedSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.number(), data: v.optional(v.unknown()) }),
);

/** Turns data of an older format into today's, at once or as a promise. It throws on damaged data. */
export type Upgrade = (data: unknown, format: number) => unknown;

/** The names that format 1 stored for a setlist that the user had not named. */
const FORMAT_ONE_UNTITLED = [
  "Untitled setlist",
  "Setlist sin nombre",
  "Repertório sem nome",
  "Unbenannte Setlist",
  "Setlist sans nom",
  "Scaletta senza nome",
  "名称未設定",
  "Setlist tanpa nama",
];

/** Adds the fields that format 1 lacked. `upgradeSongFields` then fits them to today's reader. */
export function readFormatOneSong(data: unknown): Song {
  return v.parse(songSchema, { ...BLANK_DETAILS, ...v.parse(v.looseObject({}), data) });
}

export function readFormatOneSetlist(data: unknown): Setlist {
  const entries = v.array(v.looseObject({ id: v.string(), songId: v.string() }));
  const setlist = v.parse(v.looseObject({ name: v.string(), entries }), data);
  return v.parse(setlistSchema, {
    ...setlist,
    name: FORMAT_ONE_UNTITLED.includes(setlist.name) ? "" : setlist.name,
    entries: setlist.entries.map((entry) => ({ ...plainEntry(entry.id, entry.songId), ...entry })),
  });
}

/** Format 1's capo display becomes the part. A setting that is absent takes its default. */
export const upgradeSettings: Upgrade = (data) => {
  const { capoDisplay = "shapes", ...settings } = v.parse(v.looseObject({}), data);
  return { ...settings, part: capoDisplay === "shapes" ? "guitar" : capoDisplay };
};
