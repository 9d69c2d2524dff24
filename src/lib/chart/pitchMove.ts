import { parsedOf } from "@/lib/chordpro/parsedOf";
import { pitchOf, wrapOctave } from "@/lib/music/note";
import { songKey, type ChartSource } from "./keyAndCapo";
import { liftOfText } from "./reading";

/** A major chord is its root's pitch class, and a minor chord is 12 more. */
type Triad = number;

const EVERY_MOVE = Array.from({ length: 12 }, (_, semitones) => semitones);

function raised(triad: Triad, semitones: number): Triad {
  return wrapOctave(triad + semitones) + (triad < 12 ? 0 : 12);
}

/** The written chords, in order, under the syllables that they stand on. Numbers have no pitch. */
function chordsBySyllable(song: ChartSource): Map<string, Triad[]> {
  const { sections, symbols, dialect } = parsedOf(song);
  const chords = new Map<string, Triad[]>();
  if (dialect.numbers) return chords;
  const segments = sections.flatMap(({ lines }) => lines).flatMap((line) => line.segments);
  for (const { symbol, text } of segments) {
    for (const piece of symbols[symbol]?.pieces ?? []) {
      if (piece.kind !== "chord" || piece.root === null) continue;
      const triads = chords.get(text.trim()) ?? [];
      triads.push(pitchOf(piece.root) + (piece.quality === "minor" ? 12 : 0));
      chords.set(text.trim(), triads);
    }
  }
  return chords;
}

/**
 * How far the chords were rewritten, or null if either text has none. A move counts by the chords
 * that the texts then share, and by those that stand on the same syllable. So G C D to A D E is 2.
 * G C D to G A D is 0, although G C D raised by 7 has those chords too.
 */
function writtenMove(before: ChartSource, after: ChartSource): number | null {
  const [old, now] = [chordsBySyllable(before), chordsBySyllable(after)];
  if (old.size === 0 || now.size === 0) return null;
  const oldTriads = [...new Set([...old.values()].flat())];
  const newTriads = new Set([...now.values()].flat());
  const changes = new Map<string, [Triad, Triad]>();
  old.forEach((triads, syllable) => {
    const others = now.get(syllable);
    if (others?.length !== triads.length) return;
    triads.forEach((from, at) => changes.set(`${from} ${others[at]}`, [from, others[at] as Triad]));
  });
  const shared = (move: number): number =>
    oldTriads.filter((triad) => newTriads.has(raised(triad, move))).length /
    Math.min(oldTriads.length, newTriads.size);
  const inPlace = (move: number): number =>
    [...changes.values()].filter(([from, to]) => raised(from, move) === to).length /
    (changes.size || 1);
  const likeness = (move: number): number => shared(move) + inPlace(move);
  return EVERY_MOVE.filter(
    (move) => shared(move) > shared(0) || (likeness(move) === 2 && old.size === now.size),
  ).reduce((best, move) => (likeness(move) > likeness(best) ? move : best), 0);
}

/** With no chords to compare, a song's key gives its pitch. Em is G's, unless the chart's 1 is minor. */
function pitchByKey(song: ChartSource): number | null {
  const key = songKey(song);
  const countsFromMajor = (parsedOf(song).dialect.numbers ?? "major") === "major";
  return key && key.pitch + (key.minor || !countsFromMajor ? 3 : 0);
}

/** The semitones, up to whole octaves, by which one version of a song sounds above another. */
export function pitchMove(before: ChartSource, after: ChartSource): number {
  // A restore compares each song with itself, once for each of its entries.
  const isSame = (["body", "germanNames", "key"] as const).every(
    (name) => before[name] === after[name],
  );
  const written = isSame ? 0 : writtenMove(before, after);
  if (written !== null) return written + liftOfText(after) - liftOfText(before);
  const [from, to] = [pitchByKey(before), pitchByKey(after)];
  return from === null || to === null ? 0 : to - from;
}
