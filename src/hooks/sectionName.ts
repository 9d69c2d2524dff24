import type { TFunction } from "i18next";
import type { Section } from "@/lib/chordpro/parsedSong";

/** The author's label, or else a name in the app's language, such as "Verse 2". */
export function sectionName(
  { kind, label, number }: Pick<Section, "kind" | "label" | "number">,
  t: TFunction,
): string {
  if (label) return label;
  const section = t(`rehearsal.section.${kind}`);
  if (number === null) return section;
  return kind === "verse"
    ? t("rehearsal.section.numberedVerse", { number })
    : t("stage.section.numbered", { section, number });
}
