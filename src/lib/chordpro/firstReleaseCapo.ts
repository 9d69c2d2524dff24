import { readSong } from "./readSong";

/** The fret that the first release took from a song's text, or 0. Stored songs were saved with it. */
export function firstReleaseCapo(body: string): number {
  return readSong(body, null).fields.capo ?? 0;
}
