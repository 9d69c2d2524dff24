import type { Deleted } from "./deleted";
import type { PerfState } from "./perfState";
import type { Setlist } from "./setlist";
import type { Song } from "./song";

/** One record to put or, when `value` is undefined, to remove. */
export interface Write {
  /** The folder of a document, or the key of a preference. */
  kind: string;
  id: string;
  value: unknown;
}

/** It happens whole or not at all. Of two writes to one record, the later one counts. */
export type Change = Write[];

export const KINDS = {
  song: "songs",
  remembered: "perfStates",
  setlist: "setlists",
  deletedSong: "deleted-songs",
  deletedSetlist: "deleted-setlists",
  setInPlay: "setInPlay",
} as const;

export function putSong(song: Song): Write {
  return { kind: KINDS.song, id: song.id, value: song };
}

export function removeSong(id: string): Write {
  return { kind: KINDS.song, id, value: undefined };
}

export function putRemembered(songId: string, state: PerfState): Write {
  return { kind: KINDS.remembered, id: songId, value: state };
}

export function removeRemembered(songId: string): Write {
  return { kind: KINDS.remembered, id: songId, value: undefined };
}

export function putSetlist(setlist: Setlist): Write {
  return { kind: KINDS.setlist, id: setlist.id, value: setlist };
}

export function removeSetlist(id: string): Write {
  return { kind: KINDS.setlist, id, value: undefined };
}

export function putDeleted(item: Deleted): Write {
  const kind = "song" in item ? KINDS.deletedSong : KINDS.deletedSetlist;
  return { kind, id: item.id, value: item };
}

export function removeDeleted(item: Deleted): Write {
  return { ...putDeleted(item), value: undefined };
}
