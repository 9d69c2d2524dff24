import { anyOf, pattern } from "../words/anyOf";
import { findChordStyles, hasWordsAt, isKnown, noteStyleOf, type ChordStyles } from "./chordStyles";
import type { ClassifiedLine, TextLine } from "./classifiedLine";
import { asRowCandidate, isSungSyllable, type RowCandidate } from "./rowCandidate";
import { isCount } from "./sectionNames";
import { isProse, isSpreadOut, type Token } from "./tokens";

export interface ClassifiedText {
  lines: ClassifiedLine[];
  styles: ChordStyles;
}

/** The row of chords just above a line, and the words just below it. */
type Neighbours = Record<"row" | "words", TextLine | null>;

/** A letter alone on its line, or in a comment, may name a part of the song. */
const PART_NAME = /^\(?[ABCH]\W*$/;
const ABOUT_REPEATS = pattern`\d ${anyOf("times", "playing")}|^\((?:repeat|play|same chords|end on)\b`;
const MAX_INTRODUCING_WORDS = 3;

/** Words are due under spaced chords. "Si" under one chord, "La La" above no words and a stray "Hm" are sung too. */
function isSungHere(line: TextLine, { row, words }: Neighbours, known: boolean): boolean {
  const { tokens, source } = line;
  if (/^ *(\w\w) \1$/.test(source.text) && tokens[0]?.kind === "doubtful")
    return isSungSyllable(tokens[0]) && (!words || row !== null);
  if (words || isSpreadOut(tokens)) return false;
  if (line.setting === "line" && /^ *Hm\W*$/.test(source.text)) return !known;
  if (!row) return false;
  if (row.tokens.length === 1) return /^ *(?:do|re|mi|fa|sol|la|si)$/i.test(source.text);
  const doubtful = tokens.some(
    ({ kind, alsoAWord }) => kind === "doubtful" || (alsoAWord && !known),
  );
  return doubtful && isSpreadOut(row.tokens) && !row.hasBars;
}

function isRow(line: TextLine, row: RowCandidate, near: Neighbours, styles: ChordStyles): boolean {
  if (row.likeness === "sure") return true;
  const known = row.chords.every((token) => isKnown(token, styles));
  if (isSungHere(line, near, known)) return false;
  const { start, text, alsoAWord } = line.tokens[0] as Token;
  // A syllable that is set well in from the words below it is their chord, as "cis" may be.
  const setIn = start > (near.words?.tokens[0]?.start ?? Infinity) + 2 && !/[,.!?]$/.test(text);
  if (setIn && !near.row && styles.names.size > 0) return true;
  const inStyle = row.chords.every((token) => styles.names.has(noteStyleOf(token)));
  if (row.likeness === "doubtful") return inStyle;
  if (line.tokens.length > 1 || start > 0) return true;
  return PART_NAME.test(text)
    ? inStyle && line.setting !== "comment"
    : inStyle || known || !alsoAWord;
}

/** "Riff: G C" and "| G slowly | C |" are not sung, even under a row of chords. */
function isInstruction({ tokens, bare, hasBrackets, hasBars }: TextLine): boolean {
  if (bare.length === 0 || hasBrackets) return false;
  if (hasBars) return bare.some(({ alsoAWord }) => !alsoAWord);
  const first = tokens.findIndex(({ chord, kind }) => chord && kind !== "doubtful");
  if (first > MAX_INTRODUCING_WORDS || !tokens[first - 1]?.text.endsWith(":")) return false;
  return !tokens.slice(first, first + 2).some(isProse);
}

/** "(4 bars)" and "(repeat and fade)" are comments, and "(ooh, slow tram)" is sung. */
function isAside({ setting, source, hasBrackets }: TextLine): boolean {
  if (setting !== "line" || hasBrackets) return false;
  const text = source.text.trimStart();
  const enclosed = text.endsWith(")") && text.lastIndexOf("(") === 0;
  return (text.length < 12 && isCount(text)) || (enclosed && ABOUT_REPEATS.test(text));
}

/** Decides which lines are rows of chords, by each line's neighbours and the whole chart's style. */
export function findChordRows(lines: ClassifiedLine[]): ClassifiedText {
  const rows: RowCandidate[] = [];
  lines.forEach((line, index) => {
    const row = line.kind === "lyric" && asRowCandidate(line);
    if (row) rows[index] = row;
  });
  const styles = findChordStyles(lines, rows);
  const settled: ClassifiedLine[] = [];
  function settle(line: TextLine, index: number): TextLine {
    const above = settled.at(-1);
    const row = above?.kind === "chords" && above.setting === "line" ? above : null;
    const words = hasWordsAt(lines, rows, index + 1) ? (lines[index + 1] as TextLine) : null;
    if (rows[index] && isRow(line, rows[index], { row, words }, styles))
      return { ...line, kind: "chords" };
    if (isAside(line)) return { ...line, setting: "comment" };
    return isInstruction(line) ? { ...line, kind: "instruction" } : line;
  }
  lines.forEach((line, index) => settled.push(line.kind === "lyric" ? settle(line, index) : line));
  return { lines: settled, styles };
}
