/** The inside of a character class for the letters of any script that lyrics are likely to use. */
export const LETTER_RANGES = String.raw`A-Za-zÀ-ÖØ-öø-ɏ\u0370-\u0393\u0395-\u1fff\u3041-\u30fa\u30fc-\ud7ff\uff66-\uff9f`;

export const LETTER = new RegExp(`[${LETTER_RANGES}]`);

const FULL_WIDTH = /[！-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Narrows Ａｍ and ＃. Unicode's own folding is no use here, since it turns º into o. */
export function toHalfWidth(text: string): string {
  return text.replace(FULL_WIDTH, (wide) =>
    String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

/** At most `length` units of a text, and never half of an emoji. */
export function truncate(text: string, length: number): string {
  return text.length <= length ? text : text.slice(0, length).replace(/[\ud800-\udbff]$/, "");
}
