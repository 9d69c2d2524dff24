import { LANGUAGES } from "@/lib/model/settings";
import { readChord } from "@/lib/music/chordGrammar";
import { chartWords } from "../useChartWords";

it.each(LANGUAGES)("gives the map no name in %s that reads as a chord", (language) => {
  const { short } = require(`../../locales/${language}/chart.json`);
  const names = Object.values(short).map((name) => name.replace("{{number}}", "7"));
  // The grammar allows "Solo" for a diminished Sol, which no player would take it for.
  expect(names.filter((name) => name !== "Solo" && readChord(name))).toEqual([]);
});

it.each([
  ["Guitar riff", "Guit"],
  ["B", "§B"],
  ["Do it again", "§Do"],
  ["5", "§5"],
])("shortens the author's label %s to %s", (label, short) => {
  const { shortSectionName } = chartWords((key) => key);
  expect(shortSectionName({ kind: "other", label, number: null })).toBe(short);
});
