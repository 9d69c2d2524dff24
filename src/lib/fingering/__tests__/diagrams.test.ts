import { diagramsFor } from "../diagrams";
import { readingsOf } from "../formula";
import { shape, written } from "./chords";

const define = (name: string, frets: number[], baseFret = 1) => ({
  ...shape(name),
  baseFret,
  frets,
  fingers: null,
});

function shown(name: string, own = [], instrument = "guitar") {
  const chord = shape(name);
  return diagramsFor(chord, readingsOf(chord.suffix)[0], instrument, own).map((diagram) => [
    written(diagram),
    diagram.remark,
  ]);
}

test("every way of writing a chord finds the same diagrams", () => {
  expect(shown("Cmaj7")[0]).toEqual(["x32000", null]);
  for (const name of ["C7M", "CΔ7", "CM7", "C7+", "Cj7"])
    expect(shown(name)).toEqual(shown("Cmaj7"));
});

test("the song's own fingering comes first, counted from its base fret", () => {
  expect(shown("Amaj", [define("A", [-1, 0, 3, 2, 1, 0], 5)]).slice(0, 2)).toEqual([
    ["x07650", "own"],
    ["x02220", null],
  ]);
});

test("it is shown once when it is also the usual one", () => {
  const diagrams = shown("C", [define("C", [-1, 3, 2, 0, 1, 0])]);
  expect(diagrams.filter(([frets]) => frets === "x32010")).toEqual([["x32010", "own"]]);
});

test("it is used for no other root, bass, suffix or instrument", () => {
  const own = [define("G", [3, 2, 0, 0, 3, 3])];
  for (const name of ["A", "G/B", "G7"]) expect(shown(name, own)).toEqual(shown(name));
  expect(shown("G", own, "ukulele")).toEqual(shown("G", [], "ukulele"));
});

test("it gives a diagram to a name that the app cannot read", () => {
  expect(shown("Am(V1)", [define("Am(V1)", [-1, 0, 2, 2, 1, 3])])).toEqual([["x02213", "own"]]);
});

test("one written for another tuning is marked", () => {
  expect(shown("D", [define("D", [0, 0, 0, 2, 3, 2])])[0]).toEqual(["000232", "ownOtherNotes"]);
});

test("a ukulele's slash chord has the bass note, and is marked where that is not the lowest", () => {
  expect(shown("G/B", [], "ukulele")[0]).toEqual(["0232", "bassInside"]);
  expect(shown("C/B", [], "ukulele")[0]).toEqual(["0002", "bassInside"]);
  expect(shown("F/C", [], "ukulele")[0]).toEqual(["2010", null]);
});
