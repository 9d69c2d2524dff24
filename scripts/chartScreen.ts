import type { Chart } from "@/lib/chart/chart";
import { chartOf, orderInForce, type SongInKey } from "@/lib/chart/songInKey";
import { textOf } from "@/lib/chordpro/lines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { layOutForScreen } from "@/lib/layout/layOutForScreen";
import { bundledFonts } from "@/lib/layout/measurer";
import { furthestTop, linesOnScreen, type Frame } from "@/lib/layout/onScreen";
import type { ChartLayout, ChartWords } from "@/lib/layout/rows";
import type { SongFields } from "@/lib/model/song";
import type { Timing } from "@/lib/model/timing";
import { pageAfter } from "@/lib/stage/paging";
import { plannedPosition } from "@/lib/stage/scrollPlan";
import { learnLengths, lengthsAtPace, paceOf } from "@/lib/stage/timing/learnLengths";
import { placeOfTurn } from "@/lib/stage/timing/places";
import { lengthsOf, timingOf } from "@/lib/stage/timing/storedTiming";
import { joinPlan, planTimedSong } from "@/lib/stage/timing/timedScroll";
import { timelineOf, type Timeline } from "@/lib/stage/timing/timeline";
import english from "@/locales/en/chart.json";
import { writeLine } from "./chartText";

const WORDS: ChartWords = {
  section: (kind, number) => `${english.section[kind]} ${number}`.trim(),
  keyChange: (key) => english.keyChange.replace("{{key}}", key),
  untransposed: (chords) => english.untransposed.replace("{{chords}}", chords),
  foldedTab: english.tabs.folded,
  tabUntransposed: english.tabUntransposed,
};

/** The words of each row, for each line that `chartText` prints. A tab prints a line for each string. */
function wordsOfRows({ chart, rows }: ChartLayout): string[][] {
  const byLine = chart.lines.map(({ kind, segments }): string[][] =>
    kind === "tab" ? segments.map(() => []) : [[]],
  );
  for (const { kind, line, cells } of rows) {
    const printed = byLine[line] ?? [];
    if (kind === "tab") {
      // The lines of words under a tab are its later cells.
      for (const { segment, text } of cells)
        (printed[segment] ?? byLine[line + 1 + segment - printed.length]?.[0])?.push(text);
    } else if (kind === chart.lines[line]?.kind) printed[0]?.push(textOf(cells));
  }
  return byLine.flat();
}

/** The first and last of the printed lines that are whole on a screen. Null when none is. */
type Printed = [first: number, last: number] | null;

/** A line of the chart may be printed as several lines, or as none. */
function printedIn(layout: ChartLayout, frames: Frame[]): Printed[] {
  const { lines, symbols } = layout.chart;
  let count = 0;
  const ends = lines.map((line) => (count += writeLine(line, symbols).length));
  return frames.map((frame) => {
    const whole = linesOnScreen(layout, frame);
    return whole && [ends[whole.first - 1] ?? 0, (ends[whole.last] ?? 0) - 1];
  });
}

function pagesOf(layout: ChartLayout, height: number): Frame[] {
  const pages: Frame[] = [];
  for (let top: number | null = 0; top !== null; top = pageAfter(layout, { top, height })) {
    pages.push({ top, height });
  }
  return pages;
}

/** The timing that the stage keeps after these pages were turned at these seconds, and the song ended. */
function learnTiming(
  timeline: Timeline,
  layout: ChartLayout,
  pages: Frame[],
  turns: number[],
): Timing {
  const turned = turns.map((second, index) => ({
    second,
    place:
      index === turns.length - 1
        ? timeline.spans.length
        : placeOfTurn(timeline, layout, pages[index] as Frame, 1),
  }));
  const marks = [{ place: 0, second: 0 }, ...turned];
  const lengths = learnLengths(timeline, lengthsAtPace(timeline, paceOf(timeline, marks)), marks);
  return timingOf(lengths, timeline, null);
}

interface Area {
  width: number;
  height: number;
}

function layOut(chart: Chart, area: Area, size: number, oneColumn: boolean): ChartLayout {
  return layOutForScreen(chart, { ...area, oneColumn, words: WORDS, measurer: bundledFonts }, size);
}

/** How a chart falls on a screen of this many pixels under the default settings, with lyrics of `size`. */
export function chartScreen(
  chart: Chart,
  area: Area,
  size: number,
): { rows: string[][]; presses: number; pages: Printed[] } {
  const layout = layOut(chart, area, size, false);
  const pages = printedIn(layout, pagesOf(layout, area.height));
  return { rows: wordsOfRows(layout), presses: pages.length - 1, pages };
}

/** What auto-scroll shows at each second, after a run with these page turns. The last is the song's end. */
export function chartScroll(
  songInKey: SongInKey<SongFields>,
  area: Area,
  size: number,
  turns: number[],
): { scroll: Printed[] } | { error: string } {
  const { height } = area;
  const chart = chartOf(songInKey);
  const paged = layOut(chart, area, size, false);
  const pages = pagesOf(paged, height);
  if (turns.length > pages.length) {
    return { error: `--turns has too many times. This song takes ${pages.length}, with its end.` };
  }
  const timeline = timelineOf(parsedOf(songInKey.song), orderInForce(songInKey));
  const lengths = lengthsOf(learnTiming(timeline, paged, pages, turns), timeline);
  // A song that fits one screen has nothing to scroll, and keeps its columns.
  const layout = pages.length > 1 ? layOut(chart, area, size, true) : paged;
  const view = { layout, height, furthest: furthestTop(layout, height) };
  const plan = joinPlan(planTimedSong(timeline, lengths, view), 0, 0, 1);
  const frames = Array.from({ length: Math.ceil(plan.endsAfter / 1000) + 1 }, (_, second) => ({
    top: plannedPosition(plan, 1000 * second),
    height,
  }));
  return { scroll: printedIn(layout, frames) };
}
