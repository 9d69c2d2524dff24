export type { SongSummary } from "@/lib/songbook/summary";
export {
  addSongs,
  changeSong,
  createSong,
  removeSong,
  updateSong,
  type AddSong,
  type Saving,
} from "./changes";
export { exportSongbook } from "./exporting";
export { loadSongs } from "./listing";
export { holdSong, openSong } from "./opened";
export { songDocuments, useSongs } from "./state";
