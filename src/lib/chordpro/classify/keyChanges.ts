import { toHalfWidth } from "@/lib/music/characters";
import { readWrittenKey } from "@/lib/music/key";
import { anyOf, pattern } from "../words/anyOf";
import { mentionsSection } from "./sectionNames";
import { semitonesIn } from "./tuning";

const STEP = `(?:(?:an?|un|um|satu|einen|one|1|1/2|whole|full) ){0,2}${anyOf("halfStep", "wholeStep")}`;
/** "Key change", "half step up", "sube un tono". A bare "step up" is sung. */
const CHANGE = `${anyOf("keyChange")}|(?!step|tone|one|a step)${STEP} ?${anyOf("up")}|${anyOf("up")} ${STEP}(?! (?!${anyOf("joining")})[a-z])`;
/** "Key: ", "in the key of ". After any other word, as in "Original key: E", a key is no change. */
const NAMES_KEY = `(?:in (?:the )?)?${anyOf("key")}(?= ?[:=]| of | de )`;
const PHRASE = pattern`^[ (*[-]*(?:(${CHANGE})|${NAMES_KEY})`;
const LINK = pattern`^(?:[ :=→>(–-]+|(?:from|von|de|dari|da) \S+ (?=(?:to|nach|a|à|para|ke) )|(?:the|${anyOf("joining", "key", "up", "down")})(?![#♯♭]))`;
/** What parts a label from its remark: "Chorus (key of A)", "Bridge - new key". */
const AFTER_LABEL = /[(,:]| - | (?=in |key|modul)/i;
const COUNTED_STEPS = /[ +]([1-6]) *\)?$/;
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

/** The key's name that opens a text, in up to three words: "F sharp minor". "A half step" has none. */
function leadingKey(text: string): string {
  if (!/^\[?(?:[A-Z]|\w+-moll)/.test(text) || /^A (?:half|whole|full|step|semi|tone)/i.test(text))
    return "";
  const words = (/^[^(),.:;!*]*/.exec(text)?.[0] ?? "").split(" ");
  const names = [3, 2, 1].map((count) => words.slice(0, count).join(" "));
  return names.find((name) => readWrittenKey(name.replace(/[[\]]| -$/g, ""))) ?? "";
}

/** Reads a text that opens as "Key of F", "(Key change to A)" or "Modulate up a half step" does. An `aside` is not sung, and may say more or have a label. */
export function findKeyChange(typed: string, aside: boolean): KeyChange | null {
  if (typed.length > MAX_LENGTH) return null;
  const text = toHalfWidth(typed);
  const labelEnd = aside && !PHRASE.test(text) ? text.search(AFTER_LABEL) + 1 : 0;
  const match = PHRASE.exec(text.slice(labelEnd));
  if (!match || (labelEnd > 0 && !mentionsSection(text.slice(0, labelEnd - 1)))) return null;
  let nameStart = labelEnd + match[0].length;
  let name = "";
  while (!(name = leadingKey(text.slice(nameStart))) && LINK.test(text.slice(nameStart)))
    nameStart += (LINK.exec(text.slice(nameStart)) as RegExpExecArray)[0].length;
  const saysMore = /[^ -/:-@[\]]/.test(text.slice(nameStart + name.length));
  if (match[1] === undefined && (name === "" || (saysMore && !aside))) return null;
  return {
    name: name.replace(/ -?$/, ""),
    nameStart,
    semitones: Number(COUNTED_STEPS.exec(text)?.[1] ?? semitonesIn(text)),
    whole: name !== "" && labelEnd === 0 && !saysMore,
  };
}
