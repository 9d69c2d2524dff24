import { LINE_END, textOf } from "@/lib/chordpro/lines";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { CAPO_FRET, type SongFields } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { linesWithChords } from "./linesWithChords";

/*
 * The second release took a capo from any sentence above the first sung word, and did not store
 * what it found. These patterns are its own, and must not learn new wordings.
 */

/** Each fret as a Roman numeral and in words, in the languages that spell it out. */
const FRET_NAMES = [
  "first|one|primer[ao]?|primeir[ao]|erste[nmr]?|premi[eè]re?|prim[ao]|pertama|satu|一",
  "second[aeo]?|two|segund[ao]|dos|zweite[nmr]?|zwei|deuxi[eè]me|deux|due|(?:ke)?dua|二",
  "third|three|tercer[ao]?|terceir[ao]|tr[eê]s|dritte[nmr]?|drei|troisi[eè]me|trois|terz[ao]|(?:ke)?tiga|三",
  "fourth|four|[cq]uart[ao]|[cq]uatro|vierte[nmr]?|vier|quatri[eè]me|quatre|(?:ke)?empat|四",
  "fifth|five|quint[ao]|cinco|fünfte[nmr]?|cinqui[eè]me|cinq|(?:ke)?lima|五",
  "sixth|six|se[xs]t[ao]|sechste[nmr]?|sixi[eè]me|(?:ke)?enam|六",
  "seventh|seven|s[eé][pt]?tim[ao]|siebte[nmr]?|septi[eè]me|(?:ke)?tujuh|七",
  "eighth|eight|o[cit]tav[ao]|achte[nmr]?|huiti[eè]me|(?:ke)?delapan|八",
  "ninth|nine|noven[ao]|non[ao]|neunte[nmr]?|neuvi[eè]me|(?:ke)?sembilan|九",
  "tenth|ten|d[eé]cim[ao]|zehnte[nmr]?|dixi[eè]me",
  "eleventh|eleven",
].map((names) => new RegExp(`^(?:${names})$`));
const ROMAN_FRETS = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi"];

const CAPO_WORD =
  "[ck]apo(?:traste?|tasto|dastre|daster|dastro)?(?:ed|'d)?|cejill[ao]|transporte(?= .{1,14} traste)|barr[eèé](?= .{1,14} tasto)|^(?:traste|barr[eèé])(?=[ :]+(?:\\d|[iv]{1,3})\\W*$)|カポ(?:タスト)?";
const FRET_WORD =
  "frets?|fr|traste|casa|casilla|case|frette|bund|tasto|espacio|kolom|position|フレット?目?|f";
const LINKING_WORD =
  "on|at|the|is|to|up|goes|should|be|mobile|en|el|na|no|em|im|in|auf|de[mnr]|al|sul|sur|[aà]|la|di|pada|ke|nr?|を|は|に";
const END_OF_WORD = "(?![a-zà-ÿ])";
const ENDING = "(?:st|nd|rd|th|ers?|[eè]re|[iè]*[eè]?me|d[oa]|r[oa]|t[oa]|ten?|[eaoªº°^.])?";
const BETWEEN = String.raw`(?:[ :=@#+.°º"“/→>()[\]–-]|(?:${FRET_WORD}|${LINKING_WORD})${END_OF_WORD}){0,12}`;
const FRET = String.raw`(\d{1,2}(?![\d/x])|[a-zà-ÿ]+${END_OF_WORD}|[一二三四五六七八九])${ENDING}`;

const CAPO = new RegExp(`(?:^|[^a-zà-ÿ])(${CAPO_WORD})${END_OF_WORD}`);
const FRET_AFTER = new RegExp(`^${BETWEEN}${FRET}(?: ?(?:${FRET_WORD})${END_OF_WORD})?`);
const FRET_BEFORE = new RegExp(String.raw`(?:^|[ (])${FRET}(?:[ -]?(?:${FRET_WORD})[ :に-]*| ?)$`);
const NONE =
  "none|no|non|não|nein|keine?r?|ohne|sin|sem|sans|pas de|senza|nessuno|tanpa|without|なし|無し";
