import { storedKey } from "@/lib/music/key";
import { findChords } from "./chords/findChords";
import { flagDoubts } from "./chords/flagDoubts";
import { placeChords } from "./chords/placeChords";
import { classifyLines } from "./classify/classifyLines";
import { readFields } from "./classify/readFields";
import type { ParsedSong } from "./parsedSong";
import { readDefinition } from "./resolve/readDefinition";
import { resolveKeys } from "./resolve/resolveKeys";
import { resolveNames } from "./resolve/resolveNames";
import { withSpellingKeys } from "./resolve/spellingKeys";
import { findSections } from "./structure/findSections";
import { applyFlow } from "./structure/flow";
import { splitLines } from "./text/splitLines";

/** Reads a song's text. It never throws, and it keeps every sung word, whatever the text. */
export function readSong(body: string, germanNames: boolean | null): ParsedSong {
  const classified = classifyLines(splitLines(body));
  const stated = readFields(classified.lines);
  const { lines, table } = placeChords(flagDoubts(findChords(classified)));
  const outline = findSections(lines, stated.flow !== undefined);
  const named = resolveNames(table, germanNames, Boolean(stated.fields.capo));
  const keys = resolveKeys(table, named, stated);
  return withSpellingKeys({
    ...(stated.flow ? applyFlow(outline, stated.flow) : outline),
    fields: { key: keys.named && storedKey(keys.named), ...stated.fields },
    details: stated.details,
    fieldLines: stated.fieldLines,
    symbols: keys.symbols,
    dialect: named.dialect,
    key: keys.opening,
    harmony: keys.harmony,
    keyRegions: keys.regions,
    openingMove: keys.regions[0]?.move ?? 0,
    tunedDown: keys.tunedDown,
    artistInferred: stated.artistInferred,
    writtenChords: stated.keyHeader === "onSong" && !keys.namesSound ? "sounding" : "shapes",
    fingerings: stated.definitions.flatMap((value) => readDefinition(value, named.dialect) ?? []),
  });
}
