import { toHalfWidth } from "@/lib/music/characters";
import { pitchOf, wrapOctave } from "@/lib/music/note";
import { NOTE_PATTERN, readNote } from "@/lib/music/readNote";
import { anyOf, pattern } from "../words/anyOf";
import { splitTokens, type Token } from "./tokens";

const NOTE = `(?<![a-zA-Zà-ÿ])${NOTE_PATTERN}(?![a-zA-Zà-ÿ#♯♭/])`;
const LETTER = "[A-H][#b♯♭]?";
/** "Eb Ab Db Gb Bb Eb", "D-A-D-G-B-e", "DGCFAD". */
const SIX_STRINGS = new RegExp(`${NOTE}(?:[ ,–-]{1,3}${NOTE}){5}|\\b(?:${LETTER}){5}[A-He][#b]?`);
const EACH_STRING = new RegExp(`${NOTE}|[A-He][#b♯♭]?`, "g");
/** The semitones between the strings in standard and dropped tuning, from either side. */
const USUAL_INTERVALS = /^(?:[57]5545|7877[57])$/;
const STANDARD_PITCH = 4;

/** "Drop D", "Open G", "Eb standard", "D tuning", "Tuning: Eb". */
const NAMED = pattern`(${anyOf("tuningName")}[ -]?|${anyOf("tuning")} ?[:=] ?)(${NOTE})|(${NOTE})[ -]${anyOf("tuningName", "tuning")}`;
const NAMED_IN_CAPITALS =
  /\b(?:[Dd]rop(?:ped)?|DROP|[Oo]pen|OPEN)[ -][A-G][#b]?(?![a-z]| (?!tun)[a-z])|\b[A-G][#b]?[ -](?:[Ss]tandard|[Tt]uning)|(?:ドロップ|オープン)[A-G]/g;
/** "half a step", "1/2 tom", "2 semitones", "1 1/2 steps", "whole step". */
const STEPS = pattern`(?:([1-6])(?![/\d]) ?)?(1/2|½|[.,]5)?[ -]?(?:(${anyOf("halfStep")})|${anyOf("wholeStep")})`;
const DOWN = pattern`${anyOf("down")}`;
/** "Tuning: …", "Tune the low E down to D". */
const OPENS_AS_TUNING = pattern`^\W*(?:${anyOf("tuningName")} )?${anyOf("tuning")}(?: ?[:=]|.* to |.*down)`;
const TUNING_WORD = pattern`${anyOf("tuning", "tuningName")}`;
const TELLS_WHAT_TO_PLAY = pattern`${anyOf("playing")}`;
const MAX_LENGTH = 200;

/** The size of the interval that a text names, in semitones, or 0. It is negative if it goes down. */
export function semitonesIn(text: string): number {
  const [found, count, half, semitone] = STEPS.exec(text) ?? [];
  if (!found) return 0;
  const size = semitone ? Number(count ?? 1) : 2 * Number(count ?? !half) + Number(!!half);
  return DOWN.test(text) ? -size : size;
}

/** The pitches of the six strings that a text spells, if they are a string apart. */
function spelledStrings(text: string): number[] | null {
  const names: string[] = SIX_STRINGS.exec(text)?.[0].match(EACH_STRING) ?? [];
  // Beside "Es", a B is B flat.
  const german = names.includes("Es");
  const pitches = names.map((name) => pitchOf(readNote(german && name === "B" ? "Bb" : name).note));
  const steps = pitches.slice(1).map((pitch, at) => wrapOctave(pitch - (pitches[at] as number)));
  if (!USUAL_INTERVALS.test(steps.join(""))) return null;
  return steps[1] === 5 ? pitches : pitches.reverse();
}

function namedPitch(text: string): number | undefined {
  const [found, before = "", first, second] = NAMED.exec(text) ?? [];
  if (!found || SIX_STRINGS.test(text) || /open|オープン/i.test(text)) return undefined;
  const dropped = /drop|ドロップ/i.test(before);
  return pitchOf(readNote(first ?? second ?? "").note) + (dropped ? 2 : 0);
}

/** Whether a line is a tuning and no more: "Drop D tuning" is, and "Drop D, then start on G" is not. */
export function isTuning(typed: string): boolean {
  if (typed.length > MAX_LENGTH) return false;
  const text = toHalfWidth(typed);
  const worded = TUNING_WORD.test(text) || (DOWN.test(text) && semitonesIn(text) < 0);
  if (!worded && !spelledStrings(text)) return false;
  const rest = text.replace(new RegExp(SIX_STRINGS, "g"), "").replace(NAMED_IN_CAPITALS, "");
  const namesStrings = OPENS_AS_TUNING.test(text) && !TELLS_WHAT_TO_PLAY.test(text);
  const stringsEnd = namesStrings ? rest.search(/[,;.] [a-z]{3}|$/) : 0;
  const isString = ({ chord, start }: Token): boolean =>
    chord?.root?.casing === "lower" || (start < stringsEnd && chord?.text === chord?.root?.text);
  const short = rest !== text || namesStrings || text.split(" ").length < 6;
  return short && splitTokens(rest.replace(/[^ -ÿ]/g, " ")).bare.every(isString);
}

/**
 * By how many semitones a text says that every string is lowered, or 0: 1 for "Eb Ab Db Gb Bb Eb",
 * "half step down" and "Drop Db", and 0 for "Drop D" and "Open G".
 */
export function readTuning(typed: string): 0 | 1 | 2 {
  const text = toHalfWidth(typed.slice(0, MAX_LENGTH));
  const highest =
    spelledStrings(text)?.[5] ?? (semitonesIn(text) < 0 ? undefined : namedPitch(text));
  const down = highest === undefined ? -semitonesIn(text) : wrapOctave(STANDARD_PITCH - highest);
  return down === 1 || down === 2 ? down : 0;
}
