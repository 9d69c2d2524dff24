import { diffArrays } from "diff";
import { keyAndCapoOf, songKey } from "@/lib/chart/keyAndCapo";
import { capoOfText } from "@/lib/chart/reading";
import type { SetBreak, Setlist, SetlistEntry, SetlistItem } from "@/lib/model/setlist";
import { asClock, type SongFields } from "@/lib/model/song";
import { isSameKey, storedKey, type Key } from "@/lib/music/key";
import { adjustments, plainLines, sharedName } from "../descent/fingerprints";
import { groupBy } from "../groupBy";
import { playedAs, type Copies, type Copy } from "../playedEntry";

/** Of a song, of its marks, or of a setlist. An `item` is a song that only one of two setlists has. */
export type Aspect =
  | ("title" | "artist" | "originalKey" | "tempo" | "duration" | "text" | "reading")
  | ("key" | "capo" | "order" | "note" | "tags" | "timing" | "display")
  | ("name" | "venue" | "date" | "item" | "runningOrder" | "song" | "segue" | "break");

/** One thing that differs between the songbook's version and the file's. */
export interface Difference {
  aspect: Aspect;
  /** In a setlist, the title of the song that it is about. */
  song?: string;
  /** A key is a stored key, and "" is none. Both are "" where no short text can show them. */
  mine: string;
  theirs: string;
}

type Value = string | number | null;

/** Comparing texts that differ in more lines than this would take long, and tell nothing more. */
const MOST_CHANGED_LINES = 200;

function differ(aspect: Aspect, mine: Value, theirs: Value): Difference[] {
  return mine === theirs
    ? []
    : [{ aspect, mine: String(mine || ""), theirs: String(theirs || "") }];
}

function differUnseen(aspect: Aspect, mine: unknown, theirs: unknown): Difference[] {
  return JSON.stringify(mine) === JSON.stringify(theirs) ? [] : [{ aspect, mine: "", theirs: "" }];
}

function keysDiffer(aspect: Aspect, mine: Key | null, theirs: Key | null): Difference[] {
  if (isSameKey(mine, theirs)) return [];
  return differ(aspect, mine && storedKey(mine), theirs && storedKey(theirs));
}

/** A section's id holds its name and its first words, as in "chorus:2:row it home". */
function sectionNames(order: string[]): string {
  return order.map((id) => id.replace(/:.*:(.*)/, id.startsWith(":") ? "$1" : "")).join(", ");
}

function ordersDiffer(mine: string[], theirs: string[]): Difference[] {
  if (mine.join("\n") === theirs.join("\n")) return [];
  return [{ aspect: "order", mine: sectionNames(mine), theirs: sectionNames(theirs) }];
}

/** One difference for each run of changed lines. */
function linesDiffer(mine: string, theirs: string): Difference[] {
  const [old, now] = [plainLines(mine), plainLines(theirs)];
  const parts = diffArrays(old, now, { maxEditLength: MOST_CHANGED_LINES });
  if (!parts) return differ("text", mine, theirs);
  return parts.flatMap(({ added, removed, value }, at): Difference[] => {
    const [lines, next] = [value.join("\n"), parts[at + 1]];
    if (removed)
      return [{ aspect: "text", mine: lines, theirs: next?.added ? next.value.join("\n") : "" }];
    return added && !parts[at - 1]?.removed ? [{ aspect: "text", mine: "", theirs: lines }] : [];
  });
}

/** Of the text and the fields, which the band shares. */
export function songDifferences(mine: SongFields, theirs: SongFields): Difference[] {
  const clock = ({ durationSec }: SongFields): Value => durationSec && asClock(durationSec);
  const reading = (song: SongFields): unknown => [song.germanNames === true, capoOfText(song)];
  const lines = linesDiffer(mine.body, theirs.body);
  return [
    ...differ("title", mine.title, theirs.title),
    ...differ("artist", mine.artist, theirs.artist),
    ...keysDiffer("originalKey", songKey(mine), songKey(theirs)),
    ...differ("tempo", mine.tempoBpm, theirs.tempoBpm),
    ...differ("duration", clock(mine), clock(theirs)),
    ...(lines.length > 0 ? lines : differUnseen("reading", reading(mine), reading(theirs))),
  ];
}

/** Of the key and capo that the song opens in. */
export function keyAndCapoDifferences(mine: Copy, theirs: Copy): Difference[] {
  const old = keyAndCapoOf(mine.song, mine.remembered, null);
  const now = keyAndCapoOf(theirs.song, theirs.remembered, null);
  return [...keysDiffer("key", old.sounding, now.sounding), ...differ("capo", old.capo, now.capo)];
}

