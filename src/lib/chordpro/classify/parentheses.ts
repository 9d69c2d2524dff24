import { LETTER } from "@/lib/music/characters";
import { readBracket } from "../chords/inBrackets";
import type { TextLine } from "./classifiedLine";
import { forEachLyric, reviseLyrics, type PendingLines } from "./pendingLines";
import { isProse, OPENING_PARENTHESIS, splitTokens } from "./tokens";

const IN_PARENTHESES = /[(（][^\s()（）[\]]{1,12}[)）]/g;
/** In "Dm   Am (G)", the parentheses mark an optional chord. */
const AFTER_A_WORD = /^ *$|[^A-H\d ][^ \d#] ?$|\b[aI] $/;
/** One clear chord in parentheses shows the style, and so do two less clear ones. */
const CLEAR = 2;

function isChord(typed: string): boolean {
  const root = readBracket(typed).chord?.root;
  return root !== undefined && root !== null && root.casing !== "lower";
}

/** "(G)Slow" is clear, and "to (D) town" less so. "(A) Hello" at the start of a line may name a singer. */
function weigh({ source: { text }, tokens }: TextLine): number {
  let weight = 0;
  for (const { 0: typed, index } of text.matchAll(IN_PARENTHESES)) {
    if (!isChord(typed)) continue;
    const after = text.slice(index + typed.length, index + typed.length + 2);
    if (LETTER.test(after.charAt(0)) && !/^(?:[A-H](?![a-ln-z])|x\d)/.test(after)) weight += CLEAR;
    else if (
      AFTER_A_WORD.test(text.slice(Math.max(0, index - 3), index)) &&
      /^\([A-H](?![a-z]{2}|o)/.test(typed) &&
      (index > 0 || !/^\([ABCH]\)/.test(typed))
    )
      weight += 1;
  }
  const among = tokens.some(isProse) || /[)）][a-z\u3041-\ud7ff]/.test(text);
  return among ? weight : 0;
}

/** Where a chart puts its chords in parentheses, "(G)Slow the (D) tram", they count as brackets. */
export function findParentheses(pending: PendingLines): PendingLines {
  const weights: number[] = [];
  let total = 0;
  forEachLyric(pending, (line, index) => {
    if (line.setting === "comment" || !OPENING_PARENTHESIS.test(line.source.text)) return;
    weights[index] = weigh(line);
    total += weights[index];
  });
  if (total < CLEAR) return pending;
  return reviseLyrics(pending, (line, index) => {
    const weight = weights[index];
    if (weight === undefined || (weight === 0 && !line.tokens.some(isProse))) return null;
    const text = line.source.text.replace(IN_PARENTHESES, (typed) =>
      isChord(typed) ? `[${typed.slice(1, -1)}]` : typed,
    );
    return [{ ...line, tokens: splitTokens(text) }];
  });
}
