import { type Chart } from "@/lib/chart/chart";
import { BOLD } from "@/lib/chordpro/lines";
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

const HEADINGS = {
  header: { size: 13, leading: 18, style: 0 },
  h1: { size: 26, leading: 34, style: BOLD },
  p: { size: 16, leading: 22, style: 0 },
};
type Heading = keyof typeof HEADINGS;

/** The headings' margins and rule, and slack for print engines that round differently. */
const SPARE_HEIGHT = 56;
/** A heading wraps by itself. This much of each line is taken to be filled. */
const LINE_FILL = 0.8;

function faceOf(tag: Heading, text: string): Face {
  return faceFor(HEADINGS[tag].style, hasJapanese(text));
}

function headingHeight(tag: Heading, text: string, width: number): number {
  const { size, leading } = HEADINGS[tag];
  return (
    leading * Math.ceil(widthOf(text, bundledFonts(faceOf(tag, text)), size) / (width * LINE_FILL))
  );
}

function headingHtml(tag: Heading, text: string, set: Typesetter): string {
  const { size, leading } = HEADINGS[tag];
  return `<${tag} style="font-size:${size}px;line-height:${leading}px">${set(text, faceOf(tag, text))}</${tag}>`;
}

function sectionHtml(
  { title, facts, chart }: PrintedSong,
  { header, words, paper }: PrintedSetlist,
  set: Typesetter,
): string {
  const { width, height } = printableArea(paper);
  const taken =
    headingHeight("header", header, width) +
    headingHeight("h1", `${title} (00/00)`, width) +
    headingHeight("p", facts, width);
  const pages = chart
    ? chartPages(chart, { width, words, measurer: bundledFonts }, height - taken - SPARE_HEIGHT)
    : [[]];
  const html = pages.map((rows, index) => {
    const numbered = pages.length > 1 ? `${title} (${index + 1}/${pages.length})` : title;
    const top =
      headingHtml("header", header, set) +
      headingHtml("h1", numbered, set) +
      headingHtml("p", facts, set);
    return `<div class="page">${top}${columnsHtml(rows, set)}</div>`;
  });
  return `<section>${html.join("")}</section>`;
}

/** A section for each song, in running order, and the faces that they are set in. */
export function setlistSections(setlist: PrintedSetlist): Sections {
  const faces = new Set<Face>();
  const set = typesetter(faces);
  const html = setlist.songs.map((song) => sectionHtml(song, setlist, set)).join("\n");
  return { html, faces: [...faces] };
}
