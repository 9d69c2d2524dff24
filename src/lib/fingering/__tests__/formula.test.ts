import fc from "fast-check";
import { Chord, Interval } from "tonal";
import { formulaOf, readingsOf } from "../formula";

const notes = (suffix: string) => {
  const formula = formulaOf(readingsOf(suffix)[0]);
  return formula && [...formula.needed, ...formula.optional].sort((a, b) => a - b);
};

/** Tonal's name for a chord, then the other ways in which charts write it. */
const SPELLINGS = [
  ["M", "", "maj", "major", "dur", "3"],
  ["m", "-", "mi", "min", "minor", " min", "moll"],
  ["7", "7-", "(7)", "dom7", "7th", "⁷"],
  ["m7", "-7", "min7", "m7-", "7m"],
  ["maj7", "M7", "7M", "7+", "Δ", "Δ7", "△7", "∆7", "^7", "j7", "ma7", "Maj7", "MAJ7", "7maj"],
  ["maj9", "M9", "Δ9", "7M(9)", "7+(9)", "7+/9", "97M", "9M", "M7(9)", "maj7add9", "^9"],
  ["mMaj7", "mM7", "m7M", "m(maj7)", "mΔ7", "m7+", "-7+", "m#7", "mmaj7"],
  ["mMaj9", "m7M(9)", "m9maj7", "mmaj9"],
  ["9", "7(9)", "7/9", "79"],
  ["m9", "m7(9)", "m7/9", "-9"],
  ["add9", "add2", "(9)", "/9", "(add9)", "Add9", "ad9"],
  ["madd9", "m(9)", "m(add9)", "m2"],
  ["sus4", "sus", "4", "(4)", "/4", "SUS4", "s4", "sus⁴"],
  ["sus2", "2", "sus9"],
  ["7sus4", "7sus", "47", "7/4", "4/7", "7(4)", "sus7", "sus47"],
  ["9sus4", "9sus", "7sus4(9)", "7/4(9)"],
  ["5", "(no3)", "no3", "(no3rd)", "omit3"],
  ["6", "M6", "add6"],
  ["m6", "-6"],
  ["69", "6/9", "6(9)", "6add9"],
  ["m69", "m6/9", "m6(9)"],
  ["aug", "+", "5+", "+5", "(#5)", "aum"],
  ["7#5", "7♯5", "7+5", "7(5+)", "7/5+", "aug7", "+7", "5+7"],
  ["9#5", "9+", "aug9"],
  ["dim", "º", "°", "o", "0", "m5-", "m-5", "mb5"],
  ["dim7", "º7", "dis7", "verm7", "°7", "o7"],
  ["m7b5", "m7♭5", "m7-5", "m7(b5)", "m7/5-", "m7(5-)", "m5-7", "ø", "ø7", "-7b5", "m7-b5"],
  ["Mb5", "(b5)", "-5", "5-"],
  ["7b5", "7-5", "7(b5)", "7/5-"],
  ["7b9", "7-9", "7(b9)", "7(9-)", "7/9-"],
  ["7#9", "7+9", "7(#9)", "7(9+)"],
  ["7#11", "7(#11)", "7(11+)"],
  ["7add6", "7(13)", "7/13", "7/6"],
  ["7b6", "7(b13)", "7-13"],
  ["m7add11", "m7(11)", "m7/4", "m7(4)"],
  ["m11", "m7(9,11)"],
  ["9#11", "7(9,#11)"],
  ["m#5", "m+", "m5+"],
];

describe.each(SPELLINGS.map(([name, ...others]) => [name, others] as const))(
  "%s",
  (name, others) => {
    test("has the notes that Tonal gives it, however it is written", () => {
      const intervals = Chord.get(`C${name}`).intervals;
      const expected = intervals.map((step) => Interval.semitones(step) % 12).sort((a, b) => a - b);
      expect(expected.length).toBeGreaterThan(1);
      for (const suffix of [name, ...others])
        expect([suffix, notes(suffix)]).toEqual([suffix, expected]);
    });
  },
);

test.each([
  ["7", [0, 4, 10], [7]],
  ["m", [0, 3, 7], []],
  ["11", [0, 5, 10], [2, 7]],
  ["13", [0, 4, 9, 10], [2, 7]],
  ["13b9", [0, 1, 4, 9, 10], [7]],
  ["7(9,13)", [0, 2, 4, 9, 10], [7]],
  ["add4", [0, 4, 5], [7]],
  ["4+", [0, 4, 6], [7]],
  ["6sus", [0, 5, 9], [7]],
  ["m#5addb9", [0, 1, 3, 8], []],
  ["7alt", [0, 4, 8, 10], [1, 3, 6]],
])("%s needs %j and may have %j", (suffix, needed, optional) => {
  expect(formulaOf(suffix)).toMatchObject({ needed, optional });
});

test("a name that two traditions read differently has both readings", () => {
  expect(readingsOf("7+")).toEqual(["maj7", "7♯5"]);
  expect(readingsOf("9")).toEqual(["9", "add9"]);
  expect(readingsOf("constructor")).toEqual(["constructor"]);
});

test.each(["oda", "m(V1)", "8", "7x", "ridge", "#"])("%s is not guessed at", (suffix) => {
  expect(formulaOf(suffix)).toBeNull();
});

test("any text gives either nothing or notes within an octave", () => {
  const piece = fc.constantFrom(..."mM+-#b()/12345679", "sus", "add", "dim", "no", "x");
  fc.assert(
    fc.property(fc.string({ unit: piece }), (suffix) => {
      expect((notes(suffix) ?? []).filter((note) => !(note >= 0 && note < 12))).toEqual([]);
    }),
  );
});
