import { songEntries, type SetBreak, type SetlistEntry, type SetlistItem } from "./setlist";

/** The songs between two breaks. */
export interface SongSet {
  /** From 1. */
  number: number;
  entries: SetlistEntry[];
  /** Only the first set can have any: the breaks that open the running order. */
  breaksBefore: SetBreak[];
  /** The breaks between this set and the next. */
  breaksAfter: SetBreak[];
}

/** Divides a running order at its breaks. Two breaks in a row, or one at either end, make no empty set. */
export function divideIntoSets(items: SetlistItem[]): SongSet[] {
  const sets: SongSet[] = [];
  const openingBreaks: SetBreak[] = [];
  for (const item of items) {
    const last = sets.at(-1);
    if (item.kind === "break") (last?.breaksAfter ?? openingBreaks).push(item);
    else if (last?.breaksAfter.length === 0) last.entries.push(item);
    else {
      const breaksBefore = last ? [] : openingBreaks;
      sets.push({ number: sets.length + 1, entries: [item], breaksBefore, breaksAfter: [] });
    }
  }
  return sets;
}

/** Each entry's number by its id. Numbers start at 1, run through the night and count songs only. */
export function songNumbers(items: SetlistItem[]): Map<string, number> {
  return new Map(songEntries(items).map(({ id }, index) => [id, index + 1]));
}

/** Whether the item at `index` runs straight on. Nothing does into a break, or past the last song. */
export function seguesOn(items: SetlistItem[], index: number): boolean {
  const item = items[index];
  return item?.kind === "song" && item.segue && items[index + 1]?.kind === "song";
}

export interface PlayingTime {
  /** Rounded, and at least 1 when any song has a duration. */
  minutes: number;
  /** How many songs have no duration, and so are not in `minutes`. */
  untimed: number;
}

/** Adds up durations in seconds: 200, 190 and null give 7 minutes and 1 untimed. */
export function playingTime(durations: (number | null)[]): PlayingTime {
  const seconds = durations.reduce<number>((sum, duration) => sum + (duration ?? 0), 0);
  return {
    minutes: seconds === 0 ? 0 : Math.max(1, Math.round(seconds / 60)),
    untimed: durations.filter((duration) => duration === null).length,
  };
}
