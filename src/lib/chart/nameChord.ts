import { fullSuffix, type Chord, type Dialect } from "@/lib/music/dialect";
import { alphabetFor, type Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import type { Note } from "@/lib/music/note";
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

const MINOR_SIGN = /^(?:min|mi|m(?!a)|m(?=add)|-)/;

/** No word of a suffix has a b in it, so "m7b5" is safely drawn as "m7♭5". */
function withMusicSigns(suffix: string): string {
  // Most suffixes are one of these.
  if (suffix === "" || suffix === "m" || suffix === "7") return suffix;
  return suffix.replaceAll("#", "♯").replaceAll("b", "♭");
}

/** A note's name as typed, with real signs: "bb" is b♭, and "SIB" is SI♭. */
function typedName({ text }: WrittenNote): string {
  return text.charAt(0) + withMusicSigns(text.slice(1).replace("B", "b"));
}

export function spellNote(note: Note, semitones: number, { spellingKey, notation }: Naming): Note {
  return moveNote(note, spellingKey, semitones, notation.spelling);
}

function nameNote(
  note: Note,
  moved: Note,
  written: WrittenNote,
  { dialect, notation: { names } }: Naming,
): string {
  if (names !== "written") return writeNote(moved, alphabetFor(names));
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
  const spell = (note: Note | null): Note | null =>
    note === null ? null : spellNote(note, semitones, naming);
  return nameWithNotes(chord, spell(chord.root), spell(chord.bass), naming);
}

/** A Nashville number. The sign for minor stays on the baseline, and the rest is raised. */
export function numberChord(chord: Chord, key: Key): SymbolPiece[] {
  const { written, root, bass } = chord;
  const degree = (note: Note): string => writeDegree(intervalInKey(note, key));
  const suffix = withMusicSigns(fullSuffix(chord));
  const minor = MINOR_SIGN.exec(suffix)?.[0] ?? "";
  const pieces: SymbolPiece[] = [
    { role: "chord", text: root === null ? "" : degree(root) + minor },
    { role: "raised", text: suffix.slice(minor.length) },
    {
      role: "chord",
      text: bass === null ? "" : written.link + degree(bass) + withMusicSigns(written.tail),
    },
  ];
  return pieces.filter(({ text }) => text !== "");
}
