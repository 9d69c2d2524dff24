import type { PerfState } from "@/lib/model/perfState";
import type { Setlist } from "@/lib/model/setlist";
import type { Settings } from "@/lib/model/settings";
import type { Song, SongFields } from "@/lib/model/song";
import type { ImportFailure } from "./importFailure";

/** Why the app wrote a file: to bring a songbook back, or to give a set or songs to someone else. */
export type ExportPurpose = "backup" | "sent";

export interface ImportedSong {
  song: SongFields;
  /** The text names a capo, so the summary says how its chords were read. */
  namesCapo: boolean;
  /** What the setlists of the same file call this song, in their entries' `songId`. */
  ref?: string;
  /** Its text as the file has it, if its heading has been rewritten. Earlier releases stored that. */
  asTyped?: Pick<SongFields, "title" | "body">;
  /** Sets in other files call this song by its file's name, as OpenSong's do. */
  namedByFile?: boolean;
  /** What the file remembers about playing it, such as a transpose. */
  remembered?: Partial<PerfState>;
  /** Set for a song that this app exported. */
  purpose?: ExportPurpose;
  /** Someone has changed its key or capo in the exported file. */
  keyEdited?: boolean;
  /** The song as it was stored. The first release exported none. */
  stored?: Song;
}

export interface ImportedSetlist {
  /**
   * An item's `id` may be any text, unless the setlist is `stored`. Only in a backup does an entry
   * count on what its song remembers.
   */
  setlist: Pick<Setlist, "name" | "venue" | "date" | "entries">;
  /** By `songId`, for the songs that turn out to be missing. */
  titles: Record<string, string>;
  /** Each `songId` is the path of a song's own file, as in OpenSong's sets. */
  namesFiles?: boolean;
  /** Both are set for a setlist that this app exported. */
  purpose?: ExportPurpose;
  stored?: Setlist;
}

export interface ImportedSettings {
  settings: Partial<Settings>;
}

export interface FailedImport {
  /** The app's own export is `incomplete` when its end is missing. */
  failure: ImportFailure | "incomplete" | "impossibleDate";
  /** The song's or setlist's name, when only that one failed. */
  title?: string;
}

/** What a file of any format yields. `path` is the place inside an archive that it came from. */
export type Imported = (ImportedSong | ImportedSetlist | ImportedSettings | FailedImport) & {
  path?: string;
};
