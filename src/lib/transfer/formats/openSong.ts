import { readDuration } from "@/lib/chordpro/classify/fieldValues";
import type { FailedImport, ImportedSong } from "../imported";
import { longNoteLines, withNoteAndTags } from "./ownMarks";
import { soundingSong } from "./soundingSong";
import { plainWords, writeChordPro, writeDirectives, type CodedSection } from "./writeChordPro";
import { textAt, type XmlElement } from "./xml";

const SECTION_NAMES = {
  v: "Verse",
  c: "Chorus",
  b: "Bridge",
  p: "Pre-Chorus",
  t: "Tag",
  i: "Intro",
  e: "Ending",
  o: "Outro",
};
const LABEL = /^\[([^\]]*)\]?(.*)$/;
const COLUMN_OR_PAGE_BREAK = /^-(?:-+|!!|__)\s*$/;
/** A bar that is not part of a repeat sign such as "|:" or ":||". */
const SLIDE_BREAK = /(:\|+|\|+:)|\|+/g;

/** A line of ChordPro, and the one verse that it belongs to if it began with a digit. */
interface VerseLine {
  verse: string | null;
  text: string;
}

/** Underscores only pad a word to the width of its chords: "Je___sus" gives "Jesus". */
function withoutPadding(words: string): string {
  return words.replaceAll("_", "").replace(SLIDE_BREAK, (_, repeat = " ") => repeat);
}

/** Both lines count columns alike, so ".G    D" over " Slow tram" gives "[G]Slow [D]tram". */
function placeChords(chordLine: string, lyric: string): string {
  const chords = [...chordLine.replace(/^\.|[[\]{}]/g, " ").matchAll(/\S+/g)];
  const words = plainWords(lyric);
  const pieces = chords.map(({ 0: chord, index }, at) => {
    const gap = index >= words.length ? " " : "";
    return `${gap}[${chord}]${withoutPadding(words.slice(index, chords[at + 1]?.index))}`;
  });
  const line = withoutPadding(words.slice(0, chords[0]?.index)) + pieces.join("");
  return (chords.length > 0 ? line.replace(/\s+/g, " ") : line).trim();
}

/** OpenSong's phone app keeps tablature in comments, as in ";e |--3--|". */
function writeComment(text: string): string[] {
  const isTab = text.includes("|") && text.includes("--", text.indexOf("|"));
  return isTab ? [plainWords(text.trim())] : writeDirectives({ comment: text });
}

function isLyric(line: string): boolean {
  return line.trim() !== "" && !/^[.;]/.test(line);
}

/** Several numbered verses may stand under one chord line, and each of them gets its chords. */
function readLines(lines: string[], mayBeNumbered: boolean): VerseLine[] {
  let chordLine = "";
  const versesUnderIt = new Set<string | null>();
  return lines.flatMap((line, at): VerseLine[] => {
    if (isLyric(line)) {
      const verse = (mayBeNumbered && /^[1-9]/.exec(line)?.[0]) || null;
      if (versesUnderIt.has(verse) || versesUnderIt.has(null)) chordLine = "";
      versesUnderIt.add(verse);
      const text = placeChords(chordLine, verse ? ` ${line.slice(1)}` : line);
      return [{ verse, text }];
    }
    chordLine = line.startsWith(".") ? line : "";
    versesUnderIt.clear();
    if (chordLine && isLyric(lines[at + 1] ?? "")) return [];
    const texts = line.startsWith(";") ? writeComment(line.slice(1)) : [placeChords(chordLine, "")];
    return texts.map((text) => ({ verse: null, text }));
  });
}

/** "[V]" with lines that begin with 1 and 2 gives the sections V1 and V2. */
function splitVerses({ code, lines }: CodedSection): CodedSection[] {
  const read = readLines(lines, !/\d/.test(code));
  const verses = [...new Set(read.flatMap(({ verse }) => verse ?? []))];
  return (verses.length > 0 ? verses : [""]).map((number) => ({
    code: code + number,
    lines: read.filter(({ verse }) => verse === null || verse === number).map(({ text }) => text),
  }));
}

function readSections(lyrics: string): CodedSection[] {
  const sections: CodedSection[] = [{ code: "", lines: [] }];
  for (const line of lyrics.split(/\r\n?|\n/)) {
    const [, code, remark = ""] = LABEL.exec(line) ?? [];
    if (code !== undefined) sections.push({ code: code.trim(), lines: [`;${remark}`] });
    else if (!COLUMN_OR_PAGE_BREAK.test(line)) sections.at(-1)?.lines.push(line);
  }
  return sections.flatMap(splitVerses);
}

function convertOpenSong(song: XmlElement): string {
  const fields = {
    title: textAt(song, "title"),
    artist: textAt(song, "author"),
    copyright: textAt(song, "copyright"),
    ccli: textAt(song, "ccli"),
    key: textAt(song, "key"),
    capo: textAt(song, "capo"),
    tempo: textAt(song, "tempo"),
    time: textAt(song, "time_sig") || textAt(song, "timesig"),
  };
  const sections = readSections(textAt(song, "lyrics"));
  return writeChordPro(fields, sections, textAt(song, "presentation"), SECTION_NAMES);
}

export function readOpenSong(fileName: string, root: XmlElement): ImportedSong | FailedImport {
  const note = textAt(root, "notes");
  const read = soundingSong(fileName, [convertOpenSong(root), ...longNoteLines(note)].join("\n"));
  if ("failure" in read) return read;
  const themes = ["theme", "alttheme"].flatMap((name) => textAt(root, name).split(";"));
  const durationSec = readDuration(textAt(root, "duration").trim()) ?? read.song.durationSec;
  return {
    ...read,
    song: { ...withNoteAndTags(read.song, note, themes), durationSec },
    namedByFile: true,
  };
}
