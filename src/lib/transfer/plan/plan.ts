import type { Change } from "@/lib/model/change";
import type { Song, SongFields } from "@/lib/model/song";
import type { Songbook } from "@/lib/model/songbook";
import type { FailedImport, ImportedSetlist, ImportedSong } from "../imported";
import type { Difference } from "./differences";

/** `file` is the picked file's name, followed by the path inside it if it is an archive. */
export type FoundSong = ImportedSong & { file: string };
export type FoundSetlist = ImportedSetlist & { file: string };

/** What is planned at once: a file whose songs and setlists belong together, or a run of loose songs. */
export interface Parcel {
  songs: FoundSong[];
  setlists: FoundSetlist[];
}

/** An imported song that the free limit kept out. Setlists may already name it by its id. */
export interface WaitingSong {
  file: string;
  namesCapo: boolean;
  song: Song;
}

/** The songbook as an import sees it. Its songs are those that `songsToRead` names. */
export interface ImportBook extends Songbook {
  waiting: WaitingSong[];
  /** How many more songs the tier allows. */
  room: number;
  /** A damaged song is replaced by one with its id or title. One of a newer format never is. */
  unreadable: { id: string; title: string | null; damaged: boolean }[];
}

export type Answer = "replace" | "keepBoth" | "skip";

/** A song or setlist that is in the songbook and in the file, where neither version grew from the other. */
export interface Conflict {
  kind: "song" | "setlist";
  /** What the answer belongs to. */
  about: FoundSong | FoundSetlist;
  /** Of the songbook's version. */
  id: string;
  title: string;
  differences: Difference[];
}

/** What a plan needs from outside. */
export interface Given {
  now: string;
  newId: () => string;
  answerTo: (about: Conflict["about"]) => Answer | undefined;
}

/** One line of the summary. */
export interface Outcome {
  /**
   * `updated` and `older` were decided by descent, and `replaced` and `kept` by the user. `skipped` is
   * a song that the free limit kept out.
   */
  result: "added" | "updated" | "replaced" | "present" | "older" | "kept" | "skipped" | "failed";
  file: string;
  /** Absent when a whole file failed. */
  title?: string;
  isSetlist?: boolean;
  /** The song or setlist in the songbook. */
  id?: string;
  reason?: FailedImport["failure"] | "readFailed" | "saveFailed";
  /** How the chords were read, for a song whose text names a capo. */
  capoReading?: Pick<SongFields, "writtenChords" | "defaultCapo">;
  /** What is now as the file has it. */
  changes?: Difference[];
  /** The titles of a setlist's songs that neither the file nor the songbook has. */
  gaps?: string[];
}

/** A plan with conflicts is not to be carried out. Plan again with their answers. */
export interface ImportPlan {
  conflicts: Conflict[];
  change: Change;
  /** The book's own array, if it does not change. */
  waiting: WaitingSong[];
  outcomes: Outcome[];
}
