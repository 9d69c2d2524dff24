import guitarData from "@tombatossals/chords-db/lib/guitar.json";
import { Chord, Note } from "tonal";
import { findFingerings } from "../findFingerings";
import { absoluteFrets, barresOf, holdFrets } from "../fingering";
import { shape, written } from "./chords";

const STRINGS = { guitar: ["E2", "A2", "D3", "G3", "B3", "E4"], ukulele: ["G4", "C4", "E4", "A4"] };
const ROOTS = "C Db D Eb E F F# G Ab A Bb B".split(" ");
const COMMON = " m 7 m7 maj7 6 m6 sus2 sus4 7sus4 add9 madd9 dim dim7 m7b5 aug 9 m9".split(" ");
const RARE = "5 maj9 69 m69 7b5 7#5 7b9 7#9 9#11 9sus4 m11 m7add11 mMaj7 7b6 7add6".split(" ");

const midi = (frets: number[], instrument: keyof typeof STRINGS) =>
  frets.flatMap((fret, string) => (fret < 0 ? [] : Note.midi(STRINGS[instrument][string])! + fret));
const chromas = (name: string) => Chord.get(name).notes.map((note) => Note.chroma(note));
const strays = (name: string, notes: number[]) =>
  notes.filter((note) => !chromas(name).includes(note % 12));

describe.each(["guitar", "ukulele"] as const)("on a %s", (instrument) => {
  test.each([...COMMON, ...RARE])(
    "every '%s' chord sounds its own notes and no others",
    (suffix) => {
      const all = ROOTS.flatMap((root) =>
        findFingerings(shape(root + suffix), instrument).map((found) => ({ root, ...found })),
      );
      expect(all.length).toBeGreaterThan(0);
      for (const { root, frets } of all) {
        const notes = midi(frets, instrument);
        const [tonic, third, fifth] = chromas(root + suffix);
        const missing = chromas(root + suffix).filter(
          (note) => !notes.some((n) => n % 12 === note),
        );
        const spare = [
          fifth,
          (tonic + 7) % 12,
          (tonic + 2) % 12,
          instrument === "ukulele" && tonic,
        ];
        expect([root, frets, strays(root + suffix, notes)]).toEqual([root, frets, []]);
        expect(missing.filter((note) => note === third || !spare.includes(note))).toEqual([]);
      }
    },
  );

  test("every common chord has a fingering that four fingers can hold", () => {
    for (const name of ROOTS.flatMap((root) => COMMON.map((suffix) => root + suffix))) {
      const found = findFingerings(shape(name), instrument);
      expect([name, found.length > 0]).toEqual([name, true]);
      for (const { frets, fingers } of found) {
        expect(fingers.map((finger) => finger >= 1 && finger <= 4)).toEqual(
          frets.map((f) => f > 0),
        );
        for (const { fret, to } of barresOf({ frets, fingers })) expect(frets[to]).toBe(fret);
      }
    }
  });
});

test("a guitar's lowest note is the chord's bass, and a foreign bass sounds nowhere else", () => {
  for (const chord of ROOTS.flatMap((root) => [root, `${root}m`, `${root}7`])) {
    for (const bass of ROOTS) {
      for (const { frets } of findFingerings(shape(`${chord}/${bass}`), "guitar")) {
        const [lowest, ...above] = midi(frets, "guitar").sort((a, b) => a - b);
        expect([chord, lowest % 12, strays(chord, above)]).toEqual([chord, Note.chroma(bass), []]);
      }
    }
  }
});

test("the database's wrong fingerings are never offered", () => {
  const wrong = Object.values(guitarData.chords)
    .flat()
    .filter(({ suffix }) => [...COMMON, ...RARE].includes(suffix))
    .flatMap(({ key, suffix, positions }) =>
      positions.map(({ frets, baseFret }) => ({
        name: key + suffix,
        frets: absoluteFrets(frets, baseFret),
      })),
    )
    .filter(({ name, frets }) => strays(name, midi(frets, "guitar")).length > 0);
  expect(wrong.length).toBeGreaterThan(0);
  for (const { name, frets } of wrong) {
    expect(findFingerings(shape(name), "guitar").map((found) => found.frets)).not.toContainEqual(
      frets,
    );
  }
});

test.each(
  Object.entries({
    C: "x32010",
    G: "320003",
    F: "133211",
    Bm: "x24432",
    Gm: "355333",
    Cm: "x35543",
    "C#m": "x46654",
    B7: "x21202",
    A5: "x022xx",
    G5: "355xxx",
    F5: "133xxx",
    Eb5: "x688xx",
    "D/F#": "200232",
    "G/B": "x20003",
    "C/G": "332010",
    "C/E": "032010",
    "A/C#": "x42220",
    "Am/G": "302210",
  }),
)("a guitar's first %s is the one that players know, %s", (name, frets) => {
  expect(written(findFingerings(shape(name), "guitar")[0])).toBe(frets);
});

test.each(Object.entries({ C: "0003", G: "0232", Am: "2000", F: "2010", Bb: "3211", Em: "0432" }))(
  "a ukulele's first %s is %s",
  (name, frets) => expect(written(findFingerings(shape(name), "ukulele")[0])).toBe(frets),
);

test.each(["guitar", "ukulele"] as const)("every power chord has a %s fingering", (instrument) => {
  const lacking = ROOTS.filter((root) => !findFingerings(shape(`${root}5`), instrument)[0]);
  expect(lacking).toEqual([]);
});

test.each(["maj13", "13", "11", "maj11"])("no %s sets a fourth against its third", (suffix) => {
  const clashing = ROOTS.filter((root) =>
    findFingerings(shape(root + suffix), "guitar").some(({ frets }) => {
      const steps = midi(frets, "guitar").map((note) => (note - Note.chroma(root)) % 12);
      return steps.includes(4) && steps.includes(5);
    }),
  );
  expect(clashing).toEqual([]);
});

test("a suffix that is not understood has no fingering, not the plain chord's", () => {
  expect(findFingerings(shape("Cxyz"), "guitar")).toEqual([]);
});

test("fingers are worked out where none, or impossible ones, are given", () => {
  expect(holdFrets([1, 3, 3, 2, 1, 1], null)?.fingers).toEqual([1, 3, 4, 2, 1, 1]);
  expect(holdFrets([-1, 3, 2, 0, 1, 0], [0, 1, 1, 0, 1, 0])?.fingers).toEqual([0, 3, 2, 0, 1, 0]);
  expect(holdFrets([1, 0, 3, 2, 1, 1], null)).toBeNull();
});
