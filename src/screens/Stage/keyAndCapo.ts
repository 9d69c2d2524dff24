import type { TFunction } from "i18next";
import { soundingName, type Rendition } from "@/lib/setlist/rendition";

/** "A · Capo 2": what a player needs to get ready for a song. */
export function keyAndCapo(rendition: Rendition | null, t: TFunction): string {
  if (!rendition) return "";
  const { capo } = rendition.pitch;
  const parts = [soundingName(rendition), capo > 0 && t("stage.capo.at", { fret: capo })];
  return parts.filter(Boolean).join(" · ");
}
