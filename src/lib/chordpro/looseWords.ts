import { readWord, type Word } from "@/lib/music/readWord";

/** One word of text that has no brackets. */
export interface LooseWord extends Word {
  text: string;
  start: number;
  /** It is drawn as chords, or marked as a chord that may have been left behind, or is just text. */
  verdict: "chords" | "untransposed" | "text";
}

/** Where text stands. In a `grid`, and after a section's `label`, chords are expected. */
export type Setting = "line" | "comment" | "label" | "grid";

const WORD = /[|｜:]+|[^ |｜:]+:*/g;
const ALSO_A_WORD = /^\(?(?:A|E|Am|Em|Ab)[,.!?]*$/;

export function splitWords(text: string): LooseWord[] {
  const words: LooseWord[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const { kind, pieces, chord } = readWord(match[0]);
    words.push({ kind, pieces, chord, text: match[0], start: match.index, verdict: "text" });
  }
  return words;
}

/** A chord that is also a common word in one of the eight languages. */
export function isAlsoAWord({ kind, text }: LooseWord): boolean {
  return kind === "doubtful" || (kind === "plain" && ALSO_A_WORD.test(text));
}

export function isBar({ kind, text }: LooseWord): boolean {
  return kind === "sign" && (text.includes("|") || text.includes("｜"));
}

export function isSure({ kind }: LooseWord): boolean {
  return kind === "sure";
}

export function isProse({ kind }: LooseWord): boolean {
  return kind === "prose";
}

export function gapBetween(left: LooseWord | undefined, right: LooseWord | undefined): number {
  return left && right ? right.start - left.start - left.text.length : 0;
}

/** Chords are spaced to meet their syllables, and words are not. */
export function isSpreadOut(words: LooseWord[]): boolean {
  return words.some((word, index) => gapBetween(words[index - 1], word) > 1);
}

export function hasSeveralRoots(chords: LooseWord[]): boolean {
  const root = chords[0]?.chord?.root?.note;
  return chords.some(({ chord }) => chord?.root?.note !== root);
}
