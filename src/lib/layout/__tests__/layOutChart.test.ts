import fc from "fast-check";
import { chordCellAt, rowIndexOf, startOfLine } from "../findRows";
import { layOutChart, rowsInKey } from "../layOutChart";
import { bundledFonts, widthOf } from "../measurer";
import { sizeAt } from "../proportions";
import { chartFrom, drawn, layoutFrom, optionsFor, verses } from "./charts";

describe("a sung line", () => {
  it("wraps between its phrases and indents what continues", () => {
    const layout = layoutFrom("[G]Lanterns on the [C]water, all the [D]way back home");
    expect(drawn(layout)).toEqual(["[G]Lanterns on the [C]water,", "all the [D]way back home"]);
    expect(layout.rows.map((row) => row.indent > 0)).toEqual([false, true]);
  });

  it.each([
    [
      "evenly",
      "Carry all the lanterns down to the water",
      ["Carry all the lanterns", "down to the water"],
    ],
    [
      "at a comma off the middle",
      "Oh my love, we row the whole night long",
      ["Oh my love,", "we row the whole night long"],
    ],
    [
      "at a phrase space",
      "Row it slow   under the harbour wall tonight",
      ["Row it slow", "under the harbour wall tonight"],
    ],
    [
      "with no word left alone",
      "Carry all the lanterns down again, Mary",
      ["Carry all the lanterns", "down again, Mary"],
    ],
    [
      "between Japanese phrases",
      "終電が過ぎたホームで君の名前を呼んでみたけれど",
      ["終電が過ぎたホームで君の", "名前を呼んでみたけれど"],
    ],
  ])("breaks %s", (_name, text, rows) => {
    expect(drawn(layoutFrom(text))).toEqual(rows);
  });

  it("never breaks a name in katakana, or leaves a phrase's last kana alone", () => {
    for (let width = 110; width < 420; width += 11) {
      const rows = drawn(layoutFrom("わたしの主イエスよそばにいてください。", { width }));
      expect(rows.filter((row) => /^(エス|ス|い。)/.test(row))).toEqual([]);
    }
  });

  it("takes no chord row without chords, and no lyric row without words", () => {
    const [both, words, chords] = layoutFrom("[G]Rain\nOn tin\n[C] [D]").rows;
    expect([both.symbolHeight > 0, both.textHeight > 0]).toEqual([true, true]);
    expect(words.symbolHeight).toBe(0);
    expect(chords.textHeight).toBe(0);
  });

  it("moves a word with a chord inside it whole", () => {
    expect(drawn(layoutFrom("Row the boat to[G]geth[D]er all night", { width: 200 }))).toEqual([
      "Row the boat",
      "to[G]geth[D]er all night",
    ]);
  });

  it("joins syllables that a wide chord pulls apart, but not words", () => {
    expect(drawn(layoutFrom("[Cmaj7]a[G]lone [Cmaj7]I [G]go"))).toEqual([
      "[Cmaj7]a~[G]lone [Cmaj7]I [G]go",
    ]);
  });

  it("takes words along when the chords after it must wrap", () => {
    expect(drawn(layoutFrom("Lanterns on the water, all the way   [G]  [D/F#]"))).toEqual([
      "Lanterns on the water,",
      "all the way   [G]  [D/F♯]",
    ]);
  });

  it("gives a chord with no lyric its own width", () => {
    const [first] = layoutFrom("[Cmaj7][G]Rain").rows[0].cells;
    expect(first.width).toBeGreaterThan(first.symbolWidth);
  });

  it("gives up the indent before it breaks a word, and breaks only one wider than the screen", () => {
    const layout = layoutFrom("a remember Donaudampfschiff", { width: 330, size: 66 });
    expect(drawn(layout)).toEqual(["a", "remember", "Donauda~", "mpfschiff"]);
  });

  it("wraps Japanese between characters, and never before closing marks or small kana", () => {
    const rows = drawn(layoutFrom("あいうえおかきくけ、さしすせそたちきゃく", { width: 200 }));
    expect(rows).toHaveLength(3);
    expect(rows.filter((row) => /^[、ゃ]/.test(row))).toEqual([]);
  });

  it("keeps French punctuation with its word", () => {
    expect(drawn(layoutFrom("Sur le pont, la nuit\u00a0!", { width: 195 }))).toEqual([
      "Sur le pont,",
      "la nuit !",
    ]);
  });
});

it("breaks a bar line after a bar, at every width", () => {
  for (let width = 200; width < 400; width += 5) {
    const rows = drawn(
      layoutFrom("| Bm . . . | E . . . | Cadd9 . . . | F#m . . . | D . . . |", { width }),
    );
    expect(rows.length).toBeGreaterThan(1);
    expect(rows.filter((row) => !row.endsWith("|"))).toEqual([]);
  }
});

