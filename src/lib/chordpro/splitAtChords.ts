import { LETTER } from "@/lib/music/characters";
import type { Draft } from "./draft";
import { NO_SYMBOL, type Segment } from "./lines";
import { findLooseChords } from "./looseChords";
import { isSure, type LooseWord, type Setting } from "./looseWords";
import { placeInLine } from "./placeChords";
import { splitAtBrackets } from "./splitAtBrackets";

/** A letter that touches a bracket is part of a sung word, as in "H[G]allowed" and "[G]A-men". */
function touchesBracket(word: LooseWord, { symbol, text }: Segment, followed: boolean): boolean {
  if (isSure(word)) return false;
  return (
    (word.start === 0 && symbol !== NO_SYMBOL) ||
    (followed && word.start + word.text.length === text.length)
  );
}

/**
 * Splits text at its brackets, and also at any chords that stand between them without. In a lyric
 * such chords are only flagged, since it is clear neither that they are chords nor where they go.
 */
export function splitAtChords(
  draft: Draft,
  text: string,
  setting: Setting,
  lyric = false,
): Segment[] {
  const segments = splitAtBrackets(text, draft.table);
  const wordless =
    segments.length > 1 && !segments.some((segment) => /[a-zà-ÿ]{3}/.test(segment.text));
  return segments.flatMap((segment, index) => {
    const words = LETTER.test(segment.text) && findLooseChords(segment.text, setting, draft.habits);
    if (!words) return segment;
    const convincing =
      segments.length === 1 ||
      wordless ||
      setting !== "line" ||
      words.some(isSure) ||
      segment.text.includes(": ");
    for (const word of words) {
      if (!convincing || touchesBracket(word, segment, index < segments.length - 1))
        word.verdict = "text";
      else if (lyric && word.verdict === "chords") word.verdict = "untransposed";
    }
    const parts = placeInLine(segment.text, words, draft.table).map((part) => ({
      ...part,
      style: segment.style,
    }));
    if (segment.symbol === NO_SYMBOL) return parts;
    const lead = parts[0]?.symbol === NO_SYMBOL ? parts.shift() : undefined;
    return [{ ...segment, text: lead?.text ?? "" }, ...parts];
  });
}
