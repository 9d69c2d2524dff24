export interface PickedFile {
  name: string;
  /** In bytes, known without reading the file. */
  size: number;
  read: () => Promise<Uint8Array>;
  /** Frees the copy that the picker made. The user's own file is never touched. */
  release: () => Promise<void>;
}
