import { LETTER } from "@/lib/music/characters";
import { readWord } from "@/lib/music/readWord";
import { textSegment, type Draft } from "./draft";
import { ITALIC, type Segment } from "./lines";
import { findLooseChords } from "./looseChords";
import type { Setting } from "./looseWords";
import { stripMarkup } from "./markup";
import { readBracket } from "./readBracket";
import { readChordLine } from "./readChordLine";
import { readHeader, readPitchHeader } from "./readHeader";
import { takeLeadingLabel } from "./readLabels";
import { readLabel } from "./sectionNames";
import { splitAtBrackets } from "./splitAtBrackets";
import { splitAtChords } from "./splitAtChords";
import { isStaffLine } from "./tabs";

/** A chord that may have been typed beside the brackets, and not in them. */
const BARE_CHORD = String.raw`[A-G](?:[#/\d]|b?m?\d|m?(?: {2}| [A-G.]|\)|$))`;
const STARTS_BARE = new RegExp(`^${BARE_CHORD}`);
const HOLDS_BARE = new RegExp(String.raw`[ (\]]${BARE_CHORD}`);
const PARENTHESISED = /\(([A-H][^\s()]{0,11})\)/g;
const STRUM_LINE = /^[^|]*\|[|:]*[sS] /;
const MARGIN_NOTE = /^[A-H]\d?:? +(?=\|)/;

export function readComment(draft: Draft, text: string): void {
  const label = readLabel(text);
  if (label !== null && !label.includes("["))
    draft.addLabel([textSegment(stripMarkup(label), ITALIC)]);
  else if (readPitchHeader(draft, text)) draft.fieldLines.push(draft.at);
  else draft.add("comment", splitAtChords(draft, text, "comment"));
}

/** In a grid, a strum has no chords, and a letter before the first bar line names a part. */
export function readGridLine(draft: Draft, line: string): void {
  if (STRUM_LINE.test(line)) return draft.add("bars", [textSegment(line)]);
  const margin = MARGIN_NOTE.exec(line)?.[0] ?? "";
  const segments = splitAtChords(draft, line.slice(margin.length), "grid");
  draft.add("bars", margin === "" ? segments : [textSegment(margin), ...segments]);
}

function isBarLine(segments: Segment[]): boolean {
  const text = segments.map((segment) => segment.text).join(" ");
  return text.includes("|") && !LETTER.test(text.replace(/x ?\d|\dx/gi, ""));
}

function hasBracketedChord(line: string): boolean {
  return line
    .split("[")
    .some(
      (chunk, index) =>
        index > 0 && readBracket(chunk.split("]", 1)[0] ?? "").some(({ kind }) => kind === "chord"),
    );
}

function readBracketedLine(draft: Draft, line: string, setting: Setting): void {
  const barred = line.includes("|");
  if (setting === "line" && !barred && !HOLDS_BARE.test(line) && !STARTS_BARE.test(line)) {
    return draft.add("sung", splitAtBrackets(line, draft.table));
  }
  const lyric = setting === "line" && !barred && hasBracketedChord(line);
  const segments = splitAtChords(draft, line, setting, lyric);
  draft.add(isBarLine(segments) ? "bars" : "sung", segments);
}

/** Some authors put chords in parentheses where ChordPro has brackets: "(G)Paper (D)boats". */
function bracketParentheses({ habits }: Draft, line: string): string | null {
  const bracketed = line.replace(PARENTHESISED, (whole, inner: string, at: number) => {
    const { kind } = readWord(inner);
    if (kind !== "sure" && kind !== "plain") return whole;
    if (LETTER.test(line.charAt(at + whole.length))) habits.show("parentheses");
    return `[${inner}]`;
  });
  const sung =
    bracketed !== line && /[a-zà-ÿ]{3}|[\u3041-\ud7ff]/.test(line.replace(PARENTHESISED, ""));
  return sung && !line.includes("|") && habits.has("parentheses") ? bracketed : null;
}

function readPlainLine(draft: Draft, raw: string, line: string, setting: Setting): void {
  const plain = stripMarkup(raw);
  const label = setting === "line" ? readLabel(plain === raw ? line : plain.trim()) : null;
  if (label !== null) return draft.addLabel([textSegment(label)]);
  const bracketed = line.includes("(") ? bracketParentheses(draft, line) : null;
  const words = bracketed === null ? findLooseChords(plain, setting, draft.habits) : null;
  if (words) readChordLine(draft, plain, words, setting);
  else draft.add("sung", splitAtBrackets(bracketed ?? line, draft.table));
}

function readContent(draft: Draft, raw: string, line: string, setting: Setting): void {
  if (line.includes("[")) readBracketedLine(draft, line, setting);
  else readPlainLine(draft, raw, line, setting);
}

/** Reads a line that is not blank and holds no directive. `line` is `raw` without its indent. */
export function readLine(draft: Draft, raw: string, line: string): void {
  if (line.includes("--") && isStaffLine(line)) return draft.addTabLine(raw);
  let mayBeLabel = line[0] === "[";
  if (!mayBeLabel) {
    mayBeLabel = line.includes(":") || line.includes("：") || line[0] === "【";
    const mayBeHeader = mayBeLabel || !draft.table.hasChords || line.includes("=");
    if (mayBeHeader && readHeader(draft, line)) return;
  }
  const rest = mayBeLabel ? takeLeadingLabel(draft, line) : null;
  if (rest === null) readContent(draft, raw, line, "line");
  else if (rest !== "") readContent(draft, rest, rest, "label");
}
