import { noteStyleOf, type ChordStyles } from "../classify/chordStyles";
import type { Setting } from "../classify/classifiedLine";
import { findKeyChange } from "../classify/keyChanges";
import { mentionsSection } from "../classify/sectionNames";
import {
  isBracketedChord,
  findAsides,
  gapBetween,
  hasSeveralRoots,
  isAlsoAWord,
  isBar,
  isProse,
  isSure,
  isUnbracketedChord,
  type Token,
} from "../classify/tokens";
import type { DrawnAs } from "./symbolTable";

/** The letters in such a sentence are keys, strings or parts of the song. */
const NOT_ABOUT_CHORDS =
  /\b(?:keys?|tom|tono|tonart|tonalit|tonalidad|capo|tuning|tuned?|drop|strings?|harmonica|harp|form|order|structure|ablauf|meta)(?:\b|[éà])|キー/i;
/** Such a sentence tells the player what to do, so a letter in it may well be a chord. */
const ABOUT_PLAYING =
  /\b(?:chords?|repeat|go to|finish|play(?:ing|ed|s)?|ends?|ending|hold|solo|riff|bass|strum|instead|acordes?|tocar?|termina|akkord|spiele?n?|accord[oi]?|jouer?|tieni|kunci)\b|コード/i;
const NAMES_A_PART = /^\(?(?:part[ei]?e?s?|teil|section|verse|chorus|plan|vitamine?|side|class)$/i;
/** These can be a vitamin, a mark or a road as well: "B12", "A+", "A/C", "Bb". */
const SURE_ONLY_AMONG_CHORDS = /^[A-H](?:\d+|\+|-|\/[A-H]|b|m)$/;

/** No key or string is called so: "Em/F#", "Cadd9". */
const NEVER_A_KEY = /\/[A-H][#b]|m\/|[a-z#]\d|sus/;

/** Words that have chords without brackets among them, and where they stand. */
export interface MixedLine {
  text: string;
  tokens: Token[];
  setting: Setting;
  /** A row of chords stands above it, so it is sung. */
  underRow: boolean;
  styles: ChordStyles;
}

type Verdicts = Map<Token, DrawnAs>;

/** Neighbouring chords and signs, with the tokens on either side. */
interface Run {
  tokens: Token[];
  before: Token | undefined;
  after: Token | undefined;
}

function isKnown({ chord }: Token, { known }: ChordStyles): boolean {
  return chord !== null && known.has(chord.text);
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
function chordsOf({ tokens, before, after }: Run, { styles }: MixedLine): Token[] {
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
    return (
      !(followsProse && index === 0) &&
      (styles.names.has(style) ||
        vouched.includes(style) ||
        (capitals && (!before || before.text.endsWith(":") || gapBetween(before, tokens[0]) > 2)))
    );
  });
}

/** Whether a run stands apart from the words, as chords do: at the right, after a colon, between bars. */
function isRunOfChords(run: Run, chords: Token[], line: MixedLine): boolean {
  const { tokens, before, after } = run;
  const { styles, setting, underRow } = line;
  const [first, last] = [chords[0], chords.at(-1)];
  if (!first || !last) return false;
  const sure = chords.some(isSure);
  const several = hasSeveralRoots(chords);
  const wordlike = chords.every(isAlsoAWord);
  const known = chords.every((token) => isKnown(token, styles));
  const lettered = chords.some(({ kind }) => kind !== "doubtful");
  if (tokens.some(isBar)) return lettered || several;
  if (first.text.startsWith("(") && /\)\W*$/.test(tokens.at(-1)?.text.slice(-4) ?? ""))
    return sure || (lettered && (several || known));

  const closes =
    !after || after.bracketed || after.text.startsWith("(") || gapBetween(tokens.at(-1), after) > 1;
  const gap = before ? first.start - before.end : Infinity;
  if (!before) {
    // A line of nothing else has already been found to be no row of chords.
    if (!after) return false;
    if (setting === "afterLabel" && closes) return lettered || several;
    return closes
      ? !wordlike || (several && (lettered || known))
      : several && !underRow && (sure || (known && !wordlike));
  }
  if (!closes)
    return several && (sure || gap > 1) && !underRow && !NOT_ABOUT_CHORDS.test(line.text);
  if (gap > 2)
    return (
      several ||
      sure ||
      (lettered && (!wordlike || !after || after.text.startsWith("("))) ||
      (!after && styles.names.has(noteStyleOf(first)))
    );
  if (gap > 1 && (sure || (lettered && (several || styles.afterWords)))) return true;
  if (NOT_ABOUT_CHORDS.test(line.text) && !styles.afterWords) return false;
  if (before.text.endsWith(":") || mentionsSection(before.text))
    return sure || several || (lettered && !NAMES_A_PART.test(before.text));
  if (styles.afterWords && !after) return !wordlike;
  return several && (sure || (!underRow && !wordlike && (known || setting === "comment")));
}

