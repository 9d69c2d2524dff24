export type { SongSummary } from "@/lib/songbook/summary";
export { songDocuments } from "./documents";
export { changeSong, newSong, type Saving } from "./changes";
export { loadSongs } from "./listing";
export { holdSong, openSample, openSong, readSongs } from "./opened";
export { songTitle, summaryOf, useSongs, useSongTitle, useSummary } from "./state";
export { readSongAhead } from "./readAhead";
