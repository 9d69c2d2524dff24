import { toHalfWidth } from "@/lib/music/characters";
import { remembering } from "@/lib/music/remember";
import type { SectionRole } from "../parsedSong";
import { findSectionWords } from "./sectionWords";

const ORDINALS = [
  "first|primeir[ao]|primer[ao]?|prim[ao]|premier|erste|one|i",
  "second[ao]?|segund[ao]|deuxième|zweite|two|ii",
  "third|terceir[ao]|tercer[ao]?|terz[ao]|troisième|dritte|three|iii",
  "fourth|[cq]uart[ao]|vierte|four|iv",
];
const REPEAT_WORD =
  "repeat|rep\\.?|rep[eií]t[aei]r?|ripet(?:i|ere)|répéter|reprise|wdh\\.?|wiederholung|ulangi?|(?:back|go) to|volta ao|kembali ke";
const BEFORE = String.raw`\d{1,2}(?:st|nd|rd|th|er|re|e|[ªº°.])?|${ORDINALS.join("|")}|last|final|guitar|piano|dernier|letzter|[uú]ltimo|(?:${REPEAT_WORD})(?: the| el| o| le| il)?`;
const NUMBER = String.raw`\d{1,2}[a-d]?|[ivx]{1,4}|[a-f]|one|two|three|four|finale?|repeat`;
const COUNT = String.raw`[([]?(?:[x×] ?\d+|\d+ ?(?:[x×]|times|veces|vezes|fois|mal|volte|kali|回)|bis|twice|repeat)[)\]]?`;

const BEFORE_NAME = new RegExp(`^(?:${BEFORE}) ?$`);
const OPENS_AS_A_NAME = new RegExp(String.raw`^(?:${BEFORE}|v\d)`);
const AFTER_NAME = new RegExp(String.raw`^\.?(?: (?:${NUMBER})|\d{1,2})?(?::? ?${COUNT})?$`);
const SHORT_VERSE = new RegExp(String.raw`^v\d(?::? ?${COUNT})?$`);
const ENDS_LEADING_NAME = /^\.?(?: ?\d{1,2})?(?=[ (])/;
const ONLY_A_COUNT = new RegExp(`^${COUNT}$`, "i");
const NOT_THE_NAME = new RegExp(
  String.raw`^(?:${REPEAT_WORD}) (?:(?:the|el|o|le|il) )?|:? ?${COUNT}$| ?[(—–,].*| - .*`,
  "g",
);
const ORDINAL = new RegExp(`(?:^| )(?:${ORDINALS.map((words) => `(${words})`).join("|")})(?: |$)`);
const MAX_NAME_LENGTH = 32;

function fold(text: string): string {
  return toHalfWidth(text).toLowerCase();
}

/** A section's name and nothing else, in any of the eight languages: "Verse 2", "Refrão (2x)". */
export const isSectionName = remembering((typed) => {
  if (typed.length > MAX_NAME_LENGTH) return false;
  const text = fold(typed);
  const named = findSectionWords(text).some(
    ({ start, end }) =>
      AFTER_NAME.test(text.slice(end)) && (start === 0 || BEFORE_NAME.test(text.slice(0, start))),
  );
  return named || SHORT_VERSE.test(text);
});

/** Whether a text starts as a section's name may: "Chorus of birds" and "Last night" do, and "Slow the tram" does not. */
export const opensAsAName = remembering((typed) => {
  const text = fold(typed.slice(0, MAX_NAME_LENGTH));
  return findSectionWords(text, 0).length > 0 || OPENS_AS_A_NAME.test(text);
});

/** The length of the section's name that starts a longer text, as in "Int. C G", or 0. */
export function leadingNameLength(typed: string): number {
  const text = fold(typed.slice(0, MAX_NAME_LENGTH));
  const word = findSectionWords(text, 0)[0];
  const ending = word && ENDS_LEADING_NAME.exec(text.slice(word.end));
  return ending ? word.end + ending[0].length : 0;
}

/** A few words of which one names a section: "Bridge intro", "Solo de guitarra". */
export function mentionsSection(text: string): boolean {
  if (text.length > MAX_NAME_LENGTH || text.split(" ").length > 4) return false;
  return findSectionWords(fold(text)).length > 0;
}

/** "x2", "(2 veces)", "bis". */
export function isCount(text: string): boolean {
  return ONLY_A_COUNT.test(text);
}

export interface LabelMeaning {
  /** In lower case, with no count or remark: "chorus" for "Repeat Chorus (x2)". */
  name: string;
  role: SectionRole;
  number: number | null;
}

/** What a label says. "Segunda Parte" is a verse with the number 2, and "Part B" has no role. */
export const meaningOf = remembering((label): LabelMeaning => {
  const folded = fold(label.slice(0, 80));
  const name = folded.replace(NOT_THE_NAME, "").trim() || folded;
  const ordinal = ORDINAL.exec(name)?.slice(1).findIndex(Boolean) ?? -1;
  const number = Number(/\d{1,2}/.exec(name)?.[0] ?? ordinal + 1) || null;
  if (/^v?\d+\.?$|^\S+ parte$/.test(name)) return { name, role: "verse", number };
  const role = /^p[oó]st?[- ]/.test(name) ? undefined : findSectionWords(name)[0]?.role;
  return { name, role: role ?? "other", number };
});
