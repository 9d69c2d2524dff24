import { ARTIST_LENGTH, TITLE_LENGTH } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { remembering } from "@/lib/music/remember";
import { findCapo } from "./capo";
import type { Statement } from "./classifiedLine";
import { readDuration, readKeyValue, readTempo, readText } from "./fieldValues";
import { KEY_WORD } from "./keyChanges";

/** What a header line calls each statement, in the eight languages. */
const HEADER_NAMES: [Statement["name"], string][] = [
  ["title", "title|song|t[ií]tulo|canci[oó]n|titel|titre|titolo|judul(?: lagu)?|タイトル|曲名"],
  [
    "artist",
    "artist[ae]?|band|int[eé]rprete?|interprète|künstler|artis|penyanyi|アーティスト|歌手?",
  ],
  ["key", `${KEY_WORD}|do|1`],
  ["tempo", "tempo|bpm|metronome|andamento|テンポ|♩"],
  ["duration", "duration|duración|duração|dauer|durée|durata|durasi"],
  [
    "flow",
    "flow|order|sequence|orden|ordem|sequ[eê]ncia|ablauf|reihenfolge|ordre|ordine|urutan|構成",
  ],
  ["tags", "tags|keywords|topics?"],
  ["subtitle", "subtitle"],
  ["composer", "composer|composit(?:or|eur|ore)|composição|komponist|pencipta|cipt\\.?|作曲"],
  ["copyright", "copyright"],
  [
    "detail",
    "(?:[a-z]+ )key|(?:tom|tono|tonalidad) original|originaltonart|原曲キー|play|book|notes?|ccli(?: song| licen[cs]e)?(?: #)?|aut(?:h?or|eur|ore)|[aá]lbum|year|time|comp[aá]s|compasso|takt|difficulty|(?:tabbed|transcribed|words|music) by|scripture.*|作詞",
  ],
];
const HEADER_NAME = new RegExp(`^(?:${HEADER_NAMES.map(([, names]) => `(${names})`).join("|")})$`);
const NAME_AND_VALUE =
  /^([^:=[]{1,24}(?=[:=])|key(?= of )|(?:key|tempo|time)(?= - )|(?:key|tonart|tempo|bpm)(?= ))(?:[:=]| of | - | ) *(.*)$/i;
/** A value with two brackets, or with a word after one, is a lyric with chords. */
const SUNG = /\](?: *[^ (]|[^\]]*\[)/;

const FACT = String.raw`(?:(?:original |原曲)?(?:${KEY_WORD})|tempo|bpm|テンポ|time|play|tuning|afina[a-zçãó]+|accordage|stimmung|difficulty|do) ?(?:[:=]|of |- |\d)|[ck]apo|cejilla|カポ`;
const STARTS_WITH_FACT = new RegExp(`^(?:${FACT})`, "i");
const BEFORE_FACT = new RegExp(
  String.raw`(?<!original|no|sem|sin|sans|ohne|[ |,;(/–-])[ |,;(/–-]+(?=${FACT})`,
  "i",
);
const BEATS_A_MINUTE = /(?:^|[^\d])(\d{2,3}) ?bpm\b/i;
/** The frame of a boxed header, and the brackets of "[Capo 2]". */
const FRAME = /^[|*([] *(.*?) *[|*)\]]$/;
const NOTHING_BUT_SIGNS =
  /^(?:[ -/:-@[\]*–—、。]|guitar|with|use|put|con|com|mit|avec|pakai|\ba\b)*$/i;
const MAY_STATE_A_FACT =
  /[:：=＝\d０-９]|apo|cejill|tasto|カポ|^\W*(?:key|tonart|time|traste|barr[eèé])[ :]/i;
const MAX_FACTS_LENGTH = 160;

/** What a line states, and the part of it that stays on show. */
export interface Facts {
  statements: Statement[];
  rest: string;
}

export function splitHeader(text: string): { label: string; value: string } | null {
  const match = NAME_AND_VALUE.exec(text.slice(0, 400).replace("：", ":").replace("＝", "="));
  return match && !SUNG.test(text)
    ? {
        label: (match[1] as string).trimEnd(),
        value: text.slice(match[0].length - (match[2] as string).length),
      }
    : null;
}

function isReadable({ name, label, value }: Statement, text: string): boolean {
  if (/^(?:do|1)$/i.test(label) && !/[=＝]/.test(text)) return false;
  if (value === "") return true;
  if (name === "key") return readKeyValue(value) !== null;
  if (name === "tempo") return readTempo(value) !== null;
  if (name === "duration") return readDuration(value) !== null;
  if (name === "title") return readText(value, TITLE_LENGTH) !== null;
  return name !== "artist" || readText(value, ARTIST_LENGTH) !== null;
}

/** Reads "Name: value", if the name is a known one and the value suits it. */
function readNamedFact(text: string): Statement | null {
  const header = splitHeader(text);
  const index =
    header &&
    HEADER_NAME.exec(toHalfWidth(header.label).toLowerCase())?.slice(1).findIndex(Boolean);
  const name = HEADER_NAMES[index ?? -1]?.[0];
  const statement = header && name ? { name, label: header.label, value: header.value } : null;
  return statement && isReadable(statement, text) ? statement : null;
}

/** A capo or a tempo counts in a sentence too, as in "Capo 2 to match the recording", which stays on show. */
function readFact(text: string): Facts {
  const named = readNamedFact(text);
  if (named) {
    // "BPM=120 4/4拍子" says more than the tempo.
    const saysMore = named.name === "tempo" && /\d +\D*\d/.test(toHalfWidth(named.value));
    return { statements: [named], rest: saysMore ? text : "" };
  }
  const capo = findCapo(text);
  const tempo = BEATS_A_MINUTE.exec(text)?.[1];
  if (!capo && !tempo) return { statements: [], rest: text };
  const statements: Statement[] = [];
  if (capo) statements.push({ name: "capo", label: "Capo", value: String(capo.fret) });
  if (tempo) statements.push({ name: "tempo", label: "Tempo", value: tempo });
  const others = (capo ? text.slice(0, capo.start) + text.slice(capo.end) : text).replace(
    /\d+ ?bpm/i,
    "",
  );
  return { statements, rest: NOTHING_BUT_SIGNS.test(others) ? "" : text };
}

/** Reads one fact of a line, without the parenthesis that an earlier one opened. */
function readPiece(text: string): Facts {
  return readFact(text.endsWith(")") && !text.includes("(") ? text.slice(0, -1) : text);
}

function joinFacts(facts: Facts[]): Facts {
  return {
    statements: facts.flatMap((fact) => fact.statements),
    rest: facts.flatMap((fact) => fact.rest || []).join(" · "),
  };
}

/** Reads a line above the song. Several facts may share it: "Key: G | Capo 2 | Time: 4/4". */
export const readFacts = remembering((line): Facts | null => {
  if (!MAY_STATE_A_FACT.test(line)) return null;
  if (line.length > MAX_FACTS_LENGTH) {
    const named = readNamedFact(line);
    return named && { statements: [named], rest: "" };
  }
  const framed = FRAME.exec(line)?.[1];
  const text = framed === undefined || /[()[\]]/.test(framed) ? line : framed;
  const narrow = toHalfWidth(text);
  const several = STARTS_WITH_FACT.test(narrow) && BEFORE_FACT.test(narrow);
  const facts = several ? joinFacts(narrow.split(BEFORE_FACT).map(readPiece)) : readPiece(text);
  return facts.statements.length > 0 ? facts : null;
});
