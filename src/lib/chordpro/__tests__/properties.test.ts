import fc from "fast-check";
import { open, show } from "@/lib/chart/__tests__/show";
import { anyText } from "./anyText";

it("reads any text into a chart that keeps its own rules", () => {
  fc.assert(
    fc.property(anyText, fc.integer({ min: -11, max: 11 }), (text, transpose) => {
      const { lines, symbols } = open(text, { transpose }).chart;
      const kinds = lines.map(({ kind }) => kind).join(" ");
      expect(kinds).not.toMatch(/^gap|gap$|gap gap/);
      const segments = lines.flatMap((line) => line.segments);
      expect(segments.filter(({ symbol }) => symbol !== -1 && !symbols[symbol])).toEqual([]);
      expect(
        segments.filter(
          ({ source }) => source && !(source.start < source.end && source.end <= text.length),
        ),
      ).toEqual([]);
      expect(segments.map((segment) => segment.text).join("")).not.toMatch(/[^\S ]/);
    }),
    { seed: 1, numRuns: 400 },
  );
});

const word = fc.stringMatching(/^[kwyzéß雨][a-zñ風]{2,7}$/);
const beside = fc.constantFrom(
  ...[
    [" ", " ", " ", "\u00a0", "\t", ", ", " - ", " | ", " } ", " ] ", " & ", " < ", "/"],
    ["[G]", " [F#m7]", "[*softly]", " [N.C.] ", "<i>", "</i>", " (", ") "],
  ].flat(),
);
const sungLine = fc.array(fc.tuple(word, beside), { minLength: 1, maxLength: 6 });
const between = fc.constantFrom(
  ...[
    ["\n", "\r\n", "\r", "\n\n", " [\n", " {\n", "\n# note\n", "\n{x_mood: blue}\n"],
    ["\n{soc}\n", "\n{eoc}\n", "\n{sot}\n", "\n{eot}\n", "\n{sog}\n", "\n{start_of_ly}\n"],
    ["\n{key: D}\n", "\nG   D7  Em\n", "\n| C . G . |\n", "\n{start_of_bridge}\n"],
  ].flat(),
);

it("keeps every sung word, in order, whatever surrounds it", () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(sungLine, between), { maxLength: 12 }), (song) => {
      const text = song.map(([line, end]) => line.flat().join("") + end).join("");
      const { lines } = open(text, { transpose: 2 }).chart;
      const shown = lines.flatMap(({ segments }) => segments.map((part) => part.text)).join("");
      let at = 0;
      for (const [sung] of song.flatMap(([line]) => line)) {
        at = shown.indexOf(sung, at);
        expect(at).toBeGreaterThanOrEqual(0);
        at += sung.length;
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});

it("stops writing out a large chorus, and goes on showing its label", () => {
  const chorus = `{soc}\n${"[G]Row it [D]home\n".repeat(2000)}{eoc}\n`;
  const { lines } = open(chorus + "{chorus}\n".repeat(5000)).chart;
  expect(lines.filter(({ section }) => section === "chorus")).toHaveLength(5001);
  expect(lines.filter(({ kind }) => kind === "sung").length).toBeLessThan(12_000);
});

it("counts a long bracket towards the size of a recalled chorus", () => {
  const chorus = `{soc}\n[${"G ".repeat(9000)}]\n{eoc}\n`;
  const { symbols } = open(chorus + "{transpose: 1}\n{chorus}\n".repeat(3000)).chart;
  expect(symbols.filter(({ chordShapes }) => chordShapes.length > 0).length).toBeLessThan(10);
});

it.each(["[", "]", "{", "[G", "7", "G7 ", "C-", "(G)", "<b ", "\t", "A ", "{t: a}", "a \\\n"])(
  "reads 20 KB of %j on one line, alone or in a bracket",
  (unit) => {
    const line = unit.repeat(20_000 / unit.length);
    expect(show(`[G]${line}\n[${line}]\n[C]end`).at(-1)).toBe("[C]end");
  },
);

it("gives a text the same chart whatever was read before it", () => {
  const text = "C   G   Am  Do7\nSlow the tram\n[Do7]home [C]now [Do7]";
  const before = show(text, { transpose: 2 });
  // Thousands of other words and brackets push every earlier one out of the reader's memory.
  for (let filled = 0; filled < 9; filled++) {
    const others = Array.from(
      { length: 700 },
      (_, index) => `[*${filled} ${index}] G${filled}x${index}`,
    ).join("\n");
    expect(show(`${text}\n\n${others}\n\n${text}`, { transpose: 2 }).slice(-2)).toEqual(before);
    expect(show(text, { transpose: 2 })).toEqual(before);
  }
});
