import { ARTIST_LENGTH, TITLE_LENGTH } from "@/lib/model/song";
import type { ParsedSong, TextFields } from "../parsedSong";
import { readCapo } from "./capo";
import type { ClassifiedLine } from "./classifiedLine";
import { readDuration, readKeyValue, readTempo, readText } from "./fieldValues";
import { FIELD_NAMES, type Statement } from "./statement";
import { readTuning } from "./tuning";

/** What the text's directives and headers say, apart from its keys. */
export interface StatedFields extends Pick<
  ParsedSong,
  "details" | "artistInferred" | "fieldLines"
> {
  fields: Omit<TextFields, "key">;
  /** "Key: [A]" is OnSong's form. "Tom: A" and "Do = A" name the key that is heard. */
  keyHeader: "standard" | "onSong" | "sounding";
  tuning: ParsedSong["tunedDown"];
  flow: Statement | undefined;
  definitions: string[];
}

function keyHeaderOf(key: Statement | undefined): StatedFields["keyHeader"] {
  if (key?.value.startsWith("[") && /^key$/i.test(key.label)) return "onSong";
  return /^(?:tom|do|1)$/i.test(key?.label ?? "") ? "sounding" : "standard";
}

function first<Value>(values: string[], read: (value: string) => Value | null): Value | null {
  return values.reduce<Value | null>((found, value) => found ?? read(value), null);
}

/** The first readable statement of each field counts. The subtitle, else the composer, stands in for the artist. */
export function readFields(lines: ClassifiedLine[]): StatedFields {
  const headers = lines.filter((line) => line.kind === "header");
  const stated = headers.flatMap(({ statements }) => statements).filter(({ value }) => value);
  const byName: Partial<Record<Statement["name"], string[]>> = {};
  stated.forEach(({ name, value }) => (byName[name] ??= []).push(value));
  const values = (name: Statement["name"]): string[] => byName[name] ?? [];
  const artists = [...values("artist"), ...values("subtitle"), ...values("composer")];
  const tunings = lines.filter(({ kind }) => kind === "tuning").map(({ source }) => source.text);
  for (const { label, value } of stated) if (label === "Tuning") tunings.push(`Tuning: ${value}`);
  const isField = ({ name }: Statement): boolean => FIELD_NAMES.some((field) => field === name);
  return {
    fields: {
      title: first(values("title"), (value) => readText(value, TITLE_LENGTH)),
      artist: first(artists, (value) => readText(value, ARTIST_LENGTH)),
      tempoBpm: first(values("tempo"), readTempo),
      durationSec: first(values("duration"), readDuration),
      capo: first(values("capo"), readCapo),
      tags: values("tags").flatMap((value) => value.split(/[,;、] */).filter(Boolean)),
    },
    artistInferred: artists.length > 0 && values("artist").length === 0,
    details: {
      subtitle: [...new Set(values("subtitle"))].join(" · ") || null,
      copyright: [...new Set(values("copyright"))].join(" · ") || null,
      others: stated
        .filter(({ name }) => name === "detail" || name === "composer")
        .map(({ label, value }) => ({ name: label, value: value.replace(/^\[(.*)\]$/, "$1") })),
    },
    keyHeader: keyHeaderOf(stated.find(({ name, value }) => name === "key" && readKeyValue(value))),
    tuning: tunings.map(readTuning).find(Boolean) ?? 0,
    flow: stated.find(({ name }) => name === "flow"),
    definitions: values("define"),
    fieldLines: headers
      .filter(({ standsAlone, statements }) => standsAlone && statements.some(isField))
      .map(({ source }) => source.number),
  };
}
