import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FingeringDiagram } from "@/components/FingeringDiagram";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Group } from "@/components/ui/Group";
import type { ChordShape } from "@/lib/chart/chart";
import type { OwnFingering } from "@/lib/chordpro/parsedSong";
import { type Diagram, diagramsFor } from "@/lib/fingering/diagrams";
import { useSettings } from "@/stores/settings";

function Position({ name, diagram }: { name: string; diagram: Diagram }): ReactElement {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  return <FingeringDiagram name={name} fingering={diagram} leftHanded={leftHanded} />;
}

function Remark({ diagram: { remark } }: { diagram: Diagram }): ReactElement | null {
  const { t } = useTranslation();
  if (!remark) return null;
  return (
    <AppText variant="secondary" style={styles.remark}>
      {t(`diagram.remark.${remark}`)}
    </AppText>
  );
}

interface PositionsProps {
  chordShape: ChordShape;
  /** One of the `readingsOf` its suffix. */
  reading: string;
  fingerings: OwnFingering[];
}

/** One chord's usual fingering, large, and then its other positions. */
export function Positions({ chordShape, reading, fingerings }: PositionsProps): ReactElement {
  const { t } = useTranslation();
  const instrument = useSettings((settings) => settings.instrument);
  const [first, ...others] = diagramsFor(chordShape, reading, instrument, fingerings);
  return (
    <>
      <Card style={styles.card}>
        {first ? (
          <>
            <View style={styles.first}>
              <Position name={chordShape.name} diagram={first} />
            </View>
            <Remark diagram={first} />
          </>
        ) : (
          <AppText>{t(`diagram.none.${instrument}`, { name: chordShape.name })}</AppText>
        )}
      </Card>
      {others.length > 0 && (
        <Group label={t("diagram.otherPositions")}>
          <View style={styles.others}>
            {others.map((diagram) => (
              <View key={diagram.frets.join()} style={styles.other}>
                <Position name={chordShape.name} diagram={diagram} />
                {diagram.remark !== first?.remark && <Remark diagram={diagram} />}
              </View>
            ))}
          </View>
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  first: { width: 220, maxWidth: "100%", alignSelf: "center" },
  remark: { textAlign: "center" },
  others: { flexDirection: "row", flexWrap: "wrap", columnGap: "4%" },
  other: { width: "48%", maxWidth: 180 },
});
