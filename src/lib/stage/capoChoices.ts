import { buildChart } from "@/lib/chart/buildChart";
import type { Chart, ChordShape } from "@/lib/chart/chart";
import { resolveKeyAndCapo, type KeyAndCapo } from "@/lib/chart/keyAndCapo";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { adviseCapo } from "@/lib/fingering/adviseCapo";
import type { Instrument } from "@/lib/model/settings";
import type { SongFields } from "@/lib/model/song";
import type { Notation } from "@/lib/music/notation";
import { mainChords } from "./mainChords";

const CHORDS_SHOWN = 4;

/** What playing a song at one fret would be like. */
export interface CapoChoice {
  fret: number;
  keyAndCapo: KeyAndCapo;
  chords: ChordShape[];
  barres: number;
  easiest: boolean;
}

interface Player {
  notation: Notation;
  instrument: Instrument;
  /** The capo moves the pitch, and the fingers stay as they are. */
  keepShapes: boolean;
}

/** All twelve frets for a song that is now played at `now`. */
export function capoChoices(song: SongFields, now: KeyAndCapo, player: Player): CapoChoice[] {
  const { notation, instrument, keepShapes } = player;
  const parsed = parsedOf(song);
  function played(transpose: number, capo: number): { keyAndCapo: KeyAndCapo; chart: Chart } {
    const keyAndCapo = resolveKeyAndCapo(parsed, song, { transpose, capo }, null);
    return { keyAndCapo, chart: buildChart(parsed, song, keyAndCapo, notation) };
  }
  const advice = adviseCapo(played(now.shift, 0).chart.symbols, instrument);
  return advice.map(({ fret, barres, easiest }) => {
    const { keyAndCapo, chart } = played(now.shift + (keepShapes ? fret - now.capo : 0), fret);
    const chords = mainChords(chart.symbols, CHORDS_SHOWN);
    return keepShapes
      ? { fret, keyAndCapo, chords, barres: advice[now.capo]?.barres ?? 0, easiest: false }
      : { fret, keyAndCapo, chords, barres, easiest };
  });
}
