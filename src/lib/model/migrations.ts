import * as v from "valibot";
import { daySchema, plainEntry, setlistSchema, type Setlist } from "./setlist";

/** The version of everything that the app stores and exports. */
export const FORMAT = 3;

/** The JSON text of a document or a preference: its data, and the format that the data is in. */
export const versionedSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.number(), data: v.optional(v.unknown()) }),
);

/** A record as it was stored or exported, and the format that it is in. */
export interface Stored<Data = unknown> {
  format: number;
  data: Data;
}

/** Turns data of an older format into today's. It throws on damaged data. */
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

const oldSetlistSchema = v.looseObject({
  name: v.string(),
  // Earlier formats let a day such as 30 February in.
  date: v.fallback(v.nullable(daySchema), null),
  entries: v.array(v.looseObject({})),
});

/** A setlist in today's shape. `upgradeSong` settles its entries' keys. It throws on damaged data. */
export function upgradeSetlist(data: unknown, format: number): Setlist {
  const setlist = v.parse(oldSetlistSchema, data);
  return v.parse(setlistSchema, {
    ...setlist,
    name: format === 1 && FORMAT_ONE_UNTITLED.includes(setlist.name) ? "" : setlist.name,
    entries: setlist.entries.map((item) => ({ ...plainEntry("", ""), ...item })),
  });
}

/** Format 1's capo display becomes the part. A setting that is absent takes its default. */
export const upgradeSettings: Upgrade = (data, format) => {
  if (format > 1) return data;
  const { capoDisplay = "shapes", ...settings } = v.parse(v.looseObject({}), data);
  return { ...settings, part: capoDisplay === "shapes" ? "guitar" : capoDisplay };
};
