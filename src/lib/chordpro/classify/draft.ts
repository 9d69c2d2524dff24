import type { ClassifiedLine, TextLine } from "./classifiedLine";

/** A song's lines while they are being classified. Most are settled from the start, and no step visits those. */
export interface Draft {
  lines: ClassifiedLine[];
  /** The indexes of the lines that are lyrics, or were so when the draft was made. */
  lyrics: number[];
}

export function draftOf(lines: ClassifiedLine[]): Draft {
  const lyrics: number[] = [];
  lines.forEach((line, index) => line.kind === "lyric" && lyrics.push(index));
  return { lines, lyrics };
}

export function forEachLyric(
  { lines, lyrics }: Draft,
  visit: (line: TextLine, index: number) => void,
): void {
  lyrics.forEach((index) => {
    const line = lines[index] as ClassifiedLine;
    if (line.kind === "lyric") visit(line, index);
  });
}

/**
 * Replaces each lyric with the lines that `revise` returns, or keeps it for null. No index moves
 * until the last lyric has been visited. The draft that is passed in must not be used again.
 */
export function reviseLyrics(
  draft: Draft,
  revise: (line: TextLine, index: number) => ClassifiedLine[] | null,
): Draft {
  const { lines } = draft;
  const splits: ClassifiedLine[][] = [];
  forEachLyric(draft, (line, index) => {
    const parts = revise(line, index);
    if (parts?.length === 1) lines[index] = parts[0] as ClassifiedLine;
    else if (parts) splits[index] = parts;
  });
  if (splits.length === 0) return draft;
  const revised: ClassifiedLine[] = [];
  lines.forEach((line, index) => {
    const parts = splits[index];
    if (parts) revised.push(...parts);
    else revised.push(line);
  });
  return draftOf(revised);
}
