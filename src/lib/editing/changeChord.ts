import { symbolNamer, type SymbolNaming } from "@/lib/chart/buildChart";
import type { Chart } from "@/lib/chart/chart";
import { nameChord, numberChord } from "@/lib/chart/nameChord";
import type { SongInKey } from "@/lib/chart/songInKey";
import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import type { SourcePlace } from "@/lib/chordpro/lines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { Arrangement, ParsedSong, SongSymbol } from "@/lib/chordpro/parsedSong";
import { readSong } from "@/lib/chordpro/readSong";
import type { SongFields } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { fullSuffix, type Chord } from "@/lib/music/dialect";
import { isSameKey } from "@/lib/music/key";
import { pitchOf, type Note } from "@/lib/music/note";
import { rewriteSymbols } from "./rewriteSymbols";
import { readTypedChord, withAsciiSigns, writeChord, type TypedChord } from "./typedChord";

/** A chord of the chart: `chart.lines[line].segments[segment]`, and which of its `chordShapes`. */
export interface ChordPlace {
  line: number;
  segment: number;
  chord: number;
}

/** A chord in the text: the symbol that holds it, and its index among that symbol's pieces. */
interface Occurrence {
  source: SourcePlace;
  symbol: SongSymbol;
  piece: number;
}

/** A chord that the player is about to change. */
export interface ChordToChange extends Occurrence {
  naming: SymbolNaming;
  /** As the chart shows it. */
  name: string;
  /** Every place where the text has this chord, this one included. */
  alike: Occurrence[];
}

/** The fields that a change of chord may set. `germanNames` only keeps the rest of the chart as it was. */
export type ChordEdit = Pick<SongFields, "body" | "germanNames">;

type Piece = SongSymbol["pieces"][number];

/** Every line of the text, whatever order the song is played in. */
function allLines(parsed: ParsedSong): Arrangement {
  return arrangeSong(
    parsed,
    parsed.sections.map(({ id }) => id),
  );
}

function soundOf(root: Note | null, suffix: string, bass: Note | null): string {
  const plain = withAsciiSigns(suffix.trim());
  return [root === null ? "" : pitchOf(root), plain, bass === null ? "" : pitchOf(bass)].join(":");
}

/** The same for two chords that sound alike, such as A#m and Bbm. */
function identityOf(piece: Piece): string {
  return piece.kind === "chord" ? soundOf(piece.root, fullSuffix(piece), piece.bass) : piece.text;
}

function textOf(piece: Piece): string {
  return piece.kind === "chord" ? piece.written.text : piece.text;
}

function shownName(chord: Chord, naming: SymbolNaming): string {
  if (naming.notation.names !== "nashville") return nameChord(chord, naming.toShown, naming);
  return numberChord(chord, naming.key)
    .map(({ text }) => text)
    .join("");
}

/** A `{transpose}` makes the same written chord another one on screen, so that one is not alike. */
function findAlike(parsed: ParsedSong, held: Occurrence): Occurrence[] {
  const { lines, symbols } = allLines(parsed);
  const wanted = identityOf(held.symbol.pieces[held.piece] as Piece);
  const found = new Map<string, Occurrence>();
  for (const { source, symbol: index } of lines.flatMap(({ segments }) => segments)) {
    const symbol = symbols[index];
    symbol?.pieces.forEach((other, piece) => {
      const id = `${source?.start} ${piece}`;
      if (source && !found.has(id) && identityOf(other) === wanted)
        found.set(id, { source, symbol, piece });
    });
  }
  const { move } = (found.get(`${held.source.start} ${held.piece}`) ?? held).symbol;
  return [...found.values()].filter(({ symbol }) => symbol.move === move);
}

/** Null where the chart has nothing that the text writes, as on a key change. */
export function chordToChange(
  songInKey: SongInKey<SongFields>,
  { lines, symbols }: Chart,
  place: ChordPlace,
): ChordToChange | null {
  const { song, keyAndCapo, notation } = songInKey;
  const parsed = parsedOf(song);
  const segment = lines[place.line]?.segments[place.segment];
  const symbol = segment && symbols[segment.symbol]?.written;
  if (!segment?.source || !symbol) return null;
  const { pieces } = symbol;
  const chosen =
    pieces.filter((piece) => piece.kind === "chord" && piece.root !== null)[place.chord] ??
    pieces.find(({ kind }) => kind !== "mark");
  if (!chosen) return null;
  const naming = symbolNamer(parsed, song, keyAndCapo, notation)(symbol);
  const held = { source: segment.source, symbol, piece: pieces.indexOf(chosen) };
  const name = chosen.kind === "chord" ? shownName(chosen, naming) : chosen.text;
  return { ...held, naming, name, alike: findAlike(parsed, held) };
}

