/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export const A4: Paper = { width: 595, height: 842, margin: 40 };
export const LETTER: Paper = { width: 612, height: 792, margin: 40 };

/** As the Unicode CLDR lists them. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");
const PIXELS_PER_POINT = 4 / 3;

export function paperFor(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? "") ? LETTER : A4;
}

/** Inside the margins, in CSS pixels. */
export function printableArea({ width, height, margin }: Paper): { width: number; height: number } {
  const inside = (points: number): number => Math.floor((points - 2 * margin) * PIXELS_PER_POINT);
  return { width: inside(width), height: inside(height) };
}
