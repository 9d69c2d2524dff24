import type { Part } from "@/lib/music/notation";

/** A B♭ instrument sounds a tone below what it reads, and an E♭ instrument a major sixth below. */
const READS_ABOVE: Partial<Record<Part, number>> = { bb: 2, eb: 9 };

/** Whether the part's chords are shapes behind a capo. No other part shows a capo anywhere. */
export function usesCapo(part: Part): boolean {
  return part === "guitar" || part === "both";
}

export function isTransposingPart(part: Part): part is "bb" | "eb" {
  return part in READS_ABOVE;
}

/** The semitones from what sounds to what the part reads. */
export function partShift(part: Part, guitar: { capo: number; tunedDown: number }): number {
  return usesCapo(part) ? guitar.tunedDown - guitar.capo : (READS_ABOVE[part] ?? 0);
}
