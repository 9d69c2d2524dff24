import { indentOf, replaceInLine, sliceLine, trimLine, type SourceLine } from "../text/sourceLine";
import {
  labelLine,
  looksLikeRow,
  textLine,
  type ClassifiedLine,
  type LabelLine,
  type TextLine,
} from "./classifiedLine";
import {
  isCount,
  isSectionName,
  leadingNameLength,
  meaningOf,
  mentionsSection,
} from "./sectionNames";
import { isSpacedForWords, splitTokens } from "./tokens";

/** Where a label's own words are in its line, and where the rest of the line starts. */
interface LabelPlace {
  start: number;
  end: number;
  rest: number;
}

const WRAPPED = /^([(（<*【《〈「=~_/-]+ *)(.*?) *:?[)）>*】》〉」=~_/-]+$/;
/** "// Coro" and "-Coro x2" have their signs on one side only. */
const OPENING_SIGN = /^(?:\/\/|[*>-]) */;
/** Before a colon, one or two words make a heading. A longer phrase is usually sung. */
const SHORT_HEADING = /^[A-ZÀ-Ý][a-zà-ÿA-Z]{2,}(?: \d+| [A-ZÀ-Ý][a-zà-ÿA-Z]+)?$/;
const ENCLOSED_START = /^(?:[(（]([^()（）]{2,32})[)）]|【([^】]{1,32})】)/;
const BEFORE_REMARK = /^ ?[(（]|^ [-–—] /;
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
    splitTokens(remark).hasProse &&
    !remark.includes("[") &&
    !/\) ?\S/.test(remark)
  );
}

/** A label that fills its line: "Chorus", "(Chorus)", "【サビ】", "Last chorus:". */
function findWholeLabel(text: string): LabelPlace | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const unpunctuated = withoutColon(text);
  if (isSectionName(unpunctuated)) return { start: 0, end: unpunctuated.length, rest: text.length };
  if (text.includes("[")) return null;
  const wrapped = WRAPPED.exec(unpunctuated);
  const opening = wrapped?.[1] ?? OPENING_SIGN.exec(text)?.[0] ?? "";
  const name = wrapped?.[2] ?? unpunctuated.slice(opening.length).replace(/(?:…|\.{3})$/, "");
  const announced = unpunctuated !== text && (mentionsSection(name) || SHORT_HEADING.test(name));
  const found = announced || isSectionName(name) || isNameWithRemark(name);
  return found
    ? { start: opening.length, end: opening.length + name.length, rest: text.length }
    : null;
}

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
function findLeadingLabel(text: string, { bare, hasBrackets }: TextLine): LabelPlace | null {
  const enclosed = ENCLOSED_START.exec(text);
  const end = enclosed ? enclosed[0].length - 1 : text.slice(0, MAX_LABEL_LENGTH).search(/[:：]/);
  const start = enclosed ? 1 : 0;
  if (end >= 2 && isSectionName(text.slice(start, end).trim()))
    return { start, end, rest: end + 1 };
  const length = bare.length > 0 || hasBrackets ? leadingNameLength(text) : 0;
  if (length === 0) return null;
  const { tokens, hasProse } = splitTokens(text.slice(length));
  // In "Solo a La", the words after the first only look like chords.
  const chordsFollow = !hasProse && tokens.some(({ kind }) => kind === "sure" || kind === "plain");
  return chordsFollow ? { start: 0, end: length, rest: length } : null;
}

/** Where the label of a line is, if it has one. */
export function findLabel(line: TextLine): LabelPlace | null {
  if (!line.hasProse && line.bare.length === line.tokens.length) return null;
  const text = line.source.text.trimStart();
  if (text[0] === "[") return findBracketedLabel(text, line);
  return findWholeLabel(text) ?? findLeadingLabel(text, line);
}

/** "Bridge: 2x" is the label "Bridge 2x", and "Estrofa: 2" is "Estrofa 2". */
function withCount(label: SourceLine, rest: string): SourceLine | null {
  const counted = `${label.text} ${rest}`;
  const fits = isCount(rest) || (/^\d/.test(rest) && isSectionName(counted));
  return fits ? { ...label, text: counted, styles: null } : null;
}

function splitAtLabel(line: TextLine, place: LabelPlace): [LabelLine, TextLine?] {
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
function splitAtClosingCue(line: TextLine, chorusName: string): ClassifiedLine[] | null {
  const { source, setting } = line;
  const match = CLOSING_CUE.exec(source.text.slice(-MAX_LABEL_LENGTH));
  if (!match) return null;
  const [cue, name = ""] = match;
  const bare = name.replace(/[().]/g, "").toLowerCase();
  if (
    setting !== "line" ||
    meaningOf(bare).role !== "chorus" ||
    !isSectionName(bare) ||
    !chorusName.startsWith(bare)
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
export function findLabels(lines: ClassifiedLine[]): ClassifiedLine[] {
  const found: ClassifiedLine[] = [];
  let chorus = "";
  function add(line: ClassifiedLine): void {
    found.push(line);
    const meaning = line.kind === "label" ? meaningOf(line.source.text) : null;
    if (meaning?.role === "chorus") chorus = meaning.name;
  }
  lines.forEach((line, index) => {
    if (line.kind !== "lyric" || line.setting === "grid") return add(line);
    const place = findLabel(line);
    if (!place) {
      const closesStanza = (lines[index + 1]?.kind ?? "blank") === "blank";
      return void found.push(...((closesStanza && splitAtClosingCue(line, chorus)) || [line]));
    }
    const [label, rest] = splitAtLabel(line, place);
    const row = found.at(-1) as TextLine;
    const sung = rest?.setting === "afterLabel" && rest.hasProse && !rest.hasBrackets;
    if (!sung || !looksLikeRow(row) || !isSpacedForWords(row.tokens))
      return [label, ...(rest ? [rest] : [])].forEach(add);
    // The words of "Ref.: Hol mich über" keep their columns, and the label goes above their chords.
    const typedLabel = new RegExp(`^.{${line.source.text.length - rest.source.text.length}}`, "g");
    const words = replaceInLine(line.source, typedLabel, ([typed]) => " ".repeat(typed.length));
    found.pop();
    [{ ...label, underRow: true }, row, textLine(words, "line")].forEach(add);
  });
  return found;
}
