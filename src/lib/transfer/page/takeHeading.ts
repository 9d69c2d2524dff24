import { readSong } from "@/lib/chordpro/readSong";
import { TITLE_LINE } from "@/lib/chordpro/splitSongs";
import { foldForSearch } from "@/lib/language/search";
import { findHeading, type Heading } from "./findHeading";
import { readPageLines, type PageLine } from "./pageLines";

/** A song's first chords are looked for among this many lines, and then among the larger number. */
const LINES_READ = [8, 120];

/** "Night Bus.txt" is a better title than a first line that shares no word with it and names no artist. */
function namesAnother(fileTitle: string, line: string): boolean {
  const words = foldForSearch(fileTitle).match(/[^\s\d]{3,}/g) ?? [];
  return words.length > 1 && !words.some((word) => foldForSearch(line).includes(word));
}

/** The heading of a file that states no title, and its text with that heading turned into a hidden remark. */
export function takeHeading(text: string, fileTitle: string): (Heading & { body: string }) | null {
  if (text.search(TITLE_LINE) >= 0) return null;
  const typed = text.match(/.*(?:\r\n|[^]|$)/g) ?? [];
  const texts = typed.map((line) => line.trimEnd());
  const { title, artist } = readSong(texts.slice(0, LINES_READ[0]).join("\n"), null).fields;
  // OnSong's first line is a title too, but may still hold the artist.
  if (title !== null && (artist !== null || title !== texts[0]?.trim())) return null;
  for (const count of LINES_READ) {
    const read = readPageLines(texts.slice(0, count).join("\n"));
    const music = read.findIndex(({ kind }) => kind === "music");
    if (music < 0 && count !== LINES_READ.at(-1) && read.some(({ kind }) => kind === "site"))
      continue;
    const unread = texts
      .slice(count)
      .map((line): PageLine => ({ text: line, kind: "text", words: "" }));
    const firstBreak = read.findIndex(
      ({ kind }, at) => kind === "blank" && read[at - 1]?.kind === "text",
    );
    const heading = findHeading(
      [...read, ...unread],
      music < 0 ? Math.max(0, firstBreak) : music,
      fileTitle,
    );
    if (!heading || (heading.artist === "" && namesAnother(fileTitle, heading.title))) return null;
    const hidden = typed.map((line, at) => (heading.lines.includes(at) ? `# ${line}` : line));
    return { ...heading, body: hidden.join("") };
  }
  return null;
}
