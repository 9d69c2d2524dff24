import { opensWithChord, type ChordStyles } from "../classify/chordStyles";
import type { TextLine } from "../classify/classifiedLine";
import { findKeyChange } from "../classify/keyChanges";
import { mentionsSection } from "../classify/sectionNames";
import {
  ENDS_IN_A_KEY,
  findAsides,
  gapBetween,
  isAlsoAWord,
  isBracketedChord,
  isLoneHum,
  isLoneSyllable,
  isSure,
  isUnbracketedChord,
  type Token,
} from "../classify/tokens";
import { findChordRuns, isKnown, NAMES_A_PART, type MixedLine } from "./chordRuns";
import type { DrawnAs } from "./symbolTable";

/** The letters in such a sentence are keys, strings or parts of the song. */
const NOT_ABOUT_CHORDS =
  /\b(?:keys?|tom|tono|tonart|tonalit|tonalidad|capo|tuning|tuned?|drop|strings?|harmonica|harp|form|order|structure|ablauf|meta)(?:\b|[éà])|キー|\b(?:parts?|teil|section) [A-H] /i;
/** Such a sentence tells the player what to do, so a letter in it may well be a chord. */
const ABOUT_PLAYING =
  /\b(?:chords?|repeat|go to|finish|play(?:ing|ed|s)?|ends?|ending|hold|solo|riff|bass|strum|vamp|twice|instead|(?:last|\d(?:st|nd|rd|th)) time|acordes?|tocar?|termina|akkord|spiele?n?|accord[oi]?|jouer?|tieni|kunci)\b|コード/i;
/** After these, a letter is where the music goes or stays: "Stop on D", "Schluss auf G". */
const LEADS_TO_A_CHORD =
  /^(?:on|(?:in|on)?to|from|auf|nach|zu|von|sur|vers|à|en|hasta|no|para|até|su|sul|di|ke)$/i;
/** Between two letters, these make a change of chord, or a choice: "E > C", "F or C". */
const LINKS_CHORDS = /^(?:[-–=]*[>→]|[-–]|or|ou|oder|atau)$/;
/** These can be a vitamin, a mark or a road as well: "B12", "C-47", "A+", "A/C", "Bb". */
const SURE_ONLY_AMONG_CHORDS = /^[A-H](?:-?\d+|\+|-|\/[A-H]|b|m)$/;