/** Judges a chord in the middle of a sentence: "G7 (last time C)", "End on Em", "home to D7 town". */
function judgeInSentence(
  index: number,
  line: MixedLine,
  instruction: boolean,
  amongChords: boolean,
): DrawnAs | null {
  const { tokens, styles, underRow } = line;
  const token = tokens[index] as Token;
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  const known = isKnown(token, styles);
  if (token.kind === "doubtful" || token.chord?.root?.casing === "lower" || after?.text === "=")
    return null;
  if (isSure(token)) {
    if (
      !SURE_ONLY_AMONG_CHORDS.test(token.chord?.text ?? "") ||
      (!underRow && (known || amongChords || styles.betweenWords))
    )
      return "chords";
    return underRow && !known ? null : "flag";
  }
  if (underRow || token.kind !== "plain" || NAMES_A_PART.test(before?.text ?? "")) return null;
  const article =
    isAlsoAWord(token) &&
    after?.kind === "prose" &&
    gapBetween(token, after) === 1 &&
    !after.text.startsWith("(");
  if (styles.betweenWords && line.setting === "line")
    return article && index === 0 ? "flag" : "chords";
  if (article && (index === 0 || !amongChords || /^[A-Z]/.test(after.text))) return null;
  const besideChord = before?.kind === "plain" || after?.kind === "plain";
  if (besideChord && !/^[AE]\W*$/.test(token.text)) return "flag";
  if (amongChords) return known || instruction ? "chords" : "flag";
  const besideBrackets = tokens.length < 80 && tokens.some(isBracketedChord);
  return (instruction && (index > 0 || known)) || (known && besideBrackets && !isAlsoAWord(token))
    ? "flag"
    : null;
}

function judgeSentences(line: MixedLine, verdicts: Verdicts): void {
  const { text, tokens, setting } = line;
  const aboutOtherThings =
    NOT_ABOUT_CHORDS.test(text) || /\b(?:parts?|teil|section) [A-H] /i.test(text);
  const instruction = setting === "comment" || ABOUT_PLAYING.test(text);
  const asides = findAsides(tokens);
  const leadsWithChords = verdicts.has(tokens[0] as Token);
  const amongChords =
    leadsWithChords || (instruction && tokens.some((token) => isSure(token) && !token.bracketed));
  tokens.forEach((token, index) => {
    if (!isUnbracketedChord(token) || verdicts.has(token)) return;
    if (aboutOtherThings && !NEVER_A_KEY.test(token.text)) return;
    const enclosed = asides[index] === true || (index > 0 && /^\(.*\)/.test(token.text));
    const verdict = judgeInSentence(index, line, instruction || enclosed, amongChords);
    if (verdict) verdicts.set(token, verdict);
  });
}

/** Which of a line's tokens are chords, and which are in doubt. All the others are words. */
export function findUnbracketedChords(line: MixedLine): Verdicts {
  const verdicts: Verdicts = new Map();
  const aside = line.setting !== "line" || line.text.endsWith(")");
  const change = aside && !line.underRow ? findKeyChange(line.text, true) : null;
  const newKey = change?.name
    ? line.tokens.find(({ start, end }) => start <= change.nameStart && change.nameStart < end)
    : undefined;
  // The new key's name moves with the chords, as in "Chorus (key of A)".
  if (newKey?.chord) return verdicts.set(newKey, "chords");
  const head = { ...line, text: line.text.slice(0, 200) };
  for (const run of findRuns(line.tokens)) {
    const chords = chordsOf(run, head);
    if (isRunOfChords(run, chords, head)) for (const token of chords) verdicts.set(token, "chords");
  }
  judgeSentences(head, verdicts);
  return verdicts;
}
