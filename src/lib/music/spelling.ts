import { applySpelling, usualTonic, type Key } from "./key";
import type { Spelling } from "./notation";
import { respellFrom, simplify, type Note } from "./note";

/** A scale is seven neighbours on the line of fifths, starting this far from its tonic. */
const MAJOR_SCALE_START = -1;
const MINOR_SCALE_START = -4;
/** Beyond ♭1 and ♯2, an interval only says that the key and the chord were spelt on different sides. */
const FLATTEST_INTERVAL = -7;
const SHARPEST_INTERVAL = 9;
const [MINOR_THIRD, FIFTH, MAJOR_THIRD] = [-3, 1, 4];
const TRIAD = [MINOR_THIRD, FIFTH, MAJOR_THIRD];

/** A note of the key's scale takes the scale's spelling, however it was typed. */
export function intervalInKey(note: Note, key: Key): Note {
  const interval = note - key.tonic;
  const start = key.minor ? MINOR_SCALE_START : MAJOR_SCALE_START;
  const inScale = respellFrom(start, interval);
  if (inScale < start + 7) return inScale;
  if (interval >= FLATTEST_INTERVAL && interval <= SHARPEST_INTERVAL) return interval;
  return respellFrom(-5, interval);
}

/**
 * Moves a note of a chart in `key`, and spells it as the new key or the fixed setting would. A bass
 * on the third or fifth of its `root` is spelt from that: B/D♯, never B/E♭.
 */
export function moveNote(
  note: Note,
  key: Key,
  semitones: number,
  spelling: Spelling,
  root = note,
): Note {
  if (semitones % 12 === 0) return applySpelling(note, spelling);
  const tonic = usualTonic(key.pitch + semitones, key.minor);
  const moved = simplify(tonic + intervalInKey(note, key));
  const movedRoot = simplify(tonic + intervalInKey(root, key));
  const fromRoot = respellFrom(MINOR_THIRD, moved - movedRoot);
  return applySpelling(TRIAD.includes(fromRoot) ? simplify(movedRoot + fromRoot) : moved, spelling);
}
