import { BOLD, ITALIC } from "@/lib/chordpro/lines";

export type Face =
  | "regular"
  | "bold"
  | "italic"
  | "boldItalic"
  | "mono"
  | "japanese"
  | "japaneseBold";

const JAPANESE_SCRIPT = /[\u2e80-\u30ff\u31f0-\u9fff\uf900-\ufaff\uff00-\uffef]/;

/** Such text is set in the bundled Japanese font: a phone's own fallback may use Chinese forms. */
export function hasJapanese(text: string): boolean {
  return JAPANESE_SCRIPT.test(text);
}

const LATIN_FACES = ["regular", "bold", "italic", "boldItalic"] as const;

/** `style` holds a segment's BOLD and ITALIC bits. Japanese type has no italic. */
export function faceFor(style: number, japanese: boolean): Face {
  if (japanese) return style & BOLD ? "japaneseBold" : "japanese";
  return LATIN_FACES[style & (BOLD | ITALIC)] as Face;
}