/** Of the player's own marks. */
export function marksDifferences(mine: Copy, theirs: Copy): Difference[] {
  const display = ({ remembered }: Copy): unknown =>
    adjustments({ ...remembered, transpose: 0, capo: null });
  return [
    ...keyAndCapoDifferences(mine, theirs),
    ...ordersDiffer(mine.song.order ?? [], theirs.song.order ?? []),
    ...differ("note", mine.song.note, theirs.song.note),
    ...differ("tags", mine.song.tags.join(", "), theirs.song.tags.join(", ")),
    ...differUnseen("timing", mine.song.timing, theirs.song.timing),
    ...differUnseen("display", display(mine), display(theirs)),
  ];
}

/** My item for each of theirs that has one: the one with its id, else the next that plays its song. */
export function pairItems(
  mine: SetlistItem[],
  theirs: SetlistItem[],
): Map<SetlistItem, SetlistItem> {
  const contentOf = (item: SetlistItem): string => (item.kind === "song" ? item.songId : item.name);
  const theirIds = new Set(theirs.map(({ id }) => id));
  const byId = groupBy(mine, ({ id }) => [id]);
  const others = groupBy(mine, (item) => (theirIds.has(item.id) ? [] : [contentOf(item)]));
  const pairs = new Map<SetlistItem, SetlistItem>();
  for (const item of theirs) {
    const match = (byId.get(item.id) ?? others.get(contentOf(item)))?.shift();
    if (match?.kind === item.kind) pairs.set(item, match);
  }
  return pairs;
}

function titleOf(item: SetlistItem, copies: Copies): string {
  if (item.kind === "break") return item.name;
  return copies(item.songId)?.song.title ?? item.missingTitle ?? "?";
}

/** A setlist, and the songs that it plays. */
export interface PlayedSetlist {
  setlist: Setlist;
  copies: Copies;
}

export function entryDifferences(
  [mine, myCopies]: [SetlistEntry, Copies],
  [theirs, theirCopies]: [SetlistEntry, Copies],
): Difference[] {
  const old = playedAs(mine, myCopies(mine.songId));
  const now = playedAs(theirs, theirCopies(theirs.songId));
  const song = titleOf(theirs, theirCopies);
  const swap: Difference = { aspect: "song", mine: titleOf(mine, myCopies), theirs: song };
  return [
    ...(mine.songId === theirs.songId ? [] : [swap]),
    ...keysDiffer("key", old.key, now.key),
    ...differ("capo", old.capo, now.capo),
    ...ordersDiffer(old.order, now.order),
    ...differ("note", mine.note, theirs.note),
    ...differUnseen("segue", mine.segue, theirs.segue),
  ].map((difference) => Object.assign(difference, { song }));
}

function breakText(item: SetBreak | undefined): string {
  return item ? [item.name, item.minutes && `${item.minutes}′`].filter(Boolean).join(" ") : "";
}

export function setlistDifferences(mine: PlayedSetlist, theirs: PlayedSetlist): Difference[] {
  const pairs = pairItems(mine.setlist.entries, theirs.setlist.entries);
  const paired = new Set(pairs.values());
  const changed = theirs.setlist.entries.flatMap((item): Difference[] => {
    const match = pairs.get(item);
    if (item.kind === "break") {
      const old = breakText(match?.kind === "break" ? match : undefined);
      return match && old === breakText(item)
        ? []
        : [{ aspect: "break", mine: old, theirs: breakText(item) }];
    }
    return match?.kind === "song"
      ? entryDifferences([match, mine.copies], [item, theirs.copies])
      : differ("item", "", titleOf(item, theirs.copies));
  });
  const dropped = mine.setlist.entries
    .filter((item) => !paired.has(item))
    .map((item): Difference =>
      item.kind === "break"
        ? { aspect: "break", mine: breakText(item), theirs: "" }
        : { aspect: "item", mine: titleOf(item, mine.copies), theirs: "" },
    );
  const idsOf = (items: SetlistItem[]): string[] => items.map(({ id }) => id);
  const kept = mine.setlist.entries.filter((item) => paired.has(item));
  return [
    ...differ("name", sharedName(mine.setlist), sharedName(theirs.setlist)),
    ...differ("venue", mine.setlist.venue, theirs.setlist.venue),
    ...differ("date", mine.setlist.date, theirs.setlist.date),
    ...changed,
    ...dropped,
    ...differUnseen("runningOrder", idsOf(kept), idsOf([...paired])),
  ];
}
