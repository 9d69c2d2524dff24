import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { themedStyles } from "@/hooks/usePalette";
import { flaggedLines } from "@/lib/chordpro/flaggedLines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { Song } from "@/lib/model/song";
import { corners } from "@/themes/metrics";

const MOST_LINES_QUOTED = 4;

/** Quotes the lines that would not be transposed, and leads to the first of them in the editor. */
export function FlaggedLines({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const lines = flaggedLines(parsedOf(song));
  const texts = [...new Set(lines.map(({ text }) => text.replace(/\s+/g, " ")))];
  return (
    <>
      <View style={styles.quote}>
        {texts.slice(0, MOST_LINES_QUOTED).map((text) => (
          <AppText key={text} numberOfLines={3} testID="user-text">
            {text}
          </AppText>
        ))}
        {texts.length > MOST_LINES_QUOTED && (
          <AppText variant="secondary">
            {t("songs.look.more", { total: texts.length - MOST_LINES_QUOTED })}
          </AppText>
        )}
      </View>
      <AppText variant="secondary">{t("songs.look.flaggedWhy")}</AppText>
      <Button
        kind="primary"
        icon="edit"
        label={t("songs.edit")}
        onPress={() => navigation.navigate("Editor", { songId: song.id, line: lines[0]?.line })}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  quote: { ...corners("small"), padding: 12, gap: 6, backgroundColor: palette.well },
}));
