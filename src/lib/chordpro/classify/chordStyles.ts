import { isLyric, type ClassifiedLine, type TextLine } from "./classifiedLine";
import type { RowCandidate } from "./rowCandidate";
import { gapBetween, hasSeveralRoots, isProse, isSpacedForWords, type Token } from "./tokens";

export type NoteStyle = "letters" | "lowercase" | "solfege";

/** What each line would be as a row of chords. A line that is plainly none leaves a hole. */
export type Rows = RowCandidate[];

/** How one chart writes its chords. A doubtful word or line is read by what the clear ones show. */
export interface ChordStyles {
  /** The kinds of note name that it writes without brackets. */
  names: Set<NoteStyle>;
  /** The chords that it surely plays, as typed. */
  known: Set<string>;
  /** "Slow the tram     G  D" */
  afterWords: boolean;
  /** "G Slow the tram", whether or not the line's other chords stand above it. */
  beforeWords: boolean;
  /** "G Slow the tram to D7 town" */
  betweenWords: boolean;
  /** "[G] Slow the [D] tram" */
  spacedBrackets: boolean;
  /** Rows of brackets, and rows with bar lines, stand above plain words. */
  bracketRows: boolean;
  barRows: boolean;
  /** A blank line parts each row of chords from its words. */
  doubleSpaced: boolean;
}

const SPACED_BRACKET = /\] (?<=(?:^| )\[\[?[^[\]]*\]\]? )/g;

/** A clear line shows a style by itself, and a doubtful one needs another like it. */
const CLEAR = 2;

export function isKnown({ chord }: Token, { known }: ChordStyles): boolean {
  return chord !== null && known.has(chord.text);
}

export function noteStyleOf({ chord }: Token): NoteStyle {
  if (chord?.root?.family === "solfege") return "solfege";
  return chord?.root?.casing === "lower" ? "lowercase" : "letters";
}

/** Whether a line holds sung words, with no chords in brackets. */
export function hasWordsAt(lines: ClassifiedLine[], rows: Rows, index: number): boolean {
  const line = lines[index];
  return !rows[index] && isLyric(line) && line.hasProse && !line.hasBrackets;
}

/** The dots of "| G . . . |" are beats, so its columns are not those of any words. */
export function hasBeats(tokens: Token[]): boolean {
  return tokens.some(({ text }) => text === ".");
}

/** "DO FA SOL", and "DO FA" above "Va piano", are clear rows of chords. "Do Fa" may be one, and "la" says nothing. */
function weightOf({ likeness, chords }: RowCandidate, aboveWords: boolean): number {
  if (likeness === "sure") return CLEAR;
  const several = hasSeveralRoots(chords);
  if (likeness === "likely")
    return several || !chords.every(({ text }) => /^(?:[ABCEH]|[AEH]m)\W*$/.test(text))
      ? CLEAR
      : Number(aboveWords);
  const casing = chords[0]?.chord?.root?.casing;
  if (casing === "upper" && several && chords.length > 2) return CLEAR;
  if (!aboveWords || casing === "lower") return 0;
  return Number(casing === "upper") + Number(several);
}

/** The chords that close a line of words: "…the tram    G", "…el tren   Do  Sol", "…the tram G D". */
function closingChords(tokens: Token[]): Token[] {
  const last = tokens.findLastIndex(isProse);
  const rest = tokens.slice(last + 1).filter(({ chord }) => chord);
  const apart = rest.findIndex(
    (token, index) => gapBetween(rest[index - 1] ?? tokens[last], token) > 2,
  );
  const chords = rest.slice(Math.max(0, apart));
  if (last < 0 || chords.some(({ chord }) => chord?.root?.casing === "lower")) return [];
  if (apart < 0)
    return hasSeveralRoots(chords) &&
      chords.every(({ kind }) => kind !== "doubtful") &&
      chords[0]?.text !== "A"
      ? chords
      : [];
  return hasSeveralRoots(chords) ||
    chords.some(({ kind, chord }) => kind !== "doubtful" || chord?.suffix !== "")
    ? chords
    : [];
}

function hasChordBetweenWords(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      token.text === token.chord?.text && !token.alsoAWord && tokens[index + 1]?.kind === "prose",
  );
}

