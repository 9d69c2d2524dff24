import type { Chart } from "@/lib/chart/chart";
import { textOf } from "@/lib/chordpro/lines";
import { layOutForScreen } from "@/lib/layout/layOutForScreen";
import { bundledFonts } from "@/lib/layout/measurer";
import type { ChartLayout, ChartWords } from "@/lib/layout/rows";
import { pageAfter } from "@/lib/stage/paging";
import english from "@/locales/en/chart.json";

const WORDS: ChartWords = {
  section: (kind, number) => `${english.section[kind]} ${number}`.trim(),
  keyChange: (key) => english.keyChange.replace("{{key}}", key),
  untransposed: (chords) => english.untransposed.replace("{{chords}}", chords),
  tabUntransposed: english.tabUntransposed,
};

/** The words of each row, for each line that `chartText` prints. A tab prints a line for each string. */
function wordsOfRows({ chart, rows }: ChartLayout): string[][] {
  const byLine = chart.lines.map(({ kind, segments }): string[][] =>
    kind === "tab" ? segments.map(() => []) : [[]],
  );
  for (const { kind, line, cells } of rows) {
    const printed = byLine[line] ?? [];
    if (kind === "tab") for (const { segment, text } of cells) printed[segment]?.push(text);
    else if (kind !== "warning") printed[0]?.push(textOf(cells));
  }
  return byLine.flat();
}

/** How a chart falls on a screen of this many pixels under the default settings, with lyrics of `size`. */
export function chartScreen(
  chart: Chart,
  { width, height }: { width: number; height: number },
  size: number,
): { rows: string[][]; presses: number } {
  const screen = { width, height, oneColumn: false, words: WORDS, measurer: bundledFonts };
  const layout = layOutForScreen(chart, screen, size);
  let presses = 0;
  let top = pageAfter(layout, { top: 0, height });
  for (; top !== null; presses++) top = pageAfter(layout, { top, height });
  return { rows: wordsOfRows(layout), presses };
}
