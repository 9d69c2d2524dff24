import { isTuning } from "@/lib/chordpro/classify/tuning";
import { SECTION_ROLES } from "@/lib/chordpro/parsedSong";
import { anyOf, pattern } from "@/lib/chordpro/words/anyOf";
import { foldForSearch } from "@/lib/language/search";
import { A_WORD, isSiteHeader, namesSetting, type PageLine } from "./pageLines";
import {
  CHART_WORD,
  CHART_WORDS,
  isCapitalised,
  splitHeading,
  tidyName,
  type Hints,
} from "./splitHeading";

export interface Heading {
  title: string;
  artist: string;
  /** The indexes of the lines that it was read from. There are none if they may be sung. */
  lines: number[];
}

const LONGEST_HEADING = 90;
const MOST_TITLE_WORDS = 10;
const CHART_BY = pattern`^(.+?) ${CHART_WORD} (?:by|de|von|di|par) (.+)$`;
const SITE_SUFFIX = / (?:[@|]|- (?=cifra ?club)).*$/i;
const ARTIST_LINE = /^(?:by:? |歌[:：] ?)(.+?)(?:\s+作詞.*)?$/i;
/** "Tabbed by Ann", "Chords used:", "(slowly)", "Eb x68886". */
const NEVER_A_HEADING = pattern`^${anyOf("credit", "composer")}|^\S+:|[:,;]$|^[[\\|]|^\([^)]*\)$|[x\d]{6}|\bx\d|\b(?:riff|intro|fig(?:ure)? \w\b|verse \d|chorus \w)|^drop [a-g]\b`;
const PLAYERS_WORD = anyOf("playing", "strum", "capo", "tuning", "repeat", ...SECTION_ROLES);
/** "Play softly" and "Solo strumentale" open with a player's word, and "Intro Riff" has no other. */
const OPENS_AS_REMARK = pattern`^${PLAYERS_WORD}|${anyOf("strum", "capo", "tuning")}`;
const ONLY_A_REMARK = pattern`^(?:${PLAYERS_WORD}[ \d]*){2,4}$`;

/** Runs of short lines of plain text, as indexes. */
function shortRuns(head: PageLine[], { isFileName, isSung }: Hints): number[][] {
  function isRemark(text: string): boolean {
    if (isFileName(text) || ARTIST_LINE.test(text)) return false;
    if (NEVER_A_HEADING.test(text) || (isTuning(text) && !/^(?:open|drop)/i.test(text)))
      return true;
    const sentence = !isCapitalised(text) && !/ by | - /.test(text) && OPENS_AS_REMARK.test(text);
    return (sentence || ONLY_A_REMARK.test(text)) && !isSung(text);
  }
  const runs: number[][] = [[]];
  head.forEach((line, at) => {
    const plain = line.kind === "text" && line.text.length <= LONGEST_HEADING;
    if (plain && A_WORD.test(line.text) && !isRemark(line.text) && !namesSetting(line))
      runs.at(-1)?.push(at);
    else runs.push([]);
  });
  return runs.filter((run) => run.length > 0);
}

function artistIn(line: string): string {
  return tidyName(ARTIST_LINE.exec(line)?.[1] ?? line.replace(/ \(.*\)$/, ""));
}

/** On a whole page, the heading is the lines that name a chart, or else those that the page repeats most. */
function findOnPage(page: PageLine[], head: PageLine[], hints: Hints): Heading | null {
  const textAt = (at = -1): string => head[at]?.text ?? "";
  const whole = foldLines(page);
  const lastSiteLine = head.findLastIndex(({ kind }) => kind === "site");
  const runs = shortRuns(head, hints).map((lines) => lines.slice(-2));
  const weights = runs.map((run) => {
    const named = CHART_WORDS.test(textAt(run[0])) || ARTIST_LINE.test(textAt(run[1]));
    const repeats = run.filter((at) => whole.split(foldForSearch(textAt(at)), 3).length > 2);
    const amongSiteLines = (run[0] ?? 0) < lastSiteLine;
    return (named ? 3 : 0) + (amongSiteLines ? 1.5 : 0) + repeats.length + run.length / 10;
  });
  const run = runs[weights.indexOf(Math.max(...weights))];
  if (!run) return null;
  // In "Top songs" over "Tin Roof Chords", the first line is still the menu.
  const lines = CHART_WORDS.test(textAt(run[1])) ? run.slice(1) : run;
  const [title, artist] = splitHeading(textAt(lines[0]), hints);
  return artist
    ? { title, artist, lines: lines.slice(0, 1) }
    : { title, artist: artistIn(textAt(lines[1])), lines };
}

