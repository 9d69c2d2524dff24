import { memo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type GestureResponderEvent } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Touchable } from "@/components/ui/Touchable";
import { useNotation } from "@/hooks/useNotation";
import { keyName, readKey } from "@/lib/music/key";
import type { SongSummary } from "@/stores/songs";
import { TOUCH_TARGET } from "@/themes/metrics";

/** A press that ends this far from where it began was a swipe. */
const SWIPE_PX = 40;
const GUESS_MARK = "?";

export type SongAction = "play" | "edit" | "menu" | "delete";

interface SongRowProps {
  song: SongSummary;
  onAction: (action: SongAction, song: SongSummary) => void;
}

function RowKey({ song }: Pick<SongRowProps, "song">): ReactElement | null {
  const notation = useNotation();
  const key = readKey(song.key ?? song.guessedKey ?? "");
  if (!key) return null;
  const name = keyName(key, notation);
  if (song.key) return <AppText variant="strong">{name}</AppText>;
  return <AppText ink="faintInk">{name + GUESS_MARK}</AppText>;
}

export const SongRow = memo(function SongRow({ song, onAction }: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const pressedAtX = useRef(0);

  // A swipe cancels a finger's press, but a mouse still clicks at the end of one.
  function play({ nativeEvent }: GestureResponderEvent): void {
    const swiped = pressedAtX.current - nativeEvent.pageX > SWIPE_PX;
    if (!swiped) onAction("play", song);
  }

  return (
    <SwipeToDelete onDelete={() => onAction("delete", song)}>
      <ListRow
        testID="song-row"
        title={song.title}
        detail={song.artist}
        trailing={<RowKey song={song} />}
        onPressIn={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}
        onPress={play}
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
