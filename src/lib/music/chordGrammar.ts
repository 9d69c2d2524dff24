import { LETTER_RANGES } from "./characters";
import { NOTE_PATTERN, readNote, type WrittenNote } from "./readNote";
import { SUFFIX_WORD_PATTERN } from "./suffixes";

/** A chord as typed. Its text is root + suffix + link + bass + tail. */
export interface WrittenChord {
  kind: "chord";
  text: string;
  /** Null for a bass note alone, as in /G. */
  root: WrittenNote | null;
  suffix: string;
  quality: Quality;
  /** What leads to the bass: "/", " / ", "on" or "(on". */
  link: string;
  bass: WrittenNote | null;
  /** What follows the bass: the ")" of C(onG), or the "(sus4)" of D/F#(sus4). */
  tail: string;
}

const NEXT_NOTE = "[A-H]|Re|RE|Mi|MI|Sol|SOL|La|LA|Si|SI";
/** After a slash, these go on with the suffix, and name no bass: "6/9", "m/maj7". */
const AFTER_SLASH = String.raw`[#b♯♭+-]?\d|maj|M7|add|sus`;
const ATOM = [
  SUFFIX_WORD_PATTERN,
  String.raw`\d(?![xX](?!\d))(?:rd|th|[#b♯♭](?!\d))?`,
  String.raw`[#b♯♭](?=\d)|(?<=#)b`,
  "[²⁴⁵⁶⁷⁹]",
  `[-−–](?![-−–>]|${NEXT_NOTE})`,
  `/(?=${AFTER_SLASH})`,
].join("|");
/** Parts of a suffix in parentheses. Separators may follow the first part: "(b9, #11)". */
const GROUP = String.raw`\((?![,. ]|/(?!${AFTER_SLASH}))(?:${ATOM}|[,./]| (?=[#b\d])){1,17}\)`;
const SUFFIX = String.raw`(?:o(?![a-z]))?(?:${ATOM}|${GROUP}|,(?=[#b]?\d)){0,16}`;
/** A chord ends at a sign, a repeat count, or the capital that starts the next chord. */
const END = String.raw`(?=${NEXT_NOTE}|[xX]\d|\d[xX]|[^\d#♯♭${LETTER_RANGES}]|$)`;
const BASS_END = `(?![+º°])${END}`;

const SLASH_BASS = String.raw`( *[/\\] *| */?on *(?=[A-Z]))(${NOTE_PATTERN})(${GROUP})?${BASS_END}`;
const BRACKETED_BASS = String.raw`(\((?:on ?|/))(${NOTE_PATTERN})(\))`;
/** In a text that ends with this mark, a chord matches only if it reaches the mark. */
const MUST_REACH = "\n";

/** It is slow to compile, so the same pattern reads a chord within a word and one that fills its text. */
const CHORD_HERE = new RegExp(
  `(${NOTE_PATTERN})((?: (?=[msda7(]))?${SUFFIX})(?:${SLASH_BASS}|${BRACKETED_BASS}|${END})(?![^]+${MUST_REACH})`,
  "y",
);
const BASS_HERE = new RegExp(`(/|on(?=[A-Z]))(${NOTE_PATTERN})${BASS_END}`, "y");
/** Fm# and Sim♭ are slips for F#m and Si♭m. */
const LATE_SIGN = /^([A-H]|Do|Re|Mi|Fa|Sol|La|Si|DO|RE|MI|FA|SOL|LA|SI)(m|-)([#♯b♭])$/;

function chordFrom(match: RegExpExecArray | null): WrittenChord | null {
  if (!match) return null;
  const root = readNote(match[1] ?? "");
  const suffix = match[2] ?? "";
  // "Solo" and "Mio" are words, not diminished chords.
  if (root.family !== "letter" && suffix === "o") return null;
  const bass = match[4] ?? match[7];
  return {
    kind: "chord",
    text: match[0],
    root,
    suffix,
    quality: qualityOf(suffix),
    link: match[3] ?? match[6] ?? "",
    bass: bass === undefined ? null : readNote(bass),
    tail: match[5] ?? match[8] ?? "",
  };
}

export function matchChord(text: string, at: number): WrittenChord | null {
  CHORD_HERE.lastIndex = at;
  return chordFrom(CHORD_HERE.exec(text));
}

export function matchLoneBass(text: string, at: number): WrittenChord | null {
  BASS_HERE.lastIndex = at;
  const match = BASS_HERE.exec(text);
  if (!match) return null;
  const [whole, link = "", name = ""] = match;
  const bass = readNote(name);
  return {
    kind: "chord",
    text: whole,
    root: null,
    suffix: "",
    quality: "open",
    link,
    bass,
    tail: "",
  };
}

/** Reads text that is one chord and nothing else. It may hold spaces, as "D / F#" does. */
export function readChord(text: string): WrittenChord | null {
  if (text.length > 40) return null;
  return matchChord(text.replace(LATE_SIGN, "$1$3$2") + MUST_REACH, 0);
}

export type Quality = "major" | "minor" | "dominant" | "diminished" | "open";

const DIMINISHED = /^(?:dim|[oº°˚øØ]|(?:m|min|-)7?[(/]?(?:[b♭-]5|5[b♭-]))/;
const MINOR = /^ ?(?:m(?!a)|madd|[Mm]in|MIN|[-−–](?!5)|7m(?!a))/;
const OPEN = /^(?:5$|[79]?sus|7?4)/;
const DOMINANT = /^(?:7(?![M+]|ma)|13)/;

/** The family of a suffix, as far as telling a key needs it. An `open` chord has no third. */
function qualityOf(suffix: string): Quality {
  if (suffix === "") return "major";
  if (DIMINISHED.test(suffix)) return "diminished";
  if (MINOR.test(suffix)) return "minor";
  if (OPEN.test(suffix)) return "open";
  return DOMINANT.test(suffix) ? "dominant" : "major";
}
