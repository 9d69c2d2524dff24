/** A file in one of the app's own folders. */
export interface Place {
  folder: string;
  name: string;
}

/** The few file operations that documents need. None of them is atomic. */
export interface Disk {
  list(folder: string): Promise<string[]>;
  /** Null when there is no such file. */
  read(place: Place): Promise<string | null>;
  write(place: Place, text: string): Promise<void>;
  /** Replaces the target. A phone deletes it first, so a crash can leave only the source. */
  move(from: Place, to: Place): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(place: Place): Promise<void>;
  /** A value that changes when the folder's files change in number or size. */
  stamp(folder: string): Promise<string>;
}
