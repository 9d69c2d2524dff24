import { FONT_FAMILY } from "@/themes/fonts";

/** A computer may have no Japanese font, so the bundled one stands behind. */
export function fontStack(family: string): string {
  return `${family}, ${FONT_FAMILY.japanese}`;
}
