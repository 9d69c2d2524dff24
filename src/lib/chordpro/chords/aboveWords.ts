import type { ChordStyles } from "../classify/chordStyles";
import type { TextLine } from "../classify/classifiedLine";
import { findAsides, gapBetween, isAlsoAWord, isProse, type Token } from "../classify/tokens";
import { NAMES_A_THING } from "./inBrackets";
import type { DrawnToken } from "./symbolTable";

/** In a grid, a strum has no chords, and a letter before the first bar line names a part. */
const STRUM_LINE = /^[^|]*\|[|:]*[sS] /;
const MARGIN_NOTE = /^ *[A-H]\d?:? +\|/;
/** Frets beside a chord, as in "Gm (355333)", no longer match it once it has moved. */
const FRETS = /^\([xX\d]{6}\),?$/;
const WIDE =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe4f\uff01-\uff60\ud800-\udbff]/;
const NO_WIDTH = /[\u0300-\u036f]|[\ufe00-\ufe0f]|\u200d|[\udc00-\udfff]/;
const NOT_ONE_COLUMN = new RegExp(`${WIDE.source}|${NO_WIDTH.source}`);

function widthOf(character: string): number {
  if (WIDE.test(character)) return 2;
  return NO_WIDTH.test(character) ? 0 : 1;
}

/** The column at which each character starts, or null when that is simply its index. */
function columnsOf(text: string): number[] | null {
  if (!NOT_ONE_COLUMN.test(text)) return null;
  const columns = [0];
  for (let at = 0, column = 0; at < text.length; at++) {
    column += widthOf(text.charAt(at));
    columns.push(column);
  }
  return columns;
}

/** For each token of a row, the index of the lyric's character under it, between `from` and `to`. */
export function findSyllables(
  row: string,
  drawn: DrawnToken[],
  lyric: string,
  from: number,
  to: number,
): number[] {
  const [above, below] = [columnsOf(row), columnsOf(lyric)];
  let index = from;
  return drawn.map(({ token }) => {
    const column = above?.[token.start] ?? token.start;
    if (!below) return Math.max(from, Math.min(column, to));
    while (index < to && (below[index + 1] ?? Infinity) <= column) index++;
    return index;
  });
}

/** In a remark, "(last time C)" and "(sem Em)" hold a chord, and "(Parte D)" and "(A bit slower)" do not. */
function isChordInRemark(tokens: Token[], index: number, { known }: ChordStyles): boolean {
  const token = tokens[index] as Token;
  if (token.kind === "doubtful" || NAMES_A_THING.test(tokens[index - 1]?.text ?? "")) return false;
  if (!isAlsoAWord(token) || tokens[index + 1]?.kind !== "prose") return true;
  return token.chord?.suffix !== "" && known.has(token.chord?.text ?? "");
}

/** In a row of chords, all but the signs and the words of a remark are chords. */
export function judgeRow(line: TextLine, styles: ChordStyles): DrawnToken[] {
  const { tokens, source, setting } = line;
  const asides = findAsides(line);
  const strum = setting === "grid" && STRUM_LINE.test(source.text);
  const margin = setting === "grid" && MARGIN_NOTE.test(source.text);
  return tokens.map((token, index) => {
    if (token.bracketed) return { token, drawnAs: "chords" };
    if (token.chord === null && token.text[0] === "(" && FRETS.test(token.text))
      return {
        token: { ...token, pieces: [{ kind: "untransposed", text: token.text }] },
        drawnAs: "chords",
      };
    const mark = token.kind === "sign" || isProse(token) || strum || (margin && index === 0);
    return {
      token,
      drawnAs:
        mark || (asides[index] && !isChordInRemark(tokens, index, styles)) ? "mark" : "chords",
    };
  });
}

/** Above words, a remark such as "(let ring)" is one mark. */
export function joinRemarks(text: string, row: DrawnToken[]): DrawnToken[] {
  const joined: DrawnToken[] = [];
  for (const each of row) {
    const last = joined.at(-1);
    const words =
      last?.drawnAs === "mark" &&
      each.drawnAs === "mark" &&
      (isProse(each.token) || isProse(last.token));
    if (!words || gapBetween(last.token, each.token) > 1) joined.push(each);
    else {
      const { end } = each.token;
      const token: Token = {
        ...last.token,
        kind: "prose",
        text: text.slice(last.token.start, end),
        end,
      };
      joined[joined.length - 1] = { token, drawnAs: "mark" };
    }
  }
  return joined;
}
