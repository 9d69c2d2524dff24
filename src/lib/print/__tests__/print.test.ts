import fc from "fast-check";
import { chartFrom, WORDS as words } from "@/lib/layout/__tests__/charts";
import { layOutChart } from "@/lib/layout/layOutChart";
import { bundledFonts } from "@/lib/layout/measurer";
import { bottomOf } from "@/lib/layout/rows";
import { plainFileName } from "../fileName";
import { chartPages } from "../pages";
import { A4, LETTER, paperFor } from "../paper";
import { setlistSections } from "../sections";

const options = { width: 680, words, measurer: bundledFonts };
const HEIGHT = 880;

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
      const chart = chartFrom(parts.join("\n"));
      const { layout, pages } = chartPages(chart, options, HEIGHT);
      const columns = pages.flat().map(({ first, end }) => layout.rows.slice(first, end));
      expect(inked(columns.flat())).toBe(inked(layOutChart(chart, { ...options, size: 18 }).rows));
      for (const column of columns) {
        expect(bottomOf(column.at(-1)) - column[0].top).toBeLessThanOrEqual(HEIGHT);
        expect(column[0].kind).not.toBe("gap");
        expect(column.at(-1).kind).not.toBe("label");
      }
    }),
    { numRuns: 25, seed: 17 },
  );
});

test.each([
  [4, { size: 18, columns: 1, pages: 1 }],
  [19, { size: 17, columns: 1, pages: 1 }],
  [30, { size: 18, columns: 2, pages: 1 }],
  [46, { size: 14, columns: 2, pages: 1 }],
  [60, { size: 18, columns: 2, pages: 2 }],
])("a song of %i lines is set as %j", (lines, expected) => {
  const chart = chartFrom("[G]Rain on the [D]roof\n".repeat(lines));
  const { layout, pages } = chartPages(chart, options, HEIGHT);
  expect({ size: layout.size, columns: layout.columns, pages: pages.length }).toEqual(expected);
});

test("notes and the copyright are on each page, and a break closes the last", () => {
  const song = {
    title: "Tin Roof",
    facts: "G",
    notes: ["Drums <count> in"],
    copyright: "© 2027 The Lanterns",
    set: "Set 1",
    breakAfter: "Break",
    chart: chartFrom("[G]Rain on the [D]roof\n".repeat(60)),
  };
  const { html } = setlistSections({ header: "Friday", songs: [song], words, paper: A4 });
  const pages = html.split('class="page"').slice(1);
  expect(pages.map((page) => page.includes("Break"))).toEqual([false, true]);
  for (const page of pages) expect(page).toMatch(/Friday · Set 1.*Drums &lt;count&gt; in.*© 2027/);
});

test("only the faces in use are named, and Japanese in one weight", () => {
  const facesOf = (title, body) =>
    setlistSections({
      header: "Friday",
      songs: [{ title, facts: "G", chart: chartFrom(body) }],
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
