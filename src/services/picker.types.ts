import type { UnreadFile } from "@/lib/transfer/importFile";

export interface PickedFile extends UnreadFile {
  /** Frees the app's own copy, if it made one. The user's own file is never touched. */
  release: () => Promise<void>;
}
