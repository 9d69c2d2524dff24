import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { asClock, type SongFields } from "@/lib/model/song";

interface SongDetailsSheetProps {
  song: SongFields;
  onClose: () => void;
}

/** What is known about a song and is not on its chart, such as its subtitle, book and copyright. */
export function SongDetailsSheet({ song, onClose }: SongDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { subtitle, copyright, others } = parsedOf(song).details;
  const details = [
    { name: t("rehearsal.details.subtitle"), value: subtitle !== song.artist && subtitle },
    { name: t("editor.field.artist"), value: song.artist },
    {
      name: t("rehearsal.details.tempo"),
      value: song.tempoBpm && t("stage.tempo", { bpm: song.tempoBpm }),
    },
    { name: t("rehearsal.details.duration"), value: song.durationSec && asClock(song.durationSec) },
    ...others.filter(({ name }) => name),
    { name: t("rehearsal.details.copyright"), value: copyright },
    ...others.filter(({ name }) => !name),
  ].filter(({ value }) => value);
  return (
    <Sheet title={song.title || t("rehearsal.details.title")} onClose={onClose}>
      {details.length === 0 && <AppText>{t("rehearsal.details.none")}</AppText>}
      {details.map(({ name, value }, index) => (
        <View key={index}>
          {name ? <AppText variant="secondary">{name}</AppText> : null}
          <AppText selectable>{value}</AppText>
        </View>
      ))}
    </Sheet>
  );
}
