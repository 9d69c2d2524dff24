import { settleNote, type Dialect } from "./dialect";
import { scoreKey, type Harmony } from "./guessKey";
import { keyOf, type Key, type WrittenKey } from "./key";
import { simplify } from "./note";

/** A key's name as one chart means it. A lowercase key is minor in German and major when typed in haste, so the chords decide. */
export function settleKey(written: WrittenKey, dialect: Dialect, harmony: Harmony): Key {
  const tonic = simplify(settleNote(written.tonic, dialect));
  if (written.minor !== null || written.tonic.casing !== "lower")
    return keyOf(tonic, written.minor ?? false);
  const [major, minor] = [keyOf(tonic, false), keyOf(tonic, true)];
  return scoreKey(harmony, minor) > scoreKey(harmony, major) ? minor : major;
}
