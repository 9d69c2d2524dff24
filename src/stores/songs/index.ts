export type { SongSummary } from "@/lib/songbook/summary";
export { songDocuments } from "@/services/songDocuments";
export {
  changeSong,
  createSong,
  newSong,
  putSongs,
  removeSong,
  updateSong,
  type PutSong,
  type Saving,
} from "./changes";
export { loadSongs } from "./listing";
export { holdSong, openSample, openSong, readStoredSong } from "./opened";
export { songTitle, summaryOf, useSongs, useSongTitle, useSummary } from "./state";
export { readSongAhead } from "./readAhead";
