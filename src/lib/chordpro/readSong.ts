import { storedKey } from "@/lib/music/key";
import type { Draft } from "./draft";
import { Habits } from "./habits";
import type { ParsedSong } from "./parsedSong";
import { readDefinition } from "./readDefinition";
import { readDraft } from "./readDraft";
import { settleKeys } from "./settleKeys";
import { dialectOf, harmonyOf, placeInKeys, settleSymbols } from "./settleSymbols";
import { splitLines } from "./splitLines";
import { tidyLines } from "./tidyLines";

/** Reads the text, and reads it again if a doubtful line came before the habit that settles it. */
function readWithHabits(source: string[]): Draft {
  const habits = new Habits();
  const draft = readDraft(source, habits);
  if (!draft.table.hasChords) habits.show("letters");
  return habits.cameTooLate() ? readDraft(source, habits) : draft;
}

/** Reads a song's text. It never throws, and it keeps every sung word, whatever the text. */
export function readSong(body: string, germanNames: boolean | null): ParsedSong {
  const draft = readWithHabits(splitLines(body));
  const { table, fields } = draft;
  const dialect = dialectOf(table, germanNames);
  const symbols = settleSymbols(table, dialect);
  const keys = settleKeys(draft, dialect, (start, end) => harmonyOf(table, symbols, start, end));
  placeInKeys(table, symbols, keys);
  return {
    fields: { ...fields, key: keys.named && storedKey(keys.named) },
    lines: tidyLines(draft, symbols, keys.opening),
    symbols,
    dialect,
    key: keys.opening,
    openingMove: table.parts[0]?.transpose ?? 0,
    writtenChords: draft.keyHeader === "onSong" && !keys.namesSound ? "sounding" : "shapes",
    fingerings: draft.definitions.flatMap((value) => readDefinition(value, dialect) ?? []),
    fieldLines: draft.fieldLines,
  };
}
