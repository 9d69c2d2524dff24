import type { SourceLine } from "../text/sourceLine";
import { asRowCandidate, type RowCandidate } from "./chordRows";
import {
  findChordStyles,
  hasWordsAt,
  noteStyleOf,
  type ChordStyles,
  type Rows,
} from "./chordStyles";
import type { ClassifiedLine, TextLine } from "./classifiedLine";
import { readDirectives } from "./directives";
import { findGuitarNotes } from "./guitarNotes";
import { findHeaders } from "./headers";
import { findLabels } from "./labels";
import { findParentheses } from "./parentheses";
import { forEachLyric, type PendingLines } from "./pendingLines";
import { isCount } from "./sectionNames";
import { markTabsAndRules } from "./tabs";
import {
  isBracketedChord,
  isAlsoAWord,
  isBar,
  isLoneHum,
  isLoneSyllable,
  isProse,
  isSpreadOut,
  isUnbracketedChord,
  type Token,
} from "./tokens";

export interface ClassifiedText {
  lines: ClassifiedLine[];
  styles: ChordStyles;
}

/** A letter alone on its line, or in a comment, may name a part of the song. */
const PART_NAME = /^\(?[ABCH]\W*$/;
const ABOUT_REPEATS =
  /\d (?:bars?|times|beats|measures|compases|compassos|takte|mesures|battute)\b|^\((?:repeat|play|same chords|end on)\b/i;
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
  const known = chords.every(({ chord }) => styles.known.has(chord?.text ?? ""));
  if (
    sungHere &&
    !isSpreadOut(tokens) &&
    !(likeness === "likely" && (known || !chords.some(isAlsoAWord)))
  )
    return false;
  const inStyle = chords.every((token) => styles.names.has(noteStyleOf(token)));
  if (likeness === "doubtful") return inStyle;
  const [first] = tokens as [Token];
  if (tokens.length > 1 || first.start > 0) return true;
  if (PART_NAME.test(first.text)) return inStyle && setting !== "comment";
  return inStyle || known || !isAlsoAWord(first);
}

/** "Riff: G C" and "| G slowly | C |" are not sung, even under a row of chords. */
function isInstruction({ tokens }: TextLine): boolean {
  const first = tokens.findIndex((token) => isUnbracketedChord(token) && token.kind !== "doubtful");
  if (first < 0 || tokens.some(isBracketedChord)) return false;
  if (tokens.some(isBar))
    return tokens.some((token) => isUnbracketedChord(token) && !isAlsoAWord(token));
  const introduced =
    tokens[first - 1]?.text.endsWith(":") === true && first <= MAX_INTRODUCING_WORDS;
  return introduced && !tokens.slice(first, first + 2).some(isProse);
}

/** "(4 bars)" and "(repeat and fade)" are comments, and "(ooh, slow tram)" is sung. */
function isAside({ setting, source, tokens }: TextLine): boolean {
  if (setting !== "line") return false;
  const text = source.text.trimStart();
  const enclosed =
    text.endsWith(")") && text.lastIndexOf("(") === 0 && !tokens.some(isBracketedChord);
  return (text.length < 12 && isCount(text)) || (enclosed && ABOUT_REPEATS.test(text));
}

/** "Si" under a single chord may be sung, and so may "Hm" in a chart that never plays it. */
function isLoneWord(
  { tokens, setting }: TextLine,
  above: ClassifiedLine | undefined,
  { known }: ChordStyles,
): boolean {
  if (setting !== "line") return false;
  if (isLoneHum(tokens)) return !known.has("Hm");
  const underOneChord =
    above?.kind === "chords" && above.setting === "line" && above.tokens.length === 1;
  return underOneChord && isLoneSyllable(tokens);
}

/** Words are due under a row of spaced chords. */
function awaitsWords(line: ClassifiedLine | undefined): boolean {
  return (
    line?.kind === "chords" &&
    line.setting === "line" &&
    isSpreadOut(line.tokens) &&
    !line.tokens.some(isBar)
  );
}

/** Decides which lines are rows of chords, by each line's neighbours and the whole chart's style. */
function findChordRows(pending: PendingLines): ClassifiedText {
  const { lines } = pending;
  const rows: Rows = [];
  forEachLyric(pending, (line, index) => {
    const row = asRowCandidate(line);
    if (row) rows[index] = row;
  });
  const styles = findChordStyles(pending, rows);
  function holdsChords(line: TextLine, index: number): boolean {
    const row = rows[index];
    if (!row) return false;
    const above = lines[index - 1];
    if (hasWordsAt(lines, rows, index + 1)) return isRow(line, row, styles, false);
    if (isLoneWord(line, above, styles)) return false;
    return isRow(line, row, styles, awaitsWords(above));
  }

  forEachLyric(pending, (line, index) => {
    if (holdsChords(line, index)) line.kind = "chords";
    else if (isAside(line)) line.setting = "comment";
    else if (isInstruction(line)) line.kind = "instruction";
  });
  return { lines, styles };
}

/** Says what each line is. Every step looks only at the lines that the steps before it left as lyrics. */
export function classifyLines(source: SourceLine[]): ClassifiedText {
  const lines = readDirectives(source);
  markTabsAndRules(lines);
  const steps = [findLabels, findGuitarNotes, findParentheses];
  return findChordRows(steps.reduce((pending, step) => step(pending), findHeaders(lines)));
}
