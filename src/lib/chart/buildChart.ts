import type { ParsedSong, SongSymbol } from "@/lib/chordpro/parsedSong";
import { fullSuffix, type Chord } from "@/lib/music/dialect";
import { keyOf, shiftKey } from "@/lib/music/key";
import { pitchOf, wrapOctave } from "@/lib/music/note";
import type { Chart, ChartSymbol, Grip, Notation, SymbolPiece } from "./chart";
import { nameChord, numberChord, type Naming } from "./nameChord";
import { capoLift, songKeyName, writtenKey, type ChartSource, type Pitch } from "./pitch";

/** How far a written chord is from what sounds, from what is fingered, and from what is shown. */
interface Moves {
  sounding: number;
  shape: number;
  shown: number;
}

/** Never seen: a song with a chord always has a key. */
const ANY_KEY = keyOf(0, false);

function gripOf(chord: Chord, root: number, moves: Moves, name: string, soundsAs: string): Grip {
  return {
    root: wrapOctave(pitchOf(root) + moves.shape),
    bass: chord.bass === null ? null : wrapOctave(pitchOf(chord.bass) + moves.shape),
    suffix: fullSuffix(chord) + (chord.written.tail.length > 1 ? chord.written.tail : ""),
    name,
    soundsAs,
  };
}

function drawSymbol(symbol: SongSymbol, moves: Moves, naming: Naming): ChartSymbol {
  const { names, capoDisplay } = naming.notation;
  const capoOn = moves.sounding !== moves.shape;
  const pieces: SymbolPiece[] = [];
  const grips: Grip[] = [];
  for (const piece of symbol.pieces) {
    if (piece.kind !== "chord") {
      const stuck = piece.kind === "stuck" && moves.shown % 12 !== 0;
      pieces.push({ role: stuck ? "stuck" : "mark", text: piece.text });
      continue;
    }
    const name = nameChord(piece, moves.shape, naming);
    const soundsAs = capoOn ? nameChord(piece, moves.sounding, naming) : name;
    if (piece.root !== null) grips.push(gripOf(piece, piece.root, moves, name, soundsAs));
    if (names === "nashville") pieces.push(...numberChord(piece, naming.key));
    else {
      pieces.push({ role: "chord", text: capoDisplay === "sounding" ? soundsAs : name });
      if (capoOn && capoDisplay === "both") pieces.push({ role: "sounding", text: ` ${soundsAs}` });
    }
  }
  let text = "";
  for (const piece of pieces) text += piece.text;
  return { text, pieces, grips, uses: symbol.uses, bare: symbol.bare };
}

/** Names each distinct chord in the key and capo in force. The song's text is never rewritten. */
export function buildChart(
  parsed: ParsedSong,
  song: ChartSource,
  pitch: Pitch,
  notation: Notation,
): Chart {
  const { dialect } = parsed;
  const opening = pitch.original ? writtenKey(parsed, song.writtenChords, pitch.original) : ANY_KEY;
  const toSounding = capoLift(parsed, song.writtenChords) + pitch.shift;
  const toShown = notation.capoDisplay === "sounding" ? toSounding : toSounding - pitch.capo;
  let shifted = (parsed.openingMove + toShown) % 12 !== 0;
  const symbols = parsed.symbols.map((symbol): ChartSymbol => {
    const key = symbol.key ?? opening;
    const sounding = symbol.move + toSounding;
    const shown = symbol.move + toShown;
    shifted ||= shown % 12 !== 0;
    if (symbol.pieces.length > 0) {
      return drawSymbol(
        symbol,
        { sounding, shape: sounding - pitch.capo, shown },
        { key, dialect, notation },
      );
    }
    const text = songKeyName(parsed, shiftKey(key, sounding), notation);
    return { text, pieces: [{ role: "chord", text }], grips: [], uses: 0 };
  });
  return { lines: parsed.lines, symbols, shifted, fingerings: parsed.fingerings };
}
