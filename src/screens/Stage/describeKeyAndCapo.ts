import type { TFunction } from "i18next";
import { soundingName, type SongInKey } from "@/lib/chart/songInKey";

/** "A · Capo 2": what a player needs to get ready for a song. */
export function describeKeyAndCapo(songInKey: SongInKey | null, t: TFunction): string {
  if (!songInKey) return "";
  const { capo } = songInKey.keyAndCapo;
  const parts = [soundingName(songInKey), capo > 0 && t("stage.capo.at", { fret: capo })];
  return parts.filter(Boolean).join(" · ");
}
