import { anyOf, NUMBER_NAMES, numberIn, pattern, TABLES } from "../words/anyOf";
import { ENGLISH } from "../words/en";

const KINDS = Object.keys(ENGLISH);

it("has a table for each of the eight languages, with every kind of word", () => {
  expect(new Set(TABLES).size).toBe(8);
  for (const table of TABLES) expect(KINDS.filter((kind) => !table[kind]?.trim())).toEqual([]);
});

it.each(KINDS)("builds a pattern that matches each %s word, in capitals too", (kind) => {
  const whole = pattern`^${anyOf(kind)}$`;
  const words = TABLES.flatMap((table) => table[kind].split(/[,;]\s*/));
  const typed = words.map((word) => word.replaceAll("*", "e").replace("#", "2"));
  expect(words.filter((word) => word !== word.toLowerCase())).toEqual([]);
  expect(typed.filter((word) => !whole.test(word) || !whole.test(word.toUpperCase()))).toEqual([]);
});

it("matches whole words, with or without their accents and spaces", () => {
  const prechorus = pattern`${anyOf("prechorus")}`;
  const found = ["Pré-Refrão", "prerefrao", "Pre Chorusx2", "channels"].map((text) =>
    prechorus.test(text),
  );
  expect(found).toEqual([true, true, true, false]);
});

it("reads every language's numbers", () => {
  for (const { numbers } of TABLES) {
    const groups = numbers.split(/;\s*/).map((names) => names.split(/,\s*/));
    expect(groups.length).toBeLessThanOrEqual(NUMBER_NAMES.length);
    groups.forEach((names, index) =>
      expect(names.map(numberIn)).toEqual(names.map(() => index + 1)),
    );
  }
});
