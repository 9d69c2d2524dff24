import type { SourceLine } from "../text/sourceLine";
import { anyOf, pattern } from "../words/anyOf";
import { findChanges, findCodes } from "./changes";
import { asRowCandidate, type RowCandidate } from "./chordRows";
import {
  findChordStyles,
  hasWordsAt,
  isKnown,
  noteStyleOf,
  type ChordStyles,
  type Rows,
} from "./chordStyles";
import type { ClassifiedLine, TextLine } from "./classifiedLine";
import { readDirectives } from "./directives";
import { findGuitarNotes } from "./guitarNotes";
import { findHeaders } from "./headers";
import { findLabels } from "./labels";
import { findNumbers } from "./numbers";
import { findParentheses } from "./parentheses";
import { isCount } from "./sectionNames";
import { findTabsAndRules } from "./tabs";
import { isProse, isSpreadOut, type Token } from "./tokens";

export interface ClassifiedText {
  lines: ClassifiedLine[];
  styles: ChordStyles;
}

/** A letter alone on its line, or in a comment, may name a part of the song. */
const PART_NAME = /^\(?[ABCH]\W*$/;
const ABOUT_REPEATS = pattern`\d ${anyOf("times", "playing")}|^\((?:repeat|play|same chords|end on)\b`;
const MAX_INTRODUCING_WORDS = 3;

/** `sungHere` says that the line stands where words are due: under spaced chords, with none below it. */
function isRow(
  line: TextLine,
  { likeness, chords }: RowCandidate,
  styles: ChordStyles,
  sungHere: boolean,
): boolean {
  if (likeness === "sure") return true;
  const { tokens, setting } = line;
  const known = chords.every((token) => isKnown(token, styles));
  if (
    sungHere &&
    !isSpreadOut(tokens) &&
    !(likeness === "likely" && (known || !chords.some(({ alsoAWord }) => alsoAWord)))
  )
    return false;
  const inStyle = chords.every((token) => styles.names.has(noteStyleOf(token)));
  if (likeness === "doubtful") return inStyle;
  const [first] = tokens as [Token];
  if (tokens.length > 1 || first.start > 0) return true;
  if (PART_NAME.test(first.text)) return inStyle && setting !== "comment";
  return inStyle || known || !first.alsoAWord;
}

/** "Riff: G C" and "| G slowly | C |" are not sung, even under a row of chords. */
function isInstruction({ tokens, bare, hasBrackets, hasBars }: TextLine): boolean {
  if (bare.length === 0 || hasBrackets) return false;
  if (hasBars) return bare.some(({ alsoAWord }) => !alsoAWord);
  const first = tokens.findIndex(({ chord, kind }) => chord && kind !== "doubtful");
  const introduced =
    tokens[first - 1]?.text.endsWith(":") === true && first <= MAX_INTRODUCING_WORDS;
  return introduced && !tokens.slice(first, first + 2).some(isProse);
}

/** "(4 bars)" and "(repeat and fade)" are comments, and "(ooh, slow tram)" is sung. */
function isAside({ setting, source, hasBrackets }: TextLine): boolean {
  if (setting !== "line" || hasBrackets) return false;
  const text = source.text.trimStart();
  const enclosed = text.endsWith(")") && text.lastIndexOf("(") === 0;
  return (text.length < 12 && isCount(text)) || (enclosed && ABOUT_REPEATS.test(text));
}

/** "Si" under a single chord may be sung, and so may "Hm" in a chart that never plays it. */
function isLoneWord(
  { tokens, setting }: TextLine,
  above: ClassifiedLine | undefined,
  { known }: ChordStyles,
): boolean {
  if (setting !== "line" || tokens.length > 1) return false;
  const [{ text, chord }] = tokens as [Token];
  if (chord?.text === "Hm") return !known.has("Hm");
  const underOneChord =
    above?.kind === "chords" && above.setting === "line" && above.tokens.length === 1;
  return (
    underOneChord && chord?.root?.family === "solfege" && /^[a-z]+$/i.test(text) && !chord.suffix
  );
}

/** A syllable that is set well in from the words below it is their chord, as "cis" may be. */
function isSetIn({ tokens: [first] }: TextLine, words: TextLine): boolean {
  return (
    (first as Token).start > (words.tokens[0] as Token).start + 2 &&
    !/[,.!?]$/.test(first?.text ?? "")
  );
}

/** Words are due under a row of spaced chords. */
function awaitsWords(line: ClassifiedLine | undefined): boolean {
  return (
    line?.kind === "chords" && line.setting === "line" && isSpreadOut(line.tokens) && !line.hasBars
  );
}

/** Decides which lines are rows of chords, by each line's neighbours and the whole chart's style. */
function findChordRows(lines: ClassifiedLine[]): ClassifiedText {
  const rows: Rows = [];
  lines.forEach((line, index) => {
    const row = line.kind === "lyric" && asRowCandidate(line);
    if (row) rows[index] = row;
  });
  const styles = findChordStyles(lines, rows);
  function holdsChords(line: TextLine, index: number, above: ClassifiedLine | undefined): boolean {
    const row = rows[index];
    if (!row) return false;
    if (!hasWordsAt(lines, rows, index + 1))
      return !isLoneWord(line, above, styles) && isRow(line, row, styles, awaitsWords(above));
    const setIn =
      styles.names.size > 0 &&
      above?.kind !== "chords" &&
      isSetIn(line, lines[index + 1] as TextLine);
    return setIn || isRow(line, row, styles, false);
  }
  function settle(line: TextLine, index: number, above: ClassifiedLine | undefined): TextLine {
    if (holdsChords(line, index, above)) return { ...line, kind: "chords" };
    if (isAside(line)) return { ...line, setting: "comment" };
    return isInstruction(line) ? { ...line, kind: "instruction" } : line;
  }
  let above: ClassifiedLine | undefined;
  return {
    lines: lines.map(
      (line, index) => (above = line.kind === "lyric" ? settle(line, index, above) : line),
    ),
    styles,
  };
}

/** Says what each line is. Every step looks only at the lines that the steps before it left as lyrics. */
export function classifyLines(source: SourceLine[]): ClassifiedText {
  const { opening, song } = findHeaders(findNumbers(findTabsAndRules(readDirectives(source))));
  // What follows a label is split into tokens afresh, so its numbers are looked for again.
  const steps = [findCodes, findLabels, findNumbers, findGuitarNotes, findParentheses];
  return findChordRows(steps.reduce((lines, step) => step(lines), findChanges(opening, song)));
}
