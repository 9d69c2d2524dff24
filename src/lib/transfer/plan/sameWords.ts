import { textOf } from "@/lib/chordpro/lines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { foldForSearch } from "@/lib/language/search";
import type { SongFields } from "@/lib/model/song";

/** Runs of letters are compared, and not words, since Japanese has no spaces. */
const RUN_LENGTH = 5;
/** Of the shorter song's runs, so that a version with one more verse is still the same song. */
const LEAST_SHARED = 0.5;

function letterRuns(song: SongFields): Set<string> {
  const lines = parsedOf(song).sections.flatMap((section) => section.lines);
  const sung = lines.filter(({ kind }) => kind === "sung").map(({ segments }) => textOf(segments));
  const letters = foldForSearch(sung.join("")).replace(/\s/g, "");
  const runs = new Set([letters.slice(0, RUN_LENGTH)]);
  for (let end = RUN_LENGTH + 1; end <= letters.length; end++)
    runs.add(letters.slice(end - RUN_LENGTH, end));
  return runs;
}

/** Whether two songs have mostly the same words, whatever their chords. */
export function haveSameWords(one: SongFields, other: SongFields): boolean {
  if (one.body === other.body) return true;
  const [first, second] = [letterRuns(one), letterRuns(other)];
  const shared = [...first].filter((run) => second.has(run)).length;
  return shared >= LEAST_SHARED * Math.min(first.size, second.size);
}
