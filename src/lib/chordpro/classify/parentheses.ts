import { LETTER } from "@/lib/music/characters";
import { readBracket } from "./brackets";
import { reviseLyrics, type ClassifiedLine, type TextLine } from "./classifiedLine";
import { splitTokens } from "./tokens";

const IN_PARENTHESES = /(?<!\[)[(（][^\s()（）[\]]{1,12}[)）]/g;
/** In "Dm   Am (G)", the parentheses mark an optional chord. */
const AFTER_A_WORD = /^ *$|[^A-H\d ][^ \d#] ?$|\b[aI] $/;
/** One clear chord in parentheses shows the style, and so do two less clear ones. */
const CLEAR = 2;

function isChord(typed: string): boolean {
  const root = readBracket(typed).chord?.root;
  return root !== undefined && root !== null && root.casing !== "lower";
}

/** "(G)Slow" is clear, and "to (D) town" less so. "(A) Hello" at the start of a line may name a singer. */
function weigh({ source: { text }, hasProse }: TextLine): number {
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
  const among = hasProse || /[)）][a-z\u3041-\ud7ff]/.test(text);
  return among ? weight : 0;
}

/** Where a chart puts its chords in parentheses, "(G)Slow the (D) tram", they count as brackets. */
export function findParentheses(lines: ClassifiedLine[]): ClassifiedLine[] {
  const weights = lines.map((line) =>
    line.kind === "lyric" && line.setting !== "comment" && line.hasAside ? weigh(line) : null,
  );
  if (weights.reduce<number>((sum, weight) => sum + (weight ?? 0), 0) < CLEAR) return lines;
  return reviseLyrics(lines, (line, index) => {
    if (weights[index] === null || (weights[index] === 0 && !line.hasProse)) return line;
    const text = line.source.text.replace(IN_PARENTHESES, (typed) =>
      isChord(typed) ? `[${typed.slice(1, -1)}]` : typed,
    );
    return { ...line, ...splitTokens(text) };
  });
}
