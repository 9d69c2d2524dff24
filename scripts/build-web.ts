/** npm run build:web: writes the web app to dist/, to be served from any folder of any static host. */
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { npx } from "./run-tool";
import { writeServiceWorker } from "./service-worker";

const OUTPUT = "dist";

function rewrite(path: string, change: (text: string) => string): void {
  const file = join(OUTPUT, path);
  writeFileSync(file, change(readFileSync(file, "utf8")));
}

/**
 * Expo's addresses start at the host's root, so they are made relative. Two folders are renamed,
 * since some hosts leave out `node_modules` and any name that starts with an underscore.
 */
function makePortable(): void {
  renameSync(join(OUTPUT, "_expo/static/js/web"), join(OUTPUT, "code"));
  renameSync(join(OUTPUT, "assets/node_modules"), join(OUTPUT, "assets/packages"));
  for (const unused of ["_expo", "metadata.json"])
    rmSync(join(OUTPUT, unused), { recursive: true });
  rewrite("index.html", (html) => html.replaceAll('"/_expo/static/js/web/', '"code/'));
  for (const script of readdirSync(join(OUTPUT, "code"))) {
    rewrite(`code/${script}`, (code) =>
      code
        .replaceAll('"/assets/node_modules/', '"assets/packages/')
        .replaceAll('"/assets/', '"assets/'),
    );
  }
}

async function main(): Promise<void> {
  npx(["expo", "export", "--platform", "web", "--output-dir", OUTPUT, ...process.argv.slice(2)]);
  makePortable();
  const bytes = await writeServiceWorker(OUTPUT);
  console.log(`Wrote ${OUTPUT}/. A first visit keeps ${(bytes / 1e6).toFixed(1)} MB of it.`);
}

void main();
