import { accidentalOf, B_FLAT, B_NATURAL, F_NATURAL, letterOf, simplify, type Note } from "./note";
import type { Casing } from "./readNote";

/** One way of naming the notes. */
export interface Alphabet {
  /** In the order F C G D A E B. */
  naturals: readonly string[];
  /** Accidentals are syllables (Fis, Es), not signs. */
  spelt: boolean;
  bFlat: string;
}

export const LETTERS: Alphabet = { naturals: [..."FCGDAEB"], spelt: false, bFlat: "B♭" };
export const GERMAN: Alphabet = { naturals: [..."FCGDAEH"], spelt: true, bFlat: "B" };
export const DO_RE_MI: Alphabet = {
  naturals: ["Fa", "Do", "Sol", "Re", "La", "Mi", "Si"],
  spelt: false,
  bFlat: "Si♭",
};
export const ACCENTED_DO_RE_MI: Alphabet = {
  ...DO_RE_MI,
  naturals: DO_RE_MI.naturals.map((name) => name.replace("Re", "Ré")),
};

/** The degrees of the major scale on the line of fifths, which starts one below the tonic. */
export const DEGREES = "4152637";

function signOf(note: Note): string {
  const steps = accidentalOf(note);
  return steps > 0 ? "♯".repeat(steps) : "♭".repeat(-steps);
}

function nameIn({ naturals, spelt, bFlat }: Alphabet, note: Note): string {
  if (note >= F_NATURAL && note <= B_NATURAL) return naturals[note - F_NATURAL] as string;
  if (note === B_FLAT) return bFlat;
  const natural = naturals[letterOf(note)] ?? "";
  if (!spelt) return natural + signOf(note);
  if (note > B_NATURAL) return `${natural}is`;
  return natural === "A" || natural === "E" ? `${natural}s` : `${natural}es`;
}

export function writeNote(note: Note, alphabet: Alphabet, casing: Casing = "title"): string {
  const name = nameIn(alphabet, alphabet.spelt ? simplify(note) : note);
  if (casing === "title") return name;
  return casing === "upper" ? name.toUpperCase() : name.toLowerCase();
}

/** The Nashville number of an interval from the tonic, counted on the major scale. */
export function writeDegree(interval: Note): string {
  const plain = simplify(interval);
  return signOf(plain) + DEGREES.charAt(letterOf(plain));
}
