import { isRunTogether } from "@/lib/music/readWord";
import { NAMES_A_PART } from "../classify/brackets";
import { isKnown, type ChordStyles } from "../classify/chordStyles";
import { gapBetween, isPlayersWord, type Token } from "../classify/tokens";
import { anyOf, pattern } from "../words/anyOf";

/** Where a word stands: among words that have chords, in a remark, or in a plain line, which may be either. */
export type Surroundings = "sung" | "remark" | "plain";

/** A word that is spelt like a chord, with the words around it. */
export interface Suspect {
  token: Token;
  before: Token | undefined;
  after: Token | undefined;
  /** The text for a few words on either side. */
  near: string;
  place: Surroundings;
}

export const ABOUT_PLAYING = pattern`${anyOf("playing", "repeat", "twice", "solo")}`;
const JOINING_WORD = pattern`^${anyOf("joining", "twice")}`;
/** These are words too, when they are shouted, hummed or held. */
const SUNG_LIKE_A_CHORD = /^(?:[AE][M-]?|H[mM])$/;
/** Many words can be read as a chord, but nobody writes a chord as "Go" or "Ami". */
const USUAL_SUFFIX = /^(?:[mM-]?[2-79]?|maj7|sus[24]?|dim|dur|moll)$/;
const COMMON_WORD = /^(?:[ae][bms]?|[adf]is|[cd]es|[dr][oóeé]m?|[fl][aá]|[ms]im?|sol)-?$/i;
/** "A slow waltz", "Do not rush", "Am Klavier". */
const OPENS_PHRASES = /^(?:[AE][sS]?|[Dd](?:[oO]|es|is)|L[aáA]|[MS][iI]|Sim) |^A[bm] [A-Z]/;
/** A mark, a plane or a machine. */
const LIKELY_A_THING = /^(?:A\+|[A-H]-\d\d|A\/C)$/;
/** In "Y M C A" and "A B C", letters are sung one by one. */
const SPELLED_OUT = /A,? B,? C|(?:^| )[J-NP-Z]\W?(?: |$)/;
const IN_LOWER_CASE = /^\W*[a-zà-ÿ\u3041-\ud7ff]/;

/**
 * Whether a chord that is also a word, such as "A", "La" or "es", is used as no word would be. In
 * "Vamp on A until cue" its capital gives it away, and in "END ON A" no noun follows it.
 */
function isUsedAsChord(suspect: Suspect, styles: ChordStyles): boolean {
  const { token, before, after, near, place } = suspect;
  const { root, suffix = "", text = "" } = token.chord ?? {};
  if (isRunTogether(token.pieces)) return place === "remark" && /^[BCDFG]{3}/.test(token.text);
  if (!root || !USUAL_SUFFIX.test(suffix)) return place === "remark" && /^[A-H].*\d/.test(text);
  const [known, common] = [isKnown(token, styles), COMMON_WORD.test(text)];
  const letter = root.family === "letter";
  const inStyle = known || (root.family === "solfege" && styles.names.has("solfege"));
  if (!before && !after) return inStyle || !common || (place === "remark" && text !== "A");
  if (token.kind === "prose" && !letter) return false;
  if (/^-moll/i.test(after?.text ?? "")) return true;
  if (root.casing === "lower" && (place === "sung" || (common && !known))) return false;

  const leadsWords =
    gapBetween(token, after) === 1 &&
    (after?.kind === "prose" || after?.alsoAWord) &&
    /[\wà-ÿ] ['"“¿¡^]?[a-zà-ÿ]/i.test(`${token.text} ${after?.text}`);
  const goesOn = JOINING_WORD.test(after?.text ?? "");
  const cued = isPlayersWord(before) && (!leadsWords || goesOn);
  const instructed = cued && (place === "remark" || ABOUT_PLAYING.test(near));
  if (root.casing === "lower") return instructed || (known && !common);
  if (!before && letter && known && (styles.beforeWords || styles.betweenWords)) return true;

  const midSentence =
    /[a-zà-ÿ\u3041-\ud7ff](?<!^La)$/.test(before?.text ?? "") && gapBetween(before, token) < 3;
  const standsOut =
    midSentence &&
    (!leadsWords || (/^\w/.test(token.text) && IN_LOWER_CASE.test(after?.text ?? "")));
  const stranded =
    letter && !leadsWords && token.kind === "plain" && !after?.bracketed && suffix !== "-";
  if (stranded && before?.chord && !before.alsoAWord) return true;
  if (place === "sung")
    return (
      (standsOut && instructed && (letter || known)) ||
      (stranded && known && !after && gapBetween(before, token) > 2)
    );
  const opensPhrase = leadsWords && OPENS_PHRASES.test(`${text} ${after?.text}`);
  if (place === "remark") return known || standsOut || !opensPhrase || isPlayersWord(after);
  if (standsOut) return letter || known || !common || (cued && inStyle) || instructed;
  if (
    before &&
    known &&
    !letter &&
    (root.casing === "upper"
      ? /[a-z]{2}/.test(near)
      : isKnown(before, styles) && before.text !== text && !leadsWords)
  )
    return true;
  if (stranded) return known || gapBetween(token, after) > 3;
  const opensOrder =
    isPlayersWord(after) && known && (suffix === "m" || (goesOn && ABOUT_PLAYING.test(near)));
  return (letter || inStyle) && (instructed || (!before && opensOrder) || (!letter && !common));
}

/** Whether a word that has not moved may be a chord. Outside sung words, it is unless it is surely none. */
export function isInDoubt(suspect: Suspect, styles: ChordStyles): boolean {
  const { token, before, after, near, place } = suspect;
  const { chord, text } = token;
  // "Cmjaj7" and "[G" are mistyped, but "Daddy" and "Caught" only start as Dadd9 and Caug do.
  if (!chord) return /[#♯♭[\]]/.test(text) || (place !== "sung" && /\d/.test(text));
  const known = isKnown(token, styles);
  if (token.kind === "sure") return place === "remark" || known || !LIKELY_A_THING.test(chord.text);
  // "Part B", "Lick 1b", "B: hello" and a lone "B" name a part or a singer, and "D-d-did" is a stutter.
  if (
    /^\d+[a-d]|^([a-h])-\1\w?-/i.test(text) ||
    (!before && !known && (after ? /^\(?[AB][):]$/ : /^B$/).test(text))
  )
    return false;
  if ((known ? /^[A-C]\W*$/ : /^[A-F]\W*$/).test(text) && NAMES_A_PART.test(before?.text ?? ""))
    return false;
  if (place === "sung" && SPELLED_OUT.test(near)) return false;
  if (token.alsoAWord || SUNG_LIKE_A_CHORD.test(chord.text)) return isUsedAsChord(suspect, styles);
  if (place !== "sung") return true;
  const setApart = gapBetween(before, token) > 1 || (!before && styles.beforeWords);
  const besideChord = before?.kind === "plain" || after?.kind === "plain";
  return setApart || known || besideChord || ABOUT_PLAYING.test(near);
}
