import type { Draft } from "./draft";
import { readBracket } from "./readBracket";

/** A string's name, perhaps, and then frets on a line of dashes. A note may follow the last bar. */
const STAFF = /^(?:[A-Za-z]{1,3}[#♯♭]?\d? *)?[|:[]*[-\d][-\d|:hpbrsvxXtHP/\\~^()<>[\].*=+_ ]{5,}/;

/** Whether a line is one string of a tablature. */
export function isStaffLine(line: string): boolean {
  const [staff] = STAFF.exec(line) ?? [];
  if (!staff?.includes("--") || !/[|:]|-\d|\d-|^\w-{8}/.test(staff)) return false;
  // Bars of beats, as in "|---- ----|[G]---- ----|", are chords and rhythm.
  if (!/\d/.test(staff) && staff.includes("- -")) return false;
  const rest = line.slice(staff.length);
  return (
    rest === "" ||
    (/[| ]$/.test(staff) && !rest.includes("--") && !rest.includes("|")) ||
    /-\d.*-{3}/.test(staff.slice(0, 200))
  );
}

/** Whether a line inside a tab block is really a lyric with chords, as after a missing `{eot}`. */
export function isSungLine(line: string): boolean {
  const [, chord] = /\[([^[\]]{1,20})\] ?[^\s\d[\]|:.()/-]{2}/.exec(line) ?? [];
  return chord !== undefined && readBracket(chord)[0]?.kind === "chord" && !line.includes("--");
}

/** Blank lines at the end of a tab block belong to the gap after it. */
export function trimTab(draft: Draft): void {
  const segments = draft.last?.kind === "tab" ? draft.last.segments : [];
  while (segments[segments.length - 1]?.text === "") segments.pop();
}
