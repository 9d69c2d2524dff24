import * as v from "valibot";
import { perfStateSchema, UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { setlistSchema, type Setlist } from "@/lib/model/setlist";
import { songFieldsSchema, type SongFields } from "@/lib/model/song";

const SONG_FIELDS = Object.keys(songFieldsSchema.entries);
const REMEMBERED_FIELDS = Object.keys(perfStateSchema.entries);
/** These say which copy of a setlist it is, and not what is played. */
const SETLIST_BOOKKEEPING = new Set(["id", "createdAt", "updatedAt", "sentAt", "pickedKey"]);

/** Every field counts. Line ends do not, since the same file differs in them between computers. */
function songContents(song: SongFields): string {
  const body = song.body.replace(/\r\n?/g, "\n").trimEnd();
  return JSON.stringify({ ...song, body }, SONG_FIELDS);
}

const contentsOfSongs = new WeakMap<SongFields, string>();

/** Two songs are the same when this is. It is worked out once for each song. */
export function songFingerprint(song: SongFields): string {
  const contents = contentsOfSongs.get(song) ?? songContents(song);
  contentsOfSongs.set(song, contents);
  return contents;
}

export function isSameRemembered(one: Partial<PerfState>, other: Partial<PerfState>): boolean {
  const [first, second] = [one, other].map((state) =>
    JSON.stringify({ ...UNTOUCHED, ...state }, REMEMBERED_FIELDS),
  );
  return first === second;
}

/** Two setlists are the same when this is. The schema puts the fields in one order. */
export function setlistFingerprint(setlist: Setlist): string {
  return JSON.stringify(v.parse(setlistSchema, setlist), (name, value: unknown) =>
    SETLIST_BOOKKEEPING.has(name) ? undefined : value,
  );
}
