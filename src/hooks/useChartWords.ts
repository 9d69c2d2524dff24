import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { ChartWords } from "@/lib/layout/rows";

export function chartWords(t: TFunction): ChartWords {
  // Looked up once, since a long song has hundreds of choruses.
  const sections = {
    chorus: t("stage.section.chorus"),
    verse: t("stage.section.verse"),
    bridge: t("stage.section.bridge"),
  };
  return {
    section: (kind, number) =>
      number ? t("stage.section.numbered", { section: sections[kind], number }) : sections[kind],
    keyChange: (key) => t("stage.keyChange", { key }),
    untransposed: (chords) => t("stage.untransposed", { chords }),
    tabUntransposed: t("stage.tabUntransposed"),
  };
}

export function useChartWords(): ChartWords {
  const { t } = useTranslation();
  return useMemo(() => chartWords(t), [t]);
}
