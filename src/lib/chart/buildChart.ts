import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { textOf } from "@/lib/chordpro/lines";
import type { ParsedSong, SongSymbol } from "@/lib/chordpro/parsedSong";
import { fullSuffix, type Chord } from "@/lib/music/dialect";
import { keyOf, shiftKey } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { pitchOf, type Note } from "@/lib/music/note";
import type { Chart, ChartSymbol, ChordShape, SymbolPiece } from "./chart";
import { capoLift, songKeyName, writtenKey, type ChartSource, type KeyAndCapo } from "./keyAndCapo";
import { nameChord, numberChord, spellNote, type Naming } from "./nameChord";
import { isTransposingPart, partShift } from "./parts";
import { wordsOnly } from "./wordsOnly";

/** How a symbol's chords are named, and how far they are from what sounds and from what is shown. */
export interface SymbolNaming extends Naming {
  toSounding: number;
  toShown: number;
}

/** Never seen: a song with a chord always has a key. */
const ANY_KEY = keyOf(0, false);

/** Returns the function that says how each of a song's symbols is named in this key and capo. */
export function symbolNamer(
  parsed: ParsedSong,
  song: ChartSource,
  { original, shift, capo }: KeyAndCapo,
  notation: Notation,
): (symbol: Pick<SongSymbol, "key" | "spellingKey" | "move">) => SymbolNaming {
  const opening = original ? writtenKey(parsed, song.writtenChords, original) : ANY_KEY;
  const toSounding = capoLift(parsed, song.writtenChords) + shift;
  const toShown = toSounding + partShift(notation.part, capo);
  return ({ key, spellingKey, move }) => ({
    key: key ?? opening,
    spellingKey: spellingKey ?? key ?? opening,
    dialect: parsed.dialect,
    notation,
    toSounding: move + toSounding,
    toShown: move + toShown,
  });
}

export function shapeOf(chord: Chord, root: Note, naming: SymbolNaming): ChordShape {
  const { toShown, toSounding } = naming;
  const rootNote = spellNote(root, toShown, naming);
  const bassNote = chord.bass === null ? null : spellNote(chord.bass, toShown, naming);
  const name = nameChord(chord, toShown, naming);
  return {
    root: pitchOf(rootNote),
    bass: bassNote === null ? null : pitchOf(bassNote),
    rootNote,
    bassNote,
    suffix: fullSuffix(chord) + (chord.written.tail.length > 1 ? chord.written.tail : ""),
    name,
    soundsAs: toSounding === toShown ? name : nameChord(chord, toSounding, naming),
  };
}

function drawSymbol(symbol: SongSymbol, naming: SymbolNaming): ChartSymbol {
  const { notation, toShown, toSounding } = naming;
  const pieces: SymbolPiece[] = [];
  const chordShapes: ChordShape[] = [];
  symbol.pieces.forEach((piece) => {
    if (piece.kind !== "chord") {
      const untransposed = piece.kind === "untransposed" && toShown % 12 !== 0;
      pieces.push({ role: untransposed ? "untransposed" : "mark", text: piece.text });
      return;
    }
    const shape = piece.root === null ? null : shapeOf(piece, piece.root, naming);
    if (shape) chordShapes.push(shape);
    if (notation.names === "nashville") {
      pieces.push(...numberChord(piece, naming.key));
      return;
    }
    pieces.push({ role: "chord", text: shape?.name ?? nameChord(piece, toShown, naming) });
    if (notation.part === "both" && toSounding !== toShown)
      pieces.push({ role: "sounding", text: ` ${nameChord(piece, toSounding, naming)}` });
  });
  return {
    text: textOf(pieces),
    pieces,
    chordShapes,
    uses: symbol.uses,
    written: symbol,
    unbracketed: symbol.unbracketed,
  };
}

/** A key change names the key that sounds, or for a horn the key that it reads. */
function drawKeyChange(parsed: ParsedSong, naming: SymbolNaming): ChartSymbol {
  const { key, notation, toShown, toSounding } = naming;
  const semitones = isTransposingPart(notation.part) ? toShown : toSounding;
  const text = songKeyName(parsed, shiftKey(key, semitones), notation);
  return { text, pieces: [{ role: "chord", text }], chordShapes: [], uses: 0 };
}

/** Names each distinct chord in the key and capo in force. The song's text is never rewritten. */
export function buildChart(
  parsed: ParsedSong,
  song: ChartSource,
  keyAndCapo: KeyAndCapo,
  notation: Notation,
  order: string[] | null = null,
): Chart {
  const arrangement = arrangeSong(parsed, order);
  const namingOf = symbolNamer(parsed, song, keyAndCapo, notation);
  let shifted =
    namingOf({ key: null, spellingKey: null, move: parsed.openingMove }).toShown % 12 !== 0;
  const symbols = arrangement.symbols.map((symbol) => {
    const naming = namingOf(symbol);
    shifted ||= naming.toShown % 12 !== 0;
    return symbol.pieces.length > 0 ? drawSymbol(symbol, naming) : drawKeyChange(parsed, naming);
  });
  return {
    lines: notation.part === "words" ? wordsOnly(arrangement) : arrangement.lines,
    symbols,
    sections: arrangement.sections,
    leftOut: arrangement.leftOut,
    shifted,
    fingerings: parsed.fingerings,
  };
}