/** No key or string is called so: "Em/F#", "Cadd9". */
const NEVER_A_KEY = /\/[A-H][#b]|m\/|[a-z#]\d|[A-H]b?7|sus/;

const SENTENCE_LENGTH = 200;

/** The sentence that a chord stands in. */
interface Sentence extends MixedLine {
  /** It is a comment, or tells the player what to do. */
  instruction: boolean;
  /** It starts with chords, or is an instruction that holds a sure one. */
  amongChords: boolean;
  hasBrackets: boolean;
}

/** "home to F#m town" holds a chord. "B12" is one only where the chart plays it. */
function judgeSureChord(token: Token, { styles, underRow, amongChords }: Sentence): DrawnAs | null {
  const known = isKnown(token, styles);
  if (!SURE_ONLY_AMONG_CHORDS.test(token.chord?.text ?? "")) return "chords";
  if (underRow) return known ? "flag" : null;
  return known || amongChords || styles.betweenWords ? "chords" : "flag";
}

/** "G Slow the tram" needs one of two signs: the chart plays G, or starts other lines so. "A tram" needs both. */
function mayOpenWithChord({ tokens, styles }: Sentence): boolean {
  if (styles.betweenWords || !opensWithChord(tokens)) return false;
  const first = tokens[0] as Token;
  const known = isKnown(first, styles);
  return isAlsoAWord(first) ? known && styles.beforeWords : known || styles.beforeWords;
}

/** The C of "G7, last time C" is a chord, the G of "End on G" may be one, and the B of "Plan B" is not. */
function judgeLetter(index: number, sentence: Sentence, inAside: boolean): DrawnAs | null {
  const { tokens, styles, amongChords } = sentence;
  const [before, token, after] = [tokens[index - 1], tokens[index] as Token, tokens[index + 1]];
  if (index === 0 && mayOpenWithChord(sentence)) return "flag";
  if (NAMES_A_PART.test(before?.text ?? "")) return null;
  const known = isKnown(token, styles);
  // In "Slow the tram      F short break", the chord stands well apart from the words before it.
  if (gapBetween(before, token) > 3 && !isAlsoAWord(token) && (known || styles.afterWords))
    return "flag";
  if (sentence.underRow) return null;
  const article =
    isAlsoAWord(token) &&
    after?.kind === "prose" &&
    gapBetween(token, after) === 1 &&
    !after.text.startsWith("(");
  if (styles.betweenWords && sentence.setting === "line")
    return article && index === 0 ? "flag" : "chords";
  const minorChord = sentence.instruction && index > 0 && token.chord?.suffix !== "";
  if (article && !minorChord && (index === 0 || !amongChords || /^[A-Z]/.test(after.text)))
    return null;
  if (isBesideChord(tokens, index) && !/^[AE]\W*$/.test(token.text)) return "flag";
  const instruction = sentence.instruction || inAside;
  if (amongChords) return known || instruction ? "chords" : "flag";
  const likely = instruction
    ? index > 0 || known
    : known && sentence.hasBrackets && !isAlsoAWord(token);
  return likely || isWordedAsChord(index, sentence) ? "flag" : null;
}

/** In a line with no chords of its own, "Stop on D" and "E > C" name some. "From A to B" is a saying. */
function isWordedAsChord(index: number, { tokens, styles, hasBrackets }: Sentence): boolean {
  if (hasBrackets) return false;
  const token = tokens[index] as Token;
  const linked = [-1, 1].some(
    (side) =>
      tokens[index + 2 * side]?.kind === "plain" &&
      LINKS_CHORDS.test((tokens[index + side] as Token).text),
  );
  const likelyName = isKnown(token, styles) || !/^[ABH]\W*$/.test(token.text);
  return linked || (likelyName && LEADS_TO_A_CHORD.test(tokens[index - 1]?.text ?? ""));
}

function isBesideChord(tokens: Token[], index: number): boolean {
  return tokens[index - 1]?.kind === "plain" || tokens[index + 1]?.kind === "plain";
}

/** The RE of "alla fine RE" and of "finale in RE" may be a chord. The LA of a sung "LA stella" is not. */
function isSolfegeInRemark(index: number, sentence: Sentence): boolean {
  const { tokens, styles, underRow, hasBrackets, aboutOtherThings } = sentence;
  const token = tokens[index] as Token;
  return (
    token.kind === "doubtful" &&
    token.chord?.root?.casing === "upper" &&
    styles.names.has("solfege") &&
    !aboutOtherThings &&
    (tokens[index - 1]?.text === "in" || (isKnown(token, styles) && !underRow && !hasBrackets)) &&
    tokens.some(({ kind, text }) => kind === "prose" && text !== text.toUpperCase())
  );
}

function judgeInSentence(
  index: number,
  sentence: Sentence,
  inAside: boolean,
  aboutCapo: boolean,
): DrawnAs | null {
  const { tokens, aboutOtherThings } = sentence;
  const token = tokens[index] as Token;
  if (isSolfegeInRemark(index, sentence)) return "flag";
  // In a tab's legend, "H = hammer on" explains a sign.
  if (token.kind === "doubtful" || tokens[index + 1]?.text === "=") return null;
  if (aboutOtherThings && !NEVER_A_KEY.test(token.text))
    return aboutCapo && isBesideChord(tokens, index) ? "flag" : null;
  if (isSure(token)) return judgeSureChord(token, sentence);
  return token.kind === "plain" ? judgeLetter(index, sentence, inAside) : null;
}

function namesSection(text: string): boolean {
  return mentionsSection(text.split(" ", 3).join(" "));
}

/** The key named in a label or a remark, as in "Chorus (key of A)", which moves with the chords. */
function findNewKey({ source, tokens, setting }: TextLine): Token | undefined {
  const last = tokens.at(-1) as Token;
  // "Solo en Mi" could be sung, and "Finale in MI" could not.
  const named = isUnbracketedChord(last) && !/^(?:Mi|La|Si)\W*$/.test(last.text);
  if (named && ENDS_IN_A_KEY.test(source.text) && namesSection(source.text)) return last;
  const change =
    setting !== "line" || source.text.endsWith(")") ? findKeyChange(source.text, true) : null;
  if (!change?.name) return undefined;
  return tokens.find(
    ({ start, end, chord }) => chord && start <= change.nameStart && change.nameStart < end,
  );
}

/** These may be sung or played: a lone "Hm" among letters, and a lone "Si" or "LA LA" among Do-Re-Mi. */
function mayBeRow(tokens: Token[], styles: ChordStyles, underRow: boolean): boolean {
  if (!styles.names.has("solfege")) return !underRow && isLoneHum(tokens);
  if (isLoneSyllable(tokens)) return true;
  return (
    !underRow && tokens.every((token) => /^[A-Z]{2}$/.test(token.text) && isKnown(token, styles))
  );
}

/** Which of a line's words are chords, and which are in doubt. All the others are only words. */
export function findUnbracketedChords(
  line: TextLine,
  styles: ChordStyles,
  underRow: boolean,
): Map<Token, DrawnAs> {
  const newKey = underRow ? undefined : findNewKey(line);
  if (newKey) return new Map([[newKey, "chords"]]);
  const { tokens, setting } = line;
  if (mayBeRow(tokens, styles, underRow)) return new Map(tokens.map((token) => [token, "flag"]));
  const text = line.source.text.slice(0, SENTENCE_LENGTH);
  const aboutOtherThings = NOT_ABOUT_CHORDS.test(text);
  const verdicts = new Map<Token, DrawnAs>();
  findChordRuns({ tokens, setting, underRow, styles, aboutOtherThings }).forEach((token) =>
    verdicts.set(token, "chords"),
  );
  // Outside a run of chords, a name in lower case is only a word.
  const isUndecided = (token: Token): boolean =>
    isUnbracketedChord(token) && token.chord?.root?.casing !== "lower" && !verdicts.has(token);
  if (!tokens.some(isUndecided)) return verdicts;

  const instruction = setting === "comment" || ABOUT_PLAYING.test(text);
  const amongChords =
    verdicts.has(tokens[0] as Token) ||
    (instruction && tokens.some((token) => isSure(token) && !token.bracketed));
  const hasBrackets = tokens.some(isBracketedChord);
  const sentence = {
    tokens,
    setting,
    underRow,
    styles,
    aboutOtherThings,
    instruction,
    amongChords,
    hasBrackets,
  };
  const asides = findAsides(line);
  const aboutCapo = aboutOtherThings && /capo/i.test(text);
  tokens.forEach((token, index) => {
    if (!isUndecided(token)) return;
    const inAside = asides[index] === true || (index > 0 && /^\(.*\)/.test(token.text));
    const verdict = judgeInSentence(index, sentence, inAside, aboutCapo);
    if (verdict) verdicts.set(token, verdict);
  });
  return verdicts;
}
