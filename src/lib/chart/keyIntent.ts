import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song, SongFields } from "@/lib/model/song";
import { isSameKey, readKey, shiftKey, storedKey, type Key } from "@/lib/music/key";
import {
  distance,
  keyAndCapoOf,
  songKey,
  type ChartSource,
  type TransposeAndCapo,
} from "./keyAndCapo";
import { pitchMove } from "./pitchMove";
import { withReading } from "./reading";

/** Everything that decides what a song sounds in. */
export interface SongRecords<Fields extends SongFields = Song> {
  song: Fields;
  remembered: PerfState;
  /** Its entries in every setlist, in Recently deleted, and among the requests on stage. */
  entries: SetlistEntry[];
}

/** What the user meant. An `entry` is an index into the entries, and null is the song itself. */
export type KeyIntent<Fields extends SongFields = Song> =
  /** Sets the remembered transpose, which moves the song in every setlist too. */
  | { kind: "transpose"; transpose: number }
  | { kind: "pickKey"; key: Key; entry: number | null }
  | { kind: "pickCapo"; fret: number; entry: number | null }
  | { kind: "returnToPickedKeys"; entries: number[] }
  /** The entry gives up its own key and capo. */
  | { kind: "followSong"; entry: number }
  /** Names the song's original key, or confirms a guess. */
  | { kind: "nameKey"; key: Key }
  /** Some chords were changed on stage. The song is still read, and its key named, as before. */
  | ({ kind: "changeChords" } & Pick<SongFields, "body" | "germanNames">)
  /**
   * A new version of the song, or of what it remembers. An entry with no key follows the user's own
   * revision. Every entry keeps its key and capo when someone else's is taken in.
   */
  | { kind: "revise" | "takeIn"; fields: Partial<Fields>; remembered?: Partial<PerfState> };

/** One copy or version of a song, with what is remembered for it. */
export interface SongCopy {
  song: ChartSource;
  remembered: TransposeAndCapo;
}

/** The same object if the change changes nothing, so that callers can tell what to save. */
function changed<Value extends object>(value: Value, change: Partial<Value>): Value {
  const names = Object.keys(change) as (keyof Value)[];
  return names.every((name) => value[name] === change[name]) ? value : { ...value, ...change };
}

/** An entry that is `shift` semitones above the song's key, and was picked at `picked` above it. */
function entryAt(
  entry: SetlistEntry,
  { song, remembered }: SongCopy,
  shift: number,
  picked = shift,
): SetlistEntry {
  const original = songKey(song);
  if (!original) return entry;
  const nameAt = (semitones: number, stored: string | null): string => {
    const key = shiftKey(original, semitones);
    return stored !== null && isSameKey(readKey(stored), key) ? stored : storedKey(key);
  };
  return changed(entry, {
    keyOverride: nameAt(shift - remembered.transpose, entry.keyOverride),
    pickedKey: nameAt(picked, entry.pickedKey),
  });
}

/** How far above the song's key an entry sounds and was picked, and its capo. */
function placeOf(
  entry: SetlistEntry,
  { song, remembered }: SongCopy,
): { shift: number; picked: number; capo: number } {
  const { original, driftedFrom, shift, capo } = keyAndCapoOf(song, remembered, entry);
  return { shift, picked: original && driftedFrom ? distance(original, driftedFrom) : shift, capo };
}

/** `move` is how far `to` sounds above `from`. An entry gains no key that it does not need. */
function keepPitch(entry: SetlistEntry, from: SongCopy, to: SongCopy, move: number): SetlistEntry {
  if (!songKey(from.song)) return entry;
  const { shift, picked } = placeOf(entry, from);
  const follows = entry.keyOverride === null && (shift - move - to.remembered.transpose) % 12 === 0;
  return follows ? entry : entryAt(entry, to, shift - move, picked - move);
}

function keepCapo(entry: SetlistEntry, from: SongCopy, to: SongCopy): SetlistEntry {
  const { capo } = placeOf(entry, from);
  return capo === placeOf(entry, to).capo ? entry : { ...entry, capoOverride: capo };
}