const NONE_AFTER = new RegExp(String.raw`^[ :=\]-]*(?:${NONE})(?: capo)?\W*$`);
const NONE_BEFORE = new RegExp(`(?:^|[ (,])(?:${NONE}) $`);
/** After these, a capo is a story about the song or another way to play it: "Originally capo 4". */
const NOT_AN_ORDER =
  /(?:\b(?:origin\w*|optional\w*|or|ou|oder|if|partial|da)[ ,:(]+(?:with |a )*|\b(?:can|could) also .{0,24})$/;
const MAX_LENGTH = 160;

const DIRECTIVE = /\{ *(?:meta[: ]+)?(\w+)(?:-guitar)? *[:： ] *([^{}]*)/g;
const SHOWN_DIRECTIVE = /^(?:c|ci|cb|comment\w*|highlight|st|subtitle)$/;
const TAB_EDGE = /^\{ *(sot|start_of_tab|eot|end_of_tab)\b/;
/** "Notes: capo 2 on the record" was a note, and stated no capo. */
const OTHER_HEADER = /^(?:title|song|artist|notes?|album|book) *:/;
/** "Transporte en segundo traste" has none of these, and so was never looked at. */
const LOOKED_AT = /[:=\d]|apo|cejill|tasto|カポ|^\W*(?:traste|barr[eèé]) /;
const FINGERING = /^[a-h]\S* +[\dx]{6}\b/;
const BRACKETED_CHORD = /\[[a-h][#b]?(?:m|\d|sus|add|dim|\/|\])/;

function fretOf(word: string): number | null {
  const named =
    ROMAN_FRETS.indexOf(word) + 1 || FRET_NAMES.findIndex((names) => names.test(word)) + 1;
  const fret = named || Number(word);
  return fret >= CAPO_FRET.min && fret <= CAPO_FRET.max ? fret : null;
}

/** The fret in "capo on the second fret", "2nd fret capo" or "second guitar capo 2". */
function fretIn(text: string): number | null {
  const match = LOOKED_AT.test(text) && CAPO.exec(text);
  if (!match) return null;
  const wordEnd = match.index + match[0].length;
  const before = text.slice(0, wordEnd - (match[1] as string).length);
  const after = text.slice(wordEnd);
  if (NOT_AN_ORDER.test(before)) return null;
  if (NONE_AFTER.test(after) || NONE_BEFORE.test(before)) return 0;
  const [following = "", word = "?"] = FRET_AFTER.exec(after) ?? [];
  // In "capo I think", the I is no numeral.
  const fret = word === "i" && /^ [a-z]/.test(after.slice(following.length)) ? null : fretOf(word);
  const leading = FRET_BEFORE.exec(before)?.[1] ?? "?";
  return fret ?? (leading === "i" ? null : fretOf(leading));
}

/** The parts of a line in which a capo counted. */
function wordsOf(line: string): string[] {
  if (!line.startsWith("{")) return line.startsWith("#") || OTHER_HEADER.test(line) ? [] : [line];
  return [...line.matchAll(DIRECTIVE)].map(([, name = "", value = ""]) => {
    if (name === "capo") return value.startsWith("-") ? "" : `capo ${value.replace(/^capo/, "")}`;
    return SHOWN_DIRECTIVE.test(name) ? value : "";
  });
}

/** The fret that the second release took from a song's text, or 0. */
export function secondReleaseCapo(
  { body, defaultCapo }: Pick<SongFields, "body" | "defaultCapo">,
  parsed: ParsedSong,
): number {
  const sung = linesWithChords(parsed).find(
    ({ kind, segments }) => kind === "sung" && /\p{L}{2}/u.test(textOf(segments)),
  );
  const underRow = sung?.segments.some(({ source }) => source?.aboveWords);
  let inTab = false;
  for (const text of body.split(LINE_END, sung && sung.sourceLine + (underRow ? 2 : 0))) {
    if (text.length > MAX_LENGTH) continue;
    const line = toHalfWidth(text).replace(/\s/g, " ").trim().toLowerCase();
    // Some lists of fingerings passed for sung lines. A song that has no default capo shows that.
    if (defaultCapo === 0 && FINGERING.test(line)) return 0;
    inTab = TAB_EDGE.exec(line)?.[1]?.startsWith("s") ?? inTab;
    for (const words of inTab && !line.startsWith("{") ? [] : wordsOf(line)) {
      const isSung = BRACKETED_CHORD.test(words) && !/^key|^[^[]*[:=]/.test(words);
      const fret = isSung ? null : fretIn(words.trim());
      if (fret !== null) return fret;
    }
  }
  return 0;
}
