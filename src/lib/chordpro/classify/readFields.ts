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
  const statements = headers.flatMap((line) => line.statements).filter(({ value }) => value !== "");
  const all = (wanted: Statement["name"]): Statement[] =>
    statements.filter(({ name }) => name === wanted);
  function first<Value>(
    name: Statement["name"],
    read: (value: string) => Value | null,
  ): Value | null {
    for (const statement of statements) {
      const value = statement.name === name ? read(statement.value) : null;
      if (value !== null) return value;
    }
    return null;
  }
  const artistIn = (name: Statement["name"]): string | null =>
    first(name, (value) => readText(value, ARTIST_LENGTH));
  const joined = (name: Statement["name"]): string | null =>
    [...new Set(all(name).map(({ value }) => value))].join(" · ") || null;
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
      others: statements
        .filter(({ name }) => name === "detail" || name === "composer")
        .map(({ label, value }) => ({ name: label, value: value.replace(/^\[(.*)\]$/, "$1") })),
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
