import { fullSuffix, type Chord, type Dialect } from "@/lib/music/dialect";
import { alphabetFor, type Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { simplify, type Note } from "@/lib/music/note";
import type { WrittenNote } from "@/lib/music/readNote";
import { intervalInKey, moveNote } from "@/lib/music/spelling";
import { writeDegree, writeNote } from "@/lib/music/writeNote";
import type { SymbolPiece } from "./chart";

/** What a chord's name depends on, beside the chord and how far it moves. */
export interface Naming {
  /** The key that the chord is written in. */
  key: Key;
  /** The same, unless its section has moved to another key unannounced. Numbers ignore that. */
  spellingKey: Key;
  dialect: Dialect;
  notation: Notation;
}

const TO_RELATIVE_MAJOR: Note = -3;
const MINOR_SIGN = /^(?:min|mi|m(?!a)|m(?=add)|-)/;

/** No word of a suffix has a b in it, so "m7b5" is safely drawn as "m7♭5". */
function withMusicSigns(suffix: string): string {
  return suffix.replaceAll("#", "♯").replaceAll("b", "♭");
}

/** A note's name as typed, with real signs: "bb" is b♭, and "SIB" is SI♭. */
function typedName({ text }: WrittenNote): string {
  return text.charAt(0) + withMusicSigns(text.slice(1).replace("B", "b"));
}

/** The note that is 1. A chart in a minor key that has 6m and no 1m counts from the relative major. */
export function tonicOfNumbers({ key, dialect }: Naming): Note {
  return key.tonic + (key.minor && dialect.numbers === "major" ? TO_RELATIVE_MAJOR : 0);
}

/** The notes of a chord's root and bass, once it has moved. */
export function spellChord(
  { root, bass, written }: Chord,
  semitones: number,
  naming: Naming,
): [Note | null, Note | null] {
  const { spellingKey, notation } = naming;
  const noteOf = (note: Note): Note =>
    written.root?.family === "number" ? simplify(tonicOfNumbers(naming) + note) : note;
  const move = (note: Note | null): Note | null =>
    note === null
      ? null
      : moveNote(noteOf(note), spellingKey, semitones, notation.spelling, noteOf(root ?? note));
  return [move(root), move(bass)];
}

function nameNote(
  note: Note,
  moved: Note,
  written: WrittenNote,
  { dialect, notation: { names } }: Naming,
): string {
  if (names !== "written" || written.family === "number")
    return writeNote(moved, alphabetFor(names));
  if (moved === note) return typedName(written);
  return writeNote(
    moved,
    written.family === "solfege" ? dialect.solfege : dialect.letters,
    written.casing,
  );
}

/** A chord's name with its root and bass moved to these notes, and the rest as typed. */
export function nameWithNotes(
  chord: Chord,
  newRoot: Note | null,
  newBass: Note | null,
  naming: Naming,
): string {
  const { written, root, bass } = chord;
  const suffix = withMusicSigns(
    naming.notation.names === "written" ? written.suffix : fullSuffix(chord),
  );
  const head =
    written.root && root !== null && newRoot !== null
      ? nameNote(root, newRoot, written.root, naming) + suffix
      : "";
  if (bass === null || newBass === null || !written.bass) return head;
  return (
    head +
    written.link +
    nameNote(bass, newBass, written.bass, naming) +
    withMusicSigns(written.tail)
  );
}

/** Moves the root and the bass, and keeps the rest as typed. Numbers get letters here. */
export function nameChord(chord: Chord, semitones: number, naming: Naming): string {
  return nameWithNotes(chord, ...spellChord(chord, semitones, naming), naming);
}

/** A Nashville number. The sign for minor stays on the baseline, and the rest is raised. */
export function numberChord(chord: Chord, key: Key): SymbolPiece[] {
  const { written, root, bass } = chord;
  const degree = (note: Note, typed: WrittenNote | null): string =>
    typed?.family === "number" ? withMusicSigns(typed.text) : writeDegree(intervalInKey(note, key));
  const suffix = withMusicSigns(fullSuffix(chord));
  const minor = MINOR_SIGN.exec(suffix)?.[0] ?? "";
  const pieces: SymbolPiece[] = [
    { role: "chord", text: root === null ? "" : degree(root, written.root) + minor },
    { role: "raised", text: suffix.slice(minor.length) },
    {
      role: "chord",
      text:
        bass === null
          ? ""
          : written.link + degree(bass, written.bass) + withMusicSigns(written.tail),
    },
  ];
  return pieces.filter(({ text }) => text !== "");
}
