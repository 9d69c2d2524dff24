import type { WrittenKey } from "@/lib/music/key";
import type { WrittenPiece } from "@/lib/music/readWord";
import type { Statement } from "../classify/classifiedLine";
import { readKeyValue } from "../classify/fieldValues";
import type { Token } from "../classify/tokens";
import { readBracket } from "./inBrackets";

/** How a token is drawn apart from the words: as its own chords, as a plain mark, or as a flag. */
export type DrawnAs = "chords" | "mark" | "flag";

export interface DrawnToken {
  token: Token;
  drawnAs: DrawnAs;
}

/** A distinct bracket or chord of one key region, before the naming system is known. */
export interface WrittenSymbol {
  /** Its index in the table. */
  number: number;
  pieces: WrittenPiece[];
  /** One of its pieces is a chord. */
  played: boolean;
  unbracketed: boolean;
  /** It stands in brackets or in a row of chords, so it can tell how the chart names its notes. */
  sure: boolean;
  region: number;
  uses: number;
}

/** A key region as the text states it. */
export interface WrittenRegion {
  /** The key named at its start, or null when it names none. */
  named: WrittenKey | null;
  /** For a key change that names no key: the semitones that it gives, or 0. */
  announced: number | null;
  transpose: number;
  /** Indexes into the table's `symbols`. `lastChord` is -1 until a chord is played. */
  firstSymbol: number;
  lastChord: number;
}

/** Gives each distinct chord of each key region one number, so that a key change renames it once. */
export interface SymbolTable {
  symbols: WrittenSymbol[];
  regions: WrittenRegion[];
  /** The last of the regions, and its symbols by their text. */
  region: WrittenRegion;
  byText: Map<string, WrittenSymbol>;
  /** The last region has words or a label, so it has begun even if it has no chords. */
  regionHasBegun: boolean;
  /** The transpositions that an empty `{transpose}` returns to. */
  earlierTransposes: number[];
}

export function emptyTable(): SymbolTable {
  const region = { named: null, announced: null, transpose: 0, firstSymbol: 0, lastChord: -1 };
  return {
    symbols: [],
    regions: [region],
    region,
    byText: new Map(),
    regionHasBegun: false,
    earlierTransposes: [],
  };
}

function isChordPiece({ kind }: WrittenPiece): boolean {
  return kind === "chord";
}

function addSymbol(
  { symbols, regions, byText }: SymbolTable,
  name: string,
  pieces: WrittenPiece[],
  unbracketed: boolean,
  sure: boolean,
): WrittenSymbol {
  const symbol = {
    number: symbols.length,
    pieces,
    played: pieces.some(isChordPiece),
    unbracketed,
    sure,
    region: regions.length - 1,
    uses: 0,
  };
  symbols.push(symbol);
  byText.set(name, symbol);
  return symbol;
}

/** Adds a pair of brackets, with what they hold, that `byText` does not have yet. */
export function addBracket(table: SymbolTable, typed: string): WrittenSymbol {
  return addSymbol(table, typed, readBracket(typed).pieces, false, true);
}

/** Notes that a symbol of this region is used once more, and gives its number. */
export function countUse(region: WrittenRegion, symbol: WrittenSymbol): number {
  const { number } = symbol;
  symbol.uses++;
  if (symbol.played) region.lastChord = number;
  return number;
}

export function symbolForToken(
  table: SymbolTable,
  { text, pieces }: Token,
  drawnAs: DrawnAs,
  sure: boolean,
): number {
  const name = drawnAs === "chords" ? text : `${drawnAs} ${text}`;
  const kind = drawnAs === "mark" ? "mark" : "untransposed";
  const symbol =
    table.byText.get(name) ??
    addSymbol(
      table,
      name,
      drawnAs === "chords" ? pieces : [{ kind, text }],
      drawnAs === "flag",
      sure,
    );
  if (sure) symbol.sure = true;
  return countUse(table.region, symbol);
}

/** Statements that stand together, with nothing played between them, start a single region. */
function regionStartingHere(table: SymbolTable): WrittenRegion {
  const last = table.region;
  if (last.lastChord < 0 && !table.regionHasBegun) return last;
  const region = {
    named: null,
    announced: null,
    transpose: last.transpose,
    firstSymbol: table.symbols.length,
    lastChord: -1,
  };
  table.regions.push(region);
  table.region = region;
  table.byText = new Map();
  table.regionHasBegun = false;
  return region;
}

/** Transpositions add up, and one with no value undoes the last. */
function applyTranspose(table: SymbolTable, value: string): void {
  const [, steps] = /^([-+]?\d{1,3}) ?[sfk#b]?$/.exec(value.replace(/[−–]/, "-")) ?? [];
  if (steps === undefined && value !== "") return;
  const region = regionStartingHere(table);
  if (steps === undefined) region.transpose = table.earlierTransposes.pop() ?? 0;
  else {
    table.earlierTransposes.push(region.transpose);
    region.transpose += Number(steps);
  }
}

export function applyKeyStatement(table: SymbolTable, { name, value }: Statement): void {
  if (name === "transpose") applyTranspose(table, value);
  if (name === "keyChange") regionStartingHere(table).announced = Number(value);
  const key = name === "key" ? readKeyValue(value) : null;
  if (key) regionStartingHere(table).named ??= key;
}
