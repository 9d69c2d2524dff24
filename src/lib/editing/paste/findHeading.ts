import { foldForSearch } from "@/lib/language/search";
import { isSiteHeader, namesSetting, type PageLine } from "./pageLines";
import { A_WORD, CHART_WORD } from "./siteWords";

export interface Heading {
  title: string;
  artist: string;
  /** The indexes of the lines that it was read from. */
  lines: number[];
}

const LONGEST_HEADING = 90;
const VERSION = String.raw`(?: \(ver \d+\))?`;
const CHART_BY = new RegExp(`^(.+?) (?:${CHART_WORD})${VERSION} (?:by|de|von|di|par) (.+)$`, "i");
const CHART_WORDS = new RegExp(`^(?:${CHART_WORD}) | (?:${CHART_WORD})${VERSION}$`, "i");
const ARTIST_FIRST = /^(?:kunci gitar|chord) /i;
const SITE_SUFFIX = / (?:[@|]|- (?=cifra ?club)).*$/i;
const ARTIST_LINE = /^(?:by |歌[:：] ?)(.+?)(?:\s+作詞.*)?$/i;
/** From the surest to the least sure. "Stand by Me by Ben" is split at its last "by". */
const SPLITS = [
  /^(.+?) +(?:recorded|performed) by (.+?)(?:\. .*)?$/i,
  /^(.+) by (.+)$/i,
  /^(.+?) [-–—/／] (.+)$/,
  /^([^,]+), ([^,]+)$/,
  /^(.+?) {3,}\(?(.+?)\)?$/,
];

function tidy(name = ""): string {
  return name
    .replace(CHART_WORDS, "")
    .replace(/\s+/g, " ")
    .replace(/(?<=[a-z]{2})\.$/, "")
    .trim();
}

/**
 * "Tin Roof - The Gulls" is a title and an artist, unless only the second part is sung. A line that
 * is sung whole, such as "Down by the River", is not split.
 */
function splitHeading(text: string, isSung: (words: string) => boolean): [string, string] {
  const line = text.replace(CHART_WORDS, "");
  const parts = isSung(line) ? null : SPLITS.map((split) => split.exec(line)).find(Boolean);
  if (!parts) return [tidy(line), ""];
  const [first, second] = [tidy(parts[1]), tidy(parts[2])];
  const swapped =
    ARTIST_FIRST.test(text) || (/ [-–—] /.test(line) && isSung(second) && !isSung(first));
  return swapped ? [second, first] : [first, second];
}

/** Runs of short lines of plain text, as indexes. */
function shortRuns(head: PageLine[]): number[][] {
  const runs: number[][] = [[]];
  head.forEach((line, at) => {
    const plain = line.kind === "text" && line.text.length <= LONGEST_HEADING;
    if (plain && A_WORD.test(line.text) && !namesSetting(line)) runs.at(-1)?.push(at);
    else runs.push([]);
  });
  return runs.filter((run) => run.length > 0);
}

function heaviest(runs: number[][], weigh: (run: number[]) => number): number[] | undefined {
  const weights = runs.map(weigh);
  return runs[weights.indexOf(Math.max(...weights))];
}

/**
 * The title and artist among the lines above a song. A chart alone has them on its first lines. On
 * a whole page they are the lines that name a chart, or else those that the page repeats most.
 */
export function findHeading(page: PageLine[], songStart: number): Heading | null {
  const head = page.slice(0, songStart);
  const textAt = (at = -1): string => head[at]?.text ?? "";
  for (const [at, { text }] of head.entries()) {
    const [, title, artist] = CHART_BY.exec(text.slice(0, 200).replace(SITE_SUFFIX, "")) ?? [];
    if (title) return { title: tidy(title), artist: tidy(artist), lines: [at] };
  }

  const fold = (lines: PageLine[]): string =>
    foldForSearch(lines.map(({ text, words }) => words || text).join("\n"));
  const [whole, sung] = [fold(page), fold(page.slice(songStart))];
  const lastSiteLine = head.findLastIndex(({ kind }) => kind === "site");
  function weight(run: number[]): number {
    const named = CHART_WORDS.test(textAt(run[0])) || ARTIST_LINE.test(textAt(run[1]));
    const repeats = run.filter((at) => whole.split(foldForSearch(textAt(at))).length > 2);
    const amongSiteLines = (run[0] ?? 0) < lastSiteLine;
    return (named ? 3 : 0) + (amongSiteLines ? 1.5 : 0) + repeats.length + run.length / 10;
  }
  const runs = shortRuns(head);
  const firstLine = head.findIndex(({ kind }) => kind !== "blank" && kind !== "site");
  const run = isSiteHeader(head)
    ? heaviest(
        runs.map((lines) => lines.slice(-2)),
        weight,
      )
    : runs.find((lines) => lines[0] === firstLine && lines.length <= 2);
  if (!run) return null;

  // In "Top songs" over "Tin Roof Chords", the first line is still the menu.
  const names = run.filter(
    (at, index) => index > 0 || run.length === 1 || !CHART_WORDS.test(textAt(at + 1)),
  );
  const [title, artist] = splitHeading(textAt(names[0]), (words) =>
    sung.includes(foldForSearch(words)),
  );
  const second = artist ? "" : textAt(names[1]);
  const named = ARTIST_LINE.exec(second)?.[1] ?? second.replace(/ \(.*\)$/, "");
  return { title, artist: artist || tidy(named), lines: second ? names : names.slice(0, 1) };
}
