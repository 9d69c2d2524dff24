import assert from "node:assert/strict";
import { join } from "node:path";
import { generateSW } from "workbox-build";
import { JAPANESE_FONT_CACHE, SERVICE_WORKER_FILE } from "../src/services/offline.names";

/** Has Workbox write the worker that keeps a build for use offline. Returns the bytes that it keeps at once. */
export async function writeServiceWorker(folder: string): Promise<number> {
  const { size, warnings } = await generateSW({
    swDest: join(folder, SERVICE_WORKER_FILE),
    globDirectory: folder,
    // The only .ttf files are the Japanese fonts, which are kept once they are needed.
    globPatterns: ["**/*.{html,js,json,otf,png}"],
    runtimeCaching: [
      { urlPattern: /\.ttf$/, handler: "CacheFirst", options: { cacheName: JAPANESE_FONT_CACHE } },
    ],
    maximumFileSizeToCacheInBytes: 10e6,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    // Messengers add their own parameters to a link.
    ignoreURLParametersMatching: [/./],
    // The first visit works offline too. A later version waits, since `skipWaiting` is off.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
  return size;
}
