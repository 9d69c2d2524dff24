import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardDiagram } from "@/components/KeyboardDiagram";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { usePalette } from "@/hooks/usePalette";
import type { ChordShape } from "@/lib/chart/chart";
import type { SongInKey } from "@/lib/chart/songInKey";
import { voiceChord } from "@/lib/fingering/keyboard";
import { keyOf } from "@/lib/music/key";
import type { Note } from "@/lib/music/note";

interface ChordNotesProps extends Pick<SongInKey, "nameOf"> {
  chordShape: ChordShape;
  /** One of the `readingsOf` its suffix. */
  reading: string;
}

/** A chord's notes, on a small keyboard and by name. */
export function ChordNotes({ chordShape, reading, nameOf }: ChordNotesProps): ReactElement {
  const { t } = useTranslation();
  const voicing = voiceChord(chordShape, reading);
  if (!voicing) return <AppText>{t("diagram.none.keyboard", { name: chordShape.name })}</AppText>;
  const noteName = (note: Note): string => nameOf(keyOf(note, false));
  const notes = t("diagram.notes", { notes: voicing.notes.map(noteName).join(", ") });
  const bass = t("diagram.bass", { note: noteName(voicing.bass) });
  return (
    <Card style={styles.card}>
      <KeyboardDiagram voicing={voicing} label={`${notes}. ${bass}`} />
      <View style={styles.legend}>
        <View style={styles.item}>
          <Dot ring />
          <AppText variant="strong">{bass}</AppText>
        </View>
        <View style={styles.item}>
          <Dot ring={false} />
          <AppText variant="strong">{notes}</AppText>
        </View>
      </View>
    </Card>
  );
}

function Dot({ ring }: { ring: boolean }): ReactElement {
  const { ink } = usePalette();
  return <View style={[styles.dot, { borderColor: ink }, !ring && { backgroundColor: ink }]} />;
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 20 },
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 13, height: 13, borderRadius: 7, borderWidth: 3 },
});
