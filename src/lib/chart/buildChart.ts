import type { ParsedSong, SongSymbol } from "@/lib/chordpro/parsedSong";
import { fullSuffix, type Chord } from "@/lib/music/dialect";
import { keyOf, shiftKey } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { pitchOf, wrapOctave } from "@/lib/music/note";
import type { Chart, ChartSymbol, ChordShape, SymbolPiece } from "./chart";
import { capoLift, songKeyName, writtenKey, type ChartSource, type KeyAndCapo } from "./keyAndCapo";
import { nameChord, numberChord, type Naming } from "./nameChord";
import { isTransposingPart, partShift } from "./parts";

/** How far a written chord is from what sounds, and from what the part reads. */
interface Moves {
  sounding: number;
  shown: number;
}

/** Never seen: a song with a chord always has a key. */
const ANY_KEY = keyOf(0, false);

function shapeOf(
  chord: Chord,
  root: number,
  moves: Moves,
  name: string,
  soundsAs: string,
): ChordShape {
  return {
    root: wrapOctave(pitchOf(root) + moves.shown),
    bass: chord.bass === null ? null : wrapOctave(pitchOf(chord.bass) + moves.shown),
    suffix: fullSuffix(chord) + (chord.written.tail.length > 1 ? chord.written.tail : ""),
    name,
    soundsAs,
  };
}

function drawSymbol(symbol: SongSymbol, moves: Moves, naming: Naming): ChartSymbol {
  const { names, part } = naming.notation;
  const apart = moves.sounding !== moves.shown;
  const pieces: SymbolPiece[] = [];
  const chordShapes: ChordShape[] = [];
  for (const piece of symbol.pieces) {
    if (piece.kind !== "chord") {
      const untransposed = piece.kind === "untransposed" && moves.shown % 12 !== 0;
      pieces.push({ role: untransposed ? "untransposed" : "mark", text: piece.text });
      continue;
    }
    const name = nameChord(piece, moves.shown, naming);
    const soundsAs = apart ? nameChord(piece, moves.sounding, naming) : name;
    if (piece.root !== null) chordShapes.push(shapeOf(piece, piece.root, moves, name, soundsAs));
    if (names === "nashville") pieces.push(...numberChord(piece, naming.key));
    else {
      pieces.push({ role: "chord", text: name });
      if (apart && part === "both") pieces.push({ role: "sounding", text: ` ${soundsAs}` });
    }
  }
  let text = "";
  for (const piece of pieces) text += piece.text;
  return { text, pieces, chordShapes, uses: symbol.uses, bare: symbol.bare };
}

/** Names each distinct chord in the key and capo in force. The song's text is never rewritten. */
export function buildChart(
  parsed: ParsedSong,
  song: ChartSource,
  keyAndCapo: KeyAndCapo,
  notation: Notation,
): Chart {
  const { dialect } = parsed;
  const opening = keyAndCapo.original
    ? writtenKey(parsed, song.writtenChords, keyAndCapo.original)
    : ANY_KEY;
  const toSounding = capoLift(parsed, song.writtenChords) + keyAndCapo.shift;
  const toShown = toSounding + partShift(notation.part, keyAndCapo.capo);
  let shifted = (parsed.openingMove + toShown) % 12 !== 0;
  const symbols = parsed.symbols.map((symbol): ChartSymbol => {
    const key = symbol.key ?? opening;
    const sounding = symbol.move + toSounding;
    const shown = symbol.move + toShown;
    shifted ||= shown % 12 !== 0;
    if (symbol.pieces.length > 0)
      return drawSymbol(symbol, { sounding, shown }, { key, dialect, notation });
    const announced = isTransposingPart(notation.part) ? shown : sounding;
    const text = songKeyName(parsed, shiftKey(key, announced), notation);
    return { text, pieces: [{ role: "chord", text }], chordShapes: [], uses: 0 };
  });
  return { lines: parsed.lines, symbols, shifted, fingerings: parsed.fingerings };
}
