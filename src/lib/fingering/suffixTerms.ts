export type Word =
  | "minor"
  | "major"
  | "triangle"
  | "diminished"
  | "halfDiminished"
  | "augmented"
  | "altered"
  | "sus"
  | "add"
  | "omit"
  | "separator"
  | "plain";

/** A scale degree, such as the 9 of "b9", with the semitones by which its sign moves it. */
export interface Degree {
  degree: number;
  shift: number;
}

export type Term = Word | Degree;

/** Tried in this order, so that "maj" is not read as "m", nor "omit" as "o". */
const WORDS: [RegExp, Word][] = [
  [/^(?:omit|no)/i, "omit"],
  [/^(?:major|maj|ma(?!dd|ug|lt)|j)/i, "major"],
  [/^(?:minor|min?|moll)/i, "minor"],
  [/^M/, "major"],
  [/^m/, "minor"],
  [/^[Δ∆△▵^]/, "triangle"],
  [/^(?:di[ms]|verm|[°º˚o0])/i, "diminished"],
  [/^[øØh]/, "halfDiminished"],
  [/^(?:aug|aum|\+)/i, "augmented"],
  [/^alt/i, "altered"],
  [/^(?:sus|s)/i, "sus"],
  [/^add?/i, "add"],
  [/^[(),/. ]/, "separator"],
  [/^(?:dur|dom|rd|th)/, "plain"],
];

/**
 * A sign stands before its degree ("7-5") or after it ("m5-"). Between two numbers it belongs to
 * the second, unless that is a 7 ("5+7").
 */
const DEGREE = /^([#b+-]?)(13|11|[2-79])((?:[#b+-](?![124569]))?)/;

/** At the very start, a sign is the chord's quality: "-7" is minor and "+7" augmented. */
const LEADING_SIGN = /^(?:-(?!5)|\+)/;

function shiftOf(sign: string): number {
  if (sign === "") return 0;
  return sign === "#" || sign === "+" ? 1 : -1;
}

function firstTerm(text: string): [Term, number] | null {
  const number = DEGREE.exec(text);
  if (number) {
    const [whole, before = "", degree, after = ""] = number;
    return [{ degree: Number(degree), shift: shiftOf(before || after) }, whole.length];
  }
  for (const [pattern, word] of WORDS) {
    const match = pattern.exec(text);
    if (match) return [word, match[0].length];
  }
  return null;
}

/** Splits a chord's suffix into words and degrees. Null if any part of it is neither. */
export function suffixTerms(suffix: string): Term[] | null {
  let rest = suffix
    .trim()
    .replace(/[²⁴⁵⁶⁷⁹]/g, (raised) => raised.normalize("NFKC"))
    .replace(/♯/g, "#")
    .replace(/♭/g, "b")
    .replace(/[−–]/g, "-")
    .replace(LEADING_SIGN, (sign) => (sign === "-" ? "min" : "aug"));
  const terms: Term[] = [];
  while (rest !== "") {
    const found = firstTerm(rest);
    if (!found) return null;
    terms.push(found[0]);
    rest = rest.slice(found[1]);
  }
  return terms;
}
