import type { TFunction } from "i18next";
import { type Fingering, MUTED, OPEN } from "@/lib/fingering/fingering";

/** The diagram in words, a sentence a string. Players number the strings from the highest. */
export function spokenFingering(t: TFunction, name: string, { frets, fingers }: Fingering): string {
  const sentences = frets.map((fret, index) => {
    const string = frets.length - index;
    const finger = fingers[index];
    if (fret === MUTED) return t("diagram.spoken.muted", { string });
    if (fret === OPEN) return t("diagram.spoken.open", { string });
    return finger
      ? t("diagram.spoken.fingered", { string, fret, finger })
      : t("diagram.spoken.pressed", { string, fret });
  });
  return [t("diagram.spoken.name", { name }), ...sentences].join(" ");
}
