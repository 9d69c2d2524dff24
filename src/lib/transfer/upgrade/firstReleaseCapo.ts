import { LINE_END } from "@/lib/chordpro/lines";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { CAPO_FRET } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { linesWithChords } from "./linesWithChords";

/*
 * The first release knew fewer wordings of a capo, and took a {capo} from anywhere in the text.
 * These patterns are its own, and must not learn new wordings.
 */

const ROMAN_FRETS = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi"];
const FRET_WORD =
  "capo|on|at|the|fret|traste|casa|case|bund|tasto|en|el|na|no|im|in|al|sul|à|la|di|ke|フレット";
const VALUE = new RegExp(
  String.raw`^(?:(?:${FRET_WORD})[ :-]*)*\+?(\d+|[ivx]+\b)(?:st|nd|rd|th|er|ère|ème|eme|do|ro|to|[eaoªº°.])?(?: *(?:${FRET_WORD}))?[ .]*(.*)$`,
);
const NONE = /^(?:none|no|non|nein|kein|ohne|sin|sem|sans|senza|tanpa|なし|無し)$/;
const DIRECTIVE = /\{ *(?:meta[: ]+)?capo(?:-guitar)?\b *:? *([^{}]*)/;
const COMMENT = /^\{ *(?:c|ci|cb|comment\w*|highlight|st|subtitle)\b *:? *(.*?) *\}$/;
const HEADER = /^\(?(?:capo(?:traste|tasto|dastre)?|kapo(?:daster)?|cejilla|カポ)[ :=]*(.*?)\)?$/;
const FACT = String.raw`(?:key|tom|tono|tonart|キー|[ck]apo|カポ|tempo|bpm|テンポ|time|play)[a-zéà]* ?(?:[:=\d]|of )`;
const STARTS_WITH_FACT = new RegExp(`^${FACT}`);
const BEFORE_FACT = new RegExp(`[ |,;(/–-]+(?=${FACT})`);
const NAMES_NO_CHORDS =
  /\b(?:keys?|tom|capo|tuning|tuned?|drop|afina|accordage|accordatura|stimmung)/i;
const SURE_CHORD =
  /(?:^|[ (|])[A-H](?:[#b]|[#b]?(?:m|\d|sus|add|dim|maj|\/[A-G])[\d#b/A-G]*)(?:$|[ )|:])/;
const FINGERING = /^[A-H]\W+(?:[\dx][ -]?){6}/i;
const MAX_LENGTH = 120;

function fretIn(value: string, mayGoOn: boolean): number | null {
  if (NONE.test(value)) return 0;
  const [, number, rest = ""] = VALUE.exec(value) ?? [];
  if (number === undefined || !(mayGoOn || rest === "" || rest.startsWith("("))) return null;
  const fret = ROMAN_FRETS.indexOf(number) + 1 || Number(number);
  return fret <= CAPO_FRET.max ? fret : null;
}

function fretInHeader(line: string): number | null {
  const text = COMMENT.exec(line)?.[1] ?? line;
  for (const fact of [...(STARTS_WITH_FACT.test(text) ? text.split(BEFORE_FACT) : []), text]) {
    const value = HEADER.exec(fact)?.[1];
    const fret = value === undefined ? null : fretIn(value, false);
    if (fret !== null) return fret;
  }
  return null;
}

/** The fret that the first release took from a song's text, or 0. Stored songs were saved with it. */
export function firstReleaseCapo(body: string, parsed: ParsedSong): number {
  const chordsStart = linesWithChords(parsed)[0]?.sourceLine ?? Infinity;
  // A header counted only above the first chord, and a fingering passed for one.
  let aboveChords = true;
  for (const [number, text] of body.split(LINE_END).entries()) {
    const typed = text.length > MAX_LENGTH ? "" : toHalfWidth(text).replace(/\s/g, " ").trim();
    const line = typed.startsWith("#") ? "" : typed.toLowerCase();
    const value = DIRECTIVE.exec(line)?.[1];
    aboveChords &&= number < chordsStart;
    const header = aboveChords ? fretInHeader(line) : null;
    const fret = value === undefined ? header : fretIn(value.trim(), true);
    if (fret !== null) return fret;
    const isPlainText = !/^[{#]/.test(typed) && !NAMES_NO_CHORDS.test(typed);
    aboveChords &&= !(isPlainText && (SURE_CHORD.test(typed) || FINGERING.test(typed)));
  }
  return 0;
}
