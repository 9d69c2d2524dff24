import { NAMES_A_PART } from "../classify/brackets";
import { isKnown, noteStyleOf, type ChordStyles } from "../classify/chordStyles";
import type { TextLine } from "../classify/classifiedLine";
import { mentionsSection } from "../classify/sectionNames";
import { gapBetween, hasSeveralRoots, isBar, isSure, type Token } from "../classify/tokens";

/** Words that have chords without brackets among them, and where they stand. */
export interface MixedLine extends Pick<TextLine, "tokens" | "setting"> {
  /** A row of chords stands above it, so it is sung. */
  underRow: boolean;
  /** Its letters may be keys, strings or parts of the song. */
  aboutOtherThings: boolean;
  styles: ChordStyles;
}

/** Neighbouring chords and signs, with the tokens on either side. */
interface Run {
  tokens: Token[];
  before: Token | undefined;
  after: Token | undefined;
}

function followsWord(before: Token | undefined, token: Token | undefined): boolean {
  return gapBetween(before, token) === 1 && !before?.text.endsWith(":");
}

/** In "a mi    Fa" and "de La    G", the syllables before the wide gap are still sung. */
function continuesWords(before: Token | undefined, token: Token | undefined): boolean {
  if (token?.kind !== "doubtful") return false;
  return before ? followsWord(before, token) : token.chord?.root?.casing === "lower";
}

/** Leaves out the words that belong to the prose beside the run, as the A of "G7 A day in May". */
function chordsOf({ tokens, before, after }: Run, { styles, underRow }: MixedLine): Token[] {
  const [first, last] = [tokens[0], tokens.at(-1)];
  const leadsProse =
    after?.kind === "prose" && gapBetween(last, after) === 1 && after.text[0] !== "(";
  const followsProse = before?.kind === "prose" && followsWord(before, first);
  const setApart = !before || before.text.endsWith(":") || gapBetween(before, first) > 2;
  const vouched = new Set(tokens.filter(isSure).map(noteStyleOf));
  return tokens.filter((token) => {
    const endsProse = followsProse && token === first;
    const isWord =
      (leadsProse && token === last) || (endsProse && gapBetween(token, tokens[1]) > 2);
    if (token.kind === "sign" || (token.alsoAWord && isWord)) return false;
    if (token.kind !== "doubtful") return true;
    if (endsProse || vouched.has(noteStyleOf(token))) return !endsProse;
    const capitals = token.chord?.root?.casing !== "lower";
    // Words are spaced to meet their chords, so the "re" of "mio    re" is still sung.
    const sung = underRow ? !styles.afterWords : !capitals && !isKnown(token, styles);
    return !sung && (styles.names.has(noteStyleOf(token)) || (capitals && setApart));
  });
}

function isRunOfChords({ tokens, before, after }: Run, chords: Token[], line: MixedLine): boolean {
  const { styles, setting, underRow, aboutOtherThings } = line;
  const [first, last] = [chords[0], tokens.at(-1) as Token];
  // A line of nothing else has already been found to be no row of chords.
  if (!first || !(before || after)) return false;
  const sure = chords.some(isSure);
  const several = hasSeveralRoots(chords);
  const lettered = chords.some(({ kind }) => kind !== "doubtful");
  const wordlike = chords.every(({ alsoAWord }) => alsoAWord);
  const known = chords.every((token) => isKnown(token, styles));
  const gap = Math.max(
    gapBetween(before, tokens[0]),
    gapBetween(tokens[tokens.indexOf(first) - 1], first),
  );
  // A dash or a repeat count before the chords sets them apart too.
  const setApart = gap > 1 || (tokens[0]?.kind === "sign" && several && !aboutOtherThings);

  if (tokens.some(isBar)) return lettered || several;
  if (first.text[0] === "(" && last.text.includes(")"))
    return sure || (lettered && (several || known));
  // "G  D7 Slow the tram" has chords, and "A B C, the school" has none.
  if (after && !after.bracketed && after.text[0] !== "(" && gapBetween(last, after) < 2)
    return (
      several &&
      !underRow &&
      (before ? (sure || setApart) && !aboutOtherThings : sure || (known && !wordlike))
    );
  if (!before)
    return setting === "afterLabel"
      ? lettered || several
      : !wordlike || (several && (lettered || known));
  // "tram     G" ends in a chord. In "Quanto   E   na terra" the letter is sung.
  if (gap > 2 && after)
    return sure || several || (lettered && (!wordlike || after.text[0] === "("));
  if (gap > 2) return several || lettered || styles.names.has(noteStyleOf(first));
  if ((setApart && (sure || (lettered && several))) || (styles.afterWords && !after && !wordlike))
    return true;
  // After a single space, chords need a colon or a section's name before them, or each other: "then C G7".
  if (aboutOtherThings) return false;
  if (before.text.endsWith(":") || mentionsSection(before.text))
    return sure || several || (lettered && !NAMES_A_PART.test(before.text));
  return several && (sure || (!underRow && !wordlike && (known || setting === "comment")));
}

/** The chords that stand apart from a line's words: at either end, after a colon, between bar lines. */
export function findChordRuns(line: MixedLine): Set<Token | undefined> {
  const { tokens } = line;
  const found = new Set<Token>();
  for (let start = 0, end = 0; end <= tokens.length; end++) {
    const after = tokens[end];
    if (after && after.kind !== "prose" && !after.bracketed) continue;
    while (start < end - 1 && continuesWords(tokens[start - 1], tokens[start])) start++;
    if (start < end) {
      const run = { tokens: tokens.slice(start, end), before: tokens[start - 1], after };
      const chords = chordsOf(run, line);
      if (isRunOfChords(run, chords, line)) chords.forEach((chord) => found.add(chord));
    }
    start = end + 1;
  }
  return found;
}
