/**
 * A spelt note, as its place on the line of fifths: F is -1, C is 0, G is 1, F♯ is 6, B♭ is -2.
 * An interval is then a subtraction, and it keeps its spelling when added to another note.
 */
export type Note = number;

export const F_NATURAL: Note = -1;
export const B_NATURAL: Note = 5;
export const B_FLAT: Note = -2;
/** Seven fifths up is the same letter, a semitone higher. */
export const SHARPEN = 7;

const FIFTH = 7;
const G_FLAT: Note = -6;
const A_SHARP: Note = 10;

/** From 0 to 11. The `| 0` keeps it an integer, which an interpreter stores without allocating. */
export function wrapOctave(semitones: number): number {
  return (((semitones % 12) + 12) % 12) | 0;
}

/** The pitch class, with C as 0. */
export function pitchOf(note: Note): number {
  return wrapOctave(note * FIFTH);
}

/** The one spelling of a pitch among the twelve notes that start at `flattest`. */
export function spellFrom(flattest: Note, pitch: number): Note {
  return flattest + wrapOctave(pitch * FIFTH - flattest);
}

/** The same for a note. Twelve fifths up is the same pitch, so F♯ from G♭ is G♭. */
export function respellFrom(flattest: Note, note: Note): Note {
  return flattest + wrapOctave(note - flattest);
}

export function withSharps(note: Note): Note {
  return respellFrom(F_NATURAL, note);
}

export function withFlats(note: Note): Note {
  return respellFrom(G_FLAT, note);
}

/** Double accidentals, E♯, B♯, C♭ and F♭ become their plain equals. */
export function simplify(note: Note): Note {
  if (note > A_SHARP) return withSharps(note);
  return note < G_FLAT ? withFlats(note) : note;
}

/** The letter's place in F C G D A E B. */
export function letterOf(note: Note): number {
  return (((note + 1) % 7) + 7) % 7;
}

/** Sharps count up and flats down. */
export function accidentalOf(note: Note): number {
  return Math.floor((note + 1) / 7);
}

/** A distance in semitones as musicians write it: +2, −3 or 0. */
export function signed(semitones: number): string {
  return semitones > 0 ? `+${semitones}` : String(semitones).replace("-", "−");
}

/** The same pitch by the shorter way, from 5 semitones down to 6 up. */
export function shorterWay(semitones: number): number {
  return wrapOctave(semitones + 5) - 5;
}
