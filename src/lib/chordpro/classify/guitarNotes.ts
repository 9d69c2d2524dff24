import { readWord } from "@/lib/music/readWord";
import { anyOf, pattern } from "../words/anyOf";
import {
  headerLine,
  looksLikeRow,
  reviseLyrics,
  type ClassifiedLine,
  type NoteKind,
  type TextLine,
} from "./classifiedLine";
import { meaningOf } from "./sectionNames";
import type { Statement } from "./statement";
import { isChord } from "./tokens";
import { isTuning } from "./tuning";

const FRETS = String.raw`(?:[xX\d]{6}|[xX\d]{1,2}(?:[-.,][xX\d]{1,2}){5}|[xX\d]{1,2}(?: {1,2}[xX\d]{1,2}){5}|[0-5]{4}(?= *$| {2}))(?![\dxX])`;
/** "G 320003", "Em: 0-2-2-0-0-0", "A = X 0 2 2 2 0", "D (xx0232)". */
const FINGERING = new RegExp(
  String.raw`(?:^|[ ,;|])\[?([A-HLMRS][^ :=[\]]{0,14}?)\]?(?: *[:=–-]+ *[[({]?| +[[({]?|[[({])(${FRETS})`,
  "g",
);
const ONLY_FRETS = new RegExp(String.raw`^(?: *[[(]?${FRETS}[\])]?)+$`);
const EACH_FRETS = new RegExp(FRETS, "g");
const TUNING_HEADING = pattern`${anyOf("tuning")}.{0,30}:$`;
const STRUM_WORD = pattern`${anyOf("strum")}`;
/** "h = hammer on", "| b  Bend", "Form: A A B A". */
const LEGEND = pattern`^\W{0,8}[a-z](?: *[=:–-]+ *| {2,})(?:\w+ )?${anyOf("technique")}|^(?:form|structure|${anyOf("flow")}): *A[ ,A-D-]*$`;
/** "Tabbed by D", "Words and music by Johnny B". */
const CREDIT = pattern`^\W{0,8}${anyOf("credit", "composer")}(?:(?<=by| d[aei]|p[ao]r)| ?:(?= *[^ ]*[a-z]{3}))(?!.*(?:[,;(]| - |${anyOf("playing")}))`;
/** Down and up, also as Baixo and Cima, or Bas and Haut. */
const STROKES = /^(?:[DUduxX↓↑^v.,|/&+ -]+|[BCbcxX ,-]+|[BHbhxX ,-]+)$/;
/** A tuning with no note in it, such as "half a step down", is looked for only at the top. */
const MAX_TUNING_LINE = 15;
const MAX_LENGTH = 200;

function definitionOf(name: string, typed: string): Statement {
  const frets = typed.split(/[-., ]/.test(typed) ? /[-., ]+/ : "");
  const fingered = frets.map(Number).filter((fret) => fret > 0);
  const base = Math.max(...fingered) > 4 ? Math.min(...fingered) : 1;
  const fromBase = frets.map((fret) => (Number(fret) > 0 ? Number(fret) - base + 1 : fret));
  return {
    name: "define",
    label: "",
    value: `${name} base-fret ${base} frets ${fromBase.join(" ")}`,
  };
}

/** "Strum: D D D D" and "D D U U D U" are strokes. So is "D D D D" under a line about strumming. */
function isStrum(text: string, heading: string): boolean {
  const colon = text.indexOf(":");
  const strokes = text.slice(colon + 1).replace(/\(.*\)/, "");
  if (!STROKES.test(strokes)) return false;
  if (/[Uu↓↑]/.test(strokes)) return true;
  return colon < 0
    ? strokes.trim().length > 2 && STRUM_WORD.test(heading) && !/: *\S/.test(heading)
    : STRUM_WORD.test(text);
}

/** A row of chords names fingerings if each chord has its frets below it. */
function standsOverFrets({ bare, hasProse }: TextLine, below: string): boolean {
  if (below.length > MAX_LENGTH || hasProse || !ONLY_FRETS.test(below)) return false;
  return below.match(EACH_FRETS)?.length === bare.length;
}

