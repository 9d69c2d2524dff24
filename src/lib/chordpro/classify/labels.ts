import { replaceInLine, sliceLine, trimLine, type SourceLine } from "../text/sourceLine";
import { anyOf, pattern } from "../words/anyOf";
import {
  labelLine,
  looksLikeRow,
  textLine,
  type ClassifiedLine,
  type TextLine,
} from "./classifiedLine";
import { isCount, isSectionName, leadingName, meaningOf, mentionsSection } from "./sectionNames";
import { isSpacedForWords, splitTokens } from "./tokens";

/** The signs before a label, its own words, and the signs after it. */
type LabelParts = [opening: string, name: string, closing: string];

/** "(Chorus)", "【サビ】", "== Bridge ==". */
const WRAPPED = /^([(（<*【《〈「=~_/-]+ *)(.*?)( *:?[)）>*】》〉」=~_/-]+ *[:：]?)$/;
/** "Chorus", "Chorus:", "// Coro", "-Coro x2", "Coro…". */
const UNWRAPPED = /^((?:\/\/|\*(?!\*?\))|[>-]) *|)(.*[^ :：….]\.?)(…|\.\.| *[:：]|)$/;
const BRACKETED = /^(\[ *)([^\]*][^\]]+?)( *[:：]? *\])/;
/** "Intro: G C", "(Chorus) And they go". */
const BEFORE_MORE = [/^([(（【])([^()（）【】]+)([)）】])/, /^()([^:：]+)([:：])/];
/** Before a colon, one or two words make a heading. A longer phrase is usually sung. */
const SHORT_HEADING = /^[A-ZÀ-Ý][a-zà-ÿA-Z]{2,}(?: \d+| [A-ZÀ-Ý][a-zà-ÿA-Z]+)?$/;
/** " (softly)", " - full band". */
const REMARK = /^(?: ?[(（]| [-–—] )(?!.*\) ?\S)/;
const SEPARATOR = /^ *(?::(?!\|)|[-–—] )? */;
const CLOSING_CUE = /^(.*\S) (?: *(R(?:it|IT|ef|EF)\.)| *\(([A-Za-zã]{4,10})\))$/;
const RECALLS = pattern`^ *${anyOf("repeat")}[ :]+(?=.*[,&*])(.+)`;
const MAX_LABEL_LENGTH = 60;

function partsIn(text: string, form: RegExp): LabelParts | undefined {
  return form.exec(text)?.slice(1) as LabelParts | undefined;
}

/** "Last chorus:" and "Intro - full band" fill their line. In "Intro (G C D)" the chords stand apart. */
function findWholeLabel(text: string): LabelParts | undefined {
  if (isSectionName(text)) return ["", text, ""];
  const parts = text.includes("[")
    ? undefined
    : (partsIn(text, WRAPPED) ?? partsIn(text, UNWRAPPED));
  if (!parts) return undefined;
  const name = parts[1];
  const announced = /[:：]$/.test(text) && (mentionsSection(name) || SHORT_HEADING.test(name));
  if (announced || (name !== text && isSectionName(name))) return parts;
  const remark = name.slice(leadingName(name).length || name.length);
  return REMARK.test(remark) && splitTokens(remark).hasProse ? parts : undefined;
}

/** "[Chorus]" before anything, and "[Refrão — todos]" or "[Guitar riff]" on a line of its own. */
function findBracketedLabel(text: string, { tokens }: TextLine): LabelParts | undefined {
  const parts = tokens[0]?.pieces[0]?.kind === "chord" ? undefined : partsIn(text, BRACKETED);
  if (!parts || isSectionName(parts[1])) return parts;
  const rest = text.slice(parts.join("").length).trim();
  const worded =
    tokens[0]?.kind === "sign" && (mentionsSection(parts[1]) || parts[2].includes(":"));
  return (rest.length < 2 || isCount(rest)) && (worded || leadingName(parts[1]))
    ? parts
    : undefined;
}

/** "Int. C G Am" needs no sign after its label. In "Solo a La", the words after the first only look like chords. */
function findLeadingLabel(text: string, { bare, hasBrackets }: TextLine): LabelParts | undefined {
  const parts = BEFORE_MORE.map((form) => partsIn(text, form)).find(Boolean);
  if (parts && isSectionName(parts[1].trim())) return parts;
  const name = bare.length > 0 || hasBrackets ? leadingName(text) : "";
  if (name === "") return undefined;
  const rest = splitTokens(text.slice(name.length).replace(/\(\d \w+\)$/, ""));
  const capitals = rest.bare.filter(({ chord }) => chord?.root?.casing !== "lower");
  const clear = rest.tokens.some(({ kind }) => kind === "sure" || kind === "plain");
  const chordsFollow = !rest.hasProse && (clear || capitals.length > 1);
  return chordsFollow ? ["", name, ""] : undefined;
}

