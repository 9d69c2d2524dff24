import { toHalfWidth } from "@/lib/music/characters";
import { readChord } from "@/lib/music/chordGrammar";
import {
  addPiece,
  isRunTogether,
  readWord,
  type Word,
  type WrittenPiece,
} from "@/lib/music/readWord";
import { anyOf, pattern } from "../words/anyOf";
import { isSectionName } from "./sectionNames";

const PART = `${anyOf("other", "verse", "chorus")}s?|riff|fill|lick`;
/** After these, a letter names a part of the song. */
export const NAMES_A_PART = pattern`^\(?(?:${PART})$`;
/** After these, it may name a part, a key or a tuning. */
export const NAMES_A_THING = pattern`^\(?(?:${PART}|${anyOf("solo", "key", "tuningName")})$`;
/** Before these, even "A" is a chord. */
const PLAYING_WORD = pattern`^\(?${anyOf("playing", "joining")}`;

/** "LAma", "Cmjaj7", "Gbarre" and "Dn" are chords that cannot be read. */
const MISTYPED_CHORD =
  /^[A-H][#b]?(?:[a-z]{1,5}\d+|m?(?:barr?e|riff|hold|bass|stop)|[b-df-gj-np-tv-xz])$|^(?:DO|RE|MI|FA|SOL|LA|SI)[#b]?[a-z]+\d*$/;

function isChordAmongWords(words: Word[], texts: string[], index: number): boolean {
  const { kind, chord } = words[index] as Word;
  if (kind === "sure") return true;
  const [before = "", after = ""] = [texts[index - 1], texts[index + 1]];
  if (NAMES_A_THING.test(before) && !words[index + 1]?.chord) return false;
  const leadsWord = words[index + 1]?.kind === "prose" && !PLAYING_WORD.test(after);
  const besideProse = words[index - 1]?.kind === "prose" || words[index + 1]?.kind === "prose";
  if (chord?.root?.casing === "lower") return !besideProse;
  const alsoAWord = kind === "doubtful" || /^(?:A|E|Am|Em)$/.test(texts[index] ?? "");
  return !(alsoAWord && leadsWord && !after.startsWith("("));
}

function piecesOfWord(word: Word, text: string): WrittenPiece[] {
  // Bare capitals run together may be chords (GD), a sign (DC) or a word (FADE).
  if (word.kind !== "doubtful" || !isRunTogether(word.pieces) || !/^[A-H]+$/.test(text)) {
    return word.pieces;
  }
  return [{ kind: text.length > 3 ? "mark" : "untransposed", text }];
}

function piecesOf(text: string): WrittenPiece[] {
  if (text === "") return [];
  if (text.startsWith("*")) return [{ kind: "mark", text: text.slice(1).trim() || "*" }];
  const chord = readChord(toHalfWidth(text));
  if (chord) return [chord];
  if (isSectionName(text)) return [{ kind: "mark", text }];
  if (MISTYPED_CHORD.test(text) && !readWord(text).chord) return [{ kind: "untransposed", text }];
  const texts = text.split(/ +/);
  const words = texts.map(readWord);
  const pieces: WrittenPiece[] = [];
  words.forEach((word, index) => {
    const own = texts[index] ?? "";
    if (index > 0) addPiece(pieces, { kind: "mark", text: " " });
    if (word.chord && !isChordAmongWords(words, texts, index))
      addPiece(pieces, { kind: "mark", text: own });
    else for (const piece of piecesOfWord(word, own)) addPiece(pieces, piece);
  });
  return pieces;
}

/** The text inside "[ G ]", "[[G]]" or "(G)". */
function insideOf(typed: string): string {
  const depth = typed.startsWith("[[") ? 2 : 1;
  return typed.slice(depth, typed.endsWith("]]") ? -2 : -1).trim();
}

/** Reads a pair of brackets, which holds chords, an annotation, or a mixture of chords and marks. */
export function readBracket(typed: string): Word {
  const pieces = piecesOf(insideOf(typed));
  const chord = pieces.find((piece) => piece.kind === "chord") ?? null;
  const unreadable = pieces.some(({ kind }) => kind === "untransposed");
  return { kind: chord ? "sure" : unreadable ? "untransposed" : "sign", pieces, chord };
}
