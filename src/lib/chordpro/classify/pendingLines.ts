import type { ClassifiedLine, TextLine } from "./classifiedLine";

/** A song's lines while they are being classified. Most are settled from the start, and no step visits those. */
export interface PendingLines {
  lines: ClassifiedLine[];
  /** The indexes of the lines that are lyrics, or were so when this list was made. */
  lyrics: number[];
}

export function pendingLinesOf(lines: ClassifiedLine[]): PendingLines {
  const lyrics: number[] = [];
  lines.forEach((line, index) => line.kind === "lyric" && lyrics.push(index));
  return { lines, lyrics };
}

export function forEachLyric(
  { lines, lyrics }: PendingLines,
  visit: (line: TextLine, index: number) => void,
): void {
  lyrics.forEach((index) => {
    const line = lines[index] as ClassifiedLine;
    if (line.kind === "lyric") visit(line, index);
  });
}

/**
 * Replaces each lyric with the lines that `revise` returns, or keeps it for null. No index moves
 * until the last lyric has been visited. What is passed in must not be used again.
 */
export function reviseLyrics(
  pending: PendingLines,
  revise: (line: TextLine, index: number) => ClassifiedLine[] | null,
): PendingLines {
  const { lines } = pending;
  const splits: ClassifiedLine[][] = [];
  forEachLyric(pending, (line, index) => {
    const parts = revise(line, index);
    if (parts?.length === 1) lines[index] = parts[0] as ClassifiedLine;
    else if (parts) splits[index] = parts;
  });
  if (splits.length === 0) return pending;
  const revised: ClassifiedLine[] = [];
  lines.forEach((line, index) => {
    const parts = splits[index];
    if (parts) revised.push(...parts);
    else revised.push(line);
  });
  return pendingLinesOf(revised);
}
