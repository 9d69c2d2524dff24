import { LETTER } from "@/lib/music/characters";
import { hasBeats, isSpacedForWords, type ChordStyles } from "../classify/chordStyles";
import type { ClassifiedLine, TextLine } from "../classify/classifiedLine";
import { isBar, isBracketedChord, isUnbracketedChord } from "../classify/tokens";

const BRACKETED = /\[[^[\]]*\]/g;

function canStandAboveWords({ setting, tokens }: TextLine, styles: ChordStyles): boolean {
  if (setting !== "line") return false;
  if (tokens.some(isBar)) return styles.barRows && !hasBeats(tokens);
  if (tokens.some(isUnbracketedChord)) return true;
  return styles.bracketRows && (tokens.length === 1 || isSpacedForWords(tokens));
}

/** Words can take a row's chords if they have none of their own, or only after the last word. */
function takesRow(line: ClassifiedLine | undefined): line is TextLine {
  if (line?.kind !== "lyric" || line.setting !== "line") return false;
  const { text } = line.source;
  const first = line.tokens.find(isBracketedChord)?.start ?? text.length;
  const hasWords = (part: string): boolean => LETTER.test(part.replace(BRACKETED, ""));
  return hasWords(text.slice(0, first)) && !hasWords(text.slice(first));
}

/** The index of the words under a line, if it is a row of chords that stands above words. */
export function findWordsUnder(
  lines: ClassifiedLine[],
  index: number,
  styles: ChordStyles,
): number | null {
  const line = lines[index];
  if (line?.kind !== "chords" || !canStandAboveWords(line, styles)) return null;
  const below = styles.doubleSpaced && lines[index + 1]?.kind === "blank" ? index + 2 : index + 1;
  return takesRow(lines[below]) ? below : null;
}
