import * as v from "valibot";
import { timingSchema } from "@/lib/model/timing";
import { sectionStarts, withStartMoved } from "../sectionStarts";
import { lengthsOf, timingOf } from "../storedTiming";
import { lengthsFor, timelineFrom, versesText } from "./band";

const TEXT = versesText(3);
const WRITTEN = timelineFrom(TEXT);
/** Its verses last 16, 38 and 20 seconds. */
const LENGTHS = lengthsFor(10, [[4], [2, 30], [5]]);
const TIMING = v.parse(timingSchema, timingOf(LENGTHS, WRITTEN, null));

const startsIn = (timeline, timing = TIMING) =>
  sectionStarts(timeline, lengthsOf(timing, timeline)).map(Math.round);

test.each([
  ["as it was", TEXT],
  [
    "with other chords and a comment",
    TEXT.replaceAll("[G]", "[Am7]").replace("2:\n", "$&{c: soft}\n"),
  ],
  ["with a line added", TEXT.replace("\n\nVerse 2", "\n[C]and one more$&")],
  ["with a first line reworded", TEXT.replace("Harbour", "Oh harbour")],
  ["with a section renamed", TEXT.replace("Verse 2", "Bridge")],
])("a timing holds for the text %s", (_, text) => {
  expect(startsIn(timelineFrom(text))).toEqual([10, 26, 64, 94]);
});

test("in another order, each section keeps its own length", () => {
  expect(startsIn(timelineFrom(TEXT, [2, 1, 1, 0]))).toEqual([10, 30, 68, 106, 132]);
});

test("each playing of a section has its own length, and a further one takes the last", () => {
  const twice = timingOf(lengthsFor(0, [[4, 20], [3]]), timelineFrom(TEXT, [0, 0]), null);
  expect(startsIn(timelineFrom(TEXT, [0, 0, 0]), twice)).toEqual([0, 36, 48, 70]);
});

test("a new section gets the song's usual pace", () => {
  expect(startsIn(timelineFrom(versesText(4)))).toEqual([10, 26, 64, 84, 110]);
});

test("a run of a shorter order leaves the other sections their lengths", () => {
  const later = timingOf(lengthsFor(5, [[3]]), timelineFrom(TEXT, [0]), TIMING);
  expect(startsIn(WRITTEN, later)).toEqual([5, 17, 55, 85]);
});

test.each([
  ["the first sung section moves all", 0, 5, [15, 31, 69, 99]],
  ["but not before the start", 0, -60, [0, 16, 54, 84]],
  ["a later one moves alone", 1, -5, [10, 21, 64, 94]],
  ["and not past the next", 1, 60, [10, 63, 64, 94]],
  ["the end", 3, -15, [10, 26, 64, 79]],
])("a correction: %s", (_, index, seconds, expected) => {
  const moved = timingOf(withStartMoved(WRITTEN, LENGTHS, index, seconds), WRITTEN, null);
  expect(startsIn(WRITTEN, v.parse(timingSchema, moved))).toEqual(expected);
});
