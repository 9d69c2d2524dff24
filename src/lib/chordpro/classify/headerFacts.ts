import { ARTIST_LENGTH, TITLE_LENGTH } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { anyOf, pattern } from "../words/anyOf";
import { findCapo } from "./capo";
import { readDuration, readKeyValue, readTempo, readText } from "./fieldValues";
import type { Statement } from "./statement";
import { splitTokens } from "./tokens";
import { isTuning } from "./tuning";

/** "Music: G C D" is an interlude, and names no composer. */
function isNotChords(value: string): boolean {
  const { bare, hasBrackets, hasProse } = splitTokens(value);
  return hasProse || (bare.length === 0 && !hasBrackets);
}

/** What each header states, its names, and what its value must be. The first whose name fits counts. */
const HEADERS: [Statement["name"], string, (value: string) => unknown][] = [
  ["title", anyOf("title"), (value) => readText(value, TITLE_LENGTH)],
  ["artist", anyOf("artist"), (value) => readText(value, ARTIST_LENGTH)],
  ["key", `${anyOf("key")}|do|1`, readKeyValue],
  ["tempo", anyOf("tempo"), (value) => !/\d(?: [a-z]+){3}/.test(value) && readTempo(value)],
  ["duration", anyOf("duration"), readDuration],
  ["flow", anyOf("flow"), Boolean],
  ["tags", anyOf("tags"), isNotChords],
  ["subtitle", "subtitle", Boolean],
  ["composer", anyOf("composer"), isNotChords],
  ["copyright", "copyright", Boolean],
  ["detail", anyOf("otherKey"), readKeyValue],
  ["detail", `${anyOf("meter")}|year`, (value) => /^\d\S*(?: \S+)?$|^\d+\/\d/.test(value)],
  ["detail", `${anyOf("credit", "detail")}(?: #| ref.*)?`, isNotChords],
];
const HEADER_NAME = pattern`^(?:${HEADERS.map(([, names]) => `(${names})`).join("|")})$`;
/** "Name:", "Do =", "Key of", "Time -", "Tempo". */
const NAME_AND_SIGN = pattern`^(?:(?!(?:do|1) ?[:：])([^:：=＝[]{1,24})[:：=＝]|(key|tonart|tempo|bpm|time(?= -))(?: of | - | )) *`;
/** A value with two brackets, or with a word after one, is a lyric with chords. */
const SUNG = /^[^\]]*\](?: *[^ (]|[^\]]*\[)/;

const SEPARATOR = "[ |,;(/–-]";
/** These are short enough to share a line: "Key: G", "Time - 4/4", "Tuning: Drop D", "96 bpm". */
const SHORT_FACT = String.raw`(?:original |原曲)?(?:${anyOf("key", "tempo", "meter", "tuning")}|play|difficulty|do) ?(?:[:=]|of |- |\d)|(?<![:=-] )\d{2,3} ?bpm`;
const OPENS_SHORT_FACT = pattern`^(?:${SHORT_FACT}|key )`;
const BEFORE_SHORT_FACT = pattern`(?<!original|${SEPARATOR})${SEPARATOR}+(?=${SHORT_FACT})`;
const BEATS_A_MINUTE = /^(\d+\/\d+\W+)?(\d{2,3}) ?bpm\b\W*(.*)/i;
/** The frame of a boxed header, and the brackets of "[Capo 2]". */
const FRAME = /^[|*([]([^()[\]]*)[|*)\]]$/;
const SIGNS = String.raw`[ !"'-/:-@[\]–—、。]`;
const OUTER_SIGNS = /^[ |,;.)/*\]、。–-]+|[ |,;.(/*[、。–-]+$/g;
/** "Put a ", "with ", "** ". */
const LEADS_TO_CAPO = pattern`(?:${SIGNS}|${anyOf("capoFiller")}|and )*$`;
const ONLY_SIGNS = pattern`^${SIGNS}*$`;
const MAX_FACTS_LENGTH = 160;

/** What a line states, and the parts of it that stay on show. */
export interface Facts {
  statements: Statement[];
  rest: string[];
}

export function splitHeader(text: string): { label: string; value: string } | null {
  const [head, name, bareName] = NAME_AND_SIGN.exec(text) ?? [];
  if (head === undefined || SUNG.test(text)) return null;
  return { label: (name ?? bareName ?? "").trimEnd(), value: text.slice(head.length) };
}

/** Reads "Name: value", if the name is a known one and the value suits it, or "96 bpm". */
function readFact(typed: string): Facts {
  const text = typed.endsWith(")") && !typed.includes("(") ? typed.slice(0, -1) : typed;
  const header = splitHeader(text);
  const names = header && HEADER_NAME.exec(toHalfWidth(header.label));
  const [name, , suits] = HEADERS[names?.slice(1).findIndex(Boolean) ?? -1] ?? [];
  if (header && name && (header.value === "" || suits?.(header.value))) {
    // "BPM=120 4/4拍子" says more than the tempo.
    const saysMore = name === "tempo" && /\d \D{0,40}\d/.test(toHalfWidth(header.value));
    return { statements: [{ name, ...header }], rest: saysMore ? [text] : [] };
  }
  const [, meter, value, more] = BEATS_A_MINUTE.exec(text) ?? [];
  if (!value) return { statements: [], rest: [text] };
  return { statements: [{ name: "tempo", label: "", value }], rest: meter || more ? [text] : [] };
}

function joinFacts(facts: Facts[]): Facts {
  return {
    statements: facts.flatMap(({ statements }) => statements),
    rest: facts.flatMap(({ rest }) => rest),
  };
}

/** Reads "Key: G | Time: 4/4", a tuning, or nothing at all. Null for a text that opens in any other way. */
function readShortFacts(typed: string): Facts | null {
  const text = typed.replace(OUTER_SIGNS, "").replace(/^\(/, "");
  if (ONLY_SIGNS.test(text)) return joinFacts([]);
  const pieces = text.split(BEFORE_SHORT_FACT);
  const opensWithFact = OPENS_SHORT_FACT.test(text) || isTuning(pieces[0] as string);
  return opensWithFact ? joinFacts(pieces.map(readFact)) : null;
}

/**
 * A line states a capo if it opens with it, as "Capo 2 to match the recording" does, or holds only
 * facts, as "Key: G, with a capo on 2" does. "Second guitar capo 5" states none.
 */
export function readCapoLine(typed: string): (Facts & { sure: boolean }) | null {
  const text = toHalfWidth(typed);
  const capo = findCapo(text);
  if (!capo) return null;
  const { start, end, fret, sure } = capo;
  const [opening, closing] = [text.slice(0, start), text.slice(end)];
  const unled = readShortFacts(opening.replace(LEADS_TO_CAPO, ""));
  // The A of "Key: A capo 2" is no article.
  const whole = readShortFacts(opening);
  const before = whole?.rest.length === 0 ? whole : unled;
  const after = readShortFacts(closing);
  const mayGoOn = sure && (whole !== null || /^ *\(/.test(closing));
  if (!before || !(after || mayGoOn)) return null;
  const shown = after ? [] : [whole ? text.slice(start) : text];
  const own: Facts = {
    statements: [{ name: "capo", label: "", value: String(fret) }],
    rest: shown,
  };
  return { ...joinFacts([before, own, after ?? joinFacts([])]), sure };
}

/** Reads a line above the song. Null if it states nothing. */
export function readFacts(line: string): Facts | null {
  const text = FRAME.exec(line)?.[1]?.trim() ?? line;
  const narrow = text.length > MAX_FACTS_LENGTH ? "" : toHalfWidth(text);
  const several = BEFORE_SHORT_FACT.test(narrow) ? readShortFacts(narrow) : null;
  const facts = readCapoLine(narrow) ?? several ?? readFact(text);
  return facts.statements.length > 0 ? facts : null;
}
