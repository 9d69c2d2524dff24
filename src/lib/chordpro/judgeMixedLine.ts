import {
  gapBetween,
  hasSeveralRoots,
  isAlsoAWord,
  isBar,
  isProse,
  isSpreadOut,
  isSure,
  type LooseWord,
  type Setting,
} from "./looseWords";
import { mentionsSection } from "./sectionNames";

/** The letters in such a line are keys, strings or parts of the song. */
const NOT_ABOUT_CHORDS =
  /\b(?:keys?|tom|tono|tonart|tonalit|tonalidad|capo|tuning|tuned?|drop|afina|accordage|accordatura|stimmung|form|order|structure|ablauf|meta)(?:\b|[çcéà])|キー/i;
/** The keys in such a line move with the chords. */
const ANNOUNCES_KEY = /key change|change key|modula|転調/i;
const NAMES_A_PART = /\b(?:part[ei]?e?s?|teil|section)\b/i;

/** Neighbouring chords and signs, with the words on either side. */
interface Run {
  words: LooseWord[];
  before: LooseWord | undefined;
  after: LooseWord | undefined;
  /** It follows a colon or a section's label. */
  announced: boolean;
}

/** Leaves out the words that belong to the prose beside the run, as the A of "G7 A day in May". */
function chordsOf({ words, before, after, announced }: Run): LooseWord[] {
  const leadsProse =
    gapBetween(words[words.length - 1], after) === 1 && !after?.text.startsWith("(");
  const followsProse = gapBetween(before, words[0]) === 1 && !announced;
  return words.filter((word, index) => {
    if (word.kind === "sign" || (leadsProse && index === words.length - 1 && isAlsoAWord(word)))
      return false;
    if (word.kind !== "doubtful" || !followsProse) return true;
    return index > 0 && (word.chord?.root?.family === "solfege" || words.some(isBar));
  });
}

function isChordRun(run: Run, chords: LooseWord[], setting: Setting): boolean {
  if (chords.some(isSure)) return true;
  const { words, before, after } = run;
  const plain = chords.filter(({ kind }) => kind === "plain").length;
  const several = hasSeveralRoots(chords);
  const closes =
    !after || after.text.startsWith("(") || gapBetween(words[words.length - 1], after) > 1;
  if (words.some(isBar) || (run.announced && closes)) return plain > 0 || several;
  if (!several) return false;
  if (closes && before && mentionsSection(before.text)) return true;
  const setApart =
    isSpreadOut(words) || setting === "comment" || (!before && !chords.every(isAlsoAWord));
  return setApart && (plain > 1 || (!before && closes && isSpreadOut(words)));
}

function takeRuns(words: LooseWord[], setting: Setting): void {
  let start = 0;
  for (let end = 0; end <= words.length; end++) {
    const after = words[end];
    if (after && !isProse(after)) continue;
    if (end > start) {
      const before = words[start - 1];
      const announced = before ? before.text.endsWith(":") : setting === "label";
      const run = { words: words.slice(start, end), before, after, announced };
      const chords = chordsOf(run);
      if (isChordRun(run, chords, setting)) for (const word of chords) word.verdict = "chords";
    }
    start = end + 1;
  }
}

/** Judges the single letters that are left: "G7 (last time C)", "solo over D". */
function judgeStragglers(text: string, words: LooseWord[], setting: Setting): void {
  const amongChords =
    words[0]?.verdict === "chords" ||
    words.filter(({ verdict }) => verdict === "chords").length > 1;
  const instruction = setting === "comment" || text.trimStart().startsWith("(");
  if ((!amongChords && !instruction) || NAMES_A_PART.test(text)) return;
  let inRemark = false;
  words.forEach((word, index) => {
    const closes = words[index + 1]?.kind !== "prose";
    const chordlike = word.kind === "plain" && word.chord?.root?.casing === "title" && index > 0;
    if (chordlike && word.verdict === "text" && (!isAlsoAWord(word) || closes || inRemark)) {
      word.verdict = amongChords ? "chords" : "untransposed";
    }
    inRemark = (inRemark || word.text.startsWith("(")) && !word.text.endsWith(")");
  });
}

/** Gives a verdict on each word of a line that holds both prose and what may be chords. */
export function judgeMixedLine(text: string, words: LooseWord[], setting: Setting): void {
  if (ANNOUNCES_KEY.test(text)) {
    words.forEach((word, index) => {
      const article =
        word.text === "A" &&
        (index === 0 || /^(?:half|whole|step|semi|tone)/i.test(words[index + 1]?.text ?? ""));
      if ((isSure(word) || word.kind === "plain") && !article) word.verdict = "chords";
    });
  } else if (!NOT_ABOUT_CHORDS.test(text) || words.some(isBar)) {
    takeRuns(words, setting);
    judgeStragglers(text, words, setting);
  }
}
