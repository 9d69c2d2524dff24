import { shapeOf, symbolNamer } from "@/lib/chart/buildChart";
import type { ChordShape } from "@/lib/chart/chart";
import { keyAndCapoOf, type KeyAndCapo } from "@/lib/chart/keyAndCapo";
import { orderInForce, type SongInKey } from "@/lib/chart/songInKey";
import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongSymbol } from "@/lib/chordpro/parsedSong";
import type { SongFields } from "@/lib/model/song";
import type { Chord } from "@/lib/music/dialect";
import type { Note } from "@/lib/music/note";
import type { UsedChord } from "./adviseCapo";

const CHORDS_SHOWN = 4;

/** What playing a song at one fret would be like. */
export interface CapoChoice {
  fret: number;
  keyAndCapo: KeyAndCapo;
  /** The shapes of the chords that the song uses most. */
  chords: ChordShape[];
}

/** A chord that the song plays, as it is fingered with no capo in the tuning in force, and where the text first has it. */
export interface ChordWithoutCapo extends UsedChord {
  symbol: SongSymbol;
  chord: Chord;
  writtenRoot: Note;
}

/** The song's different chords, the commonest first. */
export function chordsWithoutCapo(songInKey: SongInKey<SongFields>): ChordWithoutCapo[] {
  const { song, keyAndCapo, notation } = songInKey;
  const parsed = parsedOf(song);
  const namingOf = symbolNamer(
    parsed,
    song,
    { ...keyAndCapo, capo: 0 },
    { ...notation, part: "guitar" },
  );
  const byName = new Map<string, ChordWithoutCapo>();
  for (const symbol of arrangeSong(parsed, orderInForce(songInKey)).symbols) {
    for (const chord of symbol.uses > 0 ? symbol.pieces : []) {
      if (chord.kind !== "chord" || chord.root === null) continue;
      // A capo that moves later in the song changes no shape.
      const naming = namingOf({ ...symbol, move: symbol.move - symbol.capo, capo: 0 });
      const { name, root, bass, suffix } = shapeOf(chord, chord.root, naming);
      const known = byName.get(name) ?? {
        root,
        bass,
        suffix,
        symbol,
        chord,
        writtenRoot: chord.root,
        uses: 0,
      };
      known.uses += symbol.uses;
      byName.set(name, known);
    }
  }
  return [...byName.values()].sort((one, other) => other.uses - one.uses);
}

/** With `keepShapes` the capo moves the pitch, and the fingers stay as they are. */
export function capoChoice(
  { song, keyAndCapo: now, notation }: SongInKey<SongFields>,
  played: ChordWithoutCapo[],
  fret: number,
  keepShapes = false,
): CapoChoice {
  const transpose = now.shift + (keepShapes ? fret - now.capo : 0);
  const keyAndCapo = keyAndCapoOf(song, { transpose, capo: fret }, null, now.tunedDown);
  const namingOf = symbolNamer(parsedOf(song), song, keyAndCapo, notation);
  const chords = played
    .slice(0, CHORDS_SHOWN)
    .map(({ chord, writtenRoot, symbol }) => shapeOf(chord, writtenRoot, namingOf(symbol)));
  return { fret, keyAndCapo, chords };
}
