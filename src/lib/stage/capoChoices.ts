import { buildChart } from "@/lib/chart/buildChart";
import type { Chart, Grip, Notation } from "@/lib/chart/chart";
import { pitchInForce, type Pitch } from "@/lib/chart/pitch";
import { adviseCapo } from "@/lib/fingering/adviseCapo";
import type { Instrument } from "@/lib/settings/settings";
import { parsedOf } from "@/lib/song/parsedOf";
import type { SongFields } from "@/lib/song/song";
import { mainChords } from "./mainChords";

const CHORDS_SHOWN = 4;

/** What playing a song at one fret would be like. */
export interface CapoChoice {
  fret: number;
  pitch: Pitch;
  chords: Grip[];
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
export function capoChoices(song: SongFields, now: Pitch, player: Player): CapoChoice[] {
  const { notation, instrument, keepShapes } = player;
  const parsed = parsedOf(song);
  function played(transpose: number, capo: number): { pitch: Pitch; chart: Chart } {
    const pitch = pitchInForce(parsed, song, { transpose, capo }, null);
    return { pitch, chart: buildChart(parsed, song, pitch, notation) };
  }
  const advice = adviseCapo(played(now.shift, 0).chart.symbols, instrument);
  return advice.map(({ fret, barres, easiest }) => {
    const { pitch, chart } = played(now.shift + (keepShapes ? fret - now.capo : 0), fret);
    const chords = mainChords(chart.symbols, CHORDS_SHOWN);
    return keepShapes
      ? { fret, pitch, chords, barres: advice[now.capo]?.barres ?? 0, easiest: false }
      : { fret, pitch, chords, barres, easiest };
  });
}
