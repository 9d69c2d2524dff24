import type { SectionRole } from "../parsedSong";

/** What charts call each kind of section, in English, Spanish, Portuguese, German, French, Italian and Indonesian. */
const WORDS: Record<SectionRole, string> = {
  prechorus: "channel",
  intro:
    "intro, introd, intr, introduction, introducción, introduccion, introdução, introducão, introduçao, introducao, vorspiel, introduzione, pembuka",
  verse: "verse, estrofa, verso, estrofe, strophe, vers, couplet, strofa, bait",
  chorus:
    "chorus, refrain, coro, estribillo, refrão, refrao, kehrvers, ref, refr, ritornello, rit, reff, reffrain, koor, hook",
  bridge: "bridge, middle 8, middle eight, puente, ponte, brücke, brucke, pont, inciso, jembatan",
  instrumental:
    "instrumental, inst, interlude, interlúdio, interludio, inter, int, turnaround, turn around, turn, breakdown, break, riff, link, zwischenspiel, strumentale, intermezzo, musik",
  solo: "solo, assolo",
  tag: "tag, vamp",
  outro: "outro, ending, end, coda, final, finale, fim, fin, nachspiel, schluss, penutup",
  other: "part, section, parte, teil, partie",
};
/** Japanese has no spaces, so these are patterns, and count wherever they stand. */
const JAPANESE_WORDS: [SectionRole, RegExp][] = [
  ["prechorus", /b['’]? ?メロ/],
  ["intro", /イントロ|前奏/],
  ["verse", /a['’]? ?メロ|\d番/],
  ["chorus", /コーラス|(?:大|ラス|落ち)?サビ|おりかえし/],
  ["bridge", /ブリッジ|[c-e]['’]? ?メロ/],
  ["instrumental", /間奏/],
  ["solo", /ソロ/],
  ["outro", /アウトロ|エンディング|後奏/],
];

const ROLES = new Map(
  Object.entries(WORDS).flatMap(([role, words]) =>
    words.split(", ").map((word) => [word, role as SectionRole]),
  ),
);
const PHRASES = [...ROLES.keys()].filter((word) => word.includes(" ")).join("|");
const JAPANESE = JAPANESE_WORDS.map(([, { source }]) => source).join("|");
/** Any word, with its "pre-" or "post-". It ends before a count, as in "chorusx2". */
const WORD = new RegExp(
  String.raw`(${JAPANESE})|(?<=^|[ /(.\dªº°-])(?:(pr[eéè])[- ]?|(?:post|p[oó]s)[- ]?)?(${PHRASES}|[a-zà-ÿ]+?)(?=x ?\d|[^a-zà-ÿ]|$)`,
  "g",
);

export interface SectionWord {
  role: SectionRole;
  start: number;
  end: number;
}

function roleOf({ 1: japanese, 2: pre, 3: word = "" }: RegExpExecArray): SectionRole | undefined {
  if (japanese) return JAPANESE_WORDS.find(([, pattern]) => pattern.test(japanese))?.[0];
  const role = ROLES.get(word);
  return pre && role === "chorus" ? "prechorus" : role;
}

/** The words of a lowercase text that name a section, among those that start up to `lastStart`. */
export function findSectionWords(text: string, lastStart = text.length): SectionWord[] {
  const words: SectionWord[] = [];
  WORD.lastIndex = 0;
  while (WORD.lastIndex <= lastStart) {
    const match = WORD.exec(text);
    if (!match || match.index > lastStart) break;
    const role = roleOf(match);
    if (role) words.push({ role, start: match.index, end: WORD.lastIndex });
  }
  return words;
}
