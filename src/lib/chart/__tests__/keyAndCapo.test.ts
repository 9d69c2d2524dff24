import { Note } from "tonal";
import { songKeyName } from "@/lib/chart/keyAndCapo";
import { readKey, shiftKey, storedKey } from "@/lib/music/key";
import { ascii, bracket, chords, open } from "./show";

const TONICS = "C Db D Eb E F F# G Ab A Bb B".split(" ");
const FRETS = TONICS.map((_, fret) => fret);

it.each(TONICS)("in %s, shape plus capo is the pitch that the header names", (tonic) => {
  const wrong = [];
  for (const written of FRETS) {
    for (let transpose = -11; transpose <= 11; transpose++) {
      for (const capo of FRETS) {
        const text = `{key: ${tonic}}\n{capo: ${written}}\n[${tonic}]la`;
        const { chart, keyAndCapo, key } = open(text, { transpose, capo });
        const [{ text: shape, chordShapes }] = chart.symbols;
        const heard = (Note.chroma(tonic) + written + transpose + 12) % 12;
        const claims = [
          (Note.chroma(ascii(shape)) + capo) % 12,
          (chordShapes[0].root + capo) % 12,
          Note.chroma(ascii(chordShapes[0].soundsAs)),
          Note.chroma(key),
        ];
        const named = storedKey(keyAndCapo.shapes) === ascii(shape);
        if (!named || claims.some((claim) => claim !== heard))
          wrong.push({ text, transpose, capo });
      }
    }
  }
  expect(wrong).toEqual([]);
});

it.each([
  ["{key: G}\n{capo: 2}", "G C D G", "G C D G", "A"],
  ["{key: Bb}\n{capo: 3}", "G C D7 G", "G C D7 G", "Bb"],
  ["{key: C}\n{capo: 5}", "G C D Em", "G C D Em", "C"],
  ["{key: C}\n{capo: 5}", "G C F G", "G C F G", "F"],
  ["{capo: 4}", "Am Dm E7 Am", "Am Dm E7 Am", "C#m"],
  ["{transpose: -4}\n{capo: 4}", "B E F# B", "G C D G", "B"],
  ["{key: B}\n{transpose: -4}\n{capo: 4}", "B E F# B", "G C D G", "B"],
  ["Key: [A]\nCapo: 2", "A D E A", "G C D G", "A"],
  ["Key: [A]\nCapo: 2", "G C D G", "G C D G", "A"],
  ["Key: G\nCapo: 2nd fret", "G C D G", "G C D G", "A"],
  ["Tom: A\nCapotraste na 2ª casa", "G C D G", "G C D G", "A"],
])("opens %j over %s as its author meant it", (header, song, shapes, key) => {
  const text = `${header}\n${bracket(song)}`;
  expect([chords(text), open(text).key]).toEqual([shapes, key]);
});

const IN_G = "{key: G}\n[G]Hello [D/F#]world";

it("keeps the pitch under a capo, and spells the shapes in their own key", () => {
  expect(chords(IN_G, { capo: 4 })).toBe("Eb Bb/D");
  expect(open(IN_G, { capo: 4 }).key).toBe("G");
});

it("shows sounding chords instead of the shapes, or beside them", () => {
  expect(chords(IN_G, { capo: 2, part: "sounding" })).toBe("G D/F#");
  expect(open(IN_G, { capo: 2, part: "both" }).chart.symbols[0].pieces).toEqual([
    { role: "chord", text: "F" },
    { role: "sounding", text: " G" },
  ]);
  expect(chords(IN_G, { part: "both" })).toBe("G D/F#");
});

it("calls a chart shifted only when what it shows differs from the text", () => {
  const shifted = (options) => open(IN_G, options).chart.shifted;
  expect([{}, { transpose: 2, capo: 2 }, { capo: 2, part: "sounding" }].map(shifted)).toEqual([
    false,
    false,
    false,
  ]);
  expect([{ transpose: 1 }, { capo: 1 }].map(shifted)).toEqual([true, true]);
});

it("lets the song's key field rename the key without moving a chord", () => {
  const song = { key: "Em" };
  expect([chords(IN_G, { song }), open(IN_G, { song }).key]).toEqual(["G D/F#", "Em"]);
  expect(chords(IN_G, { song, names: "nashville" })).toBe("b3 b7/2");
});

it("adds the override and the remembered transpose, and prefers the entry's capo", () => {
  const entry = { keyOverride: "B", capoOverride: 0 };
  const { keyAndCapo, key } = open(IN_G, { transpose: 2, capo: 3, entry });
  expect([key, keyAndCapo.shift, keyAndCapo.capo]).toEqual(["Db", 6, 0]);
});

it("makes any picked key sound, whatever is remembered, and shows no drift", () => {
  for (const transpose of [-11, 0, 5]) {
    for (const tonic of TONICS) {
      const keyOverride = storedKey(shiftKey(readKey(tonic), -transpose));
      const entry = { keyOverride, pickedKey: tonic, capoOverride: null };
      const { key, keyAndCapo } = open(IN_G, { transpose, entry });
      expect([key, keyAndCapo.driftedFrom]).toEqual([tonic, null]);
    }
  }
});

it("knows the picked key once a later transpose has moved the entry", () => {
  const entry = { keyOverride: "G", pickedKey: "G", capoOverride: null };
  const { key, keyAndCapo } = open(IN_G, { transpose: 2, entry });
  expect([key, storedKey(keyAndCapo.driftedFrom)]).toEqual(["A", "G"]);
});

it("has no key only when there is neither a key nor a chord", () => {
  expect(open("Just words").keyAndCapo).toMatchObject({
    original: null,
    sounding: null,
    guessed: false,
  });
});

it.each([
  ["Do Sol", "Sim"],
  ["Em H7", "Hm"],
  ["Em B7", "Bm"],
])("names a key as the chart %s would", (song, expected) => {
  const notation = { spelling: "key", names: "written" };
  expect(songKeyName(open(bracket(song)).parsed, readKey("Bm"), notation)).toBe(expected);
});
