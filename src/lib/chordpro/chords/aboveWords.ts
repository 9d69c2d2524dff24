import { LETTER } from "@/lib/music/characters";
import { NAMES_A_PART, NAMES_A_THING } from "../classify/brackets";
import { hasBeats, isKnown, type ChordStyles } from "../classify/chordStyles";
import { isLyric, type ClassifiedLine, type TextLine } from "../classify/classifiedLine";
import { findAsides, isSpacedForWords, remarkToken, type Token } from "../classify/tokens";

const BRACKETED = /\[[^[\]]*\]/g;
/** A remark such as "(let ring)" is one mark, and so is each sign. */
const MARK = /[^\s|./%-]\S*(?: [^\s|]+)*|\S+/g;
const WIDE =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe4f\uff01-\uff60\ud800-\udbff]/;
const NO_WIDTH = /[\u0300-\u036f]|[\ufe00-\ufe0f]|\u200d|[\udc00-\udfff]/;
const NOT_ONE_COLUMN = new RegExp(`${WIDE.source}|${NO_WIDTH.source}`);

function widthOf(character: string): number {
  if (WIDE.test(character)) return 2;
  return NO_WIDTH.test(character) ? 0 : 1;
}

/** The column at which each character starts, or null when that is simply its index. */
function columnsOf(text: string): number[] | null {
  if (!NOT_ONE_COLUMN.test(text)) return null;
  const columns = [0];
  for (let at = 0, column = 0; at < text.length; at++) {
    column += widthOf(text.charAt(at));
    columns.push(column);
  }
  return columns;
}

/** For each token of a row, the index of the lyric's character under it. */
export function findSyllables(row: string, drawn: Token[], lyric: string): number[] {
  const [above, below] = [columnsOf(row), columnsOf(lyric)];
  let index = 0;
  return drawn.map(({ start }) => {
    const column = above?.[start] ?? start;
    while (below && (below[index + 1] ?? Infinity) <= column) index++;
    return below ? index : column;
  });
}

/** In a remark, "(last time C)" and "(sem Em)" hold a chord, and "(Parte D)" and "(A bit slower)" do not. */
function isChordInRemark(tokens: Token[], index: number, styles: ChordStyles): boolean {
  const token = tokens[index] as Token;
  if (token.kind === "doubtful" || NAMES_A_THING.test(tokens[index - 1]?.text ?? "")) return false;
  if (!token.alsoAWord || tokens[index + 1]?.kind !== "prose") return true;
  return token.chord?.suffix !== "" && isKnown(token, styles);
}

/** In a row of chords, all but the signs and the words of a remark are chords. The A of "Riff A" is such a word. */
export function chordsOfRow({ tokens, hasAside }: TextLine, styles: ChordStyles): Token[] {
  const asides = hasAside ? findAsides(tokens) : [];
  return tokens.filter((token, index) => {
    if (token.bracketed) return true;
    if (!token.chord || token.kind === "prose") return false;
    const before = tokens[index - 1];
    const named = before?.end === token.start - 1 && NAMES_A_PART.test(before.text);
    if (named && /^[A-D]$/.test(token.text)) return false;
    return !asides[index] || isChordInRemark(tokens, index, styles);
  });
}

/** Above words, all that a row holds is drawn: its chords, and the rest as marks. A flag covers its whole mark. */
export function withMarks(row: string, drawn: Token[]): Token[] {
  const chords = drawn.filter(({ chord, bracketed }) => chord || bracketed);
  const flags = drawn.filter(({ chord, bracketed }) => !chord && !bracketed).reverse();
  const all: Token[] = [];
  let from = 0;
  for (const chord of [...chords, undefined]) {
    const between = row.slice(from, chord?.start);
    for (const { 0: text, index } of between.trim() === "" ? [] : between.matchAll(MARK)) {
      const mark = remarkToken("mark", text, from + index);
      for (; (flags.at(-1)?.start ?? Infinity) < mark.end; flags.pop())
        mark.pieces = [{ kind: "untransposed", text }];
      all.push(mark);
    }
    if (chord) all.push(chord);
    from = chord?.end ?? from;
  }
  return all;
}

function canStandAboveWords(line: TextLine, styles: ChordStyles): boolean {
  const { setting, tokens, bare, hasBars } = line;
  if (setting !== "line") return false;
  if (hasBars) return styles.barRows && !hasBeats(tokens);
  return (
    bare.length > 0 || (styles.bracketRows && (tokens.length === 1 || isSpacedForWords(tokens)))
  );
}

/** Words can take a row's chords if they have none of their own, or only after the last word. */
function takesRow(line: ClassifiedLine | undefined): boolean {
  if (!isLyric(line)) return false;
  const { text } = line.source;
  const first =
    line.tokens.find(({ chord, bracketed }) => chord && bracketed)?.start ?? text.length;
  const hasWords = (part: string): boolean => LETTER.test(part.replace(BRACKETED, ""));
  return hasWords(text.slice(0, first)) && !hasWords(text.slice(first));
}

/** The index of the words under a row of chords, if it stands above words. */
export function findWordsUnder(
  lines: ClassifiedLine[],
  row: number,
  styles: ChordStyles,
): number | null {
  const below = styles.doubleSpaced && lines[row + 1]?.kind === "blank" ? row + 2 : row + 1;
  return canStandAboveWords(lines[row] as TextLine, styles) && takesRow(lines[below])
    ? below
    : null;
}