it.each([
  [4, 300, [2, 2]],
  [5, 358, [3, 2]],
  [6, 460, [3, 3]],
  [8, 358, [2, 2, 2, 2]],
  [8, 660, [4, 4]],
])("wraps %i bars at %i px into rows of %j", (bars, width, expected) => {
  const { rows } = layoutFrom(`|${" Am . . . |".repeat(bars)}`, { width });
  expect(rows.map(({ cells }) => cells.filter((cell) => cell.symbol).length)).toEqual(expected);
});

it("sets a span of rows in another key as the whole layout would", () => {
  const text = `{key: G}\n${verses(9)}`;
  const [layout, moved] = [layoutFrom(text), chartFrom(text, 1)];
  const inNewKey = layOutChart(moved, optionsFor(358));
  for (let first = 0; first < 12; first++) {
    const inked = (rows) => rows.filter((row) => row.kind !== "gap");
    expect(inked(rowsInKey(layout, moved, { first, end: first + 9 }))).toEqual(
      inked(inNewKey.rows.slice(first, first + 9)),
    );
  }
});

it("leaves no gaps where words alone drops stanzas of chords", () => {
  const chart = chartFrom("[G] [D]\n\n[C]Rain\n\n[G] [D]\n\n[C]Sun\n\n[G]", 0, "words");
  const layout = layOutChart(chart, optionsFor(358));
  expect(drawn(layout)).toEqual(["Rain", "", "Sun"]);
  expect(drawn(layout)[rowIndexOf(layout, startOfLine(4))]).toBe("Sun");
});

it("says that a tab or an unreadable chord was left behind, only once the chart has moved", () => {
  const text = "{key: C}\n[C]Rain [G7zz9]on\n{sot}\ne|--0--|\n{eot}";
  const notes = (transpose) => {
    const layout = layoutFrom(text, { transpose });
    return drawn(layout).filter((_, index) => layout.rows[index].kind === "warning");
  };
  expect(notes(0)).toEqual([]);
  expect(notes(2)).toEqual(["Not transposed: G7zz9", "Tab not transposed"]);
});

it("finds the chord under a finger", () => {
  const [row] = layoutFrom("[G]Lanterns on the [C]water").rows;
  const x = row.cells[0].width;
  expect(chordCellAt(row, x + 4, 24)).toMatchObject({ segment: 1, symbol: { text: "C" } });
  expect(chordCellAt(row, x / 2, 24)).toBeNull();
});

it.each([
  ["one 100 KB word", "a".repeat(100_000)],
  ["50,000 brackets", "[".repeat(50_000)],
  ["30,000 chords in a word", `a${"[C]".repeat(30_000)}b`],
  ["one 100 KB annotation", `[*${"word ".repeat(19_000)}]a`],
  ["100 KB of spaces between two words", `[C]a${" ".repeat(100_000)}b`],
])("lays out %s", (_name, text) => {
  const { rows, width } = layoutFrom(text);
  const widest = rows.map(({ cells }) => cells.reduce((sum, cell) => sum + cell.width, 0));
  expect(rows.length).toBeGreaterThan(1);
  expect(widest.every((used) => used <= width + 0.01)).toBe(true);
});

