import type { RowCandidate } from "./chordRows";
import type { ClassifiedLine, TextLine } from "./classifiedLine";
import {
  isPlainChordPro,
  gapBetween,
  hasSeveralRoots,
  isAlsoAWord,
  isProse,
  isSpreadOut,
  isUnbracketedChord,
  type Token,
} from "./tokens";

export type NoteStyle = "letters" | "lowercase" | "solfege";

/** How one chart writes its chords. A doubtful word or line is read by what the clear ones show. */
export interface ChordStyles {
  /** The kinds of note name in its rows of chords. */
  rows: Set<NoteStyle>;
  /** The chords that it surely plays, as typed. */
  known: Set<string>;
  /** "Slow the tram     G  D" */
  afterWords: boolean;
  /** "G Slow the tram to D7 town" */
  betweenWords: boolean;
  /** "[G] Slow the [D] tram" */
  spacedBrackets: boolean;
  /** Rows of brackets stand above plain words. */
  bracketRows: boolean;
  /** A blank line parts each row of chords from its words. */
  doubleSpaced: boolean;
}

/** A clear line shows a style by itself, and a doubtful one needs another like it. */
const CLEAR = 2;

export function noteStyleOf({ chord }: Token): NoteStyle {
  if (chord?.root?.family === "solfege") return "solfege";
  return chord?.root?.casing === "lower" ? "lowercase" : "letters";
}

/** Sung words alone, on a line of their own. */
export function isPlainLyric(line: ClassifiedLine | undefined): line is TextLine {
  return (
    line?.kind === "lyric" &&
    line.setting === "line" &&
    line.tokens.some(isProse) &&
    !isPlainChordPro(line.tokens)
  );
}

/** "DO FA" above "Va piano" is a clear row of chords, "Do Fa" may be one, and "la" says nothing. */
function weightOf({ likeness, chords }: RowCandidate, aboveWords: boolean): number {
  if (likeness === "sure") return CLEAR;
  const several = hasSeveralRoots(chords);
  if (likeness === "likely")
    return several || !chords.every(({ text }) => /^(?:[ABCEH]|Am|Em)\W*$/.test(text))
      ? CLEAR
      : Number(aboveWords);
  const casing = chords[0]?.chord?.root?.casing;
  if (!aboveWords || casing === "lower") return 0;
  return Number(casing === "upper") + Number(several);
}

function findRowStyles(
  lines: ClassifiedLine[],
  rows: (RowCandidate | null)[],
  known: Set<string>,
): Set<NoteStyle> {
  const weights = { letters: 0, lowercase: 0, solfege: 0 };
  const inBrackets = known.size > 0;
  rows.forEach((row, index) => {
    if (!row) return;
    const weight = weightOf(row, !inBrackets && !rows[index + 1] && isPlainLyric(lines[index + 1]));
    // Among letters, a line such as "Mi Sol" needs a sure row of its own kind.
    if (row.likeness === "doubtful" && weights.letters > weights.solfege) return;
    for (const style of new Set(row.chords.filter(isUnbracketedChord).map(noteStyleOf)))
      weights[style] += weight;
    if (row.likeness === "sure" || (weight === CLEAR && !rows[index - 1]))
      for (const { chord } of row.chords) known.add(chord?.text ?? "");
  });
  if (known.size === 0) weights.letters = CLEAR;
  return new Set((Object.keys(weights) as NoteStyle[]).filter((style) => weights[style] >= CLEAR));
}

function endsInChords(tokens: Token[]): boolean {
  const last = tokens.map(isProse).lastIndexOf(true);
  const first = tokens[last + 1];
  return (
    first !== undefined &&
    isUnbracketedChord(first) &&
    first.kind !== "doubtful" &&
    gapBetween(tokens[last], first) > 2
  );
}

function hasChordBetweenWords(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const next = tokens[index + 1];
    return (
      isUnbracketedChord(token) &&
      !isAlsoAWord(token) &&
      token.text === token.chord?.text &&
      next?.kind === "prose"
    );
  });
}

/** `rows` holds, for each line, what it would be as a row of chords. */
export function findChordStyles(
  lines: ClassifiedLine[],
  rows: (RowCandidate | null)[],
): ChordStyles {
  const known = new Set<string>();
  const count = {
    after: 0,
    between: 0,
    withChords: 0,
    spaced: 0,
    bracketRows: 0,
    overBlank: 0,
    overWords: 0,
  };
  lines.forEach((line, index) => {
    if (line.kind !== "lyric" || line.setting === "comment") return;
    const { tokens, source } = line;
    const row = rows[index];
    let bracketed = false;
    for (const { bracketed: isBracket, chord, start, end } of tokens) {
      if (!isBracket || !chord) continue;
      bracketed = true;
      known.add(chord.text);
      if (!row)
        count.spaced +=
          source.text[end] === " " && (start === 0 || source.text[start - 1] === " ") ? 1 : -1;
    }
    if (row || bracketed) count.withChords++;
    if (row) {
      const overWords = !rows[index + 1] && isPlainLyric(lines[index + 1]);
      if (overWords) count.overWords++;
      else if (
        lines[index + 1]?.kind === "blank" &&
        !rows[index + 2] &&
        isPlainLyric(lines[index + 2])
      )
        count.overBlank++;
      if (overWords && bracketed && (isSpreadOut(tokens, 3) || (tokens[0] as Token).start > 2))
        count.bracketRows++;
      return;
    }

    if (bracketed || !tokens.some(isUnbracketedChord)) return;
    if (endsInChords(tokens)) count.after++;
    else if (!rows[index - 1] && hasChordBetweenWords(tokens)) count.between++;
  });
  return {
    rows: findRowStyles(lines, rows, known),
    known,

    afterWords: count.after >= CLEAR,
    betweenWords: count.between >= CLEAR && count.between > count.withChords + count.after,
    spacedBrackets: count.spaced > 0,
    bracketRows: count.bracketRows > 0,
    doubleSpaced:
      count.overBlank > CLEAR &&
      count.overBlank > 3 * count.overWords &&
      2 * count.overBlank > count.withChords,
  };
}
