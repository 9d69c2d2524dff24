import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dismissDoubt } from "@/actions/markSongs";
import { KeyQuestion } from "@/components/KeyPicker/KeyQuestion";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import { useSong } from "@/hooks/useSong";
import type { Doubt } from "@/lib/songbook/doubts";
import { guardNextTap } from "@/stores/tapGuard";
import { FlaggedLines } from "./FlaggedLines";
import { Twins } from "./Twins";

interface DoubtCardProps {
  doubt: Doubt;
  /** Its song is read ahead, so that its card comes up whole. */
  next: Doubt | undefined;
}

/** One doubt, with the ways to settle it and to dismiss it. */
export function DoubtCard({ doubt, next }: DoubtCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, songs } = doubt;
  const [{ id, title, artist }] = songs;
  const song = useSong(id);
  useSong(next?.songs[0].id);
  const twins = kind === "twins";
  return (
    <Card testID="open-doubt" style={styles.card}>
      <View style={styles.head}>
        <View style={styles.fill}>
          <AppText variant="label">{t(`songs.look.kind.${kind}`)}</AppText>
          <AppText variant="heading" role="heading" aria-live="polite" testID="user-text">
            {title}
          </AppText>
          {!twins && artist !== "" && (
            <AppText variant="secondary" testID="user-text">
              {artist}
            </AppText>
          )}
        </View>
        {!twins && (
          <RoundButton
            icon="document"
            label={t("songs.look.open")}
            onPress={() => navigation.navigate("Stage", { songId: id })}
          />
        )}
      </View>
      {twins && <Twins songs={songs} />}
      {song &&
        !twins &&
        (kind === "flagged" ? (
          <FlaggedLines song={song} />
        ) : (
          <KeyQuestion offersUndo song={song} />
        ))}
      <Button
        label={t(twins ? "songs.look.keepTwins" : "songs.look.dismiss")}
        style={styles.quiet}
        onPress={() => {
          guardNextTap();
          void dismissDoubt(doubt);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 12 },
  head: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  quiet: { borderWidth: 0 },
  fill: { flex: 1 },
});
