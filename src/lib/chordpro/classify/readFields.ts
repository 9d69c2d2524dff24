import { ARTIST_LENGTH, TITLE_LENGTH } from "@/lib/model/song";
import type { TextDetails, TextFields } from "../parsedSong";
import { readCapo } from "./capo";
import type { ClassifiedLine, Statement } from "./classifiedLine";
import { readDuration, readKeyValue, readTempo, readText } from "./fieldValues";

/** What the text's directives and headers say, apart from its keys. */
export interface StatedFields {
  fields: Omit<TextFields, "key">;
  details: TextDetails;
  /** "Key: [A]" is OnSong's form. "Tom: A" and "Do = A" name the key that is heard. */
  keyHeader: "standard" | "onSong" | "sounding";
  flow: Statement | null;
  definitions: string[];
  fieldLines: number[];
}

const FIELD_NAMES = new Set<Statement["name"]>([
  "title",
  "artist",
  "key",
  "tempo",
  "duration",
  "capo",
]);

function keyHeaderOf(key: Statement | undefined): StatedFields["keyHeader"] {
  if (/^key$/i.test(key?.label ?? "") && key?.value.startsWith("[")) return "onSong";
  return /^(?:tom|do|1)$/i.test(key?.label ?? "") ? "sounding" : "standard";
}

/** The first readable statement of each field counts. The subtitle, else the composer, stands in for the artist. */
export function readFields(lines: ClassifiedLine[]): StatedFields {
  const headers = lines.filter((line) => line.kind === "header");
  const stated = new Map<Statement["name"], Statement[]>();
  const others: TextDetails["others"] = [];
  const all = (name: Statement["name"]): Statement[] => stated.get(name) ?? [];
  function add(statement: Statement): void {
    const { name, label, value } = statement;
    if (value === "") return;
    if (name === "detail" || name === "composer")
      others.push({ name: label, value: value.replace(/^\[(.*)\]$/, "$1") });
    if (stated.has(name)) all(name).push(statement);
    else stated.set(name, [statement]);
  }
  headers.forEach(({ statements }) => statements.forEach(add));
  function first<Value>(
    name: Statement["name"],
    read: (value: string) => Value | null,
  ): Value | null {
    return all(name).reduce<Value | null>((found, { value }) => found ?? read(value), null);
  }
  const artistIn = (name: Statement["name"]): string | null =>
    first(name, (value) => readText(value, ARTIST_LENGTH));
  const joined = (name: Statement["name"]): string | null =>
    stated.has(name) ? [...new Set(all(name).map(({ value }) => value))].join(" · ") : null;
  return {
    fields: {
      title: first("title", (value) => readText(value, TITLE_LENGTH)),
      artist: artistIn("artist") ?? artistIn("subtitle") ?? artistIn("composer"),
      tempoBpm: first("tempo", readTempo),
      durationSec: first("duration", readDuration),
      capo: first("capo", readCapo),
    },
    details: {
      subtitle: joined("subtitle"),
      copyright: joined("copyright"),
      others,
    },
    keyHeader: keyHeaderOf(all("key").find(({ value }) => readKeyValue(value))),
    flow: all("flow")[0] ?? null,
    definitions: all("define").map(({ value }) => value),
    fieldLines: headers
      .filter(
        (line) => line.standsAlone && line.statements.some(({ name }) => FIELD_NAMES.has(name)),
      )
      .map(({ source }) => source.number),
  };
}