/** The song's other chords in that key, as the chart shows them, the commonest first. */
export function chordsToOffer(song: SongFields, { symbol, naming, name }: ChordToChange): string[] {
  const names = allLines(parsedOf(song))
    .symbols.filter(({ key }) => isSameKey(key, symbol.key))
    .sort((one, other) => other.uses - one.uses)
    .flatMap(({ pieces }) => pieces)
    .flatMap((piece) =>
      piece.kind === "chord" && piece.root !== null ? shownName(piece, naming) : [],
    );
  return [...new Set(names)].filter((other) => other !== name);
}

/** A symbol's text with some pieces replaced. What lies around them stays as typed. */
function replacePieces(typed: string, pieces: Piece[], changed: number[], chord: string): string {
  const narrow = toHalfWidth(typed);
  let rewritten = "";
  let copied = 0;
  let searched = 0;
  for (const [index, piece] of pieces.entries()) {
    const text = textOf(piece).trim();
    const start = narrow.indexOf(text, searched);
    // The reader mends some slips, such as Fm# for F#m. Its own text for each piece then stands in.
    if (start < 0)
      return pieces.map((each, at) => (changed.includes(at) ? chord : textOf(each))).join("");
    searched = start + text.length;
    if (!changed.includes(index)) continue;
    rewritten += typed.slice(copied, start) + chord;
    copied = searched;
  }
  return rewritten + typed.slice(copied);
}

/** The chart's chords and words in one string, with `swap` choosing what a piece counts as. */
function fingerprint(
  parsed: ParsedSong,
  swap: (start: number | undefined, piece: number) => string | false = () => false,
): string {
  const { lines, symbols } = allLines(parsed);
  const parts = lines
    .filter(({ kind }) => kind !== "key")
    .flatMap(({ segments }) => segments)
    .map(({ symbol: index, text, source }) => {
      const symbol = symbols[index];
      const pieces = symbol?.pieces.map(
        (piece, at) => swap(source?.start, at) || identityOf(piece),
      );
      return (symbol ? `[${symbol.move}@${pieces?.join("")}]` : "") + text;
    });
  return parts.join("").replace(/\s/g, "");
}

function editWith(song: SongFields, places: Occurrence[], chord: TypedChord): ChordEdit | null {
  const parsed = parsedOf(song);
  const changed = new Map<number, number[]>();
  for (const { source, piece } of places)
    changed.set(source.start, [...(changed.get(source.start) ?? []), piece]);
  const symbols = new Map(
    places.map(({ source: { start, end }, symbol: { pieces }, piece }) => {
      const old = pieces[piece];
      const text = writeChord(chord, old?.kind === "chord" ? old : null, parsed);
      return [
        start,
        replacePieces(song.body.slice(start, end), pieces, changed.get(start) ?? [], text),
      ];
    }),
  );
  const sound = soundOf(chord.root, chord.suffix, chord.bass);
  const wanted = fingerprint(
    parsed,
    (start, at) => !!changed.get(start ?? -1)?.includes(at) && sound,
  );

  // The whole chart decides what its names mean. Without its only H, a German chart's B would turn
  // natural, so each rewrite is read back, and the reading is stored if that is what keeps it right.
  const naturals = parsed.dialect.letters.naturals.join();
  let inOtherNames: ChordEdit | null = null;
  for (const bracketed of [false, true]) {
    const body = rewriteSymbols(song.body, allLines(parsed).lines, symbols, bracketed);
    for (const germanNames of new Set([song.germanNames, true, false])) {
      const after = readSong(body, germanNames);
      if (fingerprint(after) !== wanted) continue;
      const edit = { body, germanNames };
      if (after.dialect.letters.naturals.join() === naturals) return edit;
      inOtherNames ??= edit;
    }
    if (inOtherNames) break;
  }
  return inOtherNames;
}

/**
 * The edit that makes the chart show `typed` in place of a chord, there or wherever it is written.
 * It is refused if the text would then be read differently in any other way.
 */
export function changeChord(
  song: SongFields,
  held: ChordToChange,
  typed: string,
  everywhere: boolean,
): ChordEdit | "notAChord" | "unwritable" {
  const chord = readTypedChord(typed, held.naming);
  if (!chord) return "notAChord";
  return editWith(song, everywhere ? held.alike : [held], chord) ?? "unwritable";
}
