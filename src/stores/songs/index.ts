export type { SongSummary } from "@/lib/songbook/summary";
export { songDocuments } from "./documents";
export { changeSong, createSong, newSong, type Saving } from "./changes";
export { loadSongs } from "./listing";
export { holdSong, openSample, openSong, readSongs, readStoredSong } from "./opened";
export { songTitle, summaryOf, useSongs, useSongTitle, useSummary } from "./state";
export { readSongAhead } from "./readAhead";
