import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useChartWords } from "@/hooks/useChartWords";
import type { Chart } from "@/lib/chart/chart";
import { sectionsOf } from "@/lib/stage/sections";
import { JumpList } from "./JumpList";

interface SectionSheetProps {
  chart: Chart;
  onPick: (line: number) => void;
  onClose: () => void;
}

export function SectionSheet({ chart, onPick, onClose }: SectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const words = useChartWords();
  const sections = useMemo(() => {
    const found = sectionsOf(chart, words);
    return found[0]?.line === 0
      ? found
      : [{ line: 0, label: t("stage.top"), opening: "" }, ...found];
  }, [chart, words, t]);
  return (
    <JumpList
      title={t("stage.sections")}
      items={sections}
      onClose={onClose}
      draw={({ line, label, opening }) => (
        <ListRow
          key={line}
          title={label || opening}
          detail={label && opening}
          onPress={() => {
            onPick(line);
            onClose();
          }}
        />
      )}
    />
  );
}
