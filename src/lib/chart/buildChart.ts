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
import { nameChord, nameWithNotes, numberChord, spellNote, type Naming } from "./nameChord";
import { isTransposingPart, partShift } from "./parts";
import { liftOfText } from "./reading";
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
  keyAndCapo: KeyAndCapo,
  notation: Notation,
): (symbol: Pick<SongSymbol, "key" | "spellingKey" | "move">) => SymbolNaming {
  const { original, shift } = keyAndCapo;
  const opening = original ? keyAsWritten(song, original) : ANY_KEY;
  // Each symbol's move includes the opening `{transpose}`, for which the stored reading stands in.
  const toSounding = liftOfText(song) - parsed.openingMove + shift;
  const toShown = toSounding + partShift(notation.part, keyAndCapo);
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
  const { pieces: written, uses, unbracketed } = symbol;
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
  const opening = namingOf({ key: null, spellingKey: null, move });
  let shifted = opening.toShown % 12 !== 0;
  const symbols = arrangement.symbols.map((symbol) => {
    const inOpeningKey = symbol.move === move && !symbol.key && !symbol.spellingKey;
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
