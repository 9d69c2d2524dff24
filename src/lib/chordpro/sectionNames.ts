import { toHalfWidth } from "@/lib/music/characters";

const SECTION_WORDS = [
  "intro|verse|chorus|refrain|bridge|interlude|instrumental|inst|solo|outro|ending|end|coda|tag",
  "turnaround|turn around|breakdown|break|vamp|hook|riff|link|middle (?:8|eight)|part|section|channel|turn",
  "introducci[oó]n|estrofa|verso|coro|estribillo|puente|interl[uú]dio|final|parte",
  "introdu[cç][aã]o|introd|estrofe|refr[aã]o|ponte|fim|inter",
  "strophe|vers|kehrvers|ref|refr|vorspiel|zwischenspiel|nachspiel|schluss|br[uü]cke|teil",
  "introduction|couplet|pont|fin|partie",
  "introduzione|strofa|ritornello|rit|inciso|strumentale|assolo|intermezzo|finale",
  "bait|reff|reffrain|musik|jembatan|pembuka|penutup",
].join("|");
const JAPANESE_NAMES = String.raw`イントロ|アウトロ|エンディング|ブリッジ|コーラス|ソロ|[a-e]['’]? ?メロ|(?:大|ラス|落ち)?サビ|[前間後]奏|\d番|おりかえし`;
const SECTION_WORD = `(?:(?:pr[eéè]|post|p[oó]s)[- ]?)?(?:${SECTION_WORDS})`;
const ORDINAL = String.raw`\d{1,2}(?:st|nd|rd|th|er|re|e|[ªº°.])?|first|second|third|last|final|repeat|guitar|primeira|segunda|terceira|primera|tercera|prima|seconda|dernier|letzter`;
const NUMBER = String.raw`\d{1,2}[a-d]?|[ivx]{1,4}|[a-f]|one|two|three|four`;
const REPEAT = String.raw`\(?(?:[x×] ?\d+|\d+ ?[x×]|bis)\)?`;

const SECTION_NAME = new RegExp(
  String.raw`^(?:(?:${ORDINAL}) ?)?(?:${SECTION_WORD}|${JAPANESE_NAMES})\.?(?: (?:${NUMBER})|\d{1,2})?:?(?: ?${REPEAT})?$`,
);
const MENTIONS_SECTION = new RegExp(`(?:^|[ /(-])${SECTION_WORD}(?![a-zà-ÿ])|${JAPANESE_NAMES}`);
const WRAPPED = /^[(<*【《〈「=-]+ *(.*?) *:?[)>*】》〉」=-]+$/;
/** Before a colon, one or two words make a heading. A longer phrase is usually sung. */
const SHORT_HEADING = /^[A-ZÀ-Ý][a-zà-ÿA-Z]{2,}(?: \d+| [A-ZÀ-Ý][a-zà-ÿA-Z]+)?$/;
const MAX_NAME_LENGTH = 32;

/** A section's name and nothing else, in any of the eight languages: "Verse 2", "Refrão (2x)". */
export function isSectionName(text: string): boolean {
  return text.length <= MAX_NAME_LENGTH && SECTION_NAME.test(toHalfWidth(text).toLowerCase());
}

/** A few words of which one names a section: "Bridge intro", "Solo de guitarra". */
export function mentionsSection(text: string): boolean {
  if (text.length > MAX_NAME_LENGTH || text.split(" ").length > 4) return false;
  return MENTIONS_SECTION.test(toHalfWidth(text).toLowerCase());
}

export function withoutColon(text: string): string {
  return text.endsWith(":") || text.endsWith("：") ? text.slice(0, -1).trimEnd() : text;
}

/** The label in a line such as "Chorus", "(Chorus)", "【サビ】" or "Last chorus:", or null. */
export function readLabel(line: string): string | null {
  if (line.length > MAX_NAME_LENGTH) return null;
  const bare = withoutColon(line);
  const name = WRAPPED.exec(bare.replace("（", "(").replace("）", ")"))?.[1] ?? bare;
  const announced = bare !== line && (mentionsSection(name) || SHORT_HEADING.test(name));
  return announced || isSectionName(name) ? name : null;
}
