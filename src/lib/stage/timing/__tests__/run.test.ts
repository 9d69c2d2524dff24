import { lengthsOfRun, newRun, withMark, withTurnBack } from "../run";
import { sectionStarts } from "../sectionStarts";
import { inLine, lengthsFor, timelineFrom, versesText } from "./band";

const SIX_VERSES = timelineFrom(versesText(6));

/** Each move is [line, second], or ["back", second]. Gives the sections' starts and the end. */
function learnt(moves, leftAt, start = { startedAt: 0 }, timeline = SIX_VERSES) {
  const run = moves.reduce(
    (soFar, [line, second]) =>
      soFar &&
      (line === "back"
        ? withTurnBack(soFar, second)
        : withMark(soFar, { place: line.place ?? inLine(line), second }, Boolean(start.followed))),
    { ...newRun(0), ...start },
  );
  const lengths = run && lengthsOfRun(run, timeline, leftAt);
  return lengths && sectionStarts(timeline, lengths).map(Math.round);
}

/** After an intro of 20 s, at 4 s a line. */
const FIRST_TURN = [8, 50];
const SECOND_TURN = [16, 82];
const STEADY = [20, 36, 52, 68, 84, 100, 126];

test("two turns and the end give each section's start", () => {
  expect(learnt([FIRST_TURN, SECOND_TURN], 126)).toEqual(STEADY);
});

test("a page that took much longer than the others holds a solo between its verses", () => {
  expect(learnt([FIRST_TURN, [16, 112]], 156)).toEqual([20, 36, 52, 96, 114, 130, 156]);
});

test("an intro and a solo that are written out take that time", () => {
  const text = `Intro:\n[G] [C]\n\n${versesText(6)}`.replace("Verse 3:", "Solo:\n[G] [D]\n\n$&");
  const turns = [
    [{ place: inLine(7) + 2 }, 46],
    [{ place: inLine(16) + 4 }, 122],
  ];
  const [intro, verse, , solo, afterSolo] = learnt(turns, 166, undefined, timelineFrom(text));
  expect([intro, verse]).toEqual([0, 20]);
  expect(afterSolo - solo).toBeGreaterThan(33);
});

test("with no start, the talk before the song is left out", () => {
  expect(
    learnt(
      [
        [8, 350],
        [16, 382],
      ],
      426,
      {},
    ),
  ).toEqual(STEADY.map((second) => second - 12));
});

test("with no start, the song cannot have begun before it was opened", () => {
  expect(
    learnt(
      [
        [8, 30],
        [16, 62],
      ],
      106,
      {},
    ),
  ).toEqual(STEADY.map((second) => second - 20));
});

test.each([83, 200, 4000])(
  "an end that was not seen is estimated, if the player left at %i s",
  (leftAt) => {
    expect(learnt([FIRST_TURN, SECOND_TURN], leftAt)).toEqual(STEADY);
  },
);

test("a turn that is taken back at once was a slip", () => {
  expect(learnt([FIRST_TURN, [16, 60], ["back", 62], SECOND_TURN], 126)).toEqual(STEADY);
});

test.each([
  ["no move", [], 126],
  [
    "skimming",
    [
      [8, 4],
      [16, 8],
    ],
    12,
  ],
  [
    "skimming, and then staying",
    [
      [8, 40],
      [16, 42],
    ],
    100,
  ],
  ["turning back to practise", [FIRST_TURN, SECOND_TURN, ["back", 100], [16, 130]], 174],
  ["going back by the map", [FIRST_TURN, [1, 70], [8, 100], [16, 132]], 176],
  ["a stop in the middle", [FIRST_TURN, [16, 300]], 344],
])("%s gives no timing", (_, moves, leftAt) => {
  expect(learnt(moves, leftAt)).toBeNull();
  expect(learnt(moves, leftAt, {})).toBeNull();
});

test("a correction changes a timing up to that place, and the rest keeps its lengths", () => {
  const followed = lengthsFor(20, [[4], [4], [4], [4, 30], [2], [6]]);
  const pressedTwice = [
    [6, 59],
    [8, 60],
  ];
  expect(learnt(pressedTwice, 166, { startedAt: 0, followed })).toEqual([
    30, 46, 62, 78, 124, 132, 166,
  ]);
});
