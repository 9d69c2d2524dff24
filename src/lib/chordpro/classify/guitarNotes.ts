import { pitchOf, wrapOctave } from "@/lib/music/note";
import { headerLine, type ClassifiedLine, type Statement, type TextLine } from "./classifiedLine";
import { reviseLyrics, type PendingLines } from "./pendingLines";
import { meaningOf } from "./sectionNames";
import { isBracketedChord, isChord, isProse, type Token } from "./tokens";

const FRETS = String.raw`(?:[xX\d]{6}|[xX\d]{1,2}(?:[-.,][xX\d]{1,2}){5}|[xX\d]{1,2}(?: {1,2}[xX\d]{1,2}){5}|[0-5]{4}(?= *$| {2}))(?![\dxX])`;
/** "G 320003", "Em: 0-2-2-0-0-0", "A = X 0 2 2 2 0", "D (xx0232)". */
const FINGERING = new RegExp(
  String.raw`(?:^|[ ,;|])\[?([A-HLMRS][^ :=[\]]{0,14}?)\]?(?: *[:=–-]+ *[[({]?| +[[({]?|[[({])(${FRETS})`,
  "g",
);
/** Every way to write frets starts like this. */
const TWO_FRETS = /[xX\d][-., ]{0,2}[xX\d]/;
const ONLY_FRETS = new RegExp(String.raw`^(?: *[[(]?${FRETS}[\])]?)+$`);
const EACH_FRETS = new RegExp(FRETS, "g");
const TUNING_WORD =
  /\btuning|\btuned? (?:down|up|to|your|the guitar)|\b(?:drop(?:ped)?|open) [A-G]b?\b(?! [a-z])|step(?:s)? (?:down|up)|afina[cçdr]|accord(?:age|atura)|stimmung|gestimmt|\bstem(?:an)?\b.*:|チューニング|半音下げ/i;
const STRUM_WORD =
  /strum|pattern|picking|rhythm|rasgueo|r[ií]tmo|batida|levada|schlagmuster|anschlag|rythm|pennata|genjreng|ストローク/i;
/** Down and up, also as Baixo and Cima, or Bas and Haut. */
const STROKES = /^(?:[DUduxX↓↑^v.,|/&+ -]+|[BCbcxX ,-]+|[BHbhxX ,-]+)$/;
/** The semitones between the strings in standard and dropped tuning, from either side. */
const TUNINGS = /5,5,5,4,5|7,5,5,4,5|7,8,7,7,7/;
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

/** Six single notes a string apart: "E A D G B e", "Eb Ab Db Gb Bb Eb". */
function spellsTuning(tokens: Token[]): boolean {
  const chords = tokens.filter(isChord);
  if (chords.length < 6 || chords.length > 8) return false;
  const notes = chords.map(({ chord }) =>
    chord?.suffix === "" && chord.root ? pitchOf(chord.root.note) : NaN,
  );
  const steps = notes.slice(1).map((pitch, index) => wrapOctave(pitch - (notes[index] as number)));
  return TUNINGS.test(steps.join());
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

function isTuning({ tokens, source }: TextLine, heading: string): boolean {
  if (spellsTuning(tokens)) return true;
  if (tokens.some(({ chord }) => chord !== null && (chord.suffix !== "" || chord.bass !== null)))
    return false;
  if (tokens.some(isProse)) return TUNING_WORD.test(source.text);
  return heading.endsWith(":") && TUNING_WORD.test(heading) && tokens.length >= 4;
}

/** A row of chords names fingerings if each chord has its frets below it. */
function standsOverFrets({ tokens }: TextLine, below: string): boolean {
  if (below.length > MAX_LENGTH || tokens.some(isProse) || !ONLY_FRETS.test(below)) return false;
  return below.match(EACH_FRETS)?.length === tokens.filter(isChord).length;
}

function findFingerings(text: string): RegExpExecArray[] {
  return TWO_FRETS.test(text) && /\d/.test(text) ? [...text.matchAll(FINGERING)] : [];
}

/** Inside a section, "Gm (355333)" is a chord to play. Anywhere else it is an entry in a list. */
function isList(first: RegExpExecArray, { tokens }: TextLine, label: string | undefined): boolean {
  if (first.index > (tokens.find(isChord)?.start ?? 0)) return false;
  return label === undefined || !first[0].includes("(") || meaningOf(label).role === "other";
}

function textBefore(lines: ClassifiedLine[], index: number): string {
  const line = lines[index - (lines[index - 1]?.kind === "blank" ? 2 : 1)];
  return (line?.source.text.slice(-MAX_LENGTH) ?? "") + (line?.kind === "label" ? ":" : "");
}

function asRemark(line: TextLine): TextLine {
  return { ...line, kind: "remark", tokens: [] };
}

/** Whether a line's letters name strings, strokes or the fingerings below them. */
function explainsGuitar(line: TextLine, lines: ClassifiedLine[], index: number): boolean {
  const { source, tokens } = line;
  if (tokens.some(isBracketedChord)) return false;
  const heading = textBefore(lines, index);
  return (
    standsOverFrets(line, lines[index + 1]?.source.text ?? "") ||
    isTuning(line, heading) ||
    isStrum(source.text, heading)
  );
}

/** Finds tunings, strumming patterns and lists of fingerings, whose letters stay when the song moves. */
export function findGuitarNotes(pending: PendingLines): PendingLines {
  const { lines } = pending;
  let label: string | undefined;
  let searched = 0;
  function labelAbove(index: number): string | undefined {
    for (; searched < index; searched++) {
      const { kind, source } = lines[searched] as ClassifiedLine;
      if (kind === "label") label = source.text;
    }
    return label;
  }

  return reviseLyrics(pending, (line, index) => {
    const { source, tokens, setting } = line;
    const { text } = source;
    if (setting === "grid" || text.length > MAX_LENGTH) return null;
    if (!tokens.some(isChord)) return ONLY_FRETS.test(text) ? [asRemark(line)] : null;
    const stays = explainsGuitar(line, lines, index);
    const fingerings = findFingerings(text);
    const first = fingerings[0];
    if (!first) return stays ? [asRemark(line)] : null;
    const definitions = fingerings.map(([, name = "", frets = ""]) => definitionOf(name, frets));
    const remark = stays || isList(first, line, labelAbove(index));
    return [headerLine(source, definitions, false), remark ? asRemark(line) : line];
  });
}
