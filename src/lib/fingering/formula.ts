import { type Degree, suffixTerms, type SuffixTerm, type SuffixWord } from "@/lib/music/suffixes";

/** A chord's notes, in semitones above its root, in rising order. */
export interface Formula {
  /** The same for every way of writing the chord. */
  id: string;
  /** Without any one of these it would be another chord. */
  needed: number[];
  /** Part of the chord, but commonly left out. */
  optional: number[];
}

const SEMITONES: Record<number, number> = { 2: 2, 3: 4, 4: 5, 5: 7, 6: 9, 9: 2, 11: 5, 13: 9 };
const MAJOR_THIRD = 4;
const PERFECT_FIFTH = 7;

/** Names that mean one chord to some players and another to others. The commoner comes first. */
const TWO_READINGS = new Map<string, [string, string]>([
  ["9", ["9", "add9"]],
  ["2", ["sus2", "add9"]],
  ["7+", ["maj7", "7♯5"]],
  ["7-", ["7", "m7"]],
  ["7m", ["m7", "7"]],
]);

/** The suffix itself, or an unmistakable one for each chord that it may mean. */
export function readingsOf(suffix: string): [string, ...string[]] {
  return TWO_READINGS.get(suffix) ?? [suffix];
}

/** A degree, and the word that governs it. */
interface NamedDegree extends Degree {
  after: SuffixWord | null;
}

/** A suffix, sorted into what each part of the chord asks of it. */
interface SuffixParts {
  says: (word: SuffixWord) => boolean;
  degrees: NamedDegree[];
  omitted: number[];
  /** The first number, where it stands for the whole stack of thirds up to it, as in "13". */
  stack: NamedDegree | undefined;
}

function nameDegrees(terms: SuffixTerm[]): NamedDegree[] {
  return terms.flatMap((term, index) => {
    if (typeof term === "string") return [];
    const before = terms[index - 1];
    return [{ ...term, after: typeof before === "string" ? before : null }];
  });
}

function isStack({ degree, shift, after }: NamedDegree): boolean {
  return degree >= 9 && shift === 0 && after !== "add" && after !== "separator" && after !== "sus";
}

function partsOf(terms: SuffixTerm[]): SuffixParts {
  const named = nameDegrees(terms);
  const degrees = named.filter(({ after }) => after !== "omit");
  const sixth = degrees.some(({ degree, after }) => degree === 6 && after !== "add");
  return {
    says: (word) => terms.includes(word),
    degrees,
    omitted: named.filter(({ after }) => after === "omit").map(({ degree }) => degree),
    stack: sixth ? undefined : degrees.slice(0, 1).find(isStack),
  };
}

function isPowerChord({ degrees, says }: SuffixParts): boolean {
  const [first] = degrees;
  const bare = first?.degree === 5 && first.shift === 0 && first.after === null;
  return bare && !says("minor");
}

/** The third, or the note that a bare "sus" puts in its place. A suspended 2 or 4 is a colour. */
function thirdOf(parts: SuffixParts): number[] {
  const { says, degrees, omitted } = parts;
  if (says("sus")) {
    const named = degrees.some(
      ({ degree, after }) => after === "sus" && [2, 4, 9].includes(degree),
    );
    return named ? [] : [5];
  }
  if (omitted.includes(3) || isPowerChord(parts)) return [];
  if (says("minor") || says("diminished") || says("halfDiminished")) return [3];
  const suspended = degrees.some(
    ({ degree, shift, after }) => (degree === 2 || degree === 4) && shift === 0 && after !== "add",
  );
  // An eleventh chord leaves out the major third, which would clash with its top: C11 has no E.
  const eleventh = parts.stack?.degree === 11;
  return suspended || eleventh ? [] : [MAJOR_THIRD];
}

function fifthsOf({ says, degrees, omitted }: SuffixParts): number[] {
  const altered = degrees
    .filter(({ degree, shift }) => degree === 5 && shift !== 0)
    .map(({ shift }) => PERFECT_FIFTH + shift);
  if (says("diminished") || says("halfDiminished")) altered.push(6);
  if (says("augmented") || says("altered")) altered.push(8);
  return altered.length > 0 || omitted.includes(5) ? altered : [PERFECT_FIFTH];
}

function seventhOf({ says, degrees, stack }: SuffixParts): number[] {
  const seventh = degrees.find(({ degree }) => degree === 7);
  const implied = says("halfDiminished") || says("altered") || says("triangle");
  if (!seventh && !stack && !implied) return [];
  if (says("major") || says("triangle") || seventh?.shift === 1) return [11];
  return [says("diminished") ? 9 : 10];
}

function coloursOf({ degrees }: SuffixParts): number[] {
  return degrees.flatMap(({ degree, shift, after }) => {
    const semitones = SEMITONES[degree];
    if (semitones === undefined || degree === 5 || (degree === 3 && after !== "add")) return [];
    return [semitones + shift];
  });
}

/**
 * What a stack holds below its top, unless the suffix alters it, and the tensions of "alt". An
 * eleventh would clash with a major third, so Cm13 may have an F and Cmaj13 may not.
 */
function fillersOf(parts: SuffixParts): number[] {
  const { says, degrees, stack } = parts;
  if (says("altered")) return [1, 3, 6];
  return (thirdOf(parts).includes(MAJOR_THIRD) ? [9] : [9, 11])
    .filter((inner) => inner < (stack?.degree ?? 0))
    .filter((inner) => !degrees.some(({ degree }) => degree === inner))
    .flatMap((inner) => SEMITONES[inner] ?? []);
}

function rising(notes: number[]): number[] {
  return [...new Set(notes)].sort((a, b) => a - b);
}

function readFormula(suffix: string): Formula | null {
  // Alone, "9+" is a ninth chord with a raised fifth. In "7(9+)" the ninth is what is raised.
  const terms = suffixTerms(suffix.replace(/^9\+$/, "aug9"));
  if (!terms) return null;
  const parts = partsOf(terms);
  const notes = rising([
    0,
    ...thirdOf(parts),
    ...fifthsOf(parts),
    ...seventhOf(parts),
    ...coloursOf(parts),
  ]);
  const needed = notes.filter((note) => note !== PERFECT_FIFTH || notes.length <= 3);
  const optional = rising([...notes, ...fillersOf(parts)]).filter((note) => !needed.includes(note));
  return { id: `${needed.join()}(${optional.join()})`, needed, optional };
}

/** The capo adviser asks for each chord's suffix at every fret. */
const formulas = new Map<string, Formula | null>();

/** The notes that a suffix means, in any of the ways that charts write it. Null if unknown. */
export function formulaOf(suffix: string): Formula | null {
  if (!formulas.has(suffix)) formulas.set(suffix, readFormula(suffix));
  return formulas.get(suffix) ?? null;
}