/** A capital letter or a minor chord starts the line, and a word follows: "G Slow", "Am slow". */
function opensWithChord([first, second]: Token[]): boolean {
  return (
    first?.text === first?.chord?.text &&
    first?.chord?.root?.family === "letter" &&
    first.chord.root.casing !== "lower" &&
    second !== undefined &&
    (isProse(second) || second.kind === "doubtful")
  );
}

function findRowStyles(lines: ClassifiedLine[], rows: Rows, known: Set<string>): Set<NoteStyle> {
  const weights = { letters: 0, lowercase: 0, solfege: 0 };
  const inBrackets = known.size > 0;
  rows.forEach((row, index) => {
    const weight = weightOf(row, !inBrackets && hasWordsAt(lines, rows, index + 1));
    // Among letters, a line such as "Mi Sol" needs a sure row of its own kind.
    if (row.likeness === "doubtful" && weights.letters > weights.solfege) return;
    const clear = row.likeness === "sure" || (weight === CLEAR && !rows[index - 1]);
    row.chords.forEach((token, position) => {
      if (!token.bracketed && (position === 0 || row.likeness === "sure"))
        weights[noteStyleOf(token)] += weight;
      if (clear) known.add(token.chord?.text ?? "");
    });
  });
  if (known.size === 0) weights.letters = CLEAR;
  return new Set((Object.keys(weights) as NoteStyle[]).filter((style) => weights[style] >= CLEAR));
}

/** How the rows of chords stand to the words under them. */
function findRowLayout(
  lines: ClassifiedLine[],
  rows: Rows,
): Pick<ChordStyles, "bracketRows" | "barRows" | "doubleSpaced"> {
  const count = { all: 0, overWords: 0, overBlank: 0, brackets: 0, bars: 0 };
  rows.forEach((_, index) => {
    const line = lines[index] as TextLine;
    if (line.setting !== "line") return;
    count.all++;
    if (lines[index + 1]?.kind === "blank" && hasWordsAt(lines, rows, index + 2)) count.overBlank++;
    if (!hasWordsAt(lines, rows, index + 1)) return;
    count.overWords++;
    if (line.hasBars) count.bars += Number(!hasBeats(line.tokens));
    else if (line.hasBrackets && isSpacedForWords(line.tokens)) count.brackets++;
  });
  return {
    bracketRows: count.brackets > 0,
    barRows: count.bars >= CLEAR && 4 * count.bars > count.all,
    doubleSpaced:
      count.overBlank > CLEAR &&
      count.overBlank > 3 * count.overWords &&
      2 * count.overBlank > count.all,
  };
}

export function findChordStyles(lines: ClassifiedLine[], rows: Rows): ChordStyles {
  const known = new Set<string>();
  const closing: Token[] = [];
  let withChords = 0;
  let between = 0;
  let before = 0;
  /** By how many the brackets among words that have a space on both sides outnumber the others. */
  let spaced = 0;
  lines.forEach((line, index) => {
    if (line.kind !== "sung" && line.kind !== "lyric") return;
    if (line.setting === "comment" && !rows[index]) return;
    line.brackets.forEach(({ chord }) => chord && known.add(chord.text));
    if (
      line.hasBrackets &&
      line.hasProse &&
      line.setting === "line" &&
      !rows[index] &&
      !line.hasBars
    )
      spaced += 2 * (line.source.text.match(SPACED_BRACKET)?.length ?? 0) - line.brackets.length;
    if (line.hasBrackets || rows[index]) return void withChords++;
    if (line.bare.length === 0) return;
    const [first] = closingChords(line.tokens);
    if (opensWithChord(line.tokens) && !line.tokens[0]?.alsoAWord) before++;
    if (first) closing.push(first);
    else if (!rows[index - 1] && hasChordBetweenWords(line.tokens)) between++;
  });
  const afterWords = closing.length >= CLEAR;
  const names = findRowStyles(lines, rows, known);
  if (afterWords) closing.forEach((token) => names.add(noteStyleOf(token)));
  return {
    names,
    known,
    afterWords,
    beforeWords: before >= CLEAR,
    betweenWords: between >= CLEAR && between > 2 * (withChords + closing.length),
    spacedBrackets: spaced > 0,
    ...findRowLayout(lines, rows),
  };
}
