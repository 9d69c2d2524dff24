import { textSegment } from "./draft";
import { NO_SYMBOL, type Segment } from "./lines";
import type { LooseWord } from "./looseWords";
import type { SymbolTable } from "./symbolTable";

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

function symbolFor(word: LooseWord, table: SymbolTable): number {
  if (word.verdict === "untransposed") return table.useStuck(word.text);
  return table.usePieces(
    word.verdict === "chords" ? word.pieces : [{ kind: "mark", text: word.text }],
  );
}

/** Keeps chords where they stand in their own line. */
export function placeInLine(text: string, words: LooseWord[], table: SymbolTable): Segment[] {
  const segments: Segment[] = [];
  let symbol = NO_SYMBOL;
  let start = 0;
  for (const word of words) {
    if (word.verdict === "text") continue;
    if (word.start > 0) segments.push({ symbol, text: text.slice(start, word.start), style: 0 });
    symbol = symbolFor(word, table);
    start = word.start + word.text.length;
  }
  segments.push({ symbol, text: text.slice(start), style: 0 });
  return segments;
}

/** Puts each word of a chord line on the character of the lyric that stands under it. */
export function placeOverLyric(
  chordLine: string,
  words: LooseWord[],
  lyric: string,
  table: SymbolTable,
): Segment[] {
  const [above, below] = [columnsOf(chordLine), columnsOf(lyric)];
  const indent = lyric.length - lyric.trimStart().length;
  const segments = [textSegment("")];
  let start = indent;
  for (const word of words) {
    const column = above?.[word.start] ?? word.start;
    let end = below ? start : Math.max(start, Math.min(column, lyric.length));
    while (below && (below[end + 1] ?? Infinity) <= column) end++;
    (segments[segments.length - 1] as Segment).text = lyric.slice(start, end);
    segments.push({ symbol: symbolFor(word, table), text: "", style: 0 });
    start = end;
  }
  (segments[segments.length - 1] as Segment).text = lyric.slice(start);
  return segments[0]?.text === "" ? segments.slice(1) : segments;
}
