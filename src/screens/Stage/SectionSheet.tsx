import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useChartWords } from "@/hooks/useChartWords";
import type { Chart } from "@/lib/chart/chart";
import { GUTTER } from "@/themes/metrics";
import { closeSheet } from "./stageStore";

/** A longer list takes the whole screen, and draws only the rows that show. */
const SHORT_LIST = 40;

interface SectionSheetProps {
  chart: Chart;
  onJump: (section: number) => void;
  onPlayLeftOut: (sectionId: string) => void;
}

/** The sections in playing order, and after them those that the order leaves out. */
export function SectionSheet({ chart, onJump, onPlayLeftOut }: SectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const words = useChartWords();
  const sections = [...chart.sections, ...chart.leftOut];
  const tall = sections.length > SHORT_LIST;

  function drawRow(section: (typeof sections)[number], index: number): ReactElement {
    return (
      <View key={index} style={styles.rows}>
        {section === chart.leftOut[0] && (
          <AppText variant="label" role="heading" style={styles.heading}>
            {t("stage.leftOut")}
          </AppText>
        )}
        <ListRow
          title={words.sectionName(section)}
          detail={section.opening}
          onPress={() => {
            closeSheet();
            if (index < chart.sections.length) onJump(index);
            else onPlayLeftOut(section.id);
          }}
        />
      </View>
    );
  }

  return (
    <Sheet title={t("stage.sections")} tall={tall} onClose={closeSheet}>
      {tall ? (
        <FlatList
          data={sections}
          renderItem={({ item, index }) => drawRow(item, index)}
          contentContainerStyle={[styles.rows, styles.inset]}
        />
      ) : (
        <View style={styles.rows}>{sections.map(drawRow)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  heading: { marginTop: 8 },
  inset: { padding: GUTTER },
});
