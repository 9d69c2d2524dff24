import { MAX_BODY_BYTES } from "@/lib/model/song";

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** Why a file, or one song in it, was not read. Each has its words under `importing.failure`. */
export type ImportFailure = "empty" | "binary" | "encoding" | "songTooLarge" | "fileTooLarge";

/** The figures that the failures' words may name. */
export const FAILURE_LIMITS = { songKb: MAX_BODY_BYTES / 1024, fileMb: MAX_FILE_BYTES / 1024 ** 2 };
