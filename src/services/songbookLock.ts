import type { SongbookHolder } from "./songbookLock.types";

/** A phone runs one copy of the app, so the songbook is always its own. */
export async function claimSongbook(_holder: SongbookHolder): Promise<boolean> {
  return true;
}

export async function takeOverSongbook(): Promise<boolean> {
  return true;
}
