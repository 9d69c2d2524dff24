import type { SymbolNaming } from "@/lib/chart/buildChart";
import { tonicOfNumbers } from "@/lib/chart/nameChord";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { toHalfWidth } from "@/lib/music/characters";
import { readChord } from "@/lib/music/chordGrammar";
import { fullSuffix, settleChord, type Chord, type Dialect } from "@/lib/music/dialect";
import { shiftKey } from "@/lib/music/key";
import type { NamingSystem } from "@/lib/music/notation";
import { simplify, type Note } from "@/lib/music/note";
import { readNumberChord } from "@/lib/music/numberChord";
import type { Casing } from "@/lib/music/readNote";
import { intervalInKey } from "@/lib/music/spelling";
import { GERMAN, LETTERS, writeDegree, writeNote } from "@/lib/music/writeNote";

/** A chord that the player typed, moved to the key of the song's text. In a chart in numbers, its notes are intervals. */
export interface TypedChord {
  root: Note;
  bass: Note | null;
  suffix: string;
  /** What follows the bass, as the "(sus4)" of D/F#(sus4) does. */
  tail: string;
}

export function withAsciiSigns(text: string): string {
  return text.replaceAll("♯", "#").replaceAll("♭", "b");
}

/** What a bare B and a lowercase name mean on a screen that shows these names. */
function dialectOnScreen(own: Dialect, names: NamingSystem): Dialect {
  if (names === "written") return own;
  const german = names === "german";
  return {
    ...own,
    bareBIsFlat: german,
    lowercaseIsMinor: german,
    lettersOnly: names !== "solfege",
    letters: german ? GERMAN : LETTERS,
  };
}

/** Reads a chord as it should appear on screen, in the key, capo and note names shown. */
export function readTypedChord(typed: string, naming: SymbolNaming): TypedChord | null {
  const { dialect, notation, spellingKey, toShown } = naming;
  const text = withAsciiSigns(toHalfWidth(typed).trim());
  const number = notation.names === "nashville" ? readNumberChord(text) : null;
  const written = number ?? readChord(text);
  const chord = written && settleChord(written, dialectOnScreen(dialect, notation.names));
  if (chord?.kind !== "chord" || chord.root === null) return null;
  const shownKey = shiftKey(spellingKey, toShown);
  const one = tonicOfNumbers(naming);
  function inText(note: Note): Note {
    if (number) return dialect.numbers ? note : simplify(one + note);
    const moved = toShown % 12 === 0 ? note : spellingKey.tonic + intervalInKey(note, shownKey);
    return simplify(dialect.numbers ? moved - one : moved);
  }
  return {
    root: inText(chord.root),
    bass: chord.bass === null ? null : inText(chord.bass),
    suffix: fullSuffix(chord).trim(),
    tail: chord.written.tail.length > 1 ? chord.written.tail : "",
  };
}

function chordsOf({ symbols }: ParsedSong): Chord[] {
  return symbols.flatMap(({ pieces }) => pieces.filter((piece) => piece.kind === "chord"));
}

/**
 * Writes a chord as the song's text writes its own: in the names and letter case of the chord that
 * it replaces, with ♯ and ♭ only if the text has them, and as "a7" if the text writes minors so.
 */
export function writeChord(chord: TypedChord, replaced: Chord | null, parsed: ParsedSong): string {
  const { dialect } = parsed;
  if (dialect.numbers) {
    const degree = (note: Note): string =>
      withAsciiSigns(writeDegree(note)).replace(
        dialect.numbers === "minorScale" ? /b(?=[367])/ : "",
        "",
      );
    return (
      degree(chord.root) + chord.suffix + (chord.bass === null ? "" : `/${degree(chord.bass)}`)
    );
  }
  const chords = chordsOf(parsed);
  const model = (replaced?.written.root ? replaced : chords[0])?.written.root;
  const alphabet = model?.family === "solfege" ? dialect.solfege : dialect.letters;
  const minorByCase =
    chords.some(({ impliedMinor }) => impliedMinor) && /^m(?:7|9|6)?$/.test(chord.suffix);
  const lowercaseHasMeaning = model?.casing === "lower" && dialect.lowercaseIsMinor;
  const casing: Casing = lowercaseHasMeaning ? "title" : (model?.casing ?? "title");
  const head = minorByCase
    ? writeNote(chord.root, alphabet, "lower") + chord.suffix.slice(1)
    : writeNote(chord.root, alphabet, casing) + chord.suffix;
  const text =
    chord.bass === null ? head : `${head}/${writeNote(chord.bass, alphabet, casing)}${chord.tail}`;
  return chords.some(({ written }) => /[♯♭]/.test(written.text)) ? text : withAsciiSigns(text);
}
