import {
  FEWEST_STRINGS,
  type Fingering,
  holdFrets,
  MUTED,
  notesOf,
  OPEN,
  reachOf,
  TUNINGS,
} from "./fingering";
import { hasNote, type NoteSet, noteSet } from "./noteSet";
import { soundsTarget, type Target } from "./target";

const FRETS = Array.from({ length: 13 }, (_, fret) => fret);
const WIDEST_REACH = 3;
/** A guitar chord's bass is on one of its three lowest strings. */
const LAST_BASS_STRING = 2;

function fretsSounding(open: number, notes: NoteSet): number[] {
  return FRETS.filter((fret) => hasNote(notes, open + fret));
}

/** The finger on the bass can damp the string beside it, and the strum can stop short. */
function mayMute(frets: number[], { lowest }: Target): boolean {
  if (lowest === null) return false;
  const sounding = frets.filter((fret) => fret !== MUTED);
  const besideBass = sounding.length === 1 && (frets[frets.length - 1] ?? OPEN) > OPEN;
  return besideBass || sounding.length >= FEWEST_STRINGS;
}

/** Every way to carry on from `frets` to the last string, with the chord's notes in one reach. */
function completions(start: number[], target: Target): number[][] {
  const tuning = TUNINGS[target.instrument];
  let partial = [start];
  for (const open of tuning.slice(start.length)) {
    const choices = fretsSounding(open, target.allowed);
    partial = partial.flatMap((frets) => {
      const { lowest, highest } = reachOf(frets);
      const stopped = frets.length > start.length + 1 && frets[frets.length - 1] === MUTED;
      const next = choices.filter(
        (fret) =>
          !stopped &&
          (fret === OPEN ||
            lowest === 0 ||
            (fret >= highest - WIDEST_REACH && fret <= lowest + WIDEST_REACH)),
      );
      if (mayMute(frets, target)) next.push(MUTED);
      return next.map((fret) => [...frets, fret]);
    });
  }
  return partial;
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

function isPowerChord({ root, lowest, allowed }: Target): boolean {
  return lowest === root && allowed === noteSet([root, root + 7]);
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
      isPowerChord(target) ? [powerChord(start, target)] : completions(start, target),
    )
    .filter((frets) => soundsTarget(frets, target))
    .flatMap((frets) => holdFrets(frets, null) ?? []);
}
