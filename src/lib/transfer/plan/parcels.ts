import type { FoundSetlist, FoundSong, Parcel } from "./plan";

/** Loose songs are saved this many at a time: few writes, and their readings are still at hand. */
const LOOSE_SONGS = 200;

export interface Packer {
  /** Returns the parcel that is complete without this item, if one is. */
  add(item: FoundSong | FoundSetlist): Parcel | null;
  /** Says that a picked file has been read, since the next may have the same name. */
  endFile(): void;
  /** The parcels that are left once every file has been read. */
  rest(): Parcel[];
}

/**
 * Sorts what an import reads into parcels. The songs and setlists of an export, or of a SongbookPro
 * file, stay together. Sets that name songs by their files come last, once all of those are in. The
 * songs that the free limit has no room for are saved as one document, and so make one parcel.
 */
export function createPacker(hasRoom = (): boolean => true): Packer {
  let open: Parcel = { songs: [], setlists: [] };
  let isBound = false;
  let lastFile = "";
  const last: Parcel = { songs: [], setlists: [] };
  const holdsSomething = ({ songs, setlists }: Parcel): boolean =>
    songs.length + setlists.length > 0;
  return {
    add(item) {
      if ("setlist" in item && item.namesFiles) {
        last.setlists.push(item);
        return null;
      }
      const binds = "setlist" in item || item.ref !== undefined || item.purpose !== undefined;
      const closes =
        isBound || binds ? item.file !== lastFile : open.songs.length >= LOOSE_SONGS && hasRoom();
      const closed = closes ? open : null;
      if (closes) [open, isBound] = [{ songs: [], setlists: [] }, false];
      if ("setlist" in item) open.setlists.push(item);
      else open.songs.push(item);
      isBound ||= binds;
      lastFile = item.file;
      return closed && holdsSomething(closed) ? closed : null;
    },
    endFile: () => void (lastFile = ""),
    rest: () => [open, last].filter(holdsSomething),
  };
}
