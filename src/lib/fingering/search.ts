import {
  FEWEST_STRINGS,
  type Fingering,
  holdFrets,
  MUTED,
  notesOf,
  OPEN,
  TUNINGS,
} from "./fingering";
import { hasNote, type NoteSet, noteSet, sizeOf, withoutNote } from "./noteSet";
import { isPowerChord, soundsTarget, type Target } from "./target";

const FRETS = Array.from({ length: 13 }, (_, fret) => fret);
/** How many frets apart two fingers can be. */
const REACH = 3;
/** A guitar chord's bass is on one of its three lowest strings. */
const LAST_BASS_STRING = 2;

function fretsSounding(open: number, notes: NoteSet): number[] {
  return FRETS.filter((fret) => hasNote(notes, open + fret));
}

/**
 * On a guitar, the finger on the bass can damp the string beside it, and the strum can stop short.
 * A ukulele sounds every string, but may damp one in a power chord, as in 3x11 for B♭5.
 */
function mayMute(frets: number[], target: Target): boolean {
  if (target.lowest === null) return isPowerChord(target) && !frets.includes(MUTED);
  const sounding = frets.filter((fret) => fret !== MUTED);
  const besideBass = sounding.length === 1 && (frets[frets.length - 1] ?? OPEN) > OPEN;
  return besideBass || sounding.length >= FEWEST_STRINGS;
}

/** Every way to carry on from `start` to the last string that sounds the chord within one reach. */
function completions(start: number[], target: Target): number[][] {
  const tuning = TUNINGS[target.instrument];
  const choices = tuning.map((open) => fretsSounding(open, target.allowed));
  const frets = [...start];
  const found: number[][] = [];

  /** `missing` is the needed notes not yet sounded. No fret outside `from` to `to` is in reach. */
  function carryOn(missing: NoteSet, from: number, to: number): void {
    const string = frets.length;
    if (sizeOf(missing) > tuning.length - string) return;
    if (string === tuning.length) return void found.push([...frets]);
    const strumEnded =
      target.lowest !== null && string > start.length + 1 && frets[string - 1] === MUTED;
    for (const fret of strumEnded ? [] : (choices[string] as number[])) {
      if (fret !== OPEN && (fret < from || fret > to)) continue;
      const stillMissing = withoutNote(missing, (tuning[string] as number) + fret);
      frets.push(fret);
      if (fret === OPEN) carryOn(stillMissing, from, to);
      else carryOn(stillMissing, Math.max(from, fret - REACH), Math.min(to, fret + REACH));
      frets.pop();
    }
    if (!mayMute(frets, target)) return;
    frets.push(MUTED);
    carryOn(missing, from, to);
    frets.pop();
  }

  const bassFret = start[start.length - 1] ?? OPEN;
  const missing = target.needed & ~noteSet(notesOf(start, target.instrument));
  if (bassFret === OPEN) carryOn(missing, 0, FRETS.length);
  else carryOn(missing, bassFret - REACH, bassFret + REACH);
  return found;
}

/** Each place for the bass note, with the strings below it muted. */
function bassStarts({ instrument, lowest }: Target): number[][] {
  if (lowest === null) return [[]];
  return TUNINGS[instrument]
    .slice(0, LAST_BASS_STRING + 1)
    .flatMap((open, string) =>
      fretsSounding(open, noteSet([lowest])).map((fret) => [...Array(string).fill(MUTED), fret]),
    );
}

/** The root, then its fifth and its octave on the next two strings, and nothing else. */
function powerChord(start: number[], { instrument }: Target): number[] {
  const tuning = TUNINGS[instrument];
  const [root = 0] = notesOf(start, instrument);
  return tuning.map((open, string) => {
    const step = [7, 12][string - start.length];
    return start[string] ?? (step === undefined ? MUTED : root + step - open);
  });
}

/** Works fingerings out from the notes, for slash chords and the rest that the database lacks. */
export function searchFingerings(target: Target): Fingering[] {
  return bassStarts(target)
    .flatMap((start) =>
      isPowerChord(target) && target.lowest === target.root
        ? [powerChord(start, target)]
        : completions(start, target),
    )
    .filter((frets) => soundsTarget(frets, target))
    .flatMap((frets) => holdFrets(frets, null) ?? []);
}
