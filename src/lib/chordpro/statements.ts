import { ARTIST_LENGTH, TITLE_LENGTH } from "@/lib/model/song";
import type { Draft } from "./draft";
import { readCapo, readDuration, readKeyValue, readTempo, readText } from "./fieldValues";
import { stripMarkup } from "./markup";

export type FieldName = "title" | "artist" | "key" | "tempo" | "duration" | "capo";

/** Directives that stand together, with no chord between them, start a single part. */
function startPartIfPlaying(draft: Draft): void {
  if (!draft.table.partHasChords) return;
  draft.add("key", [{ symbol: draft.table.startPart(), text: "", style: 0 }]);
}

function stateKey(draft: Draft, value: string): boolean {
  const key = readKeyValue(value);
  if (!key) return false;
  startPartIfPlaying(draft);
  draft.table.part.named ??= key;
  return true;
}

/** Transpositions add up, and one with no value undoes the last. */
export function stateTranspose(draft: Draft, value: string): void {
  const [, steps] = /^([-+]?\d{1,3}) ?[sfk#b]?$/.exec(value.replace(/[−–]/, "-")) ?? [];
  if (steps === undefined && value !== "") return;
  startPartIfPlaying(draft);
  const { part } = draft.table;
  if (steps === undefined) part.transpose = draft.earlierTransposes.pop() ?? 0;
  else {
    draft.earlierTransposes.push(part.transpose);
    part.transpose += Number(steps);
  }
}

/** Fills a field that is still empty. Returns whether the field now holds this very value. */
export function stateField(draft: Draft, name: FieldName, value: string): boolean {
  const fill = <Field extends keyof Draft["fields"]>(
    field: Field,
    read: Draft["fields"][Field],
  ): boolean => (draft.fields[field] ??= read) === read && read !== null;
  switch (name) {
    case "title":
      return fill("title", readText(stripMarkup(value).trim(), TITLE_LENGTH));
    case "artist":
      return fill("artist", readText(stripMarkup(value).trim(), ARTIST_LENGTH));
    case "tempo":
      return fill("tempoBpm", readTempo(value));
    case "duration":
      return fill("durationSec", readDuration(value));
    case "capo":
      return fill("capo", readCapo(value)?.fret ?? null);
    case "key":
      return stateKey(draft, value);
  }
}
