/** A path is one of the app's own folders and a name, such as "songs/1.json". */
export interface FileChange {
  path: string;
  /** Null removes the file, if there is one. */
  text: string | null;
  /** Where the text that this replaces is kept. */
  keepAs?: string;
}

export interface Disk {
  list(folder: string): Promise<string[]>;
  /** Null when there is no such file. */
  read(path: string): Promise<string | null>;
  /**
   * Makes all of the changes, or rejects and makes none, wherever the app is stopped. Removals alone
   * also work on a full disk. Wait for one call before the next.
   */
  change(files: FileChange[]): Promise<void>;
  /** A value that changes when the folder's files change in number or size. */
  stamp(folder: string): Promise<string>;
}
