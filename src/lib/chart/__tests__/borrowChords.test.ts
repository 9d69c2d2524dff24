import fc from "fast-check";
import { textOf } from "@/lib/chordpro/lines";
import { chartWith, drawn, optionsFor } from "@/lib/layout/__tests__/charts";
import { layOutChart } from "@/lib/layout/layOutChart";
import { pieceFace } from "@/lib/layout/symbols";
import { canBorrowChords } from "../borrow/borrowChords";
import { syllablesOf } from "../borrow/syllables";

const FIRST = "[G]Lanterns on the [C]water\n[D]Carry me back [G]home [D7]";
const SECOND = "Shadows of the harbour\nFollow where I roam";
const borrowed = (text, transpose = 0) => chartWith(text, { borrowsChords: true, transpose });
const lastRows = (text, transpose) =>
  drawn(layOutChart(borrowed(text, transpose), optionsFor(900))).slice(-2);

it.each([
  ["home", 1],
  ["loved", 1],
  ["wanted", 2],
  ["little", 2],
  ["lonely", 2],
  ["being", 2],
  ["every", 2],
  ["gloria", 3],
])("sings %s to %i notes", (word, count) => {
  expect(syllablesOf(word, true)).toHaveLength(count);
});

it("shows no borrowed chord unasked", () => {
  const chart = chartWith(`${FIRST}\n\n${SECOND}`, {});
  expect(canBorrowChords(chart)).toBe(true);
  expect(drawn(layOutChart(chart, optionsFor(900))).slice(-2)).toEqual(SECOND.split("\n"));
});

it("puts the first verse's chords on the same syllables, in the key in force", () => {
  expect(lastRows(`${FIRST}\n\n${SECOND}`, 2)).toEqual([
    "[A]Shadows of the [D]harbour",
    "[E]Follow where I [A]roam[E7]",
  ]);
});

it("keeps a chord off a weak word where a line has a syllable more", () => {
  expect(lastRows(`${FIRST}\n\nShadows fall on the harbour\nFollow where I roam`)[0]).toBe(
    "[G]Shadows fall on the [C]harbour",
  );
});

it("counts Japanese by its kana", () => {
  expect(
    lastRows("[G]あさの[C]さかみち\n[D]かぜが[G]ふく\n\nきょうの みなとで\nほしをみる"),
  ).toEqual(["[G]きょうの [C]みなとで", "[D]ほしを[G]みる"]);
});

it("takes a chorus's chords from the chorus, and leaves a verse's remarks behind", () => {
  const chorus = "[Em]Shadows of the [*softly]harbour\n[Am]Follow where I roam";
  expect(lastRows(`${FIRST}\n\n{soc}\n${chorus}\n{eoc}\n\n{soc}\n${SECOND}\n{eoc}`)).toEqual([
    "[Em]Shadows of the harbour",
    "[Am]Follow where I roam",
  ]);
});

it.each([
  ["has more lines", `${FIRST}\n\n${SECOND}\nAll the way back home`],
  ["has another metre", `${FIRST}\n\nOh no\nWe are never ever going to see the harbour again`],
  ["is a bridge", `${FIRST}\n\nBridge:\n${SECOND}`],
  ["comes first", `Verse 1:\n${SECOND}\n\nVerse 2:\n${FIRST}`],
  ["follows a key change", `{key: G}\n${FIRST}\n\n{key: A}\n[A]Up [E]now\n\n${SECOND}`],
])("leaves a stanza bare that %s", (_name, text) => {
  expect(canBorrowChords(chartWith(text, {}))).toBe(false);
  expect(borrowed(text).lines).toEqual(chartWith(text, {}).lines);
});

it("sets a borrowed chord in another face, with its shape and no place in the text", () => {
  const { lines, symbols } = borrowed(`${FIRST}\n\n${SECOND}`);
  const [own, lent] = [lines[0].segments[0], lines[3].segments[0]];
  expect([own, lent].map(({ symbol }) => pieceFace(symbols[symbol].pieces[0]))).toEqual([
    "bold",
    "italic",
  ]);
  expect(symbols[lent.symbol].chordShapes).toEqual(symbols[own.symbol].chordShapes);
  expect(lent.source).toBeUndefined();
});

it("keeps every word, and lends a line all of its chords in order or none", () => {
  const word = fc.constantFrom("the", "a", "harbour,", "remember", "row", "<b>slow</b>", "夜", "…");
  const chord = fc.constantFrom("", "", "[G]", "[C]", "[D][Em]");
  const line = fc.array(fc.tuple(chord, word, word), { minLength: 3, maxLength: 9 });
  let lent = 0;
  fc.assert(
    fc.property(fc.tuple(line, line), (lines) => {
      const verse = (write) => lines.map((words) => `oh ${words.map(write).join(" ")}`).join("\n");
      const text = `${verse(([name, first]) => name + first)}\n\n${verse(([, , second]) => second)}`;
      const chart = borrowed(text);
      const wordsOf = (each) => each.lines.map(({ segments }) => textOf(segments));
      const chordsOf = (own) =>
        own.map(({ segments }) =>
          segments.flatMap(({ symbol }) => chart.symbols[symbol]?.text ?? []),
        );
      const later = chordsOf(chart.lines.slice(3));
      const bare = later.flat().length === 0;
      if (!bare) lent++;
      expect(wordsOf(chart)).toEqual(wordsOf(chartWith(text, {})));
      expect(later).toEqual(bare ? [[], []] : chordsOf(chart.lines.slice(0, 2)));
    }),
  );
  expect(lent).toBeGreaterThan(30);
});

it("borrows nothing from before a key change that the text does not announce", () => {
  const raised = "Chorus:\n[Ab]Row it [Db]home, [Eb]row it [Ab]home\n\nVerse 2:";
  const text = `{key: G}\nVerse 1:\n${FIRST}\n\n${raised}\n${SECOND}`;
  expect(lastRows(text)).toEqual(SECOND.split("\n"));
});