/** A chart alone has its title on its first line, and perhaps its artist on the second. Those may also be sung. */
function findAtTop(page: PageLine[], head: PageLine[], hints: Hints): Heading | null {
  const first = head.findIndex(({ kind, text }) => kind !== "site" && A_WORD.test(text));
  const [run] = shortRuns(head.slice(0, first + 3), hints);
  if (run?.[0] !== first) return null;
  const [line = "", second = ""] = run.map((at) => head[at]?.text ?? "");
  const [title, artist] = splitHeading(line, hints);
  const standsApart = page[first + run.length]?.kind !== "music" && run.length < 3;
  if (artist && (standsApart || isCapitalised(artist))) return { title, artist, lines: [first] };
  const named = hints.isFileName(title) || CHART_WORDS.test(line);
  const nameLike =
    ARTIST_LINE.test(second) ||
    (isCapitalised(second) &&
      second.split(" ").length < 7 &&
      /^[^a-z]+$|^\S+$| [A-Z]/.test(second));
  if (
    standsApart &&
    second &&
    nameLike &&
    !hints.isSung(second) &&
    (named || /[A-Z]|^歌/.test(second))
  )
    return { title, artist: artistIn(second), lines: run };
  // Japanese has no capitals to tell a name from a sung line.
  if (standsApart && /^[\u3041-\ud7ff]{1,10} [\u3041-\ud7ff]{1,6}$/.test(`${line} ${second}`))
    return { title, artist: second, lines: [] };
  const inCapitals =
    /^[^a-z]*[A-Z]{3}[^a-z]*$/.test(line) &&
    /[a-z]{3}/.test(
      page
        .slice(first + 1, first + 6)
        .map(({ text }) => text)
        .join(),
    );
  const next = page.slice(first + 1, first + 4).find(({ text }) => text !== "");
  const overHeaders = next?.words === "" && /[:：]/.test(next.text);
  const alone = standsApart && !second;
  if (
    inCapitals ||
    CHART_WORDS.test(line) ||
    (alone && (named || overHeaders || (/ [A-Z]/.test(line) && isCapitalised(line))))
  )
    return { title, artist: "", lines: [first] };
  return named || (alone && line.split(" ").length <= MOST_TITLE_WORDS)
    ? { title, artist: "", lines: [] }
    : null;
}

function foldLines(lines: PageLine[]): string {
  return foldForSearch(lines.map(({ text, words }) => words || text).join("\n"));
}

function lettersOf(text: string): string {
  return foldForSearch(text)
    .replace(/^the |\s/g, "")
    .replace(/^the/, "");
}

/** The title and artist among the lines above a song. `fileTitle` is the name of its file, if it has one. */
export function findHeading(page: PageLine[], songStart: number, fileTitle = ""): Heading | null {
  const head = page.slice(0, songStart);
  for (const [at, { text }] of head.entries()) {
    const [, title, artist] = CHART_BY.exec(text.slice(0, 200).replace(SITE_SUFFIX, "")) ?? [];
    if (title) return { title: tidyName(title), artist: tidyName(artist), lines: [at] };
  }
  let sung: string | undefined;
  const hints: Hints = {
    isSung: (words) => (sung ??= foldLines(page.slice(songStart))).includes(foldForSearch(words)),
    isFileName: (words) => fileTitle !== "" && lettersOf(words) === lettersOf(fileTitle),
  };
  return (isSiteHeader(head) ? findOnPage : findAtTop)(page, head, hints);
}
