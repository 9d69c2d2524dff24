import { Draft } from "./draft";
import type { Habits } from "./habits";
import { applyDirective, isKnown, parseDirective } from "./readDirective";
import { readGridLine, readLine } from "./readLine";
import { closeChorus, ENDS_HIDDEN_BLOCK } from "./sections";
import { isSungLine, trimTab } from "./tabs";

const BRACED = /\{([^{}]*)\}/g;

function readText(draft: Draft, raw: string, line: string): void {
  if (draft.block === "grid") readGridLine(draft, line);
  else if (draft.block !== "tab" || isSungLine(line)) readLine(draft, raw, line);
  else draft.addTabLine(raw);
}

/** Directives belong alone on a line, but people also put them side by side, or beside a lyric. */
function readMixedLine(draft: Draft, raw: string, line: string): void {
  const fieldLines = draft.fieldLines.length;
  const onlyDirectives = line.replace(BRACED, "").trim() === "";
  let start = 0;
  const readUpTo = (end: number): void => {
    const text = line.slice(start, end).trim();
    if (text !== "") readText(draft, text === line ? raw : text, text);
  };
  let count = 0;
  for (const match of line.matchAll(BRACED)) {
    const directive = parseDirective(match[1] as string);
    if (!onlyDirectives && !isKnown(directive) && !/^\w+:/.test(match[1] as string)) continue;
    readUpTo(match.index);
    applyDirective(draft, directive);
    start = match.index + match[0].length;
    count++;
  }
  readUpTo(line.length);
  const onlyFields = onlyDirectives && draft.fieldLines.length - fieldLines === count;
  if (count > 0 && !onlyFields) draft.fieldLines.length = fieldLines;
}

function readBracedLine(draft: Draft, raw: string, line: string): void {
  if (line[0] !== "{") return readMixedLine(draft, raw, line);
  const close = line.indexOf("}");
  if (close === line.length - 1) return applyDirective(draft, parseDirective(line.slice(1, -1)));
  const directive = parseDirective(line.slice(1, close < 0 ? undefined : -1));
  const unclosed = close < 0 && line.includes(":");
  // The value itself holds a brace, as in "{title: A {quiet} one}".
  const nested =
    line.endsWith("}") &&
    !directive.value.startsWith("}") &&
    (line.lastIndexOf("{", close) > 0 || !line.includes("{", 1) || line[close - 1] === "\\");
  if ((unclosed || nested) && isKnown(directive)) applyDirective(draft, directive);
  else readMixedLine(draft, raw, line);
}

/** Reads every line in turn. A line of chords may also use up the lyric under it. */
export function readDraft(source: string[], habits: Habits): Draft {
  const draft = new Draft(source, habits);
  for (; draft.at < source.length; draft.at++) {
    const raw = (source[draft.at] as string).trimEnd();
    const line = raw.trimStart();
    if (draft.block === "hidden" && !ENDS_HIDDEN_BLOCK.test(line)) continue;
    if (line === "") {
      if (draft.block === "tab") draft.addTabLine("");
      else draft.addGap();
    } else if (line[0] === "#") continue;
    else if (line.includes("{")) readBracedLine(draft, raw, line);
    else readText(draft, raw, line);
  }
  trimTab(draft);
  closeChorus(draft, false);
  return draft;
}