/** Inside a section, "Gm (355333)" is a chord to play, and so it is in a row with other chords. */
function kindOfList(
  found: RegExpExecArray[],
  line: TextLine,
  inSection: boolean,
): TextLine["kind"] | null {
  const [first] = found;
  if (!first || first.index > (line.bare[0]?.start ?? 0) || (inSection && first[0].includes("(")))
    return null;
  if (line.bare.filter((token) => !token.alsoAWord || !line.hasProse).length <= found.length)
    return "fingerings";
  return line.hasProse ? "remark" : null;
}

function textBefore(lines: ClassifiedLine[], index: number): string {
  const line = lines[index - (lines[index - 1]?.kind === "blank" ? 2 : 1)];
  return (line?.source.text.slice(-MAX_LENGTH) ?? "") + (line?.kind === "label" ? ":" : "");
}

function kindOfNote(line: TextLine, lines: ClassifiedLine[], index: number): NoteKind | null {
  const { source, bare, hasProse } = line;
  const { text } = source;
  const wordsOnly = hasProse && bare.every(({ alsoAWord }) => alsoAWord);
  if (wordsOnly && (index > MAX_TUNING_LINE || looksLikeRow(lines[index - 1]))) return null;
  if (
    (hasProse ||
      bare.length > 5 ||
      (bare.length === 1 && text.length > 5 && line.tokens.length === 1)) &&
    isTuning(text)
  )
    return "tuning";
  if (bare.length === 0) return ONLY_FRETS.test(text) ? "fingerings" : null;
  if (standsOverFrets(line, lines[index + 1]?.source.text ?? "")) return "fingerings";
  const heading = textBefore(lines, index);
  if (isStrum(text, heading)) return "strum";
  if (hasProse) return LEGEND.test(text) ? "legend" : CREDIT.test(text) ? "credit" : null;
  const notes = bare.length > 3 && bare.every(({ chord }) => chord?.text === chord?.root?.text);
  return notes && TUNING_HEADING.test(heading) ? "tuning" : null;
}

/** In a grid, "|s d+ dn |" is a strum, and a letter before the first bar line names a part. */
function readGridLine(line: TextLine): TextLine {
  const { text } = line.source;
  if (/^[^|]*\|[|:]*[sS] /.test(text)) return { ...line, kind: "strum" };
  return /^ *[A-H]\d?:? +\|/.test(text) ? { ...line, tokens: line.tokens.slice(1) } : line;
}

/** Finds tunings, strums, legends, fingerings and credits, whose letters stay when the song moves. */
export function findGuitarNotes(lines: ClassifiedLine[]): ClassifiedLine[] {
  let label = "";
  const labels = lines.map((line) => (label = line.kind === "label" ? line.source.text : label));
  return reviseLyrics(lines, (line, index) => {
    const { source, hasBrackets } = line;
    if (line.setting === "grid") return readGridLine(line);
    if (source.text.length > MAX_LENGTH) return line;
    const found = /\d[-., ]{0,2}[\dxX]/.test(source.text)
      ? [...source.text.matchAll(FINGERING)].filter(
          ([, name = ""]) => readWord(name).kind !== "prose",
        )
      : [];
    if (hasBrackets && found.length === 0) return line;
    const kind =
      (hasBrackets ? null : kindOfNote(line, lines, index)) ??
      (line.tokens.some(isChord)
        ? kindOfList(found, line, meaningOf(labels[index] ?? "").role !== "other")
        : null);
    const plain =
      kind === "legend" || kind === "credit" || (kind === "tuning" && line.bare.length === 0);
    const setting = plain ? line.setting : "comment";
    const shown: TextLine = kind ? { ...line, kind, setting } : line;
    const definitions = found.map(([, name = "", frets = ""]) => definitionOf(name, frets));
    return found.length > 0 ? [headerLine(source, definitions, false), shown] : shown;
  });
}
