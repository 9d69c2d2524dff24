import { NAMES_A_PART } from "../classify/brackets";
import { isKnown, noteStyleOf, type ChordStyles } from "../classify/chordStyles";
import type { Setting } from "../classify/classifiedLine";
import { mentionsSection } from "../classify/sectionNames";
import {
  gapBetween,
  hasSeveralRoots,
  isAlsoAWord,
  isBar,
  isProse,
  isSure,
  type Token,
} from "../classify/tokens";

/** Words that have chords without brackets among them, and where they stand. */
export interface MixedLine {
  tokens: Token[];
  setting: Setting;
  /** A row of chords stands above it, so it is sung. */
  underRow: boolean;
  /** Its letters are likely to be keys, strings or parts of the song. */
  aboutOtherThings: boolean;
  styles: ChordStyles;
}

/** Neighbouring chords and signs, with the tokens on either side. */
interface Run {
  tokens: Token[];
  before: Token | undefined;
  after: Token | undefined;
}

/** What speaks for a run's being chords. */
interface Evidence {
  /** One can only be a chord: "F#m". */
  sure: boolean;
  /** One is more than a syllable such as "La". */
  lettered: boolean;
  severalRoots: boolean;
  /** Each is also a word: "A", "Em", "Mi". */
  wordlike: boolean;
  /** The chart plays each of them elsewhere. */
  known: boolean;
  /** No word follows closely. */
  closes: boolean;
}

/** In "a mi    Fa" and "de La    G", the syllables before the wide gap are still sung. */
function continuesWords(tokens: Token[], index: number): boolean {
  const [before, token] = [tokens[index - 1], tokens[index] as Token];
  if (token.kind !== "doubtful") return false;
  return before
    ? gapBetween(before, token) === 1 && !before.text.endsWith(":")
    : token.chord?.root?.casing === "lower";
}

function findRuns(tokens: Token[]): Run[] {
  const runs: Run[] = [];
  let start = 0;
  for (let end = 0; end <= tokens.length; end++) {
    const after = tokens[end];
    if (after && !isProse(after) && !after.bracketed) continue;
    while (start < end - 1 && continuesWords(tokens, start)) start++;
    if (end > start)
      runs.push({ tokens: tokens.slice(start, end), before: tokens[start - 1], after });
    start = end + 1;
  }
  return runs;
}

/** Leaves out the words that belong to the prose beside the run, as the A of "G7 A day in May". */
function chordsOf({ tokens, before, after }: Run, { styles, underRow }: MixedLine): Token[] {
  const last = tokens.at(-1);
  const leadsProse =
    after?.kind === "prose" && gapBetween(last, after) === 1 && !after.text.startsWith("(");
  const followsProse =
    before?.kind === "prose" && gapBetween(before, tokens[0]) === 1 && !before.text.endsWith(":");
  const vouched = tokens.filter(isSure).map(noteStyleOf);
  return tokens.filter((token, index) => {
    if (token.kind === "sign") return false;
    if (
      isAlsoAWord(token) &&
      ((leadsProse && token === last) ||
        (followsProse && index === 0 && gapBetween(token, tokens[1]) > 2))
    )
      return false;
    if (token.kind !== "doubtful") return true;
    const style = noteStyleOf(token);
    const capitals = token.chord?.root?.casing !== "lower";
    // Words are spaced to meet their chords, so the "re" of "mio    re" is still sung.
    const sung = underRow ? !styles.afterWords : !capitals && !isKnown(token, styles);
    if (sung && !vouched.includes(style)) return false;
    return (
      !(followsProse && index === 0) &&
      (styles.names.has(style) ||
        vouched.includes(style) ||
        (capitals && (!before || before.text.endsWith(":") || gapBetween(before, tokens[0]) > 2)))
    );
  });
}

/** "G  D   Slow the tram" starts with chords, and "A B C, the school" does not. */
function opensLine(
  { sure, lettered, severalRoots, wordlike, known, closes }: Evidence,
  line: MixedLine,
): boolean {
  if (!closes) return severalRoots && !line.underRow && (sure || (known && !wordlike));
  if (line.setting === "afterLabel") return lettered || severalRoots;
  return !wordlike || (severalRoots && (lettered || known));
}

/** After a wide gap, "tram     G" ends in a chord. In "Quanto   E   na terra" the letter is sung. */
function standsToTheRight(
  { after }: Run,
  first: Token,
  evidence: Evidence,
  { styles }: MixedLine,
): boolean {
  const { sure, lettered, severalRoots, wordlike } = evidence;
  if (sure || severalRoots) return true;
  if (!after) return lettered || styles.names.has(noteStyleOf(first));
  return lettered && (!wordlike || after.text.startsWith("("));
}

/** After a single space, chords need a colon or a section's name before them, or each other: "then C G7". */
function followsWord({ after }: Run, before: Token, evidence: Evidence, line: MixedLine): boolean {
  const { sure, lettered, severalRoots, wordlike, known } = evidence;
  if (line.styles.afterWords && !after && !wordlike) return true;
  if (line.aboutOtherThings) return false;
  if (before.text.endsWith(":") || mentionsSection(before.text))
    return sure || severalRoots || (lettered && !NAMES_A_PART.test(before.text));
  return (
    severalRoots && (sure || (!line.underRow && !wordlike && (known || line.setting === "comment")))
  );
}

function isRunOfChords(run: Run, chords: Token[], line: MixedLine): boolean {
  const { tokens, before, after } = run;
  const first = chords[0];
  // A line of nothing else has already been found to be no row of chords.
  if (!first || !(before || after)) return false;
  const last = tokens.at(-1) as Token;
  const evidence: Evidence = {
    sure: chords.some(isSure),
    lettered: chords.some(({ kind }) => kind !== "doubtful"),
    severalRoots: hasSeveralRoots(chords),
    wordlike: chords.every(isAlsoAWord),
    known: chords.every((token) => isKnown(token, line.styles)),
    closes: !after || after.bracketed || after.text.startsWith("(") || gapBetween(last, after) > 1,
  };
  const { sure, lettered, severalRoots, known, closes } = evidence;
  if (tokens.some(isBar)) return lettered || severalRoots;
  const inParentheses = first.text.startsWith("(") && /\)\W*$/.test(last.text.slice(-4));
  if (inParentheses) return sure || (lettered && (severalRoots || known));
  if (!before) return opensLine(evidence, line);

  const gap = Math.max(
    gapBetween(before, tokens[0]),
    gapBetween(tokens[tokens.indexOf(first) - 1], first),
  );
  // A dash or a repeat count before the chords sets them apart too.
  const setApart =
    gap > 1 || (tokens[0]?.kind === "sign" && severalRoots && !line.aboutOtherThings);
  if (!closes)
    return severalRoots && (sure || setApart) && !line.underRow && !line.aboutOtherThings;
  if (gap > 2) return standsToTheRight(run, first, evidence, line);
  return (
    (setApart && (sure || (lettered && severalRoots))) || followsWord(run, before, evidence, line)
  );
}

/** The chords that stand apart from a line's words: at either end, after a colon, between bar lines. */
export function findChordRuns(line: MixedLine): Token[] {
  const found: Token[] = [];
  findRuns(line.tokens).forEach((run) => {
    const chords = chordsOf(run, line);
    if (isRunOfChords(run, chords, line)) chords.forEach((chord) => found.push(chord));
  });
  return found;
}
