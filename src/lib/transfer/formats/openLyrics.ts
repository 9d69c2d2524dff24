import type { FailedImport, ImportedSong } from "../imported";
import { chordName } from "./openLyricsChords";
import { withNoteAndTags } from "./ownMarks";
import { soundingSong } from "./soundingSong";
import { plainWords, writeChordPro, writeDirectives, type CodedSection } from "./writeChordPro";
import { elementsAt, isElement, textAt, textOf, type XmlElement, type XmlNode } from "./xml";

const SECTION_NAMES = {
  v: "Verse",
  c: "Chorus",
  b: "Bridge",
  p: "Pre-Chorus",
  i: "Intro",
  s: "Solo",
  m: "Instrumental",
  o: "Other",
  e: "Ending",
};

/** Only <br/> and the older <line> end a line. The file's own line ends are spaces. */
function writeInline(node: XmlNode): string {
  if (!isElement(node)) return plainWords(node.replace(/[ \t\r\n]+/g, " "));
  const inside = node.children.map(writeInline).join("");
  switch (node.name) {
    case "br":
      return "\n";
    case "line":
      return `${inside}\n`;
    case "comment":
      return `\n${writeDirectives({ comment: textOf(node) }).join("")}\n`;
    case "beat":
      return `${inside} [|] `;
    case "chord": {
      const name = chordName(node.attributes)
        .replace(/[[\]\s]+/g, " ")
        .trim();
      return (name && `[${name}]`) + (node.attributes.upbeat === "true" ? " " : "") + inside;
    }
    default:
      return inside;
  }
}

function writeLines(group: XmlElement): string[] {
  const { part = "", repeat } = group.attributes;
  const lines = writeInline(group)
    .split("\n")
    .map((line) =>
      line
        .replace(/ +/g, " ")
        .replace(/\[\|\] ?$/, "")
        .trim(),
    )
    .filter(Boolean);
  return [
    ...writeDirectives({ comment: part }),
    ...lines,
    ...writeDirectives({ comment: repeat ? `x${repeat}` : "" }),
  ];
}

function readSection(verse: XmlElement): CodedSection {
  const lines = elementsAt(verse, "lines").flatMap(writeLines);
  return { code: verse.attributes.name?.trim() ?? "", lines };
}

function convertOpenLyrics(song: XmlElement): string {
  const property = (path: string): string => textAt(song, `properties/${path}`);
  const authors = new Set(elementsAt(song, "properties/authors/author").map(textOf));
  // The format's own converter from OpenSong writes that song's capo as a transposition.
  const shift = song.attributes.createdIn?.startsWith("opensong2") ? "capo" : "transpose";
  const fields = {
    title: property("titles/title"),
    artist: [...authors].join(", "),
    copyright: property("copyright"),
    ccli: property("ccliNo"),
    key: property("key"),
    tempo: property("tempo"),
    time: property("timeSignature"),
    [shift]: property("transposition"),
  };
  const sections = elementsAt(song, "lyrics")
    .flatMap(({ children }) => children.filter(isElement))
    .map(readSection);
  return writeChordPro(fields, sections, property("verseOrder"), SECTION_NAMES);
}

export function readOpenLyrics(fileName: string, root: XmlElement): ImportedSong | FailedImport {
  const read = soundingSong(fileName, convertOpenLyrics(root));
  if ("failure" in read) return read;
  const themes = elementsAt(root, "properties/themes/theme").map(textOf);
  return { ...read, song: withNoteAndTags(read.song, "", themes) };
}
