/** A distance in semitones as musicians write it: +2, −3 or 0. */
export function signed(semitones: number): string {
  return semitones > 0 ? `+${semitones}` : String(semitones).replace("-", "−");
}
