import type { Quality, WrittenChord } from "./chordGrammar";
import { B_FLAT, B_NATURAL, SHARPEN, type Note } from "./note";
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
  /** It has chords such as `Co`, so among letters even a bare `Do` is D diminished. */
  writesDimAsO: boolean;
  /** How the chart would write a new note where it has a letter, and where it has Do-Re-Mi. */
  letters: Alphabet;
  solfege: Alphabet;
  /** Whichever of those two it mostly uses. */
  main: Alphabet;
  /**
   * For a chart in numbers, what they count from: the major tonic ("6m 4 1 5"), the minor tonic on
   * the major scale ("1m b6 b3 b7"), or the minor tonic on its own scale ("1m 6 3 7").
   */
  numbers: "major" | "minor" | "minorScale" | null;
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

/** How many of a chart's distinct chords are written in each way. */
interface Census {
  /** The notes whose names tell something about the chart. */
  notes: WrittenNote[];
  letters: number;
  solfege: number;
  sureSolfege: number;
  capitals: number;
  plainLowercase: number;
  minors: number;
  lowercaseMinors: number;
  circles: number;
}

const GERMAN_FLAT = /^(?:Es|As|Des)$/;
const FLAT_OR_WORD = /^(?:es|as|des)$/;
const SHORT_SUS = /^[24]/;

/** "As4" may be Asus4, and "es" a word, so neither shows that a chart is in German. */
function isDoubtfulFlat({ root, suffix }: WrittenChord): boolean {
  if (root?.family !== "spelt") return false;
  return FLAT_OR_WORD.test(root.text) || (root.text.length === 2 && SHORT_SUS.test(suffix));
}

/** Every chart in letters writes C, F♯ and E♭ alike. They differ on B and B♭. */
function isTelling({ family, note }: WrittenNote): boolean {
  return family !== "letter" || note === B_NATURAL || note === B_FLAT;
}

function findLetters(
  chordNotes: WrittenNote[],
  tonics: WrittenNote[],
  germanNames: boolean | null,
  lowercaseMinors: boolean,
): Pick<Dialect, "letters" | "bareBIsFlat"> {
  const notes = chordNotes.concat(tonics);
  const naturals = notes.filter(({ note, family }) => note === B_NATURAL && family === "letter");
  const spelt = notes.filter(({ family }) => family === "spelt");
  const flat = notes.find(({ note, family }) => note === B_FLAT && family !== "solfege");
  const usesH = naturals.some(({ text }) => text === "H" || text === "h");
  const german = usesH || spelt.some(({ text }) => GERMAN_FLAT.test(text));
  const bareBIsFlat = germanNames ?? (german && !flat);
  const longFlat = flat?.family === "spelt" ? "Bes" : LETTERS.bFlat;
  const letters = {
    naturals: (usesH || bareBIsFlat || lowercaseMinors ? GERMAN : LETTERS).naturals,
    // "Do = Bes" over chords such as Bb says nothing of how the chords are spelt.
    spelt: spelt.length > 0 && (german || chordNotes.some(({ family }) => family === "spelt")),
    bFlat: bareBIsFlat && naturals.some(isBareB) ? GERMAN.bFlat : longFlat,
  };
  return { letters, bareBIsFlat };
}

function takeCensus(chords: WrittenChord[]): Census {
  const census: Census = {
    notes: [],
    letters: 0,
    solfege: 0,
    sureSolfege: 0,
    capitals: 0,
    plainLowercase: 0,
    minors: 0,
    lowercaseMinors: 0,
    circles: 0,
  };
  chords.forEach((chord) => {
    const { root, bass, quality, suffix } = chord;
    if (root?.family === "number") return;
    if (bass && isTelling(bass)) census.notes.push(bass);
    if (!root || (root.family === "spelt" && isDoubtfulFlat(chord))) return;
    if (isTelling(root)) census.notes.push(root);
    const lowercase = root.casing === "lower";
    if (root.family !== "solfege") census.letters++;
    else {
      census.solfege++;
      if (!lowercase && root.text !== "Do") census.sureSolfege++;
    }
    if (!lowercase) census.capitals++;
    if (quality === "minor") {
      census.minors++;
      if (lowercase) census.lowercaseMinors++;
    } else if (lowercase && quality !== "open") census.plainLowercase++;
    if (suffix !== "" && suffix[0] === "o") census.circles++;
  });
  return census;
}

