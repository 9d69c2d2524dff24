import { isSameKey, shiftKey, type Key } from "@/lib/music/key";
import type { Draft } from "./draft";
import type { ChartLine } from "./lines";
import type { SongSymbol } from "./parsedSong";

/** A key is announced where it differs from the one before, and chords follow in it. */
function dropIdleKeys({ lines, table }: Draft, symbols: SongSymbol[], opening: Key): ChartLine[] {
  let heard = shiftKey(opening, table.parts[0]?.transpose ?? 0);
  const unplayed = table.partHasChords ? -1 : table.part.firstSymbol;
  return lines.filter(({ kind, segments }) => {
    const index = kind === "key" ? segments[0]?.symbol : undefined;
    if (index === undefined) return true;
    const { key, move } = symbols[index] as SongSymbol;
    const before = heard;
    heard = shiftKey(key ?? opening, move);
    return !isSameKey(before, heard) && index !== unplayed;
  });
}

/** Drops the key changes that change nothing, the empty lines, and the gaps that part nothing. */
export function tidyLines(draft: Draft, symbols: SongSymbol[], opening: Key | null): ChartLine[] {
  const lines =
    draft.table.parts.length > 1 && opening ? dropIdleKeys(draft, symbols, opening) : draft.lines;
  const kept: ChartLine[] = [];
  let afterGap = true;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as ChartLine;
    if (line.kind === "gap" ? afterGap : line.segments.length === 0 && line.section === null)
      continue;
    afterGap = line.kind === "gap";
    kept.push(line);
  }
  if (afterGap) kept.pop();
  return kept;
}
