import type { TextDetails } from "@/lib/chordpro/parsedSong";

const BARS = 2;
const TIME_SIGNATURE = /^([2-9]|1[0-2]) ?\/ ?[248]$/;

export interface CountIn {
  bpm: number;
  /** In one bar. */
  beats: number;
}

/** 3 for a song that states "3/4", and 4 for one that states no time. */
export function beatsInBar({ others }: TextDetails): number {
  const [stated = 4] = others.flatMap(({ value }) => TIME_SIGNATURE.exec(value)?.[1] ?? []);
  return Number(stated);
}

interface Count {
  /** From 1 in each bar. */
  beat: number;
  /** It is the first half of the beat. */
  onBeat: boolean;
  changesAt: number;
}

/** The count some whole milliseconds after its start, or null once it is over. */
export function countInAt({ bpm, beats }: CountIn, elapsed: number): Count | null {
  const halves = Math.floor((elapsed * bpm) / 30_000);
  if (halves >= 2 * BARS * beats) return null;
  return {
    beat: (Math.floor(halves / 2) % beats) + 1,
    onBeat: halves % 2 === 0,
    changesAt: Math.ceil(((halves + 1) * 30_000) / bpm),
  };
}
