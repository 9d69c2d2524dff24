import { toHalfWidth } from "@/lib/music/characters";
import { sliceLine } from "../text/sourceLine";
import { anyOf, pattern } from "../words/anyOf";
import { findCapo } from "./capo";
import {
  headerLine,
  isLyric,
  looksLikeRow,
  textLine,
  type ClassifiedLine,
  type HeaderLine,
  type TextLine,
} from "./classifiedLine";
import { readFacts, splitHeader, type Facts } from "./headerFacts";
import { findLabel } from "./labels";
import type { Statement } from "./statement";
import { gapBetween, isChord, isProse, isSure, splitTokens } from "./tokens";
import { readTuning } from "./tuning";

/** "Time signature 6/8" and "Bossa at 94 bpm" are not sung, even under the chords of an intro. */
const ABOUT_THE_BEAT = pattern`^${anyOf("meter")}[ :]+\d+/\d+$|\d ?bpm\b`;
const ABOUT_THE_GUITAR = pattern`${anyOf("tuning", "strum", "capo")}`;
/** These count anywhere before the first sung word. Any other header belongs at the very top. */
const AFTER_INTRO = new Set<Statement["name"]>(["capo", "key", "tempo", "flow"]);
const MAX_UNNAMED_LINES = 8;
const MAX_NAME_LENGTH = 60;

