import { readSong } from "@/lib/chordpro/readSong";
import { timelineOf } from "../timeline";

const OPENINGS = ["Lanterns", "Harbour", "Winter", "Orchard", "Silver", "Morning"];

/** Verses of four lines that are all of the usual length. */
export const versesText = (count) =>
  OPENINGS.slice(0, count)
    .map((word, index) => `Verse ${index + 1}:\n${`[G]${word.padEnd(30, word[1])}\n`.repeat(4)}`)
    .join("\n");

export const timelineFrom = (text, order = null) => {
  const parsed = readSong(text, null);
  return timelineOf(parsed, order && order.map((index) => parsed.sections[index].id));
};

/** The middle of a line of `versesText`, counted from 1. Each verse is followed by its rest. */
export const inLine = (line) => line + Math.floor((line - 1) / 4) + 0.5;

/** Each span's length for verses with these seconds a line and these rests after them. */
export const lengthsFor = (leadIn, verses, leadOut = 10) => [
  leadIn,
  ...verses.flatMap(([line, rest = 0]) => [line, line, line, line, rest]),
  leadOut,
];
