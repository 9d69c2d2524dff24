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

const HEADER = /^([^:：=[]{1,24}?) *[:：=] *(.*)$/;
const CAPO_HEADER =
  /^\(?(?:capo(?:traste|tasto|dastre)?|kapo(?:daster)?|cejilla|カポ)[ :：=]*(.*?)\)?$/i;
/** Notes about the song. Any key that they name is a fact about it, and not a chord. */
const NOTE_HEADER =
  /^(?:.* key|key|tom original|book|notes?|ccli|copyright|author|album|time|tuning|flow|keywords|topic)$/;

/** A second capo, or one with a remark, stays on show as well. */
function readCapoHeader(draft: Draft, line: string): boolean {
  const [, value] = CAPO_HEADER.exec(line) ?? [];
  const capo = value === undefined ? null : readCapo(value);
  if (!capo || (capo.rest !== "" && !capo.rest.startsWith("("))) return false;
  return stateField(draft, "capo", String(capo.fret)) && capo.rest === "";
}

function readKeyHeader(draft: Draft, name: string, value: string): boolean {
  const opening = !draft.table.hasChords && draft.table.part.named === null;
  if (!stateField(draft, "key", value)) return false;
  if (opening && name === "key" && value.startsWith("[")) draft.keyHeader = "onSong";
  else if (opening && /^(?:tom|do|1)$/.test(name)) draft.keyHeader = "sounding";
  return true;
}

/** Reads "Key: G", "Do = G" or "Capo 2" in a comment or a plain line. Returns whether it did. */
export function readPitchHeader(draft: Draft, line: string): boolean {
  if (line.length > 80) return false;
  if (!draft.table.hasChords && readCapoHeader(draft, line)) return true;
  const [, typed = "", value = ""] = HEADER.exec(line) ?? [];
  const name = typed.toLowerCase();
  const indonesian = (name === "do" || name === "1") && line.includes("=");
  if (!indonesian && FIELD_BY_HEADER.get(name) !== "key") return false;
  return readKeyHeader(draft, name, value.replace(/^(?:do|1) *= */i, ""));
}

/** Reads a plain "Name: value" line. Only a key may be stated once the chords have begun. */
export function readHeader(draft: Draft, line: string): boolean {
  const opening = !draft.table.hasChords;
  if (readPitchHeader(draft, line)) {
    if (opening) draft.fieldLines.push(draft.at);
    return true;
  }
  const [, typed, value = ""] = (opening && HEADER.exec(line)) || [];
  if (typed === undefined) return false;
  const name = typed.toLowerCase();
  const field = FIELD_BY_HEADER.get(name);
  if (field && field !== "key" && (value === "" || stateField(draft, field, value))) {
    draft.fieldLines.push(draft.at);
    return true;
  }
  if (!NOTE_HEADER.test(name) || /\][^\]]*\[|\]\S/.test(value)) return false;
  if (value !== "") draft.add("comment", [textSegment(line.replace(/[[\]]/g, ""))]);
  return true;
}
