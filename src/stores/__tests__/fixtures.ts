import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/**
 * A songbook as one format stores it: its files by path, its preferences by key, and an export of
 * that release. Every later version must open them, so they are never edited.
 */
export function fixtureOf(format: number) {
  const folder = join(__dirname, `format-${format}`);
  const read = (path: string) => readFileSync(join(folder, path), "utf8");
  const paths = readdirSync(folder, { recursive: true }).filter((path) => /\/.*\.json$/.test(path));
  const preferences = Object.entries(JSON.parse(read("preferences.json")));
  return {
    files: Object.fromEntries(paths.map((path) => [path, read(path)])),
    preferences: preferences.map(([key, stored]) => [key, JSON.stringify(stored)]),
    exported: read(`../format-${format}-export.cho`),
  };
}
