import * as v from "valibot";
import { plainEntry } from "./setlist";
import { BLANK_DETAILS } from "./song";

/** The version of everything that the app stores. */
export const FORMAT = 2;

/** The JSON text of a document or a preference: its data, and the format that the data is in. */
export const versionedSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.number(), data: v.optional(v.unknown()) }),
);

/** Turns data stored in an older format into today's. It throws on data that is damaged. */
export type Upgrade = (data: unknown) => unknown;

export const upgradeSong: Upgrade = (data) => {
  const song = v.parse(v.looseObject({ germanNames: v.boolean() }), data);
  return { ...BLANK_DETAILS, ...song, germanNames: song.germanNames || null };
};

export const upgradeSetlist: Upgrade = (data) => {
  const entries = v.array(v.looseObject({ id: v.string(), songId: v.string() }));
  const setlist = v.parse(v.looseObject({ entries }), data);
  return {
    ...setlist,
    entries: setlist.entries.map((entry) => ({ ...plainEntry(entry.id, entry.songId), ...entry })),
  };
};

export const upgradeSettings: Upgrade = (data) => {
  const settings = v.parse(v.looseObject({ capoDisplay: v.string() }), data);
  const part = settings.capoDisplay === "shapes" ? "guitar" : settings.capoDisplay;
  return { ...settings, part, oneColumn: false };
};
