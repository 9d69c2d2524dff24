import type { Face } from "./faces";
import type { Measurer } from "./rows";
import WIDTHS from "./widths.generated.json";

/** Generous guesses for what the fonts lack and the system draws: from, to, thousandths of an em. */
const GUESSES: [number, number, number][] = [
  [0x0000, 0x2000, 760],
  [0x0300, 0x0370, 0], // combining accents
  [0x03ac, 0x03d0, 660], // Greek small letters
  [0x0430, 0x0460, 680], // Cyrillic small letters
  [0x0591, 0x05c8, 0], // Hebrew points
  [0x05d0, 0x0700, 640], // Hebrew and Arabic letters
  [0x064b, 0x0660, 0], // Arabic vowels
  [0x1100, 0x1200, 1000], // Hangul
  [0x2000, 0x10000, 1000],
  [0x200b, 0x2010, 0], // joiners and direction marks
  [0x2300, 0x2c00, 1300], // symbols that may be drawn as emoji
  [0x3099, 0x309b, 0], // combining voicing marks
  [0xd800, 0xdc00, 1400], // the first half of a surrogate pair carries its width
  [0xdc00, 0xe000, 0],
  [0xfe00, 0xfe10, 0], // variation selectors
];

const tables: Partial<Record<Face, Uint16Array>> = {};

function tableFor(face: Face): Uint16Array {
  const table = new Uint16Array(0x10000);
  for (const [from, to, width] of GUESSES) table.fill(width, from, to);
  const byWidth: Record<string, string> = WIDTHS[face];
  for (const key in byWidth) {
    const characters = byWidth[key] as string;
    const width = Number(key);
    for (let at = 0; at < characters.length; at++) table[characters.charCodeAt(at)] = width;
  }
  return table;
}

/** Measures in the fonts that the app ships. */
export const bundledFonts: Measurer = (face) => (tables[face] ??= tableFor(face));

export function widthOf(text: string, widths: Uint16Array, size: number): number {
  let sum = 0;
  for (let index = 0; index < text.length; index++) sum += widths[text.charCodeAt(index)] as number;
  return (sum * size) / 1000;
}

/** Lines are measured in whole pixels, which an interpreter adds without allocating. */
export function toPixels(thousandths: number, size: number): number {
  return ((thousandths * size + 500) / 1000) | 0;
}

/** The rest of a parted text is then never a pixel wider than it would measure alone. */
export function toPixelsUp(thousandths: number, size: number): number {
  return ((thousandths * size + 999) / 1000) | 0;
}
