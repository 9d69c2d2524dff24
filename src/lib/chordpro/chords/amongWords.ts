import { NAMES_A_PART } from "../classify/brackets";
import { isKnown, type ChordStyles } from "../classify/chordStyles";
import type { TextLine } from "../classify/classifiedLine";
import { findKeyChange } from "../classify/keyChanges";
import { mentionsSection } from "../classify/sectionNames";
import { gapBetween, isProse, isSure, type Token } from "../classify/tokens";
import { anyOf, pattern } from "../words/anyOf";
import { findChordRuns, type MixedLine } from "./chordRuns";
import { ABOUT_PLAYING } from "./inDoubt";

/** The letters in such a sentence may be keys, strings or parts of the song, so they are too doubtful to move. */
export const ABOUT_THE_SETUP = pattern`${anyOf("key", "capo", "tuning", "flow")}|\b(?:keys|drop|strings?|harmonica|harp|form|structure|meta)\b|${anyOf("other")}s? [A-H] `;
/** These can be a vitamin, a mark or a road as well: "B12", "C-47", "A+", "A/C", "Bb". */
const ALSO_A_THING = /^[A-H](?:-?\d+|\+|-|\/[A-H]|b|m)$/;
/** No key or string is called so: "Em/F#", "Cadd9". */
const NEVER_A_KEY = /\/[A-H][#b]|m\/|[a-z#]\d|[A-H]b?7|sus/;
/** A heading may end in the key of its section: "Last chorus in A", "Finale in MI". "Solo en Mi" could be sung. */
const ENDS_IN_A_KEY =
  / (?:in|en|em) (?!(?:Mi|La|Si)\W*$)(?:[A-H]|[DRMFSL][A-Za-zé]{1,2})[#b]?[m-]?\)?:?$/;

/** The key named in a label or a remark, as in "Chorus (key of A)", which moves with the chords. */
function findNewKey({ source: { text }, bare, setting }: TextLine): Token | undefined {
  if (ENDS_IN_A_KEY.test(text) && mentionsSection(text.split(" ", 3).join(" ")))
    return bare.find(({ end }) => end === text.length);
  const change = setting !== "line" || text.endsWith(")") ? findKeyChange(text, true) : null;
  return bare.find(
    ({ start, end }) => change?.name && start <= change.nameStart && change.nameStart < end,
  );
}

/**
 * "home to F#m town" holds a chord, and "B12" is one only where the chart plays it. A letter is one
 * `amongChords`, as in "G7, last time C", or in a chart that puts its chords between its words.
 */
function isChordInSentence(index: number, line: MixedLine, amongChords: boolean): boolean {
  const { tokens, styles, underRow, setting } = line;
  const token = tokens[index] as Token;
  if (!token.chord || token.chord.root?.casing === "lower") return false;
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  if (after?.text === "=" || (line.aboutOtherThings && !NEVER_A_KEY.test(token.text))) return false;
  if (isSure(token) && !ALSO_A_THING.test(token.chord.text)) return true;
  if (underRow) return false;
  const known = isKnown(token, styles);
  if (isSure(token)) return known || amongChords || styles.betweenWords || setting === "comment";
  if (token.kind !== "plain" || NAMES_A_PART.test(before?.text ?? "")) return false;
  const article =
    token.alsoAWord &&
    after?.kind === "prose" &&
    gapBetween(token, after) === 1 &&
    !/^[()]/.test(after.text);
  if (styles.betweenWords && setting === "line") return !article || index > 0;
  return (
    amongChords &&
    !(article && (index === 0 || /^[A-Z]/.test(after.text))) &&
    (known || setting === "comment")
  );
}

/** Where a sung line has its chords in brackets, it is not clear where one without them belongs. */
function hasOnlyBrackets(line: TextLine, { afterWords }: ChordStyles): boolean {
  if (!line.hasBrackets || line.setting !== "line" || line.hasBars) return false;
  return !afterWords || line.tokens.findLastIndex(isProse) > line.tokens.findIndex(isSure);
}

/** A line's brackets, and those of its words that are surely chords. */
export function chordsAmongWords(line: TextLine, styles: ChordStyles, underRow: boolean): Token[] {
  const { tokens, bare, setting, source } = line;
  if (bare.length === 0 || hasOnlyBrackets(line, styles)) return line.brackets;
  const aboutOtherThings =
    bare.some(({ kind }) => kind !== "doubtful") && ABOUT_THE_SETUP.test(source.text);
  const mixed = { tokens, setting, underRow, styles, aboutOtherThings };
  const found = findChordRuns(mixed).add(underRow ? undefined : findNewKey(line));
  const amongChords =
    found.has(tokens[0]) ||
    (bare.some(isSure) && (setting === "comment" || ABOUT_PLAYING.test(source.text)));
  return tokens.filter(
    (token, index) =>
      token.bracketed || found.has(token) || isChordInSentence(index, mixed, amongChords),
  );
}
