import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MatchedLine } from "@/components/SongList/MatchedLine";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Touchable } from "@/components/ui/Touchable";
import { useNotation } from "@/hooks/useNotation";
import { keyName, readKey } from "@/lib/music/key";
import type { Alphabet } from "@/lib/music/writeNote";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import type { SongSummary } from "@/stores/songs";
import { TOUCH_TARGET } from "@/themes/metrics";

const GUESS_MARK = "?";

export type SongAction = "play" | "edit" | "menu" | "delete";

interface SongRowProps {
  song: SongMatch;
  /** How the whole list writes its keys. */
  alphabet: Alphabet;
  onAction: (action: SongAction, song: SongSummary) => void;
}

function RowKey({ song, alphabet }: Omit<SongRowProps, "onAction">): ReactElement | null {
  const notation = useNotation();
  const key = readKey(song.key ?? song.guessedKey ?? "");
  if (!key) return null;
  const name = keyName(key, notation, alphabet);
  if (song.key) return <AppText variant="strong">{name}</AppText>;
  return <AppText ink="faintInk">{name + GUESS_MARK}</AppText>;
}

export const SongRow = memo(function SongRow({
  song,
  alphabet,
  onAction,
}: SongRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwipeToDelete onDelete={() => onAction("delete", song)}>
      <ListRow
        testID="song-row"
        title={song.title}
        detail={song.artist}
        below={<MatchedLine song={song} />}
        trailing={<RowKey song={song} alphabet={alphabet} />}
        onPress={() => onAction("play", song)}
        onLongPress={() => onAction("edit", song)}
        actions={
          <Touchable
            aria-label={t("songs.more")}
            accessibilityHint={song.title}
            style={styles.more}
            onPress={() => onAction("menu", song)}
          >
            <Icon name="more" ink="faintInk" />
          </Touchable>
        }
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  more: {
    width: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
