import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListedKey } from "@/components/SongList/ListedKey";
import { MatchedLine } from "@/components/SongList/MatchedLine";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import type { Alphabet } from "@/lib/music/writeNote";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import type { SongSummary } from "@/stores/songs";
import { corners, TOUCH_TARGET } from "@/themes/metrics";
import { toggleSongs, useSelection } from "./selection";

export type SongAction = "play" | "edit" | "menu" | "delete";

interface SongRowProps {
  song: SongMatch;
  /** How the whole list writes its keys. */
  alphabet: Alphabet;
  onAction: (action: SongAction, song: SongSummary) => void;
}

export const SongRow = memo(function SongRow({
  song,
  alphabet,
  onAction,
}: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selected = useSelection(({ ids }) => ids?.has(song.id));
  const selecting = selected !== undefined;
  return (
    <SwipeToDelete onDelete={() => onAction("delete", song)}>
      <ListRow
        testID="song-row"
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        title={song.title}
        detail={song.artist}
        leading={
          selecting && (
            <View style={[styles.mark, selected && styles.checked]}>
              {selected && <Icon name="check" size={16} ink="reversedInk" />}
            </View>
          )
        }
        below={<MatchedLine song={song} />}
        trailing={<ListedKey song={song} alphabet={alphabet} />}
        onPress={() => (selecting ? toggleSongs([song]) : onAction("play", song))}
        onLongPress={() => onAction("edit", song)}
        actions={
          !selecting && (
            <Touchable
              aria-label={t("songs.more")}
              accessibilityHint={song.title}
              style={styles.more}
              onPress={() => onAction("menu", song)}
            >
              <Icon name="more" ink="faintInk" />
            </Touchable>
          )
        }
      />
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((palette) => ({
  more: {
    width: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  mark: {
    ...corners("round"),
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: palette.faintInk,
    alignItems: "center",
    justifyContent: "center",
  },
  checked: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
