import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { keyAndCapoOf, songKey } from "@/lib/chart/keyAndCapo";
import { applyKeyIntent, type SongRecords } from "@/lib/chart/keyIntent";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { perfStateSchema } from "@/lib/model/perfState";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, readKey, shiftKey, storedKey } from "@/lib/music/key";
import { wrapOctave } from "@/lib/music/note";
import { withEarlierReading, type Findings } from "./earlierReading";

/*
 * Later readers find capos that the first release missed. Written chords beside a capo are shapes,
 * so the same stored fields would now show other chords. These functions keep the shapes. A song
 * gains the capo and key of a fresh import, and where the user had chosen a capo or a setlist's key,
 * the key that was named on stage stays too.
 */

interface Reread<Fields> {
  song: Fields;
  /** How many semitones higher the same text now sounds. */
  capoShift: number;
  /** How far that moved the song's key: the same, or 0 if the text had named the sounding key. */
  keyShift: number;
}

/** What the second release noted at its first start about a song that it read differently. */
export const noteSchema = v.object({
  shift: v.object({
    ...v.entriesFromList(["capoShift", "keyShift", "guessShift", "oldDefaultCapo"], v.number()),
    key: v.nullable(v.string()),
  }),
  remembered: v.pick(perfStateSchema, ["transpose", "capo"]),
});

/**
 * `old` is read as the first release read it, and `found` is what a later reader finds. A song in G
 * whose "Capo on the second fret" was missed becomes a song in A with capo 2.
 */
export function rereadSong<Fields extends SongFields>(
  old: Fields,
  found: Findings,
): Reread<Fields> {
  // Format 1 stored false where the user had not chosen.
  const germanNames = old.germanNames || null;
  const parsed = parsedOf({ body: old.body, germanNames });
  const oldCapo = old.reading?.capo ?? 0;
  const capo = oldCapo || found.capo;
  // A default capo that the user typed has always been counted from sounding chords.
  const chordsSound = old.defaultCapo > 0 || parsed.writtenChords === "sounding";
  const writtenChords = capo !== oldCapo && chordsSound ? "sounding" : old.writtenChords;
  const capoShift = writtenChords === "shapes" ? capo - oldCapo : 0;

  const stated = fieldsFromText(parsed, writtenChords);
  const oldKey = readKey(old.key ?? "");
  const keyShift = oldKey && isSameKey(oldKey, readKey(stated.key ?? "")) ? 0 : capoShift;
  const key = oldKey && keyShift !== 0 ? storedKey(shiftKey(oldKey, keyShift)) : old.key;
  const song = {
    ...old,
    artist: old.artist || (stated.artist ?? ""),
    key: key ?? (found.guessedKey ? null : (stated.key ?? null)),
    tempoBpm: old.tempoBpm ?? stated.tempoBpm ?? null,
    durationSec: old.durationSec ?? stated.durationSec ?? null,
    defaultCapo: old.defaultCapo + capoShift,
    writtenChords,
    germanNames,
  };
  return { song: withEarlierReading(song, { ...found, capo }), capoShift, keyShift };
}

/** The records with the reread song, where each key and capo that the user chose shows as before. */
export function keepChoices<Fields extends SongFields>(
  old: SongRecords<Fields>,
  { song, capoShift, keyShift }: Reread<Fields>,
): SongRecords<Fields> {
  const original = songKey(song);
  let records = { ...old, song };

  function keepNameAndShapes(entry: number | null): void {
    const inForce = (of: SongRecords<Fields>): { shift: number; capo: number } =>
      keyAndCapoOf(of.song, of.remembered, of.entries[entry ?? -1] ?? null);
    const shift = inForce(old).shift - keyShift;
    const fret = wrapOctave(inForce(old).capo + capoShift - keyShift);
    if (original && (inForce(records).shift - shift) % 12 !== 0)
      records = applyKeyIntent(records, { kind: "pickKey", key: shiftKey(original, shift), entry });
    if (inForce(records).capo !== fret)
      records = applyKeyIntent(records, { kind: "pickCapo", fret, entry });
  }

  if (old.remembered.capo !== null) keepNameAndShapes(null);
  old.entries.forEach(({ keyOverride, capoOverride }, index) => {
    if (keyOverride !== null || capoOverride !== null) keepNameAndShapes(index);
  });
  return records;
}

/** The same from the second release's note, since the song itself may have been edited after it. */
export function keepNotedChoices<Fields extends SongFields>(
  stored: SongRecords<Fields>,
  { shift, remembered }: v.InferOutput<typeof noteSchema>,
): SongRecords<Fields> {
  const key = readKey(shift.key ?? "");
  const oldKey = key && storedKey(shiftKey(key, -shift.keyShift - shift.guessShift));
  const old = {
    song: { ...stored.song, key: oldKey, defaultCapo: shift.oldDefaultCapo },
    remembered: { ...stored.remembered, ...remembered },
    entries: stored.entries,
  };
  const song = {
    ...stored.song,
    key: shift.key,
    defaultCapo: shift.oldDefaultCapo + shift.capoShift,
  };
  return keepChoices(old, { ...shift, song });
}
