import { CAPO_FRET } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { anyOf, NUMBER_NAMES, numberIn, pattern } from "../words/anyOf";

const FRET_WORD = anyOf("fret");
/** "2", "2nd", "3ª", "2ème", "II", "second". In "capo I think", the I is no numeral. */
const FRET = String.raw`(\d{1,2}(?![\d/x])(?:[a-zè]{1,4}\b|[ªº°^.])?|(?!i (?!${FRET_WORD})[a-z])(?:${NUMBER_NAMES.join("|")})[º°.]?)`;
const BETWEEN = String.raw`(?:[ :=@#+.°º"“/→>()[\]–-]|${anyOf("fret", "capoFiller")}){0,12}`;

const CAPO_WORD = pattern`${anyOf("capo")}`;
/** " on the second fret", ": none". */
const AFTER = pattern`^(?:[ :=\]-]*${anyOf("none")}(?: capo)?\W*$|${BETWEEN}${FRET}(?: ?${FRET_WORD})?)`;
/** "2nd fret ", "no ". */
const BEFORE = pattern`(?:${anyOf("none")} |(?<![\w/])${FRET}(?:[ -]?${FRET_WORD}[ :に-]*| ?))$`;
/** "Traste" and "barrè" mean a capo only in a line that says no more. */
const HAS_OTHER_MEANINGS = pattern`${anyOf("fret", "playing")}`;
const MAX_LENGTH = 160;

export interface CapoMention {
  fret: number;
  /** Where it stands in the text. */
  start: number;
  end: number;
  sure: boolean;
}

/** Finds "Capo 2", "capo on the second fret", "Kapo im 3. Bund", "2nd fret capo", "2カポ" or "no capo". */
export function findCapo(text: string): CapoMention | null {
  const word = text.length > MAX_LENGTH ? null : CAPO_WORD.exec(text);
  if (!word) return null;
  const wordEnd = word.index + word[0].length;
  const after = AFTER.exec(text.slice(wordEnd));
  const match = after ?? BEFORE.exec(text.slice(0, word.index));
  const fret = numberIn(match?.[1] ?? "0") ?? 0;
  if (!match || fret > CAPO_FRET.max) return null;
  return {
    fret,
    start: after ? word.index : match.index,
    end: wordEnd + (after?.[0].length ?? 0),
    sure: !HAS_OTHER_MEANINGS.test(word[0]),
  };
}

/** The value of a `{capo}`: "2", "2nd fret", "IV", "none". */
export function readCapo(value: string): number | null {
  if (/^-\d/.test(value)) return null;
  return findCapo(`capo ${toHalfWidth(value).replace(/^capo/i, "")}`)?.fret ?? null;
}
