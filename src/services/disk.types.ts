/** A file in one of the app's own folders. */
export interface FilePath {
  folder: string;
  name: string;
}

/** The few file operations that documents need. None of them is atomic. */
export interface Disk {
  list(folder: string): Promise<string[]>;
  /** Null when there is no such file. */
  read(path: FilePath): Promise<string | null>;
  write(path: FilePath, text: string): Promise<void>;
  /**
   * Replaces the target. A phone deletes it first, so a crash can leave only the source. Does
   * nothing when there is no source.
   */
  move(from: FilePath, to: FilePath): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: FilePath): Promise<void>;
  /** A value that changes when the folder's files change in number or size. */
  stamp(folder: string): Promise<string>;
}
