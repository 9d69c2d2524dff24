import { LETTER } from "@/lib/music/characters";
import type { Draft } from "./draft";
import { NO_SYMBOL } from "./lines";
import { findLooseChords } from "./looseChords";
import { isBar, isProse, isSpreadOut, type LooseWord, type Setting } from "./looseWords";
import { applyMarkup } from "./markup";
import { placeInLine, placeOverLyric } from "./placeChords";
import { findLeadingLabel } from "./readLabels";
import { readLabel } from "./sectionNames";
import { isStaffLine } from "./tabs";

/** The line under a chord line, if it is a plain lyric. */
function lyricBelow(draft: Draft, chordsAbove: LooseWord[]): string | null {
  const below = draft.source[draft.at + 1]?.trimEnd() ?? "";
  const text = below.trimStart();
  if (!LETTER.test(text) || /^#|[[{]/.test(text) || (text.includes("--") && isStaffLine(text)))
    return null;
  if (readLabel(text) !== null || findLeadingLabel(text)) return null;
  const words = findLooseChords(below, "line", draft.habits);
  if (!words?.some(({ verdict }) => verdict === "chords")) return below;
  // Under spaced-out chords, "La Si Do" is what is sung.
  const syllables = words.every(({ kind }) => kind === "doubtful" || kind === "sign");
  return syllables && !isSpreadOut(words) && isSpreadOut(chordsAbove) ? below : null;
}

/** Chords and signs, perhaps with a closing remark in parentheses, can stand over a lyric. */
function canStandOverLyric(words: LooseWord[]): boolean {
  const prose = words.findIndex(isProse);
  return !words.some(isBar) && (prose < 0 || (prose > 0 && words[prose]?.text[0] === "("));
}

/** Reads a line with chords but no brackets. It takes the lyric under it too, if there is one. */
export function readChordLine(
  draft: Draft,
  line: string,
  words: LooseWord[],
  setting: Setting,
): void {
  const { table } = draft;
  const lyric = setting === "line" && canStandOverLyric(words) ? lyricBelow(draft, words) : null;
  if (lyric !== null) {
    const segments = placeOverLyric(line, words, lyric, table);
    draft.add("sung", lyric.includes("<") ? applyMarkup(segments) : segments);
    draft.at++;
  } else if (words.every(({ verdict }) => verdict === "chords")) {
    draft.add(
      "sung",
      words.map(({ pieces }) => ({ symbol: table.usePieces(pieces), text: " ", style: 0 })),
    );
  } else {
    const segments = placeInLine(line, words, table);
    if (segments[0]?.symbol === NO_SYMBOL) segments[0].text = segments[0].text.trimStart();
    draft.add(
      "bars",
      segments.filter(({ symbol, text }) => symbol !== NO_SYMBOL || text !== ""),
    );
  }
}
