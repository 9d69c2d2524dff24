import { clashesWithKey, fitsKey, guessKey, scoreKey, type Harmony } from "@/lib/music/guessKey";
import { isSameKey, keyOf, shiftKey, type Key } from "@/lib/music/key";
import { shorterWay } from "@/lib/music/note";
import { settleKey } from "@/lib/music/settleKey";
import type { SymbolTable, WrittenRegion } from "../chords/symbolTable";
import type { StatedFields } from "../classify/readFields";
import type { KeyRegion, ParsedSong, SongSymbol } from "../parsedSong";
import { harmonyOfRegions } from "./harmony";
import type { NamedSymbols } from "./resolveNames";

export interface ResolvedKeys {
  /** The opening key, as the text names it and as the chords are written. */
  named: Key | null;
  opening: Key | null;
  harmony: Harmony;
  regions: KeyRegion[];
  /** Each with the key and the transposition of its region. */
  symbols: SongSymbol[];
  /** Whether the named key is the one heard with the capo on, and not that of the shapes. */
  namesSound: boolean;
  tunedDown: ParsedSong["tunedDown"];
}

/** The harmony of the key regions from `start` up to `end`. */
type HarmonyIn = (start: number, end: number) => Harmony;

/** How much better another reading of a named key must score before it replaces the usual one. */
const CLEARLY_BETTER = 1.5;

/** Of the distances by which a named key may lie above the written chords, the one that fits. */
function bestOffset(key: Key, offsets: number[], harmony: Harmony): number {
  let best = offsets[0] ?? 0;
  if (offsets.length === 1 || fitsKey(harmony, shiftKey(key, -best))) return best;
  let bestScore = scoreKey(harmony, shiftKey(key, -best)) + CLEARLY_BETTER;
  for (const offset of offsets) {
    const score = scoreKey(harmony, shiftKey(key, -offset));
    if (score > bestScore) [best, bestScore] = [offset, score];
  }
  return best;
}

/**
 * The key that the opening chords are written in, and how far the named key lies above it. Beside
 * capo 2, "{key: E}" over chords that fit only Em names their tonic, and not a raised D.
 */
function findOpening(
  named: Key | null,
  offsets: number[],
  harmony: Harmony,
): { opening: Key | null; offset: number } {
  if (!named) return { opening: guessKey(harmony), offset: 0 };
  const usual = offsets[0] ?? 0;
  const offset = bestOffset(named, offsets, harmony);
  const opening = shiftKey(named, -offset);
  if (offset === usual) return { opening, offset };
  const minor = shiftKey(keyOf(named.tonic, true), -usual);
  const namesMinor = !fitsKey(harmony, opening) && fitsKey(harmony, minor);
  return namesMinor ? { opening: minor, offset: usual } : { opening, offset };
}

/** A first `{key}` that comes late names the whole song, unless the chords before it disagree. */
function namesOpening(key: Key, before: Harmony, after: Harmony): boolean {
  const guess = guessKey(before);
  if (!guess || after.triads.length === 0) return true;
  return scoreKey(before, key) + CLEARLY_BETTER > scoreKey(before, guess);
}

/** The key after "Key change" or "up a tone": as far as the text says, unless the chords show another. */
function announcedKey(before: Key, semitones: number, harmony: Harmony): Key {
  const stated = shiftKey(before, semitones);
  if (fitsKey(harmony, stated) || (semitones !== 0 && !clashesWithKey(harmony, stated)))
    return stated;
  const usual = [1, 2].map((step) => shiftKey(before, step)).find((key) => fitsKey(harmony, key));
  return usual ?? (clashesWithKey(harmony, stated) ? (guessKey(harmony) as Key) : stated);
}

/** Carries each key on to the regions after it. `changes` holds the keys that regions name. */
function followChanges(
  regions: WrittenRegion[],
  changes: (Key | null)[],
  opening: Key | null,
  harmonyIn: HarmonyIn,
): KeyRegion[] {
  let current: Key | null = null;
  let transposeAtKey = regions[0]?.transpose ?? 0;
  return regions.map(({ transpose, announced, capo }, index) => {
    const before = current ?? opening;
    const unnamed =
      before && announced !== null && index > 0 && transpose === regions[index - 1]?.transpose;
    const key =
      changes[index] ??
      (unnamed ? announcedKey(before, announced, harmonyIn(index, index + 1)) : null);
    // In "{transpose: 2} {key: A}" after a region in G, the key only names the result.
    if (key && !(before && isSameKey(key, shiftKey(before, transpose - transposeAtKey)))) {
      transposeAtKey = transpose;
      current = isSameKey(key, opening) ? null : key;
    }
    return { key: current, move: transpose, capo };
  });
}

/** Works out the key that each region of the song is written in. */
export function resolveKeys(
  table: SymbolTable,
  { dialect, symbols }: NamedSymbols,
  stated: StatedFields,
): ResolvedKeys {
  const harmonyIn: HarmonyIn = (start, end) => harmonyOfRegions(table, symbols, start, end);
  const keys = table.regions.map(
    ({ named }, index) => named && settleKey(named, dialect, harmonyIn(index, index + 1)),
  );
  let writtenIn: Key | null = null;
  const regions = table.regions.map((region, index): WrittenRegion => {
    const { target, transpose, capo } = region;
    writtenIn = keys[index] ?? writtenIn ?? (target && guessKey(harmonyIn(0, index + 1)));
    const wanted = target && writtenIn && settleKey(target, dialect, harmonyIn(index, index + 1));
    const toTarget = wanted && writtenIn ? shorterWay(wanted.pitch - writtenIn.pitch) : 0;
    return { ...region, transpose: toTarget + transpose + capo };
  });
  const nextChange = (from: number): number => {
    const found = regions.findIndex(
      ({ named, announced }, index) =>
        index >= from && (named || (announced !== null && index > 0)),
    );
    return found < 0 ? regions.length : found;
  };
  const first = nextChange(0);
  const late =
    keys[first] &&
    first > 0 &&
    !namesOpening(keys[first], harmonyIn(0, first), harmonyIn(first, regions.length));
  const named = late ? null : (keys[first] ?? null);
  const end = named ? nextChange(first + 1) : first;
  const harmony = harmonyIn(0, end);

  const move = regions[0]?.transpose ?? 0;
  const lift = move + (stated.fields.capo ?? 0);
  const untuned = stated.keyHeader === "sounding" ? [lift, 0] : [0, lift, move];
  const offsets = [...new Set([...untuned, lift - stated.tuning])];
  const { opening, offset } = findOpening(named, offsets, harmony);
  const changes = keys.map((key, index) =>
    key && index >= end
      ? shiftKey(key, -bestOffset(key, [offset, ...offsets], harmonyIn(index, index + 1)))
      : null,
  );
  const resolved = followChanges(regions, changes, opening, harmonyIn);
  return {
    named,
    opening,
    harmony,
    regions: resolved,
    symbols: symbols.map((each, at) => {
      const region = resolved[table.symbols[at]?.region ?? 0] as KeyRegion;
      return region.key || region.move || region.capo ? { ...each, ...region } : each;
    }),
    namesSound: offset !== 0 && offset !== move,
    tunedDown: untuned.includes(offset) ? 0 : stated.tuning,
  };
}
