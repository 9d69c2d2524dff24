import type { TFunction } from "i18next";
import type { Section, SectionRole } from "@/lib/chordpro/parsedSong";
import type { ChartWords } from "@/lib/layout/rows";
import { readChord } from "@/lib/music/chordGrammar";
import { translatedWords } from "./translatedWords";

type NamedSection = Pick<Section, "kind" | "label" | "number">;

interface SectionWords extends ChartWords {
  /** The author's label, or else the app's name for it, such as "Verse 2". */
  sectionName: (section: NamedSection) => string;
  /** For the song's map, such as "V2". */
  shortSectionName: (section: NamedSection) => string;
}

/** So much of a label that names no usual section stands for it in the map: "Guitar riff" is "Guit". */
const LABEL_START = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]{0,3}/u;

/** A label that could be read as a chord gets a section sign: "B" is "§B". */
function shortLabel(label: string): string | undefined {
  const start = LABEL_START.exec(label)?.[0];
  return start && (/^\d/.test(start) || readChord(start)) ? `§${start}` : start;
}

export function chartWords(t: TFunction): SectionWords {
  // Each name is looked up once, since a long song has hundreds of sections.
  const known = new Map<string, string>();
  function nameOf(length: "section" | "short", kind: SectionRole, number: string): string {
    const key = `${length} ${kind} ${number}`;
    const name =
      known.get(key) ??
      (kind === "verse" && number
        ? t(`chart.${length}.numberedVerse`, { number })
        : `${t(`chart.${length}.${kind}`)}${length === "short" ? "" : " "}${number}`.trim());
    known.set(key, name);
    return name;
  }
  return {
    section: (kind, number) => nameOf("section", kind, number),
    sectionName: ({ kind, label, number }) => label || nameOf("section", kind, `${number ?? ""}`),
    shortSectionName: ({ kind, label, number }) =>
      (kind === "other" ? shortLabel(label) : null) ?? nameOf("short", kind, `${number ?? ""}`),
    keyChange: (key) => t("chart.keyChange", { key }),
    untransposed: (chords) => t("chart.untransposed", { chords }),
    foldedTab: t("chart.tabs.folded"),
    tabUntransposed: t("chart.tabUntransposed"),
  };
}

export const useChartWords = translatedWords(chartWords);
