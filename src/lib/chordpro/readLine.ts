import { ITALIC, NO_SYMBOL, type Segment } from "@/lib/chart/chart";
import { LETTER_RANGES } from "@/lib/music/characters";
import { readWord } from "@/lib/music/readWord";
import { textSegment, type Draft } from "./draft";
import { findLooseChords, hasHabit, type LooseWord, type Setting } from "./looseChords";
import { applyMarkup, stripMarkup } from "./markup";
import { placeInLine, placeOverLyric } from "./placeChords";
import { readBracket } from "./readBracket";
import { readHeader, readPitchHeader } from "./readHeader";
import { isSectionName, mentionsSection, readLabel, withoutColon } from "./sectionNames";
import { splitAtBrackets } from "./splitAtBrackets";
import { isStaffLine } from "./tabs";

const LETTER = new RegExp(`[${LETTER_RANGES}]`);
/** Most lyrics fail this at once, and need no closer look. */
const MAY_HOLD_CHORDS =
  /[|｜:Ａ-Ｈ]|[A-HАВСЕН](?:[^a-zA-Z]|$|[A-Hbm](?:[^a-z]|$)|b?(?:m[7ai]|sus|add|dim|aug|M|on[A-G]))|^[ (]*(?:[a-h]|[A-Ha-h][ie]?s|d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si|D[oóOÓ]|R[eéEÉ]|M[iI]|F[aáAÁ]|S[oO][lL]|L[aáAÁ]|S[iI])b?(?:[^a-z]|$|m|sus|add|dim)/;
const PARENTHESISED = /\(([A-H][^\s()]{0,11})\)/g;

function findChords(draft: Draft, text: string, setting: Setting): LooseWord[] | null {
  const worthALook = setting === "grid" || MAY_HOLD_CHORDS.test(text);
  return worthALook ? findLooseChords(text, setting, draft.habits) : null;
}

/** Splits text at its brackets, and also at any chords that stand between them without. */
function splitAtChords(draft: Draft, text: string, setting: Setting): Segment[] {
  return splitAtBrackets(text, draft.table).flatMap((segment) => {
    const words = findChords(draft, segment.text, setting);
    if (!words) return segment;
    const parts = placeInLine(segment.text, words, draft.table);
    if (segment.symbol === NO_SYMBOL) return parts;
    const lead = parts[0]?.symbol === NO_SYMBOL ? parts.shift() : undefined;
    return [{ ...segment, text: lead?.text ?? "" }, ...parts];
  });
}

export function readComment(draft: Draft, text: string): void {
  const opening = !draft.table.hasChords;
  if (text === "") return;
  const label = readLabel(text);
  if (label !== null && !label.includes("["))
    draft.addLabel([textSegment(stripMarkup(label), ITALIC)]);
  else if (opening && readPitchHeader(draft, text)) draft.fieldLines.push(draft.at);
  else draft.add("comment", splitAtChords(draft, text, "comment"));
}

/** Whatever stands before a grid's first bar line is a note in the margin, and so is a strum. */
export function readGridLine(draft: Draft, line: string): void {
  if (/^[^|]*\|[|:]*[sS] /.test(line)) return draft.add("bars", [textSegment(line)]);
  const [margin = ""] = /^[A-H]\d?:? +(?=\|)/.exec(line) ?? [];
  const segments = splitAtChords(draft, line.slice(margin.length), "grid");
  draft.add("bars", margin === "" ? segments : [textSegment(margin), ...segments]);
}

/** Reads "[Chorus]" or "Chorus:" at the start of a line. Returns what follows it, or null. */
function takeLeadingLabel(draft: Draft, line: string): string | null {
  const bracketed = line.startsWith("[");
  const end = bracketed ? line.indexOf("]") : line.search(/[:：】]/);
  if (end < 2) return null;
  const name = withoutColon(line.slice(bracketed || line[0] === "【" ? 1 : 0, end).trim());
  const rest = line.slice(end + 1).replace(/^ *:?(?!\|) */, "");
  if (bracketed && readBracket(name).some(({ kind }) => kind !== "mark")) return null;
  const named = bracketed && rest === "" ? mentionsSection(name) : false;
  if (!(named || isSectionName(name)) || name.startsWith("*")) return null;
  const count = isSectionName(`${name} ${rest}`) && /\d/.test(rest) && !readWord(rest).chord;
  draft.addLabel([textSegment(count ? `${name} ${rest}` : name)]);
  return count ? "" : rest;
}

function readBracketedLine(draft: Draft, line: string, setting: Setting): void {
  if (!line.includes("|") && setting === "line")
    return draft.add("sung", splitAtBrackets(line, draft.table));
  const segments = splitAtChords(draft, line, "line");
  const barred = segments.some(({ text }) => text.includes("|"));
  const wordless = !segments.some(({ text }) => LETTER.test(text.replace(/x\d|\dx/gi, "")));
  draft.add(barred && wordless ? "bars" : "sung", segments);
}

/** Some authors put chords in parentheses where ChordPro has brackets: "(G)Paper (D)boats". */
function bracketParentheses(draft: Draft, line: string): string | null {
  let [count, attached] = [0, false];
  const bracketed = line.replace(PARENTHESISED, (whole, inner: string, at: number) => {
    const { kind } = readWord(inner);
    if (kind !== "sure" && kind !== "plain") return whole;
    count++;
    attached ||= LETTER.test(line.charAt(at + whole.length));
    return `[${inner}]`;
  });
  if (count === 0 || !/[a-zà-ÿ]{3}|[\u3041-\ud7ff]/.test(line.replace(PARENTHESISED, "")))
    return null;
  if (attached) draft.habits.shown.add("parentheses");
  return hasHabit(draft.habits, "parentheses") ? bracketed : null;
}

/** The line under a chord line, if it is a plain lyric. */
function lyricBelow(draft: Draft): string | null {
  const below = draft.source[draft.at + 1]?.trimEnd() ?? "";
  const text = below.trimStart();
  if (!LETTER.test(text) || /^[{#]|\[|\{.*\}/.test(text) || isStaffLine(text)) return null;
  if (readLabel(text) !== null || isSectionName(text.split(/[:：]/, 1)[0] ?? "")) return null;
  const words = findChords(draft, below, "line");
  const chords = words?.filter(({ kind }) => kind !== "sign") ?? [];
  const sungSyllables = chords.every(({ kind }) => kind === "doubtful") && !/\S {2}/.test(below);
  return words === null || sungSyllables ? below : null;
}

function readChordLine(draft: Draft, raw: string, words: LooseWord[], setting: Setting): void {
  const { table } = draft;
  const remark = words.findIndex(({ text, kind }) => kind === "prose" && text.startsWith("("));
  const chordsOnly = words.every(({ kind, text }, index) =>
    kind === "prose" ? remark > 0 && index >= remark : !/[|｜]/.test(text),
  );
  const lyric = chordsOnly && setting === "line" ? lyricBelow(draft) : null;
  if (lyric !== null) {
    const segments = placeOverLyric(raw, words, lyric, table);
    draft.add("sung", lyric.includes("<") ? applyMarkup(segments) : segments);
    draft.at++;
  } else if (words.every(({ taken }) => taken)) {
    draft.add(
      "sung",
      words.map(({ pieces }) => ({ symbol: table.usePieces(pieces), text: " ", style: 0 })),
    );
  } else {
    const segments = placeInLine(raw, words, table);
    if (segments[0]?.symbol === NO_SYMBOL) segments[0].text = segments[0].text.trimStart();
    draft.add(
      "bars",
      segments.filter(({ symbol, text }) => symbol !== NO_SYMBOL || text !== ""),
    );
  }
}

function readPlainLine(draft: Draft, raw: string, line: string, setting: Setting): void {
  const label = setting === "line" ? readLabel(stripMarkup(line)) : null;
  if (label !== null) return draft.addLabel([textSegment(label)]);
  const bracketed = line.includes("(") ? bracketParentheses(draft, line) : null;
  const words = bracketed === null ? findChords(draft, stripMarkup(raw), setting) : null;
  if (words) readChordLine(draft, stripMarkup(raw), words, setting);
  else draft.add("sung", splitAtBrackets(bracketed ?? line, draft.table));
}

function readContent(draft: Draft, raw: string, line: string, setting: Setting): void {
  if (line.includes("[")) readBracketedLine(draft, line, setting);
  else readPlainLine(draft, raw, line, setting);
}

/** Reads a line that is not blank and holds no directive. `line` is `raw` without its indent. */
export function readLine(draft: Draft, raw: string, line: string): void {
  if (line.includes("--") && isStaffLine(line)) return draft.addTabLine(raw);
  const opensBracket = line[0] === "[";
  const colon = line.includes(":") || line.includes("：");
  if (
    !opensBracket &&
    (colon || !draft.table.hasChords || line.includes("=")) &&
    readHeader(draft, line)
  )
    return;
  const mayBeLabel = opensBracket ? line.indexOf("]") > 2 : colon || line[0] === "【";
  const rest = mayBeLabel ? takeLeadingLabel(draft, line) : null;
  if (rest === null) readContent(draft, raw, line, "line");
  else if (rest !== "") readContent(draft, rest, rest, "label");
}
