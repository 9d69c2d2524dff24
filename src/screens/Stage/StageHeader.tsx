import { memo, type ReactElement } from "react";
import { View, type TextProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { keyWords } from "@/hooks/keyWords";
import { translatedWords } from "@/hooks/translatedWords";
import { themedStyles } from "@/hooks/usePalette";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { Song } from "@/lib/model/song";
import { keyName, type Key } from "@/lib/music/key";
import { signed } from "@/lib/music/note";
import type { Alphabet } from "@/lib/music/writeNote";
import { corners, GUTTER, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { openKeySheet } from "./stageStore";
import { Tempo } from "./Tempo";

const PADDING = 4;
const LEADING = 1.24;
const FONT_SIZE = { title: 19, capo: 16, key: 24, caption: 11, note: 16 };

/** The header's height while no line of it wraps. The player's notes are below it. */
export function headerHeight(growth: number): number {
  return Math.round(STAGE_TOUCH_TARGET * growth) + 2 * PADDING;
}

/** Text grows with the chart or with the system's text size, but not by both at once. */
function grown(text: keyof typeof FONT_SIZE, growth: number): TextProps {
  const fontSize = Math.round(FONT_SIZE[text] * growth);
  return {
    maxFontSizeMultiplier: Math.max(1, MOST_GROWTH / growth),
    style: { fontSize, lineHeight: Math.round(fontSize * LEADING) },
  };
}

const useWords = translatedWords((t) => ({
  t,
  key: t("stage.key.short"),
  guess: t("stage.key.guess"),
}));

interface HeaderProps {
  songInKey: SongInKey;
  /** In a set, the one naming system for its keys, which the set's bar uses too. */
  alphabet: Alphabet | undefined;
  growth: number;
}

const TitleLine = memo(function TitleLine(props: { song: Song; growth: number }): ReactElement {
  const { song, growth } = props;
  const styles = useStyles();
  return (
    <View style={styles.titleLine}>
      <View style={styles.title}>
        <AppText
          variant="strong"
          ink="lyric"
          role="heading"
          testID="user-text"
          numberOfLines={1}
          {...grown("title", growth)}
        >
          {song.title}
        </AppText>
      </View>
      {song.tempoBpm !== null && <Tempo key={song.id} song={song} bpm={song.tempoBpm} />}
    </View>
  );
});

export const StageHeader = memo(function StageHeader({
  songInKey,
  alphabet,
  growth,
}: HeaderProps): ReactElement {
  const { t, ...captions } = useWords();
  const styles = useStyles();
  const { song, keyAndCapo, notation } = songInKey;
  const nameOf = alphabet
    ? (key: Key): string => keyName(key, notation, alphabet)
    : songInKey.nameOf;
  const { original, shift, guessed } = keyAndCapo;
  const words = keyWords(songInKey, t, alphabet);
  // The caption says that the key is a guess, in place of the question mark.
  const key = words.key?.replace("?", "");
  const from =
    original && shift !== 0 && `${nameOf(original)}${guessed ? "?" : ""} ${signed(shift)}`;
  return (
    <View testID="stage-header" style={[styles.header, { minHeight: headerHeight(growth) }]}>
      <View style={styles.lines}>
        <TitleLine song={song} growth={growth} />
        {words.note && (
          <AppText variant="control" ink="chord" {...grown("capo", growth)}>
            {words.note}
          </AppText>
        )}
      </View>
      {key && (
        <Touchable
          aria-label={t(guessed ? "stage.key.changeGuess" : "stage.key.change", { key })}
          style={styles.key}
          onPress={openKeySheet}
        >
          <AppText variant="heading" ink="chord" {...grown("key", growth)}>
            {key}
          </AppText>
          <AppText variant="caption" ink="aside" {...grown("caption", growth)}>
            {from || (guessed ? captions.guess : captions.key)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
});

interface PlayerNotesProps {
  text: string;
  growth: number;
  mostLines: number;
}

/** The song's note and the entry's, such as "Drums count in". */
export const PlayerNotes = memo(function PlayerNotes(props: PlayerNotesProps): ReactElement {
  const { text, growth, mostLines } = props;
  return (
    <View testID="stage-notes" style={useStyles().notes}>
      <AppText ink="lyric" testID="user-text" numberOfLines={mostLines} {...grown("note", growth)}>
        {text}
      </AppText>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  header: {
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: PADDING,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  lines: { flex: 1 },
  titleLine: { zIndex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  title: { flexShrink: 1 },
  key: {
    ...corners("medium"),
    minWidth: 64,
    minHeight: STAGE_TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
  notes: { paddingHorizontal: GUTTER, paddingBottom: PADDING },
}));