describe("over random charts, widths and sizes", () => {
  const chord = fc.constantFrom(
    "C",
    "Am",
    "F#m7b5/C#",
    "Bbmaj7",
    "G D/F# Em",
    "*hold it here a while",
    "N.C.",
  );
  const syllable = fc.constantFrom("a", "lan", "tern", "ing", "Wo", "müh", "i", "strength");
  const japanese = fc.constantFrom("さ", "くら", "夜、", "きょう", "「海」", "だった。");
  const chorded = (part) =>
    fc
      .tuple(fc.option(chord, { freq: 2 }), part)
      .map(([name, text]) => (name ? `[${name}]${text}` : text));
  const joined = (part, most, by) =>
    fc.array(part, { minLength: 1, maxLength: most }).map((parts) => parts.join(by));
  const word = joined(chorded(syllable), 4, "");
  const line = fc.oneof(
    joined(
      fc.oneof(
        word,
        word,
        chord.map((name) => `[${name}]`),
      ),
      10,
      " ",
    ),
    joined(chorded(japanese), 16, ""),
    joined(word, 6, " ").map((text) => `{c: ${text}}`),
    joined(word, 6, " ").map((text) => `{soc}\n${text}\n{eoc}`),
  );
  const charts = fc.record({
    chart: fc
      .tuple(joined(line, 5, "\n"), fc.integer({ min: -11, max: 11 }))
      .map(([text, by]) => chartFrom(text, by)),
    width: fc.integer({ min: 288, max: 1000 }),
    size: fc.integer({ min: 8, max: 30 }).map((tenths) => sizeAt(tenths / 10)),
  });
  const always = (check) =>
    fc.assert(
      fc.property(charts, ({ chart, width, size }) =>
        check(layOutChart(chart, optionsFor(width, size)), chart),
      ),
      { numRuns: 300, seed: 17 },
    );
  const unspaced = (texts) => texts.join("").replaceAll(" ", "");
  const textOf = (row) => row.cells.map((cell) => cell.text).join("");

  it("cuts nothing off, and lets no chord touch another", () => {
    always(({ rows, width }) => {
      for (const { cells, indent, size } of rows) {
        let x = indent;
        let chordEnd = -Infinity;
        for (const cell of cells) {
          expect(cell.symbol ? x - chordEnd : Infinity).toBeGreaterThanOrEqual(size * 0.2);
          if (cell.symbol) chordEnd = x + cell.symbolWidth;
          x += cell.width;
        }
        expect(x).toBeLessThanOrEqual(width + 0.01);
      }
    });
  });

  it("keeps every word and chord, in order, in rows that do not overlap", () => {
    always(({ rows }, chart) => {
      const own = rows.filter((row) => row.kind === "sung" || row.kind === "comment");
      const cells = own.flatMap((row) => row.cells);
      const segments = chart.lines
        .filter((l) => l.kind === "sung" || l.kind === "comment")
        .flatMap((l) => l.segments);
      expect(unspaced(cells.map((cell) => (cell.symbol?.text ?? "") + cell.text))).toBe(
        unspaced(segments.map(({ symbol, text }) => (chart.symbols[symbol]?.text ?? "") + text)),
      );
      rows
        .slice(1)
        .forEach((row, index) => expect(row.top).toBe(rows[index].top + rows[index].height));
    });
  });

  it("never starts a row with Japanese closing marks or small kana, where there is room to wrap", () => {
    always(({ rows, width, size }) => {
      const starts = width < size * 12 ? [] : rows.map((row) => textOf(row).charAt(0));
      expect(starts.join("")).not.toMatch(/[、。」ょっ]/);
    });
  });

  it("keeps a word whole unless it is wider than the screen", () => {
    fc.assert(
      fc.property(joined(joined(syllable, 4, ""), 12, " "), charts, (text, { width, size }) => {
        const fits = (each) => widthOf(each, bundledFonts("regular"), size) <= width;
        const shown = layoutFrom(text, { width, size }).rows.flatMap((row) =>
          textOf(row).split(" "),
        );
        expect(shown).toEqual(expect.arrayContaining(text.split(" ").filter(fits)));
      }),
      { seed: 17 },
    );
  });
});

describe("words that are sung again", () => {
  it("keep their own chords and places", () => {
    const layout = layoutFrom("[G]Row it slow\n[C]Row it slow\nRow [G]it slow\n[G]Row it slow");
    expect(drawn(layout)).toEqual([
      "[G]Row it slow",
      "[C]Row it slow",
      "Row [G]it slow",
      "[G]Row it slow",
    ]);
  });

  it("hold another chord under the same number after a key change", () => {
    const chart = chartFrom("{key: G}\n[G]Row it\n{key: A}\n[A]Row it", 0, "guitar", "nashville");
    const symbols = layOutChart(chart, optionsFor(358))
      .rows.filter(({ kind }) => kind === "sung")
      .map(({ cells: [{ symbol }] }) => [symbol.text, symbol.chordShapes[0].name]);
    expect(symbols).toEqual([
      ["1", "G"],
      ["1", "A"],
    ]);
  });
});

describe("a text being typed", () => {
  it("has the same rows from its kept lines as from a fresh layout", () => {
    const text =
      "[G]Lanterns on the [C]water, all the [D]way back home\n{soc}\n[G]Lanterns on the [C]water, all the [D]way back home\n{eoc}\n{c: Slow [Am]}\n<b>Row</b> it [Bb/D]slow\n| G | C |";
    const kept = { ...optionsFor(300), wrappedLines: new Map() };
    const rowsOf = (chart, options) =>
      layOutChart(chart, options).rows.map(({ cells, ...row }) => ({
        ...row,
        cells: cells.map((cell) => ({ ...cell, symbol: cell.symbol?.pieces })),
      }));
    for (let at = 0; at <= text.length; at += 3) {
      for (const typed of [text.slice(0, at), `${text.slice(0, at)}m${text.slice(at)}`]) {
        const chart = chartFrom(typed);
        expect(rowsOf(chart, kept)).toEqual(rowsOf(chart, optionsFor(300)));
      }
    }
  });
});
