import type { SourceLine } from "../text/sourceLine";
import { findChanges, findCodes } from "./changes";
import { findChordRows, type ClassifiedText } from "./chordRows";
import { readDirectives } from "./directives";
import { findGuitarNotes } from "./guitarNotes";
import { findHeaders } from "./headers";
import { findLabels } from "./labels";
import { findNumbers } from "./numbers";
import { findParentheses } from "./parentheses";
import { findTabsAndRules } from "./tabs";

/** Says what each line is. Every step looks only at the lines that the steps before it left as lyrics. */
export function classifyLines(source: SourceLine[]): ClassifiedText {
  const { opening, song } = findHeaders(findNumbers(findTabsAndRules(readDirectives(source))));
  // What follows a label is split into tokens afresh, so its numbers are looked for again.
  const steps = [findCodes, findLabels, findNumbers, findGuitarNotes, findParentheses];
  return findChordRows(steps.reduce((lines, step) => step(lines), findChanges(opening, song)));
}
