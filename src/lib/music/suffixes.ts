export type SuffixWord =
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

export type SuffixTerm = SuffixWord | Degree;

const BEFORE_DEGREE = String.raw`(?=[#b♯♭]?\d)`;

/**
 * Every word and sign that a suffix may hold, as charts spell it. The chord grammar accepts these,
 * and the fingerings take their meaning from them. They are tried in order, so "maj" is not "m".
 */
const SPELLINGS: [SuffixWord, string][] = [
  ["omit", `(?:omit|no)${BEFORE_DEGREE}`],
  ["major", `[Mm]aj(?:or)?|MAJ|(?:ma|Ma|MA|j)${BEFORE_DEGREE}`],
  ["minor", "[Mm]in(?:or)?|MIN|moll|mi(?![a-z])|m"],
  ["major", "M"],
  ["triangle", "[Δ∆△▵^]"],
  ["diminished", String.raw`[Dd]im|DIM|dis(?=\d)|verm|[°º˚]`],
  ["halfDiminished", "[øØ]"],
  ["augmented", String.raw`[Aa]ug|AUG|aum|\+`],
  ["altered", "alt"],
  ["sus", `[Ss]us|SUS|s${BEFORE_DEGREE}`],
  ["add", `[Aa]dd|ADD|ad${BEFORE_DEGREE}`],
  ["plain", `dur|dom${BEFORE_DEGREE}`],
];

export const SUFFIX_WORD_PATTERN = SPELLINGS.map(([, pattern]) => pattern).join("|");

/** The grammar allows these only in certain places: the o of "Co7", the "rd" of "no3rd". */
const PLACED_SPELLINGS: [SuffixWord, string][] = [
  ["diminished", "[o0]"],
  ["separator", "[(),/. ]"],
  ["plain", "rd|th"],
];

const WORDS = [...SPELLINGS, ...PLACED_SPELLINGS].map(
  ([word, pattern]) => [new RegExp(`^(?:${pattern})`), word] as const,
);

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

function firstTerm(text: string): [SuffixTerm, number] | null {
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
export function suffixTerms(suffix: string): SuffixTerm[] | null {
  let rest = suffix
    .trim()
    .replace(/[²⁴⁵⁶⁷⁹]/g, (raised) => raised.normalize("NFKC"))
    .replace(/♯/g, "#")
    .replace(/♭/g, "b")
    .replace(/[−–]/g, "-")
    .replace(LEADING_SIGN, (sign) => (sign === "-" ? "min" : "aug"));
  const terms: SuffixTerm[] = [];
  while (rest !== "") {
    const found = firstTerm(rest);
    if (!found) return null;
    terms.push(found[0]);
    rest = rest.slice(found[1]);
  }
  return terms;
}
