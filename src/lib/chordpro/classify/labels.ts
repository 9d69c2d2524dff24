import { remembering } from "@/lib/music/remember";
import { indentOf, sliceLine, trimLine, type SourceLine } from "../text/sourceLine";
import { labelLine, textLine, type ClassifiedLine, type TextLine } from "./classifiedLine";
import { reviseLyrics, type PendingLines } from "./pendingLines";
import {
  isCount,
  isSectionName,
  leadingNameLength,
  meaningOf,
  mentionsSection,
  opensAsAName,
} from "./sectionNames";
import { isChord, isNothingButAChord, isProse, splitTokens } from "./tokens";

/** Where a label's own words are in its line, and where the rest of the line starts. */
interface LabelPlace {
  start: number;
  end: number;
  rest: number;
}

const WRAPPED = /^([(（<*【《〈「=~_/-]+ *)(.*?) *:?[)）>*】》〉」=~_/-]+$/;
/** "// Coro", "-Coro x2" and "Coro…" have their signs on one side only. */
const HALF_WRAPPED = /^((?:\/\/|[*>-]) *|)(.*?)(?:…|\.{3})?$/;
/** Before a colon, one or two words make a heading. A longer phrase is usually sung. */
const SHORT_HEADING = /^[A-ZÀ-Ý][a-zà-ÿA-Z]{2,}(?: \d+| [A-ZÀ-Ý][a-zà-ÿA-Z]+)?$/;
const ENCLOSED_START = /^(?:[(（]([^()（）]{2,32})[)）]|【([^】]{1,32})】)/;
const BEFORE_REMARK = /^ ?[(（]|^ [-–—] /;
const PUNCTUATED = /[:：(（<>*【《〈「=~_/…–—-]|\.{3}/;
const OPENING_SIGNS = /^[ (（<>*【《〈「=~_/-]+/;
const CLOSING_CUE = / (R(?:it|IT|ef|EF)\.|\([A-Za-zã]{4,10}\))$/;
const MAX_LABEL_LENGTH = 60;

function withoutColon(text: string): string {
  return text.endsWith(":") || text.endsWith("：") ? text.slice(0, -1).trimEnd() : text;
}

/** "Intro - full band" and "Chorus (softly)" are labels. In "Intro (G C D)" the chords stand apart. */
function isNameWithRemark(text: string): boolean {
  const length = leadingNameLength(text);
  const remark = text.slice(length);
  return (
    length > 0 &&
    BEFORE_REMARK.test(remark) &&
    splitTokens(remark).some(isProse) &&
    !remark.includes("[") &&
    !/\) ?\S/.test(remark)
  );
}

/** A label that fills its line: "Chorus", "(Chorus)", "【サビ】", "Last chorus:". */
const findWholeLabel = remembering((text): LabelPlace | null => {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const unpunctuated = withoutColon(text);
  const { 1: opening = "", 2: name = unpunctuated } =
    WRAPPED.exec(unpunctuated) ?? HALF_WRAPPED.exec(unpunctuated) ?? [];
  const announced = unpunctuated !== text && (mentionsSection(name) || SHORT_HEADING.test(name));
  const found = announced || isSectionName(name) || isNameWithRemark(name);
  return found
    ? { start: opening.length, end: opening.length + name.length, rest: text.length }
    : null;
});

/** "[Chorus]" before anything, and "[Refrão — todos]" or "[Guitar riff]" on a line of its own. */
function findBracketedLabel(text: string, { tokens: [first] }: TextLine): LabelPlace | null {
  const close = text.indexOf("]");
  if (
    close < 3 ||
    close > MAX_LABEL_LENGTH ||
    text[1] === "*" ||
    first?.pieces[0]?.kind === "chord"
  )
    return null;
  const name = withoutColon(text.slice(1, close).trimEnd());
  const alone = close >= text.length - 2 || isCount(text.slice(close + 1).trim());
  const heading =
    alone &&
    (leadingNameLength(name.trim()) > 0 ||
      (first?.kind === "sign" && (mentionsSection(name) || text[close - 1] === ":")));
  return heading || isSectionName(name.trim())
    ? { start: 1, end: 1 + name.length, rest: close + 1 }
    : null;
}

/** A label with more after it: "Intro: G C", "(Chorus) And they go", "Int. C G Am". */
function findLeadingLabel(text: string, { tokens }: TextLine): LabelPlace | null {
  const enclosed = ENCLOSED_START.exec(text);
  const end = enclosed ? enclosed[0].length - 1 : text.slice(0, MAX_LABEL_LENGTH).search(/[:：]/);
  const start = enclosed ? 1 : 0;
  if (end >= 2 && isSectionName(text.slice(start, end).trim()))
    return { start, end, rest: end + 1 };
  const length = tokens.some(isChord) ? leadingNameLength(text) : 0;
  const rest = length > 0 ? splitTokens(text.slice(length)) : [];
  // In "Solo a La", the words after the first only look like chords.
  const chordsFollow =
    rest.some(({ kind }) => kind === "sure" || kind === "plain") && !rest.some(isProse);
  return chordsFollow ? { start: 0, end: length, rest: length } : null;
}

/** Where the label of a line is, if it has one. */
export function findLabel(line: TextLine): LabelPlace | null {
  if (line.tokens.every(isNothingButAChord)) return null;
  const text = line.source.text.trimStart();
  if (text[0] === "[") return findBracketedLabel(text, line);
  // Only a colon at its end can make a label of a line that starts with any other word.
  if (!opensAsAName(text.replace(OPENING_SIGNS, "")) && withoutColon(text) === text) return null;
  if (line.tokens.length === 1 && !PUNCTUATED.test(text))
    return isSectionName(text) ? { start: 0, end: text.length, rest: text.length } : null;
  const whole = text.includes("[") && !isSectionName(text) ? null : findWholeLabel(text);
  return whole ?? findLeadingLabel(text, line);
}

/** "Bridge: 2x" is the label "Bridge 2x", and "Estrofa: 2" is "Estrofa 2". */
function withCount(label: SourceLine, rest: string): SourceLine | null {
  const counted = `${label.text} ${rest}`;
  const fits = isCount(rest) || (/^\d/.test(rest) && isSectionName(counted));
  return fits ? { ...label, text: counted, styles: null } : null;
}

function splitAtLabel(line: TextLine, place: LabelPlace): ClassifiedLine[] {
  const { source, setting } = line;
  const { text } = source;
  const italic = setting === "comment";
  if (place.end - place.start === text.length) return [labelLine(trimLine(source), { italic })];
  const indent = indentOf(text);
  const name = trimLine(sliceLine(source, indent + place.start, indent + place.end));
  const separator = /^ *(?::(?!\|)|[-–—] )? */.exec(text.slice(indent + place.rest))?.[0] ?? "";
  const rest = sliceLine(source, indent + place.rest + separator.length);
  const counted = rest.text === "" ? name : withCount(name, rest.text);
  const label = labelLine(counted ?? name, { italic });
  return counted
    ? [label]
    : [label, textLine(rest, setting === "comment" ? setting : "afterLabel")];
}

/** A stanza's last line may call for the chorus by the name that the chart gave it: "…to town. Rit." */
function splitAtClosingCue(line: TextLine, chorusName: () => string): ClassifiedLine[] | null {
  const { source, setting } = line;
  const match = CLOSING_CUE.exec(source.text.slice(-MAX_LABEL_LENGTH));
  if (!match) return null;
  const [cue, name = ""] = match;
  const bare = name.replace(/[().]/g, "").toLowerCase();
  if (
    setting !== "line" ||
    meaningOf(bare).role !== "chorus" ||
    !isSectionName(bare) ||
    !chorusName().startsWith(bare)
  )
    return null;
  const start = source.text.length - cue.length + 1;
  const words = sliceLine(source, 0, source.text.slice(0, start).trimEnd().length);
  const label = name.startsWith("(")
    ? sliceLine(source, start + 1, source.text.length - 1)
    : sliceLine(source, start);
  return [textLine(words, setting), labelLine(label, { recalls: true })];
}

/** Finds the labels that need no directive, and parts each from whatever shares its line. */
export function findLabels(pending: PendingLines): PendingLines {
  const { lines } = pending;
  let chorus = "";
  let searched = 0;
  function noteChorus({ source }: ClassifiedLine, index: number): void {
    const { name, role } = meaningOf(source.text);
    if (role !== "chorus") return;
    chorus = name;
    searched = index;
  }
  /** The latest chorus's name may be in a comment that was a label before this step. */
  function chorusAbove(index: number): string {
    for (; searched < index; searched++) {
      const line = lines[searched] as ClassifiedLine;
      if (line.kind === "label" && line.italic) noteChorus(line, searched);
    }
    return chorus;
  }

  return reviseLyrics(pending, (line, index) => {
    if (line.setting === "grid") return null;
    const place = findLabel(line);
    if (!place) {
      const closesStanza = (lines[index + 1]?.kind ?? "blank") === "blank";
      return closesStanza ? splitAtClosingCue(line, () => chorusAbove(index)) : null;
    }
    const parts = splitAtLabel(line, place);
    noteChorus(parts[0] as ClassifiedLine, index);
    return parts;
  });
}
