import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { textOf } from "@/lib/chordpro/lines";
import type { ParsedSong, SongSymbol } from "@/lib/chordpro/parsedSong";
import { fullSuffix, type Chord } from "@/lib/music/dialect";
import { keyOf, shiftKey } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { pitchOf, type Note } from "@/lib/music/note";
import type { Remark } from "@/lib/music/readWord";
import type { Chart, ChartSymbol, ChordShape, SymbolPiece } from "./chart";
import { keyAsWritten, songKeyName, type ChartSource, type KeyAndCapo } from "./keyAndCapo";
import { nameChord, nameWithNotes, numberChord, spellChord, type Naming } from "./nameChord";
import { isTransposingPart, partShift } from "./parts";
import { liftOfText } from "./reading";
import { wordsOnly } from "./wordsOnly";

/** How a symbol's chords are named, and how far they are from what sounds and from what is shown. */
export interface SymbolNaming extends Naming {
  toSounding: number;
  toShown: number;
  /** The fret that the capo is on, which can change in the course of a song. */
  fret: number;
}

/** Never seen: a song with a chord always has a key. */
const ANY_KEY = keyOf(0, false);

/** Returns the function that says how each of a song's symbols is named in this key and capo. */
export function symbolNamer(
  parsed: ParsedSong,
  song: ChartSource,
  keyAndCapo: KeyAndCapo,
  notation: Notation,
): (symbol: Pick<SongSymbol, "key" | "spellingKey" | "move" | "capo">) => SymbolNaming {
  const { original, shift, tunedDown } = keyAndCapo;
  const opening = original ? keyAsWritten(song, original) : ANY_KEY;
  // Each symbol's move includes the opening `{transpose}`, for which the stored reading stands in.
  const toSounding = liftOfText(song) - parsed.openingMove + shift;
  const { dialect } = parsed;
  // A chart in numbers stays in numbers as written, and wherever it has no key.
  const inNumbers = dialect.numbers && (notation.names === "written" || !original);
  const shown: Notation = inNumbers ? { ...notation, names: "nashville" } : notation;
  return ({ key, spellingKey, move, capo }) => {
    const fret = Math.max(0, keyAndCapo.capo + capo);
    return {
      key: key ?? opening,
      spellingKey: spellingKey ?? key ?? opening,
      dialect,
      notation: shown,
      fret,
      toSounding: move + toSounding,
      toShown: move + toSounding + partShift(notation.part, { capo: fret, tunedDown }),
    };
  };
}

export function shapeOf(chord: Chord, root: Note, naming: SymbolNaming): ChordShape {
  const { toShown, toSounding } = naming;
  const [moved, bassNote] = spellChord(chord, toShown, naming);
  const rootNote = moved ?? root;
  const name = nameWithNotes(chord, rootNote, bassNote, naming);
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

/** Draws one piece of a symbol. A chord with a root also adds its shape to `shapes`. */
function drawPiece(
  piece: Chord | Remark,
  naming: SymbolNaming,
  shapes: ChordShape[],
): SymbolPiece[] {
  const { notation, toShown, toSounding } = naming;
  if (piece.kind !== "chord") {
    const untransposed = piece.kind === "untransposed" && toShown % 12 !== 0;
    return [{ role: untransposed ? "untransposed" : "mark", text: piece.text }];
  }
  const shape = piece.root === null ? null : shapeOf(piece, piece.root, naming);
  if (shape) shapes.push(shape);
  if (notation.names === "nashville") return numberChord(piece, naming.key);
  const name: SymbolPiece = {
    role: "chord",
    text: shape?.name ?? nameChord(piece, toShown, naming),
  };
  if (toSounding === toShown || notation.part !== "both") return [name];
  return [name, { role: "sounding", text: ` ${nameChord(piece, toSounding, naming)}` }];
}

function drawSymbol(symbol: SongSymbol, naming: SymbolNaming): ChartSymbol {
  const { uses, unbracketed } = symbol;
  // The number in a later "Capo 4" follows the capo in force.
  const written: SongSymbol["pieces"] =
    symbol.capoMove === symbol.capo ? [{ kind: "mark", text: String(naming.fret) }] : symbol.pieces;
  const chordShapes: ChordShape[] = [];
  const pieces =
    written.length === 1
      ? drawPiece(written[0] as Chord | Remark, naming, chordShapes)
      : written.flatMap((piece) => drawPiece(piece, naming, chordShapes));
  return { text: textOf(pieces), pieces, chordShapes, uses, written: symbol, unbracketed };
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
  const move = parsed.openingMove;
  const opening = namingOf({ key: null, spellingKey: null, move, capo: 0 });
  let shifted = opening.toShown % 12 !== 0;
  const symbols = arrangement.symbols.map((symbol) => {
    const inOpeningKey =
      symbol.move === move && symbol.capo === 0 && !symbol.key && !symbol.spellingKey;
    const naming = inOpeningKey ? opening : namingOf(symbol);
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
