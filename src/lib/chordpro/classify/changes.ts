import { readCapo } from "./capo";
import {
  headerLine,
  looksLikeRow,
  reviseLyrics,
  type ClassifiedLine,
  type HeaderLine,
  type TextLine,
} from "./classifiedLine";
import { readCapoLine, readFacts } from "./headerFacts";
import { linesFor } from "./headers";
import { findKeyChange } from "./keyChanges";
import { findLabel } from "./labels";
import type { Statement } from "./statement";
import { isSure } from "./tokens";

/** Planning Center's codes. REDEFINE KEY renames the key and moves no chord. */
const PLANNING_CODE = /^ *(?:(?:COLUMN|PAGE)_BREAK|(TRANSPOSE|REDEFINE) KEY ([-+]?\d+))$/;
const COPYRIGHT = /^ *(?:©|Copyright +(?:©|\(c\)|\d{4})|\([Cc]\) *\d{4})/;
const SONG_SELECT_FOOTER =
  /^ *(?:CCLI[ -](?:Song|Licen[cs]e|Lied|Lizenz|#|No)|For use solely with the SongSelect)/i;

function stating({ source }: ClassifiedLine, name: Statement["name"], value: string): HeaderLine {
  return headerLine(source, [{ name, label: "", value: value.trim() }], false);
}

/** Finds what other programs write anywhere in a text: a code, a copyright, a SongSelect footer. */
export function findCodes(lines: ClassifiedLine[]): ClassifiedLine[] {
  let footerEnd = -1;
  return reviseLyrics(lines, (line, index) => {
    if (line.hasBrackets) return line;
    const { text } = line.source;
    const [code, verb, semitones = ""] = PLANNING_CODE.exec(text) ?? [];
    if (code)
      return verb ? stating(line, verb === "TRANSPOSE" ? "transpose" : "keyChange", semitones) : [];
    if (COPYRIGHT.test(text)) return stating(line, "copyright", text);
    const credits =
      index === footerEnd && line.hasProse && !line.bare.some(isSure) && !findLabel(line);
    if (SONG_SELECT_FOOTER.test(text)) footerEnd = index + 1;
    return credits || footerEnd > index ? stating(line, "detail", text) : line;
  });
}

/** A key change that says nothing else is replaced by the app's own line, which names the key heard. */
function readChange(line: TextLine, underRow: boolean): ClassifiedLine[] | TextLine {
  if (line.bare.length === line.tokens.length || line.brackets.length > 1) return line;
  const text = line.source.text.trim();
  const sung = line.setting === "line" && (line.hasBrackets || underRow);
  const capo = readCapoLine(text);
  const facts = /^(?:do|1) ?=/i.test(text) ? readFacts(text) : capo?.sure && capo;
  if (facts && !(sung && facts.rest.length > 0)) return linesFor(line, facts);
  const aside = line.setting === "comment" || /[)\]:]$/.test(text);
  const change = findKeyChange(text, aside);
  if (!change || (sung && !change.whole && !aside)) return line;
  const header = change.name
    ? stating(line, "key", change.name)
    : stating(line, "keyChange", String(change.semitones));
  if (change.whole) return [header];
  return [header, findLabel(line) ? line : { ...line, setting: "comment" }];
}

function fretOf(line: ClassifiedLine): number | null {
  const capo = line.kind === "header" && line.statements.find(({ name }) => name === "capo");
  return capo ? readCapo(capo.value) : null;
}

/**
 * Finds the changes of key and capo after the first sung word, and joins the text again. The first
 * capo above that word is the song's, and any other there is only shown.
 */
export function findChanges(opening: ClassifiedLine[], song: ClassifiedLine[]): ClassifiedLine[] {
  const changed = reviseLyrics(song, (line, at) => readChange(line, looksLikeRow(song[at - 1])));
  const lines = opening.concat(changed);
  const first = opening.map(fretOf).find((fret) => fret !== null) ?? 0;
  let inForce = first;
  function readHeader(line: HeaderLine, index: number): ClassifiedLine[] {
    const { source } = line;
    const fret = fretOf(line) ?? inForce;
    const begun = index >= opening.length;
    if (!begun && fret === inForce) return [line];
    const statements = line.statements.filter(({ name }) => name !== "capo");
    const others = headerLine(source, statements, false);
    if (fret === inForce) return [others];
    if (begun) inForce = fret;
    const next = lines[index + 1];
    const worded = next?.kind === "remark" && next.source.number === source.number;
    const change = [stating(line, "capoChange", String(inForce - first)), others];
    return worded ? change : [...change, { kind: "capo", source, fret, moved: fret - first }];
  }
  const read: ClassifiedLine[] = [];
  lines.forEach((line, index) =>
    line.kind === "header" ? read.push(...readHeader(line, index)) : read.push(line),
  );
  return read;
}
