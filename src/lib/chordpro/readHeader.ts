import { textSegment, type Draft } from "./draft";
import { readCapo } from "./fieldValues";
import { stateField, type FieldName } from "./statements";

const HEADER_NAMES: [FieldName, string[]][] = [
  ["title", ["title", "título", "titulo", "titel", "titre", "titolo", "judul", "タイトル", "曲名"]],
  ["artist", ["artist", "artista", "artiste", "interpret", "künstler", "artis", "アーティスト"]],
  [
    "key",
    ["key", "tom", "tono", "tonalidad", "tonart", "tonalité", "tonalità", "nada dasar", "キー"],
  ],
  ["tempo", ["tempo", "bpm", "テンポ"]],
  ["duration", ["duration", "duración", "duração", "dauer", "durée", "durata", "durasi"]],
];
const FIELD_BY_HEADER = new Map(
  HEADER_NAMES.flatMap(([field, names]) => names.map((name) => [name, field] as const)),
);

const HEADER = /^([^:：=[]{1,24}(?=[:：=])|key(?= of ))(?:[:：=]| of ) *(.*)$/i;
const CAPO_HEADER =
  /^\(?(?:capo(?:traste|tasto|dastre)?|kapo(?:daster)?|cejilla|カポ)[ :：=]*(.*?)\)?$/i;
/** Notes about the song. Any key that they name is a fact about it, and not a chord. */
const NOTE_HEADER =
  /^(?:.* key|key|tom original|book|notes?|ccli|copyright|author|album|time|tuning|flow|keywords|topic)$/;

/** A value with two brackets, or with a word after one, is a lyric with chords. */
const SUNG = /\](?: *[^ (]|[^\]]*\[)/;

const FACT = String.raw`(?:key|tom|tono|tonart|キー|[ck]apo|カポ|tempo|bpm|テンポ|time|play)[a-zéà]* ?(?:[:：=\d]|of )`;
const STARTS_WITH_FACT = new RegExp(`^${FACT}`, "i");
const BEFORE_FACT = new RegExp(`[ |,;(/–-]+(?=${FACT})`, "i");

/** A second capo, or one with a remark, stays on show as well. */
function readCapoHeader(draft: Draft, line: string): boolean {
  const value = line.length < 80 ? CAPO_HEADER.exec(line)?.[1] : undefined;
  const capo = value === undefined ? null : readCapo(value);
  if (!capo || (capo.rest !== "" && !capo.rest.startsWith("("))) return false;
  return stateField(draft, "capo", String(capo.fret)) && capo.rest === "";
}

interface Header {
  /** In lower case. */
  name: string;
  value: string;
}

function splitHeader(line: string): Header | null {
  const match = HEADER.exec(line);
  return match && { name: (match[1] as string).trimEnd().toLowerCase(), value: match[2] as string };
}

function readKeyHeader(draft: Draft, { name, value }: Header, line: string): boolean {
  const indonesian = (name === "do" || name === "1") && line.includes("=");
  if (!indonesian && FIELD_BY_HEADER.get(name) !== "key") return false;
  const opening = !draft.table.hasChords && draft.table.part.named === null;
  if (SUNG.test(value) || !stateField(draft, "key", value)) return false;
  if (opening && name === "key" && value.startsWith("[")) draft.keyHeader = "onSong";
  else if (opening && (indonesian || name === "tom")) draft.keyHeader = "sounding";
  return true;
}

/** Reads "Key: G", "Do = G" or "Capo 2" in a comment above the first chord. Returns whether it did. */
export function readPitchHeader(draft: Draft, line: string): boolean {
  if (draft.table.hasChords) return false;
  if (readFacts(draft, line)) return true;
  const header = splitHeader(line);
  return readCapoHeader(draft, line) || (header !== null && readKeyHeader(draft, header, line));
}

function readFieldHeader(draft: Draft, header: Header, line: string): boolean {
  const field = FIELD_BY_HEADER.get(header.name);
  if (field === undefined || field === "key") return readKeyHeader(draft, header, line);
  return (
    header.value === "" || (!SUNG.test(header.value) && stateField(draft, field, header.value))
  );
}

function readOpeningHeader(draft: Draft, line: string): boolean {
  const header = splitHeader(line);
  return readCapoHeader(draft, line) || (header !== null && readFieldHeader(draft, header, line));
}

/** Reads "Key: G | Capo 2 | Time: 4/4". What fills no field stays on show. */
function readFacts(draft: Draft, line: string): boolean {
  if (line.length > 120 || !STARTS_WITH_FACT.test(line)) return false;
  const facts = line.split(BEFORE_FACT).map((fact) => fact.replace(/^([^(]*)\)$/, "$1"));
  if (facts.length < 2) return false;
  const rest = facts.filter((fact) => !readOpeningHeader(draft, fact));
  if (rest.length === facts.length) return false;
  if (rest.length > 0) draft.add("comment", [textSegment(rest.join(" · "))]);
  return true;
}

/** Reads a plain "Name: value" line. Only a key may be stated once the chords have begun. */
export function readHeader(draft: Draft, line: string): boolean {
  const header = splitHeader(line);
  if (draft.table.hasChords) return header !== null && readKeyHeader(draft, header, line);
  if (readFacts(draft, line) || readOpeningHeader(draft, line)) {
    draft.fieldLines.push(draft.at);
    return true;
  }
  if (!header || !NOTE_HEADER.test(header.name) || SUNG.test(header.value)) return false;
  if (header.value !== "") draft.add("comment", [textSegment(line.replace(/[[\]]/g, ""))]);
  return true;
}
