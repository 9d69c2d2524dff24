import { readBracket } from "./brackets";
import { isLyric, type ClassifiedLine } from "./classifiedLine";

/** A string's name, perhaps, and then frets on a line of dashes. A note may follow the last bar. */
const STAFF =
  /^(?:[A-Za-z]{1,3}[#♯♭]?\d? *)?[|:[]*[o*]?[-\d][-\d|:hpbrsvoxXtHP/\\~^()<>[\].*=+_ ]{4,}/;
/** Beside a staff, a string's name and a bar line are enough: "E|-5-8-", "B|3h5 5". */
const NAMED_STRING =
  /^(?:[A-Ha-h][#b]?|Mi|La|R[eé]|Sol|Si) ?[|:]+[^A-GI-OQ-WYZ]*[-\d][^A-GI-OQ-WYZ]*$/;
const SHORT_STAFF = /^[A-Ha-h][#b]? ?\|+(?:(?:-+\d[\dhpb/\\~]*)+|--)[-|]*$/;
/** If it opens with a string's name or a fret, a line that is half dashes is a staff, whatever signs it uses. */
const OPENS_STRING = /^(?:[A-Ha-h][#b]?\||\|+-+\d)(?!.*- -).{8}/;
/** The lengths of the notes, as tab editors print them above a staff: "H   Q  E E". */
const NOTE_LENGTHS = /^(?=.*[WHQSwqs])(?:[+a]?[WHQESTawhqest]\.?(?: +|$))+$/;
/** Hammer-ons, pull-offs, slides and palm mutes, as they are written above or below a staff. */
const PLAYING_MARKS = /^(?:(?:[HPSThpsbrtv^x/\\]|~+|P\.?M\.?|sl\.?|full|1\/[24])[-.|]*(?: +|$))+$/;
const RULE = /^[+|]?(?:[-*=_~–—─━＊#] ?){3,}[+|]?$/;
const MAX_MARKS_LENGTH = 200;

/** Whether a line is one string of a tablature. */
function isStaffLine(line: string): boolean {
  if (SHORT_STAFF.test(line.slice(0, 80))) return true;
  if (OPENS_STRING.test(line) && line.split("-").length > line.length / 2) return true;
  const [staff] = STAFF.exec(line) ?? [];
  if (!staff?.includes("--") || !/[|:]|-\d|\d-|^\w ?-{8}/.test(staff)) return false;
  // Bars of beats, as in "|---- ----|[G]---- ----|", are chords and rhythm.
  if (!/\d/.test(staff) && staff.includes("- -")) return false;
  const rest = line.slice(staff.length);
  return (
    rest === "" ||
    (/[| ]$/.test(staff) && !rest.includes("--") && !rest.includes("|")) ||
    /-\d.*-{3}|^\w ?\|-{6}/.test(staff.slice(0, 200))
  );
}

/** Whether a line inside a tab block is really a lyric with chords, as after a missing `{eot}`. */
export function isSungLine(line: string): boolean {
  const [, bracket] = /(\[[^[\]]{1,20}\]) ?[^\s\d[\]|:.()/-]{2}/.exec(line) ?? [];
  return bracket !== undefined && readBracket(bracket).chord !== null && !line.includes("--");
}

/** A line of dashes is a string with no notes if it is as long as the staff beside it. */
function belongsToStaff(text: string, staff: string): boolean {
  if (text.length > MAX_MARKS_LENGTH) return false;
  if (/^ *-+$/.test(text)) return text.length === staff.length;
  return [NAMED_STRING, PLAYING_MARKS, NOTE_LENGTHS].some((marks) => marks.test(text.trimStart()));
}

function spreadToNeighbours(lines: ClassifiedLine[], index: number, step: 1 | -1): void {
  const staff = (lines[index] as ClassifiedLine).source.text;
  for (let at = index + step; ; at += step) {
    const line = lines[at];
    const open = line?.kind === "rule" || isLyric(line);
    if (!line || !open || !belongsToStaff(line.source.text, staff)) return;
    lines[at] = { kind: "tab", source: line.source };
  }
}

/** Finds the tablatures that no directive marks, and the lines of dashes or asterisks. */
export function findTabsAndRules(typed: ClassifiedLine[]): ClassifiedLine[] {
  const lines = typed.slice();
  const staves: number[] = [];
  lines.forEach((line, index) => {
    if (line.kind !== "lyric" || line.setting === "grid") return;
    const { source, tokens, setting } = line;
    const text = source.text.trimStart();
    if (tokens[0]?.kind === "sign" && RULE.test(text.slice(0, 200)) && !text.startsWith("|-"))
      lines[index] = { kind: "rule", source };
    else if (setting === "line" && text.includes("-") && isStaffLine(text)) {
      lines[index] = { kind: "tab", source };
      staves.push(index);
    }
  });
  staves.forEach((index) => {
    spreadToNeighbours(lines, index, -1);
    spreadToNeighbours(lines, index, 1);
  });
  return lines;
}
