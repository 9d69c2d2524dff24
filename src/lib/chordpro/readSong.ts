import { storedKey } from "@/lib/music/key";
import type { Draft } from "./draft";
import { Habits } from "./habits";
import type { ChartLine } from "./lines";
import type { ParsedSong, Section } from "./parsedSong";
import { readDefinition } from "./readDefinition";
import { readDraft } from "./readDraft";
import { settleKeys } from "./settleKeys";
import { dialectOf, harmonyOf, placeInKeys, settleSymbols } from "./settleSymbols";
import { splitLines } from "./splitLines";
import { sectionId } from "./structure/sectionIds";
import { tidyLines } from "./tidyLines";

/** Raised whenever some text reads differently, so that anything stored from a reading is renewed. */
export const READER_VERSION = 2;

function stanzasOf(lines: ChartLine[]): Section[] {
  const sections: Section[] = [];
  let lead: ChartLine[] = [];
  for (const line of lines) {
    const text = line.segments
      .map((segment) => segment.text)
      .join("")
      .trim();
    if (line.kind === "gap") {
      lead = [line];
      continue;
    }
    if (lead.length > 0 || line.kind === "label" || sections.length === 0) {
      const label = line.kind === "label" && !line.section ? text : "";
      const named = (["chorus", "bridge", "intro"] as const).find((kind) =>
        label.toLowerCase().includes(kind),
      );
      const number = Number(/\d+/.exec(label)?.[0]) || null;
      sections.push({
        id: "",
        kind: line.section ?? named ?? "verse",
        label,
        number,
        opening: "",
        lines: [],
        lead,
        writtenIn: 0,
        playedIn: 0,
        endsIn: 0,
      });
      lead = [];
    }
    const section = sections.at(-1) as Section;
    section.lines.push(line);
    if (line.kind === "sung") section.opening ||= text.slice(0, 60);
  }
  return sections.map((section, index) => ({
    ...section,
    id: sectionId(section.label, index + 1, section.opening),
  }));
}

/** Reads the text, and reads it again if a doubtful line came before the habit that settles it. */
function readWithHabits(source: string[]): Draft {
  const habits = new Habits();
  const draft = readDraft(source, habits);
  if (!draft.table.hasChords) habits.show("letters");
  return habits.cameTooLate() ? readDraft(source, habits) : draft;
}

/** Reads a song's text. It never throws, and it keeps every sung word, whatever the text. */
export function readSong(body: string, germanNames: boolean | null): ParsedSong {
  const draft = readWithHabits(splitLines(body));
  const { table, fields } = draft;
  const dialect = dialectOf(table, germanNames);
  const symbols = settleSymbols(table, dialect);
  const keys = settleKeys(draft, dialect, (start, end) => harmonyOf(table, symbols, start, end));
  placeInKeys(table, symbols, keys);
  const lines = tidyLines(draft, symbols, keys.opening);
  const sections = stanzasOf(lines);
  return {
    details: { subtitle: null, copyright: null, others: [] },
    preamble: [],
    postscript: [],
    sections,
    order: sections.map(({ id }) => id),
    keyRegions: [{ key: null, move: 0 }],
    harmony: harmonyOf(table, symbols, 0, 1),
    fields: { ...fields, key: keys.named && storedKey(keys.named) },
    lines,
    symbols,
    dialect,
    key: keys.opening,
    openingMove: table.parts[0]?.transpose ?? 0,
    writtenChords: draft.keyHeader === "onSong" && !keys.namesSound ? "sounding" : "shapes",
    fingerings: draft.definitions.flatMap((value) => readDefinition(value, dialect) ?? []),
    fieldLines: draft.fieldLines,
  };
}
