import type { Quality, WrittenChord } from "./chordGrammar";
import { B_FLAT, B_NATURAL, type Note } from "./note";
import { isBareB, readNote, type WrittenNote } from "./readNote";
import type { Remark } from "./readWord";
import { ACCENTED_DO_RE_MI, DO_RE_MI, GERMAN, LETTERS, type Alphabet } from "./writeNote";

/** How one chart names its notes. No single chord can tell: it takes all of them. */
export interface Dialect {
  bareBIsFlat: boolean;
  /** A lowercase root with no m, such as `e` or `a7`, is a minor chord. */
  lowercaseIsMinor: boolean;
  /** The chart is clearly in letters, so `Do7` is D diminished and `la` is a word. */
  lettersOnly: boolean;
  /** How the chart would write a new note where it has a letter, and where it has Do-Re-Mi. */
  letters: Alphabet;
  solfege: Alphabet;
  /** Whichever of those two it mostly uses. */
  main: Alphabet;
}

/** A chord whose notes are settled. */
export interface Chord {
  kind: "chord";
  written: WrittenChord;
  root: Note | null;
  bass: Note | null;
  quality: Quality;
  /** Only its letter case says that it is minor. */
  impliedMinor: boolean;
}

const D_LETTER = readNote("D");

function isH({ text }: WrittenNote): boolean {
  return text === "H" || text === "h";
}

function letterAlphabet(notes: WrittenNote[], markedGerman: boolean): [Alphabet, boolean] {
  let [usesH, usesB, germanFlat, spelt] = [false, false, false, false];
  let flatB: WrittenNote | null = null;
  for (const written of notes) {
    if (written.family === "spelt") {
      spelt = true;
      germanFlat ||= /^(?:Es|As|Des)$/i.test(written.text);
    }
    if (written.note === B_NATURAL) {
      usesH ||= isH(written);
      usesB ||= isBareB(written);
    } else if (written.note === B_FLAT && written.family !== "solfege") flatB = written;
  }
  const bareBIsFlat = markedGerman || ((usesH || germanFlat) && !flatB);
  const { naturals } = usesH || bareBIsFlat ? GERMAN : LETTERS;
  const longFlat = flatB?.family === "spelt" ? "Bes" : LETTERS.bFlat;
  return [{ naturals, spelt, bFlat: bareBIsFlat && usesB ? "B" : longFlat }, bareBIsFlat];
}

/** `chords` are the chart's distinct chords, and `tonics` the keys that it names. */
export function findDialect(
  chords: WrittenChord[],
  tonics: WrittenNote[],
  markedGerman: boolean,
): Dialect {
  const notes = [...tonics];
  let [letters, solfege, sureSolfege, capitals, bareLowercase, minors] = [0, 0, 0, 0, 0, 0];
  for (const { root, bass, quality } of chords) {
    if (bass) notes.push(bass);
    if (!root) continue;
    notes.push(root);
    const lowercase = root.casing === "lower";
    if (root.family !== "solfege") letters++;
    else solfege++;
    if (root.family === "solfege" && !lowercase && root.text !== "Do") sureSolfege++;
    if (!lowercase) capitals++;
    if (quality === "minor") minors++;
    else if (lowercase && quality !== "open") bareLowercase++;
  }
  const [alphabet, bareBIsFlat] = letterAlphabet(notes, markedGerman);
  const accented = solfege > 0 && notes.some(({ text }) => /^ré/i.test(text));
  const syllables = accented ? ACCENTED_DO_RE_MI : DO_RE_MI;
  const german = alphabet.naturals === GERMAN.naturals;
  return {
    bareBIsFlat,
    lowercaseIsMinor: german || (capitals > 0 && bareLowercase > minors),
    lettersOnly: sureSolfege === 0 && letters > solfege + 1,
    letters: alphabet,
    solfege: syllables,
    main: solfege > letters ? syllables : alphabet,
  };
}

export function settleNote(written: WrittenNote, dialect: Dialect): Note {
  return dialect.bareBIsFlat && isBareB(written) ? B_FLAT : written.note;
}

export function settleChord(written: WrittenChord, dialect: Dialect): Chord | Remark {
  const { root, bass, suffix, quality } = written;
  if (dialect.lettersOnly && root?.family === "solfege") {
    if (root.casing === "lower" && suffix === "") return { kind: "mark", text: written.text };
    if (root.text === "Do" && /^7?$/.test(suffix)) {
      const diminished = { root: D_LETTER, suffix: `o${suffix}`, quality: "diminished" } as const;
      return settleChord({ ...written, ...diminished }, dialect);
    }
  }
  const impliedMinor =
    dialect.lowercaseIsMinor &&
    root?.casing === "lower" &&
    (quality === "major" || quality === "dominant");
  return {
    kind: "chord",
    written,
    root: root && settleNote(root, dialect),
    bass: bass && settleNote(bass, dialect),
    quality: impliedMinor ? "minor" : quality,
    impliedMinor,
  };
}

/** The suffix as typed, with the m that a lowercase minor leaves out. */
export function fullSuffix({ written, impliedMinor }: Chord): string {
  return (impliedMinor ? "m" : "") + written.suffix.trimStart();
}