function findNumbering(chords: WrittenChord[]): Dialect["numbers"] {
  const numbers = chords.filter(({ root }) => root?.family === "number");
  const has = (pattern: RegExp): boolean => numbers.some(({ text }) => pattern.test(text));
  if (numbers.length === 0) return null;
  if (!has(/^1(?:m(?!a)|-)/)) return "major";
  return has(/^[b♭]|^1$|^[36](?:m(?!a)|-)/) ? "minor" : "minorScale";
}

/** A lowercase letter that the chart also has as a capital, as its only one, is a slip of the finger. */
function hasOwnMinor(chords: WrittenChord[]): boolean {
  const names = new Set(
    chords.map(({ root }) => (root?.family === "solfege" ? "" : (root?.text ?? ""))),
  );
  const lowercase = [...names].filter((name) => /^[a-h]/.test(name));
  return lowercase.length > 1 || lowercase.some((name) => !names.has(name.toUpperCase()));
}

/** `chords` are the chart's distinct chords, and `tonics` the keys that it names. `germanNames` overrules them on B. */
export function findDialect(
  chords: WrittenChord[],
  tonics: WrittenNote[],
  germanNames: boolean | null,
): Dialect {
  const census = takeCensus(chords);
  // A song in the key of H whose chords say B can only mean B natural.
  const writesB = census.notes.some(isBareB);
  const telling = tonics.filter(
    (tonic) => isTelling(tonic) && !(writesB && tonic.note === B_NATURAL),
  );
  // A chart that writes "lam" does not mean a minor by "do".
  const minorsByCase =
    census.capitals > 0 && census.lowercaseMinors === 0 && census.plainLowercase > census.minors;
  const { letters, bareBIsFlat } = findLetters(
    census.notes,
    telling,
    germanNames,
    minorsByCase && census.minors === 0 && hasOwnMinor(chords),
  );
  const accented =
    census.solfege > 0 && census.notes.concat(tonics).some(({ text }) => /^ré/i.test(text));
  const solfege = accented ? ACCENTED_DO_RE_MI : DO_RE_MI;
  const german = letters.naturals === GERMAN.naturals;
  return {
    bareBIsFlat,
    lowercaseIsMinor: german || minorsByCase,
    lettersOnly: census.sureSolfege === 0 && census.letters > census.solfege + 1,
    writesDimAsO: census.circles > 0,
    letters,
    solfege,
    main: census.solfege > census.letters ? solfege : letters,
    numbers: findNumbering(chords),
  };
}

export function settleNote(written: WrittenNote, dialect: Dialect): Note {
  if (dialect.numbers === "minorScale" && /^[367]$/.test(written.text))
    return written.note - SHARPEN;
  return dialect.bareBIsFlat && isBareB(written) ? B_FLAT : written.note;
}

/** Reads the first letter as the root, and the rest of the name as the start of the suffix. */
function splitName(chord: WrittenChord, name: string, quality: Quality): WrittenChord {
  return {
    ...chord,
    root: readNote(name.charAt(0)),
    suffix: name.slice(1) + chord.suffix,
    quality,
  };
}

/** The reading that suits the rest of the chart. Null when it may be a word. */
function reread(chord: WrittenChord, dialect: Dialect): WrittenChord | null {
  const { root, suffix } = chord;
  if (!root || root.family === "letter") return chord;
  if (root.family === "spelt") {
    const german = dialect.letters.spelt || dialect.letters.naturals === GERMAN.naturals;
    if (german || !isDoubtfulFlat(chord)) return chord;
    return root.casing === "lower" ? null : splitName(chord, root.text, "open");
  }
  if (!dialect.lettersOnly) return chord;
  if (root.casing === "lower" && suffix === "") return null;
  const diminished =
    root.text === "Do" && (suffix === "7" || (suffix === "" && dialect.writesDimAsO));
  return diminished ? splitName(chord, root.text, "diminished") : chord;
}

export function settleChord(typed: WrittenChord, dialect: Dialect): Chord | Remark {
  const written = reread(typed, dialect);
  if (!written) return { kind: "untransposed", text: typed.text };
  const { root, bass, quality } = written;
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