/** Whether words have chords with them: above, in brackets or parentheses, or to their right. */
function isSung(line: TextLine, above: ClassifiedLine | undefined): boolean {
  const { tokens, setting, source } = line;
  if (setting !== "line" || !line.hasProse) return false;
  if (looksLikeRow(above) || line.hasBrackets || /\([A-H][#b]?m?7?\)/.test(source.text))
    return true;
  const first = tokens.findIndex(isChord);
  return first > 1 && gapBetween(tokens[first - 1], tokens[first]) > 2;
}

/** A line's statements, and each part of it that stays on show. */
export function linesFor({ source }: TextLine, { statements, rest }: Facts): ClassifiedLine[] {
  const remarks = rest.map((text): TextLine => {
    const start = toHalfWidth(source.text).indexOf(toHalfWidth(text));
    const remark = sliceLine(source, start, start + text.length);
    return { ...textLine(remark, "comment"), kind: "remark" };
  });
  return [headerLine(source, statements, rest.length === 0), ...remarks];
}

/** Whether the headers from a line on run into a stanza, with no blank line or label between. */
function runsIntoStanza(lines: ClassifiedLine[], index: number): boolean {
  const next = lines
    .slice(index + 1, index + MAX_UNNAMED_LINES)
    .find((line) => !isLyric(line) || findLabel(line) || !splitHeader(line.source.text));
  if (next?.kind === "sung") return true;
  return isLyric(next) && !findLabel(next) && !readFacts(next.source.text.trim());
}

/**
 * Reads a line at the very top. Under a known header any "Name: value" is one too, as "Mood: calm"
 * is. But a stanza's first line is sung, even if it opens as "Note: to self" does.
 */
function readTopLine(
  lines: ClassifiedLine[],
  index: number,
  facts: Facts | null,
  underHeader: boolean,
): Facts | null {
  const line = lines[index] as TextLine;
  const text = line.source.text.trim();
  const header = splitHeader(text);
  if (!header) return facts;
  if (facts) {
    const worded = facts.statements[0]?.name === "detail" ? /^$|[a-z] [a-z]/ : /^(?:[a-zà-ÿ]+ |$)/;
    const sentence =
      /^[A-Z]/.test(text) && facts.statements.length === 1 && worded.test(header.value);
    return sentence && runsIntoStanza(lines, index) ? null : facts;
  }
  const other = underHeader && !findLabel(line) && !ABOUT_THE_GUITAR.test(text);
  if (!other || runsIntoStanza(lines, index) || /^(?:[a-zà-ÿ']+ ){3}/.test(header.value))
    return null;
  const chords = splitTokens(header.value).tokens.some((each) => each.chord && !each.alsoAWord);
  return chords || line.bare[0] === line.tokens[0]
    ? null
    : { statements: [{ name: "detail", ...header }], rest: [] };
}

function mayBeName(line: ClassifiedLine): boolean {
  if (!isLyric(line) || line.source.text.length > MAX_NAME_LENGTH) return false;
  const { tokens, source, hasProse } = line;
  const plain = hasProse && !tokens.some((token) => token.bracketed || isSure(token));
  const text = source.text.trim();
  if (!plain || /:|[,;]$/.test(text) || findLabel(line)) return false;
  return !readFacts(text) && !findCapo(text) && readTuning(text) === 0;
}

/** What follows OnSong's title and artist: "Key: G" at once, or a blank line and then "Verse 1:". */
function followsNames([first, second]: ClassifiedLine[], artist: string | undefined): boolean {
  if (isLyric(first) && first.source.text.includes(":")) {
    const name = readFacts(first.source.text.trim())?.statements[0]?.name;
    return name !== undefined && name !== "title" && (name !== "capo" || artist !== undefined);
  }
  const labelled =
    isLyric(second) && findLabel(second) && /(?:1|intro).*:$/i.test(second.source.text);
  return first?.kind === "blank" && !!labelled && !!artist && !/(?:^| )[a-z]{4}/.test(artist);
}

/** In an OnSong file, the first line is the title and the second the artist. */
function readOnSongOpening(lines: ClassifiedLine[]): HeaderLine[] {
  const count = lines.slice(0, 3).findIndex((line) => !mayBeName(line));
  const names = lines.slice(0, Math.max(0, count));
  if (names.length === 0 || !followsNames(lines.slice(count, count + 2), names[1]?.source.text))
    return [];
  return names.map(({ source }, index) => {
    const name = index === 0 ? "title" : "artist";
    return headerLine(source, [{ name, label: "", value: source.text.trim() }], true);
  });
}

/** A subtitle such as "Capo 2" or "Key of G" states a field, and names no artist. */
function readSubtitle(line: HeaderLine): HeaderLine {
  const statement = line.statements[0];
  const facts = statement?.name === "subtitle" ? readFacts(statement.value) : null;
  const stated = facts?.statements.filter(({ name }) => AFTER_INTRO.has(name)) ?? [];
  if (stated.length === 0) return line;
  return headerLine(line.source, stated.concat(facts?.rest.length ? line.statements : []), false);
}

/** Reads the plain lines that state a field or a detail, and parts the text at its first sung word. */
export function findHeaders(lines: ClassifiedLine[]): Record<"opening" | "song", ClassifiedLine[]> {
  const opening: ClassifiedLine[] = readOnSongOpening(lines);
  let atTop = true;
  let unnamed = 0;
  let end = opening.length;
  for (; end < lines.length; end++) {
    const line = lines[end] as ClassifiedLine;
    if (line.kind === "sung") break;
    if (line.kind !== "lyric" || line.setting === "grid") {
      opening.push(line.kind === "header" ? readSubtitle(line) : line);
      atTop &&= line.kind !== "label";
      continue;
    }
    const above = opening.at(-1);
    const text = line.source.text.trim();
    const lyric = line.hasBrackets && !splitHeader(text);
    const underHeader = above?.kind === "header" && lines[end - 1]?.kind === "lyric";
    const stated = lyric ? null : readFacts(text);
    const counts = stated?.statements.some(({ name }) => AFTER_INTRO.has(name));
    const mayBeAny: boolean = !counts && !lyric && atTop && line.setting === "line";
    const facts: Facts | null = mayBeAny
      ? readTopLine(lines, end, stated, underHeader)
      : counts
        ? stated
        : null;
    const labelled: boolean = !facts && findLabel(line) !== null;
    if (facts) opening.push(...linesFor(line, facts));
    else if (!lyric && !labelled && (ABOUT_THE_BEAT.test(text) || findCapo(text)?.sure))
      opening.push({ ...line, kind: "remark", setting: "comment" });
    else {
      if (isSung(line, above) && !(labelled && line.tokens.filter(isProse).length < 3)) break;
      atTop &&= !labelled && !looksLikeRow(line) && ++unnamed < MAX_UNNAMED_LINES;
      opening.push(line);
    }
  }
  return { opening, song: lines.slice(end) };
}
