import { adviseCapo, clearlyEasierFret } from "../adviseCapo";
import { shape } from "./chords";

/** "G*8 C" is a chart that uses G eight times and C once. */
const chart = (chords: string) =>
  chords.split(" ").map((entry) => {
    const [text, uses = 1] = entry.split("*");
    return { ...shape(text), uses: Number(uses) };
  });

function advise(chords, instrument) {
  const rating = adviseCapo(chords, instrument);
  let step = rating.next();
  while (!step.done) step = rating.next();
  return step.value;
}

const best = (chords: string, instrument = "guitar") =>
  advise(chart(chords), instrument).sort((a, b) => a.cost - b.cost)[0].fret;

test("a song in B flat on I, IV, V and vi gets capo 3, for G shapes", () => {
  const advice = advise(chart("Bb Eb F Gm"), "guitar");
  expect(advice.map(({ fret }) => fret)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(advice.filter(({ easiest }) => easiest)).toMatchObject([{ fret: 3, barres: 0 }]);
  expect(advice[0].barres).toBeGreaterThanOrEqual(3);
  expect(advice[1].barres).toBe(1);
});

test("a song in G on the same chords gets no capo", () => {
  expect(best("G C D Em")).toBe(0);
});

test("a chord counts as often as the song uses it", () => {
  expect(best("C*20 G*20 Am*20 F")).toBe(0);
  expect(best("C G Am F*20")).not.toBe(0);
});

test("a ukulele is advised by its own fingerings", () => {
  expect(best("F C Dm Gm", "ukulele")).toBe(0);
  expect(best("F C Dm Gm", "guitar")).not.toBe(0);
});

test("two spellings of a chord are one barre", () => {
  expect(advise(chart("Bm B- Bmin"), "guitar")[0].barres).toBe(1);
});

test("a chart with no readable chord gets no capo", () => {
  for (const chords of [[], chart("Cxyz")]) {
    expect(advise(chords, "guitar").filter(({ easiest }) => easiest)).toEqual([
      { fret: 0, cost: 0, barres: 0, easiest: true },
    ]);
  }
});

test.each([
  ["Bb Eb F Gm", 2, 3],
  ["G C D Em", 2, 0],
  ["B E F# G#m", 0, 4],
  ["A D E F#m", 0, null],
  ["E A B C#m", 0, null],
])("for %s at capo %i, the clearly easier fret is %s", (chords, fret, easier) => {
  expect(clearlyEasierFret(advise(chart(chords), "guitar"), fret)).toBe(easier);
});
