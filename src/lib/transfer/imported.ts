import type { PerfState } from "@/lib/model/perfState";
import type { SetBreak, Setlist, SetlistEntry } from "@/lib/model/setlist";
import type { Song, SongFields } from "@/lib/model/song";
import type { ImportFailure } from "./importFailure";

/** Why the app wrote a file: to bring a songbook back, or to give a set or song to someone else. */
export type ExportPurpose = "backup" | "sent";

export interface ImportedSong {
  song: SongFields;
  /** The text names a capo, so the summary says how its chords were read. */
  namesCapo: boolean;
  /** What the setlists of the same file call this song, in their entries' `songId`. */
  ref?: string;
  /** What the file remembers about playing it, such as a transpose. */
  remembered?: Partial<PerfState>;
  /** Set for a song that this app exported. */
  purpose?: ExportPurpose;
  /** The song as it was stored. The first release exported none. */
  stored?: Song;
}

export interface ImportedEntry extends SetlistEntry {
  /**
   * The key that must be heard, as a stored key such as "Em". The import works out the override
   * from it, whatever the song's key and remembered transpose are on this device.
   */
  soundsIn?: string | null;
}

export interface ImportedSetlist {
  /** An item's `id` may be any text, unless the setlist is `stored`. */
  setlist: Pick<Setlist, "name" | "venue" | "date"> & { entries: (ImportedEntry | SetBreak)[] };
  /** Both are set for a setlist that this app exported. */
  purpose?: ExportPurpose;
  stored?: Setlist;
}

export interface FailedImport {
  /** The app's own export is `incomplete` when its end is missing. */
  failure: ImportFailure | "incomplete";
  /** The song's name, when one song of a file failed. */
  title?: string;
}

/** What a file of any format yields. `path` is the place inside an archive that it came from. */
export type Imported = (ImportedSong | ImportedSetlist | FailedImport) & { path?: string };
