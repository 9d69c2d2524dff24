import fc from "fast-check";
import { buildChart } from "@/lib/chart/buildChart";
import { resolveKeyAndCapo } from "@/lib/chart/keyAndCapo";
import { readSong } from "@/lib/chordpro/readSong";
import { layOutChart } from "@/lib/layout/layOutChart";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import { UNTOUCHED } from "@/lib/model/perfState";
import { plainFileName } from "../fileName";
import { chartPages } from "../pages";
import { A4, LETTER, paperFor } from "../paper";
import { setlistSections } from "../sections";

const words = { section: String, keyChange: String, untransposed: String, tabUntransposed: "" };
const options = { width: 680, words, measurer: bundledFonts };
const HEIGHT = 880;

function chartOf(body) {
  const song = { key: null, defaultCapo: 0, writtenChords: "shapes" };
  const parsed = readSong(body, null);
  const notation = { spelling: "key", names: "written", part: "guitar" };
  return buildChart(parsed, song, resolveKeyAndCapo(parsed, song, UNTOUCHED, null), notation);
}

const inked = (rows) =>
  rows
    .flatMap(({ cells }) => cells.map(({ symbol, text }) => (symbol?.text ?? "") + text))
    .join("")
    .replaceAll(" ", "");

test("pages hold the whole chart in order, fit their height, and never end on a label", () => {
  const part = fc.constantFrom(
    "[G]Rain on the [D/F#]tin roof",
    "plain words with no chords",
    "",
    "{soc}\n[C]Carry me [G]home\n{eoc}",
    "[Am]round and ".repeat(30),
    "[Am]longer than a page ".repeat(150),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 60, size: "max" }), (parts) => {
      const chart = chartOf(parts.join("\n"));
      const pages = chartPages(chart, options, HEIGHT);
      expect(inked(pages.flat())).toBe(inked(layOutChart(chart, { ...options, size: 18 }).rows));
      for (const rows of pages) {
        for (const left of new Set(rows.map((row) => row.left))) {
          const column = rows.filter((row) => row.left === left);
          expect(column.reduce((sum, row) => sum + row.height, 0)).toBeLessThanOrEqual(HEIGHT);
          expect(column[0].kind).not.toBe("gap");
          expect(column.at(-1).kind).not.toBe("label");
        }
      }
    }),
    { numRuns: 40 },
  );
});

test("a song a little over a page is fitted on one", () => {
  const chart = chartOf("[G]Rain on the [D]roof\n".repeat(30));
  expect(layOutChart(chart, { ...options, size: 18 }).height).toBeGreaterThan(HEIGHT);
  expect(chartPages(chart, options, HEIGHT)).toHaveLength(1);
});

test("a tab wider than the paper goes on below, with its strings still in step", () => {
  const strings = ["e|", "B|", "G|"].map((name) => name + "--3-5h7---".repeat(25));
  const rows = chartPages(chartOf(`{sot}\n${strings.join("\n")}\n{eot}`), options, HEIGHT).flat();
  expect(strings.map((_, string) => rows.map(({ cells }) => cells[string].text).join(""))).toEqual(
    strings,
  );
  for (const { cells, size } of rows) {
    expect(new Set(cells.map(({ text }) => text.length)).size).toBe(1);
    expect(widthOf(cells[0].text, bundledFonts("mono"), size)).toBeLessThanOrEqual(options.width);
  }
});

test("only the faces in use are named, and Japanese in one weight", () => {
  const facesOf = (title, body) =>
    setlistSections({
      header: "Friday",
      songs: [{ title, facts: "G", chart: chartOf(body) }],
      words,
      paper: A4,
    }).faces.sort();
  expect(facesOf("Grüße", "[G]Straße")).toEqual(["bold", "regular"]);
  expect(facesOf("雨の歌", "[G]あめが降る")).toEqual(["bold", "japanese", "regular"]);
});

test("paper is Letter where that is usual, and A4 elsewhere", () => {
  expect(["US", "MX", "DE", "BR", "JP", null].map(paperFor)).toEqual([
    LETTER,
    LETTER,
    A4,
    A4,
    A4,
    A4,
  ]);
});

test.each([
  ["Frühlingsfest 2027", "Frühlingsfest 2027"],
  ["../../songs/a", "songs a"],
  ['AC/DC: "live" 100%?', "AC DC live 100"],
  ["春".repeat(80), "春".repeat(60)],
  ["🎸 …", "Setlist"],
])("the setlist %s is saved as %s", (name, file) => {
  expect(plainFileName(name, "Setlist")).toBe(file);
});
