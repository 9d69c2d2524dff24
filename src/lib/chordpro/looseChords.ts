import { isRunTogether, readWord, type Word } from "@/lib/music/readWord";
import { mentionsSection } from "./sectionNames";

/** One word of a line with no brackets. */
export interface LooseWord extends Word {
  text: string;
  start: number;
  /** Whether it is taken as chords. */
  taken: boolean;
}

export type Style = "letters" | "lowercase" | "solfege" | "parentheses";

/**
 * The ways in which this chart writes chords without brackets. A line that could be chords or a
 * lyric ("La", "A") is chords only where a clearer line shows the habit.
 */
export interface Habits {
  shown: Set<Style>;
  /** The styles of the lines that were left as lyrics for want of a habit. */
  wanted: Set<Style>;
}

/** Where the text stands. In a `grid`, and after a section's `label`, chords are expected. */
export type Setting = "line" | "comment" | "label" | "grid";

const WORD = /[|｜:]+|[^ |｜:]+:*/g;
const ALSO_A_WORD = /^(?:A|E|Am|Em|Ab)[,.!?]*$/;
const ALSO_A_PART = /^(?:[ABCE]|Am|Em)$/;
/** The letters in such a line are keys, strings or parts of the song. */
const NOT_ABOUT_CHORDS =
  /\b(?:key|tom|tono|tonart|tonalit|tonalidad|tuning|tuned?|drop|afina|accordage|accordatura|stimmung|form|order|structure|ablauf|meta)(?:\b|[çcéà])|キー/i;

export function hasHabit(habits: Habits, style: Style): boolean {
  if (!habits.shown.has(style)) habits.wanted.add(style);
  return habits.shown.has(style);
}

function splitWords(text: string): LooseWord[] {
  const words: LooseWord[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const { kind, pieces, chord } = readWord(match[0]);
    words.push({ kind, pieces, chord, text: match[0], start: match.index, taken: false });
  }
  return words;
}

function styleOf({ chord }: Word): Style {
  if (chord?.root?.family === "solfege") return "solfege";
  return chord?.root?.casing === "lower" ? "lowercase" : "letters";
}

function gapBetween(left: LooseWord | undefined, right: LooseWord | undefined): number {
  return left && right ? right.start - left.start - left.text.length : 0;
}

function isBar({ text }: LooseWord): boolean {
  return text.includes("|") || text.includes("｜");
}

function isSpreadOut(words: LooseWord[]): boolean {
  return words.some((word, index) => gapBetween(words[index - 1], word) > 1);
}

function countDistinct(chords: LooseWord[]): number {
  return new Set(chords.map(({ chord }) => chord?.root?.note)).size;
}

/** Judges a line in which every word could be a chord or a sign. */
function isChordLine(
  words: LooseWord[],
  chords: LooseWord[],
  setting: Setting,
  habits: Habits,
): boolean {
  const first = chords[0] as LooseWord;
  const styles = chords.map(styleOf);
  const varied = countDistinct(chords) > 1;
  const certain = chords.filter(({ kind }) => kind === "sure" || kind === "plain");
  const punctuated = /[^.][,.!?…]$/.test(words[words.length - 1]?.text ?? "");
  const sung = punctuated && !words.some(isBar) && !chords.some(({ kind }) => kind === "sure");
  if (sung && certain.every(({ text }) => ALSO_A_WORD.test(text))) return false;
  const clear =
    setting === "label" ||
    certain.some(({ kind, text }) => kind === "sure" || !ALSO_A_PART.test(text)) ||
    (varied && (words.some(isBar) || isSpreadOut(words) || certain.length > 1)) ||
    (varied &&
      chords.some(
        (word) => styleOf(word) === "solfege" && word.chord?.suffix !== "" && word.text !== "Sim",
      ));
  if (clear) {
    for (const style of styles) habits.shown.add(style);
    return true;
  }
  if (certain.length === chords.length) {
    return first.start > 0 || words.length > 1 ? true : hasHabit(habits, "letters");
  }
  // "La la la" and "A a a" are sung, and "FACE" is a word.
  if ((chords.length > 1 && !varied) || chords.some(({ pieces }) => isRunTogether(pieces)))
    return false;
  if (
    new Set(chords.map(({ chord }) => chord?.root?.casing)).size > 1 &&
    styles.includes("solfege")
  )
    return false;
  return styles.every((style) => hasHabit(habits, style));
}

/** Judges neighbouring chords and signs, from `start` up to `end`, in a line that also has words. */
function takeRun(words: LooseWord[], start: number, end: number, setting: Setting): void {
  const run = words.slice(start, end);
  const [before, after] = [words[start - 1], words[end]];
  const announced = before ? before.text.endsWith(":") : setting === "label";
  const chords = run.filter((word, index) => {
    if (word.chord === null) return word.kind === "stuck";
    if (word.kind === "sure") return true;
    const wordlike = word.kind === "doubtful" || ALSO_A_WORD.test(word.text);
    const leadsProse =
      index === run.length - 1 && gapBetween(word, after) === 1 && !after?.text.startsWith("(");
    const followsProse = index === 0 && gapBetween(before, word) === 1 && !announced;
    return !(wordlike && leadsProse) && !(word.kind === "doubtful" && followsProse);
  });
  const plain = chords.filter(({ kind }) => kind === "plain");
  const several = countDistinct(chords) > 1;
  const closes = !after || after.text.startsWith("(") || gapBetween(run[run.length - 1], after) > 1;
  const taken =
    chords.some(({ kind }) => kind === "sure") ||
    (run.some(isBar) && (plain.length > 0 || several)) ||
    (announced && closes && (plain.length > 0 || (several && chords.length > 2))) ||
    (several && plain.length > 1 && (isSpreadOut(run) || setting === "comment" || !before)) ||
    (several && closes && before !== undefined && mentionsSection(before.text));
  if (taken) for (const word of chords) word.taken = true;
}

/** In a line that is mostly chords, a plain chord in a remark is one too: "G D (last time C)". */
function takeStragglers(words: LooseWord[]): void {
  if (words.filter(({ taken }) => taken).length < 2) return;
  words.forEach((word, index) => {
    const part = /^\(?(?:part|teil|section)/i.test(words[index - 1]?.text ?? "");
    if (word.kind === "plain" && !part && !ALSO_A_WORD.test(word.text)) word.taken = true;
  });
}

/** Finds the chords in text with no brackets. Returns its words, or null when none is a chord. */
export function findLooseChords(
  text: string,
  setting: Setting,
  habits: Habits,
): LooseWord[] | null {
  const words = splitWords(text);
  const chords = words.filter(({ kind }) => kind !== "prose" && kind !== "sign");
  if (chords.length === 0) return null;
  if (setting === "grid" || !words.some(({ kind }) => kind === "prose")) {
    const readable = chords.filter(({ kind }) => kind !== "stuck");
    if (
      setting !== "grid" &&
      (readable.length === 0 || !isChordLine(words, readable, setting, habits))
    )
      return null;
    for (const word of chords) word.taken = true;
    return words;
  }
  if (NOT_ABOUT_CHORDS.test(text) && !words.some(isBar)) return null;
  let start = 0;
  for (let end = 0; end <= words.length; end++) {
    if (end < words.length && words[end]?.kind !== "prose") continue;
    if (end > start) takeRun(words, start, end, setting);
    start = end + 1;
  }
  takeStragglers(words);
  return words.some(({ taken }) => taken) ? words : null;
}
