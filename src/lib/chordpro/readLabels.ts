import { readWord } from "@/lib/music/readWord";
import { textSegment, type Draft } from "./draft";
import { readBracket } from "./readBracket";
import { isSectionName, mentionsSection, withoutColon } from "./sectionNames";

function bracketedLabel(inner: string, alone: boolean): string | null {
  const pieces = readBracket(inner);
  if (pieces[0]?.kind === "chord" || inner.startsWith("*")) return null;
  const name = withoutColon(inner.trim());
  const heading = alone && pieces.every(({ kind }) => kind === "mark") && mentionsSection(name);
  return heading || isSectionName(name) ? name : null;
}

/** Finds "[Chorus]", "Chorus:" or "【サビ】" at the start of a line, and says where it ends. */
export function findLeadingLabel(line: string): { name: string; end: number } | null {
  const bracketed = line[0] === "[";
  const end = bracketed ? line.indexOf("]") : line.search(/[:：】]/);
  if (end < (bracketed ? 3 : 2)) return null;
  const inner = line.slice(bracketed || line[0] === "【" ? 1 : 0, end);
  const name = bracketed ? bracketedLabel(inner, end >= line.length - 2) : inner.trim();
  return name !== null && (bracketed || isSectionName(name)) ? { name, end: end + 1 } : null;
}

/** Adds the label that starts a line. Returns what follows it, or null if there is no label. */
export function takeLeadingLabel(draft: Draft, line: string): string | null {
  const label = findLeadingLabel(line);
  if (!label) return null;
  const rest = line.slice(label.end).replace(/^ *:?(?!\|) */, "");
  const counted = `${label.name} ${rest}`;
  const onlyCount = /\d/.test(rest) && isSectionName(counted) && !readWord(rest).chord;
  draft.addLabel([textSegment(onlyCount ? counted : label.name)]);
  return onlyCount ? "" : rest;
}
