import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const FOLDER = join(__dirname, "format-1");

/** A songbook as format 1 stores it, by path. Every later version must open it: never edit it. */
export const FORMAT_ONE: Record<string, string> = Object.fromEntries(
  ["songs", "setlists"].flatMap((folder) =>
    readdirSync(join(FOLDER, folder)).map((name) => [
      `${folder}/${name}`,
      readFileSync(join(FOLDER, folder, name), "utf8"),
    ]),
  ),
);
