import { toHalfWidth } from "./characters";
import type { NamingSystem, Notation, Spelling } from "./notation";
import { pitchOf, simplify, spellFrom, withFlats, withSharps, type Note } from "./note";
import { NOTE_PATTERN, readNote, type WrittenNote } from "./readNote";
import { DO_RE_MI, GERMAN, LETTERS, writeNote, type Alphabet } from "./writeNote";

export interface Key {
  /** The tonic's pitch class, with C as 0. */
  pitch: number;
  minor: boolean;
  tonic: Note;
}

/** A key's name as typed. `minor` is null when the name gives no mode. */
export interface WrittenKey {
  tonic: WrittenNote;
  minor: boolean | null;
}

/** The usual names run from D♭ to F♯, and from E♭m to G♯m. */
const FLATTEST_MAJOR: Note = -5;
const FLATTEST_MINOR: Note = -3;

const KEY_NAME = new RegExp(`^(${NOTE_PATTERN})(.*)$`);
const MINOR_WORD = /^(?:-|[- ]*(?:m|mi|min|minore?|menor|mineur|moll?|マイナー|短調)\.?)$/i;
const MAJOR_WORD = /^[- ]*(?:maj|major|mayor|maior|majeur|magg|maggiore|dur|メジャー|長調)\.?$/i;
const SHARP_WORD = /[- ]*(?:sharp|sostenido|sustenido|di[eè]se|diesis)/i;
const FLAT_WORD = /[- ]*(?:flat|b[eé]mol(?:le)?)/i;
/** In Japanese, the notes from A to G are these, after 嬰 for sharp or 変 for flat: 嬰ヘ短調 is F♯m. */
const IROHA = "イロハニホヘト";
const IROHA_NOTE = new RegExp(`^([嬰変]?)([${IROHA}])(?=[長短]調)`);

function irohaAsLetter(_: string, sign: string, name: string): string {
  return "ABCDEFG".charAt(IROHA.indexOf(name)) + ({ 嬰: "#", 変: "b" }[sign] ?? "♮");
}

export function keyOf(tonic: Note, minor: boolean): Key {
  return { pitch: pitchOf(tonic), minor, tonic };
}

/** The name that musicians usually give to the key on a pitch. */
export function usualTonic(pitch: number, minor: boolean): Note {
  return spellFrom(minor ? FLATTEST_MINOR : FLATTEST_MAJOR, pitch);
}

export function usualKey(pitch: number, minor: boolean): Key {
  return keyOf(usualTonic(pitch, minor), minor);
}

export function readWrittenKey(text: string): WrittenKey | null {
  if (text.length > 40) return null;
  const signed = toHalfWidth(text)
    .trim()
    .replace(IROHA_NOTE, irohaAsLetter)
    .replace(SHARP_WORD, "#")
    .replace(FLAT_WORD, "b");
  const [, name, mode = ""] = KEY_NAME.exec(signed.replace(/ (?=[#♯♭])/, "")) ?? [];
  if (name === undefined) return null;
  const tonic = readNote(name);
  if (mode === "") return { tonic, minor: null };
  // "LaM" is major, and "LAM" is "Lam" in capitals.
  if (mode.trim() === "M") return { tonic, minor: tonic.casing === "upper" };
  if (MAJOR_WORD.test(mode)) return { tonic, minor: false };
  return MINOR_WORD.test(mode) ? { tonic, minor: true } : null;
}

/** Reads anything that a user might type: "Bbm", "b♭ minor", "Sol", "Fis", "H". */
export function readKey(text: string): Key | null {
  const written = readWrittenKey(text);
  return written && keyOf(simplify(written.tonic.note), written.minor ?? false);
}

export function storedKey({ tonic, minor }: Key): string {
  const name = writeNote(simplify(tonic), LETTERS).replace("♯", "#").replace("♭", "b");
  return minor ? `${name}m` : name;
}

/** A key that does not move keeps its name, and any other takes its usual one. */
export function shiftKey(key: Key, semitones: number): Key {
  return semitones % 12 === 0 ? key : usualKey(key.pitch + semitones, key.minor);
}

export function isSameKey(one: Key | null, other: Key | null): boolean {
  return one?.pitch === other?.pitch && one?.minor === other?.minor;
}

export function applySpelling(note: Note, spelling: Spelling): Note {
  if (spelling === "key") return note;
  return spelling === "sharp" ? withSharps(note) : withFlats(note);
}

export function alphabetFor(names: NamingSystem): Alphabet {
  if (names === "german") return GERMAN;
  return names === "solfege" ? DO_RE_MI : LETTERS;
}

/** A key's name for the screen. `own` is how its song writes notes. Numbers get letters here. */
export function keyName(
  key: Key,
  { spelling, names }: Pick<Notation, "spelling" | "names">,
  own = LETTERS,
): string {
  const alphabet = names === "written" ? own : alphabetFor(names);
  return writeNote(applySpelling(key.tonic, spelling), alphabet) + (key.minor ? "m" : "");
}
