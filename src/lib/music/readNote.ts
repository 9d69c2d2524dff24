import { SHARPEN, type Note } from "./note";
import { remembering } from "./remember";

/** `spelt` names carry their accidental as a syllable, as in Fis, Es and Bes. A `number` is a degree of the key. */
type NoteFamily = "letter" | "spelt" | "solfege" | "number";
export type Casing = "title" | "upper" | "lower";

/** A note's name as typed. A bare B reads as B natural until the whole chart has been seen. */
export interface WrittenNote {
  text: string;
  note: Note;
  family: NoteFamily;
  casing: Casing;
}

/** Each natural's names, in the order F C G D A E B. */
const NAMES = ["f fa fá", "c do dó", "g sol", "d re ré", "a la lá", "e mi", "b h si"];
const NATURALS = new Map<string, Note>(
  NAMES.flatMap((names, index) => names.split(" ").map((name) => [name, index - 1])),
);

const SIGN = String.raw`(?:##|bb(?!\d)|♯♯|♭♭|[#♯b♭♮])?`;
const SOLFEGE = "[Dd][oó]|[Rr][eé]|[Mm]i|[Ff][aá]|[Ss]ol|[Ll][aá]|[Ss]i";
const UPPER_SOLFEGE = "(?:RE|RÉ|MI|LA|SI)B|(?:D[OÓ]|R[EÉ]|MI|F[AÁ]|SOL|L[AÁ]|SI)";
const SPELT = "[AaCcDdEeFfGg]is|[BbCcDdGg]es|[AaEe]s";

/** Longer names come first, so Fa is tried before F, and given up when no suffix follows (Fadd9). */
export const NOTE_PATTERN = `(?:(?:${SOLFEGE}|${UPPER_SOLFEGE})${SIGN}|${SPELT}|[A-Ha-h]${SIGN})`;

const NAME_PARTS = /^(d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si|[a-h])(.*)$/;

function stepsOf(accidental: string): number {
  if (accidental === "is") return 1;
  if (accidental === "es" || accidental === "s") return -1;
  if (accidental === "" || accidental === "♮") return 0;
  return /[#♯]/.test(accidental) ? accidental.length : -accidental.length;
}

function casingOf(name: string): Casing {
  if (name === name.toLowerCase()) return "lower";
  return name.length > 1 && name === name.toUpperCase() ? "upper" : "title";
}

/** Reads text that matches NOTE_PATTERN. */
export const readNote = remembering((text): WrittenNote => {
  const [, name = "c", accidental = ""] = NAME_PARTS.exec(text.toLowerCase()) ?? [];
  const spelt = accidental.endsWith("s");
  return {
    text,
    note: (NATURALS.get(name) ?? 0) + SHARPEN * stepsOf(accidental),
    family: name.length > 1 ? "solfege" : spelt ? "spelt" : "letter",
    casing: casingOf(text.slice(0, name.length)),
  };
});

export function isBareB({ text }: WrittenNote): boolean {
  return text === "B" || text === "b";
}
