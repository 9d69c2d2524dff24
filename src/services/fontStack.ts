/** The font for text in any script. A phone falls back to its own fonts, which include Japanese. */
export function fontStack(family: string): string {
  return family;
}
