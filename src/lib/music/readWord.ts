import { LETTER, LETTER_RANGES, toHalfWidth } from "./characters";
import { matchChord, matchLoneBass, readChord, type WrittenChord } from "./chordGrammar";

/** Text beside a chord. An `untransposed` one looks like a chord, but cannot be read and so cannot move. */
export interface Remark {
  kind: "mark" | "untransposed";
  text: string;
}

export type WrittenPiece = WrittenChord | Remark;

/**
 * What a word is, judged by itself.
 * - `sure`: can only be chords (F#m, G7, Sol/Si).
 * - `plain`: a capital letter with at most an m or a flat, which may also name a part or be a word.
 * - `doubtful`: reads as chords, but is as likely a word (La, es, a, FACE).
 * - `sign`: a bar line, a repeat count, N.C. or the like.
 */
type WordKind = "sure" | "plain" | "doubtful" | "untransposed" | "sign" | "prose";

export interface Word {
  kind: WordKind;
  pieces: WrittenPiece[];
  /** The first chord among the pieces. */
  chord: WrittenChord | null;
}

/** The "(h)" of "G(h)A" is a hammer-on, and no German chord. */
const SIGN_HERE = new RegExp(
  String.raw`(?<=[A-H#b\d])\(h\)|(?:N\.?C\.?|n\.?c\.?|N/C|D\.[CS]\.?|[xX]\d{1,3}|\d{1,3}[xX]|[xX])(?![${LETTER_RANGES}])|[^${LETTER_RANGES}]`,
  "y",
);
const PROSE_HERE = new RegExp(String.raw`[${LETTER_RANGES}][\d#♯♭'’${LETTER_RANGES}]*`, "y");
const STARTS_AS_WORD = new RegExp(`^[-'’.]?[${LETTER_RANGES}]`);
const LOOKS_LIKE_CHORD =
  /^(?:[A-H]|Do|Re|Mi|Fa|Sol|La|Si)(?:[#♯♭]|b?(?:maj|sus|add|dim|aug)(?![a-z]{3})|b?[a-z]?\d)|^[J-UW-Z][#b]?(?:m|maj|sus)[2479]$/;
const CHORD_NUMBERS = /^(?:\D|1[13]|6\/?9|[2479]{1,2}(?!\d)|[56](?!\d))*$/;
const WORD_SUFFIX = /^(?:m|M|o|mi|min|dur|alt|aum|o?-)?$/;
/** No real run of chords is longer, and reading one that is would take too long. */
const LONGEST_WORD = 300;
const HUMMED = /^\W*[a-h]m{2,}\W*$/i;

const ONLY_LETTERS = /^[A-Za-zÀ-ÿ][a-zà-ÿ'’]{2,}[,.!?;]*$/;
const CYRILLIC_TWIN = /^[АВСЕН](?![\u0400-\u04ff])/;

function lengthAt(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex - at : 0;
}

function certaintyOf({ root, suffix, bass }: WrittenChord): WordKind {
  if (!root) return bass?.casing === "lower" ? "doubtful" : "plain";
  if (!CHORD_NUMBERS.test(suffix)) return "doubtful";
  const marked =
    bass !== null ||
    /[#♯♭\d]/.test(root.text + suffix) ||
    (root.family === "letter" && !WORD_SUFFIX.test(suffix));
  if (root.casing === "lower") return marked && !bass ? "plain" : "doubtful";
  if (marked || /^[BDEG]b|^Abm|^[BCDFG]m$/.test(root.text + suffix)) return "sure";
  return root.family === "letter" && /^[mM-]?$/.test(suffix) ? "plain" : "doubtful";
}

/** Neighbouring remarks of one kind become one. */
export function addPiece(pieces: WrittenPiece[], piece: WrittenPiece): void {
  const last = pieces[pieces.length - 1];
  if (piece.kind === "chord" || last?.kind !== piece.kind) pieces.push(piece);
  else pieces[pieces.length - 1] = { kind: piece.kind, text: last.text + piece.text };
}

/** The chords that follow each other with nothing between (GC9Am7), or none if a letter is left. */
function matchChordRun(text: string, start: number): WrittenChord[] {
  const run: WrittenChord[] = [];
  const opensWord = start === 0 || (start === 1 && text[0] === "(");
  let chord = matchChord(text, start) ?? (opensWord ? matchLoneBass(text, start) : null);
  for (let at = start; chord; chord = matchChord(text, at)) {
    run.push(chord);
    at += chord.text.length;
    if (at === text.length || lengthAt(SIGN_HERE, text, at) > 0) return run;
  }
  return [];
}

/** Splits a word into chords and what lies between them, and says whether any of that is prose. */
function scan(text: string): { pieces: WrittenPiece[]; prose: boolean } {
  const pieces: WrittenPiece[] = [];
  let prose = false;
  for (let at = 0; at < text.length;) {
    const sign = lengthAt(SIGN_HERE, text, at);
    const run = sign > 1 ? [] : matchChordRun(text, at);
    if (run.length > 0) {
      for (const chord of run) {
        pieces.push(chord);
        at += chord.text.length;
      }
      continue;
    }
    const part = text.slice(at, at + (sign || lengthAt(PROSE_HERE, text, at)));
    const untransposed = sign === 0 && LOOKS_LIKE_CHORD.test(part);
    prose ||= sign === 0 && !untransposed;
    addPiece(pieces, { kind: untransposed ? "untransposed" : "mark", text: part });
    at += part.length;
  }
  return { pieces, prose };
}

/** In a word with prose, "Am(barre)" holds a chord, and "A-men", "C'est" and "Pre-C" do not. */
function standsApart(pieces: WrittenPiece[], index: number, chord: WrittenChord): boolean {
  if (certaintyOf(chord) === "sure") return true;
  if (chord.root?.casing === "lower") return false;
  const before = pieces[index - 1]?.text ?? "(";
  const after = pieces[index + 1]?.text ?? "";
  return /[():|]$/.test(before) && (chord.suffix !== "" || !STARTS_AS_WORD.test(after));
}

function kindOf(pieces: WrittenPiece[], chords: WrittenChord[], prose: boolean): WordKind {
  const certainties = chords.map(certaintyOf);
  if (certainties.includes("sure")) return "sure";
  if (prose) return "prose";
  if (pieces.some(({ kind }) => kind === "untransposed")) return "untransposed";
  if (chords.length === 0) return "sign";
  return certainties.includes("doubtful") || isRunTogether(pieces) ? "doubtful" : "plain";
}

export function isRunTogether(pieces: WrittenPiece[]): boolean {
  return pieces.some(({ kind }, index) => kind === "chord" && pieces[index + 1]?.kind === "chord");
}

/** A word that is no chord and holds none. "hmm" would otherwise be H minor twice over, and "Amb" is a slip for Abm. */
function isOrdinaryWord(text: string): boolean {
  return (
    (ONLY_LETTERS.test(text) &&
      !matchChord(text, 0) &&
      !LOOKS_LIKE_CHORD.test(text) &&
      !/^[A-H]mb$/.test(text)) ||
    HUMMED.test(text)
  );
}

function isMark({ kind }: WrittenPiece): boolean {
  return kind === "mark";
}

function withoutChords(kind: WordKind, text: string): Word {
  return { kind, pieces: [{ kind: "mark", text }], chord: null };
}

/** Reads text with no spaces in it. */
export function readWord(typed: string): Word {
  if (typed.length > LONGEST_WORD)
    return { kind: "prose", pieces: [{ kind: "untransposed", text: typed }], chord: null };
  if (isOrdinaryWord(typed)) return withoutChords("prose", typed);
  const text = toHalfWidth(typed).replace(CYRILLIC_TWIN, (twin) =>
    "ABCEH".charAt("АВСЕН".indexOf(twin)),
  );
  if (!LETTER.test(text)) return withoutChords("sign", typed);
  const whole = readChord(text);
  if (whole) return { kind: certaintyOf(whole), pieces: [whole], chord: whole };
  const scanned = scan(text);
  if (scanned.pieces.every(isMark)) return withoutChords(scanned.prose ? "prose" : "sign", typed);
  const pieces = scanned.pieces.map((piece, index): WrittenPiece =>
    piece.kind === "chord" && scanned.prose && !standsApart(scanned.pieces, index, piece)
      ? { kind: "mark", text: piece.text }
      : piece,
  );
  const chords = pieces.filter((piece) => piece.kind === "chord");
  // The word in "Am(barre)" is only a remark on the chord.
  const remark = chords.length > 0 && readChord(text.replace(/\([a-z]+\)/i, "")) !== null;
  const kind = kindOf(pieces, chords, scanned.prose && !remark);
  // A bass that moved under a root that did not would make a chord that nobody wrote.
  if (pieces[0]?.kind === "untransposed" && pieces[1]?.text === "/") {
    return { kind: "untransposed", pieces: [{ kind: "untransposed", text: typed }], chord: null };
  }
  if (pieces.every(isMark)) return withoutChords(kind, typed);
  return { kind, pieces, chord: chords[0] ?? null };
}
