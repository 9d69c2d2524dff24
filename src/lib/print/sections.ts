import { type Chart } from "@/lib/chart/chart";
import { BOLD, ITALIC } from "@/lib/chordpro/lines";
import { faceFor, hasJapanese, type Face } from "@/lib/layout/faces";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import type { ChartWords } from "@/lib/layout/rows";
import { chartPages } from "./pages";
import { printableArea, type Paper } from "./paper";
import { columnsHtml, typesetter, type Typesetter } from "./rowHtml";

/** A song as its pages name it, already in the user's language. */
export interface PrintedSong {
  title: string;
  /** Artist, key and capo. */
  facts: string;
  /** The song's note and its entry's. */
  notes?: string[];
  copyright?: string | null;
  /** Such as "Set 2". It joins the header of the song's pages. */
  set?: string | null;
  /** The break that follows the song. It closes the song's last page, and takes none of its own. */
  breakAfter?: string | null;
  /** Null for a song that could not be read. Its page keeps the running order whole. */
  chart: Chart | null;
}

export interface PrintedSetlist {
  /** The name, date and venue, at the top of every page. */
  header: string;
  songs: PrintedSong[];
  words: ChartWords;
  paper: Paper;
}

export interface Sections {
  html: string;
  faces: Face[];
}

/** The text around a chart, by its HTML tag. `margin` is the space that the style sheet gives it. */
const TEXT_STYLES = {
  header: { size: 13, leading: 18, margin: 11, emphasis: 0 },
  h1: { size: 24, leading: 30, margin: 0, emphasis: BOLD },
  p: { size: 16, leading: 22, margin: 0, emphasis: 0 },
  aside: { size: 16, leading: 22, margin: 0, emphasis: ITALIC },
  h2: { size: 16, leading: 26, margin: 6, emphasis: BOLD },
  footer: { size: 11, leading: 14, margin: 2, emphasis: 0 },
};
type Paragraph = [tag: keyof typeof TEXT_STYLES, text: string];

/** The space above the chart and under its last row, and slack for print engines that round up. */
const SPARE_HEIGHT = 32;
/** A paragraph wraps by itself. When it does, this much of each line is taken to be filled. */
const LINE_FILL = 0.8;
/** A copyright line comes from the song's text, where it may be of any length. */
const LONGEST_COPYRIGHT = 400;

function faceOf([tag, text]: Paragraph): Face {
  return faceFor(TEXT_STYLES[tag].emphasis, hasJapanese(text));
}

function paragraphHeight(paragraph: Paragraph, width: number): number {
  const [tag, text] = paragraph;
  const { size, leading, margin } = TEXT_STYLES[tag];
  const lines = widthOf(text, bundledFonts(faceOf(paragraph)), size) / width;
  return text ? margin + leading * (lines <= 1 ? 1 : Math.ceil(lines / LINE_FILL)) : 0;
}

function paragraphHtml(paragraph: Paragraph, set: Typesetter): string {
  const [tag, text] = paragraph;
  const { size, leading } = TEXT_STYLES[tag];
  const style = `font-size:${size}px;line-height:${leading}px`;
  return text && `<${tag} style="${style}">${set(text, faceOf(paragraph))}</${tag}>`;
}

function sectionHtml(song: PrintedSong, setlist: PrintedSetlist, set: Typesetter): string {
  const { title, facts, notes = [], chart } = song;
  const { width, height } = printableArea(setlist.paper);
  const above = (heading: string): Paragraph[] => [
    ["header", [setlist.header, song.set].filter(Boolean).join(" · ")],
    ["h1", heading],
    ["p", facts],
    ...notes.map((note): Paragraph => ["aside", note]),
  ];
  const below = (lastPage: boolean): Paragraph[] => [
    ["footer", song.copyright?.slice(0, LONGEST_COPYRIGHT) ?? ""],
    ["h2", (lastPage && song.breakAfter) || ""],
  ];
  const room = [...above(`${title} (00/00)`), ...below(true)].reduce(
    (left, paragraph) => left - paragraphHeight(paragraph, width),
    height - SPARE_HEIGHT,
  );
  const options = { width, words: setlist.words, measurer: bundledFonts };
  const printed = chart && chartPages(chart, options, room);
  const bodies = printed?.pages.map((page) => columnsHtml(printed.layout, page, set)) ?? [""];
  const html = (paragraphs: Paragraph[]): string =>
    paragraphs.map((paragraph) => paragraphHtml(paragraph, set)).join("");
  const pages = bodies.map((body, index) => {
    const heading = bodies.length > 1 ? `${title} (${index + 1}/${bodies.length})` : title;
    const foot = html(below(index === bodies.length - 1));
    return `<div class="page">${html(above(heading))}${body}${foot}</div>`;
  });
  return `<section>${pages.join("")}</section>`;
}

/** A section for each song, in running order, and the faces that they are set in. */
export function setlistSections(setlist: PrintedSetlist): Sections {
  const faces = new Set<Face>();
  const set = typesetter(faces);
  const html = setlist.songs.map((song) => sectionHtml(song, setlist, set)).join("\n");
  return { html, faces: [...faces] };
}
