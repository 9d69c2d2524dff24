import type { ClassifiedText } from "../classify/chordRows";
import type { ChordStyles } from "../classify/chordStyles";
import { textLine, type ClassifiedLine } from "../classify/classifiedLine";
import { isSectionName } from "../classify/sectionNames";
import type { Token } from "../classify/tokens";
import { chordsOfRow, findWordsUnder } from "./aboveWords";
import { chordsAmongWords } from "./amongWords";

/** A text whose chords are known. */
export interface ChordedText extends ClassifiedText {
  /** For each line, the tokens that are drawn apart from its words, in order. */
  drawn: Token[][];
  /** For each line of words under a row of chords, the index of that row. */
  rowAbove: Map<number, number>;
}

function chordsOf(line: ClassifiedLine, styles: ChordStyles, underRow: boolean): Token[] {
  if (line.kind === "sung") return line.brackets;
  if (line.kind === "lyric" || line.kind === "instruction")
    return chordsAmongWords(line, styles, underRow);
  if (line.kind === "chords") return chordsOfRow(line, styles);
  // "Solo (G C D)" holds chords, and "B" and "Verse B" do not.
  if (line.kind !== "label" || !line.source.text.includes(" ") || isSectionName(line.source.text))
    return [];
  return chordsAmongWords(textLine(line.source, "comment"), styles, false);
}

/** Finds the tokens that are surely chords, and the words that each row of chords belongs to. */
export function findChords({ lines, styles }: ClassifiedText): ChordedText {
  const rowAbove = new Map<number, number>();
  const drawn = lines.map((line, index) => {
    const under = line.kind === "chords" ? findWordsUnder(lines, index, styles) : null;
    if (under !== null) rowAbove.set(under, index);
    return chordsOf(line, styles, rowAbove.has(index));
  });
  return { lines, styles, drawn, rowAbove };
}
