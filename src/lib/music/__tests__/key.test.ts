import { bracket, open } from "@/lib/chart/__tests__/show";
import { keyName, readKey, shiftKey, storedKey } from "../key";

it.each([
  ["Bbm", "Bbm"],
  ["b♭ minor", "Bbm"],
  ["g", "G"],
  ["F sharp minor", "F#m"],
  ["Sol", "G"],
  ["la-", "Am"],
  ["Si bémol majeur", "Bb"],
  ["Re menor", "Dm"],
  ["SolM", "G"],
  ["Fis", "F#"],
  ["Es-Dur", "Eb"],
  ["h-Moll", "Bm"],
  ["B", "B"],
  ["Cb", "B"],
  ["Ａｍ", "Am"],
])("reads the key %j as %s", (text, stored) => {
  expect(storedKey(readKey(text))).toBe(stored);
});

it.each(["", "Gee", "X", "G7sus", "Dorian", "12"])("does not read %j as a key", (text) => {
  expect(readKey(text)).toBeNull();
});

it("gives a shifted key its usual name, and an unshifted one its own", () => {
  const circle = (name) =>
    Array.from({ length: 12 }, (_, step) => storedKey(shiftKey(readKey(name), step))).join(" ");
  expect(circle("C")).toBe("C Db D Eb E F F# G Ab A Bb B");
  expect(circle("Cm")).toBe("Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm");
  expect(storedKey(shiftKey(readKey("Gb"), 12))).toBe("Gb");
});

it.each([
  ["key", "letters", "B♭m"],
  ["sharp", "nashville", "A♯m"],
  ["key", "german", "Bm"],
  ["sharp", "german", "Aism"],
  ["flat", "solfege", "Si♭m"],
])("names B flat minor by %s in %s", (spelling, names, expected) => {
  expect(keyName(readKey("Bbm"), { spelling, names })).toBe(expected);
});

it.each([
  ["G D", "G"],
  ["C D G Em C D G", "G"],
  ["Am Dm E7 Am", "Am"],
  ["Em C D Em", "Em"],
  ["Dm7 G7 Cmaj7", "C"],
  ["A7 D7 A7 E7 D7 A7", "A"],
  ["Gb Cb Db Gb", "Gb"],
  ["Cdim", "Cm"],
])("guesses that %s is in %s", (progression, expected) => {
  const { key, keyAndCapo } = open(bracket(progression));
  expect([key, keyAndCapo.guessed]).toEqual([expected, true]);
});
