/** Exports the iOS and Android bundles, and fails if either holds something that must not ship. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { inTemporaryFolder, npx, readJson } from "./run-tool";

const { readerHash } = require("./reader-hash") as { readerHash: () => string };

interface SourceMap {
  sources: string[];
}

interface Asset {
  name: string;
  type: string;
}

const TEST_CODE = /__tests__|\/e2e\/|\/bench\/|\/(@testing-library|@playwright|fast-check|jest)\//;
/** ChordSheetJS is GPL, and is here only for the benchmark to race against. */
const GPL_CODE = /chordsheetjs/i;

function checkCode(output: string, platform: string): void {
  const folder = join(output, "_expo/static/js", platform);
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => readJson<SourceMap>(join(folder, file)).sources);
  const matching = (pattern: RegExp): string[] => sources.filter((source) => pattern.test(source));
  assert.equal(matching(/modules\/pedal-keys\/index/).length, 1, "The pedal module is missing.");
  assert.deepEqual(
    matching(/src\/.*\.web\.tsx?$/).filter((path) => !path.includes("node_modules")),
    [],
  );
  const bundle = readdirSync(folder).find((file) => !file.endsWith(".map")) ?? "";
  const hasHash = readFileSync(join(folder, bundle)).includes(readerHash());
  assert.ok(hasHash, "The bundle does not say which reader it holds.");
  assert.deepEqual(matching(TEST_CODE), []);
  assert.deepEqual(matching(GPL_CODE), []);
  console.log(`${platform}: ${sources.length} modules, with no test code and no ChordSheetJS`);
}

/** A font package's index brings every weight along, whether or not the theme names it. */
function checkFonts(output: string): void {
  const theme = readFileSync("src/themes/fonts.ts", "utf8");
  const fonts = Object.values(readJson<Record<string, Asset>>(join(output, "assetmap.json")))
    .filter(({ type }) => type === "ttf" || type === "otf")
    .map(({ name }) => name);
  assert.notEqual(fonts.length, 0, "No font is bundled.");
  assert.deepEqual(
    fonts.filter((name) => !theme.includes(name)),
    [],
  );
  console.log(`fonts: ${fonts.join(", ")}`);
}

inTemporaryFolder((output) => {
  const options = ["-p", "ios", "-p", "android", "--source-maps", "--dump-assetmap"];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") options.push("--no-bytecode");
  npx(["expo", "export", ...options, "--output-dir", output]);
  checkCode(output, "ios");
  checkCode(output, "android");
  checkFonts(output);
});
