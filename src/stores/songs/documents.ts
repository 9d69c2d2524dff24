import { KINDS } from "@/lib/model/change";
import { SAMPLE_SONG_ID, songSchema, type Song } from "@/lib/model/song";
import { insertSorted, songOrderIn, summarise, type SongSummary } from "@/lib/songbook/summary";
import { upgradeSong } from "@/lib/transfer/upgrade/upgradeSong";
import { createPacer } from "@/services/pacing";
import { indexRemoval } from "@/services/songIndex";
import { songRoom } from "@/stores/entitlement";
import { documentKind, type DocumentKind } from "@/stores/saving/documentKind";
import type { Records } from "@/stores/saving/kinds";
import { summaryOf, useSongs } from "./state";

const summariesMade = new WeakMap<Song, SongSummary>();

/** A text that the reader fails on still has its row, so that the song can be opened and mended. */
function summariseAnyway(song: Song): SongSummary {
  try {
    return summarise(song);
  } catch {
    return summarise({ ...song, body: "" });
  }
}

/** It is worked out once for each version of a song. */
export function summaryFor(song: Song): SongSummary {
  const summary = summariesMade.get(song) ?? summariseAnyway(song);
  summariesMade.set(song, summary);
  return summary;
}

async function prepare(records: Records<Song>): Promise<void> {
  const pace = createPacer();
  for (const song of records.values()) {
    if (song) summaryFor(song);
    await pace();
  }
}

function show(records: Records<Song>): void {
  const state = useSongs.getState();
  const summaries = state.summaries.filter(({ id }) => !records.has(id));
  const unreadable = state.unreadable.filter(({ id }) => !records.has(id));
  const opened = new Map(state.opened);
  const order = songOrderIn(state.language);
  for (const [id, song] of records) {
    if (!song) opened.delete(id);
    else if (opened.has(id)) opened.set(id, song);
    if (song && id !== SAMPLE_SONG_ID) insertSorted(summaries, summaryFor(song), order);
  }
  useSongs.setState({ summaries, unreadable, opened });
}

/** The one place of the free limit. A song that takes the place of a damaged one is not new. */
function isOverLimit(records: Records<Song>): boolean {
  const { summaries, unreadable } = useSongs.getState();
  const known = new Set([SAMPLE_SONG_ID, ...unreadable.map(({ id }) => id)]);
  const added = [...records].filter(([id, song]) => song && !summaryOf(id) && !known.has(id));
  return added.length > songRoom(summaries.length);
}

export const songDocuments: DocumentKind<Song> = documentKind({
  folder: KINDS.song,
  schema: songSchema,
  upgrade: (data, format) => upgradeSong({ format, data }).song,
  alongside: indexRemoval,
  current: (id) =>
    useSongs.getState().opened.get(id) ??
    songDocuments.readAll([id]).then(({ documents }) => documents[0]),
  prepare,
  show,
  isOverLimit,
});