/** A line's label and the rest of it, if it has one. "Bridge: 2x" is all label, and so is "Estrofa: 2". */
export function findLabel(line: TextLine): { name: SourceLine; rest: SourceLine } | null {
  const text = line.source.text.trimStart();
  if (!line.hasProse && line.bare.length === line.tokens.length) return null;
  const parts =
    text[0] === "["
      ? findBracketedLabel(text.slice(0, MAX_LABEL_LENGTH + 2), line)
      : (text.length <= MAX_LABEL_LENGTH && findWholeLabel(text)) || findLeadingLabel(text, line);
  if (!parts) return null;
  const source = trimLine(line.source);
  const name = trimLine(sliceLine(source, parts[0].length, parts[0].length + parts[1].length));
  const after = sliceLine(source, parts.join("").length);
  const rest = sliceLine(after, SEPARATOR.exec(after.text)?.[0].length ?? 0);
  const counted = `${name.text} ${rest.text}`;
  if (!isCount(rest.text) && !(/^\d/.test(rest.text) && isSectionName(counted)))
    return { name, rest };
  return { name: { ...name, text: counted, styles: null }, rest: sliceLine(rest, 0, 0) };
}

/** A stanza's last line may call for the chorus by the name that the chart gave it: "…to town. Rit." */
function splitAtClosingCue(line: TextLine, chorusName: string): ClassifiedLine[] {
  const { source, setting } = line;
  const [, words = "", short, cue = short] =
    (source.text.length < 200 && CLOSING_CUE.exec(source.text)) || [];
  const calls =
    cue && isSectionName(cue) && chorusName.startsWith(cue.replace(".", "").toLowerCase());
  if (!calls || setting !== "line") return [line];
  const start = source.text.lastIndexOf(cue);
  const label = labelLine(sliceLine(source, start, start + cue.length), { recalls: true });
  return [textLine(sliceLine(source, 0, words.length), setting), label];
}

/** "Kembali ke *), Reff" and "Repeat verse 1, chorus" call for several earlier sections. */
function findRecalled(source: SourceLine): ClassifiedLine[] {
  const list = source.text.length > MAX_LABEL_LENGTH ? undefined : RECALLS.exec(source.text)?.[1];
  const names = list?.split(/ *[,&] *| (?=\(?\*)/) ?? [];
  if (!names.every(isSectionName)) return [];
  return names.map((text) => labelLine({ ...source, text, styles: null }, { recalls: true }));
}

/** Finds the labels that need no directive, and parts each from whatever shares its line. */
export function findLabels(lines: ClassifiedLine[]): ClassifiedLine[] {
  const found: ClassifiedLine[] = [];
  let chorus = "";
  lines.forEach((line, index) => {
    if (line.kind !== "lyric" || line.setting === "grid") return found.push(line);
    const recalled = line.hasProse ? findRecalled(line.source) : [];
    if (recalled.length > 0) return found.push(...recalled);
    const { name, rest } = findLabel(line) ?? {};
    const mayCall = chorus !== "" && (lines[index + 1]?.kind ?? "blank") === "blank";
    if (!name || !rest)
      return mayCall ? found.push(...splitAtClosingCue(line, chorus)) : found.push(line);
    if (meaningOf(name.text).role === "chorus") chorus = meaningOf(name.text).name;
    const italic = line.setting === "comment";
    if (rest.text === "") return found.push(labelLine(name, { italic }));
    const [row, more] = [
      found.at(-1) as TextLine,
      textLine(rest, italic ? "comment" : "afterLabel"),
    ];
    const sung = !italic && more.hasProse && !more.hasBrackets && looksLikeRow(row);
    if (!sung || !isSpacedForWords(row.tokens))
      return found.push(labelLine(name, { italic }), more);
    // The words of "Ref.: Hol mich über" keep their columns, and the label goes above their chords.
    const typedLabel = new RegExp(`^.{${line.source.text.length - rest.text.length}}`, "g");
    const words = replaceInLine(line.source, typedLabel, ([typed]) => " ".repeat(typed.length));
    return found.splice(-1, 1, labelLine(name, { underRow: true }), row, textLine(words, "line"));
  });
  return found;
}
