const { createHash } = require("node:crypto");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const LIB = path.join(__dirname, "../src/lib");

/** Changes with any of the code that reads a song or sums it up for the list. */
function readerHash() {
  const hash = createHash("sha256");
  for (const file of readdirSync(LIB, { recursive: true }).sort())
    if (/\.(ts|json)$/.test(file) && !file.includes("__tests__"))
      hash.update(readFileSync(path.join(LIB, file)));
  return hash.digest("hex").slice(0, 16);
}

/**
 * Has Metro put the hash in each bundle, so that the app renews its index after the reader has
 * changed. It is added as the bundle is joined, because a transformed module is cached.
 */
function addReaderHash({ serializer }) {
  const runModule = serializer.getRunModuleStatement;
  serializer.getRunModuleStatement = (...module) =>
    `globalThis.songReaderHash = "${readerHash()}";${runModule(...module)}`;
}

module.exports = { addReaderHash, readerHash };
