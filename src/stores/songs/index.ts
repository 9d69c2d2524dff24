export type { SongSummary } from "@/lib/song/summary";
export { createSong, removeSong, updateSong, type Saving } from "./changes";
export { loadSongs } from "./listing";
export { holdSong, openSong } from "./opened";
export { useSongs } from "./state";
