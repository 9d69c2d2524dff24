import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeleteSongSheet } from "@/components/DeleteSongSheet";
import { ListedKey } from "@/components/SongList/ListedKey";
import { AppText } from "@/components/ui/AppText";
import { ListRow, RowText } from "@/components/ui/ListRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { joinFacts } from "@/hooks/setlistWords";
import { useSongbookAlphabet } from "@/hooks/useListedSongs";
import { useSong } from "@/hooks/useSong";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { setlistsUsing } from "@/stores/setlists";
import type { SongSummary } from "@/stores/songs";

const MOST_TWINS_SHOWN = 6;

/** It shows what tells a song from its namesakes: its artist, key, first words and setlists. */
function TwinRow({ twin, onDelete }: { twin: SongSummary; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alphabet = useSongbookAlphabet();
  const song = useSong(twin.id);
  const line = song && parsedOf(song).sections.find(({ opening }) => opening)?.opening;
  const count = setlistsUsing(twin.id).length;
  return (
    <ListRow
      testID="twin-row"
      title={twin.title}
      detail={joinFacts(twin.artist, count > 0 && t("songs.look.inSetlists", { count }))}
      below={line ? <RowText ink="ink">{t("songs.matchedLine", { line })}</RowText> : null}
      trailing={<ListedKey song={twin} alphabet={alphabet} />}
      actions={
        <RoundButton
          icon="trash"
          label={t("common.delete")}
          accessibilityHint={twin.artist}
          style={styles.bin}
          onPress={onDelete}
        />
      }
      onPress={() => navigation.navigate("Stage", { songId: twin.id })}
    />
  );
}

/** Songs that share a title, each to be opened or deleted. */
export function Twins({ songs }: { songs: SongSummary[] }): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState<SongSummary | null>(null);
  return (
    <View style={styles.rows}>
      <AppText variant="secondary">{t("songs.look.twinsWhy")}</AppText>
      {songs.slice(0, MOST_TWINS_SHOWN).map((twin) => (
        <TwinRow key={twin.id} twin={twin} onDelete={() => setDeleting(twin)} />
      ))}
      {songs.length > MOST_TWINS_SHOWN && (
        <AppText variant="secondary">
          {t("songs.look.more", { total: songs.length - MOST_TWINS_SHOWN })}
        </AppText>
      )}
      {deleting && <DeleteSongSheet songs={[deleting]} onClose={() => setDeleting(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 8 }, bin: { marginRight: 6 } });
