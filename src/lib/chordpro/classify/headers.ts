import {
  headerLine,
  remarkLine,
  type ClassifiedLine,
  type HeaderLine,
  type Statement,
  type TextLine,
} from "./classifiedLine";
import { readFacts, splitHeader, type Facts } from "./headerFacts";
import { findKeyChange, mayChangeKey } from "./keyChanges";
import { findLabel } from "./labels";
import { capoOf, showLaterCapos } from "./laterCapos";
import { pendingLinesOf, reviseLyrics, type PendingLines } from "./pendingLines";
import {
  isBracketedChord,
  gapBetween,
  isChord,
  isNothingButAChord,
  isProse,
  isSure,
} from "./tokens";

/** Planning Center's codes. REDEFINE KEY renames the key and moves no chord. */
const PLANNING_CODE = /^(?:(?:COLUMN|PAGE)_BREAK|(TRANSPOSE|REDEFINE) KEY ([-+]?\d+))$/;
const COPYRIGHT = /^(?:©|Copyright +(?:©|\(c\)|\d{4})|\([Cc]\) *\d{4})/;
const SONG_SELECT_FOOTER =
  /^(?:CCLI[ -](?:Song|Licen[cs]e|Lied|Lizenz|#|No)|For use solely with the SongSelect)/i;
/** A Planning Center code, a copyright, a footer and "Do = G" each start in one of these ways. */
const OPENS_STATEMENT = /^(?:[a-z]+_break|[a-z]+ key|©|copyright|\(c|ccli|for use|(?:do|1) ?=)/i;
/** "Time signature 6/8" is not sung, even under the chords of an intro. */
const METER = /^(?:time(?: signature)?|comp[aá]s|compasso|takt|mesure|birama)[ :]+\d+\/\d+$/i;
/** These count anywhere before the first sung word. Any other header belongs at the very top. */
const AFTER_INTRO = new Set<Statement["name"]>(["capo", "key", "tempo", "flow"]);
const MAX_UNNAMED_LINES = 8;
const MAX_NAME_LENGTH = 60;

function isText(line: ClassifiedLine | undefined): line is TextLine {
  return line?.kind === "lyric" && line.setting !== "grid";
}

function isRowOfChords(line: ClassifiedLine | undefined): boolean {
  return (
    isText(line) &&
    line.setting === "line" &&
    line.tokens.some(isChord) &&
    !line.tokens.some(isProse)
  );
}

function hasBracketedChord({ tokens }: TextLine): boolean {
  return tokens.some(isBracketedChord);
}

/** Whether words have chords with them: above, in brackets or parentheses, or to their right. */
function isSung(line: TextLine, above: ClassifiedLine | undefined): boolean {
  const { tokens, setting, source } = line;
  if (setting !== "line" || !tokens.some(isProse)) return false;
  if (isRowOfChords(above) || hasBracketedChord(line) || /\([A-H][#b]?m?7?\)/.test(source.text))
    return true;
  const first = tokens.findIndex(isChord);
  return first > 1 && gapBetween(tokens[first - 1], tokens[first]) > 2;
}

function linesFor({ source }: ClassifiedLine, { statements, rest }: Facts): ClassifiedLine[] {
  const header = headerLine(source, statements, rest === "");
  return rest === "" ? [header] : [header, remarkLine(source, rest)];
}

/** Among known headers, any "Name: value" is one too, as is "Church Key: Ab" in an OnSong file. */
function readOtherHeader(line: TextLine): Facts | null {
  const header = splitHeader(line.source.text.trim());
  if (
    !header ||
    line.setting !== "line" ||
    findLabel(line) ||
    /tun|afina|accord|stimm|strum/i.test(header.label)
  )
    return null;
  return line.tokens.some(isChord)
    ? null
    : { statements: [{ name: "detail", ...header }], rest: "" };
}

function mayBeName(line: ClassifiedLine): boolean {
  if (!isText(line) || line.setting !== "line" || line.source.text.length > MAX_NAME_LENGTH)
    return false;
  const { tokens, source } = line;
  const plain =
    tokens.some(isProse) &&
    !tokens.some((token) => token.bracketed || isSure(token)) &&
    !/:|[,;]$/.test(source.text);
  return plain && !findLabel(line) && !readFacts(source.text.trim());
}

/** What follows OnSong's title and artist: "Key: G" at once, or a blank line and then "Verse 1:". */
function followsNames([first, second]: ClassifiedLine[], artist: string | undefined): boolean {
  if (isText(first) && first.source.text.includes(":")) {
    const name = readFacts(first.source.text.trim())?.statements[0]?.name;
    return name !== undefined && name !== "title" && (name !== "capo" || artist !== undefined);
  }
  const labelled =
    isText(second) &&
    second.source.text.endsWith(":") &&
    /1|intro/i.test(second.source.text) &&
    findLabel(second) !== null;
  return (
    first?.kind === "blank" && labelled && artist !== undefined && !/(?:^| )[a-z]{4}/.test(artist)
  );
}

/** In an OnSong file, the first line is the title and the second the artist. */
function readOnSongOpening(lines: ClassifiedLine[]): HeaderLine[] {
  const count = lines.slice(0, 3).findIndex((line) => !mayBeName(line));
  const names = lines.slice(0, Math.max(0, count));
  if (names.length === 0 || !followsNames(lines.slice(count, count + 2), names[1]?.source.text))
    return [];
  return names.map(({ source }, index) =>
    headerLine(
      source,
      [{ name: index === 0 ? "title" : "artist", label: "", value: source.text.trim() }],
      true,
    ),
  );
}

/** A subtitle such as "Capo 2" or "Key of G" states a field, and names no artist. */
function readSubtitle(line: HeaderLine): HeaderLine {
  const statement = line.statements[0];
  const facts = statement?.name === "subtitle" ? readFacts(statement.value) : null;
  const stated = facts?.statements.filter(({ name }) => AFTER_INTRO.has(name)) ?? [];
  if (stated.length === 0) return line;
  return headerLine(line.source, facts?.rest ? [...stated, ...line.statements] : stated, false);
}

/** Reads the lines before the first sung word. Returns them, and the index of the line after them. */
function readOpening(lines: ClassifiedLine[]): { opening: ClassifiedLine[]; end: number } {
  const opening: ClassifiedLine[] = readOnSongOpening(lines);
  let atTop = true;
  let unnamed = 0;
  let end = opening.length;
  for (; end < lines.length; end++) {
    const line = lines[end] as ClassifiedLine;
    if (line.kind === "sung") break;
    if (!isText(line)) {
      opening.push(line.kind === "header" ? readSubtitle(line) : line);
      atTop &&= line.kind !== "label";
      continue;
    }
    const above = opening[opening.length - 1];
    const amongHeaders = atTop && above?.kind === "header" && lines[end - 1]?.kind === "lyric";
    const text = line.source.text.trim();
    const lyric = hasBracketedChord(line) && !splitHeader(text) && !/^key/i.test(text);
    const facts = lyric ? null : (readFacts(text) ?? (amongHeaders ? readOtherHeader(line) : null));
    const anywhere = facts?.statements.some(({ name }) => AFTER_INTRO.has(name));
    if (facts && (anywhere || (atTop && line.setting === "line"))) {
      opening.push(...linesFor(line, facts));
      continue;
    }
    if (METER.test(text)) {
      opening.push(remarkLine(line.source, text));
      continue;
    }
    const labelled = findLabel(line) !== null;
    if (isSung(line, above) && !(labelled && line.tokens.filter(isProse).length < 3)) break;
    atTop &&= !labelled && !isRowOfChords(line) && ++unnamed < MAX_UNNAMED_LINES;
    const parts = readAnywhere(line, above, false);
    if (parts) opening.push(...parts);
    else opening.push(line);
  }
  return { opening, end };
}

/** A key change that says nothing else is replaced by the app's own line, which names the key heard. */
function readKeyChange(line: TextLine, above: ClassifiedLine | undefined): ClassifiedLine[] | null {
  const text = line.source.text.trim();
  const facts = /^(?:do|1) ?=/i.test(text) ? readFacts(text) : null;
  if (facts) return [headerLine(line.source, facts.statements, false)];
  const aside = line.setting === "comment" || /[)\]:]$/.test(text);
  const change = findKeyChange(text, aside);
  if (!change) return null;
  if (!change.whole && !aside && (isRowOfChords(above) || hasBracketedChord(line))) return null;
  const statement: Statement = change.name
    ? { name: "key", label: "", value: change.name }
    : { name: "keyChange", label: "", value: String(change.semitones) };
  const header = headerLine(line.source, [statement], false);
  return change.whole
    ? [header]
    : [header, findLabel(line) ? line : { ...line, setting: "comment" }];
}

function statedLines({ source }: TextLine, name: Statement["name"], value: string): HeaderLine[] {
  return [headerLine(source, [{ name, label: "", value }], false)];
}

/** Reads what may be stated on any line: a key change, a Planning Center code, a copyright. Null for none. */
function readAnywhere(
  line: TextLine,
  above: ClassifiedLine | undefined,
  begun: boolean,
): ClassifiedLine[] | null {
  const { source, tokens } = line;
  const text = source.text.trim();
  const afterDetail =
    begun &&
    above?.kind === "header" &&
    above.statements[0]?.label === "" &&
    above.statements[0].name === "detail";
  if (!afterDetail && !OPENS_STATEMENT.test(text) && !(begun && mayChangeKey(text))) return null;
  if (tokens.every(isNothingButAChord)) return null;
  const code = PLANNING_CODE.exec(text);
  if (code) {
    const [, verb, semitones = ""] = code;
    return verb
      ? statedLines(line, verb === "TRANSPOSE" ? "transpose" : "keyChange", semitones)
      : [];
  }
  if (COPYRIGHT.test(text)) return statedLines(line, "copyright", text);
  const inFooter = afterDetail && !tokens.some(isSure) && !findLabel(line);
  if (SONG_SELECT_FOOTER.test(text) || inFooter) return statedLines(line, "detail", text);
  return begun ? readKeyChange(line, above) : null;
}

/** Reads what is stated in mid-song, which starts at the index `singingStarts`. */
function readSinging(pending: PendingLines, singingStarts: number): PendingLines {
  let above: ClassifiedLine | undefined;
  let next = -1;
  return reviseLyrics(pending, (line, index) => {
    if (index < singingStarts || line.setting === "grid") return null;
    if (index !== next) above = pending.lines[index - 1];
    const parts = readAnywhere(line, above, true);
    above = parts ? (parts.at(-1) ?? above) : line;
    next = index + 1;
    return parts;
  });
}

/** Finds the plain lines that state a field, a detail or a key change. */
export function findHeaders(lines: ClassifiedLine[]): PendingLines {
  const { opening, end } = readOpening(lines);
  const singingStarts = opening.length;
  const pending = readSinging(pendingLinesOf(opening.concat(lines.slice(end))), singingStarts);
  let hasCapo = false;
  pending.lines.forEach((line, index) => {
    if (line.kind !== "header") return;
    if (index >= singingStarts && line.statements[0]?.name === "key") line.standsAlone = false;
    hasCapo ||= capoOf(line) !== undefined;
  });
  return hasCapo ? pendingLinesOf(showLaterCapos(pending.lines, singingStarts)) : pending;
}
