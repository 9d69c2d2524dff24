import { isRunTogether } from "@/lib/music/readWord";
import { NAMES_A_PART } from "../classify/brackets";
import { isKnown, noteStyleOf, type ChordStyles } from "../classify/chordStyles";
import { gapBetween, isAlsoAWord, isPlayersWord, isSure, type Token } from "../classify/tokens";
import { anyOf, pattern } from "../words/anyOf";

/** Where a word stands: among words that have chords, in a remark, or in a plain line, which may be either. */
export type Place = "sung" | "remark" | "plain";

/** The words around one that is spelt like a chord. */
export interface Sentence {
  tokens: Token[];
  styles: ChordStyles;
  /** Each of its words is a note's name or a player's word, as in "A then D twice". */
  terse: boolean;
  /** One of its words tells a player what to do. */
  aboutPlaying: boolean;
}

const JOINING_WORD = pattern`^${anyOf("joining")}`;
/** These are words too, when they are typed in capitals or hummed. */
const SHOUTED = /^\W*(?:AM|EM|Hm|HM)\W*$/;
/** Many words can be read as a chord, but nobody writes a chord as "Go", "Ami" or "C-47". */
const USUAL_SUFFIX = /^(?:m|-|[m-]?[2-79]|maj7|sus[24]?|dim|dur|moll)?$/;
const COMMON_WORD = /^(?:[ae][bms]?|[cdf]is|ais|[cd]es|[dr][oóeé]m?|[fl][aá]|[ms]im?|sol)-?$/i;
/** A mark, a plane or a machine. */
const LIKELY_A_THING = /^(?:[AB]\+|[A-H]-\d\d|A\/C)$/;
const STARTS_AFRESH = /[.!?,;:]\W*$/;

/** In "Y M C A" and "A B C", letters are sung one by one. */
function isSpelledOut(tokens: Token[], index: number): boolean {
  const near = tokens.slice(Math.max(0, index - 2), index + 3).map(({ text }) => text);
  return /A,? B,? C|(?:^| )[J-NP-Z]\W?(?: |$)/.test(near.join(" "));
}

/**
 * Whether a chord that is also a word, such as "A", "La" or "es", is used as no word would be. In
 * "Vamp on A until cue" its capital gives it away, and in "END ON A" no noun follows it.
 */
function isUsedAsChord(index: number, place: Place, sentence: Sentence): boolean {
  const { tokens, styles, terse, aboutPlaying } = sentence;
  const [before, token, after] = [tokens[index - 1], tokens[index] as Token, tokens[index + 1]];
  const { root, bass, suffix = "", text = "" } = token.chord ?? {};
  const known = isKnown(token, styles);
  if (isRunTogether(token.pieces)) return place === "remark" && /^[BCDFG]{3}/.test(token.text);
  if (!root || !USUAL_SUFFIX.test(suffix)) return place === "remark" && /^[A-H].*\d/.test(text);

  const leadsWords =
    gapBetween(token, after) === 1 &&
    /[\wà-ÿ]$/.test(token.text) &&
    /^['"“¿¡^]?[a-zà-ÿ]/i.test(after?.text ?? "") &&
    after?.kind !== "sign";
  const cued = isPlayersWord(before) && (!leadsWords || JOINING_WORD.test(after?.text ?? ""));
  const instructs = place === "remark" || aboutPlaying;
  const common = COMMON_WORD.test(text);
  const inStyle = known || (root.family === "solfege" && styles.names.has(noteStyleOf(token)));
  if (tokens.length === 1)
    return (
      (place === "remark" && text !== "A") ||
      inStyle ||
      (place === "plain" && !common && text.length > 1)
    );
  if (root.casing === "lower") {
    if (place === "sung" || /^\d/.test(token.text)) return false;
    return common ? known && cued && instructs : known || (instructs && (cued || !!bass));
  }

  const opens =
    !before ||
    before.kind === "sign" ||
    (leadsWords && (STARTS_AFRESH.test(before.text) || /^\W/.test(token.text)));
  const inLowerCase = (word: Token | undefined): boolean =>
    /^\W*[a-zà-ÿ\u3041-\ud7ff]/.test(word?.text ?? "");
  const afterLowerCase =
    inLowerCase(before) || (index === 1 && /[a-zà-ÿ]{2}/.test(before?.text ?? ""));
  const standsOut =
    !opens &&
    afterLowerCase &&
    gapBetween(before, token) < 3 &&
    (!leadsWords || inLowerCase(after));
  const letter = root.family === "letter";
  if (index === 0 && known && (styles.beforeWords || styles.betweenWords)) return letter;
  const afterChord = before?.chord && !isAlsoAWord(before);
  const alone = letter && !leadsWords && token.kind === "plain" && token.text !== "A-";
  if (
    alone &&
    (afterChord || (known && (place !== "sung" || (!after && gapBetween(before, token) > 2))))
  )
    return true;
  if (place === "sung") return standsOut && cued && aboutPlaying && (letter || known);
  if (place === "remark") return known || standsOut || !leadsWords || !common || terse;
  if (standsOut) return letter || known || !common || (cued && (inStyle || aboutPlaying));
  if (tokens.every(({ kind }) => kind !== "prose")) return known && root.casing === "upper";
  return (letter || inStyle) && ((cued && aboutPlaying) || (terse && known && tokens.length < 4));
}

/** Whether a word that has not moved may be a chord. Outside sung words, it is unless it is surely none. */
export function isInDoubt(index: number, place: Place, sentence: Sentence): boolean {
  const { tokens, styles, aboutPlaying } = sentence;
  const [before, token, after] = [tokens[index - 1], tokens[index] as Token, tokens[index + 1]];
  // "Daddy" and "Caught" only start as Dadd9 and Caug do.
  if (token.kind === "untransposed")
    return (place === "sung" ? /[#♯♭[\]]/ : /[\d#♯♭[\]]/).test(token.text);
  if (!token.chord || token.bracketed) return false;
  const known = isKnown(token, styles);
  if (isSure(token)) return place === "remark" || known || !LIKELY_A_THING.test(token.chord.text);
  if (
    NAMES_A_PART.test(before?.text ?? "") &&
    (known ? /^[A-C]\W*$/ : /^[A-F]\W*$/).test(token.text)
  )
    return false;
  if (isAlsoAWord(token) || SHOUTED.test(token.text) || /^[AE]-?$/.test(token.chord.text))
    return isUsedAsChord(index, place, sentence);
  if (index === 0 && (after ? /^\(?[AB][):]$/ : /^B$/).test(token.text) && !known) return false;
  if (place !== "sung") return true;
  if (isSpelledOut(tokens, index)) return false;
  const setApart = gapBetween(before, token) > 1 || (index === 0 && styles.beforeWords);
  return setApart || known || aboutPlaying || before?.kind === "plain" || after?.kind === "plain";
}
