/** The names that the web app shares with the build of its service worker. */
export const SERVICE_WORKER_FILE = "service-worker.js";
export const JAPANESE_FONT_CACHE = "songbook-japanese-fonts";
