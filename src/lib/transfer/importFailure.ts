import { MAX_BODY_BYTES } from "@/lib/model/song";

const MEGABYTE = 1024 ** 2;

/** For a file of text. The app's own exports have no limit. */
export const MAX_FILE_BYTES = 20 * MEGABYTE;
/** For a ZIP, both as it is and unpacked. */
export const MAX_ARCHIVE_BYTES = 200 * MEGABYTE;
export const MAX_ARCHIVE_FILES = 20_000;

/** Why a file, or one song in it, was not read. Each has its words under `importing.failure`. */
export type ImportFailure =
  | "empty"
  | "encoding"
  | "damaged"
  | "newer"
  | "password"
  | "songTooLarge"
  | "fileTooLarge"
  | "archiveTooLarge"
  | "pdf"
  | "wordProcessor"
  | "picture"
  | "webPage"
  | "onSongBackup"
  | "unknownFormat";

/** The figures that the failures' words may name. */
export const FAILURE_LIMITS = {
  songKb: MAX_BODY_BYTES / 1024,
  fileMb: MAX_FILE_BYTES / MEGABYTE,
  archiveMb: MAX_ARCHIVE_BYTES / MEGABYTE,
  archiveFiles: MAX_ARCHIVE_FILES,
};
