import * as v from "valibot";
import { putRemembered, putSetlist, putSong, type Change } from "@/lib/model/change";
import { FORMAT, upgradeSetlist, type Stored } from "@/lib/model/migrations";
import type { PerfState } from "@/lib/model/perfState";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import { changeEntries } from "@/lib/model/songbook";
import { groupBy } from "../groupBy";
import { upgradeSong } from "./upgradeSong";

const storedSchema = v.object({ format: v.number(), data: v.unknown() });

/** What is kept about a song while it, or a setlist that may play it, cannot be read. */
export const leftOverSchema = v.object({
  song: v.optional(storedSchema),
  remembered: v.optional(storedSchema),
  indexed: v.optional(storedSchema),
  noted: v.optional(v.unknown()),
  /** By id, the formats of the entries that were saved again without their song. */
  entryFormats: v.record(v.string(), v.number()),
});

type LeftOver = v.InferOutput<typeof leftOverSchema>;

/** What is on the device. A document that cannot be read is null. */
export interface StoredSongbook {
  songs: Map<string, Stored | null>;
  setlists: Map<string, Stored | null>;
  remembered: Stored<Record<string, PerfState>>;
  indexed: Map<string, Stored>;
  noted: Record<string, unknown>;
  leftOver: Record<string, LeftOver>;
}

function unlessDamaged<T>(read: () => T): T | null {
  try {
    return read();
  } catch {
    return null;
  }
}

function readableSetlists({ setlists }: StoredSongbook): Stored<Setlist>[] {
  return [...setlists].flatMap(([id, stored]) => {
    if (!stored || stored.format > FORMAT) return [];
    const data = unlessDamaged(() => upgradeSetlist(stored.data, stored.format));
    return data?.id === id ? [{ format: stored.format, data }] : [];
  });
}

function entriesBySong(
  setlists: Stored<Setlist>[],
  leftOver: StoredSongbook["leftOver"],
): Map<string, Stored<SetlistEntry>[]> {
  const entries = setlists.flatMap(({ format, data: setlist }) =>
    songEntries(setlist.entries).map((data) => ({
      format: leftOver[data.songId]?.entryFormats[data.id] ?? format,
      data,
    })),
  );
  return groupBy(entries, ({ data }) => [data.songId]);
}

/**
 * The change that brings every song, remembered state and setlist into today's format. What cannot
 * be read is left alone, and `leftOver` holds what a later run needs to upgrade it in the same way.
 */
export function upgradeSongbook(book: StoredSongbook): Pick<StoredSongbook, "leftOver"> & {
  change: Change;
} {
  const setlists = readableSetlists(book);
  const lacksASetlist = setlists.length < book.setlists.size;
  const allEntries = entriesBySong(setlists, book.leftOver);
  const upgradedEntries = new Map<SetlistEntry, SetlistEntry | undefined>();
  const change = setlists
    .filter(({ format }) => format < FORMAT)
    .map(({ data }) => putSetlist(data));
  const leftOver: StoredSongbook["leftOver"] = {};

  for (const [id, stored] of book.songs) {
    const state = book.remembered.data[id];
    const { song: kept, ...beside } = book.leftOver[id] ?? {
      song: undefined,
      remembered: state && { format: book.remembered.format, data: state },
      indexed: book.indexed.get(id),
      noted: book.noted[id],
    };
    const isUpgraded = stored !== null && stored.format >= FORMAT;
    const song = isUpgraded ? kept : stored;
    if (isUpgraded && !song) continue;
    const entries = allEntries.get(id) ?? [];
    const upgraded = song && unlessDamaged(() => upgradeSong(song, { ...beside, entries }));
    if (!song || upgraded?.song.id !== id) {
      const formats = entries.map(({ format, data }) => [data.id, format]);
      leftOver[id] = { ...beside, entryFormats: Object.fromEntries(formats) };
      continue;
    }
    entries.forEach(({ data }, index) => upgradedEntries.set(data, upgraded.entries[index]));
    // Only the entries of format 1 depend on their songs.
    if (lacksASetlist && (song.format === 1 || beside.noted))
      leftOver[id] = { ...beside, song, entryFormats: {} };
    if (isUpgraded) continue;
    change.push(putSong(upgraded.song));
    if (state) change.push(putRemembered(id, upgraded.remembered));
  }

  const places = { setlists: setlists.map(({ data }) => data), deletedSetlists: [], requests: [] };
  const entries = changeEntries(places, (entry) => upgradedEntries.get(entry) ?? entry);
  return { change: [...change, ...entries], leftOver };
}

/** Upgrades a record that holds a song outside the songbook, such as a deleted one. */
export function withUpgradedSong(data: unknown, format: number): unknown {
  const record = v.parse(v.looseObject({}), data);
  return { ...record, song: upgradeSong({ format, data: record.song }).song };
}
