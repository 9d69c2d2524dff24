import type { WrittenKey } from "@/lib/music/key";
import type { WrittenPiece } from "@/lib/music/readWord";
import { readKeyValue } from "../classify/fieldValues";
import type { Statement } from "../classify/statement";
import type { Token } from "../classify/tokens";
import type { SongSymbol } from "../parsedSong";

/** A distinct bracket or chord of one key region, before the naming system is known. */
interface WrittenSymbol extends Pick<SongSymbol, "unbracketed" | "capoMove" | "uses"> {
  pieces: WrittenPiece[];
  /** It stands in brackets or in a row of chords, so it can tell how the chart names its notes. */
  sure: boolean;
  region: number;
}

/** A key region as the text states it. */
export interface WrittenRegion {
  /** The key named at its start, or null when it names none. */
  named: WrittenKey | null;
  /** For a key change that names no key: the semitones that it gives, or 0. */
  announced: number | null;
  transpose: number;
  /** The key that `{transpose: D}` names, to which `transpose` is added. */
  target: WrittenKey | null;
  capo: number;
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
  byText: Map<string, number>;
  /** The last region has words or a label, so it has begun even if it has no chords. */
  regionHasBegun?: boolean;
  /** The transpositions that an empty `{transpose}` returns to. */
  earlierTransposes: Pick<WrittenRegion, "transpose" | "target">[];
}

const UNNAMED = { named: null, announced: null, lastChord: -1 };

export function emptyTable(): SymbolTable {
  const region = { ...UNNAMED, transpose: 0, target: null, capo: 0, firstSymbol: 0 };
  return { symbols: [], regions: [region], region, byText: new Map(), earlierTransposes: [] };
}

/** Notes one more use of a token, and gives its number. */
export function symbolFor(table: SymbolTable, token: Token, sure: boolean): number {
  const { symbols, regions, byText } = table;
  const { text, pieces, chord, kind } = token;
  const name = chord ? text : `${kind} ${pieces[0]?.kind} ${text}`;
  let number = byText.get(name);
  if (number === undefined) {
    const unbracketed = kind === "untransposed" && !token.bracketed;
    number = symbols.push({ pieces, unbracketed, sure, region: regions.length - 1, uses: 0 }) - 1;
    byText.set(name, number);
  }
  const symbol = symbols[number] as WrittenSymbol;
  symbol.sure ||= sure;
  symbol.uses++;
  if (chord) table.region.lastChord = number;
  return number;
}

/** Statements that stand together, with nothing played between them, start a single region. */
function regionStartingHere(table: SymbolTable): WrittenRegion {
  const last = table.region;
  if (last.lastChord < 0 && !table.regionHasBegun) return last;
  const region = { ...last, ...UNNAMED, firstSymbol: table.symbols.length };
  table.regions.push(region);
  table.region = region;
  table.byText = new Map();
  table.regionHasBegun = false;
  return region;
}

/** Transpositions add up, and one with no value undoes the last. */
function applyTranspose(table: SymbolTable, value: string): void {
  const [, steps] = /^([-+]?\d{1,3}) ?[sfk#b]?$/.exec(value.replace(/[−–]/, "-")) ?? [];
  const target = readKeyValue(value);
  if (steps === undefined && value !== "" && !target) return;
  const region = regionStartingHere(table);
  if (value === "") return void Object.assign(region, table.earlierTransposes.pop());
  table.earlierTransposes.push({ transpose: region.transpose, target: region.target });
  region.transpose = target ? 0 : region.transpose + Number(steps);
  region.target = target ?? region.target;
}

export function applyKeyStatement(table: SymbolTable, { name, value }: Statement): void {
  if (name === "transpose") applyTranspose(table, value);
  if (name === "keyChange") regionStartingHere(table).announced = Number(value);
  if (name === "capoChange") regionStartingHere(table).capo = Number(value);
  const key = name === "key" ? readKeyValue(value) : null;
  if (key) regionStartingHere(table).named ??= key;
}
