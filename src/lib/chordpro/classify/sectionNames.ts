import { toHalfWidth } from "@/lib/music/characters";
import { remembering } from "@/lib/music/remember";
import { SECTION_ROLES, type SectionRole } from "../parsedSong";
import { anyOf, NUMBER_NAMES, numberIn, pattern } from "../words/anyOf";

/** Indonesian charts mark a section with "*)" or "(**)". */
const STARS = String.raw`\(?\*{1,3}\)`;
const WORD = anyOf(...SECTION_ROLES);
const ORDINAL = NUMBER_NAMES.slice(0, 4).join("|");
/** "2nd ", "Segunda ", "Last ", "Repeat the ". */
const BEFORE = String.raw`(?:\d{1,2}(?:st|nd|rd|th|er|re|e|[ªº°.])?|${ORDINAL}|${anyOf("beforeSection")}|${anyOf("repeat")}(?: ?:)?) ?`;
const PREFIX = "(?:(?:pr[eéè]|post|p[oó]s)[- ])?";
/** " 2", " 2b", " IV", " B", " two". */
const NUMBER = String.raw` ?\d{1,2}[a-d]?| (?:[ivx]{1,4}|[a-f]|one|two|three|four|finale?)`;
/** "x2", "(2 veces)", "bis". */
const COUNT = String.raw`[([]?(?:[x×] ?\d+|\d+ ?(?:[x×]|${anyOf("times")})|${anyOf("twice")})[)\]]?`;

const NAME = pattern`^(?:(?:${BEFORE})?(?:${PREFIX}${WORD}\.?(?:${NUMBER})?|${STARS})|v\d)(?::? ?${COUNT})?$`;
const LEADING_NAME = pattern`^${PREFIX}${WORD}\.?(?: ?\d{1,2})?(?=[ (])`;
const ROLE = pattern`${SECTION_ROLES.map((role) => `(${anyOf(role)})`).join("|")}`;
const ONLY_A_COUNT = pattern`^${COUNT}$`;
const NOT_THE_NAME = new RegExp(
  String.raw`^${anyOf("repeat")}[ :]+|:? ?${COUNT}$| ?[(—–,](?!\*).*| - .*|\((?=\*)`,
  "g",
);
const MAX_NAME_LENGTH = 32;

/** A letter after one of these is likelier a chord than a number: "Intro D". */
export const SELDOM_LETTERED = new Set(["intro", "instrumental", "solo", "tag", "outro"]);

export interface LabelMeaning {
  /** In lower case, with no count or remark: "chorus" for "Repeat Chorus (x2)". */
  name: string;
  role: SectionRole;
  number: number | null;
}

/** What a label says. "Segunda Parte" is a verse with the number 2, and "Part B" has no role. */
export const meaningOf = remembering((label): LabelMeaning => {
  const folded = toHalfWidth(label.slice(0, 80)).toLowerCase();
  const name = folded.replace(NOT_THE_NAME, "").trim() || folded;
  const number = numberIn(name.replace(/ [vx]$/, "")) || null;
  if (/^v?\d+\.?$|^\S+ parte$/.test(name)) return { name, role: "verse", number };
  const found = /^p[oó]st?[- ]/.test(name) ? null : ROLE.exec(name);
  return { name, role: SECTION_ROLES[found?.slice(1).findIndex(Boolean) ?? -1] ?? "other", number };
});

/** A section's name and nothing else: "Verse 2", "Refrão (2x)". */
export const isSectionName = remembering((text) => {
  if (text.length > MAX_NAME_LENGTH || !NAME.test(toHalfWidth(text))) return false;
  return !/(?<!riff) [c-f]\b/i.test(text) || !SELDOM_LETTERED.has(meaningOf(text).role);
});

/** The section's name that starts a longer text, as in "Int. C G", or "". */
export function leadingName(text: string): string {
  return LEADING_NAME.exec(toHalfWidth(text.slice(0, MAX_NAME_LENGTH)))?.[0] ?? "";
}

/** A few words of which one names a section: "Bridge intro", "Solo de guitarra". */
export function mentionsSection(text: string): boolean {
  const short = text.length <= MAX_NAME_LENGTH && text.split(" ").length <= 4;
  return short && ROLE.test(toHalfWidth(text));
}

export function isCount(text: string): boolean {
  return ONLY_A_COUNT.test(text);
}
