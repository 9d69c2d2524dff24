import { ARTIST_LENGTH, TITLE_LENGTH } from "@/lib/model/song";
import type { TextDetails, TextFields } from "../parsedSong";
import { readCapo } from "./capo";
import type { ClassifiedLine, Statement } from "./classifiedLine";
import { readDuration, readKeyValue, readTempo, readText } from "./fieldValues";
import { readTuning } from "./tuning";

/** What the text's directives and headers say, apart from its keys. */
export interface StatedFields {
  fields: Omit<TextFields, "key">;
  details: TextDetails;
  /** "Key: [A]" is OnSong's form. "Tom: A" and "Do = A" name the key that is heard. */
  keyHeader: "standard" | "onSong" | "sounding";
  flow: Statement | null;
  tuning: 0 | 1 | 2;
  artistInferred: boolean;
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
  if (!key) return "standard";
  if (key.value.startsWith("[") && /^key$/i.test(key.label)) return "onSong";
  return /^(?:tom|do|1)$/i.test(key.label) ? "sounding" : "standard";
}

function firstReadable<Value>(
  statements: Statement[] | undefined,
  read: (value: string) => Value | null,
): Value | null {
  return statements?.reduce<Value | null>((found, { value }) => found ?? read(value), null) ?? null;
}

function readTitle(value: string): string | null {
  return readText(value, TITLE_LENGTH);
}

function readArtist(value: string): string | null {
  return readText(value, ARTIST_LENGTH);
}

function joinValues(statements: Statement[] | undefined): string | null {
  return statements ? [...new Set(statements.map(({ value }) => value))].join(" · ") : null;
}

/** The first readable statement of each field counts. The subtitle, else the composer, stands in for the artist. */
export function readFields(lines: ClassifiedLine[]): StatedFields {
  const stated: Partial<Record<Statement["name"], Statement[]>> = {};
  const others: TextDetails["others"] = [];
  const fieldLines: number[] = [];
  function add(statement: Statement): void {
    const { name, label, value } = statement;
    if (value === "") return;
    if (name === "detail" || name === "composer")
      others.push({ name: label, value: value.replace(/^\[(.*)\]$/, "$1") });
    (stated[name] ??= []).push(statement);
  }
  lines.forEach((line) => {
    if (line.kind !== "header") return;
    line.statements.forEach(add);
    if (line.standsAlone && line.statements.some(({ name }) => FIELD_NAMES.has(name)))
      fieldLines.push(line.source.number);
  });
  return {
    fields: {
      title: firstReadable(stated.title, readTitle),
      artist:
        firstReadable(stated.artist, readArtist) ??
        firstReadable(stated.subtitle, readArtist) ??
        firstReadable(stated.composer, readArtist),
      tempoBpm: firstReadable(stated.tempo, readTempo),
      durationSec: firstReadable(stated.duration, readDuration),
      capo: firstReadable(stated.capo, readCapo),
      tags: (stated.tags ?? []).flatMap(({ value }) => value.split(/[,;、] */)).filter(Boolean),
    },
    artistInferred: !stated.artist && Boolean(stated.subtitle ?? stated.composer),
    tuning:
      lines
        .filter(({ kind }) => kind === "tuning")
        .map(({ source }) => readTuning(source.text))
        .find(Boolean) ?? 0,
    details: {
      subtitle: joinValues(stated.subtitle),
      copyright: joinValues(stated.copyright),
      others,
    },
    keyHeader: keyHeaderOf(stated.key?.find(({ value }) => readKeyValue(value))),
    flow: stated.flow?.[0] ?? null,
    definitions: stated.define?.map(({ value }) => value) ?? [],
    fieldLines,
  };
}
