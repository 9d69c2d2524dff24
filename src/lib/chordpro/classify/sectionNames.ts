import { toHalfWidth } from "@/lib/music/characters";
import { remembering } from "@/lib/music/remember";
import type { SectionRole } from "../parsedSong";

const PRE = "pr[eéè][- ]?";
const CHORUS =
  "chorus|refrain|coro|estribillo|refr[aã]o|kehrvers|refr?|ritornello|rit|reff(?:rain)?|koor|hook";

/** What charts call each kind of section, in English, Spanish, Portuguese, German, French, Italian and Indonesian. */
const WORDS: Record<SectionRole, string> = {
  prechorus: `${PRE}(?:${CHORUS})|channel`,
  intro:
    "intro|introduction|introducci[oó]n|introdu[cç][aã]o|introd?|intr|vorspiel|introduzione|pembuka",
  verse: "verse|estrofa|verso|estrofe|strophe|vers|couplet|strofa|bait",
  chorus: CHORUS,
  bridge: "bridge|middle (?:8|eight)|puente|ponte|br[uü]cke|pont|inciso|jembatan",
  instrumental:
    "instrumental|inst|interlude|interl[uú]dio|inter|int|turn ?around|turn|breakdown|break|riff|link|zwischenspiel|strumentale|intermezzo|musik",
  solo: "solo|assolo",
  tag: "tag|vamp",
  outro: "outro|ending|end|coda|finale?|fim|fin|nachspiel|schluss|penutup",
  other: "part|section|parte|teil|partie",
};
const JAPANESE_WORDS: Partial<Record<SectionRole, string>> = {
  prechorus: "b['’]? ?メロ",
  intro: "イントロ|前奏",
  verse: String.raw`a['’]? ?メロ|\d番`,
  chorus: "コーラス|(?:大|ラス|落ち)?サビ|おりかえし",
  bridge: "ブリッジ|[c-e]['’]? ?メロ",
  instrumental: "間奏",
  solo: "ソロ",
  outro: "アウトロ|エンディング|後奏",
};

const SECTION_WORD = `(?:(?:${PRE}|(?:post|p[oó]s)[- ]?)?(?:${Object.values(WORDS).join("|")}))`;
const JAPANESE_NAME = Object.values(JAPANESE_WORDS).join("|");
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
const NAME = String.raw`(?:(?:${BEFORE}) ?)?(?:${SECTION_WORD}|${JAPANESE_NAME})\.?(?: (?:${NUMBER})|\d{1,2})?`;

const SECTION_NAME = new RegExp(String.raw`^(?:${NAME}|v\d)(?::? ?${COUNT})?$`);
const LEADING_NAME = new RegExp(
  String.raw`^(?:${SECTION_WORD}|${JAPANESE_NAME})\.?(?: ?\d{1,2})?(?=[ (])`,
);
const MENTIONS_SECTION = new RegExp(`(?:^|[ /(-])${SECTION_WORD}(?![a-zà-ÿ])|${JAPANESE_NAME}`);
const ONLY_A_COUNT = new RegExp(`^${COUNT}$`, "i");
const NOT_THE_NAME = new RegExp(
  String.raw`^(?:${REPEAT_WORD}) (?:(?:the|el|o|le|il) )?|:? ?${COUNT}$| ?[(—–,].*| - .*`,
  "g",
);
const ROLE_PATTERNS = Object.entries(WORDS).map(([role, words]) => {
  const japanese = JAPANESE_WORDS[role as SectionRole];
  return `((?:^|[ /(.-])(?:${words})(?![a-zà-ÿ])${japanese ? `|${japanese}` : ""})`;
});
const ROLE = new RegExp(ROLE_PATTERNS.join("|"));
const ROLES = Object.keys(WORDS) as SectionRole[];
const ORDINAL = new RegExp(`(?:^| )(?:${ORDINALS.map((words) => `(${words})`).join("|")})(?: |$)`);
const MAX_NAME_LENGTH = 32;

function fold(text: string): string {
  return toHalfWidth(text).toLowerCase();
}

/** A section's name and nothing else, in any of the eight languages: "Verse 2", "Refrão (2x)". */
export const isSectionName = remembering(
  (text) => text.length <= MAX_NAME_LENGTH && SECTION_NAME.test(fold(text)),
);

/** The length of the section's name that starts a longer text, as in "Int. C G", or 0. */
export function leadingNameLength(text: string): number {
  return LEADING_NAME.exec(fold(text.slice(0, MAX_NAME_LENGTH)))?.[0].length ?? 0;
}

/** A few words of which one names a section: "Bridge intro", "Solo de guitarra". */
export function mentionsSection(text: string): boolean {
  if (text.length > MAX_NAME_LENGTH || text.split(" ").length > 4) return false;
  return MENTIONS_SECTION.test(fold(text));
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
  const role = /^p[oó]st?[- ]/.test(name)
    ? "other"
    : ROLES[ROLE.exec(name)?.slice(1).findIndex(Boolean) ?? -1];
  return { name, role: role ?? "other", number };
});