/** The entry that has the same pitches and capo on another copy, however that is named or written. */
export function carryEntry(entry: SetlistEntry, from: SongCopy, to: SongCopy): SetlistEntry {
  return keepCapo(keepPitch(entry, from, to, pitchMove(from.song, to.song)), from, to);
}

/** The entry with its key and capo stated, so that it sounds the same with nothing remembered. */
export function pinEntry(entry: SetlistEntry, copy: SongCopy): SetlistEntry {
  const { shift, capo } = placeOf(entry, copy);
  const untouched = { song: copy.song, remembered: { transpose: 0, capo: null } };
  return changed(entryAt(entry, untouched, shift), { capoOverride: capo });
}

function revise<Fields extends SongFields>(
  before: SongRecords<Fields>,
  intent: Extract<KeyIntent<Fields>, { fields: unknown }>,
): SongRecords<Fields> {
  const song = withReading(changed(before.song, intent.fields));
  const move = song === before.song ? 0 : pitchMove(before.song, song);
  // What was remembered would otherwise hide the new key or the new default capo.
  const remembered = changed(before.remembered, {
    ...(move % 12 !== 0 && { transpose: 0 }),
    ...(song.defaultCapo !== before.song.defaultCapo && { capo: null }),
    ...intent.remembered,
  });
  const after = { song, remembered };
  const entries = before.entries.map((entry) => {
    if (intent.kind === "takeIn")
      return keepCapo(keepPitch(entry, before, after, move), before, after);
    return entry.keyOverride === null ? entry : keepPitch(entry, before, after, move);
  });
  return { ...after, entries };
}

/**
 * The one function that changes a key or capo. Nothing sounds different unless the intent asks for
 * that. The entries keep their order, and a record that does not change is the same object.
 */
export function applyKeyIntent<Fields extends SongFields>(
  records: SongRecords<Fields>,
  intent: KeyIntent<Fields>,
): SongRecords<Fields> {
  const { song, remembered, entries } = records;
  const withEntries = (
    chosen: number[],
    change: (entry: SetlistEntry) => SetlistEntry,
  ): SongRecords<Fields> => {
    const indexes = new Set(chosen);
    return {
      ...records,
      entries: entries.map((entry, index) => (indexes.has(index) ? change(entry) : entry)),
    };
  };

  switch (intent.kind) {
    case "transpose":
      return {
        song,
        remembered: changed(remembered, { transpose: intent.transpose }),
        // An entry that does not know which key was picked notes the one that it is about to leave.
        entries: entries.map((entry) =>
          entry.keyOverride && !entry.pickedKey ? keepPitch(entry, records, records, 0) : entry,
        ),
      };
    case "pickKey": {
      const original = songKey(song);
      if (!original) return records;
      const shift = distance(original, intent.key);
      return intent.entry === null
        ? applyKeyIntent(records, { kind: "transpose", transpose: shift })
        : withEntries([intent.entry], (entry) => entryAt(entry, records, shift));
    }
    case "pickCapo":
      return intent.entry === null
        ? { ...records, remembered: changed(remembered, { capo: intent.fret }) }
        : withEntries([intent.entry], (entry) => changed(entry, { capoOverride: intent.fret }));
    case "returnToPickedKeys":
      return withEntries(intent.entries, (entry) =>
        entry.pickedKey === null ? entry : entryAt(entry, records, placeOf(entry, records).picked),
      );
    case "followSong":
      return withEntries([intent.entry], (entry) =>
        changed(entry, { keyOverride: null, pickedKey: null, capoOverride: null }),
      );
    case "nameKey": {
      const fields = { ...song, key: storedKey(intent.key), keyConfirmed: true };
      return revise(records, { kind: "revise", fields });
    }
    case "changeChords": {
      const read = withReading(song);
      const germanNames = intent.germanNames ?? read.germanNames;
      return { ...records, song: { ...read, body: intent.body, germanNames } };
    }
    case "revise":
    case "takeIn":
      return revise(records, intent);
  }
}
