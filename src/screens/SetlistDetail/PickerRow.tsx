import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MatchedLine } from "@/components/SongList/MatchedLine";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { keyWords } from "@/hooks/keyWords";
import { useSong } from "@/hooks/useSong";
import { useSongInKey } from "@/hooks/useSongInKey";
import type { Alphabet } from "@/lib/music/writeNote";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { SongFacts } from "./SongFacts";

const ICONS = { add: "plus", swap: "swap" } as const;

interface PickerRowProps {
  song: SongMatch;
  alphabet: Alphabet;
  purpose: keyof typeof ICONS;
  /** The song's numbers in the set, such as "2, 9". Empty if it is not in it. */
  places: string;
  onPick: (song: SongMatch) => void;
  onTakeBack: (song: SongMatch) => void;
}

export const PickerRow = memo(function PickerRow(props: PickerRowProps): ReactElement {
  const { song, alphabet, purpose, places, onPick, onTakeBack } = props;
  const { t } = useTranslation();
  const { id, title } = song;
  const songInKey = useSongInKey(useSong(id), null);
  const keys = songInKey && keyWords(songInKey, t, alphabet);
  const inSet = places !== "";
  const spoken = [
    t(`setlists.picker.${purpose}`, { title }),
    inSet && t("setlists.picker.places", { places }),
    song.artist,
    keys?.brief,
  ];
  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(", ")}
      title={title}
      below={
        <>
          <SongFacts song={song} entry={null} keys={keys} />
          <MatchedLine song={song} />
        </>
      }
      leading={
        <View style={styles.mark}>
          <Icon
            name={inSet ? "check" : ICONS[purpose]}
            size={18}
            ink={inSet ? "ink" : "faintInk"}
          />
          {inSet && (
            <AppText variant="caption" numberOfLines={2} style={styles.places}>
              {places}
            </AppText>
          )}
        </View>
      }
      trailing={<AppText variant="strong">{keys?.key}</AppText>}
      actions={
        inSet &&
        purpose === "add" && (
          <RoundButton
            icon="minus"
            label={t("setlists.picker.takeBack", { title })}
            style={styles.takeBack}
            onPress={() => onTakeBack(song)}
          />
        )
      }
      onPress={() => onPick(song)}
    />
  );
});

const styles = StyleSheet.create({
  mark: { width: 28, alignItems: "center" },
  places: { textAlign: "center" },
  takeBack: { marginHorizontal: 6 },
});
