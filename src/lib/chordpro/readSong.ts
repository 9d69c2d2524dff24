import type { ChartLine } from "@/lib/chart/chart";
import type { WrittenChord } from "@/lib/music/chordGrammar";
import { findDialect, settleChord, type Chord, type Dialect } from "@/lib/music/dialect";
import { isSameKey, shiftKey, storedKey, type Key } from "@/lib/music/key";
import type { WrittenNote } from "@/lib/music/readNote";
import type { Draft } from "./draft";
import type { Habits } from "./looseChords";
import type { ParsedSong, SongSymbol } from "./parsedSong";
import { readDefinition } from "./readDefinition";
import { readDraft } from "./readDraft";
import { recallDistance, settleKeys, type ChordsIn, type SettledKeys } from "./settleKeys";
import { splitLines } from "./splitLines";
import type { SymbolTable } from "./symbolTable";

/** Reads the text, and reads it again if a doubtful line came before the habit that settles it. */
function readWithHabits(source: string[]): Draft {
  const habits: Habits = { shown: new Set(), wanted: new Set() };
  const draft = readDraft(source, habits);
  if (habits.wanted.size === 0) return draft;
  if (!draft.table.hasChords) habits.shown.add("letters");
  return [...habits.wanted].some((style) => habits.shown.has(style))
    ? readDraft(source, habits)
    : draft;
}

function dialectOf({ symbols, parts }: SymbolTable, germanNames: boolean): Dialect {
  const chords: WrittenChord[] = [];
  const tonics: WrittenNote[] = [];
  for (const { pieces } of symbols) {
    for (const piece of pieces) if (piece.kind === "chord") chords.push(piece);
  }
  for (const { named } of parts) if (named) tonics.push(named.tonic);
  return findDialect(chords, tonics, germanNames);
}

function settleSymbols({ symbols, played }: SymbolTable, dialect: Dialect): SongSymbol[] {
  const settled = symbols.map(({ pieces }): SongSymbol => ({
    pieces: pieces.map((piece) => (piece.kind === "chord" ? settleChord(piece, dialect) : piece)),
    key: null,
    move: 0,
    uses: 0,
  }));
  for (let index = 0; index < played.length; index++)
    (settled[played[index] as number] as SongSymbol).uses++;
  return settled;
}

/** Sorts the chords by part on first use, since a song that names its key seldom needs them. */
function chordsByPart(table: SymbolTable, symbols: SongSymbol[]): ChordsIn {
  let byPart: Chord[][] | undefined;
  const sort = (): Chord[][] => {
    const lists = table.parts.map((): Chord[] => []);
    for (const index of table.played) {
      const draft = table.symbols[index];
      if (!draft || draft.home !== draft.part) continue;
      for (const piece of symbols[index]?.pieces ?? [])
        if (piece.kind === "chord") lists[draft.part]?.push(piece);
    }
    return lists;
  };
  return (start, end) => {
    byPart ??= sort();
    return end === start + 1 ? (byPart[start] ?? []) : byPart.slice(start, end).flat();
  };
}

function placeInKeys(table: SymbolTable, symbols: SongSymbol[], keys: SettledKeys): void {
  table.symbols.forEach(({ part, home }, index) => {
    const symbol = symbols[index] as SongSymbol;
    symbol.key = keys.parts[home] ?? null;
    symbol.move = table.parts[part]?.transpose ?? 0;
    if (part !== home)
      symbol.move += recallDistance(symbol.key ?? keys.opening, keys.parts[part] ?? keys.opening);
  });
}

/** Drops the key changes that change nothing, and the gaps that separate nothing. */
function tidyLines(draft: Draft, symbols: SongSymbol[], opening: Key | null): ChartLine[] {
  const { table } = draft;
  let { lines } = draft;
  if (table.parts.length > 1 && opening) {
    let heard = shiftKey(opening, table.parts[0]?.transpose ?? 0);
    const unplayed = table.partHasChords ? -1 : table.parts.length - 1;
    lines = lines.filter(({ kind, segments }) => {
      const index = kind === "key" ? segments[0]?.symbol : undefined;
      if (index === undefined) return true;
      const { key, move } = symbols[index] as SongSymbol;
      const before = heard;
      heard = shiftKey(key ?? opening, move);
      return !isSameKey(before, heard) && table.symbols[index]?.part !== unplayed;
    });
  }
  let previous = "gap";
  lines = lines.filter(({ kind, segments, section }) => {
    const keep = kind === "gap" ? previous !== "gap" : segments.length > 0 || section !== null;
    if (keep) previous = kind;
    return keep;
  });
  if (previous === "gap") lines.pop();
  return lines;
}

/** Reads a song's text. It never throws, and it keeps every sung word, whatever the text. */
export function readSong(body: string, germanNames: boolean): ParsedSong {
  const draft = readWithHabits(splitLines(body));
  const { table, fields } = draft;
  const dialect = dialectOf(table, germanNames);
  const symbols = settleSymbols(table, dialect);
  const keys = settleKeys(draft, dialect, chordsByPart(table, symbols));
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
