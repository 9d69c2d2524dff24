import { toHalfWidth } from "@/lib/music/characters";
import { readWrittenKey } from "@/lib/music/key";

export const KEY_WORD = "key|tom|tono|tonalidade?|tonart|tonalit[éeà]|nada dasar|キー";

const CHANGE_PHRASE = [
  "(?:half|whole|1/2)[ -](?:step|tone) up|up a (?:half |whole )?(?:step|(?:semi)?tone)(?=\\W*$)",
  "key ?change|change (?:of |the )?key|new key|modul[aie][a-zçãóé]*",
  "cambi(?:o|a|ar) (?:de |di )?ton[a-zà]*|nuev[oa] ton[a-z]*|sub(?:e|ir) (?:de |el |medio |un )tono|nuova tonalità",
  "mud[a-zç]+ (?:de |o )?tom|novo tom|s[ou]b(?:e|ir) (?:de |o |meio |um )tom",
  "tonartwechsel|neue tonart|rückung|changement de ton[a-zé]*|nouvelle tonalité",
  "転調|ganti (?:nada|kunci)|naik (?:setengah |satu )?nada|overtone",
].join("|");
const LINK = "to|into|in|of|up|down|a|al|à|de|di|em|en|para|pra|nach|zu|vers|ke|the";
const MODE =
  "(?:[ -](?:major|minor|mayor|menor|maior|majeur|mineur|maggiore|minore|dur|moll|sharp|flat))*";
/** After another word, as in "Original key: E", a key is a fact about the song and no change. */
const PHRASE = `(?:(${CHANGE_PHRASE})|(?:in (?:the )?|(?<![a-z] ))(?:${KEY_WORD})(?= ?[:=]| of | de ))`;
const ANYWHERE = new RegExp(`(^|[^a-zà-ÿ])${PHRASE}`, "i");
/** Every key word and phrase above must hold one of these, or it is never looked for. Few lyrics do. */
const STEM_OF_A_PHRASE = /key|to[mn]|step|modul|rückung|nada|kunci|転調|キー|[Ａ-ｚ]/i;
const OPENING_SIGNS = /^[ (*[-]*$/;
const LINKS = new RegExp(`^(?:[ :=→>(–-]|(?:${LINK}|${KEY_WORD})(?![a-zà-ÿ#♯♭]))*`);
const KEY_NAME = new RegExp(
  `^\\[?([A-H][a-z#♯♭]{0,4}|[DRMFSL][A-Za-zé#♯♭-]{1,4}|[a-h](?:is|es|s)?(?=-moll))${MODE.replace("dur|moll", "[Dd]ur|[Mm]oll")}\\]?(?![a-zà-ÿ\\d])`,
);
const COUNTED_STEPS = /[ +]([1-6])(?: ?(?:half|semi|halb|demi|半音)| *\)?$)/i;
const HALF_STEP = /half|semi|1\/2|medio|meio|halb|demi|mezzo|半音|setengah/i;
const WHOLE_STEP = /whole|full|a (?:step|tone)|u[nm] to[nm]|ganz|全音|satu/i;
const MAX_LENGTH = 80;

export interface KeyChange {
  /** The new key's name and where it is, or "" if the text names none. */
  name: string;
  nameStart: number;
  /** How far the text says that the key moves, or 0. */
  semitones: number;
  /** The text says nothing else. */
  whole: boolean;
}

function semitonesIn(text: string): number {
  const counted = Number(COUNTED_STEPS.exec(text)?.[1] ?? 0);
  const size = counted || (HALF_STEP.test(text) ? 1 : WHOLE_STEP.test(text) ? 2 : 0);
  return /down|baj[ao]|desce|tiefer|turun/i.test(text) ? -size : size;
}

export function mayChangeKey(text: string): boolean {
  return text.length <= MAX_LENGTH && STEM_OF_A_PHRASE.test(text);
}

/**
 * Reads "Key of F", "Key change to A", "(Changement de tonalité : Dm)" or "Modulate up a half step".
 * It may stand `anywhere` in a comment or a label. In a line that may be sung, it must come first.
 */
export function findKeyChange(typed: string, anywhere: boolean): KeyChange | null {
  if (!mayChangeKey(typed)) return null;
  const text = toHalfWidth(typed);
  const match = ANYWHERE.exec(text);
  if (!match || !(anywhere || OPENING_SIGNS.test(text.slice(0, match.index) + match[1])))
    return null;
  const phraseEnd = match.index + match[0].length;
  const linked = LINKS.exec(text.slice(phraseEnd).replace(/Key/, "key")) as RegExpExecArray;
  const nameStart = phraseEnd + linked[0].length;
  const [written = ""] = KEY_NAME.exec(text.slice(nameStart)) ?? [];
  const after = text.slice(nameStart + written.length);
  const key = written.replace(/[[\]]/g, "");
  const article = key === "A" && /^ (?:half|whole|full|step|semi|tone)/i.test(after);
  const name = readWrittenKey(key) && !article ? key : "";
  if (name === "" && match[2] === undefined) return null;
  const leads = /^\W*$/.test(text.slice(0, match.index));
  return {
    name,
    nameStart,
    semitones: semitonesIn(text),
    whole: name !== "" && leads && /^[ -/:-@[\]]*$/.test(after),
  };
}
